"""The files of a feed, in a zip archive or a directory."""

import io
import zipfile
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath
from typing import IO

from wardiya.core.errors import TooLargeError
from wardiya.gtfs.errors import FeedError

MAX_ARCHIVE_BYTES = 100_000_000
MAX_CONTENT_BYTES = 500_000_000

REQUIRED_NAMES = ("routes.txt", "trips.txt", "stops.txt", "stop_times.txt")
_NAMES = (*REQUIRED_NAMES, "agency.txt", "shapes.txt", "translations.txt")

FeedSource = Path | IO[bytes]


@dataclass(frozen=True)
class FeedFile:
    size_bytes: int
    open_stream: Callable[[], IO[bytes]]


def check_size(size_bytes: int, limit_bytes: int, code: str = "gtfs_too_large") -> None:
    if size_bytes > limit_bytes:
        message = f"size_bytes={size_bytes} exceeds the limit of {limit_bytes // 10**6} MB"
        raise TooLargeError(code, message, {"limitMb": limit_bytes // 10**6})


def _select_files(files: dict[PurePosixPath, FeedFile]) -> dict[str, FeedFile]:
    """Return the files that the import reads, from the directory that has routes.txt."""
    directories = [path.parent for path in files if path.name == "routes.txt"]
    if len(directories) > 1:
        message = f"routes.txt is in several directories: {', '.join(map(str, directories))}"
        raise FeedError("gtfs_several_feeds", message)
    selected = {
        path.name: file
        for path, file in files.items()
        if path.parent in directories and path.name in _NAMES
    }
    for name in REQUIRED_NAMES:
        if name not in selected:
            raise FeedError("gtfs_missing_file", f"The feed has no {name}", {"fileName": name})
    content_bytes = sum(file.size_bytes for file in selected.values())
    check_size(content_bytes, MAX_CONTENT_BYTES, "gtfs_content_too_large")
    return selected


@contextmanager
def open_feed(source: FeedSource) -> Iterator[dict[str, FeedFile]]:
    """Yield the feed's files by name. Sizes are checked before anything is decompressed."""
    if isinstance(source, Path):
        if source.is_dir():
            paths = [*source.glob("*.txt"), *source.glob("*/*.txt")]
            yield _select_files(
                {
                    PurePosixPath(path): FeedFile(path.stat().st_size, partial(io.FileIO, path))
                    for path in paths
                }
            )
            return
        check_size(source.stat().st_size, MAX_ARCHIVE_BYTES)
    try:
        archive = zipfile.ZipFile(source)
    except (zipfile.BadZipFile, NotImplementedError, ValueError) as error:
        raise FeedError("gtfs_not_zip", f"The feed is not a zip archive: {error}") from None
    with archive:
        yield _select_files(
            {
                PurePosixPath(info.filename): FeedFile(info.file_size, partial(archive.open, info))
                for info in archive.infolist()
            }
        )
