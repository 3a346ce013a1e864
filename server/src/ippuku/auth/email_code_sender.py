from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from ippuku.auth.dependencies import ClientAddress
from ippuku.auth.email_codes import send_email_code
from ippuku.auth.models import EmailCodePurpose
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimiterDep
from ippuku.core.settings import SettingsDep
from ippuku.notifications.mail import MailerDep


@dataclass(frozen=True)
class EmailCodeSender:
    """`send_email_code` with the dependencies of the current request."""

    client_address: ClientAddress
    session: SessionDep
    mailer: MailerDep
    rate_limiter: RateLimiterDep
    settings: SettingsDep
    now: NowDep

    async def send_code(self, *, email: str, purpose: EmailCodePurpose) -> None:
        await send_email_code(
            self.session,
            email=email,
            purpose=purpose,
            client_address=self.client_address,
            mailer=self.mailer,
            rate_limiter=self.rate_limiter,
            secret_key=self.settings.secret_key,
            now=self.now,
        )


EmailCodeSenderDep = Annotated[EmailCodeSender, Depends()]
