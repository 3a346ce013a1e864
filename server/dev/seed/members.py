"""Seeds accounts and profiles."""

from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy import func, select

from dev.seed.context import SeedContext
from dev.seed.personas import PERSONAS, Persona, load_portrait
from dev.seed.specs import AccountSpec, MemberSpec
from ippuku.auth.subjects import compute_email_subject_hash
from ippuku.core.clock import get_japan_date
from ippuku.photos.encoding import EncodedPhoto
from ippuku.photos.models import Photo, PhotoReference
from ippuku.users.models import User


async def seed_account(context: SeedContext, spec: AccountSpec) -> User:
    email = spec.email or f"member-{uuid4().hex[:8]}@example.com"
    email_hash = compute_email_subject_hash(email, secret_key=context.settings.secret_key)
    user = User(
        email=email,
        email_hash=email_hash,
        subject_hash=email_hash,
        birth_date=spec.birth_date,
        status=spec.status,
        last_active_date=get_japan_date(context.now),
        created_at=context.now,
    )
    context.session.add(user)
    await context.session.flush()
    return user


async def seed_member(context: SeedContext, spec: MemberSpec) -> User:
    persona = await choose_persona(context, spec.first_name)
    today = get_japan_date(context.now)
    birth_date = date(today.year - (spec.age or persona.age), 1, 1)
    user = await seed_account(
        context, AccountSpec(email=spec.email, birth_date=birth_date, status=spec.status)
    )
    user.photos = [
        await seed_photo(context, user, load_portrait(persona.key, index % persona.portraits.count))
        for index in range(spec.photo_count or persona.portraits.count)
    ]
    user.first_name = spec.first_name or persona.first_name
    user.gender = spec.gender or persona.gender
    user.reason = spec.reason or persona.reason
    user.bio = persona.bio if spec.bio is None else spec.bio
    user.station_id = spec.station_id
    user.departure_date = None if spec.days_left is None else today + timedelta(spec.days_left)
    user.gender_filter = spec.gender_filter
    user.is_visible_to_same_gender_only = spec.is_visible_to_same_gender_only
    user.is_paused = spec.is_paused
    user.tutorial_seen = True
    user.profile_complete = True
    await context.session.flush()
    return user


async def choose_persona(context: SeedContext, first_name: str | None) -> Persona:
    """Return the persona called `first_name`, or else a different one for each new member."""
    for persona in PERSONAS:
        if persona.first_name == first_name:
            return persona
    user_count = (await context.session.execute(select(func.count(User.id)))).scalar_one()
    return PERSONAS[-1 - user_count % len(PERSONAS)]


async def seed_photo(context: SeedContext, owner: User, encoded: EncodedPhoto) -> PhotoReference:
    photo = Photo(
        id=uuid4(),
        owner_id=owner.id,
        blurhash=encoded.blurhash,
        blurred_preview=encoded.blurred_preview,
        created_at=context.now,
    )
    for size, content in encoded.files.items():
        await context.storage.write_file(photo.id, size, content)
    context.session.add(photo)
    return photo.build_reference()
