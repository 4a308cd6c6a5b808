from django.contrib.staticfiles.views import serve
from django.urls import include, path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.seed_position import get_seed_position
from dev.time_travel import TimeTravelView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/apple/", include("dev.fake_apple")),
    path("dev/seed-position", get_seed_position),
    path("dev/time-travel", TimeTravelView.as_view()),
    # In production, nginx serves the admin's static files.
    path("static/<path:path>", serve, {"insecure": True}),
]
