import pytest
from sqlalchemy import select

from ippuku.codes.models import Code, CodeKind, Redemption
from ippuku.safety.models import AccountWarning, Block, Report, ReportReason
from ippuku.users.models import User, UserStatus
from tests.accounts.established_member import FIRST_NAME, complete_setup
from tests.auth.email_sign_in import EMAIL, read_latest_code, sign_in


@pytest.fixture
def rejoin(account, smtp_sink):
    """Return a function that deletes the account and signs in with the same email."""

    async def delete_and_sign_in():
        await account.client.delete("/api/me")
        return await sign_in(account.client, smtp_sink)

    return delete_and_sign_in


async def test_new_account_starts_without_a_profile(account, rejoin):
    me = (await rejoin()).json()["me"]

    assert me["id"] != str(account.user.id)
    assert (me["birthDate"], me["profile"]) == (None, None)


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED, UserStatus.UNDERAGE])
async def test_sanction_still_applies(factory, account, rejoin, status):
    await factory.update_row(account.user, status=status)

    response = await rejoin()

    assert (response.status_code, response.json()["code"]) == (403, f"account_{status}")


async def test_ban_outlives_a_second_deletion_on_the_web(factory, account, rejoin, smtp_sink):
    await factory.update_row(account.user, status=UserStatus.BANNED)
    await rejoin()
    await account.client.post("/delete-account/code", data={"email": EMAIL})
    form = {"email": EMAIL, "code": read_latest_code(smtp_sink)}
    (await account.client.post("/delete-account", data=form)).raise_for_status()

    response = await sign_in(account.client, smtp_sink)

    assert response.json()["code"] == "account_banned"


async def test_block_outlives_two_deletions(factory, account, rejoin):
    await factory.create_block(blocker=account.friend, blocked=account.user)
    await rejoin()

    me = (await rejoin()).json()["me"]

    assert str(await factory.fetch_one(select(Block.blocked_id))) == me["id"]


async def test_block_by_another_member_still_applies(factory, account, rejoin):
    await factory.create_block(blocker=account.friend, blocked=account.user)
    await rejoin()
    await complete_setup(account.client)

    response = await account.client.get(f"/api/profiles/{account.friend.id}")

    assert response.status_code == 404


async def test_old_chat_does_not_show_the_new_profile(create_client, account, rejoin):
    friend_client = await create_client(account.friend)
    await rejoin()
    await complete_setup(account.client)

    response = await friend_client.get(f"/api/matches/{account.match.id}")

    assert response.status_code == 200
    assert FIRST_NAME not in response.text


async def test_report_targets_the_new_account(create_client, factory, account, rejoin):
    friend_client = await create_client(account.friend)
    body = {"targetId": str(account.user.id), "reason": "spam"}
    await friend_client.post("/api/reports", json=body)

    me = (await rejoin()).json()["me"]

    assert str(await factory.fetch_one(select(Report.target_id))) == me["id"]


async def test_unacknowledged_warning_is_still_shown(clock, factory, account, rejoin):
    await factory.insert_row(
        AccountWarning(
            user_id=account.user.id, reason=ReportReason.SPAM, created_at=clock.get_time()
        )
    )
    await rejoin()
    await complete_setup(account.client)

    response = await account.client.get("/api/warnings")

    assert "spam" in response.text


async def test_used_count_remains_without_the_bonus_balance(account, rejoin):
    allowance_before = (await account.client.get("/api/allowance")).json()
    await rejoin()
    await complete_setup(account.client)

    response = await account.client.get("/api/allowance")

    assert response.json() == allowance_before | {"bonusBalance": 0}


async def test_second_code_is_refused(clock, factory, account, rejoin):
    now = clock.get_time()
    await factory.insert_row(Code(code="CAFE", kind=CodeKind.COUPON, matchas=5, created_at=now))
    await factory.insert_row(Redemption(user_id=account.user.id, code="CAFE", entered_at=now))
    await rejoin()

    response = await complete_setup(account.client, code="CAFE")

    assert list(response.json()["fields"]) == ["code"]


async def test_every_tombstone_points_to_the_latest_account(factory, rejoin):
    await rejoin()

    me = (await rejoin()).json()["me"]

    successor_ids = await factory.fetch_all(
        select(User.successor_id).where(User.status == UserStatus.DELETED)
    )
    assert [str(successor_id) for successor_id in successor_ids] == [me["id"], me["id"]]
