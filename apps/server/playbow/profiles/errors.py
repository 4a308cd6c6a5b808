from playbow.core.errors import ConflictError


class DogLimitError(ConflictError):
    default_code = "dog_limit"
    default_detail = "You can have at most 50 dogs."


class LastDogError(ConflictError):
    default_code = "last_dog"
    default_detail = "You can't remove your only dog. Add another one first."


class IncompleteProfileError(ConflictError):
    default_code = "profile_incomplete"
    default_detail = "Add your own name and photo first."


class DogRequiredError(ConflictError):
    default_code = "dog_required"
    default_detail = "Add your dog first."


class LocationRequiredError(ConflictError):
    default_code = "location_required"
    default_detail = "Share your location to see what's nearby."
