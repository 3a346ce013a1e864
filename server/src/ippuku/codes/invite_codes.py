"""Members' own invite codes."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.codes.models import Code, CodeKind, Redemption

# Omits the characters that people confuse (0, O, 1, I, L), and the vowels, which could spell words.
CODE_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
GENERATED_CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(GENERATED_CODE_LENGTH))


async def get_or_create_invite_code(session: AsyncSession, *, user_id: UUID, now: datetime) -> str:
    statement = select(Code.code).where(Code.owner_id == user_id)
    # The insert does nothing if the random code is taken or a concurrent call has created one.
    while (code := await session.scalar(statement)) is None:
        await session.execute(
            insert(Code)
            .values(
                code=generate_code(),
                kind=CodeKind.REFERRAL,
                matchas=0,
                owner_id=user_id,
                created_at=now,
            )
            .on_conflict_do_nothing()
        )
    return code


async def count_completed_invitees(session: AsyncSession, *, code: str) -> int:
    result = await session.execute(
        select(func.count()).where(Redemption.code == code, Redemption.rewarded_at.is_not(None))
    )
    return result.scalar_one()
