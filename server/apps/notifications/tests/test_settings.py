import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory, VendorUserFactory
from apps.notifications.tests.calls import set_preference

pytestmark = pytest.mark.django_db


def get_settings(user):
    return create_client(user).get("/me/notification-settings").json()


def list_pairs(settings, *, is_enabled):
    return [
        f"{preference['topic']} {preference['channel']}"
        for preference in settings["preferences"]
        if preference["isEnabled"] == is_enabled
    ]


def test_every_preference_of_the_role_is_enabled_by_default():
    assert list_pairs(get_settings(RequesterFactory()), is_enabled=True) == [
        "jobs push",
        "jobs email",
        "visits push",
        "visits email",
        "messages push",
        "messages email",
        "reminders push",
        "reminders email",
    ]


def test_one_channel_of_a_topic_can_be_disabled():
    user = RequesterFactory()

    set_preference(user, "visits", "email", is_enabled=False)

    assert list_pairs(get_settings(user), is_enabled=False) == ["visits email"]


def test_channel_can_be_enabled_again():
    user = RequesterFactory()
    set_preference(user, "visits", "email", is_enabled=False)

    settings = set_preference(user, "visits", "email", is_enabled=True)

    assert list_pairs(settings, is_enabled=False) == []


def test_dispatch_address_replaces_the_email_preferences():
    user = VendorUserFactory(vendor__dispatch_email="dispatch@northline.example")

    settings = get_settings(user)

    assert settings["dispatchEmail"] == "dispatch@northline.example"
    assert {preference["channel"] for preference in settings["preferences"]} == {"push"}
