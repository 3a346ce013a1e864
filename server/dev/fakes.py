from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import OffsetClock
from dev.push import FakePushSender
from dev.smtp_sink import SmtpSink


@dataclass(frozen=True)
class Fakes:
    """The stand-ins of a running development or end-to-end server."""

    clock: OffsetClock = field(default_factory=OffsetClock)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    smtp_sink: SmtpSink = field(default_factory=SmtpSink)


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


FakesDep = Annotated[Fakes, Depends(get_fakes)]
