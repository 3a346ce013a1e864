"""What an entry point passes to `create_app`: real adapters in production, fakes elsewhere."""

from dataclasses import dataclass, field

from ippuku.auth.apple import AppleClient
from ippuku.billing.stores import Stores
from ippuku.core.clock import Clock
from ippuku.notifications.push import PushSender
from ippuku.photos.storage import PhotoStorage


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    photo_storage: PhotoStorage
    push_sender: PushSender | None = None
    apple_client: AppleClient | None = None
    stores: Stores = field(default_factory=Stores)
