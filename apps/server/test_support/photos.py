import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from test_support.clients import create_client


def encode_image(size=(64, 48), mode="RGB", image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(user, content):
    file = SimpleUploadedFile("photo.jpg", content)
    return create_client(user).post("/media", {"file": file}, format="multipart")


def upload_photo(user):
    return post_photo(user, encode_image()).json()["photoUrl"]
