from dev.mocks.app_store import MockAppStore


class NotifyingAppStore(MockAppStore):
    """Also posts its server notifications to the app under test."""

    def __init__(self, chain, clock, notification_client):
        super().__init__(chain, clock)
        self._notification_client = notification_client

    async def post_notification(self, notification):
        return await self._notification_client.post(
            "/api/app-store/notifications", json=notification
        )

    async def send_notification(self, notification_type, transaction, **renewal_fields):
        notification = self.create_notification(notification_type, transaction, **renewal_fields)
        (await self.post_notification(notification)).raise_for_status()

    async def send_refund(self, transaction):
        revocation = {"revocationDate": self._clock.get_time()}
        await self.send_notification("REFUND", transaction | revocation)
