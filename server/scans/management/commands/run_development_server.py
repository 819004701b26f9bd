import time
from argparse import ArgumentParser
from threading import Thread
from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand, call_command
from django.db import connection

from classifier.analyzer import load_analyzer
from scans import tasks


class Command(BaseCommand):
    help = "Creates and migrates the database, then serves the API and runs the clean-up."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--host", default="0.0.0.0", help="default: all interfaces")
        parser.add_argument("--port", type=int, default=8000)

    def handle(self, *args: Any, host: str, port: int, **options: Any) -> None:
        call_command("create_database")
        call_command("migrate", verbosity=0)
        connection.close()
        load_analyzer()
        Thread(target=run_periodic_cleanup, daemon=True).start()
        uvicorn.run(
            "config.asgi:application",
            host=host,
            port=port,
            lifespan="off",
            proxy_headers=False,
            timeout_graceful_shutdown=2,
        )


def run_periodic_cleanup() -> None:
    while True:
        # `apply` logs a failure instead of raising it, so the loop outlasts an outage.
        tasks.delete_expired_scans.apply()
        time.sleep(settings.CLEANUP_INTERVAL_SECONDS)
