from sqlalchemy import select

from ippuku.billing.entitlements import grant_entitlement
from ippuku.billing.models import Allowance, EntitlementKind
from ippuku.core.clock import get_japan_date
from ippuku.deck.models import Swipe
from ippuku.users.models import Gender, UserStatus

# Column values that hide a member from a woman who has no match with them.
HIDDEN_MEMBER_VALUES = {
    "suspended": {"status": UserStatus.SUSPENDED},
    "banned": {"status": UserStatus.BANNED},
    "deleted": {"status": UserStatus.DELETED},
    "incomplete": {"profile_complete": False},
    "paused": {"is_paused": True},
    "without_photo": {"photos": []},
    "same_gender_only": {"gender": Gender.MAN, "is_visible_to_same_gender_only": True},
}


async def get_deck_cards(client, excluded_ids=()):
    response = await client.post("/api/deck", json={"excludedIds": list(map(str, excluded_ids))})
    return response.raise_for_status().json()["cards"]


async def get_deck_names(client, excluded_ids=()):
    return [card["profile"]["firstName"] for card in await get_deck_cards(client, excluded_ids)]


async def send_swipe(client, target, kind):
    return await client.post("/api/swipes", json={"targetId": str(target.id), "kind": kind})


async def insert_swipe(factory, sender, target, kind):
    await factory.insert_row(
        Swipe(from_id=sender.id, to_id=target.id, kind=kind, created_at=factory.clock.get_time())
    )


async def list_swipe_kinds(factory, sender):
    return await factory.fetch_all(select(Swipe.kind).where(Swipe.from_id == sender.id))


async def insert_allowance(factory, user, *, used, bonus_balance=0):
    today = get_japan_date(factory.clock.get_time())
    await factory.insert_row(
        Allowance(user_id=user.id, date=today, used=used, bonus_balance=bonus_balance)
    )


async def get_remaining_matchas(client):
    return (await client.get("/api/allowance")).json()["remainingToday"]


async def grant_week(factory, user):
    async with factory.session_factory.begin() as session:
        await grant_entitlement(
            session, user_id=user.id, kind=EntitlementKind.WEEK, now=factory.clock.get_time()
        )
