"""Shorten the pending list of the search index"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_shipments_search_key SET (gin_pending_list_limit = 2048)")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_shipments_search_key RESET (gin_pending_list_limit)")
