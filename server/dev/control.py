"""Routes by which an end-to-end test arranges the server's state and reads what it sent."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Request

from dev.databases import delete_member_data
from dev.fakes import FakesDep
from dev.seed import activity, matchas, members, safety, specs
from dev.seed.context import SeedContext, SeedContextDep
from dev.seed.demo import seed_demo_data
from ippuku.auth.sessions import create_user_session
from ippuku.console.dependencies import SESSION_COOKIE
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimiter
from ippuku.core.schemas import Schema
from ippuku.moderation.staff import add_staff_member, create_staff_session
from ippuku.notifications.mail import Mail
from ippuku.notifications.push import PushPayload
from ippuku.users.models import User


class ClockSetting(Schema):
    time: datetime


class SeededRow(Schema):
    id: UUID


class SeededAccount(SeededRow):
    email: str
    first_name: str | None
    token: str


class StaffSpec(Schema):
    email: str


class SeededStaff(StaffSpec):
    cookie_name: str
    token: str


router = APIRouter()


def sign_in_user(context: SeedContext, user: User) -> SeededAccount:
    token = create_user_session(context.session, user_id=user.id, now=context.now)
    return SeededAccount(id=user.id, email=user.email, first_name=user.first_name, token=token)


async def wait_for_notifications(request: Request) -> None:
    await request.app.state.notification_channels.task_runner.wait_for_tasks()


@router.post("/reset")
async def reset_server(request: Request, session: SessionDep, fakes: FakesDep) -> None:
    await wait_for_notifications(request)
    await session.run_sync(lambda sync_session: delete_member_data(sync_session.connection()))
    request.app.state.rate_limiter = RateLimiter(None)
    fakes.smtp_sink.mails.clear()
    fakes.push_sender.sent_pushes.clear()


@router.post("/clock")
async def set_clock(setting: ClockSetting, fakes: FakesDep) -> None:
    fakes.clock.set_time(setting.time)


@router.get("/mails")
async def list_mails(recipient: str, request: Request, fakes: FakesDep) -> list[Mail]:
    await wait_for_notifications(request)
    return fakes.smtp_sink.get_mails(recipient)


@router.get("/pushes/{user_id}")
async def list_pushes(user_id: UUID, request: Request, fakes: FakesDep) -> list[PushPayload]:
    await wait_for_notifications(request)
    return fakes.push_sender.get_payloads(user_id)


@router.post("/demo-data")
async def create_demo_data(context: SeedContextDep) -> dict[str, SeededAccount]:
    users_by_key = await seed_demo_data(context)
    return {key: sign_in_user(context, user) for key, user in users_by_key.items()}


@router.post("/accounts")
async def create_account(spec: specs.AccountSpec, context: SeedContextDep) -> SeededAccount:
    return sign_in_user(context, await members.seed_account(context, spec))


@router.post("/members")
async def create_member(spec: specs.MemberSpec, context: SeedContextDep) -> SeededAccount:
    return sign_in_user(context, await members.seed_member(context, spec))


@router.post("/swipes")
async def create_swipe(spec: specs.SwipeSpec, context: SeedContextDep) -> None:
    await activity.seed_swipe(context, spec)


@router.post("/matches")
async def create_match(spec: specs.MatchSpec, context: SeedContextDep) -> SeededRow:
    return SeededRow.model_validate(await activity.seed_match(context, spec))


@router.post("/messages")
async def create_message(spec: specs.MessageSpec, context: SeedContextDep) -> None:
    await activity.seed_message(context, spec)


@router.post("/plans")
async def create_plan(spec: specs.PlanSpec, context: SeedContextDep) -> SeededRow:
    return SeededRow.model_validate(await activity.seed_plan(context, spec))


@router.post("/allowances")
async def set_allowance(spec: specs.AllowanceSpec, context: SeedContextDep) -> None:
    await matchas.seed_allowance(context, spec)


@router.post("/entitlements")
async def create_entitlement(spec: specs.EntitlementSpec, context: SeedContextDep) -> None:
    await matchas.seed_entitlement(context, spec)


@router.post("/codes")
async def create_code(spec: specs.CodeSpec, context: SeedContextDep) -> None:
    await matchas.seed_code(context, spec)


@router.post("/redemptions")
async def create_redemption(spec: specs.RedemptionSpec, context: SeedContextDep) -> None:
    await matchas.seed_redemption(context, spec)


@router.post("/reports")
async def create_report(spec: specs.ReportSpec, context: SeedContextDep) -> SeededRow:
    return SeededRow.model_validate(await safety.seed_report(context, spec))


@router.post("/staff")
async def create_staff(spec: StaffSpec, context: SeedContextDep) -> SeededStaff:
    staff = await add_staff_member(context.session, email=spec.email, now=context.now)
    token = create_staff_session(context.session, staff_id=staff.id, now=context.now)
    return SeededStaff(email=staff.email, cookie_name=SESSION_COOKIE, token=token)
