import pytest

from ippuku.core.errors import ServiceUnavailableError
from ippuku.notifications.mail import Mail, Mailer


async def test_mail_arrives_over_smtp(settings, smtp_sink):
    mail = Mail("tom@example.com", "抹茶 at 15:00", "See you at the café\n")

    await Mailer(settings).send_mail(mail)

    assert smtp_sink.mails == [mail]


async def test_line_break_in_subject_becomes_space(settings, smtp_sink):
    await Mailer(settings).send_mail(Mail("tom@example.com", "Hi\r\nBcc: eve@example.com", "Hi"))

    assert smtp_sink.mails[0].subject == "Hi Bcc: eve@example.com"


async def test_server_without_starttls_is_unavailable(settings):
    mailer = Mailer(settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(ServiceUnavailableError):
        await mailer.send_mail(Mail("tom@example.com", "Hi", "Hi"))
