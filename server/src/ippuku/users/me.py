"""The member's own account, as the app receives it."""

from datetime import date
from uuid import UUID

from ippuku.core.schemas import Schema
from ippuku.users.models import GenderFilter, User
from ippuku.users.profiles import Profile, build_profile


class Me(Schema):
    id: UUID
    email: str | None
    birth_date: date | None
    departure_date: date | None
    profile: Profile | None
    """The profile as others see it. Null until setup is complete."""
    gender_filter: GenderFilter
    is_visible_to_same_gender_only: bool
    is_paused: bool
    plan_emails_enabled: bool


def build_me(user: User, *, today: date) -> Me:
    return Me(
        id=user.id,
        email=user.email,
        birth_date=user.birth_date,
        departure_date=user.departure_date,
        profile=build_profile(user, viewer=user, today=today) if user.profile_complete else None,
        gender_filter=user.gender_filter,
        is_visible_to_same_gender_only=user.is_visible_to_same_gender_only,
        is_paused=user.is_paused,
        plan_emails_enabled=user.plan_emails_enabled,
    )
