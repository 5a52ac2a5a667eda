"""Password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

HASH_WORKER_COUNT = 2

# bcrypt_sha256 hashes the whole password. Plain bcrypt stops at 72 bytes (36 Arabic letters).
crypt_context = CryptContext(schemes=["bcrypt_sha256"])
_executor = ThreadPoolExecutor(HASH_WORKER_COUNT, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return str(await loop.run_in_executor(_executor, crypt_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None returns False after the same delay as a real check."""
    loop = asyncio.get_running_loop()
    return bool(
        await loop.run_in_executor(_executor, crypt_context.verify, password, password_hash)
    )
