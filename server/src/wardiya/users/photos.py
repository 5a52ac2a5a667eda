"""Account photos: one JPEG file per user."""

import asyncio
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles.os
from PIL import Image, ImageOps

from wardiya.core.errors import InvalidFieldError, TooLargeError
from wardiya.core.settings import Settings
from wardiya.users.models import User

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXEL_COUNT = 25_000_000
PHOTO_SIZE_PX = (512, 512)
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")


def get_photo_path(settings: Settings, user_id: UUID) -> Path:
    return settings.upload_directory / "photos" / f"{user_id}.jpg"


def _build_size_error(message: str) -> TooLargeError:
    return TooLargeError("photo_too_large", message, {"maxBytes": MAX_PHOTO_BYTES})


def _encode_photo(content: bytes) -> bytes:
    """Return an upright, square JPEG. Only pixels are copied, so no metadata survives."""
    try:
        with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as source:
            source.draft("RGB", PHOTO_SIZE_PX)
            if source.width * source.height > MAX_PHOTO_PIXEL_COUNT:
                raise Image.DecompressionBombError
            square = ImageOps.fit(ImageOps.exif_transpose(source).convert("RGBA"), PHOTO_SIZE_PX)
    except Image.DecompressionBombError:
        raise _build_size_error(f"file has more than {MAX_PHOTO_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError):
        message = f"file is not a valid image in one of formats={PHOTO_FORMATS}"
        raise InvalidFieldError("file", "invalid_image", message) from None
    photo = Image.new("RGB", PHOTO_SIZE_PX, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


async def save_photo(settings: Settings, user: User, content: bytes) -> None:
    """The caller holds the lock on the row of `user`, which serializes writes to the file."""
    if len(content) > MAX_PHOTO_BYTES:
        raise _build_size_error(f"file is larger than {MAX_PHOTO_BYTES} bytes")
    photo = await asyncio.to_thread(_encode_photo, content)
    path = get_photo_path(settings, user.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(photo)
    # The version changes the address, so that phones do not show a cached earlier photo.
    user.photo_url = f"/users/{user.id}/photo?version={uuid4().hex[:8]}"


async def delete_photo(settings: Settings, user: User) -> None:
    await asyncio.to_thread(get_photo_path(settings, user.id).unlink, missing_ok=True)
    user.photo_url = None
