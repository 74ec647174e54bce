"""Password hashing. A hash takes about 300 ms, so it runs off the event loop."""

from passlib.hash import bcrypt_sha256
from starlette.concurrency import run_in_threadpool

from karwan.settings import DatabaseSettings


async def hash_password(password: str, settings: DatabaseSettings) -> str:
    # Plain bcrypt stops at 72 bytes, which is 36 Dari letters.
    hasher = bcrypt_sha256.using(rounds=settings.bcrypt_rounds)
    return await run_in_threadpool(hasher.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    return await run_in_threadpool(bcrypt_sha256.verify, password, password_hash)
