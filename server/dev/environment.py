"""Fills in the environment variables that `Settings.from_environment` reads."""

import os
import secrets
import tempfile
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import redis
from sqlalchemy import URL, make_url

from dev.database import create_database_if_missing, drop_database
from mortise.core.settings import Settings

INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"
DEFAULT_DATABASE_URL = "postgresql:///mortise_dev"


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


def is_redis_reachable() -> bool:
    try:
        return bool(_create_redis_client().ping())
    except redis.RedisError:
        return False


def apply_dev_defaults() -> None:
    """Set each missing variable to a value that stays the same across restarts."""
    INSTANCE_DIRECTORY.mkdir(exist_ok=True)
    secret_key_path = INSTANCE_DIRECTORY / "secret_key"
    if not secret_key_path.exists():
        secret_key_path.write_text(secrets.token_hex(32))
    os.environ.setdefault("SECRET_KEY", secret_key_path.read_text())
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    os.environ.setdefault("REDIS_KEY_PREFIX", str(get_database_url().database))
    os.environ.setdefault("MEDIA_DIRECTORY", str(INSTANCE_DIRECTORY / "media"))


@contextmanager
def use_throwaway_environment() -> Iterator[None]:
    """Point the variables at a new database, media directory and Redis key prefix.

    All three are removed on exit. DATABASE_URL and REDIS_URL only select the servers.
    """
    name = f"mortise_throwaway_{uuid.uuid4().hex}"
    database_url = get_database_url().set(database=name)
    create_database_if_missing(database_url)
    try:
        with tempfile.TemporaryDirectory(prefix=name) as media_directory:
            os.environ.update(
                DATABASE_URL=database_url.render_as_string(hide_password=False),
                MEDIA_DIRECTORY=media_directory,
                REDIS_KEY_PREFIX=name,
                SECRET_KEY=secrets.token_hex(32),
            )
            yield
    finally:
        drop_database(database_url)
        _delete_redis_keys(name)


def _create_redis_client() -> redis.Redis:
    url = os.environ.get("REDIS_URL", Settings.redis_url)
    return redis.Redis.from_url(url, socket_connect_timeout=2)


def _delete_redis_keys(prefix: str) -> None:
    if is_redis_reachable():
        client = _create_redis_client()
        for key in client.scan_iter(match=f"{prefix}*", count=1000):
            client.delete(key)
