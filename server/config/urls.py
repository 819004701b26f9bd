from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path, register_converter
from django.urls.converters import UUIDConverter

from scans.consumers import ScanEventsConsumer
from scans.views import HealthView, ScanCollectionView, ScanView


class LenientUUIDConverter(UUIDConverter):
    """Accepts what the `scanId` field does, such as uppercase or no hyphens."""

    # `to_python` raises ValueError for anything else, which Django treats as no match.
    regex = "[^/]+"


register_converter(LenientUUIDConverter, "lenient_uuid")

urlpatterns = [
    path("health", HealthView.as_view()),
    path("v1/scans", ScanCollectionView.as_view()),
    path("v1/scans/<lenient_uuid:pk>", ScanView.as_view()),
]
# Channels reuses Django's URL functions, whose stubs accept only HTTP views.
websocket_urlpatterns: list[Any] = [
    path("v1/scans/<lenient_uuid:pk>/events", ScanEventsConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

handler400 = "scans.error_responses.handle_bad_request"
handler404 = "scans.error_responses.handle_not_found"
handler500 = "scans.error_responses.handle_server_error"
