"""Encodes uploads in a child process, because a thread would compete with chat for the GIL."""

import signal
from collections.abc import AsyncIterable
from pathlib import Path

import anyio
import anyio.to_process

from ippuku.core.errors import ServiceUnavailableError
from ippuku.photos.encoding import EncodedPhoto, encode_photo

# A single process bounds the memory of decoded images and leaves the other cores to the event loop.
encoding_limiter = anyio.CapacityLimiter(1)


async def encode_upload(chunks: AsyncIterable[bytes]) -> EncodedPhoto:
    """Collect `chunks` in a temporary file, so that a queued upload takes no memory."""
    async with anyio.NamedTemporaryFile(prefix="ippuku-upload-") as file:
        async for chunk in chunks:
            await file.write(chunk)
        await file.flush()
        try:
            return await anyio.to_process.run_sync(
                encode_in_child_process, Path(file.wrapped.name), limiter=encoding_limiter
            )
        # AnyIO raises ProcessLookupError if the child exits while it starts.
        except (anyio.BrokenWorkerProcess, ProcessLookupError) as error:
            raise ServiceUnavailableError("The photo encoding process exited") from error


def encode_in_child_process(path: Path) -> EncodedPhoto:
    # Ctrl-C and systemd signal the child too, while the server is still finishing its uploads.
    # The child exits when the server closes its standard input.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    return encode_photo(path.read_bytes())
