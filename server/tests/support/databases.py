import secrets
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, text

from dev.database import create_database_if_missing, drop_database
from dev.environment import get_database_url


@contextmanager
def create_throwaway_database():
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    url = get_database_url().set(database=f"mortise_test_{secrets.token_hex(6)}")
    create_database_if_missing(url)
    try:
        engine = create_engine(url, poolclass=NullPool)
        with engine.begin() as connection:
            connection.execute(text(f"ALTER DATABASE {url.database} SET synchronous_commit = off"))
        yield url.render_as_string(hide_password=False)
    finally:
        drop_database(url)


def is_any_statement_blocked(session):
    """Return whether another connection waits for a lock that `session` holds."""
    statement = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted "
        "AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    return session.scalar(statement)
