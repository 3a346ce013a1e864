"""Seeds swipes, matches, messages and plans."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.specs import MatchSpec, MessageSpec, PlanSpec, SwipeSpec
from ippuku.chat.models import Message
from ippuku.core.clock import JAPAN_TIME_ZONE, get_japan_date
from ippuku.deck.models import Swipe, SwipeKind
from ippuku.locations.models import Station
from ippuku.locations.place_queries import get_nearest_places
from ippuku.matches.models import Match, MatchState
from ippuku.plans.models import Plan
from ippuku.plans.schemas import build_place_columns
from ippuku.users.models import User


async def seed_swipe(context: SeedContext, spec: SwipeSpec) -> None:
    await context.session.merge(
        Swipe(
            from_id=spec.from_id,
            to_id=spec.to_id,
            kind=spec.kind,
            created_at=context.get_past_time(spec.minutes_ago),
        )
    )


async def seed_match(context: SeedContext, spec: MatchSpec) -> Match:
    """Also seed the two swipes that made the match."""
    user_a_id, user_b_id = sorted(spec.member_ids)
    for from_id, to_id in [(user_a_id, user_b_id), (user_b_id, user_a_id)]:
        await seed_swipe(
            context,
            SwipeSpec(
                from_id=from_id, to_id=to_id, kind=SwipeKind.MATCHA, minutes_ago=spec.minutes_ago
            ),
        )
    created_at = context.get_past_time(spec.minutes_ago)
    match = Match(
        user_a_id=user_a_id,
        user_b_id=user_b_id,
        state=spec.state,
        created_at=created_at,
        closed_at=context.now if spec.state == MatchState.CLOSED else None,
        last_activity_at=created_at,
    )
    context.session.add(match)
    await context.session.flush()
    return match


async def seed_message(context: SeedContext, spec: MessageSpec) -> None:
    match = await context.session.get_one(Match, spec.match_id, with_for_update=True)
    match.last_sequence += 1
    match.last_activity_at = context.get_past_time(spec.minutes_ago)
    if spec.is_read or spec.sender_id == match.user_a_id:
        match.user_a_read_sequence = match.last_sequence
    if spec.is_read or spec.sender_id == match.user_b_id:
        match.user_b_read_sequence = match.last_sequence
    context.session.add(
        Message(
            match_id=match.id,
            sequence=match.last_sequence,
            sender_id=spec.sender_id,
            client_id=str(uuid4()),
            body=spec.body,
            sent_at=match.last_activity_at,
        )
    )
    await context.session.flush()


async def seed_plan(context: SeedContext, spec: PlanSpec) -> Plan:
    match = await context.session.get_one(Match, spec.match_id)
    match.last_activity_at = context.get_past_time(spec.minutes_ago)
    place_columns = (
        {"place_name": spec.place_text}
        if spec.place_text
        else await get_nearest_place_columns(context, spec.proposer_id)
    )
    plan = Plan(
        match_id=match.id,
        proposer_id=spec.proposer_id,
        after_sequence=match.last_sequence,
        starts_at=spec.starts_at or get_japan_time(context, day_offset=1, time_of_day=time(15)),
        drink=spec.drink,
        state=spec.state,
        created_at=match.last_activity_at,
        **place_columns,
    )
    context.session.add(plan)
    await context.session.flush()
    return plan


async def get_nearest_place_columns(context: SeedContext, user_id: UUID) -> dict[str, object]:
    stations = await context.session.scalars(select(Station).join(User).where(User.id == user_id))
    station = stations.one()
    places_by_station_id = await get_nearest_places(context.session, stations=[station])
    return build_place_columns(places_by_station_id[station.id][0])


def get_japan_time(context: SeedContext, *, day_offset: int, time_of_day: time) -> datetime:
    day = get_japan_date(context.now) + timedelta(days=day_offset)
    return datetime.combine(day, time_of_day, JAPAN_TIME_ZONE)
