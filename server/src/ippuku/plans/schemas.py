from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from ippuku.core.schemas import Schema
from ippuku.locations.place_schemas import LocationId, MeetingPlace, PlaceName
from ippuku.photos.schemas import ProfilePhoto
from ippuku.plans.models import Drink, Plan, PlanState


class PlanProposal(Schema):
    """Has either `placeId` or `placeText`."""

    place_id: LocationId | None = None
    station_id: LocationId | None = None
    """The station that the place was offered with. Defaults to the nearest station."""
    place_text: PlaceName | None = None
    starts_at: AwareDatetime
    drink: Drink


class PlanDetails(Schema):
    id: UUID
    match_id: UUID
    proposer_id: UUID
    after_sequence: int
    place_name: str
    place: MeetingPlace | None
    """The place as it was when proposed. Null if `place_name` is free text."""
    starts_at: datetime
    drink: Drink
    state: PlanState
    created_at: datetime


class PlanPage(Schema):
    plans: list[PlanDetails]
    """Newest first."""
    has_more: bool


class UpcomingPlan(Schema):
    plan: PlanDetails
    other_first_name: str
    other_photo: ProfilePhoto | None


class PlanNoticeDetails(Schema):
    """Names neither the other member nor the cause, which can be a block or a sanction."""

    plan_id: UUID
    starts_at: datetime


class PlanAgenda(Schema):
    upcoming_plans: list[UpcomingPlan]
    """Soonest first, as are `notices`."""
    notices: list[PlanNoticeDetails]


class PlaceSuggestions(Schema):
    near_me: list[MeetingPlace]
    halfway: list[MeetingPlace] | None
    """Null if the two stations are too far apart."""
    near_other: list[MeetingPlace]


def build_plan_details(plan: Plan, now: datetime) -> PlanDetails:
    return PlanDetails(
        id=plan.id,
        match_id=plan.match_id,
        proposer_id=plan.proposer_id,
        after_sequence=plan.after_sequence,
        place_name=plan.place_name,
        place=read_place_columns(plan),
        starts_at=plan.starts_at,
        drink=plan.drink,
        state=plan.get_state(now),
        created_at=plan.created_at,
    )


def build_place_columns(place: MeetingPlace) -> dict[str, object]:
    """Return the values of the `Plan` columns that hold a copy of `place`."""
    return {f"place_{field}": value for field, value in place}


def read_place_columns(plan: Plan) -> MeetingPlace | None:
    if plan.place_id is None:
        return None
    return MeetingPlace.model_validate(
        {field: getattr(plan, f"place_{field}") for field in MeetingPlace.model_fields}
    )
