from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

SECRET_MIN_LENGTH = 32
SECRET_MIN_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that the CLI needs; it signs no tokens."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class Settings(DatabaseSettings):
    secret_key: SecretStr
    access_token_seconds: int = Field(default=15 * 60, ge=1)
    refresh_token_days: int = Field(default=30, ge=1)
    sign_in_window_seconds: int = Field(default=15 * 60, ge=1)
    sign_in_failures_per_account: int = Field(default=10, ge=1)
    sign_in_failures_per_address: int = Field(default=100, ge=1)
    tracking_views_per_address: int = Field(default=600, ge=1)
    cors_origins: list[str] = []
    upload_directory: Path = Path("uploads")

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if len(secret) < SECRET_MIN_LENGTH or len(set(secret)) < SECRET_MIN_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be at least {SECRET_MIN_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
