import pytest
from django.urls import reverse

from playbow.parks.models import Park
from test_support.factories import UserFactory

PARK_FIELDS = {"name": "Elm Run", "lat": 47.612, "lng": -122.345}


@pytest.fixture
def moderator_client(client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def test_moderator_adds_a_park(moderator_client):
    moderator_client.post(reverse("admin:parks_park_add"), PARK_FIELDS)

    assert Park.objects.values(*PARK_FIELDS).get() == PARK_FIELDS


def test_correction_keeps_the_import_key(moderator_client):
    park = Park.objects.create(**PARK_FIELDS, import_key="47.61200,-122.34500")
    url = reverse("admin:parks_park_change", args=[park.id])

    moderator_client.post(url, {**PARK_FIELDS, "lat": 48})

    assert Park.objects.values_list("lat", "import_key").get() == (48, park.import_key)


@pytest.mark.parametrize(("field", "value"), [("lat", 91), ("lng", -181), ("lat", "nan")])
def test_invalid_coordinate_gets_a_field_error(moderator_client, field, value):
    response = moderator_client.post(reverse("admin:parks_park_add"), {**PARK_FIELDS, field: value})

    assert list(response.context["adminform"].errors) == [field]


@pytest.mark.parametrize("query", ["elm", "47.6 -122.3"])
def test_search_finds_a_park(moderator_client, query):
    park = Park.objects.create(**PARK_FIELDS)
    Park.objects.create(name="Oak Run", lat=47.6, lng=9)

    response = moderator_client.get(reverse("admin:parks_park_changelist"), {"q": query})

    assert list(response.context["cl"].result_list) == [park]


def test_park_cannot_be_deleted(moderator_client):
    park = Park.objects.create(**PARK_FIELDS)

    response = moderator_client.post(reverse("admin:parks_park_delete", args=[park.id]))

    assert response.status_code == 403
