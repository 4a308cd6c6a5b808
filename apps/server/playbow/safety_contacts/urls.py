from django.urls import path

from playbow.safety_contacts import pages, views

urlpatterns = [
    path("safety-contacts", views.SafetyContactListView.as_view()),
    path("safety-contacts/<uuid:id>", views.SafetyContactDetailView.as_view()),
    path("safety-contacts/candidates", views.CandidateListView.as_view()),
    path("watched-owners", views.WatchedOwnerListView.as_view()),
    path("watched-owners/<uuid:id>", views.WatchedOwnerDetailView.as_view()),
    path("email-contacts", views.EmailContactListView.as_view()),
    path("email-contacts/<uuid:id>", views.EmailContactDetailView.as_view()),
    path("links/contact/<slug:token>", pages.render_contact_page, name="email-contact-page"),
]
