from ippuku.core.errors import ConflictError


class SwipeFinalError(ConflictError):
    code = "swipe_final"
