from tests.chat.conftest import match, partner

__all__ = ["match", "partner"]
