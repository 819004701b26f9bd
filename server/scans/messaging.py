"""Messages on the channel layer: stages for the app, and a task's reply to its request."""

import asyncio
import time
from collections.abc import Callable
from contextlib import suppress
from uuid import UUID

from asgiref.sync import async_to_sync, sync_to_async
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import BaseChannelLayer, channel_layers

from scans.choices import ScanStage

# Redis drops a reply that is published while its subscriber reconnects, so a request polls too.
POLL_SECONDS = 2


def get_layer() -> BaseChannelLayer:
    return channel_layers[DEFAULT_CHANNEL_LAYER]


def get_group_name(scan_id: UUID) -> str:
    return f"scan.{scan_id}"


def publish_stage(scan_id: UUID, stage: ScanStage) -> None:
    async_to_sync(_send_stage)(scan_id, stage)


@async_to_sync
async def run_and_reply(analyze: Callable[[UUID], None], scan_id: UUID, reply_channel: str) -> None:
    """Publishes the `analyzing` stage, calls `analyze`, and replies even if that fails.

    In a worker, each `async_to_sync` call has its own event loop and Redis connection. Here both
    messages share one, which is opened while `analyze` is already running.
    """
    stage_task = asyncio.create_task(_send_stage(scan_id, ScanStage.ANALYZING))
    try:
        await sync_to_async(analyze)(scan_id)
    finally:
        await stage_task
        await get_layer().send(reply_channel, {"type": "task.finished"})


@async_to_sync
async def wait_for_task(
    start_task: Callable[[str], None], is_finished: Callable[[], bool], timeout_seconds: float
) -> None:
    """Calls `start_task(reply_channel)`; returns at its reply or after `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    layer = get_layer()
    reply_channel = await layer.new_channel()
    has_reply = asyncio.Event()

    # A layer releases a channel only when a pending `receive` is cancelled, hence the loop.
    async def receive_replies() -> None:
        while True:
            await layer.receive(reply_channel)
            has_reply.set()

    receiver = asyncio.create_task(receive_replies())
    try:
        await sync_to_async(start_task)(reply_channel)
        while (remaining_seconds := deadline - time.monotonic()) > 0:
            with suppress(TimeoutError):
                await asyncio.wait_for(has_reply.wait(), min(remaining_seconds, POLL_SECONDS))
            if has_reply.is_set() or await sync_to_async(is_finished)():
                return
    finally:
        receiver.cancel()


async def _send_stage(scan_id: UUID, stage: ScanStage) -> None:
    message = {"type": "send.stage", "stage": stage.value}
    await get_layer().group_send(get_group_name(scan_id), message)
