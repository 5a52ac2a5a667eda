"""Limits that apply to every call. A feature's own limits are beside its schemas."""

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 16 * 1024

# A depot's phones share one address, and a shift change brings 300 sign-ins in a minute.
SIGN_IN_BURST_COUNT = 600
MAX_SIGN_INS_PER_SEC = 10

SOCKET_EVENT_BURST_COUNT = 20
MAX_SOCKET_EVENTS_PER_SEC = 2
SOCKET_SIGN_IN_TIMEOUT_SEC = 30
