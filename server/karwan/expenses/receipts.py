"""Receipt photos on disk. A file is never overwritten or removed: audit rows name it."""

import asyncio
import os
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from PIL import Image

from karwan.errors import ErrorCode, NotFoundError, PayloadTooLargeError, RuleError
from karwan.rules import LIMITS

MEDIA_TYPES = {".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp"}
# Pillow reports a JPEG with an embedded depth or gain map, as phones write them, as MPO.
SUFFIXES_BY_FORMAT = {"JPEG": ".jpg", "MPO": ".jpg", "PNG": ".png", "WEBP": ".webp"}


def detect_suffix(content: bytes) -> str:
    """Identify the image by its bytes; the client's file name and media type are ignored."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"]) as image:
            image.verify()
            return SUFFIXES_BY_FORMAT[str(image.format)]
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        message = "file is not a valid JPEG, PNG or WebP image"
        raise RuleError(ErrorCode.UNSUPPORTED_IMAGE, message) from error


async def save_receipt(upload_directory: Path, upload: UploadFile) -> str:
    """Validate and store the photo, and return its new file name."""
    content = await upload.read(LIMITS.photo_bytes + 1)
    if len(content) > LIMITS.photo_bytes:
        raise PayloadTooLargeError("file", LIMITS.photo_bytes)
    file_name = uuid4().hex + await asyncio.to_thread(detect_suffix, content)
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(upload_directory / file_name, "wb") as file:
        await file.write(content)
        # The phone deletes its copy once the upload is acknowledged.
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    return file_name


async def read_receipt(upload_directory: Path, file_name: str) -> tuple[bytes, str]:
    """Return the photo and its media type."""
    path = upload_directory / file_name
    try:
        async with aiofiles.open(path, "rb") as file:
            return await file.read(), MEDIA_TYPES[path.suffix]
    except FileNotFoundError as error:
        raise NotFoundError("receipt file") from error
