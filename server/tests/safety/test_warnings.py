from tests.safety.factories import create_warning


async def test_warning_is_listed_until_acknowledged(client, factory, member):
    warning = await create_warning(factory, member)
    assert len((await client.get("/api/warnings")).json()) == 1

    await client.post(f"/api/warnings/{warning.id}/acknowledge")

    assert (await client.get("/api/warnings")).json() == []


async def test_warning_of_another_member_is_not_listed(client, factory, target):
    await create_warning(factory, target)

    assert (await client.get("/api/warnings")).json() == []
