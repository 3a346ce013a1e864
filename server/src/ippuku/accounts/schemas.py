from datetime import date

from ippuku.auth.schemas import OpaqueToken, TypedEmailCode
from ippuku.core.schemas import Schema
from ippuku.core.text import Email
from ippuku.users.me import Me
from ippuku.users.models import GenderFilter


class EmailSignIn(Schema):
    email: Email
    code: TypedEmailCode
    tutorial_seen: bool = False


class AppleSignIn(Schema):
    identity_token: OpaqueToken
    authorization_code: OpaqueToken
    tutorial_seen: bool = False


class SignInResult(Schema):
    token: str
    me: Me


class BirthDateUpdate(Schema):
    birth_date: date


class PreferencesUpdate(Schema):
    """A field that is absent or null keeps its value."""

    gender_filter: GenderFilter | None = None
    is_visible_to_same_gender_only: bool | None = None
    is_paused: bool | None = None
    plan_emails_enabled: bool | None = None


class DataExportLink(Schema):
    url: str
    """Relative to the API's origin. It needs no session and expires after a few minutes."""


class PublicConfig(Schema):
    operator_name: str
    support_email: str
