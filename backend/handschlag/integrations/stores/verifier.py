import logging

import httpx
from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment

from handschlag.integrations.stores.app_store import ENVIRONMENTS, AppStore
from handschlag.integrations.stores.base import ReceiptVerifier, Store
from handschlag.integrations.stores.play_store import PlayStore, ServiceAccount
from handschlag.models.subscription import StoreName
from handschlag.settings import Settings

# At the INFO level httpx logs each URL, and Google's URLs hold the purchase token.
logging.getLogger("httpx").setLevel(logging.WARNING)


def create_apple_api_client(
    settings: Settings, private_key: bytes, environment: Environment, http_client: httpx.AsyncClient
) -> AsyncAppStoreServerAPIClient:
    api_client = AsyncAppStoreServerAPIClient(
        private_key,
        settings.apple_key_id,
        settings.apple_issuer_id,
        settings.ios_bundle_id,
        environment,
    )
    api_client.http_client = http_client
    return api_client


def create_receipt_verifier(settings: Settings, http_client: httpx.AsyncClient) -> ReceiptVerifier:
    """Create the stores that `settings` has credentials for. The caller closes `http_client`."""
    store_by_name: dict[StoreName, Store] = {}
    if settings.apple_private_key_file and settings.apple_root_certificate_file:
        private_key = settings.apple_private_key_file.read_bytes()
        store_by_name["appStore"] = AppStore(
            settings,
            settings.apple_root_certificate_file.read_bytes(),
            {
                environment: create_apple_api_client(
                    settings, private_key, environment, http_client
                )
                for environment in ENVIRONMENTS
            },
        )
    if settings.google_service_account_file:
        key_json = settings.google_service_account_file.read_bytes()
        service_account = ServiceAccount.model_validate_json(key_json)
        store_by_name["playStore"] = PlayStore(settings, service_account, http_client)
    return ReceiptVerifier(store_by_name)
