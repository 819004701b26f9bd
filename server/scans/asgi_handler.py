from collections.abc import Mapping
from typing import IO, Any

from django.core.handlers.asgi import ASGIHandler, ASGIRequest
from django.http import HttpResponseBase

from scans.error_responses import build_invalid_request_response


class ApiHandler(ASGIHandler):
    """Answers 400 for a Content-Type that Django cannot parse.

    Django parses it before any middleware or error handler runs, so the client would get a 500.
    """

    def create_request(
        self, scope: Mapping[str, Any], body_file: IO[bytes]
    ) -> tuple[ASGIRequest, None] | tuple[None, HttpResponseBase]:
        try:
            return super().create_request(scope, body_file)
        except ValueError as error:
            return None, build_invalid_request_response(f"malformed Content-Type: {error}")
