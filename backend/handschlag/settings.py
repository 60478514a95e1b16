"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
PLACEHOLDER_MARKERS = ("change", "example", "placeholder")


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    storage_directory: Path
    database_pool_size: int = 10
    redis_url: str = "redis://localhost:6379/0"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    mail_sender: str = "Handschlag <noreply@localhost>"

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value().lower()
        if len(value) < MIN_SECRET_LENGTH or any(marker in value for marker in PLACEHOLDER_MARKERS):
            raise ValueError(
                f"JWT_SECRET must be a random value of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
