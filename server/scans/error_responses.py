"""Turns every failure into the API's one error shape."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any, TypedDict

import kombu.exceptions
import redis
from django import db
from django.core.exceptions import SuspiciousOperation
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.serializers import as_serializer_error

from scans.choices import ErrorCode
from scans.errors import ScanError, UnavailableError
from scans.storages import STORAGE_ERRORS

logger = logging.getLogger(__name__)

SERVICE_ERRORS: dict[str, tuple[type[Exception], ...]] = {
    "database": (db.OperationalError, db.InterfaceError),
    "message broker": (redis.RedisError, kombu.exceptions.OperationalError),
    "image storage": STORAGE_ERRORS,
}


class ErrorItem(TypedDict):
    code: ErrorCode
    field: str | None
    message: str


def handle_api_exception(error: Exception, _context: dict[str, Any]) -> JsonResponse | None:
    """Returns None for an unexpected `error`, which Django logs and passes to `handler500`."""
    if isinstance(error, ScanError):
        return build_scan_error_response(error)
    if isinstance(error, ValidationError):
        return JsonResponse({"errors": _list_field_errors(error)}, status=error.status_code)
    if isinstance(error, APIException):
        return _build_response(error.status_code, ErrorCode.INVALID_REQUEST, str(error))
    if isinstance(error, SuspiciousOperation):
        return build_invalid_request_response(str(error))
    for service_name, error_classes in SERVICE_ERRORS.items():
        if isinstance(error, error_classes):
            logger.error("The %s is unavailable: %r", service_name, error)
            return build_scan_error_response(UnavailableError(f"{service_name} is unavailable"))
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_invalid_request_response("malformed request")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = f"no endpoint matches {request.path}"
    return _build_response(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    return _build_response(status, ErrorCode.INTERNAL_ERROR, "internal server error")


def build_invalid_request_response(message: str) -> JsonResponse:
    return _build_response(HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_REQUEST, message)


def build_scan_error_response(error: ScanError) -> JsonResponse:
    response = _build_response(error.status, error.code, str(error), error.field)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response


def _build_response(
    status: int, code: ErrorCode, message: str, field: str | None = None
) -> JsonResponse:
    item = ErrorItem(code=code, field=field, message=message)
    return JsonResponse({"errors": [item]}, status=status)


def _list_field_errors(error: ValidationError) -> list[ErrorItem]:
    return [
        ErrorItem(code=_get_field_error_code(detail), field=field, message=f"{field}: {detail}")
        for field, details in as_serializer_error(error).items()
        for detail in _flatten_details(details)
    ]


def _get_field_error_code(detail: ErrorDetail) -> ErrorCode:
    is_unknown = detail.code == ErrorCode.UNKNOWN_FIELD
    return ErrorCode.UNKNOWN_FIELD if is_unknown else ErrorCode.INVALID_FIELD


def _flatten_details(
    details: list[ErrorDetail] | dict[int, list[ErrorDetail]],
) -> Iterator[ErrorDetail]:
    """A list field groups its `details` by item index."""
    for group in details.values() if isinstance(details, dict) else [details]:
        yield from group
