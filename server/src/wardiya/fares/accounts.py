from wardiya.core.text import normalize_identifier


def build_account_key(account_ref: str) -> str:
    """Return the same key for `ac-102`, `AC 102` and `AC-١٠٢`."""
    return "".join(filter(str.isalnum, normalize_identifier(account_ref)))
