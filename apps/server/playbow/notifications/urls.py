from django.urls import path

from playbow.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/summary", views.NotificationSummaryView.as_view()),
    path("notifications/read", views.NotificationReadView.as_view()),
    path("me/notification-settings", views.NotificationSettingsView.as_view()),
    path("push-tokens", views.PushTokenView.as_view()),
]
