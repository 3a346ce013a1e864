"""The interface to a push provider. Production binds none."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushPayload:
    kind: Literal["match", "message", "treat", "plan"]
    title: str
    body: str
    match_id: UUID | None = None


class PushSender(Protocol):
    async def register_token(self, *, user_id: UUID, token: str) -> None: ...

    async def unregister_token(self, *, token: str) -> None: ...

    async def send_push(self, *, user_id: UUID, payload: PushPayload) -> None: ...
