"""Sync pages are most of a phone's traffic, so they get stronger gzip than the middleware's."""

import asyncio
import zlib

from fastapi import Request, Response
from pydantic_core import to_json

from karwan.sync.schemas import SyncPage

# Smaller pages, such as an empty pull, are left to the middleware.
MIN_PAGE_BYTES = 16 * 1024
# Adding 16 selects the gzip container.
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


def compress_json(content: bytes) -> bytes:
    # Z_FILTERED drops the short matches between random ids, which cost more than their literals.
    compressor = zlib.compressobj(
        zlib.Z_BEST_COMPRESSION, wbits=GZIP_WINDOW_BITS, strategy=zlib.Z_FILTERED
    )
    return compressor.compress(content) + compressor.flush()


async def build_compressed_response(request: Request, page: SyncPage) -> Response:
    content = to_json(page)
    headers = {}
    if len(content) >= MIN_PAGE_BYTES and "gzip" in request.headers.get("Accept-Encoding", ""):
        content = await asyncio.to_thread(compress_json, content)
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(content, headers=headers, media_type="application/json")
