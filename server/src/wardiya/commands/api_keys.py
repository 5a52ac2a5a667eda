import click

from wardiya.api_keys import service
from wardiya.commands.runner import run_with_context
from wardiya.core.context import AppContext
from wardiya.core.schemas import ApiModel, Name


class _Arguments(ApiModel):
    name: Name


@click.command("create-api-key")
@click.argument("name")
def create_api_key(name: str) -> None:
    """Create an API key for the wider platform. The last line of the output is the key."""

    async def insert_key(context: AppContext) -> str:
        async with context.database.begin_transaction() as session:
            return await service.issue_api_key(session, _Arguments(name=name).name)

    key = run_with_context(insert_key)
    click.echo(f"Created API key {name}. Only its hash is stored, so copy it now:\n{key}")


@click.command("revoke-api-key")
@click.argument("name")
def revoke_api_key(name: str) -> None:
    """Revoke an API key. It is refused from the next request on."""

    async def update_key(context: AppContext) -> None:
        async with context.database.begin_transaction() as session:
            await service.revoke_api_key(session, _Arguments(name=name).name)

    run_with_context(update_key)
    click.echo(f"Revoked API key {name}")


COMMANDS = [create_api_key, revoke_api_key]
