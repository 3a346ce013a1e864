from typing import Annotated

from pydantic import StringConstraints

from ippuku.core.schemas import Schema
from ippuku.core.text import Email, NormalizedText

TypedEmailCode = Annotated[str, StringConstraints(min_length=1, max_length=32), NormalizedText]
"""A code as it was typed or pasted, which can include spaces, hyphens and full-width digits."""

OpaqueToken = Annotated[str, StringConstraints(min_length=1, max_length=2048), NormalizedText]


class SignInCodeRequest(Schema):
    email: Email


class IssuedAppleNonce(Schema):
    nonce: str


class PushTokenUpdate(Schema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=512), NormalizedText]
