from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ippuku.core.schemas import Schema
from ippuku.core.text import NormalizedText
from ippuku.safety.models import ReportReason


class BlockedUser(Schema):
    user_id: UUID
    first_name: str | None
    """Null if the account is deleted."""
    blocked_at: datetime


class BlockedUserPage(Schema):
    items: list[BlockedUser]
    next_cursor: str | None


class PastChat(Schema):
    """Says nothing about who ended the chat, or when or why."""

    user_id: UUID
    first_name: str | None
    """Null if the account is deleted."""
    matched_at: datetime


class PastChatPage(Schema):
    items: list[PastChat]
    next_cursor: str | None


class ReportCreate(Schema):
    target_id: UUID
    reason: ReportReason
    note: Annotated[str, StringConstraints(max_length=500), NormalizedText] = ""
    should_block: bool = False


class WarningNotice(Schema):
    id: UUID
    reason: ReportReason
    created_at: datetime
