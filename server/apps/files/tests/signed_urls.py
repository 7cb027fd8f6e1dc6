from django.test import RequestFactory

from apps.accounts.models import Session
from apps.accounts.tests.clients import create_client
from apps.files.signing import build_file_url


def build_request(user):
    """Return a request in a new session of `user`."""
    request = RequestFactory().get("/")
    request.auth = Session.objects.create(user=user)
    return request


def sign_url(upload, user=None):
    return build_file_url(build_request(user or upload.owner), upload.id)


def get_download_status(url):
    return create_client().get(url).status_code
