"""Typed errors that services raise. `error_handlers` turns them into responses."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import ClassVar

from pydantic import BaseModel


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    ACCOUNT_INACTIVE = auto()
    INVALID_TOKEN = auto()
    RATE_LIMITED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    VERSION_CONFLICT = auto()
    VALIDATION_FAILED = auto()
    PAYLOAD_TOO_LARGE = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    DUPLICATE_ID = auto()
    INVALID_TRANSITION = auto()
    ORIGIN_ONLY = auto()
    DESTINATION_ONLY = auto()
    NOTE_REQUIRED = auto()
    ASSIGNEE_REQUIRED = auto()
    INVALID_ASSIGNEE = auto()
    PAYMENT_DUE = auto()
    NOT_EDITABLE = auto()
    CHARGES_LOCKED = auto()
    IN_OTHER_BATCH = auto()
    WRONG_DESTINATION = auto()
    NOT_IN_BATCH = auto()
    BATCH_NOT_OPEN = auto()
    BATCH_NOT_DISPATCHED = auto()
    BATCH_EMPTY = auto()
    INVALID_RETURN_STATE = auto()
    PAYMENT_EXCEEDS_DUE = auto()
    SHIPMENT_CLOSED = auto()
    REFERENCE_REQUIRED = auto()
    PAYMENT_ALREADY_VOIDED = auto()
    PAYMENT_NOT_VOIDABLE = auto()
    INSUFFICIENT_BALANCE = auto()
    INVALID_PAYOUT_STATE = auto()
    FUTURE_DATE = auto()
    EXPENSE_LOCKED = auto()
    UNSUPPORTED_IMAGE = auto()
    PAYMENT_ALREADY_HANDED_OVER = auto()
    DRIVER_HAS_ASSIGNMENTS = auto()
    USERNAME_TAKEN = auto()
    PHONE_TAKEN = auto()
    WRONG_PASSWORD = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldCode(StrEnum):
    REQUIRED = auto()
    TOO_LONG = auto()
    TOO_SHORT = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    INVALID_PHONE = auto()
    INVALID = auto()


@dataclass(frozen=True)
class FieldError:
    code: FieldCode
    limit: int | float | None = None


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(
        self, code: ErrorCode, message: str, *, fields: dict[str, FieldError] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.current: BaseModel | None = None
        self.headers: dict[str, str] = {}


class AuthenticationError(ApiError):
    status_code = 401

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.FORBIDDEN, message)


class NotFoundError(ApiError):
    """The record is absent or belongs to another branch; the response does not say which."""

    status_code = 404

    def __init__(self, record_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_name} not found")


class VersionConflictError(ApiError):
    status_code = 409

    def __init__(self, version: int, current: BaseModel) -> None:
        super().__init__(ErrorCode.VERSION_CONFLICT, f"version {version} is not the current one")
        self.current = current


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, field: str, max_bytes: int) -> None:
        super().__init__(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"{field} exceeds {max_bytes} bytes",
            fields={field: FieldError(FieldCode.TOO_LARGE, max_bytes)},
        )


class RuleError(ApiError):
    """A business rule refuses the request."""

    status_code = 422


class InvalidFieldError(RuleError):
    def __init__(
        self,
        field: str,
        message: str,
        code: FieldCode = FieldCode.INVALID,
        limit: int | None = None,
    ) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED, message, fields={field: FieldError(code, limit)}
        )


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"retry in {retry_after_seconds} seconds")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable; retry later")
