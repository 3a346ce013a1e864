from datetime import datetime
from enum import StrEnum
from uuid import UUID

from ippuku.chat.schemas import ChatMessage
from ippuku.core.schemas import Schema
from ippuku.plans.schemas import PlanDetails
from ippuku.users.profiles import Profile


class MatchStage(StrEnum):
    NEW = "new"
    """Has no message or plan yet, and can still get one."""
    CONVERSATION = "conversation"


class MatchDetails(Schema):
    id: UUID
    other_user_id: UUID
    other_profile: Profile | None
    """Null if the other member deleted their account, which makes the chat read-only."""
    created_at: datetime
    last_activity_at: datetime
    last_message: ChatMessage | None
    unread_count: int
    """Stops at 100."""
    latest_plan: PlanDetails | None


class MatchPage(Schema):
    matches: list[MatchDetails]
    """Most recent activity first."""
    next_cursor: str | None
