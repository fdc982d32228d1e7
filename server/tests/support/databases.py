import os
import secrets
from contextlib import contextmanager

from sqlalchemy import create_engine, make_url, text


@contextmanager
def create_throwaway_database():
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    name = f"mortise_test_{secrets.token_hex(6)}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


def is_any_statement_blocked(session):
    """Return whether another connection waits for a lock that `session` holds."""
    statement = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted "
        "AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    return session.scalar(statement)
