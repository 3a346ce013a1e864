import pytest

PAGE_PATHS = ["/", "/terms", "/privacy", "/community", "/delete-account"]


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_names_the_operator_and_support_address(anonymous_client, settings, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 200
    assert settings.operator_name in response.text
    assert f"mailto:{settings.support_email}" in response.text


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_sets_no_cookie(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert "Set-Cookie" not in response.headers
