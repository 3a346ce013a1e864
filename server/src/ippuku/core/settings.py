"""Server settings, read from environment variables of the same name."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings that a command needs to reach the database."""

    database_url: SecretStr
    database_pool_size: int = 10
    database_pool_timeout_seconds: float = 5
    database_statement_timeout_seconds: float = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    """Origin at which phones and browsers reach this server, without a trailing slash."""
    extra_origins: list[str] = []
    """Further origins that may call the API and open a socket."""
    redis_url: SecretStr | None = None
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


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
