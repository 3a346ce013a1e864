import re
from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from ippuku.core.cursors import PAGE_SIZE
from ippuku.moderation.models import AuditAction, AuditEntry
from tests.console.staff import create_staff


async def create_entry(factory, staff, note, **values):
    defaults = {
        "staff_id": staff.id,
        "action": AuditAction.WARN,
        "subject_id": str(uuid4()),
        "note": note,
        "created_at": factory.clock.get_time(),
    }
    return await factory.insert_row(AuditEntry(**defaults | values))


async def get_listed_notes(staff_client, **params):
    return re.findall(r"Note \d+", (await staff_client.get("/console/audit", params=params)).text)


@pytest.mark.parametrize("statement", [update(AuditEntry).values(note=""), delete(AuditEntry)])
async def test_database_rejects_change(factory, staff, statement):
    await create_entry(factory, staff, "Note 1")

    async with factory.session_factory() as session:
        with pytest.raises(DBAPIError, match="append-only"):
            await session.execute(statement)


@pytest.mark.parametrize("field", ["action", "staff_id", "subject_id"])
async def test_log_applies_filter(staff_client, factory, staff, field):
    other_staff = await create_staff(factory, "ren@ippuku.example")
    await create_entry(factory, staff, "Note 1")
    entry = await create_entry(factory, other_staff, "Note 2", action=AuditAction.BAN)
    empty_form = {"action": "", "staff_id": "", "subject_id": ""}

    notes = await get_listed_notes(staff_client, **empty_form | {field: str(getattr(entry, field))})

    assert notes == ["Note 2"]


async def test_log_finds_code_as_typed(staff_client, factory, staff):
    await create_entry(
        factory, staff, "Note 1", action=AuditAction.CREATE_CODE, subject_id="MATCHA5"
    )

    assert await get_listed_notes(staff_client, subject_id=" matcha-5") == ["Note 1"]


async def test_log_names_member(staff_client, factory, staff, target):
    await create_entry(factory, staff, "Note 1", subject_id=str(target.id))

    assert ">Amara</a>" in (await staff_client.get("/console/audit")).text


async def test_log_pages_newest_first(staff_client, factory, staff):
    for index in range(PAGE_SIZE + 1):
        await create_entry(factory, staff, f"Note {index}")

    first_page = await staff_client.get("/console/audit")

    cursor = re.search(r"after=(\d+)", first_page.text).group(1)
    assert await get_listed_notes(staff_client, after=cursor) == ["Note 0"]
