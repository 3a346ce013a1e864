import pytest

from ippuku.routes import MAX_BODY_BYTES

BROWSER_HEADERS = {"Accept": "text/html"}


async def test_page_forbids_scripts_and_framing(anonymous_client):
    response = await anonymous_client.get("/console/sign-in")

    directives = set(response.headers["Content-Security-Policy"].split("; "))
    assert {"default-src 'self'", "script-src 'none'", "frame-ancestors 'none'"} <= directives


@pytest.mark.parametrize(
    ("path", "expected_type"), [("/missing", "text/html"), ("/api/missing", "application/json")]
)
async def test_browser_gets_error_page_outside_api(anonymous_client, path, expected_type):
    response = await anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert response.headers["Content-Type"].startswith(expected_type)


async def test_truncated_link_gets_not_found_page(anonymous_client):
    response = await anonymous_client.get("/invite/K7", headers=BROWSER_HEADERS)

    assert "We can’t find that page" in response.text


async def test_browser_follows_redirect_to_sign_in(anonymous_client):
    response = await anonymous_client.get("/console", headers=BROWSER_HEADERS)

    assert response.headers["Location"] == "/console/sign-in"


async def test_font_is_served(anonymous_client):
    response = await anonymous_client.get("/static/fonts/nunito-500.woff2")

    assert response.content.startswith(b"wOF2")


async def test_error_page_keeps_retry_after_header(anonymous_client):
    for _ in range(6):
        response = await anonymous_client.post(
            "/console/sign-in", data={"email": "mika@example.com"}, headers=BROWSER_HEADERS
        )

    assert "Too many tries" in response.text
    assert "Retry-After" in response.headers


async def test_unhandled_exception_gets_error_page(app, anonymous_client):
    @app.get("/console/failure")
    async def raise_error():
        raise RuntimeError

    response = await anonymous_client.get("/console/failure", headers=BROWSER_HEADERS)

    assert response.status_code == 500
    assert "We’re having trouble" in response.text


async def test_oversized_form_gets_error_page(anonymous_client):
    response = await anonymous_client.post(
        "/console/sign-in", data={"email": "a" * MAX_BODY_BYTES}, headers=BROWSER_HEADERS
    )

    assert response.status_code == 413
    assert response.headers["Content-Type"].startswith("text/html")
