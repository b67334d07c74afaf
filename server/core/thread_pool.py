"""Runs Django's synchronous views on a fixed pool of threads inside an ASGI process.

Django's own ASGI handler starts a thread, and so opens a MySQL connection, for every request.
Long-lived threads reuse their connections and bound the number of them.
"""

import asyncio
from collections.abc import Coroutine
from contextvars import ContextVar
from typing import Any

from a2wsgi import WSGIMiddleware
from a2wsgi.asgi_typing import Receive, Scope, Send

server_loop: ContextVar[asyncio.AbstractEventLoop | None] = ContextVar("server_loop", default=None)


class ThreadPoolApplication(WSGIMiddleware):
    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        server_loop.set(asyncio.get_running_loop())
        await super().__call__(scope, receive, send)


def run_coroutine(coroutine: Coroutine[Any, Any, None]) -> None:
    """Runs `coroutine` to completion. In a view it uses the server's event loop, which owns the
    channel layer's connections; elsewhere, such as in a management command, a new one."""
    loop = server_loop.get()
    if loop is None:
        asyncio.run(coroutine)
    else:
        asyncio.run_coroutine_threadsafe(coroutine, loop).result()
