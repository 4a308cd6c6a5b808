from collections.abc import Callable
from typing import ParamSpec

from django.db import transaction

Parameters = ParamSpec("Parameters")


def call_on_commit(
    function: Callable[Parameters, object], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Call `function` after the current transaction commits.

    An exception, such as a Redis outage, is logged and does not fail the committed request.
    """

    # Django logs a failed callback's __qualname__, which functools.partial lacks.
    def call_function() -> None:
        function(*args, **kwargs)

    transaction.on_commit(call_function, robust=True)
