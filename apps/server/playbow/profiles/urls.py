from django.urls import path

from playbow.profiles import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("me/location", views.LocationView.as_view()),
    path("me/filter", views.FilterView.as_view()),
    path("dogs", views.DogCreateView.as_view()),
    path("dogs/<uuid:id>", views.DogDetailView.as_view()),
]
