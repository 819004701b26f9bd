import os

from celery import Celery

# Importing any `config` module runs this line, so it is gunicorn's default as well.
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("weltwise")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
