from typing import Annotated

import pytest
from pydantic import StringConstraints, TypeAdapter, ValidationError

from ippuku.core.text import Email, NormalizedText, fold_identifier

short_text = TypeAdapter(
    Annotated[str, StringConstraints(min_length=1, max_length=5), NormalizedText]
)
email = TypeAdapter(Email)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        pytest.param("  Amara\n", "Amara", id="surrounding spaces"),
        pytest.param("\u3000Amara\u3000", "Amara", id="ideographic spaces"),
        pytest.param("Chloe\u0301", "Chloé", id="combining accent"),
        pytest.param("🍵" * 5, "🍵" * 5, id="length in code points"),
        pytest.param("Ｔｏｍ", "Ｔｏｍ", id="full-width forms are kept"),
    ],
)
def test_text_is_normalized_before_length_check(value, expected):
    assert short_text.validate_python(value) == expected


@pytest.mark.parametrize(
    ("value", "expected_reason"),
    [
        ("a\x00b", "invalid_characters"),
        ("a\ud800", "invalid_characters"),
        ("   ", "string_too_short"),
        ("🍵" * 6, "string_too_long"),
        (5, "string_type"),
    ],
    ids=["NUL", "lone surrogate", "only spaces", "too long", "number"],
)
def test_invalid_text_is_rejected_with_reason(value, expected_reason):
    with pytest.raises(ValidationError) as caught:
        short_text.validate_python(value)

    assert caught.value.errors()[0]["type"] == expected_reason


@pytest.mark.parametrize("value", [" Tom@Example.COM ", "ｔｏｍ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_email_ignores_case_spaces_and_full_width_forms(value):
    assert email.validate_python(value) == "tom@example.com"


@pytest.mark.parametrize("value", ["tom", "tom@", "tom@example.com\r\nBcc: amara@example.com"])
def test_malformed_email_is_rejected(value):
    with pytest.raises(ValidationError):
        email.validate_python(value)


@pytest.mark.parametrize("value", ["TEA-2027", " tea 2027 ", "ＴＥＡ－２０２７", "tea–2027"])
def test_identifier_ignores_case_spaces_hyphens_and_full_width_forms(value):
    assert fold_identifier(value) == "tea2027"
