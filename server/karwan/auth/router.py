from fastapi import Request

from karwan.auth import service
from karwan.auth.dependencies import CurrentUser
from karwan.auth.rate_limit import get_client_address
from karwan.auth.schemas import (
    LoginRequest,
    LogoutRequest,
    PasswordChangeRequest,
    ProfileUpdate,
    RefreshRequest,
    TokenResponse,
)
from karwan.database import Session
from karwan.idempotency.service import IDEMPOTENT
from karwan.routing import create_router, describe_errors
from karwan.settings import AppSettings
from karwan.users.models import User
from karwan.users.schemas import UserResponse
from karwan.users.service import record_user_change

router = create_router("auth")


@router.post("/auth/login", responses=describe_errors(429))
async def sign_in(
    session: Session, settings: AppSettings, body: LoginRequest, request: Request
) -> TokenResponse:
    return await service.sign_in(session, settings, body, get_client_address(request))


@router.post("/auth/refresh")
async def refresh_tokens(
    session: Session, settings: AppSettings, body: RefreshRequest
) -> TokenResponse:
    return await service.refresh_tokens(session, settings, body)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: Session, settings: AppSettings, body: LogoutRequest) -> None:
    await service.sign_out(session, settings, body.refresh_token)


@router.post(
    "/auth/password", status_code=204, dependencies=[IDEMPOTENT], responses=describe_errors(429)
)
async def change_password(
    session: Session, settings: AppSettings, actor: CurrentUser, body: PasswordChangeRequest
) -> None:
    """Change the password and sign out the user's other devices."""
    await service.change_password(session, settings, actor, body)


@router.get("/me")
async def get_profile(session: Session, actor: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(await session.get_one(User, actor.id))


@router.patch("/me", dependencies=[IDEMPOTENT])
async def update_profile(session: Session, actor: CurrentUser, body: ProfileUpdate) -> UserResponse:
    user = await session.get_one(User, actor.id)
    user.language = body.language
    record_user_change(session, user)
    return UserResponse.model_validate(user)
