"""Signs in as the app does: gets a nonce, then submits the credential that Apple issues for it."""

from dev.mocks.apple_sign_in import create_identity_token

SESSION_URL = "/api/auth/apple/session"


async def create_credential(client, apple, **token_arguments):
    nonce = (await client.post("/api/auth/apple/nonce")).json()["nonce"]
    return {
        "identityToken": create_identity_token(**{"nonce": nonce} | token_arguments),
        "authorizationCode": apple.issue_code(),
    }


async def sign_in_with_apple(client, apple, **token_arguments):
    """Return the sign-in response. On success, `client` uses the new token."""
    credential = await create_credential(client, apple, **token_arguments)
    response = await client.post(SESSION_URL, json=credential)
    if response.is_success:
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return response
