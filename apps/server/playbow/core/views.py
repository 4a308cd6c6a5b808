from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from playbow.core.errors import ServiceUnavailableError
from playbow.core.health import is_scheduler_running


class PublicView(APIView):
    """Base class of the routes that need no access token."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF turns a 401 into a 403.
        return "Bearer"


class HealthSerializer(serializers.Serializer[Any]):
    is_scheduler_running = serializers.BooleanField()


class HealthView(PublicView):
    """Answers 200 while this process can serve requests."""

    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        return Response(HealthSerializer({"is_scheduler_running": is_scheduler_running()}).data)


class SchedulerHealthView(PublicView):
    """Answers 503 while safety alerts would be late."""

    @extend_schema(responses={200: None})
    def get(self, request: Request) -> Response:
        if not is_scheduler_running():
            raise ServiceUnavailableError("The scheduler or the safety worker has stalled.")
        return Response()
