"""Schemathesis generates requests from the OpenAPI document and checks each response against it."""

import asyncio
import json
import sys
from dataclasses import replace

import pytest

from dev.seed.activity import seed_plan
from dev.seed.context import SeedContext
from dev.seed.specs import PlanSpec
from dev.stores import create_fake_stores
from ippuku.app import create_http_app
from ippuku.core.database import open_transaction
from ippuku.core.openapi import build_openapi_document
from ippuku.notifications.notifier import Notifier

# After one of these, every other operation would answer only 401 or 404.
DESTRUCTIVE_OPERATIONS = "^(signOut|deleteAccount|closeMatch|blockUser|createReport)$"
CONFIG_TEMPLATE = """
seed = 1
headers = {{ Authorization = "Bearer {token}" }}

[parameters]
"path.match_id" = "{match_id}"
"path.plan_id" = "{plan_id}"
"path.user_id" = "{user_id}"

[generation]
max-examples = 15
database = "none"

[checks]
enabled = false
content_type_conformance.enabled = true
response_schema_conformance.enabled = true
status_code_conformance.enabled = true
# Sign in with Apple is not configured here, and answers 503.
not_a_server_error = {{ enabled = true, expected-statuses = ["2xx", "4xx", "503"] }}
"""


@pytest.fixture
def adapters(adapters):
    return replace(adapters, stores=create_fake_stores())


@pytest.fixture
async def working_directory(app, factory, member, settings, photo_storage, clock, tmp_path):
    """Holds the OpenAPI document, and a configuration with the ids of a real match and plan."""
    other_member = await factory.create_member()
    match = await factory.create_match(member, other_member)
    async with open_transaction(app.state.session_factory) as session:
        notifier = Notifier(session, app.state.notification_channels)
        context = SeedContext(session, photo_storage, notifier, settings, clock.get_time())
        plan = await seed_plan(context, PlanSpec(match_id=match.id, proposer_id=other_member.id))
    token = await factory.create_token(member)
    (tmp_path / "schemathesis.toml").write_text(
        CONFIG_TEMPLATE.format(
            token=token, match_id=match.id, plan_id=plan.id, user_id=other_member.id
        )
    )
    (tmp_path / "openapi.json").write_text(json.dumps(build_openapi_document(create_http_app())))
    return tmp_path


@pytest.mark.parametrize("selection", ["exclude", "include"], ids=["harmless", "destructive"])
async def test_responses_conform_to_openapi_document(server_url, working_directory, selection):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        "openapi.json",
        f"--url={server_url}",
        "--phases=coverage,fuzzing",
        "--suppress-health-check=all",
        f"--{selection}-operation-id-regex={DESTRUCTIVE_OPERATIONS}",
        cwd=working_directory,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
