from ippuku.core.errors import ConflictError


class BirthDateLockedError(ConflictError):
    code = "birth_date_locked"


class ProfileAlreadyCompleteError(ConflictError):
    code = "profile_already_complete"


class BirthDateRequiredError(ConflictError):
    code = "birth_date_required"
