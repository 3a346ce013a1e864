"""Codes that staff issue to cafés and creators. They carry matchas and have no owner."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from ippuku.codes.errors import CodeTakenError
from ippuku.codes.models import Code, CodeKind


async def create_staff_code(
    session: AsyncSession,
    *,
    code: str,
    kind: CodeKind,
    matchas: int,
    issuer_name: str,
    now: datetime,
    max_uses: int | None = None,
    expires_at: datetime | None = None,
) -> Code:
    """`code` must be a `WellFormedCode`, and `matchas` at least 1."""
    created_code = await session.scalar(
        insert(Code)
        .values(
            code=code,
            kind=kind,
            matchas=matchas,
            issuer_name=issuer_name,
            max_uses=max_uses,
            expires_at=expires_at,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Code)
    )
    if created_code is None:
        raise CodeTakenError(f"code={code} already exists")
    return created_code


async def list_staff_codes(
    session: AsyncSession, *, after_code: str | None, limit: int
) -> Sequence[Code]:
    """Return the newest codes, or those that follow `after_code` in that order."""
    statement = (
        select(Code)
        .where(Code.owner_id.is_(None))
        .order_by(Code.created_at.desc(), Code.code.desc())
        .limit(limit)
    )
    if after_code:
        cursor = aliased(Code)
        cursor_time = select(cursor.created_at).where(cursor.code == after_code).scalar_subquery()
        cursor_key = tuple_(cursor_time, literal(after_code))
        statement = statement.where(tuple_(Code.created_at, Code.code) < cursor_key)
    return (await session.scalars(statement)).all()


async def disable_staff_code(session: AsyncSession, *, code: str, now: datetime) -> bool:
    """Return whether this call disabled `code`. Members who entered it can still claim it."""
    disabled_code = await session.scalar(
        update(Code)
        .where(Code.code == code, Code.owner_id.is_(None), Code.disabled_at.is_(None))
        .values(disabled_at=now)
        .returning(Code.code)
    )
    return disabled_code is not None
