from ippuku.core.errors import ConflictError, NotFoundError


class ReportAlreadyReviewedError(ConflictError):
    code = "report_already_reviewed"


class MemberAlreadySanctionedError(ConflictError):
    code = "member_already_sanctioned"


class MemberNotSanctionedError(ConflictError):
    code = "member_not_sanctioned"


class UnderageReportOpenError(ConflictError):
    code = "underage_report_open"


class PhotoNotInProfileError(NotFoundError):
    code = "photo_not_in_profile"
