"""The push and the email that tell a member about a plan change."""

from datetime import datetime

from ippuku.core.clock import JAPAN_TIME_ZONE
from ippuku.notifications.mail import Mail
from ippuku.notifications.notifier import Notifier
from ippuku.notifications.push import PushPayload
from ippuku.plans.models import Plan, PlanState
from ippuku.users.models import User

TITLES_BY_STATE = {
    PlanState.PROPOSED: "{name} suggested a plan",
    PlanState.ACCEPTED: "{name} is in",
    PlanState.DECLINED: "{name} can’t make it this time",
    PlanState.CANCELLED: "{name} cancelled the plan",
}
MAIL_ADVICE_BY_STATE = {
    PlanState.PROPOSED: "Open Ippuku to answer.",
    PlanState.ACCEPTED: "Meet in public, and tell a friend where you’ll be.",
    PlanState.CANCELLED: "Open Ippuku to suggest another time.",
}
MAIL_FOOTER = "You can turn plan emails off in Ippuku, under You."


def notify_plan_change(notifier: Notifier, *, plan: Plan, actor: User, recipient: User) -> None:
    title = TITLES_BY_STATE[plan.state].format(name=actor.first_name)
    summary = f"{describe_place(plan)}, {format_japan_time(plan.starts_at)} Japan time"
    notifier.send_push(
        recipient.id, PushPayload(kind="plan", title=title, body=summary, match_id=plan.match_id)
    )
    if advice := MAIL_ADVICE_BY_STATE.get(plan.state):
        send_plan_mail(notifier, recipient=recipient, subject=title, paragraphs=[summary, advice])


def notify_plan_off(notifier: Notifier, *, plan: Plan, recipient: User) -> None:
    """Name neither the other member nor the cause, which can be a block or a sanction."""
    title = f"Your plan on {format_japan_time(plan.starts_at)} is off"
    advice = "There’s no need to go."
    notifier.send_push(recipient.id, PushPayload(kind="plan", title=title, body=advice))
    send_plan_mail(notifier, recipient=recipient, subject=title, paragraphs=[advice])


def send_plan_mail(
    notifier: Notifier, *, recipient: User, subject: str, paragraphs: list[str]
) -> None:
    if recipient.email and recipient.plan_emails_enabled:
        body = "\n\n".join([f"{subject}.", *paragraphs, MAIL_FOOTER])
        notifier.send_mail_if_offline(recipient.id, Mail(recipient.email, subject, body))


def describe_place(plan: Plan) -> str:
    if plan.place_station_name is None:
        return plan.place_name
    return f"{plan.place_name} near {plan.place_station_name}"


def format_japan_time(moment: datetime) -> str:
    """Return, for example, "Sat 16 Jan at 15:00"."""
    japan_time = moment.astimezone(JAPAN_TIME_ZONE)
    return f"{japan_time:%a} {japan_time.day} {japan_time:%b at %H:%M}"
