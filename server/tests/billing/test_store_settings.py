import json

import pytest
from pydantic import ValidationError

from ippuku.billing.stores import create_stores
from ippuku.core.settings import describe_settings_error


def describe_failure():
    with pytest.raises(ValidationError) as caught:
        create_stores()
    return describe_settings_error(caught.value)


def test_error_names_the_missing_variable(monkeypatch):
    monkeypatch.setenv("APP_STORE__BUNDLE_ID", "app.ippuku")

    assert "APP_STORE__APP_APPLE_ID" in describe_failure()


def test_error_names_a_service_account_file_with_an_invalid_key(monkeypatch, tmp_path):
    path = tmp_path / "service-account.json"
    path.write_text(json.dumps({"client_email": "a", "private_key": "b", "token_uri": "c"}))
    monkeypatch.setenv("GOOGLE_PLAY__PACKAGE_NAME", "app.ippuku")
    monkeypatch.setenv("GOOGLE_PLAY__SERVICE_ACCOUNT_FILE", str(path))

    assert "GOOGLE_PLAY__SERVICE_ACCOUNT_FILE: PRIVATE_KEY" in describe_failure()
