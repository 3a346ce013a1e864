"""Who may see whom. The deck, profile view, swipes and incoming swipes share these predicates."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, literal_column, or_, select, union_all

from ippuku.safety.models import Block
from ippuku.users.models import Gender, User


@dataclass(frozen=True)
class ViewerParameters:
    """Stands for the viewer in a statement that is built once and executed for many members."""

    id: BindParameter[UUID]
    gender: BindParameter[Gender]


Viewer = User | ViewerParameters


def is_active_member() -> ColumnElement[bool]:
    # PostgreSQL uses the partial deck indexes in a prepared plan only if the status is a literal.
    return and_(User.status == literal_column("'active'"), User.profile_complete)


def has_photo() -> ColumnElement[bool]:
    # Only a moderator can remove a member's last photo.
    return User.photos != literal_column("'[]'")


def has_no_block_with(viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return User.id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )


def is_visible_to_match(viewer: Viewer) -> ColumnElement[bool]:
    """Select the users whom `viewer` may see if the two have an active match."""
    return and_(is_active_member(), User.id != viewer.id, has_no_block_with(viewer.id))


def is_visible_to(viewer: Viewer) -> ColumnElement[bool]:
    """Select the users whom `viewer` may see without a match."""
    return and_(
        is_visible_to_match(viewer),
        ~User.is_paused,
        has_photo(),
        or_(~User.is_visible_to_same_gender_only, User.gender == viewer.gender),
    )
