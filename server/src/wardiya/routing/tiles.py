"""Valhalla's routing tiles. The engine is imported on use, because it is an optional extra."""

import json
import subprocess
from importlib.util import find_spec
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from wardiya.core.errors import UnavailableError

_MAX_LOCATION_COUNT = 2000


def _write_config(tile_directory: Path, output_directory: Path) -> Path:
    import valhalla

    config = valhalla.get_config(tile_extract="", tile_dir=tile_directory)
    config["service_limits"]["bus"]["max_locations"] = _MAX_LOCATION_COUNT
    config_path = output_directory / "valhalla.json"
    config_path.write_text(json.dumps(config))
    return config_path


def open_engine(tile_directory: Path) -> Any:
    """Return a `valhalla.Actor`, which is not thread-safe."""
    import valhalla

    with TemporaryDirectory() as directory:
        return valhalla.Actor(_write_config(tile_directory, Path(directory)))


def _convert_extract(osm_path: Path, pbf_path: Path) -> None:
    """Valhalla reads only PBF, and ignores name:en and name:ar without a database of countries."""
    import osmium

    with osmium.SimpleWriter(pbf_path) as writer:
        translated_ways = (
            osmium.FileProcessor(osm_path)
            .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
            .with_filter(osmium.filter.KeyFilter("name:en", "name:ar"))
            .handler_for_filtered(writer)
        )
        for way in translated_ways:
            tags = dict(way.tags)
            names = dict.fromkeys(
                tags[key] for key in ("name:en", "name:ar", "name") if key in tags
            )
            writer.add(way.replace(tags=tags | {"name": ";".join(names)}))


def build_tiles(osm_path: Path, tile_directory: Path) -> None:
    """Write the tiles of an OpenStreetMap extract, in XML or PBF, to `tile_directory`."""
    if not (find_spec("osmium") and find_spec("valhalla")):
        message = "Building tiles needs Python 3.12 or later and `poetry install --extras routing`"
        raise UnavailableError("routing_unavailable", message)
    import valhalla

    with TemporaryDirectory() as directory:
        pbf_path = Path(directory) / "extract.osm.pbf"
        try:
            _convert_extract(osm_path, pbf_path)
        except RuntimeError as error:
            message = f"osm_path={osm_path} is not an OpenStreetMap extract: {error}"
            raise UnavailableError("routing_unavailable", message) from None
        tile_directory.mkdir(parents=True, exist_ok=True)
        config_path = _write_config(tile_directory, Path(directory))
        program = valhalla.PYVALHALLA_DIR / "bin" / "valhalla_build_tiles"
        exit_code = subprocess.call([program, "--config", config_path, pbf_path])
    if exit_code or not any(tile_directory.rglob("*.gph")):
        message = f"valhalla_build_tiles built no tiles from {osm_path} (exit_code={exit_code})"
        raise UnavailableError("routing_unavailable", message)
