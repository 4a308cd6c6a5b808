from django.urls import include, path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [*production_urlpatterns, path("dev/apple/", include("dev.fake_apple"))]
