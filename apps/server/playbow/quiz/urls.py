from django.urls import path

from playbow.quiz import views

urlpatterns = [
    path("quiz", views.QuizView.as_view()),
    path("dogs/<uuid:id>/quiz", views.DogQuizView.as_view()),
]
