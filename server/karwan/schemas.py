"""Base classes and constrained field types of the JSON API."""

from collections.abc import Callable
from datetime import date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from karwan.dates import MAX_DATE, MIN_DATE, clamp_action_time, get_now
from karwan.rules import LIMITS
from karwan.text import normalize_phone, normalize_username, trim_text


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ResponseSchema(BaseModel):
    """Built from rows or models by snake_case name, and serialized in camelCase."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


def parse_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "not a valid phone number")
    return phone


def prepare_text(normalize: Callable[[str], str]) -> BeforeValidator:
    """Apply `normalize` to a string before its constraints are checked."""
    return BeforeValidator(lambda value: normalize(value) if isinstance(value, str) else value)


def default_to_now(value: object) -> object:
    return get_now() if value is None else value


def limit_length(min_length: int, max_length: int) -> StringConstraints:
    """Trim a string and bound its length. Pydantic then also rejects lone surrogates."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store U+0000 in text.
WITHOUT_NUL = AfterValidator(reject_nul)
TRIMMED = prepare_text(trim_text)

Name = Annotated[str, limit_length(1, LIMITS.name_length), WITHOUT_NUL, TRIMMED]
Note = Annotated[str, limit_length(0, LIMITS.note_length), WITHOUT_NUL, TRIMMED]
RequiredNote = Annotated[str, limit_length(1, LIMITS.note_length), WITHOUT_NUL, TRIMMED]
Phone = Annotated[str, limit_length(1, 40), AfterValidator(parse_phone)]
# A username starts with a letter, so it can never be read as a phone number.
Username = Annotated[
    str,
    limit_length(LIMITS.username_min_length, LIMITS.username_max_length),
    Field(pattern=r"^[a-z][a-z0-9._-]*$"),
    prepare_text(normalize_username),
]
Password = Annotated[
    str,
    Field(min_length=LIMITS.password_min_length, max_length=LIMITS.password_max_length),
    WITHOUT_NUL,
]
Amount = Annotated[int, Field(strict=True, ge=0, le=LIMITS.amount)]
PositiveAmount = Annotated[int, Field(strict=True, ge=1, le=LIMITS.amount)]
Day = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
ActionTime = Annotated[
    datetime, AwareDatetime, BeforeValidator(default_to_now), AfterValidator(clamp_action_time)
]


class QueuedRequest(RequestSchema):
    """A write that the app may have queued offline."""

    at: ActionTime = Field(
        default_factory=get_now,
        description="When the user acted; clamped to the 14 days before the server's time.",
    )
