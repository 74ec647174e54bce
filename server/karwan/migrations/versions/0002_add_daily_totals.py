"""Add daily totals, and the triggers that keep them equal to the shipments and payments"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# For each source table, what each row of {rows} adds to the totals, multiplied by {sign}.
CONTRIBUTIONS = {
    "shipments": """
        SELECT branch_id, metric, at, {sign} AS value
        FROM {rows}, LATERAL (VALUES
            (origin_branch_id, 'booked', created_at, true),
            (dest_branch_id, 'delivered', range_at, status = 'delivered'),
            (origin_branch_id, 'outgoing_' || status, range_at, true),
            (dest_branch_id, 'incoming_' || status, range_at, dest_branch_id <> origin_branch_id)
        ) AS metrics (branch_id, metric, at, is_counted)
        WHERE is_counted
    """,
    "payments": """
        SELECT branch_id, CAST(kind AS text) AS metric, at, {sign} * amount AS value
        FROM {rows}
        WHERE state = 'recorded'
    """,
}
SUM_BY_DAY = """
    SELECT branch_id, metric, CAST(at AT TIME ZONE 'Asia/Kabul' AS date) AS day, sum(value) AS value
    FROM ({contributions}) AS contributions
    GROUP BY branch_id, metric, day
    HAVING sum(value) <> 0
"""
# The transition tables of each event, with the sign of their contributions.
SIGNS_BY_EVENT = {"insert": {"new": 1}, "update": {"old": -1, "new": 1}, "delete": {"old": -1}}

# It replaces the unlocked rows of each changed total with their sum plus the change. Rows that
# another transaction holds are skipped and merged by a later write, so the trigger never waits.
CREATE_FUNCTION = """
    CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        WITH deltas AS ({deltas}), removed AS (
            DELETE FROM daily_totals
            WHERE ctid = ANY (ARRAY(
                SELECT unlocked.ctid
                FROM deltas, LATERAL (
                    SELECT ctid FROM daily_totals
                    WHERE (branch_id, metric, day) = (deltas.branch_id, deltas.metric, deltas.day)
                    FOR UPDATE SKIP LOCKED
                ) AS unlocked
            ))
            RETURNING branch_id, metric, day, value
        )
        INSERT INTO daily_totals (branch_id, metric, day, value)
        SELECT branch_id, metric, day, sum(value)
        FROM (SELECT * FROM deltas UNION ALL SELECT * FROM removed) AS terms
        GROUP BY branch_id, metric, day
        HAVING sum(value) <> 0;
        RETURN NULL;
    END $$
"""


def get_trigger_name(table: str, event: str) -> str:
    return f"update_daily_totals_after_{table}_{event}"


def create_trigger(table: str, event: str) -> None:
    name = get_trigger_name(table, event)
    signs = SIGNS_BY_EVENT[event]
    contributions = " UNION ALL ".join(
        CONTRIBUTIONS[table].format(rows=f"{version}_rows", sign=sign)
        for version, sign in signs.items()
    )
    deltas = SUM_BY_DAY.format(contributions=contributions)
    op.execute(CREATE_FUNCTION.format(name=name, deltas=deltas))
    transition_tables = " ".join(f"{version} TABLE AS {version}_rows" for version in signs)
    op.execute(
        f"CREATE TRIGGER {name} AFTER {event} ON {table} REFERENCING {transition_tables} "
        f"FOR EACH STATEMENT EXECUTE FUNCTION {name}()"
    )


def backfill_totals(table: str) -> None:
    totals = SUM_BY_DAY.format(contributions=CONTRIBUTIONS[table].format(rows=table, sign=1))
    op.execute(
        f"INSERT INTO daily_totals (branch_id, metric, day, value) {totals} "
        "ORDER BY branch_id, metric, day"
    )


def upgrade() -> None:
    # Writes wait until the commit, so none falls between the backfill and the triggers.
    op.execute("LOCK TABLE shipments, payments IN EXCLUSIVE MODE")
    op.create_table(
        "daily_totals",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("metric", sa.Text(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "branch_id",
            "metric",
            "day",
            "id",
            name=op.f("pk_daily_totals"),
            postgresql_include=["value"],
        ),
    )
    for table in CONTRIBUTIONS:
        backfill_totals(table)
        for event in SIGNS_BY_EVENT:
            create_trigger(table, event)
    op.execute("ANALYZE daily_totals")
    op.drop_index("ix_payments_revenue")


def downgrade() -> None:
    op.create_index(
        "ix_payments_revenue",
        "payments",
        ["branch_id", "kind", "at"],
        postgresql_include=["amount"],
        postgresql_where=sa.text("state = 'recorded'"),
    )
    for table in CONTRIBUTIONS:
        for event in SIGNS_BY_EVENT:
            op.execute(f"DROP FUNCTION {get_trigger_name(table, event)} CASCADE")
    op.drop_table("daily_totals")
