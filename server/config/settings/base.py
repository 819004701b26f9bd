"""Settings that every environment shares. docs/server.md describes each variable."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

# Django's debug pages would show uploads and symptoms, so they are off in development too.
DEBUG = False
INSTALLED_APPS = ["django.contrib.postgres", "rest_framework", "drf_spectacular", "scans"]
ROOT_URLCONF = "config.urls"
TIME_ZONE = "UTC"
USE_I18N = False

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_REQUEST_BYTES = MAX_IMAGE_BYTES + 64 * 1024
# An upload still has its metadata, so it stays in memory and never reaches a temporary file.
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.MemoryFileUploadHandler"]
FILE_UPLOAD_MAX_MEMORY_SIZE = MAX_REQUEST_BYTES
DATA_UPLOAD_MAX_NUMBER_FIELDS = 100

# The app gives up after 30 s and expects an answer within 25 s.
RESPONSE_TIMEOUT_SECONDS = 22
SCAN_TIMEOUT_SECONDS = 20
MAX_CONCURRENT_SCANS = env.int("MAX_CONCURRENT_SCANS", default=48)

# A longer interval could keep an image for more than 24 hours; see `scans.retention`.
MAX_CLEANUP_INTERVAL_SECONDS = 600
CLEANUP_INTERVAL_SECONDS = env.int("CLEANUP_INTERVAL_SECONDS", default=300)
if not 1 <= CLEANUP_INTERVAL_SECONDS <= MAX_CLEANUP_INTERVAL_SECONDS:
    raise ImproperlyConfigured(
        f"CLEANUP_INTERVAL_SECONDS must be between 1 and {MAX_CLEANUP_INTERVAL_SECONDS}, "
        f"got {CLEANUP_INTERVAL_SECONDS}"
    )

SCAN_RATE_LIMIT_PER_CUSTOMER = env.str("SCAN_RATE_LIMIT_PER_CUSTOMER", default="60/hour")
SCAN_RATE_LIMIT_PER_IP = env.str("SCAN_RATE_LIMIT_PER_IP", default="1200/hour")
DELETE_RATE_LIMIT_PER_IP = env.str("DELETE_RATE_LIMIT_PER_IP", default="6000/hour")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "scans.negotiation.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.MultiPartParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "scans.error_responses.handle_api_exception",
    "NUM_PROXIES": 0,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Weltwise API",
    "DESCRIPTION": "Ranks the likely causes of a bite from a photo. Educational, not a diagnosis.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "BodySite": "scans.choices.BODY_SITES",
        "CulpritCode": "scans.choices.CULPRIT_CODES",
        "ErrorCode": "scans.choices.ERROR_CODES",
        "Quality": "scans.choices.QUALITIES",
        "QualityReason": "scans.choices.QUALITY_REASONS",
        "ScanStage": "scans.choices.SCAN_STAGES",
        "Symptom": "scans.choices.SYMPTOMS",
        "TriageLevel": "scans.choices.TRIAGE_LEVELS",
        "TriageReason": "scans.choices.TRIAGE_REASONS",
    },
    "POSTPROCESSING_HOOKS": [
        "scans.schema.add_scan_event_component",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "scans.schema.forbid_unknown_request_fields",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "delete-expired-scans": {
        "task": "scans.tasks.delete_expired_scans",
        "schedule": CLEANUP_INTERVAL_SECONDS,
        "options": {"expires": CLEANUP_INTERVAL_SECONDS},
    },
    "report-overdue-deletions": {
        "task": "scans.tasks.report_overdue_deletions",
        "schedule": 3 * CLEANUP_INTERVAL_SECONDS,
        "options": {"expires": 3 * CLEANUP_INTERVAL_SECONDS},
    },
}

EMAIL_SUBJECT_PREFIX = "[Weltwise] "

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name}: {message}", "style": "{"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "plain"},
        "mail": {"class": "config.error_mail.TracebackEmailHandler", "level": "ERROR"},
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        # Removes Django's own mail handler, which also reports each request for another host.
        "django": {"handlers": []},
        "django.request": {"handlers": ["mail"]},
    },
}
