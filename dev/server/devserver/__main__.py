"""Creates the database if needed, migrates it and serves the application."""

import os
import sys

import django
import MySQLdb
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from devserver.keys import load_signing_key


def execute_on_server(statement: str) -> None:
    """Runs `statement`, whose {} is the database name, without selecting that database."""
    parameters = connection.get_connection_params()
    database_name = connection.ops.quote_name(parameters.pop("database"))
    try:
        with MySQLdb.connect(**parameters) as server_connection:
            server_connection.query(statement.format(database_name))
    except MySQLdb.OperationalError as error:
        sys.exit(
            f"MySQL is not available: {error}\n"
            "Start MySQL 8.4, or set DATABASE_URL=mysql://user:password@host:port/wortfarbe.\n"
            "Everything except sign-in and sync works without the server."
        )


def serve() -> None:
    call_command("migrate", verbosity=0)
    connection.close()
    load_signing_key()
    print(f"Serving the API at {settings.SERVER_URL}", flush=True)  # type: ignore[misc]
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("SERVER_HOST", "127.0.0.1"),
        port=settings.SERVER_PORT,  # type: ignore[misc]
        lifespan="off",
        proxy_headers=False,
        log_config=None,
        timeout_graceful_shutdown=2,
    )


def main() -> None:
    django.setup()
    # Without IF NOT EXISTS, a temporary database can never be one that already holds data.
    is_temporary = "TEMPORARY_DATABASE" in os.environ
    condition = "" if is_temporary else "IF NOT EXISTS"
    execute_on_server(f"CREATE DATABASE {condition} {{}} CHARACTER SET utf8mb4")
    try:
        serve()
    finally:
        if is_temporary:
            execute_on_server("DROP DATABASE {}")


if __name__ == "__main__":
    main()
