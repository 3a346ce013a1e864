from dev.seed.context import SeedContext
from dev.seed.specs import ReportSpec
from ippuku.safety.models import Report
from ippuku.safety.reports import file_report
from ippuku.safety.schemas import ReportCreate
from ippuku.users.models import User


async def seed_report(context: SeedContext, spec: ReportSpec) -> Report:
    """File the report as a member would, so that `underage` suspends its target."""
    report = await file_report(
        context.session,
        notifier=context.notifier,
        reporter=await context.session.get_one(User, spec.reporter_id),
        submission=ReportCreate(
            target_id=spec.target_id, reason=spec.reason, note=spec.note or "", should_block=False
        ),
        support_email=context.settings.support_email,
        now=context.get_past_time(spec.minutes_ago),
    )
    await context.session.flush()
    return report
