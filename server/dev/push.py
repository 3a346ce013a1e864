"""A `PushSender` that records its calls in memory."""

from uuid import UUID

from ippuku.notifications.push import PushPayload


class FakePushSender:
    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.sent_pushes: list[tuple[UUID, PushPayload]] = []

    async def register_token(self, *, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    async def unregister_token(self, *, token: str) -> None:
        self.user_ids_by_token.pop(token, None)

    async def send_push(self, *, user_id: UUID, payload: PushPayload) -> None:
        self.sent_pushes.append((user_id, payload))

    def get_payloads(self, user_id: UUID) -> list[PushPayload]:
        return [payload for recipient_id, payload in self.sent_pushes if recipient_id == user_id]
