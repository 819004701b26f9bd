from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
import redis
from django.test import Client
from django.utils import timezone

from scans.rate_limits import get_rate_limiter
from tests.api.support import delete_scan, get_error, post_scan
from tests.photos import DARK_PHOTO

CUSTOMER_ID = "0a1b2c3d-0000-4000-8000-00000000abcd"


def post_as_customer(customer_id):
    return post_scan(DARK_PHOTO, customerId=customer_id)


def post_from_address(**environ):
    return post_scan(DARK_PHOTO, Client(**environ))


@pytest.fixture
def exhausted_customer_limit(settings):
    settings.SCAN_RATE_LIMIT_PER_CUSTOMER = "1/hour"
    assert post_as_customer(CUSTOMER_ID).status_code == 200


@pytest.mark.usefixtures("exhausted_customer_limit")
class TestExhaustedCustomerLimit:
    @pytest.mark.parametrize(
        "customer_id", [CUSTOMER_ID, CUSTOMER_ID.upper(), CUSTOMER_ID.replace("-", "")]
    )
    def test_every_spelling_of_the_id_is_limited(self, customer_id):
        assert get_error(post_as_customer(customer_id)) == (429, "rate_limited", None)

    def test_other_customer_is_not_limited(self):
        assert post_as_customer(uuid4()).status_code == 200

    @pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-60, 429), (0, 200)])
    def test_limit_ends_at_retry_after(self, time_machine, offset_seconds, expected_status):
        wait_seconds = int(post_as_customer(CUSTOMER_ID)["Retry-After"])
        time_machine.move_to(timezone.now() + timedelta(seconds=wait_seconds + offset_seconds))

        assert post_as_customer(CUSTOMER_ID).status_code == expected_status


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
def test_address_limit_applies_to_an_ipv4_address_or_an_ipv6_network(
    settings, first_address, second_address, expected_status
):
    settings.SCAN_RATE_LIMIT_PER_IP = "1/hour"
    post_from_address(REMOTE_ADDR=first_address)

    assert post_from_address(REMOTE_ADDR=second_address).status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "proxy_entry"), [(0, ""), (1, ", 192.0.2.1")])
def test_forged_forwarding_header_does_not_evade_the_limit(settings, proxy_count, proxy_entry):
    settings.SCAN_RATE_LIMIT_PER_IP = "1/hour"
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    post_from_address(HTTP_X_FORWARDED_FOR=f"198.51.100.1{proxy_entry}")

    response = post_from_address(HTTP_X_FORWARDED_FOR=f"198.51.100.2{proxy_entry}")

    assert response.status_code == 429


def test_deletions_are_limited_by_address(settings):
    settings.DELETE_RATE_LIMIT_PER_IP = "1/hour"

    assert [delete_scan(uuid4()).status_code for _ in range(2)] == [204, 429]


def test_deletion_succeeds_while_the_limiter_is_down():
    with patch.object(get_rate_limiter(), "hit", side_effect=redis.ConnectionError):
        assert delete_scan(uuid4()).status_code == 204
