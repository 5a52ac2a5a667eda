from wardiya.core.errors import ApiError


class FeedError(ApiError):
    """A feed that cannot be imported. `details` names the file, row, column and value."""

    status_code = 422
