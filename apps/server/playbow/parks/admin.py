from django.contrib import admin
from django.http import HttpRequest

from playbow.parks.models import Park


@admin.register(Park)
class ParkAdmin(admin.ModelAdmin[Park]):
    fields = ["name", "lat", "lng", "is_fenced", "is_hidden"]
    list_display = ["name", "lat", "lng", "is_fenced", "is_hidden"]
    list_filter = ["is_fenced", "is_hidden"]
    ordering = ["name"]
    search_fields = ["name", "^lat", "^lng"]
    search_help_text = "Search by name, or by the start of the coordinates, such as 47.6 -122.3."

    def has_delete_permission(self, request: HttpRequest, obj: Park | None = None) -> bool:
        """Parks are hidden instead, because the next import would restore a deleted one."""
        return False
