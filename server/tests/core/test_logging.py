import json
import logging

import pytest
import structlog
from sqlalchemy import text

from ippuku.core.background import BackgroundTaskRunner
from ippuku.core.database import SessionDep
from ippuku.core.logging import configure_logging
from ippuku.notifications.mail import Mail, Mailer

EMAIL = "tom@example.com"


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Configure production logging, and return a function that returns what it printed."""
    monkeypatch.setattr(logging.root, "handlers", [])
    configure_logging()
    yield lambda: capsys.readouterr().out
    structlog.reset_defaults()


@pytest.fixture
def failing_path(app):
    @app.get("/api/failure")
    async def cast_email(email: str, session: SessionDep):
        await session.execute(text("SELECT CAST(:email AS integer)"), {"email": email})

    return f"/api/failure?email={EMAIL}"


async def test_request_entry_has_route_status_and_request_id(client, read_log):
    response = await client.get("/api/me")

    entry = json.loads(read_log())
    assert (entry["route"], entry["status"]) == ("get_me", 200)
    assert entry["request_id"] == response.headers["X-Request-ID"]


async def test_request_entry_omits_query_string(client, read_log):
    await client.get("/api/me", params={"search": "Amara"})

    assert "Amara" not in read_log()


async def test_request_entry_omits_token(client, read_log):
    await client.get("/api/me")

    assert client.headers["Authorization"].removeprefix("Bearer ") not in read_log()


async def test_unhandled_exception_gets_json_response(client, failing_path):
    response = await client.get(failing_path)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_exception_entry_has_stack_trace_without_sql_values(client, failing_path, read_log):
    await client.get(failing_path)

    exception = json.loads(read_log().splitlines()[0])["exception"]
    assert "DataError" in exception
    assert "in cast_email" in exception
    assert EMAIL not in exception


async def test_unavailable_service_is_logged_with_its_reason(client, settings, read_log):
    settings.smtp_security = "starttls"

    await client.post("/api/auth/email/code", json={"email": EMAIL})

    assert json.loads(read_log().splitlines()[0])["reason"] == "SMTP failed with SMTPException"


async def test_failed_background_mail_is_logged_with_its_reason(settings, read_log):
    settings.smtp_security = "starttls"
    task_runner = BackgroundTaskRunner()

    task_runner.start_task(Mailer(settings).send_mail(Mail(EMAIL, "Hi", "Hi")))
    await task_runner.wait_for_tasks()

    assert json.loads(read_log())["reason"] == "SMTP failed with SMTPException"
