"""Stateless processes behind a TLS proxy. A variable without a default is required."""

import redis
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK
from config.settings.environment import SERVICE_TIMEOUT_SECONDS, build_database_settings, env


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable; see docs/server.md")
    return value


def get_required_list(name: str) -> list[str]:
    return [item.strip() for item in get_required_variable(name).split(",")]


SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = get_required_list("ALLOWED_HOSTS")
REST_FRAMEWORK["NUM_PROXIES"] = int(get_required_variable("TRUSTED_PROXY_COUNT"))

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
CSRF_COOKIE_SECURE = True
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_SSL_REDIRECT = True

DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}

# boto3 finds its credentials in AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, or the machine's role.
STORAGES = {
    "default": {
        "BACKEND": "scans.storages.S3ImageStorage",
        "OPTIONS": {
            "bucket_name": get_required_variable("S3_BUCKET_NAME"),
            "region_name": get_required_variable("S3_REGION"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "timeout_seconds": SERVICE_TIMEOUT_SECONDS,
        },
    }
}

REDIS_URL = get_required_variable("REDIS_URL")
REDIS_TIMEOUTS = {
    "socket_connect_timeout": SERVICE_TIMEOUT_SECONDS,
    "socket_timeout": SERVICE_TIMEOUT_SECONDS,
}
# A write to a closed socket succeeds, so an idle connection is pinged and reopened before its use.
REDIS_RECONNECTION = {"health_check_interval": 1, "retry_on_error": [redis.ConnectionError]}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS, **REDIS_RECONNECTION}]},
    }
}
RATE_LIMIT_STORAGE_URL = REDIS_URL
RATE_LIMIT_STORAGE_OPTIONS = REDIS_TIMEOUTS

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = REDIS_TIMEOUTS
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
# By default Celery destroys the connection pool around every task; see `scans.tasks`.
CELERY_DB_REUSE_MAX = 1000
# The default scheduler keeps its state in a local file.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
CELERY_WORKER_CONCURRENCY = env.int("WORKER_CONCURRENCY", default=None)
# A new worker process loads the model before it reports that it is alive.
CELERY_WORKER_PROC_ALIVE_TIMEOUT = 60

ADMINS = [(address, address) for address in get_required_list("OPERATOR_EMAILS")]
SERVER_EMAIL = get_required_variable("SERVER_EMAIL")
EMAIL_TIMEOUT = SERVICE_TIMEOUT_SECONDS
vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
