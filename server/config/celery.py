import os

from celery import Celery
from celery.signals import setup_logging

# Importing any `config` module runs this line, so it is gunicorn's default as well.
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("weltwise")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@setup_logging.connect
def keep_django_logging(**_: object) -> None:
    """Celery leaves the LOGGING setting in force only if this signal has a receiver."""
