from threading import BoundedSemaphore
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from django.db import connection

from classifier.analyzer import Analyzer, load_analyzer
from scans import tasks
from scans.models import Scan
from tests.api.support import get_error, list_stored_images, post_scan, run_before_call
from tests.photos import BLURRY_PHOTO, DARK_PHOTO
from topology.api_client import build_scan_fields


def test_usable_photo_gets_up_to_five_sorted_culprits():
    culprits = post_scan().json()["culprits"]

    confidences = [culprit["confidence"] for culprit in culprits]
    assert 1 <= len(culprits) <= 5
    assert confidences == sorted(confidences, reverse=True)
    assert min(confidences) >= 0.05
    assert {culprit["conceptId"] for culprit in culprits} == {None}


def test_result_names_its_scan_quality_and_model():
    scan_id = str(uuid4())

    result = post_scan(scanId=scan_id).json()

    assert (result["scanId"], result["quality"], result["qualityReason"]) == (scan_id, "good", None)
    assert result["modelVersion"] == load_analyzer().model_version


def test_result_forbids_caching():
    assert "no-store" in post_scan().headers["Cache-Control"]


def test_scan_id_and_symptoms_are_optional():
    result = post_scan(scanId=None, symptoms=None).json()

    assert Scan.objects.get(id=UUID(result["scanId"])).symptoms == []


def test_every_repeated_symptom_reaches_triage():
    result = post_scan(symptoms=["difficulty_breathing", "fever", "itch"]).json()

    assert result["triage"] == "emergency"
    assert {"difficulty_breathing", "fever"} <= set(result["triageReasons"])


@pytest.mark.parametrize(
    ("photo", "expected_reason"),
    [(BLURRY_PHOTO, "blurry"), (DARK_PHOTO, "dark")],
    ids=["blurry", "dark"],
)
def test_poor_photo_gets_a_reason_and_no_culprits(photo, expected_reason):
    result = post_scan(photo).json()

    assert (result["quality"], result["qualityReason"]) == ("poor", expected_reason)
    assert result["culprits"] == []


def test_poor_photo_keeps_the_triage_of_its_symptoms():
    assert post_scan(DARK_PHOTO, symptoms=["dizziness"]).json()["triage"] == "emergency"


def test_poor_photo_is_deleted_at_once():
    post_scan(DARK_PHOTO)

    assert list_stored_images() == []


def test_retry_returns_the_stored_result_without_a_second_analysis():
    fields = build_scan_fields(symptoms=["pain", "itch"])
    expected_result = post_scan(**fields).json()

    with patch.object(Analyzer, "analyze_image") as analyze_image:
        result = post_scan(**{**fields, "symptoms": ["itch", "pain"]}).json()

    assert result == expected_result
    analyze_image.assert_not_called()


@pytest.mark.parametrize(
    "change",
    [
        {"customerId": "00000000-0000-4000-8000-000000000001"},
        {"symptoms": ["difficulty_breathing"]},
        {"hoursSinceNoticed": 400},
        {"bodySite": "face"},
        {"photo": DARK_PHOTO},
    ],
    ids=lambda change: next(iter(change)),
)
def test_reused_scan_id_with_a_changed_request_is_a_conflict(change):
    fields = build_scan_fields()
    post_scan(**fields)

    response = post_scan(**{**fields, **change})

    assert get_error(response) == (409, "scan_id_conflict", "scanId")


def test_failed_analysis_is_unavailable_with_retry_after():
    with patch.object(Analyzer, "analyze_image", side_effect=RuntimeError):
        response = post_scan()

    assert get_error(response) == (503, "unavailable", None)
    assert int(response["Retry-After"]) > 0


def test_retry_succeeds_after_a_failed_analysis():
    fields = build_scan_fields()
    with patch.object(Analyzer, "analyze_image", side_effect=RuntimeError):
        post_scan(**fields)

    assert post_scan(**fields).json()["quality"] == "good"


def test_task_that_never_runs_times_out_as_unavailable(settings):
    settings.SCAN_TIMEOUT_SECONDS = 0.2

    with patch.object(tasks.analyze_scan, "apply_async"):
        response = post_scan()

    assert get_error(response) == (503, "unavailable", None)


def test_result_arrives_when_the_reply_is_lost(monkeypatch):
    monkeypatch.setattr("scans.messaging.POLL_SECONDS", 0.01)

    with patch("channels.layers.InMemoryChannelLayer.send"):
        assert post_scan().json()["quality"] == "good"


def test_request_holds_no_database_connection_while_it_waits(settings):
    settings.SCAN_TIMEOUT_SECONDS = 0
    held_connections = []

    with patch.object(tasks.analyze_scan, "apply_async") as apply_async:
        apply_async.side_effect = lambda *_, **__: held_connections.append(connection.connection)
        post_scan()

    assert held_connections == [None]


def test_task_holds_no_database_connection_during_inference():
    held_connections = []

    with run_before_call(
        lambda: held_connections.append(connection.connection), Analyzer, "analyze_image"
    ):
        post_scan()

    assert held_connections == [None]


def test_scan_beyond_the_concurrency_limit_is_refused_and_not_stored():
    with patch("scans.services.scan_semaphore", BoundedSemaphore(0)):
        response = post_scan()

    assert get_error(response) == (503, "unavailable", None)
    assert list_stored_images() == []
