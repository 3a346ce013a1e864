"""Compares the deck with a brute-force implementation of its rules, on random populations."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import permutations
from random import Random
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from ippuku.deck.models import Swipe, SwipeKind
from ippuku.deck.service import get_deck_page
from ippuku.locations.distance import compute_distance_km
from ippuku.locations.models import Station
from ippuku.safety.models import Block
from ippuku.users.models import Gender, GenderFilter, StayReason, User, UserStatus

PHOTO = {"id": str(UUID(int=1)), "blurhash": "L6PZfSi_.AyE_3t7t7R**0o#DgR4"}


@dataclass
class Population:
    users: list[User]
    swipes: dict[tuple[UUID, UUID], Swipe]
    blocks: dict[tuple[UUID, UUID], Block]


def generate_user(random, stations, now):
    return User(
        id=UUID(int=random.getrandbits(128)),
        status=UserStatus.ACTIVE if random.random() < 0.9 else random.choice(list(UserStatus)),
        profile_complete=random.random() < 0.95,
        is_paused=random.random() < 0.1,
        photos=[PHOTO] if random.random() < 0.95 else [],
        is_visible_to_same_gender_only=random.random() < 0.15,
        gender=random.choice(list(Gender)),
        gender_filter=random.choice(list(GenderFilter)),
        station=random.choice(stations),
        last_active_date=now.date() - timedelta(days=random.randrange(3)),
        first_name="Sam",
        birth_date=date(2000, 1, 1),
        reason=StayReason.VISITING,
        created_at=now,
    )


def generate_population(random, all_stations, now):
    """Only `users[0]`, the viewer, and one other member take part in swipes and blocks."""
    stations = random.sample(all_stations, random.choice([1, 4, 40]))
    users = [generate_user(random, stations, now) for _ in range(random.randint(2, 90))]
    swiping_ids = {users[0].id, users[1].id}
    pairs = [pair for pair in permutations([user.id for user in users], 2) if swiping_ids & {*pair}]
    swipe_probability = random.choice([0.05, 0.3, 0.8])
    swipes = {
        (from_id, to_id): Swipe(
            from_id=from_id,
            to_id=to_id,
            kind=random.choice(list(SwipeKind)),
            created_at=now - timedelta(days=random.choice([0, 1, 29, 30, 31])),
        )
        for from_id, to_id in pairs
        if random.random() < swipe_probability
    }
    blocks = {
        (blocker_id, blocked_id): Block(
            blocker_id=blocker_id, blocked_id=blocked_id, created_at=now
        )
        for blocker_id, blocked_id in pairs
        if random.random() < 0.05
    }
    return Population(users, swipes, blocks)


def is_eligible(population, viewer, user, now):
    own_swipe = population.swipes.get((viewer.id, user.id))
    is_answered = own_swipe and (
        own_swipe.kind != SwipeKind.PASS or now - own_swipe.created_at < timedelta(days=30)
    )
    needs_same_gender = (
        viewer.gender_filter == GenderFilter.SAME or user.is_visible_to_same_gender_only
    )
    return (
        user is not viewer
        and user.status == UserStatus.ACTIVE
        and user.profile_complete
        and not user.is_paused
        and len(user.photos) > 0
        and not is_answered
        and (user.gender == viewer.gender or not needs_same_gender)
        and (viewer.id, user.id) not in population.blocks
        and (user.id, viewer.id) not in population.blocks
    )


def get_sort_key(population, viewer, user):
    incoming_swipe = population.swipes.get((user.id, viewer.id))
    if incoming_swipe and incoming_swipe.kind == SwipeKind.TREAT:
        return (0, -incoming_swipe.created_at.timestamp(), -user.id.int)
    return (
        1 if user.station.city == viewer.station.city else 2,
        compute_distance_km(viewer.station, user.station),
        -user.last_active_date.toordinal(),
        user.id,
    )


def compute_expected_ids(population, viewer, now):
    users = [user for user in population.users if is_eligible(population, viewer, user, now)]
    users.sort(key=lambda user: get_sort_key(population, viewer, user))
    return [user.id for user in users]


async def fetch_all_page_ids(session, viewer, now):
    user_ids = []
    while True:
        page = await get_deck_page(session, viewer=viewer, excluded_ids=user_ids, now=now)
        user_ids += [card.profile.id for card in page.cards]
        if not page.has_more:
            return user_ids


@settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    database=None,
    # Each example rolls back its transaction, so the examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(seed=st.integers(min_value=0))
async def test_deck_equals_brute_force_reference(app, clock, seed):
    now = clock.get_time()
    async with app.state.session_factory() as session:
        stations = (await session.scalars(select(Station).order_by(Station.id))).all()
        population = generate_population(Random(seed), stations, now)
        viewer = population.users[0]
        session.add_all(population.users)
        await session.flush()
        session.add_all([*population.swipes.values(), *population.blocks.values()])

        user_ids = await fetch_all_page_ids(session, viewer, now)

        assert user_ids == compute_expected_ids(population, viewer, now)
