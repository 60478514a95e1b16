"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import FilePath, SecretStr, StringConstraints, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
PLACEHOLDER_MARKERS = ("change", "example", "placeholder")
APP_STORE_SETTING_NAMES = (
    "apple_app_id",
    "apple_issuer_id",
    "apple_key_id",
    "apple_private_key_file",
    "apple_root_certificate_file",
)

# A SHA-256 digest as keytool and the Play Console print it.
CertificateFingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$")
]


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

    ios_bundle_id: str = "de.handschlag.app"
    android_package_name: str = "de.handschlag.app"

    premium_product_id: str = "premium_yearly"
    accept_test_purchases: bool = False
    apple_app_id: int | None = None
    apple_issuer_id: str = ""
    apple_key_id: str = ""
    apple_private_key_file: FilePath | None = None
    apple_root_certificate_file: FilePath | None = None
    apple_check_certificate_revocation: bool = True
    google_service_account_file: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com"

    # The WebAuthn relying party ID. None disables passkeys.
    passkey_domain: str | None = None
    passkey_extra_origins: list[str] = []
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[CertificateFingerprint] = []

    @model_validator(mode="after")
    def reject_partial_app_store_settings(self) -> Self:
        missing_names = [name for name in APP_STORE_SETTING_NAMES if not getattr(self, name)]
        if 0 < len(missing_names) < len(APP_STORE_SETTING_NAMES):
            raise ValueError(f"App Store billing also needs {', '.join(missing_names).upper()}")
        return self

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
