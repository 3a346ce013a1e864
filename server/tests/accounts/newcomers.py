"""Accounts that have passed the age gate and are ready to finish setup."""

from dataclasses import dataclass
from datetime import date
from uuid import uuid4

from httpx import AsyncClient

from ippuku.photos.models import Photo
from ippuku.users.models import User


def build_profile_body(photo_ids, **values):
    defaults = {
        "firstName": "Lena",
        "gender": "woman",
        "reason": "studying",
        "departureDate": None,
        "bio": "",
        "photoIds": [str(photo_id) for photo_id in photo_ids],
        "stationId": "kyoto-demachiyanagi",
    }
    return defaults | values


@dataclass
class Newcomer:
    user: User
    client: AsyncClient
    photo: Photo

    async def complete_profile(self, **values):
        body = build_profile_body([self.photo.id], **values)
        return await self.client.post("/api/me/profile", json=body)


async def create_newcomer(factory, create_client, **values):
    user = await factory.create_user(**{"birth_date": date(2001, 3, 2)} | values)
    photo = await factory.insert_row(
        Photo(
            id=uuid4(),
            owner_id=user.id,
            blurhash="00TI:j",
            blurred_preview=b"preview",
            created_at=user.created_at,
        )
    )
    return Newcomer(user, await create_client(user), photo)
