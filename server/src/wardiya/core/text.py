"""Normalization of identifiers as people type or paste them."""

import unicodedata

_DIGIT_TABLE = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)


def normalize_identifier(text: str) -> str:
    """Return `text` in upper case with ASCII digits and hyphens, and no invisible characters."""
    characters = (
        "-" if unicodedata.category(character) == "Pd" else character
        for character in unicodedata.normalize("NFKC", text).translate(_DIGIT_TABLE)
        if character.isspace() or not unicodedata.category(character).startswith("C")
    )
    return " ".join("".join(characters).upper().split())
