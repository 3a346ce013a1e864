import io
import json
import zipfile
from datetime import timedelta

import pytest

from ippuku.photos.schemas import PhotoSize
from tests.accounts.established_member import BIO, BIRTH_DATE
from tests.auth.email_sign_in import EMAIL


@pytest.fixture
async def export_url(account):
    return (await account.client.post("/api/me/data-export-link")).json()["url"]


@pytest.fixture
async def archive(anonymous_client, export_url):
    response = await anonymous_client.get(export_url)
    return zipfile.ZipFile(io.BytesIO(response.content))


def test_archive_holds_the_account(archive):
    record = json.loads(archive.read("account.json"))

    assert (record["email"], record["birthDate"], record["bio"]) == (EMAIL, BIRTH_DATE, BIO)


def test_archive_holds_the_members_activity(archive):
    activity = json.loads(archive.read("activity.json"))

    assert [message["body"] for message in activity["sentMessages"]] == ["Hello from me"]
    assert [plan["placeName"] for plan in activity["proposedPlans"]] == ["The east exit"]
    assert [swipe["kind"] for swipe in activity["swipes"]] == ["matcha"]


async def test_archive_holds_the_profile_photos(archive, account, photo_storage):
    expected_content = await photo_storage.read_file(account.photo_id, PhotoSize.CARD)

    assert archive.read("photos/1.webp") == expected_content


def test_archive_holds_nothing_about_another_member(archive, account):
    friend = account.friend
    values = [str(friend.id), friend.first_name, friend.email, friend.bio, "Hello from them"]

    content = b"".join(archive.read(name) for name in archive.namelist())

    assert [value for value in values if value.encode() in content] == []


async def test_link_expires_after_five_minutes(anonymous_client, clock, export_url):
    clock.advance_time(timedelta(minutes=5))

    response = await anonymous_client.get(export_url)

    assert response.status_code == 404


async def test_sign_out_ends_the_link(anonymous_client, export_url, account):
    await account.client.delete("/api/auth/session")

    response = await anonymous_client.get(export_url)

    assert response.status_code == 404


async def test_link_with_a_wrong_signature_is_refused(anonymous_client, export_url):
    response = await anonymous_client.get(f"{export_url.rpartition('.')[0]}.{'A' * 43}")

    assert response.status_code == 404


async def test_eleventh_download_in_an_hour_is_refused(anonymous_client, export_url):
    responses = [await anonymous_client.get(export_url) for _ in range(11)]

    assert [response.status_code for response in responses] == [200] * 10 + [429]
