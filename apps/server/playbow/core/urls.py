from django.urls import path

from playbow.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("health/scheduler", views.SchedulerHealthView.as_view()),
]
