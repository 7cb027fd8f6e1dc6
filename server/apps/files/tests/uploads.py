import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory


def upload_file(path, content, *, user=None, **fields):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    client = create_client(user or RequesterFactory())
    return client.post(path, {"file": file, **fields}, format="multipart")


def download_image(url):
    return Image.open(io.BytesIO(create_client().get(url).getvalue()))
