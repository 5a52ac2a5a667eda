from wardiya.core.settings import Settings
from wardiya.routing.provider import LineRoutingProvider, RoutingProvider


def create_routing_provider(settings: Settings) -> RoutingProvider:
    return LineRoutingProvider()
