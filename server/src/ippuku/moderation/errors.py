from ippuku.core.errors import ConflictError


class ReportAlreadyReviewedError(ConflictError):
    code = "report_already_reviewed"


class MemberNotSanctionedError(ConflictError):
    code = "member_not_sanctioned"


class UnderageReportOpenError(ConflictError):
    code = "underage_report_open"
