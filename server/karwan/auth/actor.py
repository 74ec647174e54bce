from dataclasses import dataclass
from uuid import UUID

from karwan.errors import ForbiddenError
from karwan.rules import PERMISSIONS, Language, Permission, Role


@dataclass(frozen=True)
class Actor:
    """The user on whose behalf a service runs."""

    id: UUID
    name: str
    role: Role
    branch_id: UUID | None
    language: Language
    session_id: UUID | None = None

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS[self.role]

    def get_branch_id(self) -> UUID:
        if self.branch_id is None:
            raise ForbiddenError(f"role {self.role} has no branch")
        return self.branch_id
