"""Stores swipes, charges for them and turns mutual ones into matches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from ippuku.billing.allowance import charge_matcha
from ippuku.core.errors import NotFoundError
from ippuku.deck.eligibility import build_eligibility_parameters, is_eligible
from ippuku.deck.errors import SwipeFinalError
from ippuku.deck.models import Swipe, SwipeKind
from ippuku.matches.models import Match, MatchState
from ippuku.matches.service import create_match, find_match
from ippuku.notifications.events import DeckUpdateEvent
from ippuku.notifications.notifier import Notifier
from ippuku.notifications.push import PushPayload
from ippuku.users.locks import lock_pair_for_swipe
from ippuku.users.models import User, UserStatus
from ippuku.users.visibility import is_visible_to

FINAL_KINDS = {SwipeKind.MATCHA, SwipeKind.TREAT}

Swiper = aliased(User)


async def record_swipe(
    session: AsyncSession,
    *,
    notifier: Notifier,
    swiper: User,
    target_id: UUID,
    kind: SwipeKind,
    now: datetime,
) -> Match | None:
    """Return the pair's active match, if there is one. A repeat changes and charges nothing."""
    target = await lock_visible_target(session, swiper=swiper, target_id=target_id)
    if match := await find_match(session, first_user_id=swiper.id, second_user_id=target.id):
        if match.state != MatchState.ACTIVE:
            raise build_hidden_target_error(target_id)
        return match

    kinds_by_sender = await get_swipe_kinds(session, user_ids=[swiper.id, target.id])
    if kinds_by_sender.get(swiper.id) in FINAL_KINDS:
        return None
    if kind in FINAL_KINDS:
        await charge_matcha(session, user_id=swiper.id, now=now)
    await store_swipe(session, from_id=swiper.id, to_id=target.id, kind=kind, now=now)

    if kind in FINAL_KINDS and kinds_by_sender.get(target.id) in FINAL_KINDS:
        return await create_match(
            session, notifier=notifier, first_user=swiper, second_user=target, now=now
        )
    if kind == SwipeKind.TREAT:
        await deliver_treat(session, notifier=notifier, sender=swiper, recipient=target, now=now)
    return None


async def undo_pass(session: AsyncSession, *, swiper: User, target_id: UUID) -> None:
    """Return `target_id` to the swiper's deck. A repeat changes nothing."""
    await lock_visible_target(session, swiper=swiper, target_id=target_id)
    kinds_by_sender = await get_swipe_kinds(session, user_ids=[swiper.id, target_id])
    if kinds_by_sender.get(swiper.id) in FINAL_KINDS:
        raise SwipeFinalError(f"The swipe on target_id={target_id} is not a pass")
    await delete_pass(session, from_id=swiper.id, to_id=target_id)


async def lock_visible_target(session: AsyncSession, *, swiper: User, target_id: UUID) -> User:
    await lock_pair_for_swipe(session, swiper.id, target_id)
    # The swiper can have been banned or deleted since the request was authenticated.
    is_swiper_active = exists().where(Swiper.id == swiper.id, Swiper.status == UserStatus.ACTIVE)
    target = await session.scalar(
        select(User).where(User.id == target_id, is_visible_to(swiper), is_swiper_active)
    )
    if target is None:
        raise build_hidden_target_error(target_id)
    return target


def build_hidden_target_error(target_id: UUID) -> NotFoundError:
    return NotFoundError(f"target_id={target_id} does not exist")


async def get_swipe_kinds(session: AsyncSession, *, user_ids: list[UUID]) -> dict[UUID, SwipeKind]:
    """Return the kind of each swipe between the two `user_ids`, by the id of its sender."""
    rows = await session.execute(
        select(Swipe.from_id, Swipe.kind).where(
            Swipe.from_id.in_(user_ids), Swipe.to_id.in_(user_ids)
        )
    )
    return {row.from_id: row.kind for row in rows}


async def store_swipe(
    session: AsyncSession, *, from_id: UUID, to_id: UUID, kind: SwipeKind, now: datetime
) -> None:
    values = {"kind": kind, "created_at": now}
    await session.execute(
        insert(Swipe)
        .values(from_id=from_id, to_id=to_id, **values)
        .on_conflict_do_update(index_elements=[Swipe.from_id, Swipe.to_id], set_=values)
    )


async def delete_pass(session: AsyncSession, *, from_id: UUID, to_id: UUID) -> None:
    await session.execute(
        delete(Swipe).where(
            Swipe.from_id == from_id, Swipe.to_id == to_id, Swipe.kind == SwipeKind.PASS
        )
    )


async def deliver_treat(
    session: AsyncSession, *, notifier: Notifier, sender: User, recipient: User, now: datetime
) -> None:
    """Cancel the recipient's earlier pass, and notify them if the sender is now in their deck."""
    await delete_pass(session, from_id=recipient.id, to_id=sender.id)
    eligible_sender_id = await session.scalar(
        select(User.id).where(User.id == sender.id, is_eligible(recipient.gender_filter)),
        build_eligibility_parameters(recipient, now=now),
    )
    if eligible_sender_id is None:
        return
    notifier.emit_to_user(recipient.id, DeckUpdateEvent())
    notifier.send_push(
        recipient.id,
        PushPayload(
            kind="treat",
            title=f"{sender.first_name} says “my treat”",
            body="They’re at the top of your deck.",
        ),
    )
