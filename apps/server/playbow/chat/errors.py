from playbow.core.errors import ConflictError


class ReadOnlyChatError(ConflictError):
    default_code = "chat_read_only"
    default_detail = "This owner has deleted their account, so you can't reply."
