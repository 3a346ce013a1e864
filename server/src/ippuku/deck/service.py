"""Builds one page of a member's deck."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.clock import get_japan_date
from ippuku.deck.queries import DECK_PAGE_SIZE, list_nearest_members, list_treat_senders
from ippuku.deck.schemas import DeckCard, DeckPage
from ippuku.users.models import User
from ippuku.users.profiles import build_profile


async def get_deck_page(
    session: AsyncSession, *, viewer: User, excluded_ids: Sequence[UUID], now: datetime
) -> DeckPage:
    treat_senders = await list_treat_senders(
        session, viewer=viewer, excluded_ids=excluded_ids, now=now
    )
    treat_sender_ids = [sender.id for sender in treat_senders]
    nearest_members = await list_nearest_members(
        session, viewer=viewer, excluded_ids=[*excluded_ids, *treat_sender_ids], now=now
    )
    today = get_japan_date(now)
    cards = [
        DeckCard(
            profile=build_profile(user, viewer=viewer, today=today),
            is_treat=user.id in treat_sender_ids,
        )
        for user in [*treat_senders, *nearest_members][:DECK_PAGE_SIZE]
    ]
    return DeckPage(cards=cards, has_more=len(cards) == DECK_PAGE_SIZE)
