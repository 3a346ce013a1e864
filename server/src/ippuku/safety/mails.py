"""What a member is told about a moderation decision. No text names or describes the reporter."""

from typing import NamedTuple

from ippuku.notifications.mail import Mail
from ippuku.notifications.notifier import Notifier
from ippuku.safety.models import ReportReason
from ippuku.users.models import User


class MailText(NamedTuple):
    subject: str
    paragraph: str


SUSPENSION_TEXT = MailText(
    "Your Ippuku account is suspended",
    "A moderator has suspended your account. Your profile and chats are hidden, and any upcoming"
    " plans are cancelled. We’ll email you if the suspension is lifted.",
)
AUTOMATIC_SUSPENSION_TEXT = MailText(
    "Your Ippuku account is suspended",
    "Your account is suspended following a report. Your profile and chats are hidden, and any"
    " upcoming plans are cancelled. A person reviews every report, and we’ll email you if the"
    " suspension is lifted.",
)
BAN_TEXT = MailText(
    "Your Ippuku account is banned",
    "A moderator found that your account broke our community standards."
    " You can no longer use Ippuku. If you have a subscription, cancel it in your app store.",
)
REINSTATEMENT_TEXT = MailText(
    "Your Ippuku account is active again",
    "A moderator has reviewed your account, and you can sign in again. Thank you for waiting.",
)
PHOTO_REMOVAL_TEXT = MailText(
    "We removed one of your Ippuku photos",
    "A moderator removed a photo from your profile because it didn’t meet our community"
    " standards. You can add another under You > Edit profile.",
)
LAST_PHOTO_REMOVAL_TEXT = MailText(
    "Add a photo to appear on Ippuku again",
    "A moderator removed your only photo because it didn’t meet our community standards. New"
    " people won’t see you until you add another under You > Edit profile. Your chats and plans"
    " carry on as usual.",
)
WARNING_REMINDERS = {
    ReportReason.FAKE: "Your name, photos and profile must really be yours.",
    ReportReason.HARASSMENT: "Be respectful, and take no for an answer.",
    ReportReason.UNDERAGE: "Ippuku is for adults 18+, and your profile must show your real age.",
    ReportReason.SPAM: "Ippuku is not for selling, promoting or asking for money.",
    ReportReason.OTHER: "Please keep to our community standards.",
}


def build_warning_text(reason: ReportReason) -> MailText:
    return MailText(
        "A warning about your Ippuku account",
        f"A moderator reviewed a report about your account. {WARNING_REMINDERS[reason]}"
        " If it happens again, your account may be suspended or banned.",
    )


def send_moderation_mail(
    notifier: Notifier, *, user: User, text: MailText, support_email: str
) -> None:
    """Send nothing if `user` has no address, as after a deletion."""
    if user.email is None:
        return
    body = (
        f"Hi {user.first_name or 'there'},\n\n{text.paragraph}\n\n"
        f"If you have a question, or think we got this wrong, write to {support_email}.\n"
    )
    notifier.send_mail(Mail(recipient=user.email, subject=text.subject, body=body))
