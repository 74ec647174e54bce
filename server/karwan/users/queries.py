from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression, select

from karwan.users.models import User


def select_user_name(user_id: SQLColumnExpression[Any]) -> ScalarSelect[str]:
    """A correlated subquery for the name of the user in the column `user_id`."""
    return select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()
