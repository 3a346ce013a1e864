import typer

billing_commands = typer.Typer(help="Keep purchases in step with the stores.")
