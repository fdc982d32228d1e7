"""Configuration, read from the environment."""

import os
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


@dataclass(frozen=True, kw_only=True)
class MailSettings:
    server: str
    port: int
    use_tls: bool
    username: str | None
    password: str | None = field(repr=False)
    default_sender: str


@dataclass(frozen=True, kw_only=True)
class Settings:
    database_url: str = field(repr=False)
    secret_key: str = field(repr=False)
    media_directory: Path
    redis_url: str = field(default="redis://127.0.0.1:6379/0", repr=False)
    redis_key_prefix: str = "mortise"
    sign_in_code_webhook_url: str | None = None
    sign_in_code_webhook_secret: str | None = field(default=None, repr=False)
    trusted_proxy_count: int = 0
    mail: MailSettings | None = None

    def __post_init__(self) -> None:
        if (
            len(self.secret_key) < MIN_SECRET_KEY_LENGTH
            or len(set(self.secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise SettingsError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters. "
                "Generate one with: openssl rand -hex 32"
            )
        if self.sign_in_code_webhook_url and not self.sign_in_code_webhook_secret:
            raise SettingsError("SIGN_IN_CODE_WEBHOOK_URL requires SIGN_IN_CODE_WEBHOOK_SECRET.")

    @classmethod
    def from_environment(cls) -> Self:
        return cls(
            database_url=_read_required_variable("DATABASE_URL"),
            secret_key=_read_required_variable("SECRET_KEY"),
            media_directory=Path(_read_required_variable("MEDIA_DIRECTORY")).resolve(),
            redis_url=os.environ.get("REDIS_URL", cls.redis_url),
            redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX", cls.redis_key_prefix),
            sign_in_code_webhook_url=os.environ.get("SIGN_IN_CODE_WEBHOOK_URL"),
            sign_in_code_webhook_secret=os.environ.get("SIGN_IN_CODE_WEBHOOK_SECRET"),
            trusted_proxy_count=int(os.environ.get("TRUSTED_PROXY_COUNT", "0")),
            mail=_read_mail_settings(),
        )


def _read_required_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise SettingsError(f"The environment variable {name} is required.")
    return value


def _read_mail_settings() -> MailSettings | None:
    server = os.environ.get("MAIL_SERVER")
    if not server:
        return None
    return MailSettings(
        server=server,
        port=int(os.environ.get("MAIL_PORT", "587")),
        use_tls=os.environ.get("MAIL_USE_TLS", "true").lower() != "false",
        username=os.environ.get("MAIL_USERNAME"),
        password=os.environ.get("MAIL_PASSWORD"),
        default_sender=_read_required_variable("MAIL_DEFAULT_SENDER"),
    )
