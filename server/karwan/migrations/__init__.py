from alembic import command
from alembic.config import Config

from karwan.settings import DatabaseSettings


def upgrade_database(settings: DatabaseSettings, revision: str = "head") -> None:
    """Migrate up to `revision`. It runs its own event loop, so async callers need a thread."""
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "karwan:migrations")
    command.upgrade(config, revision)
