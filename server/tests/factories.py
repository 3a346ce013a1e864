"""Inserts committed rows, with defaults for the columns that a test does not care about."""

from datetime import date
from uuid import uuid4

from sqlalchemy.orm import joinedload

from ippuku.auth.sessions import create_user_session
from ippuku.core.clock import get_japan_date
from ippuku.matches.models import Match
from ippuku.photos.models import Photo
from ippuku.safety.models import Block
from ippuku.users.models import Gender, StayReason, User


class Factory:
    def __init__(self, session_factory, clock):
        self.session_factory = session_factory
        self.clock = clock

    async def insert_row(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        async with self.session_factory.begin() as session:
            session.add(row)
            for name, value in values.items():
                setattr(row, name, value)

    async def fetch_all(self, statement):
        async with self.session_factory() as session:
            return (await session.scalars(statement)).all()

    async def fetch_one(self, statement):
        async with self.session_factory() as session:
            return (await session.scalars(statement)).one()

    async def create_user(self, **values):
        """Create an account that has signed in and done nothing else."""
        now = self.clock.get_time()
        user_id = uuid4()
        defaults = {
            "id": user_id,
            "email": f"{user_id.hex}@example.com",
            "last_active_date": get_japan_date(now),
            "created_at": now,
        }
        user = await self.insert_row(User(**defaults | values))
        async with self.session_factory() as session:
            return await session.get_one(User, user.id, options=[joinedload(User.station)])

    async def create_member(self, **values):
        """Create an account with a complete profile. Its photo has a row but no file."""
        photo_id = uuid4()
        blurhash = "L6PZfSi_.AyE_3t7t7R**0o#DgR4"
        defaults = {
            "birth_date": date(2000, 6, 15),
            "first_name": "Amara",
            "gender": Gender.WOMAN,
            "reason": StayReason.VISITING,
            "station_id": "tokyo-shibuya",
            "photos": [{"id": str(photo_id), "blurhash": blurhash}],
            "profile_complete": True,
        }
        member = await self.create_user(**defaults | values)
        if "photos" not in values:
            await self.insert_row(
                Photo(
                    id=photo_id,
                    owner_id=member.id,
                    blurhash=blurhash,
                    blurred_preview=b"preview",
                    created_at=member.created_at,
                )
            )
        return member

    async def create_token(self, user):
        async with self.session_factory.begin() as session:
            return create_user_session(session, user_id=user.id, now=self.clock.get_time())

    async def create_match(self, first_user, second_user, **values):
        now = self.clock.get_time()
        user_a_id, user_b_id = sorted([first_user.id, second_user.id])
        defaults = {"created_at": now, "last_activity_at": now}
        return await self.insert_row(
            Match(user_a_id=user_a_id, user_b_id=user_b_id, **defaults | values)
        )

    async def create_block(self, *, blocker, blocked):
        return await self.insert_row(
            Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=self.clock.get_time())
        )
