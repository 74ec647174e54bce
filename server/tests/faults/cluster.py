"""A PostgreSQL cluster that a test may crash. It shares nothing with DATABASE_URL's server."""

import os
import pwd
import random
import secrets
import shutil
import socket
import subprocess
from contextlib import suppress
from pathlib import Path

from tests.network import HOST

UNPRIVILEGED_USER = "nobody"
# Below the ephemeral range, so the kernel gives no other socket the port of a stopped cluster.
PORT_RANGE = range(20_000, 32_000)


def find_free_port() -> int:
    for port in random.sample(PORT_RANGE, 100):
        with suppress(OSError), socket.create_server((HOST, port)):
            return port
    raise RuntimeError(f"no free port in {PORT_RANGE}")


def find_program_directory() -> Path:
    """Debian keeps the server programs off PATH, in the directory that pg_config reports."""
    if initdb := shutil.which("initdb"):
        return Path(initdb).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class Cluster:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.port = find_free_port()
        self.password = secrets.token_hex(16)
        self.url = f"postgresql://karwan:{self.password}@{HOST}:{self.port}/postgres"
        self.credentials = {}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            account = pwd.getpwnam(UNPRIVILEGED_USER)
            os.chown(directory, account.pw_uid, account.pw_gid)
            self.credentials = {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}

    def run_program(self, name: str, *arguments: str) -> None:
        command = [find_program_directory() / name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, check=True, **self.credentials)

    def initialize(self) -> None:
        password_file = self.directory / "password"
        password_file.write_text(self.password)
        password_file.chmod(0o644)
        options = ["--username=karwan", "--auth=scram-sha-256", "--pwfile=password"]
        self.run_program("initdb", *options, "--encoding=UTF8", "--no-locale", "--no-sync")

    def start(self) -> None:
        options = f"-h {HOST} -p {self.port} -c unix_socket_directories=''"
        self.run_program("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")

    def stop(self, mode: str) -> None:
        """The `immediate` mode is a crash: the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--wait", f"--mode={mode}")
