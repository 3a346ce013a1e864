"""Pages on which staff keep the places current."""

from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query, Request, Response
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.console.dependencies import CurrentStaff
from ippuku.console.paging import split_page_by_key
from ippuku.console.places_form import PlaceFormValues, get_place_errors
from ippuku.console.rendering import redirect_with_notice, render_console_page
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import InvalidFieldError
from ippuku.locations import place_editing
from ippuku.locations.models import City, Place, PlaceKind
from ippuku.locations.place_schemas import LocationId, PlaceForm
from ippuku.locations.place_search import PlaceQuery
from ippuku.moderation.audit import record_audit_entry
from ippuku.moderation.models import AuditAction, StaffMember

PLACES_PATH = "/console/places"
PAGE_SIZE = 50
KIND_LABELS = {PlaceKind.CAFE: "Café", PlaceKind.TEA_HOUSE: "Tea house", PlaceKind.OTHER: "Other"}
NOTICES_BY_ACTION = {
    AuditAction.ADD_PLACE: "Place added. Members can choose it now.",
    AuditAction.EDIT_PLACE: "Changes saved.",
    AuditAction.HIDE_PLACE: "Place hidden. Existing plans keep it.",
    AuditAction.SHOW_PLACE: "Place shown. Members can choose it again.",
}

router = APIRouter(prefix=PLACES_PATH)


class PlaceFilters(BaseModel):
    query: PlaceQuery = ""
    city: City | Literal[""] = ""
    visibility: Literal["", "shown", "hidden"] = ""
    after: LocationId | None = None


@router.get("")
async def show_places(
    request: Request,
    filters: Annotated[PlaceFilters, Query()],
    _: CurrentStaff,
    session: SessionDep,
) -> Response:
    rows = await place_editing.list_places(
        session,
        query=filters.query,
        city=filters.city or None,
        is_hidden=filters.visibility == "hidden" if filters.visibility else None,
        after_place_id=filters.after,
        limit=PAGE_SIZE + 1,
    )
    places, next_cursor = split_page_by_key(rows, lambda place: place.id, PAGE_SIZE)
    context = {
        "filters": filters,
        "kind_labels": KIND_LABELS,
        "places": places,
        "next_cursor": next_cursor,
    }
    return render_console_page(request, "places/list.html", context)


@router.get("/new")
async def show_new_place(request: Request, _: CurrentStaff) -> Response:
    return render_place_form(request, place=None, values=PlaceFormValues(), errors={})


@router.post("/new")
async def add_place(
    request: Request,
    values: Annotated[PlaceFormValues, Form()],
    staff: CurrentStaff,
    session: SessionDep,
    now: NowDep,
) -> Response:
    try:
        form = PlaceForm.model_validate(values.model_dump())
        place = await place_editing.add_place(session, form=form, now=now)
    except (ValidationError, InvalidFieldError) as error:
        return render_place_form(request, place=None, values=values, errors=get_place_errors(error))
    return await record_change(session, staff, AuditAction.ADD_PLACE, place, now)


@router.get("/{place_id}")
async def show_place(
    request: Request, place_id: LocationId, _: CurrentStaff, session: SessionDep
) -> Response:
    place = await place_editing.get_place(session, place_id=place_id)
    values = PlaceFormValues(
        name=place.name,
        name_ja=place.name_ja or "",
        kind=place.kind,
        coordinates=f"{place.lat}, {place.lng}",
    )
    return render_place_form(request, place=place, values=values, errors={})


@router.post("/{place_id}")
async def edit_place(
    request: Request,
    place_id: LocationId,
    values: Annotated[PlaceFormValues, Form()],
    staff: CurrentStaff,
    session: SessionDep,
    now: NowDep,
) -> Response:
    place = await place_editing.get_place(session, place_id=place_id)
    try:
        form = PlaceForm.model_validate(values.model_dump())
        await place_editing.update_place(session, place=place, form=form, now=now)
    except (ValidationError, InvalidFieldError) as error:
        return render_place_form(
            request, place=place, values=values, errors=get_place_errors(error)
        )
    return await record_change(session, staff, AuditAction.EDIT_PLACE, place, now)


@router.post("/{place_id}/hide")
async def hide_place(
    place_id: LocationId, staff: CurrentStaff, session: SessionDep, now: NowDep
) -> Response:
    place = await place_editing.get_place(session, place_id=place_id)
    place_editing.set_place_visibility(place, is_hidden=True, now=now)
    return await record_change(session, staff, AuditAction.HIDE_PLACE, place, now)


@router.post("/{place_id}/show")
async def unhide_place(
    place_id: LocationId, staff: CurrentStaff, session: SessionDep, now: NowDep
) -> Response:
    place = await place_editing.get_place(session, place_id=place_id)
    place_editing.set_place_visibility(place, is_hidden=False, now=now)
    return await record_change(session, staff, AuditAction.SHOW_PLACE, place, now)


async def record_change(
    session: AsyncSession, staff: StaffMember, action: AuditAction, place: Place, now: datetime
) -> Response:
    """Write the audit entry and redirect to the page of `place`."""
    await record_audit_entry(
        session, staff_id=staff.id, action=action, subject_id=place.id, note=place.name, now=now
    )
    return redirect_with_notice(f"{PLACES_PATH}/{place.id}", NOTICES_BY_ACTION[action])


def render_place_form(
    request: Request, *, place: Place | None, values: PlaceFormValues, errors: Mapping[str, str]
) -> Response:
    context = {"place": place, "values": values, "errors": errors, "kind_labels": KIND_LABELS}
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    return render_console_page(request, "places/form.html", context, status_code=status_code)
