from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse
from starlette.exceptions import HTTPException
from structlog.contextvars import get_contextvars

from karwan.errors import ApiError, ErrorCode, FieldCode, FieldError, RuleError
from karwan.schemas import ResponseSchema
from karwan.shipments.schemas import ShipmentDetailResponse

# Pydantic error type -> field code, and the key of the limit in the error's context.
FIELD_CODES: dict[str, tuple[FieldCode, str]] = {
    "missing": (FieldCode.REQUIRED, ""),
    "string_too_long": (FieldCode.TOO_LONG, "max_length"),
    "too_long": (FieldCode.TOO_LONG, "max_length"),
    "string_too_short": (FieldCode.TOO_SHORT, "min_length"),
    "too_short": (FieldCode.TOO_SHORT, "min_length"),
    "greater_than": (FieldCode.TOO_SMALL, "gt"),
    "greater_than_equal": (FieldCode.TOO_SMALL, "ge"),
    "less_than_equal": (FieldCode.TOO_LARGE, "le"),
    "invalid_phone": (FieldCode.INVALID_PHONE, ""),
}


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    fields: dict[str, FieldError] | None = None
    current: ShipmentDetailResponse | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error).model_dump(mode="json")
    return JSONResponse(body, error.status_code, error.headers)


def convert_field_error(detail: Mapping[str, Any]) -> FieldError:
    code, limit_key = FIELD_CODES.get(detail["type"], (FieldCode.INVALID, ""))
    limit = detail.get("ctx", {}).get(limit_key)
    if code is FieldCode.TOO_SHORT and limit == 1:
        return FieldError(FieldCode.REQUIRED)
    return FieldError(code, limit if isinstance(limit, int | float) else None)


def convert_validation_error(error: RequestValidationError) -> RuleError:
    fields: dict[str, FieldError] = {}
    messages: list[str] = []
    for detail in error.errors():
        source, *path = detail["loc"]
        field = path[0] if path and isinstance(path[0], str) else source
        if field not in fields:
            fields[field] = convert_field_error(detail)
            messages.append(f"{field}: {detail['msg']}")
    return RuleError(ErrorCode.VALIDATION_FAILED, "; ".join(messages), fields=fields)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads a body in a 400.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        if error.status_code == 400:
            return build_error_response(RuleError(ErrorCode.VALIDATION_FAILED, error.detail))
        body = ErrorResponse(code=ErrorCode.NOT_FOUND, message=error.detail)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> PlainTextResponse:
        # Starlette sends this response outside RequestLogMiddleware, then raises `error` again.
        headers = {"X-Request-Id": get_contextvars()["request_id"]}
        return PlainTextResponse("Internal Server Error", 500, headers)
