"""A member who joined through the API and has rows in most tables."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import httpx
from sqlalchemy import select

from ippuku.billing.models import Allowance
from ippuku.chat.models import Message
from ippuku.matches.models import Match
from ippuku.plans.models import Drink, Plan, PlanState
from ippuku.users.models import User
from tests.auth.email_sign_in import sign_in
from tests.photos.images import upload_photo

FIRST_NAME = "Wilhelmina"
BIO = "Collects ticket stubs"
BIRTH_DATE = "1994-03-27"
DEPARTURE_DATE = "2027-08-19"


@dataclass(frozen=True)
class EstablishedMember:
    user: User
    client: httpx.AsyncClient
    friend: User
    match: Match
    photo_id: UUID


async def complete_setup(client, **fields):
    await client.put("/api/me/birth-date", json={"birthDate": BIRTH_DATE})
    profile = {
        "firstName": FIRST_NAME,
        "gender": "woman",
        "reason": "studying",
        "departureDate": DEPARTURE_DATE,
        "bio": BIO,
        "photoIds": [(await upload_photo(client))["id"]],
        "stationId": "tokyo-shibuya",
    }
    return await client.post("/api/me/profile", json=profile | fields)


async def create_established_member(client, *, factory, smtp_sink):
    await sign_in(client, smtp_sink)
    me = (await complete_setup(client)).raise_for_status().json()
    await upload_photo(client)
    user = await factory.fetch_one(select(User).where(User.id == me["id"]))
    friend = await factory.create_member(first_name="Bartholomew", bio="Builds kites")
    match = await factory.create_match(user, friend, last_sequence=2)
    now = factory.clock.get_time()
    for sequence, sender, body in [(1, user, "Hello from me"), (2, friend, "Hello from them")]:
        await factory.insert_row(
            Message(
                match_id=match.id,
                sequence=sequence,
                sender_id=sender.id,
                client_id=str(sequence),
                body=body,
                sent_at=now,
            )
        )
    await factory.insert_row(
        Plan(
            match_id=match.id,
            proposer_id=user.id,
            after_sequence=2,
            place_name="The east exit",
            starts_at=now + timedelta(days=1),
            drink=Drink.MATCHA,
            state=PlanState.ACCEPTED,
            created_at=now,
        )
    )
    swiped_member, blocked_member = await factory.create_member(), await factory.create_member()
    await client.post("/api/swipes", json={"targetId": str(swiped_member.id), "kind": "matcha"})
    await factory.create_block(blocker=user, blocked=blocked_member)
    await factory.update_row(await factory.fetch_one(select(Allowance)), bonus_balance=5)
    return EstablishedMember(user, client, friend, match, UUID(me["profile"]["photos"][0]["id"]))
