from django.urls import path

from playbow.live_sessions import views

urlpatterns = [
    path("parks", views.ParkListView.as_view()),
    path("live-sessions", views.LiveSessionListView.as_view()),
    path("live-sessions/<uuid:id>", views.LiveSessionDetailView.as_view()),
]
