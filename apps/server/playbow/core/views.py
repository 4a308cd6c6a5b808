from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """Base class of the routes that need no access token."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF turns a 401 into a 403.
        return "Bearer"


class HealthView(PublicView):
    @extend_schema(responses={200: None})
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        return Response()
