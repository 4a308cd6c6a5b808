"""Starts and stops the child processes of a test deployment."""

import contextlib
import os
import signal
import socket
import subprocess
import time

from django.conf import settings

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def find_free_ports(count):
    with contextlib.ExitStack() as exit_stack:
        listeners = [
            exit_stack.enter_context(socket.create_server((LOOPBACK_HOST, 0))) for _ in range(count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} stayed falsy for {TIMEOUT_SECONDS} s.")
        time.sleep(0.02)
    return value


def wait_for_port(port):
    def is_listening():
        with socket.socket() as client:
            return client.connect_ex((LOOPBACK_HOST, port)) == 0

    wait_until(is_listening)


def read_procfile():
    """Return the Procfile's commands by process name."""
    lines = (settings.BASE_DIR / "Procfile").read_text().splitlines()
    return dict(line.split(": ", 1) for line in lines)


def run_command(command, environment):
    return subprocess.run(
        command, shell=True, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


@contextlib.contextmanager
def run_in_background(command, environment, log_path):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            command,
            shell=True,
            cwd=settings.BASE_DIR,
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
