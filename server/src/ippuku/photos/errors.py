from ippuku.core.errors import InvalidFieldError, PayloadTooLargeError


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"


class InvalidPhotoError(InvalidFieldError):
    code = "invalid_photo"

    def __init__(self, message: str) -> None:
        super().__init__(message, field="photo", reason="unreadable")
