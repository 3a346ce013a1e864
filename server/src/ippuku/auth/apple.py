"""The interface to Sign in with Apple."""

from typing import Protocol


class AppleClient(Protocol):
    async def revoke_token(self, refresh_token: str) -> None: ...
