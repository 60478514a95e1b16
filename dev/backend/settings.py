from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from handschlag.settings import Settings

PROJECT_DIRECTORY = Path(__file__).parents[2]


class DevSettings(Settings):
    """Defaults with which the server starts on a fresh clone."""

    model_config = SettingsConfigDict(env_file=None)

    database_url: str = "postgresql://localhost/handschlag_dev"
    jwt_secret: SecretStr = SecretStr("handschlag-development-signing-key-0001")
    storage_directory: Path = PROJECT_DIRECTORY / ".storage"
    # Loopback by default, because the /dev routes sign anybody in.
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    log_level: str = "info"
    passkey_domain: str | None = "localhost"
    # The browser preview.
    passkey_extra_origins: list[str] = ["http://localhost:8082"]  # noqa: RUF012
