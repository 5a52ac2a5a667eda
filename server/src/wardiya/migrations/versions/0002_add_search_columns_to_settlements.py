"""Add search columns to settlements"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

_ID_COLUMNS = ("vehicle_ids", "route_ids")
_FILL_COLUMNS = """
    UPDATE settlements
    SET (account_keys, vehicle_ids, route_ids) = (
        SELECT string_agg(DISTINCT account_key, ' '), array_agg(DISTINCT vehicle_id),
               array_agg(DISTINCT route_id)
        FROM settlement_fares
        JOIN fares ON fares.id = fare_id
        JOIN trips ON trips.id = trip_id
        WHERE settlement_id = settlements.id
    )
"""


def upgrade() -> None:
    op.add_column("settlements", sa.Column("account_keys", sa.Text()))
    for name in _ID_COLUMNS:
        op.add_column("settlements", sa.Column(name, postgresql.ARRAY(sa.Uuid())))
    op.execute(_FILL_COLUMNS)
    for name in ("account_keys", *_ID_COLUMNS):
        op.alter_column("settlements", name, nullable=False)
    op.create_index(
        "ix_settlements_account_trigrams",
        "settlements",
        ["account_keys"],
        postgresql_using="gin",
        postgresql_ops={"account_keys": "gin_trgm_ops"},
    )
    for name in _ID_COLUMNS:
        op.create_index(f"ix_settlements_{name}", "settlements", [name], postgresql_using="gin")
    op.drop_index("ix_fares_postpaid_vehicle", "fares")
    op.execute("ANALYZE settlements")


def downgrade() -> None:
    op.create_index(
        "ix_fares_postpaid_vehicle",
        "fares",
        ["vehicle_id"],
        postgresql_where="account_key IS NOT NULL",
    )
    for name in ("account_keys", *_ID_COLUMNS):
        op.drop_column("settlements", name)
