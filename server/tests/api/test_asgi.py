import json
from threading import Event
from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from scans import consumers
from tests.api.support import post_scan

TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.anyio


async def open_socket(path):
    """Returns the communicator and the type of the handshake's answer."""
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": path})
    await socket.send_input({"type": "websocket.connect"})
    return socket, (await socket.receive_output(TIMEOUT_SECONDS))["type"]


async def receive_error(request):
    """Returns the response's status and error code."""
    start, body = [await request.receive_output(TIMEOUT_SECONDS) for _ in range(2)]
    return start["status"], json.loads(body["body"])["errors"][0]["code"]


async def test_socket_opened_before_the_upload_gets_only_the_stage_names():
    scan_id = uuid4()
    socket, _ = await open_socket(f"/v1/scans/{scan_id}/events")

    await sync_to_async(post_scan)(scanId=scan_id)

    events = [json.loads((await socket.receive_output(TIMEOUT_SECONDS))["text"]) for _ in range(3)]
    assert events == [{"stage": "received"}, {"stage": "analyzing"}, {"stage": "done"}]


async def test_socket_gets_nothing_about_another_scan():
    socket, _ = await open_socket(f"/v1/scans/{uuid4()}/events")

    await sync_to_async(post_scan)()

    assert await socket.receive_nothing()


async def test_socket_ignores_messages_from_the_client():
    socket, _ = await open_socket(f"/v1/scans/{uuid4()}/events")

    await socket.send_input({"type": "websocket.receive", "text": "not JSON"})

    assert await socket.receive_nothing()
    assert not socket.future.done()


async def test_abandoned_socket_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "SOCKET_LIFETIME_SECONDS", 0)

    socket, answer_type = await open_socket(f"/v1/scans/{uuid4()}/events")

    assert answer_type == "websocket.accept"
    assert (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.close"


async def test_socket_with_a_malformed_id_is_refused():
    _, answer_type = await open_socket("/v1/scans/123/events")

    assert answer_type == "websocket.close"


@pytest.mark.parametrize(
    ("path", "header", "expected_status"),
    [
        ("/v1/scans", (b"content-length", b"30000000"), 413),
        ("/v1/scans", (b"transfer-encoding", b"chunked"), 411),
        ("/unknown", (b"content-length", b"30000000"), 404),
    ],
)
async def test_unbounded_body_is_refused_before_its_first_byte(path, header, expected_status):
    scope = {"type": "http", "method": "POST", "path": path, "headers": [header]}

    response_start = await ApplicationCommunicator(application, scope).receive_output(
        TIMEOUT_SECONDS
    )

    assert response_start["status"] == expected_status


async def test_malformed_content_type_is_an_invalid_request():
    header = (b"content-type", b"multipart/form-data; boundary*=unknown'en'%41")
    scope = {"type": "http", "method": "POST", "path": "/v1/scans", "headers": [header]}
    request = ApplicationCommunicator(application, scope)

    await request.send_input({"type": "http.request"})

    assert await receive_error(request) == (400, "invalid_request")


async def test_blocked_view_is_answered_once_with_a_503(settings, monkeypatch):
    settings.RESPONSE_TIMEOUT_SECONDS = 0
    may_continue = Event()
    monkeypatch.setattr("scans.views.check_services", lambda: may_continue.wait(TIMEOUT_SECONDS))
    scope = {"type": "http", "method": "GET", "path": "/health", "headers": []}
    request = ApplicationCommunicator(application, scope)

    await request.send_input({"type": "http.request"})
    error = await receive_error(request)
    may_continue.set()
    await request.wait(TIMEOUT_SECONDS)

    assert error == (503, "unavailable")
    assert request.output_queue.empty()
