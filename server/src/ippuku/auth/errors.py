from ippuku.core.errors import BadRequestError, ConflictError, ForbiddenError


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class AccountBannedError(ForbiddenError):
    code = "account_banned"


class AccountUnderageError(ForbiddenError):
    code = "account_underage"


class ProfileIncompleteError(ConflictError):
    code = "profile_incomplete"


class InvalidEmailCodeError(BadRequestError):
    code = "invalid_email_code"


class InvalidAppleCredentialError(BadRequestError):
    code = "invalid_apple_credential"
