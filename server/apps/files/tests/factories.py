import io

import factory
import pillow_heif
from PIL import Image

from apps.accounts.tests.factories import RequesterFactory
from apps.files.models import Upload, UploadKind

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF"


def encode_image(image=None, image_format="JPEG", **options):
    image = image or Image.new("RGB", (64, 48), "red")
    buffer = io.BytesIO()
    if image_format == "HEIF":
        pillow_heif.from_pillow(image).save(buffer, **options)
    else:
        image.save(buffer, image_format, **options)
    return buffer.getvalue()


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    owner = factory.SubFactory(RequesterFactory)
    kind = UploadKind.PHOTO
    file = factory.django.FileField(filename="photo.jpg", data=encode_image())
    thumbnail = factory.django.FileField(filename="thumbnail.jpg", data=encode_image())


class DocumentFactory(PhotoFactory):
    kind = UploadKind.DOCUMENT
    file = factory.django.FileField(filename="document.pdf", data=PDF_CONTENT)
    thumbnail = ""
