"""The app stores that the server can verify purchases with."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Stores:
    pass
