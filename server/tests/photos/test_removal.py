import os
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from ippuku.core.database import open_transaction
from ippuku.photos.schemas import PhotoSize
from ippuku.photos.service import delete_orphaned_photos, purge_removed_photos, remove_photos
from ippuku.safety.models import Report, ReportReason, ReportState
from tests.photos.images import upload_photo


@pytest.fixture
async def photo(client):
    return await upload_photo(client)


@pytest.fixture
async def open_report(factory, member, photo, clock):
    reporter = await factory.create_member()
    return await factory.insert_row(
        Report(
            reporter_id=reporter.id,
            target_id=member.id,
            reason=ReportReason.FAKE,
            profile_snapshot={},
            photo_ids=[UUID(photo["id"])],
            created_at=clock.get_time(),
        )
    )


@pytest.fixture
def run_service(app, photo_storage):
    async def run(function, **arguments):
        async with open_transaction(app.state.session_factory) as session:
            return await function(session, storage=photo_storage, **arguments)

    return run


@pytest.fixture
def list_files(settings):
    return lambda: list(settings.photo_directory.rglob("*.webp"))


async def test_removal_deletes_the_files(photo, run_service, list_files, clock):
    await run_service(remove_photos, photo_ids=[photo["id"]], now=clock.get_time())

    assert list_files() == []


@pytest.mark.usefixtures("open_report")
async def test_open_report_retains_the_files(photo, run_service, list_files, clock):
    await run_service(remove_photos, photo_ids=[photo["id"]], now=clock.get_time())

    assert len(list_files()) == len(PhotoSize)


@pytest.mark.usefixtures("open_report")
async def test_retained_photo_is_not_served(client, photo, run_service, clock):
    await run_service(remove_photos, photo_ids=[photo["id"]], now=clock.get_time())

    assert (await client.get(photo["cardUrl"])).status_code == 404


async def test_purge_deletes_retained_files_after_review(
    factory, photo, open_report, run_service, list_files, clock
):
    await run_service(remove_photos, photo_ids=[photo["id"]], now=clock.get_time())
    await factory.update_row(open_report, state=ReportState.DISMISSED)

    await run_service(purge_removed_photos, photo_ids=[photo["id"]])

    assert list_files() == []


async def test_purge_keeps_photo_that_was_not_removed(client, photo, run_service):
    await run_service(purge_removed_photos, photo_ids=[photo["id"]])

    assert (await client.get(photo["cardUrl"])).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (8, 404)])
async def test_cleanup_deletes_upload_that_is_unused_for_a_week(
    client, photo, run_service, clock, day_count, expected_status
):
    await run_service(delete_orphaned_photos, now=clock.get_time() + timedelta(days=day_count))

    assert (await client.get(photo["cardUrl"])).status_code == expected_status


@pytest.mark.usefixtures("member")
async def test_cleanup_keeps_profile_photo(run_service, clock):
    assert await run_service(delete_orphaned_photos, now=clock.get_time() + timedelta(days=8)) == 0


@pytest.mark.parametrize(("age_in_days", "expected_file_count"), [(0, 1), (8, 0)])
async def test_cleanup_deletes_only_old_file_without_row(
    photo_storage, run_service, list_files, clock, age_in_days, expected_file_count
):
    await photo_storage.write_file(uuid4(), PhotoSize.CARD, b"content")
    timestamp = (clock.get_time() - timedelta(days=age_in_days)).timestamp()
    os.utime(list_files()[0], (timestamp, timestamp))

    await run_service(delete_orphaned_photos, now=clock.get_time())

    assert len(list_files()) == expected_file_count
