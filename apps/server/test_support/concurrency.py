import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(*functions):
    """Call `functions` at the same instant, each on its own connection, and return the results.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = threading.Barrier(len(functions))

    def call_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=10)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
