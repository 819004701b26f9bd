"""The failures that the API reports to its clients."""

from http import HTTPStatus

from scans.choices import ErrorCode


class ScanError(Exception):
    status: HTTPStatus
    code: ErrorCode
    field: str | None = None
    retry_after_seconds: int | None = None


class InvalidImageError(ScanError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.INVALID_IMAGE
    field = "image"


class ImageTooLargeError(ScanError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.IMAGE_TOO_LARGE
    field = "image"


class LengthRequiredError(ScanError):
    status = HTTPStatus.LENGTH_REQUIRED
    code = ErrorCode.INVALID_REQUEST


class ScanIdConflictError(ScanError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SCAN_ID_CONFLICT
    field = "scanId"


class ScanDeletedError(ScanError):
    status = HTTPStatus.GONE
    code = ErrorCode.SCAN_DELETED
    field = "scanId"


class RateLimitedError(ScanError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, rate: str, retry_after_seconds: int) -> None:
        super().__init__(f"rate limit of {rate} exceeded, retry in {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ScanError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.UNAVAILABLE
    retry_after_seconds = 2
