"""One-time codes that prove access to a mailbox, for members, staff and deletion on the web."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.models import EmailCode, EmailCodePurpose
from ippuku.auth.subjects import compute_email_subject_hash
from ippuku.core.hashing import compute_keyed_hash
from ippuku.core.rate_limits import RateLimit, RateLimiter
from ippuku.core.text import fold_identifier
from ippuku.notifications.mail import Mail, Mailer

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

CODES_PER_EMAIL = RateLimit("email_codes_per_email", "5/hour")
# The guests of a hostel share one IP address.
CODES_PER_CLIENT_ADDRESS = RateLimit("email_codes_per_client_address", "100/hour")

ACTIONS_BY_PURPOSE = {
    EmailCodePurpose.MEMBER_SIGN_IN: "sign in to Ippuku",
    EmailCodePurpose.STAFF_SIGN_IN: "sign in to the Ippuku console",
    EmailCodePurpose.ACCOUNT_DELETION: "delete your Ippuku account",
}


async def send_email_code(
    session: AsyncSession,
    *,
    email: str,
    purpose: EmailCodePurpose,
    client_address: str,
    mailer: Mailer,
    rate_limiter: RateLimiter,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Mail a new code, which replaces the previous one for `email` and `purpose`.

    Call it whether or not `email` has an account, so that the response does not reveal which.
    """
    email_hash = compute_email_subject_hash(email, secret_key=secret_key)
    await rate_limiter.enforce_limit(CODES_PER_CLIENT_ADDRESS, key=client_address)
    await rate_limiter.enforce_limit(CODES_PER_EMAIL, key=email_hash.hex())

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # The mail goes first, so that a slow SMTP server does not hold a database connection.
    await mailer.send_mail(build_code_mail(email=email, code=code, purpose=purpose))

    values = {
        "code_hash": compute_code_hash(email=email, code=code, secret_key=secret_key),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(email_hash=email_hash, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email_hash", "purpose"], set_=values)
    )


async def verify_email_code(
    session: AsyncSession,
    *,
    email: str,
    code: str,
    purpose: EmailCodePurpose,
    secret_key: SecretStr,
    now: datetime,
) -> bool:
    """Count one attempt, and consume `code` if it is correct.

    On False the caller must return its refusal, not raise it: a rollback would undo the count.
    """
    email_hash = compute_email_subject_hash(email, secret_key=secret_key)
    is_current_code = (EmailCode.email_hash == email_hash) & (EmailCode.purpose == purpose)
    expected_hash = await session.scalar(
        update(EmailCode)
        .where(
            is_current_code,
            EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
            EmailCode.expires_at > now,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    actual_hash = compute_code_hash(email=email, code=fold_identifier(code), secret_key=secret_key)
    if expected_hash is None or not hmac.compare_digest(expected_hash, actual_hash):
        return False
    await session.execute(delete(EmailCode).where(is_current_code))
    return True


def compute_code_hash(*, email: str, code: str, secret_key: SecretStr) -> bytes:
    return compute_keyed_hash(f"code:{email}:{code}", secret_key=secret_key)


def build_code_mail(*, email: str, code: str, purpose: EmailCodePurpose) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Ippuku code",
        body=(
            f"Your code is {code}\n\n"
            f"Enter it to {ACTIONS_BY_PURPOSE[purpose]}. "
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "Never share this code. If you didn't ask for it, you can ignore this email.\n"
        ),
    )
