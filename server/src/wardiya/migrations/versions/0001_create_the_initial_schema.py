"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The exclusion constraints on shifts compare UUIDs in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # The search by part of an account uses a trigram index.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "account_pauses",
        sa.Column("account_key", sa.Text(), nullable=False),
        sa.Column("paused_until", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("account_key", name=op.f("pk_account_pauses")),
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
        sa.UniqueConstraint("name", name=op.f("uq_api_keys_name")),
    )
    op.create_table(
        "daily_emails",
        sa.Column("agency_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("agency_date", name=op.f("pk_daily_emails")),
    )
    op.create_table(
        "gtfs_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running", "succeeded", "failed", name="importstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("error", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gtfs_imports")),
    )
    op.create_index(
        "uq_gtfs_imports_running",
        "gtfs_imports",
        ["status"],
        unique=True,
        postgresql_where=sa.text("status = 'running'"),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "local_id", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "latest_positions",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("route_distance_m", sa.Double(), nullable=True),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("speed_mps", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("shift_id", name=op.f("pk_latest_positions")),
    )
    op.create_table(
        "login_failures",
        sa.Column("staff_id_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("staff_id_hash", name=op.f("pk_login_failures")),
    )
    op.create_table(
        "positions",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("route_distance_m", sa.Double(), nullable=True),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("speed_mps", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("shift_id", "recorded_at", name=op.f("pk_positions")),
    )
    op.create_index(
        op.f("ix_positions_recorded_at"),
        "positions",
        ["recorded_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=True),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("return_route_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("gtfs_agency_name", sa.Text(), nullable=True),
        sa.Column("gtfs_route_id", sa.Text(), nullable=True),
        sa.Column("gtfs_direction_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["return_route_id"],
            ["routes.id"],
            name=op.f("fk_routes_return_route_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
        sa.UniqueConstraint(
            "gtfs_agency_name",
            "gtfs_route_id",
            "gtfs_direction_id",
            name=op.f("uq_routes_gtfs_agency_name_gtfs_route_id_gtfs_direction_id"),
        ),
    )
    op.create_table(
        "segment_statistics",
        sa.Column("segment_key", sa.Text(), nullable=False),
        sa.Column("model_json", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("segment_key", name=op.f("pk_segment_statistics")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("driver", "dispatcher", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "ar", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("staff_id", name=op.f("uq_users_staff_id")),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("fleet_no", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_vehicles_capacity_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("fleet_no", name=op.f("uq_vehicles_fleet_no")),
        sa.UniqueConstraint("plate", name=op.f("uq_vehicles_plate")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "done", name="deletionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        "uq_deletion_requests_open",
        "deletion_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'received'"),
    )
    op.create_table(
        "fare_voids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("fare_local_id", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_fare_voids_driver_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fare_voids_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fare_voids")),
    )
    op.create_index(
        op.f("ix_fare_voids_driver_id_fare_local_id"),
        "fare_voids",
        ["driver_id", "fare_local_id"],
        unique=False,
    )
    op.create_table(
        "route_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("source_polyline", sa.Text(), nullable=True),
        sa.Column("is_line_approximate", sa.Boolean(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("run_time_sec", sa.Integer(), nullable=False),
        sa.Column("maneuvers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_route_versions_route_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_versions")),
    )
    op.create_index(
        op.f("ix_route_versions_route_id"), "route_versions", ["route_id"], unique=False
    )
    op.create_index(
        "uq_route_versions_current",
        "route_versions",
        ["route_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dispatcher_id", sa.Uuid(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("receipt_number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dispatcher_id"], ["users.id"], name=op.f("fk_settlements_dispatcher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlements")),
    )
    op.create_index(
        op.f("ix_settlements_receipt_number"), "settlements", ["receipt_number"], unique=False
    )
    op.create_index(
        op.f("ix_settlements_settled_at_id"), "settlements", ["settled_at", "id"], unique=False
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("headway_minutes", sa.Integer(), nullable=False),
        sa.Column("actual_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("actual_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "assigned",
                "active",
                "completed",
                "cancelled",
                "missed",
                name="shiftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_source",
            sa.Enum(
                "driver", "dispatcher", "job", name="shiftendsource", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("driver_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("vehicle_changed_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("driver_id"), "="),
            (sa.text("tstzrange(planned_start, planned_end)"), "&&"),
            where=sa.text("status IN ('assigned', 'active')"),
            using="gist",
            name="ex_shifts_driver_id_overlap",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            (sa.text("tstzrange(planned_start, planned_end)"), "&&"),
            where=sa.text("status IN ('assigned', 'active')"),
            using="gist",
            name="ex_shifts_vehicle_id_overlap",
        ),
        sa.CheckConstraint("planned_end > planned_start", name=op.f("ck_shifts_end_after_start")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_shifts_driver_id")),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_shifts_route_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_shifts_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_driver_id_planned_start"),
        "shifts",
        ["driver_id", "planned_start"],
        unique=False,
    )
    op.create_index(
        "ix_shifts_flagged",
        "shifts",
        ["planned_start"],
        unique=False,
        postgresql_where=sa.text("is_flagged"),
    )
    op.create_index(op.f("ix_shifts_planned_start"), "shifts", ["planned_start"], unique=False)
    op.create_index(op.f("ix_shifts_route_id"), "shifts", ["route_id"], unique=False)
    op.create_index(
        op.f("ix_shifts_status_planned_start"), "shifts", ["status", "planned_start"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_vehicle_id_planned_start"),
        "shifts",
        ["vehicle_id", "planned_start"],
        unique=False,
    )
    op.create_index(
        "uq_shifts_active_driver",
        "shifts",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "account_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "settled",
                "reversed",
                "voided",
                "moved_in",
                "moved_out",
                "paused",
                "resumed",
                "driver_notified",
                "dispatch_notified",
                "emailed",
                name="accounteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("fare_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("settlement_id", sa.Uuid(), nullable=True),
        sa.Column("other_account_ref", sa.Text(), nullable=True),
        sa.Column("paused_until", sa.Date(), nullable=True),
        sa.Column(
            "notification_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["settlement_id"], ["settlements.id"], name=op.f("fk_account_events_settlement_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_events")),
    )
    op.create_index(
        op.f("ix_account_events_account_key_occurred_at_id"),
        "account_events",
        ["account_key", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_account_events_emailed",
        "account_events",
        ["account_key"],
        unique=True,
        postgresql_where=sa.text("kind = 'emailed'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "overdue",
                "escalation",
                "shift_start",
                "manual",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("age_days", sa.Integer(), nullable=True),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_emitted", sa.Boolean(), nullable=False),
        sa.Column("total_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("fare_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_notifications_shift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("shift_id", name=op.f("uq_notifications_shift_id")),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_notified_at_id"),
        "notifications",
        ["recipient_id", "notified_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unemitted",
        "notifications",
        ["id"],
        unique=False,
        postgresql_where=sa.text("NOT is_emitted"),
    )
    op.create_index(
        "uq_notifications_unread_digest",
        "notifications",
        ["recipient_id", "age_days"],
        unique=True,
        postgresql_where=sa.text(
            "age_days IS NOT NULL AND read_at IS NULL AND withdrawn_at IS NULL"
        ),
    )
    op.create_table(
        "settlement_reversals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("settlement_id", sa.Uuid(), nullable=False),
        sa.Column("dispatcher_id", sa.Uuid(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dispatcher_id"], ["users.id"], name=op.f("fk_settlement_reversals_dispatcher_id")
        ),
        sa.ForeignKeyConstraint(
            ["settlement_id"],
            ["settlements.id"],
            name=op.f("fk_settlement_reversals_settlement_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlement_reversals")),
        sa.UniqueConstraint("settlement_id", name=op.f("uq_settlement_reversals_settlement_id")),
    )
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_version_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("instruction", sa.Text(), nullable=True),
        sa.Column("dwell_sec", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("planned_offset_sec", sa.Integer(), nullable=False),
        sa.Column("is_offset_fixed", sa.Boolean(), nullable=False),
        sa.Column("waypoints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_stops_route_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["route_version_id"],
            ["route_versions.id"],
            name=op.f("fk_stops_route_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        sa.UniqueConstraint("route_version_id", "seq", name=op.f("uq_stops_route_version_id_seq")),
    )
    op.create_index(op.f("ix_stops_route_id"), "stops", ["route_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_version_id", sa.Uuid(), nullable=False),
        sa.Column("external_trip_id", sa.Text(), nullable=True),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actual_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("actual_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delay_sec", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "running",
                "completed",
                "cancelled",
                name="tripstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_trips_route_id")),
        sa.ForeignKeyConstraint(
            ["route_version_id"], ["route_versions.id"], name=op.f("fk_trips_route_version_id")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_trips_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        sa.UniqueConstraint("shift_id", "seq", name=op.f("uq_trips_shift_id_seq")),
    )
    op.create_index(op.f("ix_trips_route_id"), "trips", ["route_id"], unique=False)
    op.create_table(
        "vehicle_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("previous_vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["previous_vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_vehicle_changes_previous_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_vehicle_changes_shift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_changes")),
    )
    op.create_index(
        op.f("ix_vehicle_changes_shift_id"), "vehicle_changes", ["shift_id"], unique=False
    )
    op.create_table(
        "fares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "cash", "postpaid", name="faremethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("paid", "pending", "settled", name="farestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_ref", sa.Text(), nullable=True),
        sa.Column("account_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("notified_age_days", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "(method = 'postpaid') = (account_key IS NOT NULL)", name=op.f("ck_fares_account")
        ),
        sa.CheckConstraint(
            "(method = 'postpaid') = (status <> 'paid')", name=op.f("ck_fares_status")
        ),
        sa.CheckConstraint(
            "status <> 'settled' OR voided_at IS NULL", name=op.f("ck_fares_settled_not_voided")
        ),
        sa.CheckConstraint("amount > 0 AND amount <= 10000", name=op.f("ck_fares_amount_in_range")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_fares_driver_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_fares_trip_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_fares_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fares")),
        sa.UniqueConstraint("driver_id", "local_id", name=op.f("uq_fares_driver_id_local_id")),
    )
    op.create_index(
        "ix_fares_due_account",
        "fares",
        ["account_key", "created_at"],
        unique=False,
        postgresql_include=["amount", "vehicle_id", "trip_id"],
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_fares_due_age",
        "fares",
        ["created_at", "id"],
        unique=False,
        postgresql_include=["amount"],
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_fares_due_driver",
        "fares",
        ["driver_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_fares_due_level",
        "fares",
        ["notified_age_days", "created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_fares_due_vehicle",
        "fares",
        ["vehicle_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_fares_postpaid_account_trigrams",
        "fares",
        ["account_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"account_key": "gin_trgm_ops"},
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.create_index(
        "ix_fares_postpaid_driver",
        "fares",
        ["driver_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.create_index(
        "ix_fares_postpaid_vehicle",
        "fares",
        ["vehicle_id"],
        unique=False,
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.create_index(op.f("ix_fares_trip_id"), "fares", ["trip_id"], unique=False)
    op.create_table(
        "passenger_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("boarded", sa.Integer(), nullable=False),
        sa.Column("alighted", sa.Integer(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.Column("replaces_local_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "boarded >= 0 AND alighted >= 0", name=op.f("ck_passenger_counts_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["stop_id"], ["stops.id"], name=op.f("fk_passenger_counts_stop_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_passenger_counts_trip_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passenger_counts")),
    )
    op.create_index(
        "ix_passenger_counts_replacements",
        "passenger_counts",
        ["trip_id", "replaces_local_id"],
        unique=False,
        postgresql_where=sa.text("replaces_local_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_passenger_counts_trip_id"), "passenger_counts", ["trip_id"], unique=False
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("passenger", "system", name="ratingsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_ratings_score_in_range")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_ratings_driver_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_ratings_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
    )
    op.create_index(
        op.f("ix_ratings_driver_id_created_at"),
        "ratings",
        ["driver_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_ratings_system",
        "ratings",
        ["trip_id"],
        unique=True,
        postgresql_where=sa.text("source = 'system'"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "breakdown",
                "accident",
                "delay",
                "passenger_incident",
                "other",
                name="reportcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "is_urgent",
            sa.Boolean(),
            sa.Computed(
                "status = 'open' AND category IN ('accident', 'breakdown')", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'resolved') = (resolved_at IS NOT NULL)", name=op.f("ck_reports_resolved_at")
        ),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_reports_location")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_reports_driver_id")),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["users.id"], name=op.f("fk_reports_resolved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_reports_route_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_reports_shift_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_reports_trip_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_reports_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("driver_id", "local_id", name=op.f("uq_reports_driver_id_local_id")),
    )
    op.create_index(
        op.f("ix_reports_driver_id_created_at"),
        "reports",
        ["driver_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_is_urgent_created_at_id"),
        "reports",
        ["is_urgent", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_shift_id"), "reports", ["shift_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_is_urgent_created_at_id"),
        "reports",
        ["status", "is_urgent", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_trip_id"), "reports", ["trip_id"], unique=False)
    op.create_table(
        "stop_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("planned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_learned", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_stop_events_stop_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_stop_events_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stop_events")),
        sa.UniqueConstraint("trip_id", "stop_id", name=op.f("uq_stop_events_trip_id_stop_id")),
    )
    op.create_index(
        "ix_stop_events_unlearned",
        "stop_events",
        ["arrived_at"],
        unique=False,
        postgresql_where=sa.text("arrived_at IS NOT NULL AND NOT is_learned"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column(
            "audience",
            sa.Enum(
                "dispatch", "driver", "route", "all", name="audience", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("to_driver_id", sa.Uuid(), nullable=True),
        sa.Column("to_route_id", sa.Uuid(), nullable=True),
        sa.Column("thread_driver_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("chat", "instruction", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(audience = 'driver') = (to_driver_id IS NOT NULL)", name=op.f("ck_messages_to_driver")
        ),
        sa.CheckConstraint(
            "audience <> 'dispatch' OR kind = 'chat'", name=op.f("ck_messages_driver_sends_chat")
        ),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_messages_from_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_messages_report_id")),
        sa.ForeignKeyConstraint(
            ["thread_driver_id"], ["users.id"], name=op.f("fk_messages_thread_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_driver_id"], ["users.id"], name=op.f("fk_messages_to_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_route_id"],
            ["routes.id"],
            name=op.f("fk_messages_to_route_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("seq", name=op.f("uq_messages_seq")),
    )
    op.create_index(
        "ix_messages_broadcasts",
        "messages",
        ["seq"],
        unique=False,
        postgresql_where=sa.text("thread_driver_id IS NULL OR kind = 'instruction'"),
    )
    op.create_index(op.f("ix_messages_report_id"), "messages", ["report_id"], unique=False)
    op.create_index(
        op.f("ix_messages_thread_driver_id_seq"),
        "messages",
        ["thread_driver_id", "seq"],
        unique=False,
    )
    op.create_table(
        "notification_fares",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("fare_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_no", sa.Text(), nullable=False),
        sa.Column("is_counted", sa.Boolean(), server_default="true", nullable=False),
        sa.ForeignKeyConstraint(
            ["fare_id"], ["fares.id"], name=op.f("fk_notification_fares_fare_id")
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_fares_notification_id"),
        ),
        sa.PrimaryKeyConstraint("notification_id", "fare_id", name=op.f("pk_notification_fares")),
    )
    op.create_index(
        op.f("ix_notification_fares_fare_id"), "notification_fares", ["fare_id"], unique=False
    )
    op.create_table(
        "settlement_fares",
        sa.Column("settlement_id", sa.Uuid(), nullable=False),
        sa.Column("fare_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fare_id"], ["fares.id"], name=op.f("fk_settlement_fares_fare_id")
        ),
        sa.ForeignKeyConstraint(
            ["settlement_id"], ["settlements.id"], name=op.f("fk_settlement_fares_settlement_id")
        ),
        sa.PrimaryKeyConstraint("settlement_id", "fare_id", name=op.f("pk_settlement_fares")),
    )
    op.create_index(
        op.f("ix_settlement_fares_fare_id"), "settlement_fares", ["fare_id"], unique=False
    )
    op.create_table(
        "message_receipts",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_seq", sa.BigInteger(), nullable=False),
        sa.Column("is_from_driver", sa.Boolean(), nullable=False),
        sa.Column("requires_ack", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_message_receipts_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_message_receipts_message_id")
        ),
        sa.PrimaryKeyConstraint("message_id", "driver_id", name=op.f("pk_message_receipts")),
    )
    op.create_index(
        op.f("ix_message_receipts_driver_id_message_seq"),
        "message_receipts",
        ["driver_id", "message_seq"],
        unique=False,
    )
    op.create_index(
        "ix_message_receipts_pending",
        "message_receipts",
        ["is_from_driver", "driver_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL OR (requires_ack AND ack_at IS NULL)"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_message_receipts_pending",
        table_name="message_receipts",
        postgresql_where=sa.text("read_at IS NULL OR (requires_ack AND ack_at IS NULL)"),
    )
    op.drop_index(op.f("ix_message_receipts_driver_id_message_seq"), table_name="message_receipts")
    op.drop_table("message_receipts")
    op.drop_index(op.f("ix_settlement_fares_fare_id"), table_name="settlement_fares")
    op.drop_table("settlement_fares")
    op.drop_index(op.f("ix_notification_fares_fare_id"), table_name="notification_fares")
    op.drop_table("notification_fares")
    op.drop_index(op.f("ix_messages_thread_driver_id_seq"), table_name="messages")
    op.drop_index(op.f("ix_messages_report_id"), table_name="messages")
    op.drop_index(
        "ix_messages_broadcasts",
        table_name="messages",
        postgresql_where=sa.text("thread_driver_id IS NULL OR kind = 'instruction'"),
    )
    op.drop_table("messages")
    op.drop_index(
        "ix_stop_events_unlearned",
        table_name="stop_events",
        postgresql_where=sa.text("arrived_at IS NOT NULL AND NOT is_learned"),
    )
    op.drop_table("stop_events")
    op.drop_index(op.f("ix_reports_trip_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_status_is_urgent_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_shift_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_is_urgent_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_driver_id_created_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        "uq_ratings_system", table_name="ratings", postgresql_where=sa.text("source = 'system'")
    )
    op.drop_index(op.f("ix_ratings_driver_id_created_at"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(op.f("ix_passenger_counts_trip_id"), table_name="passenger_counts")
    op.drop_index(
        "ix_passenger_counts_replacements",
        table_name="passenger_counts",
        postgresql_where=sa.text("replaces_local_id IS NOT NULL"),
    )
    op.drop_table("passenger_counts")
    op.drop_index(op.f("ix_fares_trip_id"), table_name="fares")
    op.drop_index(
        "ix_fares_postpaid_vehicle",
        table_name="fares",
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.drop_index(
        "ix_fares_postpaid_driver",
        table_name="fares",
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.drop_index(
        "ix_fares_postpaid_account_trigrams",
        table_name="fares",
        postgresql_using="gin",
        postgresql_ops={"account_key": "gin_trgm_ops"},
        postgresql_where=sa.text("account_key IS NOT NULL"),
    )
    op.drop_index(
        "ix_fares_due_vehicle",
        table_name="fares",
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.drop_index(
        "ix_fares_due_level",
        table_name="fares",
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.drop_index(
        "ix_fares_due_driver",
        table_name="fares",
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.drop_index(
        "ix_fares_due_age",
        table_name="fares",
        postgresql_include=["amount"],
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.drop_index(
        "ix_fares_due_account",
        table_name="fares",
        postgresql_include=["amount", "vehicle_id", "trip_id"],
        postgresql_where=sa.text("status = 'pending' AND voided_at IS NULL"),
    )
    op.drop_table("fares")
    op.drop_index(op.f("ix_vehicle_changes_shift_id"), table_name="vehicle_changes")
    op.drop_table("vehicle_changes")
    op.drop_index(op.f("ix_trips_route_id"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_stops_route_id"), table_name="stops")
    op.drop_table("stops")
    op.drop_table("settlement_reversals")
    op.drop_index(
        "uq_notifications_unread_digest",
        table_name="notifications",
        postgresql_where=sa.text(
            "age_days IS NOT NULL AND read_at IS NULL AND withdrawn_at IS NULL"
        ),
    )
    op.drop_index(
        "ix_notifications_unemitted",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_emitted"),
    )
    op.drop_index(op.f("ix_notifications_recipient_id_notified_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_account_events_emailed",
        table_name="account_events",
        postgresql_where=sa.text("kind = 'emailed'"),
    )
    op.drop_index(op.f("ix_account_events_account_key_occurred_at_id"), table_name="account_events")
    op.drop_table("account_events")
    op.drop_index(
        "uq_shifts_active_driver",
        table_name="shifts",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_shifts_vehicle_id_planned_start"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_status_planned_start"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_route_id"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_planned_start"), table_name="shifts")
    op.drop_index("ix_shifts_flagged", table_name="shifts", postgresql_where=sa.text("is_flagged"))
    op.drop_index(op.f("ix_shifts_driver_id_planned_start"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(op.f("ix_settlements_settled_at_id"), table_name="settlements")
    op.drop_index(op.f("ix_settlements_receipt_number"), table_name="settlements")
    op.drop_table("settlements")
    op.drop_index(
        "uq_route_versions_current",
        table_name="route_versions",
        postgresql_where=sa.text("is_current"),
    )
    op.drop_index(op.f("ix_route_versions_route_id"), table_name="route_versions")
    op.drop_table("route_versions")
    op.drop_index(op.f("ix_fare_voids_driver_id_fare_local_id"), table_name="fare_voids")
    op.drop_table("fare_voids")
    op.drop_index(
        "uq_deletion_requests_open",
        table_name="deletion_requests",
        postgresql_where=sa.text("status = 'received'"),
    )
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("vehicles")
    op.drop_table("users")
    op.drop_table("segment_statistics")
    op.drop_table("routes")
    op.drop_index(op.f("ix_positions_recorded_at"), table_name="positions", postgresql_using="brin")
    op.drop_table("positions")
    op.drop_table("login_failures")
    op.drop_table("latest_positions")
    op.drop_table("job_runs")
    op.drop_table("idempotency_keys")
    op.drop_index(
        "uq_gtfs_imports_running",
        table_name="gtfs_imports",
        postgresql_where=sa.text("status = 'running'"),
    )
    op.drop_table("gtfs_imports")
    op.drop_table("daily_emails")
    op.drop_table("api_keys")
    op.drop_table("account_pauses")
