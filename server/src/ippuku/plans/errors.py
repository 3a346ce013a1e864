from ippuku.core.errors import ConflictError


class PlanAlreadyOpenError(ConflictError):
    code = "plan_already_open"


class PlanExpiredError(ConflictError):
    code = "plan_expired"


class PlanStartedError(ConflictError):
    code = "plan_started"


class PlanStateError(ConflictError):
    """The plan was answered or cancelled before this request."""

    code = "plan_state_changed"


class PlanRoleError(ConflictError):
    """The action belongs to the other member."""

    code = "plan_wrong_role"
