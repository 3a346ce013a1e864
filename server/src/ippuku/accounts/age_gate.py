from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.accounts.errors import BirthDateLockedError
from ippuku.auth.sessions import require_active_status
from ippuku.core.errors import InvalidFieldError
from ippuku.users.models import User, UserStatus
from ippuku.users.profiles import compute_age

MIN_AGE = 18
MAX_AGE = 120


async def record_birth_date(
    session: AsyncSession, *, user: User, birth_date: date, today: date
) -> None:
    """Store `birth_date` once. Below `MIN_AGE`, set the status to underage and store no date."""
    age = compute_age(birth_date, today=today)
    if not 0 <= age <= MAX_AGE:
        raise InvalidFieldError(
            f"birth_date must give an age from 0 to {MAX_AGE}",
            field="birthDate",
            reason="birth_date_out_of_range",
        )

    await session.refresh(user, ["birth_date", "status"], with_for_update={"key_share": True})
    require_active_status(user)
    if user.birth_date not in (None, birth_date):
        raise BirthDateLockedError(f"user_id={user.id} already has a different birth_date")

    if age < MIN_AGE:
        user.status = UserStatus.UNDERAGE
    else:
        user.birth_date = birth_date
