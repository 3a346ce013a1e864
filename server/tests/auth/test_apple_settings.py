import pytest
from pydantic import ValidationError

from dev.mocks.apple_sign_in import APPLE_SETTINGS
from dev.processes import format_settings
from ippuku.auth.apple import create_apple_client
from ippuku.core.settings import describe_settings_error

VARIABLES = format_settings(APPLE_SETTINGS)


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_complete_settings_create_a_client():
    assert create_apple_client() is not None


def test_empty_variables_count_as_unset(monkeypatch):
    for name in VARIABLES:
        monkeypatch.setenv(name, "")

    assert create_apple_client() is None


@pytest.mark.parametrize(
    ("name", "value"), [("APPLE_SIGN_IN_TEAM_ID", ""), ("APPLE_SIGN_IN_PRIVATE_KEY", "AuthKey.p8")]
)
def test_error_names_the_missing_or_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError) as caught:
        create_apple_client()

    assert name in describe_settings_error(caught.value)
