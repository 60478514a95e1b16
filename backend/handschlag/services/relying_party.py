"""The domain that passkeys belong to, and the apps that may use them."""

from typing import Any

from webauthn.helpers import bytes_to_base64url

from handschlag.errors import UnavailableError
from handschlag.lang.passkeys import PASSKEYS_NOT_CONFIGURED
from handschlag.settings import Settings

RELYING_PARTY_NAME = "Handschlag"


def get_relying_party_id(settings: Settings) -> str:
    if settings.passkey_domain is None:
        raise UnavailableError(PASSKEYS_NOT_CONFIGURED)
    return settings.passkey_domain


def list_allowed_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as the origin; Android reports the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    domain_origin = f"https://{get_relying_party_id(settings)}"
    return [domain_origin, *android_origins, *settings.passkey_extra_origins]


def build_apple_association(settings: Settings) -> dict[str, Any]:
    team_id = settings.apple_team_id
    return {"webcredentials": {"apps": [f"{team_id}.{settings.ios_bundle_id}"] if team_id else []}}


def build_android_asset_links(settings: Settings) -> list[dict[str, Any]]:
    if not settings.android_certificate_fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
