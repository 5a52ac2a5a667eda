"""The `wardiya` command."""

import click

from wardiya.commands import api_keys, routes, server, users

main = click.Group(
    "wardiya",
    commands=[*server.COMMANDS, *users.COMMANDS, *routes.COMMANDS, *api_keys.COMMANDS],
    help="Run and administer the Wardiya server. Settings come from the environment.",
)
