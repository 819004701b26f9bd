import asyncio

from django.conf import settings

from scans.asgi_types import Application, Event, Receive, Scope, Send
from scans.error_responses import build_scan_error_response
from scans.errors import UnavailableError


class ResponseDeadlineMiddleware:
    """Answers 503 if Django has not answered RESPONSE_TIMEOUT_SECONDS after the body's end.

    libpq has no read timeout, so a database that accepts packets but never replies blocks the
    view's thread for as long as it hangs.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_body = asyncio.Event()
        has_timed_out = asyncio.Event()

        async def enforce_deadline() -> None:
            await has_body.wait()
            await asyncio.sleep(settings.RESPONSE_TIMEOUT_SECONDS)
            has_timed_out.set()
            await _send_timeout_response(send)

        async def receive_event() -> Event:
            event = await receive()
            if not event.get("more_body"):
                has_body.set()
            return event

        async def send_event(event: Event) -> None:
            if not has_timed_out.is_set():
                deadline_task.cancel()
                await send(event)

        deadline_task = asyncio.create_task(enforce_deadline())
        try:
            await self.application(scope, receive_event, send_event)
        finally:
            deadline_task.cancel()


async def _send_timeout_response(send: Send) -> None:
    error = UnavailableError(f"request timed out after {settings.RESPONSE_TIMEOUT_SECONDS} s")
    response = build_scan_error_response(error)
    headers = [(name.lower().encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
