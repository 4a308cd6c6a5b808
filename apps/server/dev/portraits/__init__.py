"""Illustrated portraits of the dogs and owners in the development data."""

from dev.portraits.breeds import DOG_BREEDS, BreedStyle
from dev.portraits.dogs import render_dog_portrait
from dev.portraits.owners import render_owner_portrait

__all__ = ["DOG_BREEDS", "BreedStyle", "render_dog_portrait", "render_owner_portrait"]
