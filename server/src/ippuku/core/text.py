"""Normalisation of text that people type."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr
from pydantic_core import PydanticCustomError

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
SPACES_AND_HYPHENS = re.compile(r"[\s\-\u2010-\u2015\u2212]+")


def normalize_text(value: object) -> object:
    """Trim and NFC-normalise a string. Pydantic rejects any other `value` afterwards."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise PydanticCustomError("invalid_characters", "contains NUL or a lone surrogate")
    return unicodedata.normalize("NFC", value).strip()


def fold_text(value: str) -> str:
    """Remove differences of case, surrounding spaces and full-width forms."""
    return unicodedata.normalize("NFKC", value).strip().lower()


def fold_identifier(value: str) -> str:
    """Apply `fold_text`, then remove inner spaces and hyphens."""
    return SPACES_AND_HYPHENS.sub("", fold_text(value))


def normalize_email(value: object) -> object:
    text = normalize_text(value)
    return fold_text(text) if isinstance(text, str) else text


# Put this last, so that it runs before the length check:
# `Annotated[str, StringConstraints(max_length=300), NormalizedText]`.
NormalizedText = BeforeValidator(normalize_text)

Email = Annotated[EmailStr, BeforeValidator(normalize_email), AfterValidator(str.lower)]
