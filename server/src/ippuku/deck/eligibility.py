"""Who may be in a member's deck, whatever the order.

The predicate holds bind parameters in place of the viewer, because building the deck statement for
each request would take longer than executing it.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Uuid,
    all_,
    and_,
    bindparam,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from ippuku.deck.models import Swipe
from ippuku.matches.models import Match
from ippuku.users.models import GenderFilter, User
from ippuku.users.visibility import ViewerParameters, is_visible_to

PASS_DURATION = timedelta(days=30)

VIEWER = ViewerParameters(id=bindparam("viewer_id"), gender=bindparam("viewer_gender"))


def is_matcha_or_treat() -> ColumnElement[bool]:
    # PostgreSQL uses `ix_swipes_incoming` in a prepared plan only if the kind is a literal.
    return Swipe.kind != literal_column("'pass'")


def is_eligible(gender_filter: GenderFilter) -> ColumnElement[bool]:
    """Select from `User`. Execute with the result of `build_eligibility_parameters`."""
    answered_user_ids = union_all(
        select(Swipe.to_id).where(
            Swipe.from_id == VIEWER.id,
            or_(is_matcha_or_treat(), Swipe.created_at > bindparam("pass_cutoff")),
        ),
        select(Match.user_b_id).where(Match.user_a_id == VIEWER.id),
        select(Match.user_a_id).where(Match.user_b_id == VIEWER.id),
    )
    conditions = [
        is_visible_to(VIEWER),
        # NOT IN is hashed once on every plan. NOT EXISTS can become a nested loop that rereads
        # the viewer's swipes for each candidate when the statistics are stale.
        User.id.not_in(answered_user_ids),
        User.id != all_(bindparam("excluded_ids", type_=ARRAY(Uuid))),
    ]
    # A separate statement for each filter lets the prepared plan use `ix_users_deck_by_gender`.
    if gender_filter == GenderFilter.SAME:
        conditions.append(User.gender == VIEWER.gender)
    return and_(*conditions)


def build_eligibility_parameters(
    viewer: User, *, now: datetime, excluded_ids: Sequence[UUID] = ()
) -> dict[str, object]:
    return {
        "viewer_id": viewer.id,
        "viewer_gender": viewer.gender,
        "pass_cutoff": now - PASS_DURATION,
        "excluded_ids": list(excluded_ids),
    }
