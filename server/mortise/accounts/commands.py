import click
from flask.cli import with_appcontext

from mortise.accounts.sign_in_codes import issue_code
from mortise.core.extensions import db
from mortise.core.phones import PHONE_LENGTH, normalize_phone


@click.command("issue-code")
@click.argument("phone")
@with_appcontext
def issue_code_command(phone: str) -> None:
    """Print a one-time sign-in code for PHONE, valid for 10 minutes."""
    normalized_phone = normalize_phone(phone)
    if normalized_phone is None:
        raise click.BadParameter(f"must have {PHONE_LENGTH} digits.", param_hint="PHONE")
    code = issue_code(normalized_phone)
    db.session.commit()
    click.echo(code)
