import sys
from pathlib import Path

import click

from wardiya.commands.runner import report_errors, run_with_context
from wardiya.routing.tiles import build_tiles
from wardiya.workflows.routes_import import import_feed


@click.command("import-gtfs")
@click.argument("path", type=click.Path(exists=True, path_type=Path))
def import_gtfs(path: Path) -> None:
    """Create or update the bus routes of the GTFS zip file or directory at PATH."""
    bar = click.progressbar(length=100, label="Importing", file=sys.stderr)

    def report_progress(fraction: float) -> None:
        bar.update(round(fraction * 100) - bar.pos)

    with bar:
        result = run_with_context(lambda context: import_feed(context, path, report_progress))
    for skipped in result.skipped:
        click.echo(f"Skipped {skipped.code} ({skipped.reason}) {skipped.name}".rstrip())
    click.echo(
        f"Routes: {result.created_count} created, {result.updated_count} updated, "
        f"{result.unchanged_count} unchanged, {len(result.skipped)} skipped, "
        f"{result.approximate_count} with an approximate line"
    )


@click.command("build-routing-tiles")
@click.argument("osm_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--output-directory",
    envvar="ROUTING_TILES_PATH",
    show_envvar=True,
    required=True,
    type=click.Path(file_okay=False, path_type=Path),
)
def build_routing_tiles(osm_path: Path, output_directory: Path) -> None:
    """Build Valhalla's tiles from the OpenStreetMap extract at OSM_PATH."""
    with report_errors():
        build_tiles(osm_path, output_directory)
    click.echo(f"Built routing tiles in {output_directory}")


COMMANDS = [import_gtfs, build_routing_tiles]
