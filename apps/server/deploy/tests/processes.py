"""Starts and stops the child processes of a test deployment."""

import contextlib
import os
import signal
import subprocess

from django.conf import settings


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
