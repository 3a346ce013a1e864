"""Reads DATABASE_URL as people write it."""

import re

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

POSTGRESQL_SCHEME = re.compile(r"postgres(ql)?(\+psycopg)?://")
# Only the last "@" before the path ends the credentials.
AT_SIGN_IN_CREDENTIALS = re.compile(r"@(?=[^/]*@)")


def parse_database_url(database_url: str) -> URL:
    """Accept a plain `postgresql://` address and select the psycopg driver."""
    if not POSTGRESQL_SCHEME.match(database_url):
        raise ValueError("must start with postgresql://")
    try:
        url = make_url(AT_SIGN_IN_CREDENTIALS.sub("%40", database_url))
    except ArgumentError:
        # The original message quotes the text after the colon, which can be the password.
        raise ValueError("must have a number as its port") from None
    return url.set(drivername="postgresql+psycopg")
