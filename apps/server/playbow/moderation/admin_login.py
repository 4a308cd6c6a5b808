from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import APIException
from rest_framework.request import Request

from playbow.core.rate_limits import enforce_rate_limit, get_client_ip


class ThrottledLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("admin_login", get_client_ip(Request(self.request)))
            enforce_rate_limit("admin_login", self.cleaned_data.get("username"))
        except APIException as error:
            raise ValidationError(str(error.detail)) from error
        return super().clean()
