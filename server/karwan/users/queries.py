from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select

from karwan.users.models import User


def select_user_name(user_id: SQLColumnExpression[Any]) -> ScalarSelect[str]:
    """A correlated subquery for the name of the user in the column `user_id`."""
    return select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()


def match_staff(branch_id: UUID | None) -> ColumnElement[bool]:
    """The users of `branch_id`, or of every branch when it is None."""
    return User.branch_id == branch_id if branch_id else User.branch_id.is_not(None)
