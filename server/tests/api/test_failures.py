from unittest.mock import patch
from uuid import uuid4

import kombu.exceptions
import psycopg
import pytest
import redis
from botocore.exceptions import EndpointConnectionError
from django.db import OperationalError, connection
from django.test import Client

from classifier.analyzer import Analyzer
from tests.api.support import get_error, post_scan

CUSTOMER_ID = str(uuid4())
SYMPTOM = "red_streaks"


def post_private_scan():
    client = Client(raise_request_exception=False)
    return post_scan(client=client, customerId=CUSTOMER_ID, symptoms=[SYMPTOM])


def find_private_values(text):
    return [value for value in (CUSTOMER_ID, SYMPTOM, "JFIF") if value in text]


@pytest.mark.parametrize(
    ("target", "error", "expected_service"),
    [
        ("scans.models.Scan.objects.get_or_create", OperationalError(), "database"),
        ("scans.messaging.publish_stage", redis.ConnectionError(), "message broker"),
        ("scans.tasks.analyze_scan.apply_async", kombu.exceptions.OperationalError(), "broker"),
        ("scans.image_store.save_image", EndpointConnectionError(endpoint_url=""), "storage"),
    ],
)
def test_failed_service_is_named_in_a_503(target, error, expected_service):
    with patch(target, side_effect=error):
        response = post_scan()

    assert get_error(response) == (503, "unavailable", None)
    assert expected_service in response.json()["errors"][0]["message"]


def test_503_sends_no_mail(mailoutbox):
    with patch("scans.image_store.save_image", side_effect=OSError):
        post_scan()

    assert mailoutbox == []


def test_request_for_another_host_sends_no_mail(client, settings, mailoutbox):
    settings.ALLOWED_HOSTS = ["api.example.com"]
    settings.MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
    settings.SECURE_SSL_REDIRECT = True

    response = client.get("/", headers={"Host": "other.example.com"})

    assert (response.status_code, mailoutbox) == (400, [])


def test_unexpected_error_has_the_shared_shape():
    with patch("scans.image_store.save_image", side_effect=RuntimeError):
        assert get_error(post_private_scan()) == (500, "internal_error", None)


def test_error_mail_holds_the_stack_and_no_request_data(mailoutbox):
    error = RuntimeError(f"Failing row contains ({CUSTOMER_ID}, {SYMPTOM})")

    with patch("scans.image_store.save_image", side_effect=error):
        post_private_scan()

    [mail] = mailoutbox
    assert "submit_scan" in mail.body
    assert find_private_values(mail.message().as_string()) == []


def test_logs_hold_no_request_data(caplog):
    caplog.set_level("INFO")

    post_private_scan()
    with patch.object(Analyzer, "analyze_image", side_effect=RuntimeError("inference failed")):
        post_private_scan()

    assert "inference failed" in caplog.text
    assert find_private_values(caplog.text) == []


def test_sql_that_postgresql_may_log_holds_no_request_data():
    statements = []

    def record_statement(execute, sql, parameters, many, context):
        result = execute(sql, parameters, many, context)
        query = "SELECT query FROM pg_stat_activity WHERE pid = %s"
        statements.extend(observer.execute(query, [connection.connection.info.backend_pid]))
        return result

    with (
        psycopg.connect(**connection.get_connection_params(), autocommit=True) as observer,
        connection.execute_wrapper(record_statement),
    ):
        post_private_scan()

    assert "INSERT" in str(statements)
    assert find_private_values(str(statements)) == []


def test_health_reports_readiness(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_reports_a_failed_service(client):
    with patch("scans.storages.LocalImageStorage.check_access", side_effect=PermissionError):
        assert get_error(client.get("/health")) == (503, "unavailable", None)
