import io
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 2 * 1024 * 1024


class BoundedJSONParser(JSONParser):
    """DRF reads the request as a stream, which DATA_UPLOAD_MAX_MEMORY_SIZE does not limit."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {MAX_BODY_BYTES} bytes"
            )
        try:
            return super().parse(io.BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The request body is nested too deeply") from error
