"""Server settings, read from environment variables of the same name."""

import re
from pathlib import Path
from typing import Annotated, Literal, TypeVar

import jwt
from fastapi import Depends, Request
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from ippuku.core.database_url import parse_database_url

Item = TypeVar("Item")


def split_on_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def validate_database_url(url: SecretStr) -> SecretStr:
    parse_database_url(url.get_secret_value())
    return url


def require_redis_scheme(url: SecretStr) -> SecretStr:
    if not re.match(r"(rediss?|unix)://", url.get_secret_value()):
        raise ValueError("must start with redis:// or rediss://")
    return url


def require_signing_key(pem: SecretStr, *, algorithm: str) -> SecretStr:
    try:
        jwt.Key.load(pem.get_secret_value(), algorithm)
    except jwt.InvalidKeyError:
        raise ValueError(f"must be an {algorithm} key in PEM format, with line breaks") from None
    return pem


def remove_trailing_slash(url: str) -> str:
    return url.removesuffix("/")


Origin = Annotated[str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(remove_trailing_slash)]
CommaSeparated = Annotated[list[Item], NoDecode, BeforeValidator(split_on_commas)]


class DatabaseSettings(BaseSettings):
    """The settings that a command needs to reach the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]
    database_pool_size: int = 10
    database_pool_timeout_seconds: float = 5
    database_statement_timeout_seconds: float = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: Origin
    """Origin at which phones and browsers reach this server."""
    extra_origins: CommaSeparated[Origin] = []
    """Further origins that may call the API and open a socket."""
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = []
    """Addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are trusted."""
    redis_url: Annotated[SecretStr, AfterValidator(require_redis_scheme)] | None = None
    photo_directory: Path

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    operator_name: str
    support_email: str

    @property
    def allowed_origins(self) -> list[str]:
        return [self.public_url, *self.extra_origins]


def describe_settings_error(error: ValidationError) -> str:
    """Name each missing or invalid environment variable, without its value."""
    problems = [
        f"{'__'.join(map(str, problem['loc'])).upper() or error.title} ({problem['msg']})"
        for problem in error.errors()
    ]
    return f"Missing or invalid {error.title}: {', '.join(problems)}"


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
