"""The `ippuku staff` commands."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Annotated, TypeVar

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.clock import SystemClock
from ippuku.core.database import open_command_transaction
from ippuku.core.errors import NotFoundError
from ippuku.core.settings import DatabaseSettings
from ippuku.core.text import Email
from ippuku.moderation.staff import add_staff_member, list_staff_members, remove_staff_member

Result = TypeVar("Result")

staff_commands = typer.Typer(
    help="Manage who can sign in to the moderator console.", no_args_is_help=True
)


def parse_email(value: str) -> str:
    try:
        return TypeAdapter[str](Email).validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"]) from error


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_operation() -> Result:
        async with open_command_transaction(DatabaseSettings()) as session:
            return await operation(session)

    return asyncio.run(run_operation())


@staff_commands.command("add")
def add_staff(email: EmailArgument) -> None:
    """Let EMAIL sign in to the console."""
    run_in_transaction(partial(add_staff_member, email=email, now=SystemClock().get_time()))
    typer.echo(f"Added {email}")


@staff_commands.command("remove")
def remove_staff(email: EmailArgument) -> None:
    """End the console sessions of EMAIL and refuse new ones. Their audit entries remain."""
    try:
        run_in_transaction(partial(remove_staff_member, email=email, now=SystemClock().get_time()))
    except NotFoundError as error:
        raise typer.BadParameter(str(error)) from error
    typer.echo(f"Removed {email}")


@staff_commands.command("list")
def list_staff() -> None:
    """Print the address of everyone who can sign in, one a line."""
    for staff in run_in_transaction(list_staff_members):
        if staff.removed_at is None:
            typer.echo(staff.email)
