from playbow.core.geography import Coordinates
from playbow.parks.models import Park
from playbow.parks.selectors import get_nearest_parks
from test_support.factories import build_coordinates

ORIGIN = Coordinates(**build_coordinates(0))


def create_park(distance_km, **fields):
    return Park.objects.create(name="Elm Run", **build_coordinates(distance_km), **fields)


def test_parks_are_ordered_nearest_first():
    far_park, near_park = create_park(5), create_park(1)

    assert get_nearest_parks(ORIGIN, radius_km=10, limit=5) == [near_park, far_park]


def test_parks_outside_the_radius_are_excluded():
    inside_park = create_park(9.99)
    create_park(10.01)

    assert get_nearest_parks(ORIGIN, radius_km=10, limit=5) == [inside_park]


def test_limit_keeps_the_nearest_parks():
    create_park(5)
    near_park = create_park(1)

    assert get_nearest_parks(ORIGIN, radius_km=10, limit=1) == [near_park]


def test_hidden_parks_are_excluded():
    create_park(1, is_hidden=True)

    assert get_nearest_parks(ORIGIN, radius_km=10, limit=5) == []
