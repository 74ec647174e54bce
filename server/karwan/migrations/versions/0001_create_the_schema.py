"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


CREATE_FUNCTIONS_AND_TRIGGERS = (
    """
    CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
    END $$
    """,
    """
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON status_events
    FOR EACH ROW EXECUTE FUNCTION reject_modification()
    """,
    """
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON wallet_entries
    FOR EACH ROW EXECUTE FUNCTION reject_modification()
    """,
    """
    CREATE FUNCTION add_to_wallet_balance() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE branches SET wallet_balance = wallet_balance + totals.amount
        FROM (SELECT branch_id, sum(amount) AS amount FROM inserted GROUP BY branch_id) AS totals
        WHERE branches.id = totals.branch_id;
        RETURN NULL;
    END $$
    """,
    """
    CREATE TRIGGER update_balance AFTER INSERT ON wallet_entries
    REFERENCING NEW TABLE AS inserted
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_wallet_balance()
    """,
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("last_shipment_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_batch_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("wallet_balance", sa.BigInteger(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "code ~ '^[A-Z]{2,5}$' AND code <> 'TMP'", name=op.f("ck_branches_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
        sa.UniqueConstraint("code", name=op.f("uq_branches_code")),
    )
    op.create_table(
        "changes",
        sa.Column("feed_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "shipment",
                "batch",
                "expense",
                "handover",
                "user",
                "branch",
                "notification",
                "payout",
                name="entity",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("feed_id", "position", name=op.f("pk_changes")),
    )
    op.create_index(
        op.f("ix_changes_created_at"),
        "changes",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeds")),
    )
    op.create_table(
        "mail_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "fa-AF",
                "ps",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("context", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_messages")),
        sa.UniqueConstraint("deduplication_key", name=op.f("uq_mail_messages_deduplication_key")),
    )
    op.create_index(
        op.f("ix_mail_messages_next_attempt_at"),
        "mail_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "sign_in_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_sign_in_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "supervisor",
                "admin",
                "driver",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "fa-AF",
                "ps",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="en",
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(role = 'admin') = (branch_id IS NULL)", name=op.f("ck_users_branch_by_role")
        ),
        sa.CheckConstraint("username = lower(username)", name=op.f("ck_users_lowercase_username")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_users_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )
    op.create_index(op.f("ix_users_branch_id"), "users", ["branch_id"], unique=False)
    op.create_table(
        "wallet_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "collection",
                "payout",
                "adjustment",
                name="entryreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_wallet_entries_amount")),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_wallet_entries_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_entries")),
        sa.UniqueConstraint("ref_id", "reason", name=op.f("uq_wallet_entries_ref_id_reason")),
    )
    op.create_index(
        op.f("ix_wallet_entries_branch_id_at_id"),
        "wallet_entries",
        ["branch_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("attempt_id", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("origin_branch_id", sa.Uuid(), nullable=False),
        sa.Column("dest_branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "dispatched",
                "received",
                name="batchstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column("vehicle_plate", sa.Text(), nullable=True),
        sa.Column("driver_phone", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dispatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_batches_created_by")),
        sa.ForeignKeyConstraint(
            ["dest_branch_id"], ["branches.id"], name=op.f("fk_batches_dest_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["origin_branch_id"], ["branches.id"], name=op.f("fk_batches_origin_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
        sa.UniqueConstraint("code", name=op.f("uq_batches_code")),
    )
    op.create_index(
        op.f("ix_batches_dest_branch_id_created_at_id"),
        "batches",
        ["dest_branch_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_batches_origin_branch_id_created_at_id"),
        "batches",
        ["origin_branch_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "android",
                "ios",
                name="platform",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "expense_audits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expense_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "edited",
                "deleted",
                name="auditaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("previous_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_expense_audits_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_expense_audits_by_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_audits")),
    )
    op.create_index(
        op.f("ix_expense_audits_expense_id"), "expense_audits", ["expense_id"], unique=False
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fuel",
                "rent",
                "salary",
                "supplies",
                "other",
                name="expensecategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("receipt_file_name", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "recorded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_expenses_amount")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_expenses_branch_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_expenses_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(
        op.f("ix_expenses_branch_id_created_at_id"),
        "expenses",
        ["branch_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_branch_id_date"),
        "expenses",
        ["branch_id", "date"],
        unique=False,
        postgresql_include=["category", "amount"],
    )
    op.create_table(
        "handovers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("expected", sa.BigInteger(), nullable=False),
        sa.Column("counted", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("received_by", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "recorded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("expected >= 0 AND counted >= 0", name=op.f("ck_handovers_amounts")),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_handovers_branch_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_handovers_driver_id")),
        sa.ForeignKeyConstraint(
            ["received_by"], ["users.id"], name=op.f("fk_handovers_received_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handovers")),
    )
    op.create_index(
        op.f("ix_handovers_branch_id_at_id"), "handovers", ["branch_id", "at", "id"], unique=False
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "batch_dispatched",
                "shipments_dispatched",
                "shipments_delivered",
                "shipments_returned",
                "shipments_missing",
                "driver_update",
                "payout_requested",
                "payout_decided",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "approved",
                "paid",
                "rejected",
                name="payoutstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="requested",
            nullable=False,
        ),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column(
            "requested_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payouts_amount")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_payouts_branch_id")),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_payouts_decided_by")),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["users.id"], name=op.f("fk_payouts_requested_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
    )
    op.create_index(
        op.f("ix_payouts_branch_id_requested_at_id"),
        "payouts",
        ["branch_id", "requested_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payouts_state_requested_at_id"),
        "payouts",
        ["state", "requested_at", "id"],
        unique=False,
    )
    op.create_table(
        "shipments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("temp_code", sa.Text(), nullable=True),
        sa.Column("tracking_token", sa.Uuid(), nullable=False),
        sa.Column("origin_branch_id", sa.Uuid(), nullable=False),
        sa.Column("dest_branch_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("sender_phone", sa.Text(), nullable=False),
        sa.Column("sender_city", sa.Text(), nullable=False),
        sa.Column("receiver_name", sa.Text(), nullable=False),
        sa.Column("receiver_phone", sa.Text(), nullable=False),
        sa.Column("receiver_city", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("pieces", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("item_value", sa.Integer(), nullable=False),
        sa.Column("shipping_charge", sa.Integer(), nullable=False),
        sa.Column(
            "payer",
            sa.Enum(
                "sender",
                "receiver",
                name="payer",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "waiting",
                "in_transit",
                "arrived",
                "assigned",
                "out_for_delivery",
                "delivered",
                "cancelled",
                "returned",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("status_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("is_missing", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column(
            "range_at",
            sa.DateTime(timezone=True),
            sa.Computed(
                "CASE WHEN status IN ('delivered', 'cancelled', 'returned') "
                "THEN status_at ELSE created_at END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status NOT IN ('assigned', 'out_for_delivery') OR assignee_id IS NOT NULL",
            name=op.f("ck_shipments_assignee"),
        ),
        sa.CheckConstraint(
            "item_value >= 0 AND shipping_charge >= 0", name=op.f("ck_shipments_charges")
        ),
        sa.CheckConstraint("pieces >= 1", name=op.f("ck_shipments_pieces")),
        sa.CheckConstraint("weight_kg > 0", name=op.f("ck_shipments_weight_kg")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_shipments_assignee_id")
        ),
        sa.ForeignKeyConstraint(["batch_id"], ["batches.id"], name=op.f("fk_shipments_batch_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_shipments_created_by")),
        sa.ForeignKeyConstraint(
            ["dest_branch_id"], ["branches.id"], name=op.f("fk_shipments_dest_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["origin_branch_id"], ["branches.id"], name=op.f("fk_shipments_origin_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipments")),
        sa.UniqueConstraint("code", name=op.f("uq_shipments_code")),
        sa.UniqueConstraint("temp_code", name=op.f("uq_shipments_temp_code")),
        sa.UniqueConstraint("tracking_token", name=op.f("uq_shipments_tracking_token")),
    )
    op.create_index(
        op.f("ix_shipments_assignee_id_status_range_at"),
        "shipments",
        ["assignee_id", "status", "range_at"],
        unique=False,
        postgresql_include=["assigned_at"],
        postgresql_where=sa.text("assignee_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_shipments_batch_id_code"),
        "shipments",
        ["batch_id", "code"],
        unique=False,
        postgresql_include=["id"],
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_shipments_dest_branch_id_created_at_id"),
        "shipments",
        ["dest_branch_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status", "range_at", "origin_branch_id"],
    )
    op.create_index(
        op.f("ix_shipments_dest_branch_id_status_created_at_id"),
        "shipments",
        ["dest_branch_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shipments_dest_branch_id_status_range_at"),
        "shipments",
        ["dest_branch_id", "status", "range_at"],
        unique=False,
        postgresql_include=["assigned_at", "origin_branch_id"],
    )
    op.create_index(
        op.f("ix_shipments_dest_branch_id_updated_at"),
        "shipments",
        ["dest_branch_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shipments_origin_branch_id_created_at_id"),
        "shipments",
        ["origin_branch_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status", "range_at"],
    )
    op.create_index(
        op.f("ix_shipments_origin_branch_id_status_created_at_id"),
        "shipments",
        ["origin_branch_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shipments_origin_branch_id_status_range_at"),
        "shipments",
        ["origin_branch_id", "status", "range_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shipments_origin_branch_id_updated_at"),
        "shipments",
        ["origin_branch_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shipments_search_key"),
        "shipments",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "item",
                "shipping",
                name="paymentkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "online",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("collected_by", sa.Uuid(), nullable=False),
        sa.Column("is_driver_cash", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("handover_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "recorded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "recorded",
                "voided",
                name="paymentstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="recorded",
            nullable=False,
        ),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'voided') = (void_reason IS NOT NULL)", name=op.f("ck_payments_void_reason")
        ),
        sa.CheckConstraint(
            "method = 'cash' OR reference IS NOT NULL", name=op.f("ck_payments_online_reference")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_payments_branch_id")),
        sa.ForeignKeyConstraint(
            ["collected_by"], ["users.id"], name=op.f("fk_payments_collected_by")
        ),
        sa.ForeignKeyConstraint(
            ["handover_id"], ["handovers.id"], name=op.f("fk_payments_handover_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipments.id"], name=op.f("fk_payments_shipment_id")
        ),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_payments_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_branch_id_at_id"),
        "payments",
        ["branch_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_payments_revenue",
        "payments",
        ["branch_id", "kind", "at"],
        unique=False,
        postgresql_include=["amount"],
        postgresql_where=sa.text("state = 'recorded'"),
    )
    op.create_index(
        "ix_payments_driver_cash",
        "payments",
        ["branch_id", "collected_by"],
        unique=False,
        postgresql_where=sa.text("is_driver_cash AND handover_id IS NULL AND state = 'recorded'"),
    )
    op.create_index(op.f("ix_payments_shipment_id"), "payments", ["shipment_id"], unique=False)
    op.create_table(
        "return_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "in_transit_back",
                "received_back",
                "closed",
                name="returnstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipments.id"], name=op.f("fk_return_records_shipment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_return_records")),
        sa.UniqueConstraint("shipment_id", name=op.f("uq_return_records_shipment_id")),
    )
    op.create_index(
        "ix_return_records_open",
        "return_records",
        ["shipment_id"],
        unique=False,
        postgresql_where=sa.text("state <> 'closed'"),
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "status",
                "note",
                "failed_attempt",
                "missing",
                "pickup",
                "return",
                "edit",
                name="eventkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "pending",
                "waiting",
                "in_transit",
                "arrived",
                "assigned",
                "out_for_delivery",
                "delivered",
                "cancelled",
                "returned",
                name="from_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "pending",
                "waiting",
                "in_transit",
                "arrived",
                "assigned",
                "out_for_delivery",
                "delivered",
                "cancelled",
                "returned",
                name="to_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "return_state",
            sa.Enum(
                "requested",
                "in_transit_back",
                "received_back",
                "closed",
                name="returnstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "recorded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_status_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_status_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipment_id"], ["shipments.id"], name=op.f("fk_status_events_shipment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index(
        op.f("ix_status_events_assignee_id_at"),
        "status_events",
        ["assignee_id", "at"],
        unique=False,
        postgresql_include=["shipment_id"],
        postgresql_where=sa.text("to_status = 'assigned' AND kind = 'status'"),
    )
    op.create_index(
        op.f("ix_status_events_shipment_id"), "status_events", ["shipment_id"], unique=False
    )
    for statement in CREATE_FUNCTIONS_AND_TRIGGERS:
        op.execute(statement)


def downgrade() -> None:
    op.drop_table("status_events")
    op.drop_table("return_records")
    op.drop_table("payments")
    op.drop_table("shipments")
    op.drop_table("payouts")
    op.drop_table("notifications")
    op.drop_table("idempotency_records")
    op.drop_table("handovers")
    op.drop_table("expenses")
    op.drop_table("expense_audits")
    op.drop_table("devices")
    op.drop_table("batches")
    op.drop_table("auth_sessions")
    op.drop_table("wallet_entries")
    op.drop_table("users")
    op.drop_table("sign_in_counters")
    op.drop_table("mail_messages")
    op.drop_table("feeds")
    op.drop_table("changes")
    op.drop_table("branches")
    op.execute("DROP FUNCTION reject_modification, add_to_wallet_balance")
