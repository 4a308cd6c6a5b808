import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler

from playbow.accounts.sockets import SocketGateway
from playbow.chat.sockets import handle_chat_send
from playbow.core.concurrency import ConcurrencyLimiter
from playbow.core.connection_pool import start_pool_checks
from playbow.group_sessions.sockets import mark_member_offline, mark_member_online
from playbow.meetups.sockets import replay_unread_alerts


def create_router(django_application: ASGIHandler) -> ProtocolTypeRouter:
    start_pool_checks()
    gateway = SocketGateway(
        handlers={"chat:send": handle_chat_send},
        connect_hooks=[replay_unread_alerts, mark_member_online],
        disconnect_hooks=[mark_member_offline],
    )
    return ProtocolTypeRouter(
        {
            "http": ConcurrencyLimiter(django_application, limit=settings.HTTP_CONCURRENCY),
            "websocket": socketio.ASGIApp(gateway.server),
        }
    )
