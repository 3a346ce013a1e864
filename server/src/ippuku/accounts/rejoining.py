"""What a new account inherits from the same person's earlier ones, so deletion evades nothing."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.member_data import transfer_allowance, transfer_purchases
from ippuku.codes.models import Redemption
from ippuku.safety.models import AccountWarning, Block, Report
from ippuku.users.models import User, UserStatus

# Matches, messages and plans are absent: they stay with the tombstone, as "Deleted member".
INHERITED_REFERENCES = [
    Report.target_id,
    Report.reporter_id,
    AccountWarning.user_id,
    Block.blocked_id,
    Redemption.user_id,
    User.successor_id,
]


async def inherit_account(
    session: AsyncSession, *, tombstone: User, successor: User, now: datetime
) -> None:
    successor.status = tombstone.retained_status or UserStatus.ACTIVE
    successor.is_suspended_by_moderator = tombstone.is_suspended_by_moderator
    tombstone.successor_id = successor.id
    for column in INHERITED_REFERENCES:
        await session.execute(
            update(column.class_).where(column == tombstone.id).values({column: successor.id})
        )
    await transfer_allowance(session, deleted_user_id=tombstone.id, new_user_id=successor.id)
    await transfer_purchases(
        session, deleted_user_id=tombstone.id, new_user_id=successor.id, now=now
    )


async def get_accounts_with_email(session: AsyncSession, email_hash: bytes) -> Sequence[User]:
    """Return the latest account or tombstone of each sign-in subject that had `email_hash`."""
    latest_ids = select(func.coalesce(User.successor_id, User.id)).where(
        User.email_hash == email_hash
    )
    return (await session.scalars(select(User).where(User.id.in_(latest_ids)))).all()


async def copy_blocks(
    session: AsyncSession, *, source_users: Sequence[User], target_user: User
) -> None:
    """Extend the blocks on `source_users`, who keep theirs because accounts are never merged."""
    blocks = select(
        Block.blocker_id, literal(target_user.id), Block.displayed_user_id, Block.created_at
    ).where(Block.blocked_id.in_([user.id for user in source_users]))
    columns = [Block.blocker_id, Block.blocked_id, Block.displayed_user_id, Block.created_at]
    await session.execute(insert(Block).from_select(columns, blocks).on_conflict_do_nothing())
