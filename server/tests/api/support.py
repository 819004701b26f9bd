from io import BytesIO
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from django.utils import timezone
from PIL import Image

from scans import image_store
from scans.models import Scan
from scans.uploads import normalize_upload
from tests.photos import BITE_PHOTO
from topology.api_client import build_scan_fields


def build_form(photo=BITE_PHOTO, **overrides):
    """An override of None omits the field."""
    form = {"image": SimpleUploadedFile("photo.jpg", photo), **build_scan_fields(**overrides)}
    return {name: value for name, value in form.items() if value is not None}


def post_scan(photo=BITE_PHOTO, client=None, **overrides):
    return (client or Client()).post("/v1/scans", build_form(photo, **overrides))


def delete_scan(scan_id):
    return Client().delete(f"/v1/scans/{scan_id}")


def get_error(response):
    """Returns the status, code and field of a response that has exactly one error."""
    [error] = response.json()["errors"]
    return response.status_code, error["code"], error["field"]


def run_before_call(callback, owner, function_name):
    """Returns a patch that calls `callback` before each call of the named function."""
    function = getattr(owner, function_name)

    def call_both(*arguments):
        callback()
        return function(*arguments)

    return patch.object(owner, function_name, call_both)


def create_stored_scan(age):
    scan = Scan.objects.create(
        id=uuid4(),
        created_at=timezone.now() - age,
        customer_id=uuid4(),
        body_site="arm",
        hours_since_noticed=3,
        symptoms=["fever"],
    )
    image_store.save_image(scan.id, BITE_PHOTO)
    return scan


def list_stored_images():
    return list(Path(image_store.get_storage().location).rglob("*.jpg"))


def open_bite_image():
    return Image.open(BytesIO(BITE_PHOTO))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **{"quality": 95, **options})
    return output.getvalue()


def open_normalized(upload):
    return Image.open(BytesIO(normalize_upload(upload)))
