from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import Session
from apps.accounts.tokens import create_token


def create_access_token(user):
    return create_token(Session.objects.create(user=user), AccessToken)


def create_client(user=None):
    """Return a JSON client that is signed in as `user`, or anonymous for None."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_access_token(user)}")
    return client
