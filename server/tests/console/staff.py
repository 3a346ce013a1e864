from ippuku.console.dependencies import SESSION_COOKIE, compute_csrf_token
from ippuku.moderation.models import StaffMember
from ippuku.moderation.staff import create_staff_session


async def create_staff(factory, email="mika@ippuku.example"):
    return await factory.insert_row(StaffMember(email=email, created_at=factory.clock.get_time()))


async def sign_in_staff(client, *, factory, settings, staff):
    """Give `client` a session of `staff` and a `post_form(url, **fields)` method."""
    async with factory.session_factory.begin() as session:
        token = create_staff_session(session, staff_id=staff.id, now=factory.clock.get_time())
    csrf_token = compute_csrf_token(token, secret_key=settings.secret_key)

    async def post_form(url, **fields):
        return await client.post(url, data={"csrf_token": csrf_token, **fields})

    client.cookies.set(SESSION_COOKIE, token)
    client.post_form = post_form
    return client


async def decide_report(staff_client, report, decision, note="Checked the chat"):
    return await staff_client.post_form(
        f"/console/reports/{report.id}", decision=decision, note=note
    )
