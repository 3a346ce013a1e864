"""Work that continues after the response, such as notification mail."""

import asyncio
from collections.abc import Coroutine

import structlog

from ippuku.core.errors import ServiceUnavailableError

logger = structlog.get_logger()


class BackgroundTaskRunner:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[object, object, object]) -> None:
        task = asyncio.create_task(self._run_task(coroutine))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_for_tasks(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    @staticmethod
    async def _run_task(coroutine: Coroutine[object, object, object]) -> None:
        try:
            await coroutine
        except ServiceUnavailableError as error:
            logger.error("service_unavailable", reason=str(error))
        except Exception:
            logger.exception("background_task_failed")
