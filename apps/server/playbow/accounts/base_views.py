"""Base classes of the routes that require an access token."""

from typing import Any, cast

from rest_framework.generics import ListAPIView
from rest_framework.views import APIView

from playbow.accounts.models import DeviceSession, User


class UserView(APIView):
    """Exposes the caller, whom BearerAuthentication and IsAuthenticated have already verified."""

    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user


class UserListView(UserView, ListAPIView[Any]):
    """Answers GET with `get_queryset()` as `{results}`."""
