import asyncio
from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer

from scans.messaging import get_group_name

# Twice the app's request timeout; an abandoned socket must not hold a subscription for ever.
SOCKET_LIFETIME_SECONDS = 60.0


class ScanEventsConsumer(AsyncJsonWebsocketConsumer):
    """Sends the stage names of one scan, whose upload may not have started yet."""

    expiry_task: asyncio.Task[None] | None = None

    async def websocket_connect(self, message: Any) -> None:
        self.groups = [get_group_name(self.scope["url_route"]["kwargs"]["pk"])]
        await super().websocket_connect(message)
        self.expiry_task = asyncio.create_task(self.close_after_lifetime())

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        """Ignores the client's messages, which the base class would parse as JSON."""

    async def disconnect(self, code: int) -> None:
        if self.expiry_task:
            self.expiry_task.cancel()

    async def send_stage(self, event: dict[str, str]) -> None:
        await self.send_json({"stage": event["stage"]})

    async def close_after_lifetime(self) -> None:
        await asyncio.sleep(SOCKET_LIFETIME_SECONDS)
        await self.close()
