from ippuku.core.errors import ConflictError


class BirthDateLockedError(ConflictError):
    code = "birth_date_locked"
