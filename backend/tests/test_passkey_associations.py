ANDROID_FINGERPRINT = ":".join(["FB"] * 32)


async def test_apple_association_names_the_app(guest_client, settings):
    settings.apple_team_id = "ABCDE12345"

    response = await guest_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.de.handschlag.app"]}}


async def test_asset_links_name_the_signing_certificate(guest_client, settings):
    settings.android_certificate_fingerprints = [ANDROID_FINGERPRINT]

    [statement] = (await guest_client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "de.handschlag.app",
        "sha256_cert_fingerprints": [ANDROID_FINGERPRINT],
    }
