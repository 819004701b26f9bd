from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier

from config.settings.environment import get_development_database_url
from topology.processes import TopologyError


@dataclass(frozen=True)
class Database:
    host: str
    port: int
    user: str
    password: str
    name: str

    @property
    def url(self) -> str:
        user, password = quote(self.user, safe=""), quote(self.password, safe="")
        # As query parameters, `host` and `port` can also name a Unix socket.
        return f"postgres://{user}:{password}@/{self.name}?host={self.host}&port={self.port}"


@contextmanager
def create_temporary_database() -> Iterator[Database]:
    """Creates it on the server that DATABASE_URL names."""
    try:
        server = psycopg.connect(get_development_database_url(), dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        raise TopologyError("PostgreSQL is unreachable: start it or set DATABASE_URL") from error
    name = f"weltwise_topology_{uuid4().hex[:8]}"
    with server:
        server.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
        try:
            info = server.info
            yield Database(info.host, info.port, info.user, info.password, name)
        finally:
            server.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))
