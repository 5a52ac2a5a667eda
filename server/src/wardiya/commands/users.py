import sys

import click

from wardiya.commands.runner import run_with_context
from wardiya.core.context import AppContext
from wardiya.users.models import Role, User
from wardiya.users.schemas import UserCreate
from wardiya.users.service import create_user


@click.command("create-dispatcher")
@click.option("--staff-id", required=True)
@click.option("--name", required=True)
@click.option("--password-stdin", is_flag=True, help="Read the password from standard input.")
def create_dispatcher(staff_id: str, name: str, password_stdin: bool) -> None:
    """Create a dispatcher account."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = click.prompt("Password", hide_input=True, confirmation_prompt=True)

    async def insert_dispatcher(context: AppContext) -> User:
        body = UserCreate(staff_id=staff_id, name=name, password=password)
        async with context.database.begin_transaction() as session:
            return await create_user(session, body, Role.DISPATCHER)

    click.echo(f"Created dispatcher {run_with_context(insert_dispatcher).staff_id}")


COMMANDS = [create_dispatcher]
