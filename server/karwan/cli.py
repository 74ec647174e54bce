import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from karwan.branches import service as branches
from karwan.branches.models import Branch
from karwan.branches.schemas import BranchCreate
from karwan.database import is_transient_error, open_engine, open_transaction
from karwan.errors import ApiError, NotFoundError
from karwan.main import create_api
from karwan.migrations import upgrade_database
from karwan.rules import Language, Role, export_rules
from karwan.schemas import Password
from karwan.settings import DatabaseSettings
from karwan.text import normalize_branch_code, normalize_username
from karwan.users import service as users
from karwan.users.models import User
from karwan.users.schemas import UserCreate

app = typer.Typer(help="Administer a Karwan server.", no_args_is_help=True, add_completion=False)

PasswordOption = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)
]


def describe_error(error: Exception) -> str | None:
    if isinstance(error, ValidationError):
        return "; ".join(
            ": ".join([*map(str, detail["loc"]), detail["msg"]]) for detail in error.errors()
        )
    if isinstance(error, ApiError):
        return error.message
    if is_transient_error(error):
        return "PostgreSQL is unreachable at DATABASE_URL"
    return None


@contextmanager
def report_errors() -> Iterator[None]:
    """Exit with one line for an error that the operator can correct."""
    try:
        yield
    except Exception as error:
        message = describe_error(error)
        if message is None:
            raise
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1) from error


def run_transaction(action: Callable[[AsyncSession, DatabaseSettings], Awaitable[None]]) -> None:
    async def run_action() -> None:
        settings = DatabaseSettings()
        async with open_engine(settings) as engine, open_transaction(engine) as session:
            await action(session, settings)

    with report_errors():
        asyncio.run(run_action())


@app.command()
def migrate() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    with report_errors():
        upgrade_database(DatabaseSettings())
    typer.echo("The database is up to date.")


@app.command()
def create_branch(
    code: Annotated[str, typer.Option(help="2 to 5 letters; the prefix of shipment codes.")],
    name: Annotated[str, typer.Option()],
    city: Annotated[str, typer.Option()],
    phone: str | None = None,
    dari_name: str | None = None,
    dari_city: str | None = None,
    pashto_name: str | None = None,
    pashto_city: str | None = None,
) -> None:
    """Create a branch. A translated name or city defaults to the untranslated one."""
    code = normalize_branch_code(code)
    translated = {
        Language.DARI: (dari_name, dari_city),
        Language.PASHTO: (pashto_name, pashto_city),
    }
    translations = {
        language: {"name": local_name or name, "city": local_city or city}
        for language, (local_name, local_city) in translated.items()
        if local_name or local_city
    }

    async def save_branch(session: AsyncSession, settings: DatabaseSettings) -> None:
        request = BranchCreate(
            code=code, name=name, city=city, phone=phone, translations=translations
        )
        await branches.create_branch(session, request)

    run_transaction(save_branch)
    typer.echo(f"Created branch {code}.")


@app.command()
def create_user(
    username: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    phone: Annotated[str, typer.Option()],
    role: Annotated[Role, typer.Option()],
    password: PasswordOption,
    branch: Annotated[str | None, typer.Option(help="Branch code; omit for an admin.")] = None,
    email: str | None = None,
    language: Language = Language.ENGLISH,
) -> None:
    """Create an account."""
    if (role is Role.ADMIN) != (branch is None):
        raise typer.BadParameter("required for every role except admin", param_hint="--branch")

    async def save_user(session: AsyncSession, settings: DatabaseSettings) -> None:
        request = UserCreate(
            name=name,
            username=username,
            phone=phone,
            role=role,
            password=password,
            email=email,
            language=language,
        )
        branch_id = None
        if branch is not None:
            code = normalize_branch_code(branch)
            branch_id = await session.scalar(select(Branch.id).where(Branch.code == code))
            if branch_id is None:
                raise NotFoundError(f"branch {code}")
        await users.create_user(session, settings, request, branch_id)

    run_transaction(save_user)
    typer.echo(f"Created {role} {normalize_username(username)}.")


@app.command()
def reset_password(username: str, password: PasswordOption) -> None:
    """Set a new password and sign the user out everywhere."""

    async def save_password(session: AsyncSession, settings: DatabaseSettings) -> None:
        TypeAdapter(Password).validate_python(password)
        user = await session.scalar(
            select(User).where(User.username == normalize_username(username))
        )
        if user is None:
            raise NotFoundError(f"user {username}")
        await users.set_password(session, settings, user, password)

    run_transaction(save_password)
    typer.echo(f"Reset the password of {username}.")


@app.command()
def export_contract(openapi_path: Path, rules_path: Path) -> None:
    """Write the OpenAPI document and the rules that the app shares."""
    for path, document in ((openapi_path, create_api().openapi()), (rules_path, export_rules())):
        path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")
