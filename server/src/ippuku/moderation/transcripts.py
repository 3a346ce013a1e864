"""The chat between the two members of a report. Moderators can read no other chat."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.chat.models import Message
from ippuku.matches.models import Match
from ippuku.plans.models import Plan
from ippuku.safety.models import Report
from ippuku.users.models import User

TRANSCRIPT_PAGE_SIZE = 50


@dataclass(frozen=True)
class TranscriptPage:
    entries: list[Message | Plan]
    first_sequence: int
    last_sequence: int
    target_participant_id: UUID
    """The target's account in the match, which is a tombstone if they have joined again since."""


async def get_transcript_page(
    session: AsyncSession, *, report: Report, match: Match, through_sequence: int | None
) -> TranscriptPage:
    """Return the page that ends at `through_sequence`, or the latest page if that is None."""
    last_sequence = min(through_sequence or match.last_sequence, match.last_sequence)
    first_sequence = max(last_sequence - TRANSCRIPT_PAGE_SIZE, 0) + 1
    messages = await session.scalars(
        select(Message).where(
            Message.match_id == match.id, Message.sequence.between(first_sequence, last_sequence)
        )
    )
    # A plan that precedes every message has `after_sequence` 0.
    first_plan_sequence = 0 if first_sequence == 1 else first_sequence
    plans = await session.scalars(
        select(Plan).where(
            Plan.match_id == match.id,
            Plan.after_sequence.between(first_plan_sequence, last_sequence),
        )
    )
    entries: list[Message | Plan] = [*messages, *plans]
    return TranscriptPage(
        entries=sorted(entries, key=get_thread_position),
        first_sequence=first_sequence,
        last_sequence=last_sequence,
        target_participant_id=await get_target_participant_id(session, report=report, match=match),
    )


def get_thread_position(entry: Message | Plan) -> tuple[int, int]:
    if isinstance(entry, Message):
        return entry.sequence, 0
    return entry.after_sequence, entry.serial_number


async def get_target_participant_id(session: AsyncSession, *, report: Report, match: Match) -> UUID:
    participant_ids = (match.user_a_id, match.user_b_id)
    if report.target_id in participant_ids:
        return report.target_id
    result = await session.scalars(
        select(User.id).where(User.id.in_(participant_ids), User.successor_id == report.target_id)
    )
    return result.one()
