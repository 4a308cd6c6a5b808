from io import BytesIO

import pytest
from PIL import Image

from dev.portraits import DOG_BREEDS, render_dog_portrait, render_owner_portrait


@pytest.mark.parametrize("breed", DOG_BREEDS, ids=lambda breed: breed.name)
def test_dog_portrait_is_an_810_by_1080_jpeg(breed):
    image = Image.open(BytesIO(render_dog_portrait(breed, seed=1)))

    assert (image.format, image.size) == ("JPEG", (810, 1080))


def test_dog_portrait_is_deterministic():
    assert render_dog_portrait(DOG_BREEDS[0], seed=1) == render_dog_portrait(DOG_BREEDS[0], seed=1)


def test_dog_portrait_varies_with_the_seed():
    assert render_dog_portrait(DOG_BREEDS[0], seed=1) != render_dog_portrait(DOG_BREEDS[0], seed=2)


@pytest.mark.parametrize("gender", ["female", "male", "nonbinary", "unspecified"])
def test_owner_portrait_is_a_512_by_512_jpeg(gender):
    image = Image.open(BytesIO(render_owner_portrait(seed=1, gender=gender)))

    assert (image.format, image.size) == ("JPEG", (512, 512))


def test_owner_portrait_is_deterministic():
    assert render_owner_portrait(1, "female") == render_owner_portrait(1, "female")


def test_owner_portrait_varies_with_the_seed():
    assert render_owner_portrait(1, "female") != render_owner_portrait(2, "female")


def test_owner_portrait_rejects_an_unknown_gender():
    with pytest.raises(ValueError, match="gender must be one of"):
        render_owner_portrait(seed=1, gender="unknown")
