"""The place data with staff edits, which the ODbL requires to be offered to every user."""

import csv
import io

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.locations.models import Place

DOWNLOAD_LIMIT = RateLimit("place_download", "30/hour")
# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "＝", "＋", "－", "＠")
RESPONSE_HEADERS = {
    "Content-Disposition": 'attachment; filename="ippuku-places-odbl.csv"',
    "Link": '<https://opendatacommons.org/licenses/odbl/1-0/>; rel="license"',
}

router = APIRouter()


@router.get("/places.csv")
async def download_places(
    request: Request, session: SessionDep, rate_limiter: RateLimiterDep
) -> Response:
    await rate_limiter.enforce_limit(DOWNLOAD_LIMIT, key=request.client and request.client.host)
    result = await session.execute(
        select(
            Place.id,
            Place.city,
            Place.name,
            Place.name_ja,
            Place.kind,
            Place.lat,
            Place.lng,
            Place.source,
            Place.is_hidden,
        ).order_by(Place.id)
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(result.keys())
    writer.writerows([escape_formula(value) for value in row] for row in result)
    # Excel reads the Japanese names as UTF-8 only after a byte order mark.
    content = output.getvalue().encode("utf-8-sig")
    return Response(content, media_type="text/csv", headers=RESPONSE_HEADERS)


def escape_formula(value: object) -> object:
    is_formula = isinstance(value, str) and value.startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value
