"""Speed up the search of settlements and dues"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

_ARRAY_ITEM_TYPES = {"short_substrings": sa.Text, "vehicle_ids": sa.Uuid, "route_ids": sa.Uuid}
_FILL_COLUMNS = """
    UPDATE settlements
    SET (account_keys, short_substrings, vehicle_ids, route_ids) = (
        SELECT string_agg(DISTINCT account_key, ' '),
               array_agg(DISTINCT substr(account_key, start, length)),
               array_agg(DISTINCT vehicle_id), array_agg(DISTINCT route_id)
        FROM settlement_fares
        JOIN fares ON fares.id = fare_id
        JOIN trips ON trips.id = trip_id,
        generate_series(1, length(account_key)) AS start, generate_series(1, 2) AS length
        WHERE settlement_id = settlements.id
    )
"""


def upgrade() -> None:
    op.add_column("settlements", sa.Column("account_keys", sa.Text()))
    for name, item_type in _ARRAY_ITEM_TYPES.items():
        op.add_column("settlements", sa.Column(name, postgresql.ARRAY(item_type)))
    op.execute(_FILL_COLUMNS)
    for name in ("account_keys", *_ARRAY_ITEM_TYPES):
        op.alter_column("settlements", name, nullable=False)
    op.create_index(
        "ix_settlements_account_trigrams",
        "settlements",
        ["account_keys"],
        postgresql_using="gin",
        postgresql_ops={"account_keys": "gin_trgm_ops"},
    )
    for name in _ARRAY_ITEM_TYPES:
        op.create_index(f"ix_settlements_{name}", "settlements", [name], postgresql_using="gin")
    op.drop_index("ix_fares_postpaid_vehicle", "fares")
    op.create_index(
        "ix_fares_due_age_account",
        "fares",
        ["created_at"],
        postgresql_include=["id", "account_key"],
        postgresql_where="status = 'pending' AND voided_at IS NULL",
    )
    op.execute("ANALYZE settlements")


def downgrade() -> None:
    op.drop_index("ix_fares_due_age_account", "fares")
    op.create_index(
        "ix_fares_postpaid_vehicle",
        "fares",
        ["vehicle_id"],
        postgresql_where="account_key IS NOT NULL",
    )
    for name in ("account_keys", *_ARRAY_ITEM_TYPES):
        op.drop_column("settlements", name)
