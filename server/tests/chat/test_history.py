import pytest

from ippuku.matches.models import MatchState
from ippuku.users.models import UserStatus
from tests.chat.factories import create_messages


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_has_more"),
    [
        ({}, [4, 5], True),
        ({"beforeSequence": 4}, [2, 3], True),
        ({"beforeSequence": 3}, [1, 2], False),
        ({"afterSequence": 0}, [1, 2], True),
        ({"afterSequence": 3}, [4, 5], False),
        ({"afterSequence": 5}, [], False),
    ],
)
async def test_list_messages_pages_by_sequence(
    client, factory, match, partner, params, expected_sequences, expected_has_more
):
    await create_messages(factory, match, sender=partner, count=5)

    response = await client.get(f"/api/matches/{match.id}/messages", params=params | {"limit": 2})

    page = response.json()
    assert [message["sequence"] for message in page["messages"]] == expected_sequences
    assert page["hasMore"] == expected_has_more


async def test_list_messages_hides_a_closed_match(client, factory, match):
    await factory.update_row(match, state=MatchState.CLOSED)

    response = await client.get(f"/api/matches/{match.id}/messages")

    assert response.status_code == 404


async def test_list_messages_keeps_a_deleted_members_messages(client, factory, match, partner):
    await create_messages(factory, match, sender=partner)
    await factory.update_row(partner, status=UserStatus.DELETED)

    response = await client.get(f"/api/matches/{match.id}/messages")

    assert len(response.json()["messages"]) == 1


async def test_list_messages_statement_count_does_not_grow(
    client, factory, match, partner, record_statements
):
    await create_messages(factory, match, sender=partner)
    with record_statements() as short_chat_statements:
        await client.get(f"/api/matches/{match.id}/messages")
    await create_messages(factory, match, sender=partner, count=60)

    with record_statements() as long_chat_statements:
        await client.get(f"/api/matches/{match.id}/messages")

    assert len(long_chat_statements) == len(short_chat_statements)
