"""Creates and drops the databases that development and test runs use."""

import getpass
import sys

import click
import psycopg
from psycopg import sql
from sqlalchemy import URL


class DatabaseSetupError(click.ClickException):
    """PostgreSQL is not usable. The message names the command that fixes it."""


def create_database_if_missing(url: URL) -> None:
    with _connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(str(url.database))))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise DatabaseSetupError(
                f"The PostgreSQL role {role!r} lacks CREATEDB, so it cannot create the database "
                f"{url.database!r}. Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
            ) from None


def drop_database(url: URL) -> None:
    with _connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def _connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=10,
        )
    except psycopg.OperationalError as error:
        raise DatabaseSetupError(_describe_connection_error(url, str(error))) from None


def _describe_connection_error(url: URL, error_text: str) -> str:
    # libpq reports no SQLSTATE for a failed connection, so only the text tells the causes apart.
    role = url.username or getpass.getuser()
    if f'role "{role}" does not exist' in error_text:
        return (
            f"The PostgreSQL role {role!r} does not exist. "
            f"Run: sudo -u postgres createuser --createdb {role}"
        )
    if "FATAL" in error_text or "no password supplied" in error_text:
        return (
            f"PostgreSQL refused the role {role!r}: {error_text.splitlines()[0]}. "
            "Run: export DATABASE_URL=postgresql://ROLE:PASSWORD@localhost/mortise_dev"
        )
    start_command = (
        "brew services start postgresql"
        if sys.platform == "darwin"
        else "sudo service postgresql start"
    )
    return f"PostgreSQL is unreachable for DATABASE_URL={url}. Run: {start_command}"
