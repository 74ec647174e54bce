"""Index a shipment's payments in order, with their amounts"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_payments_shipment_id_at_id",
        "payments",
        ["shipment_id", "at", "id"],
        postgresql_include=["kind", "amount", "state"],
    )
    op.drop_index("ix_payments_shipment_id")


def downgrade() -> None:
    op.create_index("ix_payments_shipment_id", "payments", ["shipment_id"])
    op.drop_index("ix_payments_shipment_id_at_id")
