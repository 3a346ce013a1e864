from ippuku.core.errors import ConflictError, RateLimitError


class UnderageAlreadyReportedError(ConflictError):
    code = "underage_already_reported"


class ReportLimitError(RateLimitError):
    code = "report_limit_reached"


class UnderageReportLimitError(RateLimitError):
    code = "underage_report_limit_reached"
