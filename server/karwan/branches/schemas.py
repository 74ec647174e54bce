from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from karwan.rules import Language
from karwan.schemas import Name, Phone, RequestSchema, ResponseSchema


class BranchTranslation(BaseModel):
    name: Name
    city: Name


class BranchCreate(RequestSchema):
    code: Annotated[str, Field(pattern=r"^[A-Z]{2,5}$")]
    name: Name
    city: Name
    phone: Phone | None = None
    translations: dict[Language, BranchTranslation] = Field(default_factory=dict)


class BranchResponse(ResponseSchema):
    id: UUID
    code: str
    name: str
    city: str
    phone: str | None
    translations: dict[Language, BranchTranslation]
