"""Download my data: one archive of a member's own data, with nothing about anyone else."""

import io
import zipfile
from datetime import datetime
from uuid import UUID

from anyio import to_thread
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.models import UserSession
from ippuku.billing.member_data import export_billing_data
from ippuku.chat.models import Message
from ippuku.codes.models import Code, Redemption
from ippuku.deck.models import Swipe
from ippuku.locations.models import Station
from ippuku.matches.models import Match
from ippuku.photos.schemas import PhotoSize
from ippuku.photos.storage import PhotoStorage
from ippuku.plans.models import Plan
from ippuku.safety.models import AccountWarning, Block, Report
from ippuku.users.match_access import has_participant
from ippuku.users.models import User

Record = dict[str, object]

README_TEXT = """Your Ippuku data

account.json   Your profile and settings
activity.json  Your swipes, matches, messages, plans, blocks, reports, warnings and codes
billing.json   Your matchas and purchases
photos/        Your profile photos

Other people's names, profiles and messages are theirs, so they are not included.
Times are in UTC. Japan time is 9 hours later.
"""


async def build_export_archive(
    session: AsyncSession, *, storage: PhotoStorage, user: User, now: datetime
) -> bytes:
    [account] = await fetch_records(session, select_account(user.id))
    activity = {
        name: await fetch_records(session, statement)
        for name, statement in build_activity_statements(user.id).items()
    }
    documents = {
        "account.json": account,
        "activity.json": activity,
        "billing.json": await export_billing_data(session, user_id=user.id, now=now),
    }
    photos = [await storage.read_file(UUID(photo["id"]), PhotoSize.CARD) for photo in user.photos]
    return await to_thread.run_sync(write_archive, documents, photos)


def select_account(user_id: UUID) -> Executable:
    return (
        select(
            User.id,
            User.email,
            User.birth_date,
            User.first_name,
            User.gender,
            User.reason,
            User.departure_date,
            User.bio,
            Station.city,
            Station.name.label("station"),
            User.gender_filter,
            User.is_visible_to_same_gender_only,
            User.is_paused,
            User.plan_emails_enabled,
            User.tutorial_seen,
            User.last_active_date,
            User.created_at,
        )
        .outerjoin_from(User, Station)
        .where(User.id == user_id)
    )


def build_activity_statements(user_id: UUID) -> dict[str, Executable]:
    """Each statement lists its columns, so that no other member's id or text is exported."""
    match_ids = select(Match.id).where(has_participant(user_id))
    return {
        "swipes": select(Swipe.kind, Swipe.created_at)
        .where(Swipe.from_id == user_id)
        .order_by(Swipe.created_at),
        "matches": select(Match.id, Match.created_at)
        .where(has_participant(user_id))
        .order_by(Match.created_at),
        "sentMessages": select(Message.match_id, Message.body, Message.sent_at)
        .where(Message.match_id.in_(match_ids), Message.sender_id == user_id)
        .order_by(Message.match_id, Message.sequence),
        "proposedPlans": select(Plan.match_id, Plan.place_name, Plan.starts_at, Plan.drink)
        .where(Plan.match_id.in_(match_ids), Plan.proposer_id == user_id)
        .order_by(Plan.serial_number),
        "blocks": select(Block.created_at).where(Block.blocker_id == user_id),
        "filedReports": select(Report.reason, Report.note, Report.created_at).where(
            Report.reporter_id == user_id
        ),
        "warnings": select(AccountWarning.reason, AccountWarning.created_at).where(
            AccountWarning.user_id == user_id
        ),
        "inviteCodes": select(Code.code).where(Code.owner_id == user_id),
        "enteredCodes": select(Redemption.code, Redemption.entered_at, Redemption.claimed_at).where(
            Redemption.user_id == user_id
        ),
        "sessions": select(UserSession.last_used_at).where(UserSession.user_id == user_id),
    }


async def fetch_records(session: AsyncSession, statement: Executable) -> list[Record]:
    result = await session.execute(statement)
    column_names = result.keys()
    keys = [to_camel(column_name) for column_name in column_names]
    return [dict(zip(keys, row, strict=True)) for row in result]


def write_archive(documents: dict[str, object], photos: list[bytes]) -> bytes:
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README_TEXT)
        for file_name, document in documents.items():
            archive.writestr(file_name, to_json(document, indent=2, by_alias=True))
        for number, photo in enumerate(photos, start=1):
            archive.writestr(f"photos/{number}.webp", photo)
    return buffer.getvalue()
