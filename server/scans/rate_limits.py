"""Request limits over a moving window.

REST framework's throttles read and write their history in two steps, so concurrent requests
exceed them. `limits` counts atomically.
"""

import math
import time
from contextlib import suppress
from functools import cache
from ipaddress import IPv6Address, IPv6Network
from uuid import UUID

import limits
import redis
from django.conf import settings
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from scans.errors import RateLimitedError

# One subscriber controls a whole /64 network.
IPV6_PREFIX_LENGTH = 64


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    options = settings.RATE_LIMIT_STORAGE_OPTIONS
    return MovingWindowRateLimiter(storage_from_string(settings.RATE_LIMIT_STORAGE_URL, **options))


def limit_scans_by_customer(customer_id: UUID) -> None:
    _count_request(settings.SCAN_RATE_LIMIT_PER_CUSTOMER, f"scan-customer:{customer_id}")


def limit_scans_by_address(request: Request) -> None:
    _count_request(settings.SCAN_RATE_LIMIT_PER_IP, f"scan-address:{_get_address_key(request)}")


def limit_deletions_by_address(request: Request) -> None:
    key = f"delete-address:{_get_address_key(request)}"
    # A Redis outage must not keep a user from deleting a photo.
    with suppress(redis.RedisError):
        _count_request(settings.DELETE_RATE_LIMIT_PER_IP, key)


def _count_request(rate: str, key: str) -> None:
    limiter = get_rate_limiter()
    limit = limits.parse(rate)
    if not limiter.hit(limit, key):
        wait_seconds = limiter.get_window_stats(limit, key).reset_time - time.time()
        raise RateLimitedError(rate, retry_after_seconds=max(1, math.ceil(wait_seconds)))


def _get_address_key(request: Request) -> str:
    # `get_ident` reads only the X-Forwarded-For entry that the NUM_PROXIES trusted proxies wrote.
    address = BaseThrottle().get_ident(request)
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    network = IPv6Network((int(ipv6_address), IPV6_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)
