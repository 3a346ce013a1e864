import asyncio

import pytest
from sqlalchemy import Text, cast, select

from ippuku.accounts.deletion import DELETED_REFERENCES
from ippuku.accounts.rejoining import INHERITED_REFERENCES
from ippuku.deck.models import Swipe
from ippuku.migrations.metadata import metadata
from ippuku.plans.models import Plan, PlanNotice, PlanState
from ippuku.safety.models import Block
from ippuku.users.models import User, UserStatus
from tests.accounts.established_member import (
    BIO,
    BIRTH_DATE,
    DEPARTURE_DATE,
    FIRST_NAME,
)
from tests.auth.email_sign_in import EMAIL

PERSONAL_VALUES = [EMAIL, FIRST_NAME, BIO, BIRTH_DATE, DEPARTURE_DATE]


async def find_tables_containing(factory, values):
    table_names = set()
    for table in metadata.sorted_tables:
        row_text = cast(table.table_valued(), Text)
        for value in values:
            if await factory.fetch_all(
                select(1).select_from(table).where(row_text.contains(value))
            ):
                table_names.add(table.name)
    return table_names


def list_photo_files(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


async def file_report(create_client, account):
    friend_client = await create_client(account.friend)
    body = {"targetId": str(account.user.id), "reason": "spam"}
    (await friend_client.post("/api/reports", json=body)).raise_for_status()


async def test_no_table_keeps_personal_data(factory, account):
    assert await find_tables_containing(factory, PERSONAL_VALUES) == {"users"}

    await account.client.delete("/api/me")

    assert await find_tables_containing(factory, PERSONAL_VALUES) == set()


async def test_no_photo_file_remains(account, settings):
    assert list_photo_files(settings)

    await account.client.delete("/api/me")

    assert list_photo_files(settings) == []


async def test_only_a_report_keeps_its_snapshot(create_client, factory, account):
    await file_report(create_client, account)

    await account.client.delete("/api/me")

    assert await find_tables_containing(factory, PERSONAL_VALUES) == {"reports"}


async def test_open_report_keeps_only_the_reported_photo(create_client, account, settings):
    await file_report(create_client, account)

    await account.client.delete("/api/me")

    photo_ids = {path.name.split(".")[0] for path in list_photo_files(settings)}
    assert photo_ids == {str(account.photo_id)}


async def test_swipes_and_own_blocks_are_deleted(factory, account):
    await account.client.delete("/api/me")

    assert await factory.fetch_all(select(Swipe)) == []
    assert await factory.fetch_all(select(Block)) == []


async def test_every_phone_is_signed_out(create_client, account):
    other_client = await create_client(account.user)

    await account.client.delete("/api/me")

    assert (await other_client.get("/api/me")).status_code == 401


async def test_other_person_can_still_read_the_chat(create_client, account):
    friend_client = await create_client(account.friend)

    await account.client.delete("/api/me")

    response = await friend_client.get(f"/api/matches/{account.match.id}/messages")
    assert "Hello from me" in response.text


async def test_accepted_plan_is_cancelled_with_a_notice(factory, account):
    await account.client.delete("/api/me")

    assert await factory.fetch_one(select(Plan.state)) == PlanState.CANCELLED
    assert await factory.fetch_one(select(PlanNotice.user_id)) == account.friend.id


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED, UserStatus.UNDERAGE])
async def test_sanctioned_account_can_be_deleted(client, factory, member, status):
    await factory.update_row(member, status=status)

    await client.delete("/api/me")

    assert await factory.fetch_one(select(User.status)) == UserStatus.DELETED


async def test_concurrent_deletions_retain_the_sanction(client, factory, member):
    await factory.update_row(member, status=UserStatus.BANNED)

    await asyncio.gather(*[client.delete("/api/me") for _ in range(4)])

    assert await factory.fetch_one(select(User.retained_status)) == UserStatus.BANNED


def test_every_reference_to_a_user_has_a_deletion_rule():
    removed_by_a_service = {"user_sessions.user_id", "photos.owner_id"}
    handled_by_billing = {"allowances.user_id", "entitlements.user_id", "purchases.user_id"}
    kept_on_the_tombstone = {
        "blocks.displayed_user_id",
        "codes.owner_id",
        "matches.user_a_id",
        "matches.user_b_id",
        "messages.sender_id",
        "plans.proposer_id",
    }
    listed = {str(column.expression) for column in [*DELETED_REFERENCES, *INHERITED_REFERENCES]}

    references = {
        str(foreign_key.parent)
        for table in metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    }

    assert references == listed | removed_by_a_service | handled_by_billing | kept_on_the_tombstone
