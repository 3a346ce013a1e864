from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.settings import Settings, SettingsDep
from ippuku.notifications.notifier import Notifier, NotifierDep
from ippuku.photos.storage import PhotoStorage, PhotoStorageDep


@dataclass(frozen=True)
class SeedContext:
    """What the seed functions write to. Most of them insert rows directly."""

    session: AsyncSession
    storage: PhotoStorage
    notifier: Notifier
    settings: Settings
    now: datetime

    def get_past_time(self, minutes_ago: int) -> datetime:
        return self.now - timedelta(minutes=minutes_ago)


async def get_seed_context(
    session: SessionDep,
    storage: PhotoStorageDep,
    notifier: NotifierDep,
    settings: SettingsDep,
    now: NowDep,
) -> SeedContext:
    return SeedContext(session, storage, notifier, settings, now)


SeedContextDep = Annotated[SeedContext, Depends(get_seed_context)]
