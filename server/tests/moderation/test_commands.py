import pytest
from typer.testing import CliRunner

from ippuku.cli import cli


@pytest.fixture
def run_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url.render_as_string(hide_password=False)})
    return lambda *arguments: runner.invoke(cli, ["staff", *arguments])


def test_add_normalises_address_and_ignores_repeat(run_command):
    run_command("add", "mika@example.com")

    run_command("add", " Mika@Example.com ")

    assert run_command("list").output == "mika@example.com\n"


def test_add_rejects_invalid_address(run_command):
    assert run_command("add", "mika").exit_code == 2


def test_remove_takes_address_off_list(run_command):
    run_command("add", "mika@example.com")

    run_command("remove", "mika@example.com")

    assert run_command("list").output == ""


def test_add_restores_removed_address(run_command):
    run_command("add", "mika@example.com")
    run_command("remove", "mika@example.com")

    run_command("add", "mika@example.com")

    assert run_command("list").output == "mika@example.com\n"


def test_remove_rejects_unknown_address(run_command):
    assert run_command("remove", "mika@example.com").exit_code == 2
