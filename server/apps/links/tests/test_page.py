"""No test here has a database, which shows that the page reads no record."""

import pytest

from apps.links.addresses import build_public_link

RECORD_ID = "3f2b8c1e-5d47-4a90-b6e3-7c1d2e9f0a84"


@pytest.mark.parametrize(
    "link_path", [f"jobs/{RECORD_ID}", f"equipment/{RECORD_ID}/request", "invite"]
)
def test_page_links_to_the_app(client, link_path):
    assert f'href="pilotlight://{link_path}"' in client.get(f"/open/{link_path}").text


@pytest.mark.parametrize(
    "link_path", ["", "settings", "jobs/1", f"jobs/{RECORD_ID}/pay", "invite%0A"]
)
def test_unknown_path_returns_404(client, link_path):
    assert client.get(f"/open/{link_path}").status_code == 404


def test_post_returns_405(client):
    assert client.post("/open/invite").status_code == 405


def test_page_omits_the_query(client):
    assert "7KQ2M" not in client.get("/open/invite?code=7KQ2M&language=7KQ2M").text


def test_page_follows_the_language_of_the_browser(client):
    response = client.get("/open/invite", headers={"Accept-Language": "es-MX"})

    assert "Abrir la app" in response.text


def test_language_parameter_overrides_the_browser(client):
    assert "Abrir la app" in client.get("/open/invite?language=es").text


@pytest.mark.parametrize("name", ["APP_STORE_URL", "PLAY_STORE_URL"])
def test_page_links_to_a_configured_store(client, settings, name):
    setattr(settings, name, "https://store.example/app")

    assert 'href="https://store.example/app"' in client.get("/open/invite").text


def test_page_omits_a_store_without_an_address(client, settings):
    settings.APP_STORE_URL = ""

    assert "App Store" not in client.get("/open/invite").text


def test_page_links_to_the_support_phone(client):
    assert 'href="tel:+12125550100"' in client.get("/open/invite").text


def test_font_is_served(client):
    assert client.get("/fonts/Montserrat-Bold.woff2").content.startswith(b"wOF2")


def test_invite_code_is_in_the_fragment(settings):
    settings.PUBLIC_URL = "https://api.example.com"

    link = build_public_link("invite?code=7KQ2M")

    assert link == "https://api.example.com/open/invite#code=7KQ2M"
