"""Installs the package in a new virtual environment, and runs its command outside the checkout."""

import signal
import subprocess
import sys
import venv
from pathlib import Path

import httpx
import pytest

from dev.databases import create_temporary_database
from dev.processes import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_RETRY_COUNT = 8


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("installed")
    venv.create(directory)
    pip = [sys.executable, "-m", "pip", "--python", directory]
    subprocess.run([*pip, "install", "--quiet", "--no-compile", SERVER_DIRECTORY], check=True)
    return directory


@pytest.fixture(scope="module")
def environment(install_directory):
    with create_temporary_database() as url:
        environment = {
            "DATABASE_URL": url.render_as_string(hide_password=False),
            "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
            "PUBLIC_URL": "https://ippuku.test",
            "PHOTO_DIRECTORY": str(install_directory / "photos"),
            "SMTP_HOST": "127.0.0.1",
            "MAIL_FROM": "hello@ippuku.test",
            "OPERATOR_NAME": "Ippuku Test Operator",
            "SUPPORT_EMAIL": "support@ippuku.test",
        }
        run_command(install_directory, "ippuku", "migrate", env=environment).check_returncode()
        yield environment


def run_command(install_directory, name, *arguments, env):
    return subprocess.run(
        [install_directory / "bin" / name, *arguments],
        cwd=install_directory,
        env=env,
        capture_output=True,
        text=True,
    )


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def server_process(install_directory, environment, port):
    command = [install_directory / "bin/ippuku", "serve", "--port", str(port)]
    with subprocess.Popen(command, cwd=install_directory, env=environment) as process:
        yield process
        process.terminate()


@pytest.fixture
def http_client(server_process, port):
    transport = httpx.HTTPTransport(retries=STARTUP_RETRY_COUNT)
    with httpx.Client(base_url=f"http://127.0.0.1:{port}", transport=transport) as client:
        client.get("/health/ready").raise_for_status()
        yield client


def test_serve_has_templates_static_files_and_data(http_client):
    assert "Ippuku" in http_client.get("/console/sign-in").text
    assert http_client.get("/static/base.css").status_code == 200
    assert "Starbucks" in http_client.get("/places.csv").text


def test_serve_has_no_development_routes(http_client):
    assert http_client.get("/dev/logins").status_code == 404


def test_sigterm_lets_a_request_in_flight_finish(http_client, server_process):
    def stream_body():
        yield b'{"email": '
        # The kernel has accepted the connection, and this round trip shows that the server has.
        http_client.get("/health/live")
        server_process.send_signal(signal.SIGTERM)
        yield b'"not an address"}'

    response = http_client.post(
        "/api/auth/email/code", content=stream_body(), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


@pytest.mark.parametrize("module", ["dev", "tests", "scripts"])
def test_package_has_no_development_code(install_directory, module):
    result = run_command(install_directory, "python", "-c", f"import {module}", env={})

    assert "ModuleNotFoundError" in result.stderr


def test_serve_names_missing_settings_in_one_line(install_directory, environment):
    result = run_command(install_directory, "ippuku", "serve", env=environment | {"SMTP_HOST": ""})

    assert result.returncode == 1
    assert result.stderr == "Missing or invalid Settings: SMTP_HOST (Field required)\n"


def test_serve_refuses_several_workers_without_redis(install_directory, environment):
    result = run_command(install_directory, "ippuku", "serve", "--workers=2", env=environment)

    assert result.returncode == 1
    assert "REDIS_URL" in result.stderr


def test_cleanup_reports_its_counts(install_directory, environment):
    result = run_command(install_directory, "ippuku", "cleanup", env=environment)

    assert "orphaned photos: 0" in result.stdout
