from collections.abc import Iterator
from contextlib import contextmanager


class ParkFileError(Exception):
    """A file cannot be imported. The message names the cause."""


@contextmanager
def prefix_errors(location: str) -> Iterator[None]:
    """Prefix a `ParkFileError` raised inside the block with `location`, such as "row 3"."""
    try:
        yield
    except ParkFileError as error:
        raise ParkFileError(f"{location}: {error}") from error
