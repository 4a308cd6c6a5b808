"""Limits on concurrent work within one ASGI process."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Any, ParamSpec, TypeVar

from channels.db import DatabaseSyncToAsync
from django.conf import settings

AsgiMessage = Mapping[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[AsgiMessage], Awaitable[None]]
AsgiApplication = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]
Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

CONTENDED_HTTP_CONCURRENCY = 2

socket_executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")
pending_socket_calls: set[asyncio.Task[Any]] = set()


async def run_in_socket_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run ORM code on a dedicated executor, so that one slow query does not stall every socket."""
    wrapper = DatabaseSyncToAsync(function, thread_sensitive=False, executor=socket_executor)
    call = asyncio.create_task(wrapper(*args, **kwargs))
    pending_socket_calls.add(call)
    call.add_done_callback(pending_socket_calls.discard)
    return await call


class ConcurrencyLimiter:
    """ASGI middleware that runs at most `limit` HTTP requests at a time.

    Django starts one thread per request. Without a limit, those threads starve the event loop
    that delivers socket events. They also share the GIL with the socket threads, so a lower limit
    applies to the requests that start while a socket call is pending.
    """

    def __init__(self, application: AsgiApplication, *, limit: int) -> None:
        self.application = application
        self.semaphore = asyncio.Semaphore(limit)
        self.contended_semaphore = asyncio.Semaphore(CONTENDED_HTTP_CONCURRENCY)

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        async with self.semaphore, self.get_contention_limit():
            await self.application(scope, receive, send)

    def get_contention_limit(self) -> AbstractAsyncContextManager[None]:
        return self.contended_semaphore if pending_socket_calls else nullcontext()
