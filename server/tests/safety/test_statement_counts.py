import pytest

from ippuku.matches.models import MatchState
from tests.safety.factories import create_warning


@pytest.mark.parametrize("path", ["/api/blocks", "/api/past-chats", "/api/warnings"])
async def test_statement_count_does_not_grow(client, factory, member, record_statements, path):
    with record_statements() as empty_statements:
        await client.get(path)
    for _ in range(3):
        other_member = await factory.create_member()
        await factory.create_block(blocker=member, blocked=other_member)
        await factory.create_match(member, other_member, state=MatchState.CLOSED)
        await create_warning(factory, member)

    with record_statements() as statements:
        await client.get(path)

    assert len(statements) == len(empty_statements)
