from contextlib import AsyncExitStack

import pytest

from tests.chat.socket_client import SocketClient


@pytest.fixture
async def partner(factory):
    return await factory.create_member(first_name="Amara")


@pytest.fixture
async def match(factory, member, partner):
    return await factory.create_match(member, partner)


@pytest.fixture
async def connect_socket(server_url, factory):
    """Return a function that connects a socket with a new session of `user`."""
    async with AsyncExitStack() as stack:

        async def connect(user, url=server_url):
            socket_client = SocketClient()
            await socket_client.connect(url, {"token": await factory.create_token(user)})
            stack.push_async_callback(socket_client.client.disconnect)
            return socket_client

        yield connect


@pytest.fixture
async def member_socket(connect_socket, member, match):
    return await connect_socket(member)


@pytest.fixture
async def partner_socket(connect_socket, partner, match):
    return await connect_socket(partner)


@pytest.fixture
def socket_hub(app):
    return app.state.notification_channels.socket_hub
