from functools import partial

from wardiya.core.settings import Settings
from wardiya.routing.provider import LineRoutingProvider, RoutingProvider
from wardiya.routing.tiles import open_engine
from wardiya.routing.valhalla import ValhallaRoutingProvider


def create_routing_provider(settings: Settings) -> RoutingProvider:
    if settings.routing_tiles_path is None:
        return LineRoutingProvider()
    return ValhallaRoutingProvider(partial(open_engine, settings.routing_tiles_path))
