"""Forwards a loopback port to PostgreSQL. Killing or pausing this process simulates an outage."""

import argparse
import asyncio
from contextlib import closing, suppress
from functools import partial

from topology.processes import LOOPBACK_ADDRESS

CHUNK_BYTES = 65536


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()


async def forward_connection(
    host: str, port: int, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
) -> None:
    """As in libpq, a `host` that starts with a slash is the directory of a Unix socket."""
    if host.startswith("/"):
        server_reader, server_writer = await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
    else:
        server_reader, server_writer = await asyncio.open_connection(host, port)
    await asyncio.gather(copy_stream(reader, server_writer), copy_stream(server_reader, writer))


async def run_proxy(listen_port: int, host: str, port: int) -> None:
    handler = partial(forward_connection, host, port)
    server = await asyncio.start_server(handler, LOOPBACK_ADDRESS, listen_port)
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("listen_port", type=int)
    parser.add_argument("host")
    parser.add_argument("port", type=int)
    asyncio.run(run_proxy(**vars(parser.parse_args())))
