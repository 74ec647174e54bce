from collections.abc import Collection
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches.models import Branch
from karwan.branches.translations import get_branch_name
from karwan.mail.models import MailMessage
from karwan.rules import Role
from karwan.users.models import User


class MailTemplate(StrEnum):
    PAYOUT_REQUESTED = auto()
    PAYOUT_DECIDED = auto()
    DAILY_SUMMARY = auto()


async def queue_mail(
    session: AsyncSession,
    *,
    template: MailTemplate,
    branch_id: UUID,
    roles: Collection[Role],
    context: dict[str, Any],
    deduplication_key: str | None = None,
) -> None:
    """Write one message per recipient in the caller's transaction; the worker sends them.

    `branch_id` is the branch that the message is about. The recipients are the active users
    with an email address and one of `roles`: that branch's staff, or any administrator.

    `context` holds JSON values. The recipient's name and the branch's name are added here.
    - payout_requested: amount, note, actor_name
    - payout_decided: amount, state (approved, rejected or paid), note (or None), actor_name
    - daily_summary: see `karwan.jobs.daily_summary`

    A recipient gets at most one message per `deduplication_key`.
    """
    recipients = await session.execute(
        select(User.id, User.name, User.email, User.language, Branch)
        .join(Branch, Branch.id == branch_id)
        .where(
            (User.branch_id == branch_id) | User.branch_id.is_(None),
            User.role.in_(roles),
            User.active,
            User.email.is_not(None),
        )
    )
    messages = [
        {
            "recipient": email,
            "template": template,
            "language": language,
            "context": context
            | {"recipient_name": name, "branch_name": get_branch_name(branch, language)},
            "deduplication_key": deduplication_key and f"{deduplication_key}:{user_id}",
        }
        for user_id, name, email, language, branch in recipients
    ]
    if messages:
        await session.execute(insert(MailMessage).on_conflict_do_nothing(), messages)
