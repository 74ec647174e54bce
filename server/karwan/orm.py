"""The declarative base and the column types that the models share."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    func,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column


def build_enum_type(enum_class: type[enum.Enum], **options: Any) -> Enum:
    """Store an enum's values as text under a check constraint."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
        **options,
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: build_enum_type(enum.Enum),
    }


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
BranchId = Annotated[UUID, mapped_column(ForeignKey("branches.id"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
ShipmentId = Annotated[UUID, mapped_column(ForeignKey("shipments.id"))]
ServerTime = Annotated[datetime, mapped_column(server_default=func.now())]
