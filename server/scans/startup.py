import limits
from celery import current_app
from django.conf import settings
from PIL import Image

from scans import image_store, messaging, rate_limits


def prepare_api_process() -> None:
    """Builds the lazy clients, which each request thread of a cold start would build for itself.

    None of them connects yet, so a process also starts during an outage.
    """
    image_store.get_storage()
    messaging.get_layer()
    rate_limits.get_rate_limiter()
    current_app.finalize()
    current_app.producer_pool  # noqa: B018
    Image.init()
    for rate in (
        settings.SCAN_RATE_LIMIT_PER_CUSTOMER,
        settings.SCAN_RATE_LIMIT_PER_IP,
        settings.DELETE_RATE_LIMIT_PER_IP,
    ):
        # A malformed rate stops the process here instead of failing every request.
        limits.parse(rate)
