"""The form in which place names and search terms are compared."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal_column

# Combining accents, spaces, and punctuation that people omit or type differently.
IGNORED_CHARACTERS = r"[\u0300-\u036f\u2010-\u201f\u30fb\s'`.,!&-]"


def build_search_key(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Return SQL that removes case, width, accents, spaces and punctuation from `text`."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    return func.lower(func.regexp_replace(decomposed_text, IGNORED_CHARACTERS, "", "g"), type_=Text)
