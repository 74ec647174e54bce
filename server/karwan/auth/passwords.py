"""Password hashing. A hash takes about 300 ms, so it runs off the event loop.

Digits are hashed in ASCII, because the same key types another digit on a Dari or Pashto keyboard.
"""

from functools import cache

from passlib.context import CryptContext
from starlette.concurrency import run_in_threadpool

from karwan.settings import DatabaseSettings
from karwan.text import convert_digits


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt stops at 72 bytes, which is 36 Dari letters.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(password: str, settings: DatabaseSettings) -> str:
    context = get_crypt_context(settings.bcrypt_rounds)
    return await run_in_threadpool(context.hash, convert_digits(password))


async def verify_password(
    password: str, password_hash: str | None, settings: DatabaseSettings
) -> bool:
    """Without a hash it fails in the same time, so timing does not reveal which accounts exist."""
    context = get_crypt_context(settings.bcrypt_rounds)
    return await run_in_threadpool(context.verify, convert_digits(password), password_hash)
