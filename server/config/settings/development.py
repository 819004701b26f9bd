"""One process that needs only PostgreSQL: eager tasks, in-memory channels and local files."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS
from config.settings.environment import (
    SERVER_DIRECTORY,
    build_database_settings,
    env,
    get_development_database_url,
)

SECRET_KEY = "development-only"
# A phone reaches this server by whichever LAN address the computer has.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware"]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

DATABASES = {"default": build_database_settings(get_development_database_url())}
STORAGES = {
    "default": {
        "BACKEND": "scans.storages.LocalImageStorage",
        "OPTIONS": {
            "location": env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "media")),
            "allow_overwrite": True,
        },
    }
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
RATE_LIMIT_STORAGE_URL = "memory://"
RATE_LIMIT_STORAGE_OPTIONS: dict[str, int] = {}

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
