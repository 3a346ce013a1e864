"""Signs in as a person does: asks for a code, reads the mail and submits the code."""

import re

EMAIL = "mina@example.com"


def read_latest_code(smtp_sink, email=EMAIL):
    return re.search(r"\d{6}", smtp_sink.get_mails(email)[-1].body).group()


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


async def request_code(client, email=EMAIL):
    return await client.post("/api/auth/email/code", json={"email": email})


async def submit_code(client, code, email=EMAIL, **fields):
    body = {"email": email, "code": code, **fields}
    return await client.post("/api/auth/email/session", json=body)


async def sign_in(client, smtp_sink, email=EMAIL):
    """Return the sign-in response. On success, `client` uses the new token."""
    await request_code(client, email)
    response = await submit_code(client, read_latest_code(smtp_sink, email), email)
    if response.is_success:
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return response
