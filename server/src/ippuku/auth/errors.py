from ippuku.core.errors import ConflictError, ForbiddenError


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class AccountBannedError(ForbiddenError):
    code = "account_banned"


class AccountUnderageError(ForbiddenError):
    code = "account_underage"


class ProfileIncompleteError(ConflictError):
    code = "profile_incomplete"
