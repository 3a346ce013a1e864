"""Form and query fields that several console pages share."""

from collections.abc import Mapping
from typing import Annotated

from fastapi import Form
from pydantic import AfterValidator, BeforeValidator, ValidationError

from ippuku.core.text import NormalizedText

MAX_NOTE_LENGTH = 1000

# A browser submits each line break as two characters, but `maxlength` counts one.
NoteField = Annotated[
    str, Form(), NormalizedText, AfterValidator(lambda note: note.replace("\r\n", "\n"))
]
"""Check it with `get_note_error`, so that a refusal can show the form again with the text."""

# The "All" option of a filter submits an empty string.
EmptyAsNone = BeforeValidator(lambda value: value or None)


def get_note_error(note: str) -> str | None:
    if not note:
        return "Add a note for the audit log."
    if len(note) > MAX_NOTE_LENGTH:
        return f"Keep the note to {MAX_NOTE_LENGTH:,} characters. It has {len(note):,}."
    return None


def get_field_errors(error: ValidationError, texts_by_field: Mapping[str, str]) -> dict[str, str]:
    fields = [str(details["loc"][0]) for details in error.errors()]
    return {field: texts_by_field[field] for field in fields}
