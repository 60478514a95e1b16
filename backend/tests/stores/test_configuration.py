import httpx
import pytest
from pydantic import ValidationError

from handschlag.integrations.stores.verifier import create_receipt_verifier
from handschlag.settings import Settings
from tests.stores.certificates import encode_private_key


@pytest.fixture
def http_client():
    return httpx.AsyncClient(transport=httpx.MockTransport(lambda _request: httpx.Response(503)))


def test_default_settings_configure_no_store(settings, http_client):
    assert create_receipt_verifier(settings, http_client).store_by_name == {}


def test_configured_root_certificate_file_is_trusted(settings, app_store, http_client, tmp_path):
    (tmp_path / "key.p8").write_bytes(encode_private_key(app_store.api_key))
    (tmp_path / "root.cer").write_bytes(app_store.chain.root.encode_certificate())
    apple_settings = {
        "apple_app_id": 1234567890,
        "apple_private_key_file": tmp_path / "key.p8",
        "apple_root_certificate_file": tmp_path / "root.cer",
        "apple_check_certificate_revocation": False,
    }
    verifier = create_receipt_verifier(settings.model_copy(update=apple_settings), http_client)

    transaction = verifier.get_store("appStore").decode_transaction(app_store.purchase(None))

    assert transaction.productId == "premium_yearly"


def test_partial_app_store_settings_name_the_missing_ones(settings):
    with pytest.raises(ValidationError, match="also needs APPLE_APP_ID, APPLE_ISSUER_ID"):
        Settings(_env_file=None, **settings.model_dump() | {"apple_key_id": "ABC123"})
