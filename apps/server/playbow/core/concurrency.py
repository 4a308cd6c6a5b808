"""Limits on concurrent work within one ASGI process."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from typing import Any, ParamSpec, TypeVar

from channels.db import DatabaseSyncToAsync
from django.conf import settings

AsgiMessage = Mapping[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[AsgiMessage], Awaitable[None]]
AsgiApplication = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]
Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

socket_executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")


async def run_in_socket_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run ORM code on a dedicated executor, so that one slow query does not stall every socket."""
    wrapper = DatabaseSyncToAsync(function, thread_sensitive=False, executor=socket_executor)
    return await wrapper(*args, **kwargs)


class ConcurrencyLimiter:
    """ASGI middleware that runs at most `limit` HTTP requests at a time.

    Django starts one thread per request. Without a limit, those threads starve the event loop
    that delivers socket events.
    """

    def __init__(self, application: AsgiApplication, *, limit: int) -> None:
        self.application = application
        self.semaphore = asyncio.Semaphore(limit)

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        async with self.semaphore:
            await self.application(scope, receive, send)
