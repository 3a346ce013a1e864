"""What a new account inherits from the same person's deleted one, so deletion evades nothing."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.member_data import transfer_allowance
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


async def inherit_account(session: AsyncSession, *, tombstone: User, successor: User) -> None:
    successor.status = tombstone.retained_status or UserStatus.ACTIVE
    successor.is_suspended_by_moderator = tombstone.is_suspended_by_moderator
    tombstone.successor_id = successor.id
    for column in INHERITED_REFERENCES:
        await session.execute(
            update(column.class_).where(column == tombstone.id).values({column: successor.id})
        )
    await transfer_allowance(session, deleted_user_id=tombstone.id, new_user_id=successor.id)
