"""ASGI entry point: Django serves HTTP, and python-socketio serves websockets."""

import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# config.routing imports models, which requires the setup that get_asgi_application() performs.
from config.routing import create_router  # noqa: E402

application = create_router(django_application)
