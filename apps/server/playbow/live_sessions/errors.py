from playbow.core.errors import ConflictError


class AlreadyLiveError(ConflictError):
    default_code = "already_live"
    default_detail = "You're already live. End that session first."


class LiveLimitError(ConflictError):
    default_code = "live_limit"
    default_detail = "You can go live at most 6 times an hour. Try again later."
