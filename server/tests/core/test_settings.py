import pytest
from pydantic import ValidationError

from ippuku.core.settings import Settings, describe_settings_error


def test_public_url_can_end_with_a_slash(settings):
    changed = Settings(**dict(settings) | {"public_url": "https://ippuku.test/"})

    assert changed.allowed_origins == ["https://ippuku.test"]


def test_error_names_the_variable_without_its_value(settings):
    with pytest.raises(ValidationError) as caught:
        Settings(**dict(settings) | {"secret_key": "hunter2"})

    description = describe_settings_error(caught.value)
    assert "SECRET_KEY" in description
    assert "hunter2" not in description


def test_database_url_of_another_system_is_rejected(settings):
    with pytest.raises(ValidationError, match="must start with postgresql://"):
        Settings(**dict(settings) | {"database_url": "mysql://db.test/ippuku"})


def test_database_url_with_a_malformed_port_is_rejected_without_its_value(settings):
    with pytest.raises(ValidationError, match="must have a number as its port") as caught:
        Settings(**dict(settings) | {"database_url": "postgresql://ippuku:hunter2/ippuku"})

    assert "hunter2" not in describe_settings_error(caught.value)


def test_redis_url_without_a_scheme_is_rejected(settings):
    with pytest.raises(ValidationError, match="must start with redis://"):
        Settings(**dict(settings) | {"redis_url": "redis.test:6379"})
