from sqlalchemy import insert

from ippuku.chat.models import Message


async def create_messages(factory, match, *, sender, count=1):
    """Append unread messages whose bodies are "Message <sequence>"."""
    now = factory.clock.get_time()
    sequences = range(match.last_sequence + 1, match.last_sequence + count + 1)
    rows = [
        {
            "match_id": match.id,
            "sequence": sequence,
            "sender_id": sender.id,
            "client_id": f"client-{sequence}",
            "body": f"Message {sequence}",
            "sent_at": now,
        }
        for sequence in sequences
    ]
    async with factory.session_factory.begin() as session:
        await session.execute(insert(Message), rows)
    await factory.update_row(match, last_sequence=sequences[-1], last_activity_at=now)
