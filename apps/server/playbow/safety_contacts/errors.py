from playbow.core.errors import ConflictError


class SafetyContactLimitError(ConflictError):
    default_code = "safety_contact_limit"
    default_detail = "You can have up to 5 safety contacts on Playbow. Remove one first."


class EmailContactLimitError(ConflictError):
    default_code = "email_contact_limit"
    default_detail = "You can have up to 3 email contacts. Remove one first."


class OptedOutAddressError(ConflictError):
    default_code = "email_opted_out"
    default_detail = "That person has asked not to get Playbow invitations."


class OwnAddressError(ConflictError):
    default_code = "own_email"
    default_detail = "That's your own address. Add someone who can check on you."
