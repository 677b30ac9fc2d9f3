"""The `sallang moderator` commands. They prompt for a password, which keeps it out of argv."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.orm import Session

from sallang.admin import moderators
from sallang.core.clock import SystemClock
from sallang.core.command_line import open_database

moderator_cli = typer.Typer(no_args_is_help=True, help="Manage the accounts of the admin view.")


@contextmanager
def open_session() -> Iterator[Session]:
    try:
        with open_database() as database, database.begin_transaction() as session:
            yield session
    except moderators.ModeratorError as error:
        raise SystemExit(str(error)) from None


def prompt_password() -> str:
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@moderator_cli.command("create")
def create_moderator(username: str) -> None:
    """Create a moderator."""
    password = prompt_password()
    with open_session() as session:
        moderators.create_moderator(session, username, password, SystemClock().get_current_time())
    typer.echo(f"Created {username}.")


@moderator_cli.command()
def reset_password(username: str) -> None:
    """Set a new password and end the moderator's sessions. This also enables the account."""
    password = prompt_password()
    with open_session() as session:
        moderators.replace_password(session, username, password)
    typer.echo(f"Reset the password of {username}.")


@moderator_cli.command("disable")
def disable_moderator(username: str) -> None:
    """End the moderator's sessions and refuse new ones. The audit log keeps their decisions."""
    with open_session() as session:
        moderators.replace_password(session, username, None)
    typer.echo(f"Disabled {username}.")
