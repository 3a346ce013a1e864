"""Random tokens, and hashes of values that must not be stored in clear text."""

import hashlib
import hmac
import secrets

from pydantic import SecretStr


def generate_token() -> str:
    """Return 256 random bits as URL-safe text."""
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> bytes:
    """Hash a high-entropy `token`, which needs no key."""
    return hashlib.sha256(token.encode()).digest()


def compute_keyed_hash(value: str, *, secret_key: SecretStr) -> bytes:
    """Hash a guessable `value`, so that a copy of the database alone cannot confirm a guess."""
    return hmac.digest(secret_key.get_secret_value().encode(), value.encode(), "sha256")
