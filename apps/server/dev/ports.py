"""Loopback ports for the servers that the benchmark and the deployment tests start."""

import socket
from contextlib import ExitStack

from dev.polling import wait_until

LOOPBACK_HOST = "127.0.0.1"


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as exit_stack:
        listeners = [
            exit_stack.enter_context(socket.create_server((LOOPBACK_HOST, 0))) for _ in range(count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def wait_for_port(port: int) -> None:
    def is_listening() -> bool:
        with socket.socket() as client:
            return client.connect_ex((LOOPBACK_HOST, port)) == 0

    wait_until(is_listening, f"a listener on port {port}")
