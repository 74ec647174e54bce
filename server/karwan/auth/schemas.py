from typing import Annotated

from pydantic import Field

from karwan.rules import LIMITS, Language
from karwan.schemas import (
    WITHOUT_NUL,
    Name,
    Password,
    QueuedRequest,
    RequestSchema,
    ResponseSchema,
)
from karwan.users.schemas import UserResponse

# No minimum beyond one character: a short guess is a wrong password, not a malformed request.
TypedPassword = Annotated[
    str, Field(min_length=1, max_length=LIMITS.password_max_length), WITHOUT_NUL
]


class LoginRequest(RequestSchema):
    identifier: Name = Field(description="A username or a phone number.")
    password: TypedPassword


class LogoutRequest(RequestSchema):
    refresh_token: Annotated[str, Field(min_length=1, max_length=2048)]


class RefreshRequest(LogoutRequest):
    attempt_id: Name | None = Field(
        default=None,
        description="A random id, saved before sending. With it, a retry after a lost response "
        "succeeds; without it, the retry counts as reuse and revokes the sign-in.",
    )


class PasswordChangeRequest(RequestSchema):
    current_password: TypedPassword
    new_password: Password


class ProfileUpdate(QueuedRequest):
    language: Language


class TokenResponse(ResponseSchema):
    access_token: str
    refresh_token: str
    user: UserResponse
