"""Notifications that are sent only once the current transaction has committed."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.background import BackgroundTaskRunner
from ippuku.core.database import SessionDep, run_after_commit
from ippuku.core.schemas import SocketEvent
from ippuku.notifications.mail import Mail, Mailer
from ippuku.notifications.push import PushPayload, PushSender
from ippuku.notifications.sockets import SocketHub, get_match_room, get_session_room, get_user_room


@dataclass(frozen=True)
class NotificationChannels:
    socket_hub: SocketHub
    mailer: Mailer
    push_sender: PushSender | None
    task_runner: BackgroundTaskRunner


class Notifier:
    """Socket operations run in call order before the response; mail and push follow it."""

    def __init__(self, session: AsyncSession, channels: NotificationChannels) -> None:
        self._session = session
        self._channels = channels
        self._hub = channels.socket_hub

    def emit_to_user(self, user_id: UUID, event: SocketEvent) -> None:
        run_after_commit(
            self._session, partial(self._hub.emit_event, get_user_room(user_id), event)
        )

    def emit_to_match(self, match_id: UUID, event: SocketEvent) -> None:
        run_after_commit(
            self._session, partial(self._hub.emit_event, get_match_room(match_id), event)
        )

    def close_match_room(self, match_id: UUID) -> None:
        run_after_commit(self._session, partial(self._hub.close_room, get_match_room(match_id)))

    def disconnect_user(self, user_id: UUID) -> None:
        run_after_commit(self._session, partial(self._hub.disconnect_room, get_user_room(user_id)))

    def disconnect_session(self, session_id: UUID) -> None:
        run_after_commit(
            self._session, partial(self._hub.disconnect_room, get_session_room(session_id))
        )

    def send_mail(self, mail: Mail) -> None:
        self.run_in_background(partial(self._channels.mailer.send_mail, mail))

    def send_mail_if_offline(self, user_id: UUID, mail: Mail) -> None:
        async def send_unless_connected() -> None:
            if not await self._hub.is_user_connected(user_id):
                await self._channels.mailer.send_mail(mail)

        self.run_in_background(send_unless_connected)

    def send_push(self, user_id: UUID, payload: PushPayload) -> None:
        if push_sender := self._channels.push_sender:
            self.run_in_background(partial(push_sender.send_push, user_id=user_id, payload=payload))

    def register_push_token(self, user_id: UUID, token: str) -> None:
        if push_sender := self._channels.push_sender:
            self.run_in_background(
                partial(push_sender.register_token, user_id=user_id, token=token)
            )

    def unregister_push_token(self, token: str) -> None:
        if push_sender := self._channels.push_sender:
            self.run_in_background(partial(push_sender.unregister_token, token=token))

    def run_in_background(self, task: Callable[[], Coroutine[object, object, object]]) -> None:
        """Start `task` after the commit. A failure is logged and does not affect the response."""

        async def start_task() -> None:
            self._channels.task_runner.start_task(task())

        run_after_commit(self._session, start_task)


async def get_notifier(request: Request, session: SessionDep) -> Notifier:
    return Notifier(session, request.app.state.notification_channels)


NotifierDep = Annotated[Notifier, Depends(get_notifier)]
