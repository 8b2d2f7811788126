"""A JSON body that many requests share, so that it is compressed and hashed once."""

import gzip
import hashlib

from flask import Response, request

NOT_MODIFIED_RESPONSE = {304: "`If-None-Match` holds the current ETag"}


class CompressedBody:
    def __init__(self, json_bytes: bytes) -> None:
        self._gzip_bytes = gzip.compress(json_bytes, compresslevel=6)
        # The ETag depends on the body alone, so an edit of other content leaves it valid.
        self._etag = hashlib.sha256(json_bytes).hexdigest()[:32]

    def build_response(self) -> Response:
        # The ETag is weak because both encodings share it.
        headers = {
            "ETag": f'W/"{self._etag}"',
            "Cache-Control": "private, no-cache",
            "Vary": "Accept-Encoding",
        }
        if request.if_none_match.contains_weak(self._etag):
            return Response(status=304, headers=headers)
        if request.accept_encodings["gzip"]:
            headers["Content-Encoding"] = "gzip"
            return Response(self._gzip_bytes, headers=headers, content_type="application/json")
        return Response(gzip.decompress(self._gzip_bytes), headers=headers, content_type="application/json")
