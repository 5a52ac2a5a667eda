"""One CSV file of a feed, read as typed rows."""

import csv
import io
import operator
import zipfile
import zlib
from collections.abc import Callable, Collection, Iterator, Mapping, Sequence
from typing import IO, Any

from wardiya.core.errors import ErrorDetails
from wardiya.gtfs.archive import REQUIRED_NAMES, FeedFile
from wardiya.gtfs.errors import FeedError

Parser = Callable[[str], Any]
"""Raises ValueError for a malformed value, and KeyError for an id that its file lacks."""

_PROGRESS_ROW_COUNT = 10_000
_MAX_CACHED_VALUE_COUNT = 200_000
# zipfile raises RuntimeError for an encrypted file or an unsupported compression method.
_READ_ERRORS = (csv.Error, zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError)


def build_value_error(
    file_name: str, row_number: int, column: str, value: str, code: str = "gtfs_invalid_value"
) -> FeedError:
    problem = code.removeprefix("gtfs_").replace("_", " ")
    return FeedError(
        code,
        f"{file_name}, row {row_number}: {problem} {column}={value[:80]!r}",
        {"fileName": file_name, "row": row_number, "column": column, "value": value[:80]},
    )


class _ParsedValues(dict[str, Any]):
    """A column's values by text. stop_times.txt repeats a few of them over millions of rows."""

    def __init__(self, parse: Parser) -> None:
        self._parse = parse

    def __missing__(self, text: str) -> Any:
        if len(self) >= _MAX_CACHED_VALUE_COUNT:
            self.clear()
        value = self[text] = self._parse(text.strip())
        return value


class TableReader:
    """Reads a feed's files one at a time, and reports the fraction of their bytes read."""

    def __init__(
        self, files: Mapping[str, FeedFile], report_progress: Callable[[float], None]
    ) -> None:
        self._files = files
        self._report_progress = report_progress
        self._total_bytes = max(sum(file.size_bytes for file in files.values()), 1)
        self._finished_bytes = 0
        self.file_name = ""
        self.row_number = 0
        """Line number of the current row. The header is row 1."""

    def build_error(self, column: str, value: str, code: str = "gtfs_invalid_value") -> FeedError:
        return build_value_error(self.file_name, self.row_number, column, value, code)

    def read_rows(
        self, file_name: str, parsers: Mapping[str, Parser], optional: Collection[str] = ()
    ) -> Iterator[tuple[Any, ...]]:
        """Yield the parsed values of the columns in `parsers`. An absent file has no rows."""
        if (file := self._files.get(file_name)) is None:
            return
        self.file_name, self.row_number = file_name, 0
        try:
            with file.open_stream() as stream:
                yield from self._parse_stream(stream, parsers, optional)
        except UnicodeDecodeError as error:
            self.row_number += error.object.count(b"\n", 0, error.start) + 1
            raise self._build_row_error("gtfs_not_utf8", "the text is not UTF-8") from None
        except _READ_ERRORS as error:
            self.row_number += 1
            raise self._build_row_error("gtfs_unreadable_row", str(error)) from None
        self._finished_bytes += file.size_bytes

    def _build_row_error(self, code: str, problem: str) -> FeedError:
        message = f"{self.file_name}, row {self.row_number}: {problem}"
        return FeedError(code, message, {"fileName": self.file_name, "row": self.row_number})

    def _parse_stream(
        self, stream: IO[bytes], parsers: Mapping[str, Parser], optional: Collection[str]
    ) -> Iterator[tuple[Any, ...]]:
        text = io.TextIOWrapper(stream, "utf-8-sig", newline="")
        reader = csv.reader(text, skipinitialspace=True, strict=True)
        header = [name.strip().lower() for name in next(filter(any, reader), [])]
        self.row_number = reader.line_num
        if not header and self.file_name not in REQUIRED_NAMES:
            return
        if len(header) == 1 and any(separator in header[0] for separator in ";\t"):
            raise self._build_row_error(
                "gtfs_wrong_separator", "fields must be separated by commas"
            )
        for column in parsers:
            if column not in header and column not in optional:
                message = f"{self.file_name}, row 1: the header has no column {column}"
                details: ErrorDetails = {"fileName": self.file_name, "row": 1, "column": column}
                raise FeedError("gtfs_missing_column", message, details)
        # Each row is padded, so that an absent column and an omitted trailing field are blank.
        padding = [""] * len(header)
        indexes = [header.index(column) if column in header else -1 for column in parsers]
        select_fields = operator.itemgetter(*indexes, -1)
        columns = [_ParsedValues(parse) for parse in parsers.values()]
        for row in reader:
            self.row_number = reader.line_num
            if self.row_number % _PROGRESS_ROW_COUNT == 0:
                self._report_progress((self._finished_bytes + stream.tell()) / self._total_bytes)
            if len(row) > len(header) and any(row[len(header) :]):
                problem = f"the row has {len(row)} fields and the header has {len(header)}"
                raise self._build_row_error("gtfs_unreadable_row", problem)
            if not any(row):
                continue
            fields = select_fields(row + padding)
            try:
                yield tuple(map(operator.getitem, columns, fields))
            except (KeyError, ValueError):
                self._raise_field_error(parsers, fields)
                raise

    def _raise_field_error(self, parsers: Mapping[str, Parser], fields: Sequence[str]) -> None:
        for (column, parse), value in zip(parsers.items(), fields, strict=False):
            try:
                parse(value.strip())
            except KeyError:
                raise self.build_error(column, value, "gtfs_unknown_id") from None
            except ValueError:
                raise self.build_error(column, value) from None
