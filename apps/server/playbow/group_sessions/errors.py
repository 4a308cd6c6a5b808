from playbow.core.errors import BadRequestError, ConflictError


class UnknownGroupCodeError(BadRequestError):
    default_code = "unknown_group_code"
    default_detail = "That code isn't right. Check it with your friend."


class ExpiredGroupCodeError(ConflictError):
    default_code = "expired_group_code"
    default_detail = "That code has expired. Ask your friend for a new one."


class UsedGroupCodeError(ConflictError):
    default_code = "used_group_code"
    default_detail = "That code has already been used. Ask your friend for a new one."


class OwnGroupCodeError(ConflictError):
    default_code = "own_group_code"
    default_detail = "That's your own code. Send it to a friend."


class AlreadyInGroupError(ConflictError):
    default_code = "already_in_group"
    default_detail = "You're already swiping with a friend. End that session first."
