from io import BytesIO

from PIL import Image


def create_image_bytes(size=(40, 30), image_format="JPEG", mode="RGB", color="tan", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_file(client, content, purpose="public"):
    files = {"file": ("dog.jpg", content, "image/jpeg")}
    return client.post("/media", files=files, data={"purpose": purpose})


def upload_photo(client, purpose="public"):
    """Upload a small JPEG as the user of `client`, and return its URL."""
    response = post_file(client, create_image_bytes(), purpose)
    assert response.status_code == 201, response.text
    return response.json()["url"]
