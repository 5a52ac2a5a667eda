"""Store the load of trips"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

_FILL_LOADS = """
    UPDATE trips SET load = totals.load
    FROM (
        SELECT trip_id, sum(boarded - alighted) AS load
        FROM passenger_counts AS counts
        WHERE NOT EXISTS (
            SELECT FROM passenger_counts
            WHERE trip_id = counts.trip_id AND replaces_local_id = counts.local_id
        )
        GROUP BY trip_id
    ) AS totals
    WHERE trips.id = totals.trip_id AND totals.load > 0
"""


def upgrade() -> None:
    op.add_column("trips", sa.Column("load", sa.Integer(), server_default="0", nullable=False))
    op.execute(_FILL_LOADS)


def downgrade() -> None:
    op.drop_column("trips", "load")
