import pytest

from ippuku.core.database_url import parse_database_url
from ippuku.migrations.runner import create_alembic_config


@pytest.mark.parametrize("written_password", ["p%40ss%25", "p@ss%"], ids=["escaped", "unescaped"])
def test_password_can_contain_at_and_percent_signs(written_password):
    url = parse_database_url(f"postgresql://ippuku:{written_password}@db.test:5433/ippuku")

    assert (url.username, url.password, url.host, url.port) == ("ippuku", "p@ss%", "db.test", 5433)


def test_alembic_receives_password_unchanged():
    url = parse_database_url("postgresql://ippuku:p%40ss%25@db.test/ippuku")

    assert create_alembic_config(url).attributes["database_url"].password == "p@ss%"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_plain_scheme_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://db.test/ippuku").drivername == "postgresql+psycopg"
