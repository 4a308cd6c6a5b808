"""Rendering of the web pages whose URL is their only credential."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_private_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], status: int = 200
) -> HttpResponse:
    """Render a page that is not indexed, not cached, and not named in a Referer header."""
    response = render(request, template_name, context, status=status)
    response["X-Robots-Tag"] = "noindex, nofollow"
    response["Cache-Control"] = "no-store"
    response["Referrer-Policy"] = "no-referrer"
    return response


def render_expired_link(request: HttpRequest) -> HttpResponse:
    return render_private_page(request, "core/expired_link.html", {}, status=404)
