import pytest
from sqlalchemy import select

from ippuku.moderation.models import AuditEntry
from ippuku.users.models import UserStatus
from tests.console.staff import decide_report
from tests.photos.images import upload_photo
from tests.safety.factories import create_report, get_status, post_report, reload_row


@pytest.fixture
async def photo(create_client, factory, target):
    """The only photo of `target`, with files."""
    photo = await upload_photo(await create_client(target))
    await factory.update_row(target, photos=[{"id": photo["id"], "blurhash": photo["blurhash"]}])
    return photo


async def reinstate_member(staff_client, user, note="Appeal accepted"):
    return await staff_client.post_form(f"/console/members/{user.id}/reinstate", note=note)


async def remove_photo(staff_client, user, photo, note="Not a person"):
    return await staff_client.post_form(
        f"/console/members/{user.id}/remove-photo", photo_id=photo["id"], note=note
    )


@pytest.mark.parametrize("query", [" aMARA ", "ＡＭＡＲＡ@example.com", "{target.id}"])
async def test_search_finds_only_matching_member(staff_client, factory, member, target, query):
    await factory.update_row(target, email="amara@example.com")

    response = await staff_client.get(
        "/console/members", params={"query": query.format(target=target)}
    )

    assert f"/console/members/{target.id}" in response.text
    assert str(member.id) not in response.text


@pytest.mark.usefixtures("target")
async def test_search_has_no_wildcards(staff_client):
    response = await staff_client.get("/console/members", params={"query": "%"})

    assert "No member found" in response.text


async def test_empty_search_lists_sanctioned_members(staff_client, factory, member, target):
    await factory.update_row(target, status=UserStatus.BANNED)

    response = await staff_client.get("/console/members")

    assert str(target.id) in response.text
    assert str(member.id) not in response.text


@pytest.mark.parametrize("decision", ["suspend", "ban"])
async def test_reinstatement_activates_member(staff_client, factory, target, report, decision):
    await decide_report(staff_client, report, decision)

    await reinstate_member(staff_client, target)

    user = await reload_row(factory, target)
    assert (user.status, user.is_suspended_by_moderator) == (UserStatus.ACTIVE, False)


async def test_reinstatement_restores_hidden_chat(staff_client, client, target, report):
    await decide_report(staff_client, report, "suspend")

    await reinstate_member(staff_client, target)

    assert (await client.get(f"/api/matches/{report.match_id}")).status_code == 200


async def test_reinstatement_waits_for_underage_review(staff_client, client, factory, target):
    await post_report(client, target, "underage")

    response = await reinstate_member(staff_client, target)

    assert "Review it first" in response.text
    assert await get_status(factory, target) == UserStatus.SUSPENDED


async def test_reinstatement_does_not_lift_age_gate_rejection(staff_client, factory):
    user = await factory.create_user(status=UserStatus.UNDERAGE)

    await reinstate_member(staff_client, user)

    assert await get_status(factory, user) == UserStatus.UNDERAGE


async def test_photo_removal_deletes_file(staff_client, factory, settings, target, photo):
    await remove_photo(staff_client, target, photo)

    assert (await reload_row(factory, target)).photos == []
    assert list(settings.photo_directory.rglob("*.webp")) == []


async def test_removal_of_last_photo_tells_member_they_are_hidden(
    staff_client, smtp_sink, target, photo
):
    await remove_photo(staff_client, target, photo)

    [mail] = smtp_sink.get_mails(target.email)
    assert mail.subject == "Add a photo to appear on Ippuku again"


@pytest.mark.usefixtures("reported_match")
async def test_match_still_sees_profile_without_photo(staff_client, client, target, photo):
    await remove_photo(staff_client, target, photo)

    assert (await client.get(f"/api/profiles/{target.id}")).status_code == 200


async def test_photo_removal_needs_note(staff_client, factory, target, photo):
    response = await remove_photo(staff_client, target, photo, note="")

    assert "Add a note" in response.text
    assert len((await reload_row(factory, target)).photos) == 1


async def test_photo_removal_rejects_photo_of_another_member(staff_client, member, photo):
    assert (await remove_photo(staff_client, member, photo)).status_code == 404


async def test_repeated_photo_removal_is_explained(staff_client, target, photo):
    await remove_photo(staff_client, target, photo)

    response = await remove_photo(staff_client, target, photo)

    assert "That photo has already left the profile" in response.text


@pytest.mark.parametrize("path", ["/console/members/{id}", "/console/audit?subject_id={id}"])
async def test_history_follows_member_who_joined_again(staff_client, factory, target, report, path):
    await decide_report(staff_client, report, "ban", note="Sells tickets")
    successor = await factory.create_member()
    await factory.update_row(target, successor_id=successor.id)

    response = await staff_client.get(path.format(id=successor.id))

    assert "Sells tickets" in response.text


async def test_member_actions_are_audited(staff_client, factory, target, photo):
    await factory.update_row(target, status=UserStatus.SUSPENDED)

    await reinstate_member(staff_client, target)
    await remove_photo(staff_client, target, photo)

    actions = await factory.fetch_all(select(AuditEntry.action).order_by(AuditEntry.id))
    assert actions == ["reinstate", "remove_photo"]


async def test_only_staff_load_photo_that_open_report_retains(
    staff_client, create_client, client, factory, member, target, photo
):
    await create_report(factory, reporter=member, target=target)

    await (await create_client(target)).delete("/api/me")

    assert (await staff_client.get(f"/console/photos/{photo['id']}/card")).status_code == 200
    assert (await client.get(photo["cardUrl"])).status_code == 404


async def test_review_deletes_retained_photo(staff_client, factory, member, target, photo):
    report = await create_report(factory, reporter=member, target=target)
    await remove_photo(staff_client, target, photo)

    await decide_report(staff_client, report, "dismiss")

    assert (await staff_client.get(f"/console/photos/{photo['id']}/card")).status_code == 404
    assert "Photo deleted" in (await staff_client.get(f"/console/reports/{report.id}")).text
