"""Where the sample owners live. The browser preview reports it as the phone's position."""

from statistics import median

from django.http import HttpRequest, JsonResponse

from playbow.core.geography import Coordinates
from playbow.profiles.models import Location

SEATTLE = Coordinates(lat=47.62, lng=-122.33)


def get_seed_position(request: HttpRequest) -> JsonResponse:
    positions = list(Location.objects.values_list("lat", "lng")) or [(SEATTLE.lat, SEATTLE.lng)]
    latitudes, longitudes = zip(*positions, strict=True)
    return JsonResponse({"lat": median(latitudes), "lng": median(longitudes)})
