import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler

from playbow.accounts.sockets import SocketGateway
from playbow.chat.sockets import handle_chat_send
from playbow.core.concurrency import ConcurrencyLimiter


def create_router(django_application: ASGIHandler) -> ProtocolTypeRouter:
    gateway = SocketGateway(handlers={"chat:send": handle_chat_send})
    return ProtocolTypeRouter(
        {
            "http": ConcurrencyLimiter(django_application, limit=settings.HTTP_CONCURRENCY),
            "websocket": socketio.ASGIApp(gateway.server),
        }
    )
