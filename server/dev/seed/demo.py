"""The demo population, arranged so that each test login has something to do at once."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import time

from dev.logins import STAFF_EMAIL
from dev.seed import specs
from dev.seed.activity import get_japan_time, seed_match, seed_message, seed_plan, seed_swipe
from dev.seed.context import SeedContext
from dev.seed.matchas import seed_allowance, seed_code, seed_entitlement, seed_redemption
from dev.seed.members import seed_member
from dev.seed.personas import PERSONAS
from dev.seed.safety import seed_report
from ippuku.deck.models import SwipeKind
from ippuku.moderation.staff import add_staff_member
from ippuku.plans.models import Drink, PlanState
from ippuku.safety.models import ReportReason
from ippuku.users.models import User

HOUR = 60
DAY = 24 * HOUR
COUPON_CODE = "MATCHA5"

UsersByKey = Mapping[str, User]


@dataclass(frozen=True)
class DemoPlan:
    proposer: str
    state: PlanState
    day_offset: int
    time_of_day: time
    drink: Drink


@dataclass(frozen=True)
class DemoChat:
    members: tuple[str, str]
    minutes_ago: int
    messages: tuple[tuple[str, str], ...] = ()
    """Pairs of sender and body, two minutes apart."""
    unread_count: int = 0
    plan: DemoPlan | None = None


# Each login's nearest neighbours are among these, so an early swipe to the right makes a match.
MATCHA_SENDERS = {
    "tom": ["minjun", "kwame", "camila", "zara", "river"],
    "amara": ["finn", "ingrid", "chloe"],
    "isla": ["mei", "jules", "callum", "adaeze", "paolo", "freya"],
    "elodie": ["emeka", "kai", "anika"],
}
TREAT_SENDERS = {"tom": "sofia", "amara": "mateo", "isla": "rafael", "elodie": "saoirse"}

CHATS = [
    DemoChat(
        ("tom", "amara"),
        minutes_ago=2,
        messages=(
            ("amara", "Hi! I landed on Tuesday and I’m still jet-lagged"),
            ("tom", "Welcome! Matcha fixes that. Are you free this week?"),
            ("amara", "I am, apart from one very serious record fair"),
            ("amara", "Sending a plan"),
        ),
        unread_count=2,
        plan=DemoPlan("amara", PlanState.PROPOSED, 5, time(15), Drink.MATCHA),
    ),
    DemoChat(
        ("tom", "noah"),
        minutes_ago=HOUR,
        messages=(
            ("noah", "A barista! I need a second opinion on my local"),
            ("tom", "I’ll bring my most thoughtful face"),
            ("tom", "See you at the east exit"),
        ),
        plan=DemoPlan("noah", PlanState.ACCEPTED, 1, time(18, 30), Drink.COFFEE),
    ),
    DemoChat(
        ("tom", "priya"),
        minutes_ago=3 * DAY,
        messages=(
            ("tom", "Try the little bakery behind the shrine, before ten"),
            ("priya", "That bakery was so good, thank you!"),
        ),
    ),
    DemoChat(("tom", "diego"), minutes_ago=25),
    DemoChat(("tom", "lena"), minutes_ago=5 * HOUR),
    DemoChat(("amara", "nia"), minutes_ago=3 * HOUR),
    DemoChat(
        ("amara", "viktor"),
        minutes_ago=DAY,
        messages=(
            ("viktor", "Hello! I sell rail passes at half price, just send me the money first"),
            ("amara", "No thanks"),
            ("viktor", "Today only. I can send the payment link here"),
        ),
    ),
    DemoChat(
        ("isla", "bao"),
        minutes_ago=40,
        messages=(
            ("isla", "Is it true that you tip in napkins?"),
            ("bao", "Only the good ones. I’ll draw you a takoyaki"),
        ),
        unread_count=1,
        plan=DemoPlan("isla", PlanState.ACCEPTED, 2, time(11), Drink.ANYTHING),
    ),
    DemoChat(
        ("elodie", "samuel"),
        minutes_ago=2 * HOUR,
        messages=(("samuel", "I know a place with chairs. And moss."),),
        unread_count=1,
        plan=DemoPlan("samuel", PlanState.PROPOSED, 3, time(10, 30), Drink.MATCHA),
    ),
]

REPORTS = [
    ("amara", "viktor", ReportReason.SPAM, "He keeps asking me to pay for a rail pass.", 20 * HOUR),
    ("freya", "henrik", ReportReason.FAKE, "I’ve seen this photo under another name.", 6 * HOUR),
    ("anika", "hugo", ReportReason.UNDERAGE, "He told me he’s on a school trip.", 45),
]


async def seed_demo_data(context: SeedContext) -> UsersByKey:
    users = {
        persona.key: await seed_member(
            context,
            specs.MemberSpec(
                first_name=persona.first_name,
                email=f"{persona.key}@example.com",
                station_id=persona.station_id,
                days_left=persona.days_left,
            ),
        )
        for persona in PERSONAS
    }
    await seed_incoming_swipes(context, users)
    for chat in CHATS:
        await seed_chat(context, users, chat)
    await seed_balances(context, users)
    await seed_moderation_queue(context, users)
    return users


async def seed_incoming_swipes(context: SeedContext, users: UsersByKey) -> None:
    for recipient, senders in MATCHA_SENDERS.items():
        for index, sender in enumerate([TREAT_SENDERS[recipient], *senders]):
            spec = specs.SwipeSpec(
                from_id=users[sender].id,
                to_id=users[recipient].id,
                kind=SwipeKind.TREAT if index == 0 else SwipeKind.MATCHA,
                minutes_ago=(index + 1) * HOUR,
            )
            await seed_swipe(context, spec)


async def seed_chat(context: SeedContext, users: UsersByKey, chat: DemoChat) -> None:
    match = await seed_match(
        context,
        specs.MatchSpec(
            member_ids=[users[key].id for key in chat.members],
            minutes_ago=chat.minutes_ago + 2 * len(chat.messages),
        ),
    )
    for index, (sender, body) in enumerate(chat.messages):
        later_count = len(chat.messages) - 1 - index
        message_spec = specs.MessageSpec(
            match_id=match.id,
            sender_id=users[sender].id,
            body=body,
            is_read=later_count >= chat.unread_count,
            minutes_ago=chat.minutes_ago + 2 * later_count,
        )
        await seed_message(context, message_spec)
    if plan := chat.plan:
        plan_spec = specs.PlanSpec(
            match_id=match.id,
            proposer_id=users[plan.proposer].id,
            starts_at=get_japan_time(
                context, day_offset=plan.day_offset, time_of_day=plan.time_of_day
            ),
            drink=plan.drink,
            state=plan.state,
            minutes_ago=chat.minutes_ago,
        )
        await seed_plan(context, plan_spec)


async def seed_balances(context: SeedContext, users: UsersByKey) -> None:
    await seed_allowance(context, specs.AllowanceSpec(member_id=users["tom"].id, used=3))
    await seed_allowance(context, specs.AllowanceSpec(member_id=users["elodie"].id, used=9))
    await seed_entitlement(context, specs.EntitlementSpec(member_id=users["isla"].id))
    await seed_code(context, specs.CodeSpec(code=COUPON_CODE))
    for key in ["tom", "elodie"]:
        spec = specs.RedemptionSpec(member_id=users[key].id, code=COUPON_CODE)
        await seed_redemption(context, spec)


async def seed_moderation_queue(context: SeedContext, users: UsersByKey) -> None:
    await add_staff_member(context.session, email=STAFF_EMAIL, now=context.now)
    for reporter, target, reason, note, minutes_ago in REPORTS:
        spec = specs.ReportSpec(
            reporter_id=users[reporter].id,
            target_id=users[target].id,
            reason=reason,
            note=note,
            minutes_ago=minutes_ago,
        )
        await seed_report(context, spec)
