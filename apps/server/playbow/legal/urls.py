from django.urls import path

from playbow.legal.pages import render_legal_page

urlpatterns = [
    path("terms", render_legal_page, {"template_name": "terms"}),
    path("privacy", render_legal_page, {"template_name": "privacy"}),
    path("delete-account", render_legal_page, {"template_name": "delete_account"}),
    path("support", render_legal_page, {"template_name": "support"}),
]
