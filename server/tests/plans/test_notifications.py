from unittest.mock import AsyncMock

import pytest

from ippuku.notifications.sockets import get_user_room
from tests.plans.factories import build_proposal


@pytest.fixture
def propose_plan(client, match):
    return lambda: client.post(f"/api/matches/{match.id}/plans", json=build_proposal())


async def test_proposal_is_emitted_to_both_members(propose_plan, emitted_events, member, invitee):
    await propose_plan()

    assert [(room, event.event_name) for room, event in emitted_events] == [
        (get_user_room(member.id), "plan:new"),
        (get_user_room(invitee.id), "plan:new"),
    ]


async def test_answer_is_emitted_to_both_members(
    invitee_client, emitted_events, proposed_plan, member, invitee
):
    await invitee_client.post(f"/api/plans/{proposed_plan.id}/accept")

    assert {(room, event.event_name, event.plan.state) for room, event in emitted_events} == {
        (get_user_room(member.id), "plan:update", "accepted"),
        (get_user_room(invitee.id), "plan:update", "accepted"),
    }


async def test_proposal_is_pushed_to_the_invitee(propose_plan, push_sender, invitee):
    await propose_plan()

    [(recipient_id, payload)] = push_sender.sent_pushes
    assert (recipient_id, payload.title) == (invitee.id, "Tom suggested a plan")


async def test_proposal_is_mailed_in_japan_time(propose_plan, smtp_sink, invitee):
    await propose_plan()

    [mail] = smtp_sink.get_mails(invitee.email)
    assert "Hachiko statue, Sat 16 Jan at 15:00 Japan time" in mail.body


@pytest.mark.parametrize(
    ("action", "expected_subjects"), [("accept", ["Amara is in"]), ("decline", [])]
)
async def test_only_an_acceptance_is_mailed_to_the_proposer(
    invitee_client, smtp_sink, proposed_plan, member, action, expected_subjects
):
    await invitee_client.post(f"/api/plans/{proposed_plan.id}/{action}")

    assert [mail.subject for mail in smtp_sink.get_mails(member.email)] == expected_subjects


async def test_cancellation_is_mailed(client, smtp_sink, accepted_plan, invitee):
    await client.post(f"/api/plans/{accepted_plan.id}/cancel")

    [mail] = smtp_sink.get_mails(invitee.email)
    assert mail.subject == "Tom cancelled the plan"


@pytest.mark.parametrize("values", [{"plan_emails_enabled": False}, {"email": None}])
async def test_no_mail_without_consent_or_address(
    propose_plan, factory, smtp_sink, invitee, values
):
    await factory.update_row(invitee, **values)

    await propose_plan()

    assert smtp_sink.mails == []


async def test_no_mail_to_a_member_with_an_open_socket(propose_plan, app, monkeypatch, smtp_sink):
    socket_hub = app.state.notification_channels.socket_hub
    monkeypatch.setattr(socket_hub, "is_user_connected", AsyncMock(return_value=True))

    await propose_plan()

    assert smtp_sink.mails == []
