import queue
import threading

from django.db import connection
from psycopg_pool import ConnectionPool

from playbow.core.connection_pool import run_pool_checks

TIMEOUT_SECONDS = 60


def test_broken_idle_connection_is_replaced_without_request():
    backend_ids = queue.Queue()
    pool = ConnectionPool(
        kwargs=connection.get_connection_params(),
        min_size=1,
        open=False,
        configure=lambda pooled_connection: backend_ids.put(pooled_connection.info.backend_pid),
    )

    with pool, connection.cursor() as cursor:
        threading.Thread(target=run_pool_checks, args=[pool], daemon=True).start()
        first_backend_id = backend_ids.get(timeout=TIMEOUT_SECONDS)
        cursor.execute("SELECT pg_terminate_backend(%s)", [first_backend_id])

        assert backend_ids.get(timeout=TIMEOUT_SECONDS) != first_backend_id
