from uuid import UUID

from sqlalchemy import select

from ippuku.core.clock import get_japan_date
from ippuku.safety.models import AccountWarning, Report, ReportReason
from ippuku.safety.reports import build_profile_snapshot
from ippuku.users.models import User


async def create_report(factory, *, reporter, target, **values):
    now = factory.clock.get_time()
    defaults = {
        "reporter_id": reporter.id,
        "target_id": target.id,
        "reason": ReportReason.SPAM,
        "profile_snapshot": build_profile_snapshot(target, today=get_japan_date(now)),
        "photo_ids": [UUID(photo["id"]) for photo in target.photos],
        "created_at": now,
    }
    return await factory.insert_row(Report(**defaults | values))


async def create_warning(factory, user):
    return await factory.insert_row(
        AccountWarning(
            user_id=user.id, reason=ReportReason.SPAM, created_at=factory.clock.get_time()
        )
    )


async def post_report(client, target, reason="spam", **fields):
    body = {"targetId": str(target.id), "reason": reason, **fields}
    return await client.post("/api/reports", json=body)


async def reload_row(factory, row):
    return await factory.fetch_one(select(type(row)).where(type(row).id == row.id))


async def get_status(factory, user):
    return await factory.fetch_one(select(User.status).where(User.id == user.id))
