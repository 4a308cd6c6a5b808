from collections.abc import Iterable
from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework import pagination
from rest_framework.request import Request
from rest_framework.response import Response


class SinglePagePagination(pagination.BasePagination):
    """Wraps a list of bounded length as `{results}`."""

    def paginate_queryset(
        self, queryset: Iterable[Any], request: Request, view: object = None
    ) -> list[Any]:
        return list(queryset)

    def get_paginated_response(self, data: object) -> Response:
        return Response({"results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {"type": "object", "required": ["results"], "properties": {"results": schema}}


class CursorPagination(pagination.CursorPagination):
    """Pages an unbounded list as `{results, next}`; `next` is the following page's `cursor`."""

    page_size = 30
    ordering = "-created_at"

    def get_paginated_response(self, data: object) -> Response:
        next_url = self.get_next_link()
        cursor = parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None
        return Response({"results": data, "next": cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
