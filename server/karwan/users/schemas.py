from typing import Annotated
from uuid import UUID, uuid4

from pydantic import EmailStr, Field

from karwan.rules import Language, Role
from karwan.schemas import TRIMMED, Name, Password, Phone, RequestSchema, ResponseSchema, Username


class UserCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    username: Username
    phone: Phone
    role: Role
    password: Password
    email: Annotated[EmailStr, TRIMMED] | None = None
    language: Language = Language.ENGLISH


class UserResponse(ResponseSchema):
    id: UUID
    name: str
    username: str
    role: Role
    branch_id: UUID | None
    phone: str
    email: str | None
    active: bool
    language: Language
