"""Parsers of GTFS field types. Each raises ValueError for a malformed value."""

import re

BLANK_TIME = -1

_TIME_PATTERN = re.compile(r"(\d{1,3}):([0-5]\d)(?::([0-5]\d))?")


def parse_text(text: str) -> str:
    if "\0" in text:
        raise ValueError("text contains NUL")
    return " ".join(text.split())


def parse_id(text: str) -> str:
    if not 0 < len(text) <= 255 or "\0" in text:
        raise ValueError("an id has 1 to 255 characters")
    return text


def parse_integer(text: str) -> int:
    """Data frame libraries export a whole number as `3.0`."""
    return int(text.removesuffix(".0"))


def parse_sequence(text: str) -> int:
    if not 0 <= (sequence := parse_integer(text)) < 2**31:
        raise ValueError(f"sequence={sequence} is out of range")
    return sequence


def parse_direction(text: str) -> int:
    return (0, 1).index(parse_integer(text or "0"))


def _parse_degrees(text: str, limit: int) -> float:
    if not abs(degrees := float(text)) <= limit:
        raise ValueError(f"degrees={degrees} is outside ±{limit}")
    return degrees


def parse_latitude(text: str) -> float:
    return _parse_degrees(text, 90)


def parse_longitude(text: str) -> float:
    return _parse_degrees(text, 180)


def parse_color(text: str) -> str | None:
    """Return None for a blank or malformed color, which is no reason to refuse a feed."""
    match = re.fullmatch(r"#?([0-9A-Fa-f]{6})", text)
    return f"#{match[1]}" if match else None


def parse_time(text: str) -> int:
    """Return seconds after the start of the service day, which may exceed 24 hours."""
    if not text:
        return BLANK_TIME
    if (match := _TIME_PATTERN.fullmatch(text)) is None:
        raise ValueError(f"text={text!r} is not HH:MM:SS")
    return int(match[1]) * 3600 + int(match[2]) * 60 + int(match[3] or 0)
