"""The status that each kind of caller gets from every route. A new route needs a row here.

The placeholders refer to Tom: `user_id` is his, and the match and its proposed plan are between
him and the caller, or between him and his partner if the caller never matched with him.
"""

from typing import NamedTuple


class Statuses(NamedTuple):
    partner: int
    """Has an active match with Tom. Shows that a refusal is not due to a malformed request."""
    stranger: int
    blocked: int
    suspended: int
    nobody: int


class Row(NamedTuple):
    route: str
    statuses: Statuses
    json: dict | None = None
    query: str = ""


def allow_everyone(status):
    return Statuses(status, status, status, status, status)


def allow_signed_in(status):
    return Statuses(status, status, status, suspended=status, nobody=401)


def allow_active(status):
    return Statuses(status, status, status, suspended=403, nobody=401)


def allow_unblocked(status):
    return Statuses(status, status, blocked=404, suspended=403, nobody=401)


def allow_partner(status):
    return Statuses(status, stranger=404, blocked=404, suspended=403, nobody=401)


PROFILE = {
    "firstName": "Amara",
    "gender": "woman",
    "reason": "visiting",
    "departureDate": None,
    "bio": "",
    "photoIds": ["{photo_id}"],
    "stationId": "tokyo-shibuya",
}
MESSAGE = {"matchId": "{match_id}", "body": "Hello", "clientId": "first"}
PLAN = {"placeText": "Yoyogi Park", "startsAt": "2027-01-12T06:00:00Z", "drink": "matcha"}
RECEIPT = {"store": "app_store", "productId": "matcha_pack", "token": "unsigned"}

# A 4xx that every admitted caller gets comes from the route itself, after the access check.
MEMBER_ROWS = [
    Row("PUT /api/auth/push-token", allow_active(204), {"token": "device"}),
    Row("DELETE /api/auth/session", allow_signed_in(204)),
    Row("GET /api/me", allow_active(200)),
    Row("DELETE /api/me", allow_signed_in(204)),
    Row("PUT /api/me/birth-date", allow_active(409), {"birthDate": "1990-01-01"}),
    Row("PATCH /api/me/preferences", allow_active(200), {"isPaused": True}),
    Row("POST /api/me/data-export-link", allow_active(200)),
    Row("POST /api/photos", allow_active(422)),
    Row("POST /api/me/profile", allow_active(409), PROFILE),
    # The photo is Tom's.
    Row("PUT /api/me/profile", allow_active(422), PROFILE),
    Row("GET /api/profiles/{user_id}", allow_unblocked(200)),
    Row("POST /api/deck", allow_active(200), {"excludedIds": []}),
    Row("POST /api/swipes", allow_unblocked(200), {"targetId": "{user_id}", "kind": "matcha"}),
    Row("DELETE /api/swipes/{target_id}", allow_unblocked(204)),
    Row("GET /api/incoming-swipes/summary", allow_active(200)),
    Row("GET /api/incoming-swipes", allow_active(402)),
    Row("GET /api/matches", allow_active(200)),
    Row("GET /api/matches/{match_id}", allow_partner(200)),
    Row("POST /api/matches/{match_id}/close", allow_partner(204)),
    Row("GET /api/matches/{match_id}/messages", allow_partner(200)),
    Row("POST /api/messages", allow_partner(200), MESSAGE),
    Row("PUT /api/matches/{match_id}/read-marker", allow_partner(204), {"sequence": 1}),
    Row("GET /api/unread-total", allow_active(200)),
    Row("GET /api/matches/{match_id}/place-suggestions", allow_partner(200)),
    Row("GET /api/places", allow_active(200), query="query=coffee"),
    Row("GET /api/matches/{match_id}/plans", allow_partner(200)),
    Row("POST /api/matches/{match_id}/plans", allow_partner(409), PLAN),
    Row("POST /api/plans/{plan_id}/accept", allow_partner(200)),
    Row("POST /api/plans/{plan_id}/decline", allow_partner(200)),
    Row("POST /api/plans/{plan_id}/cancel", allow_partner(409)),
    Row("GET /api/plan-agenda", allow_active(200)),
    Row("DELETE /api/plan-notices/{plan_id}", allow_active(204)),
    Row("GET /api/allowance", allow_active(200)),
    Row("POST /api/purchases", allow_active(400), RECEIPT),
    Row("POST /api/codes/check", allow_active(422), {"code": "MATCHA5"}),
    Row("GET /api/coupons", allow_active(200)),
    Row("POST /api/coupons/claim", allow_active(422), {"code": "MATCHA5"}),
    Row("GET /api/invite", allow_active(200)),
    Row("GET /api/blocks", allow_active(200)),
    # Being blocked must not prevent a block or a report, nor be detectable through one.
    Row("PUT /api/blocks/{user_id}", allow_active(204)),
    Row("DELETE /api/blocks/{user_id}", allow_active(204)),
    Row("POST /api/reports", allow_active(204), {"targetId": "{user_id}", "reason": "spam"}),
    Row("GET /api/past-chats", allow_active(200)),
    Row("GET /api/warnings", allow_active(200)),
    # The warning is Tom's.
    Row("POST /api/warnings/{warning_id}/acknowledge", allow_active(404)),
]

# Each redirects to the staff sign-in page.
STAFF_ROWS = [
    Row(route, allow_everyone(303))
    for route in [
        "GET /console",
        "POST /console/sign-out",
        "GET /console/reports",
        "GET /console/reports/{report_id}",
        "POST /console/reports/{report_id}",
        "GET /console/members",
        "GET /console/members/{user_id}",
        "POST /console/members/{user_id}/sanction",
        "POST /console/members/{user_id}/reinstate",
        "POST /console/members/{user_id}/remove-photo",
        "GET /console/photos/{photo_id}/{size}",
        "GET /console/codes",
        "GET /console/codes/new",
        "POST /console/codes/new",
        "POST /console/codes/{code}/disable",
        "GET /console/places",
        "GET /console/places/new",
        "POST /console/places/new",
        "GET /console/places/{place_id}",
        "POST /console/places/{place_id}",
        "POST /console/places/{place_id}/hide",
        "POST /console/places/{place_id}/show",
        "GET /console/audit",
    ]
]

PUBLIC_ROWS = [
    Row("POST /api/auth/email/code", allow_everyone(204), {"email": "mina@example.com"}),
    Row("POST /api/auth/email/session", allow_everyone(422)),
    Row("POST /api/auth/apple/nonce", allow_everyone(200)),
    Row("POST /api/auth/apple/session", allow_everyone(422)),
    Row("GET /api/config", allow_everyone(200)),
    Row("GET /api/stations", allow_everyone(200), query="city=kyoto"),
    Row("POST /api/app-store/notifications", allow_everyone(400), {"signedPayload": "unsigned"}),
    Row("GET /health/live", allow_everyone(200)),
    Row("GET /health/ready", allow_everyone(200)),
    Row("GET /photos/{photo_id}/{size}", allow_everyone(200)),
    Row("GET /console/sign-in", allow_everyone(200)),
    Row("POST /console/sign-in", allow_everyone(422)),
    Row("POST /console/sign-in/code", allow_everyone(422)),
    Row("GET /delete-account", allow_everyone(200)),
    Row("POST /delete-account/code", allow_everyone(422)),
    Row("POST /delete-account", allow_everyone(422)),
    Row("GET /data-export", allow_everyone(404)),
    Row("GET /invite/{code}", allow_everyone(200)),
    Row("GET /places.csv", allow_everyone(200)),
    Row("GET /", allow_everyone(200)),
    Row("GET /terms", allow_everyone(200)),
    Row("GET /privacy", allow_everyone(200)),
    Row("GET /community", allow_everyone(200)),
]

ROWS = MEMBER_ROWS + STAFF_ROWS + PUBLIC_ROWS
