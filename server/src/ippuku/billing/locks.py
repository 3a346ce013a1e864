"""Advisory locks, held until the transaction ends. Take a purchase's lock before its owner's."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.locks import acquire_advisory_lock


async def lock_purchase(session: AsyncSession, *, original_id: str) -> None:
    await acquire_advisory_lock(session, f"purchase:{original_id}")


async def lock_entitlements(session: AsyncSession, *, user_id: UUID) -> None:
    await acquire_advisory_lock(session, f"entitlements:{user_id}")
