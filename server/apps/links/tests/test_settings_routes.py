import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_gives_the_app_only_the_link_pages(client, settings):
    settings.APPLE_TEAM_ID = "A1B2C3D4E5"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["A1B2C3D4E5.com.pilotlight.app"], "components": [{"/": "/open/*"}]}
    ]


def test_android_file_lists_the_signing_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:01", "BB:02"]

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.pilotlight.app",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_returns_404_without_its_setting(client, path):
    assert client.get(path).status_code == 404


def test_legal_link_is_null_without_its_setting(client, settings):
    settings.PRIVACY_URL, settings.TERMS_URL = "https://example.com/privacy", ""

    assert client.get("/auth/legal-links").json() == {
        "privacyUrl": "https://example.com/privacy",
        "termsUrl": None,
    }
