"""Refuses a request body from its headers, before Django buffers it."""

from collections.abc import Mapping

from django.conf import settings

from scans.asgi_types import Application, Event, Receive, Scope, Send
from scans.errors import ImageTooLargeError, LengthRequiredError, ScanError


def validate_body_length(headers: Mapping[str, str]) -> None:
    if "transfer-encoding" in headers:
        raise LengthRequiredError("Content-Length is required, got a chunked body")
    byte_count = int(headers.get("content-length") or 0)
    if byte_count > settings.MAX_REQUEST_BYTES:
        raise ImageTooLargeError(
            f"image must be at most {settings.MAX_IMAGE_BYTES} bytes, "
            f"got a request of {byte_count} bytes"
        )


class BodyLimitMiddleware:
    """Gives Django an empty body where `validate_body_length` fails.

    Django's ASGI handler reads a whole body, of any size, before it resolves the URL. The view
    repeats the validation, so the error passes through Django's middleware like any other.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = {
            name.decode("latin-1"): value.decode("latin-1") for name, value in scope["headers"]
        }
        try:
            validate_body_length(headers)
        except ScanError:
            receive = _discard_body(receive)
        await self.application(scope, receive, send)


def _discard_body(receive: Receive) -> Receive:
    has_ended_body = False

    async def receive_without_body() -> Event:
        nonlocal has_ended_body
        if not has_ended_body:
            has_ended_body = True
            return {"type": "http.request", "body": b"", "more_body": False}
        while (event := await receive())["type"] == "http.request":
            pass
        return event

    return receive_without_body
