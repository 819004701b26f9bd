from django.db import connection

from scans.errors import UnavailableError
from scans.image_store import get_storage
from scans.rate_limits import get_rate_limiter


def check_services() -> None:
    """Raises the error of the first service that does not answer."""
    if not get_rate_limiter().storage.check():
        raise UnavailableError("message broker is unavailable")
    get_storage().check_access()
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
