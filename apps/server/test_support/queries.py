from django.db import connection
from django.test.utils import CaptureQueriesContext

from test_support.clients import create_client


def count_request_queries(user, path):
    client = create_client(user)
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)
