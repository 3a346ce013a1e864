import json
import re
from uuid import UUID

import pytest
from fastapi.routing import iter_route_contexts

from ippuku.app import create_http_app
from ippuku.matches.models import MatchState
from ippuku.photos.schemas import PhotoSize
from ippuku.users.models import UserStatus
from tests.access.table import ROWS, Statuses
from tests.chat.factories import create_messages
from tests.plans.factories import create_plan
from tests.safety.factories import create_report, create_warning


@pytest.fixture
async def callers(factory, create_client, photo_storage, member):
    """Each caller's client and placeholder values, by the field names of `Statuses`."""
    partner = await factory.create_member()
    stranger = await factory.create_member()
    blocked = await factory.create_member()
    suspended = await factory.create_member(status=UserStatus.SUSPENDED)
    await factory.create_block(blocker=member, blocked=blocked)
    photo_id = UUID(member.photos[0]["id"])
    await photo_storage.write_file(photo_id, PhotoSize.CARD, b"image")
    shared_values = {
        "user_id": member.id,
        "target_id": member.id,
        "photo_id": photo_id,
        "size": PhotoSize.CARD,
        "warning_id": (await create_warning(factory, member)).id,
        "report_id": (await create_report(factory, reporter=partner, target=member)).id,
        "code": "MATCHA5",
        "place_id": "any-place",
    }

    async def create_chat(user, state=MatchState.ACTIVE):
        match = await factory.create_match(member, user, state=state)
        await create_messages(factory, match, sender=member)
        plan = await create_plan(factory, match, member)
        return shared_values | {"match_id": match.id, "plan_id": plan.id}

    partner_values = await create_chat(partner)
    # The partner comes last, because their request can close the match that the others ask for.
    return {
        "nobody": (await create_client(), partner_values),
        "stranger": (await create_client(stranger), partner_values),
        "blocked": (await create_client(blocked), await create_chat(blocked, MatchState.CLOSED)),
        "suspended": (await create_client(suspended), await create_chat(suspended)),
        "partner": (await create_client(partner), partner_values),
    }


def fill_placeholders(text, values):
    return re.sub(r"\{(\w+)\}", lambda placeholder: str(values[placeholder[1]]), text)


async def send_request(client, row, values):
    method, path = fill_placeholders(row.route, values).split()
    body = json.loads(fill_placeholders(json.dumps(row.json), values))
    return await client.request(method, path, params=row.query, json=body)


def test_every_route_has_one_row():
    routes = [
        f"{method} {route.path}"
        for route in iter_route_contexts(create_http_app().routes)
        for method in route.methods or []
    ]

    assert sorted(row.route for row in ROWS) == sorted(routes)


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.route)
async def test_route_answers_each_caller_as_listed(callers, row):
    responses = {
        name: await send_request(client, row, values) for name, (client, values) in callers.items()
    }

    statuses = Statuses(**{name: response.status_code for name, response in responses.items()})
    assert statuses == row.statuses
    locations = {response.headers.get("Location") for response in responses.values()}
    assert locations <= {None, "/console/sign-in"}
