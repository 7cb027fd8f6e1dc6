"""API calls with valid defaults, which a test overrides one field at a time."""

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD

EMAIL = "ana@example.com"
ORGANISATION = {"name": "Ember & Rye", "country": "US", "currency": "USD"}
LOCATION = {
    "name": "Canal Street",
    "street": "210 Canal Street",
    "city": "New York",
    "postcode": "10013",
    "timezone": "America/New_York",
}


def sign_up(*, headers=None, **fields):
    body = {
        "email": EMAIL,
        "password": PASSWORD,
        "name": "Ana Ruiz",
        "organisation": ORGANISATION,
        "location": LOCATION,
    }
    return create_client().post("/auth/signup", body | fields, headers=headers)


def sign_in(email, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return create_client().post("/auth/signin", body, **request_options)


def create_invite(sender, **fields):
    body = {"email": EMAIL, "role": "requester"}
    return create_client(sender).post("/invites", body | fields)


def accept_invite(code, **fields):
    body = {"code": code, "email": EMAIL, "password": PASSWORD, "name": "Ana Ruiz"}
    return create_client().post("/auth/invite", body | fields)


def update_member(user, member, **changes):
    return create_client(user).patch(f"/members/{member.id}", changes)


def remove_member(user, member):
    return create_client(user).delete(f"/members/{member.id}")


def get_profile(access_token):
    headers = {"Authorization": f"Bearer {access_token}"}
    return create_client().get("/me", headers=headers)


def get_error(response):
    """Return the status code and error code of `response`."""
    return response.status_code, response.json()["code"]
