import hashlib
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.mocks.certificates import CertificateChain, create_root_certificate
from ippuku.billing.stores.app_store import APPLE_ROOT_CERTIFICATE
from tests.billing.api import fetch_access, fetch_bonus_balance, submit_receipt
from tests.conftest import START_TIME


@pytest.fixture
def submit_pack(client, member, app_store):
    async def submit(**fields):
        transaction = app_store.create_transaction(member.id, "matcha_pack", **fields)
        receipt = app_store.create_receipt(transaction) | {"productId": "matcha_pack"}
        return await submit_receipt(client, receipt)

    return submit


def test_bundled_root_is_apple_root_ca_g3():
    assert (
        hashlib.sha256(APPLE_ROOT_CERTIFICATE).hexdigest()
        == "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    )


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_signed_transaction_is_granted(submit_pack, environment):
    response = await submit_pack(environment=environment)

    assert response.json()["allowance"]["bonusBalance"] == 20


async def test_subscription_follows_store_dates(client, buy_product):
    await buy_product("monthly_subscription")

    assert (await fetch_access(client))["subscription"] == {
        "store": "app_store",
        "periodEndsAt": "2027-02-11T03:00:00Z",
        "willRenew": True,
        "isInGracePeriod": False,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "test.other.app"},
        {"environment": "Xcode"},
        {"productId": "week_unlimited"},
        {"productId": "unknown_product"},
        {"appAccountToken": None},
        {"appAccountToken": str(uuid4())},
    ],
    ids=["bundle", "environment", "product", "unknown product", "no account", "unknown account"],
)
async def test_transaction_with_wrong_field_is_rejected(submit_pack, fields):
    response = await submit_pack(**fields)

    assert response.json()["code"] == "receipt_rejected"


@pytest.mark.parametrize(
    "chain_options",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"is_intermediate_ca": False},
        {"leaf_valid_until": START_TIME - timedelta(days=1)},
    ],
    ids=lambda options: next(iter(options)),
)
async def test_invalid_chain_is_rejected(submit_pack, app_store, root_certificate, chain_options):
    app_store.chain = CertificateChain(root_certificate, **chain_options)

    response = await submit_pack()

    assert response.json()["code"] == "receipt_rejected"


async def test_chain_from_another_root_is_rejected(submit_pack, app_store):
    app_store.chain = CertificateChain(create_root_certificate())

    response = await submit_pack()

    assert response.json()["code"] == "receipt_rejected"


async def test_signature_by_another_key_is_rejected(submit_pack, app_store):
    app_store.chain.signing_key = create_root_certificate().key

    response = await submit_pack()

    assert response.json()["code"] == "receipt_rejected"


async def test_revoked_transaction_grants_nothing(client, submit_pack):
    response = await submit_pack(revocationDate=START_TIME)

    assert (response.json()["isActive"], await fetch_bonus_balance(client)) == (False, 0)
