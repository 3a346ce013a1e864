"""The app stores that the server can verify purchases with."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from ippuku.billing.errors import StoreNotConfiguredError
from ippuku.billing.models import StoreName
from ippuku.billing.stores.app_store import AppStore
from ippuku.billing.stores.google_play import GooglePlay
from ippuku.billing.stores.settings import StoreSettings
from ippuku.billing.stores.transactions import ReceiptVerifier


@dataclass(frozen=True)
class Stores:
    verifiers: dict[StoreName, ReceiptVerifier] = field(default_factory=dict)

    def get_verifier(self, store: StoreName) -> ReceiptVerifier:
        if store not in self.verifiers:
            raise StoreNotConfiguredError(f"store={store} is not configured on this server")
        return self.verifiers[store]

    def get_app_store(self) -> AppStore:
        verifier = self.get_verifier(StoreName.APP_STORE)
        if not isinstance(verifier, AppStore):
            raise StoreNotConfiguredError("The app_store verifier does not accept notifications")
        return verifier


def create_stores() -> Stores:
    """Bind each store whose settings are in the environment. Incomplete settings are an error."""
    verifiers: dict[StoreName, ReceiptVerifier] = {}
    settings = StoreSettings()
    if settings.app_store:
        verifiers[StoreName.APP_STORE] = AppStore(settings.app_store)
    if settings.google_play:
        verifiers[StoreName.GOOGLE_PLAY] = GooglePlay(settings.google_play)
    return Stores(verifiers)


async def get_stores(request: Request) -> Stores:
    stores: Stores = request.app.state.stores
    return stores


StoresDep = Annotated[Stores, Depends(get_stores)]
