from pathlib import Path
from typing import Any

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

# Bounds each call to PostgreSQL, Redis, S3 and SMTP, so that an outage ends in a quick 503.
SERVICE_TIMEOUT_SECONDS = 3

env = environ.Env()
env.read_env(SERVER_DIRECTORY.parent / ".env")


def get_development_database_url() -> str:
    """The default has no host, so libpq uses the local server's socket and the user's name."""
    database_url: str = env.str("DATABASE_URL", default="postgres:///weltwise")
    return database_url


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": SERVICE_TIMEOUT_SECONDS,
        "tcp_user_timeout": SERVICE_TIMEOUT_SECONDS * 1000,
        # PostgreSQL logs the text of a failed statement, which would otherwise hold the symptoms.
        "server_side_binding": True,
        # ASGI runs each request in a new thread, so only a pool can reuse connections.
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", default=4),
            "timeout": SERVICE_TIMEOUT_SECONDS,
            # Caps the reconnection backoff, which would otherwise outlast an outage by minutes.
            "reconnect_timeout": SERVICE_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return database
