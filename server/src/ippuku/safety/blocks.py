"""Blocks. The blocked person only ever sees what an unmatch would show."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.cursors import PAGE_SIZE, Cursor, split_page
from ippuku.matches.events import BlockEvent
from ippuku.matches.service import close_match, find_match
from ippuku.notifications.notifier import Notifier
from ippuku.safety.models import Block
from ippuku.safety.schemas import BlockedUser, BlockedUserPage
from ippuku.safety.targets import get_target_id
from ippuku.users.locks import lock_pair
from ippuku.users.models import User


async def create_block(
    session: AsyncSession, *, notifier: Notifier, blocker: User, user_id: UUID, now: datetime
) -> None:
    # Joining again moves the blocks on `user_id`, so it must not overlap this transaction.
    await session.execute(
        select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    )
    target_id = await get_target_id(session, user_id=user_id, caller=blocker)
    await lock_pair(session, blocker.id, target_id)
    await session.execute(
        insert(Block)
        .values(
            blocker_id=blocker.id, blocked_id=target_id, displayed_user_id=user_id, created_at=now
        )
        .on_conflict_do_nothing()
    )
    notifier.emit_to_user(blocker.id, BlockEvent(user_id=user_id))
    # The ids differ if `user_id` is the tombstone of someone who joined again.
    for account_id in {user_id, target_id}:
        match = await find_match(session, first_user_id=blocker.id, second_user_id=account_id)
        if match:
            await close_match(session, notifier=notifier, match=match, now=now)


async def delete_block(session: AsyncSession, *, blocker_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.displayed_user_id == user_id)
    )


async def get_blocked_user_page(
    session: AsyncSession, *, blocker_id: UUID, cursor: Cursor | None
) -> BlockedUserPage:
    statement = (
        select(User.id.label("user_id"), User.first_name, Block.created_at.label("blocked_at"))
        .join_from(Block, User, User.id == Block.displayed_user_id)
        .where(Block.blocker_id == blocker_id)
        # A person with an Apple and an email account has one row for each.
        .distinct()
        .order_by(Block.created_at.desc(), User.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        statement = statement.where(tuple_(Block.created_at, User.id) < cursor)
    rows = [BlockedUser.model_validate(row) for row in await session.execute(statement)]
    items, next_cursor = split_page(rows, lambda row: Cursor(row.blocked_at, row.user_id))
    return BlockedUserPage(items=items, next_cursor=next_cursor)
