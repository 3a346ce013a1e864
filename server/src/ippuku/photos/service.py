"""A photo's life cycle: upload, removal, retention for an open report and deletion."""

from collections.abc import AsyncIterable, Collection
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.database import run_after_commit
from ippuku.photos.encoding_process import encode_upload
from ippuku.photos.models import Photo
from ippuku.photos.storage import PhotoStorage
from ippuku.safety.models import Report, ReportState
from ippuku.users.models import User

# A setup draft refers to its uploads before any profile does.
UNUSED_PHOTO_LIFETIME = timedelta(days=7)


async def store_photo(
    session: AsyncSession,
    *,
    storage: PhotoStorage,
    owner_id: UUID,
    chunks: AsyncIterable[bytes],
    now: datetime,
) -> Photo:
    """Encode and store an upload. An unused `session` takes no connection until that is done."""
    encoded = await encode_upload(chunks)
    photo = Photo(
        id=uuid4(),
        owner_id=owner_id,
        blurhash=encoded.blurhash,
        blurred_preview=encoded.blurred_preview,
        created_at=now,
    )
    for size, file_content in encoded.files.items():
        await storage.write_file(photo.id, size, file_content)
    session.add(photo)
    await session.flush()
    return photo


async def is_photo_public(session: AsyncSession, *, photo_id: UUID) -> bool:
    statement = select(Photo.id).where(Photo.id == photo_id, Photo.removed_at.is_(None))
    return await session.scalar(statement) is not None


async def remove_photos(
    session: AsyncSession, *, storage: PhotoStorage, photo_ids: Collection[UUID], now: datetime
) -> None:
    """Stop serving the photos, and delete those that no open report references.

    The caller takes them out of `User.photos`.
    """
    await session.execute(
        update(Photo)
        .where(Photo.id.in_(photo_ids), Photo.removed_at.is_(None))
        .values(removed_at=now)
    )
    await purge_removed_photos(session, storage=storage, photo_ids=photo_ids)


async def purge_removed_photos(
    session: AsyncSession, *, storage: PhotoStorage, photo_ids: Collection[UUID]
) -> None:
    """Delete those of `photo_ids` that are removed and that no open report references any more."""
    condition = and_(Photo.id.in_(photo_ids), Photo.removed_at.is_not(None))
    await delete_unreported_photos(session, storage=storage, condition=condition)


async def delete_orphaned_photos(
    session: AsyncSession, *, storage: PhotoStorage, now: datetime
) -> int:
    """Delete the photos that no profile, draft or open report needs, and return their count."""
    cutoff_time = now - UNUSED_PHOTO_LIFETIME
    is_unused = and_(Photo.created_at < cutoff_time, ~is_in_owner_profile())
    file_count = await delete_files_without_row(session, storage=storage, cutoff_time=cutoff_time)
    row_count = await delete_unreported_photos(
        session, storage=storage, condition=or_(Photo.removed_at.is_not(None), is_unused)
    )
    return file_count + row_count


async def delete_unreported_photos(
    session: AsyncSession, *, storage: PhotoStorage, condition: ColumnElement[bool]
) -> int:
    result = await session.scalars(
        delete(Photo).where(condition, ~is_in_open_report()).returning(Photo.id)
    )
    photo_ids = result.all()
    for photo_id in photo_ids:
        run_after_commit(session, partial(storage.delete_files, photo_id))
    return len(photo_ids)


async def delete_files_without_row(
    session: AsyncSession, *, storage: PhotoStorage, cutoff_time: datetime
) -> int:
    """Delete what a failed transaction or an interrupted deletion left in `storage`."""
    deleted_count = 0
    async for stored_ids in storage.list_photo_ids(written_before=cutoff_time):
        known_ids = await session.scalars(select(Photo.id).where(Photo.id.in_(stored_ids)))
        for photo_id in stored_ids.difference(known_ids):
            await storage.delete_files(photo_id)
            deleted_count += 1
    return deleted_count


def is_in_open_report() -> ColumnElement[bool]:
    return exists().where(
        Report.state == ReportState.OPEN, Report.photo_ids.contains(array([Photo.id]))
    )


def is_in_owner_profile() -> ColumnElement[bool]:
    references = func.jsonb_build_array(func.jsonb_build_object("id", Photo.id))
    return exists().where(User.id == Photo.owner_id, User.photos.contains(references))
