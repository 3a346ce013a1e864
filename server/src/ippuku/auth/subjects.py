"""Keyed hashes of sign-in subjects. The prefix keeps Apple and email accounts apart."""

from pydantic import SecretStr

from ippuku.core.hashing import compute_keyed_hash


def compute_email_subject_hash(email: str, *, secret_key: SecretStr) -> bytes:
    """`email` must be normalised by the `Email` type."""
    return compute_keyed_hash(f"email:{email}", secret_key=secret_key)


def compute_apple_subject_hash(subject: str, *, secret_key: SecretStr) -> bytes:
    return compute_keyed_hash(f"apple:{subject}", secret_key=secret_key)
