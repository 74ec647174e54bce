import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from karwan.settings import Settings
from tests.network import HOST

COMMAND = [sys.executable, "-m", "uvicorn", "--factory", "karwan.main:create_app"]


@dataclass(frozen=True)
class Worker:
    address: str
    process: subprocess.Popen[bytes]


@contextmanager
def run_worker(settings: Settings, **environment: str) -> Iterator[Worker]:
    """Run one API process. Its port queues connections while the process starts."""
    variables = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "LOG_LEVEL": "ERROR",
        **environment,
    }
    with socket.create_server((HOST, 0)) as listener:
        address = f"{HOST}:{listener.getsockname()[1]}"
        command = [*COMMAND, f"--fd={listener.fileno()}", "--log-level=warning"]
        process = subprocess.Popen(command, env=variables, pass_fds=[listener.fileno()])
    try:
        yield Worker(address, process)
    finally:
        process.kill()
        process.wait()
