"""A loopback TCP proxy whose connections a test can cut."""

import asyncio
from contextlib import asynccontextmanager, suppress

READ_SIZE = 64 * 1024


class TcpProxy:
    def __init__(self, target_host, target_port):
        self._target = (target_host, target_port)
        self._writers = set()
        self._is_refusing = False

    @asynccontextmanager
    async def run_server(self):
        async with await asyncio.start_server(self._relay_connection, "127.0.0.1", 0) as server:
            self.port = server.sockets[0].getsockname()[1]
            try:
                yield self
            finally:
                self.drop_connections()

    def drop_connections(self):
        """Close every connection at once, discarding the bytes in flight."""
        for writer in self._writers:
            writer.transport.abort()

    async def cause_outage(self, duration_seconds):
        self._is_refusing = True
        self.drop_connections()
        await asyncio.sleep(duration_seconds)
        self._is_refusing = False

    async def _relay_connection(self, client_reader, client_writer):
        if self._is_refusing:
            client_writer.transport.abort()
            return
        try:
            target_reader, target_writer = await asyncio.open_connection(*self._target)
        except OSError:
            client_writer.transport.abort()
            return
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        self._writers.add(writer)
        with suppress(OSError):
            while data := await reader.read(READ_SIZE):
                writer.write(data)
                await writer.drain()
        self._writers.discard(writer)
        writer.close()
