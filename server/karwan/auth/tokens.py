import time
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

from jose import JWTError, jwk, jwt
from jose.backends.base import Key
from pydantic import SecretStr

from karwan.auth.models import AuthSession
from karwan.dates import get_now
from karwan.errors import AuthenticationError, ErrorCode
from karwan.settings import Settings

ALGORITHM = "HS256"
SIGNATURE_CACHE_SIZE = 4096

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    generation: int
    expiry_timestamp: int


@lru_cache
def build_key(secret_key: SecretStr) -> Key:
    return jwk.construct(secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, auth_session: AuthSession, token_type: TokenType) -> str:
    access_expiry = get_now() + timedelta(seconds=settings.access_token_seconds)
    claims = {
        "type": token_type,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
        "exp": access_expiry if token_type == "access" else auth_session.expires_at,
    }
    return jwt.encode(claims, build_key(settings.secret_key), ALGORITHM)


# A phone sends the same access token for minutes, and its signature needs checking only once.
@lru_cache(maxsize=SIGNATURE_CACHE_SIZE)
def verify_signature(token: str, secret_key: str) -> Mapping[str, Any]:
    return jwt.decode(token, secret_key, [ALGORITHM], options={"verify_exp": False})


def decode_token(settings: Settings, token: str, token_type: TokenType) -> TokenClaims:
    message = f"the {token_type} token is invalid or expired"
    try:
        claims = verify_signature(token, settings.secret_key.get_secret_value())
    except JWTError as error:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, message) from error
    if claims["type"] != token_type or claims["exp"] < int(time.time()):
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, message)
    return TokenClaims(UUID(claims["sid"]), claims["generation"], claims["exp"])
