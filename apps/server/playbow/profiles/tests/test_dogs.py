import pytest
from django.utils import timezone

from test_support.clients import create_client
from test_support.factories import DogFactory, UserFactory, create_owner
from test_support.photos import upload_photo


def post_dog(owner, **fields):
    body = {"name": "Rex", "photoUrl": upload_photo(owner), "sex": "male", **fields}
    return create_client(owner).post("/dogs", body)


def test_dog_needs_only_name_photo_and_sex():
    assert post_dog(UserFactory()).status_code == 201


def test_optional_facts_are_shown_to_other_owners():
    facts = {"description": "Shy at first", "isNeutered": True, "isVaccinated": False}
    dog_id = post_dog(UserFactory(), **facts).json()["id"]

    dog = create_client(create_owner()).get(f"/dogs/{dog_id}").json()

    assert {name: dog[name] for name in facts} == facts


def test_blank_optional_text_is_stored_as_null():
    assert post_dog(UserFactory(), breed="  ").json()["breed"] is None


def test_future_birth_year_is_refused():
    response = post_dog(UserFactory(), birthYear=timezone.now().year + 2)

    assert list(response.json()["fields"]) == ["birthYear"]


def test_dog_requires_owner_profile():
    assert post_dog(UserFactory(name="")).json()["code"] == "profile_incomplete"


def test_retried_request_creates_one_dog():
    owner = UserFactory()
    photo_url = upload_photo(owner)

    post_dog(owner, photoUrl=photo_url)
    post_dog(owner, photoUrl=photo_url)

    assert owner.dogs.count() == 1


@pytest.mark.parametrize(("dog_count", "expected_status"), [(49, 201), (50, 409)])
def test_owner_has_at_most_fifty_dogs(dog_count, expected_status):
    owner = UserFactory()
    DogFactory.create_batch(dog_count, owner=owner)

    assert post_dog(owner).status_code == expected_status


def test_last_dog_cannot_be_removed():
    owner = create_owner()

    assert create_client(owner).delete(f"/dogs/{owner.dog.id}").json()["code"] == "last_dog"


def test_removing_dog_deletes_its_photo():
    owner = create_owner()
    dog = post_dog(owner).json()

    create_client(owner).delete(f"/dogs/{dog['id']}")

    assert create_client().get(dog["photoUrl"]).status_code == 404


def test_dog_of_another_owner_cannot_be_edited():
    response = create_client(create_owner()).patch(f"/dogs/{DogFactory().id}", {"name": "Rex"})

    assert response.status_code == 404


def test_dog_profile_has_rounded_distance():
    dog = create_owner(distance_km=3.2).dog

    assert create_client(create_owner()).get(f"/dogs/{dog.id}").json()["distanceKm"] == 3
