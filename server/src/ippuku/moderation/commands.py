import typer

staff_commands = typer.Typer(help="Manage who can sign in to the moderator console.")
