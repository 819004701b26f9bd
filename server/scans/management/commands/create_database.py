from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Creates the database that DATABASE_URL names, unless it exists."
    # The checks import the views and onnxruntime, which takes seconds before every `npm run dev`.
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        parameters = connection.get_connection_params()
        try:
            psycopg.connect(**parameters).close()
        except psycopg.OperationalError:
            # A failed connection has no SQLSTATE, so only an attempt tells if the database exists.
            create_database(parameters)


def create_database(parameters: dict[str, Any]) -> None:
    name = parameters["dbname"]
    try:
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as postgres:
            postgres.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot open database {name}: start PostgreSQL or set DATABASE_URL in .env ({reason})"
        ) from error
