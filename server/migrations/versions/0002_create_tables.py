"""Create the tables of the first release."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "address_points",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("neighborhood", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("pk_address_points")),
    )
    op.create_table(
        "import_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "regions",
                "stations",
                "public_facilities",
                "official_list",
                name="importkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("input_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running", "succeeded", "failed", name="importstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("removed_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("warnings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_runs")),
    )
    op.create_index("ix_import_runs_created_at", "import_runs", ["created_at", "id"], unique=False)
    op.create_table(
        "job_schedules",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_schedules")),
    )
    op.create_table(
        "medicines",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_medicines")),
    )
    op.create_table(
        "moderators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderators")),
        sa.UniqueConstraint("username", name=op.f("uq_moderators_username")),
    )
    op.create_table(
        "place_cell_counts",
        sa.Column("axis_minute", sa.Integer(), nullable=False),
        sa.Column("cell_number", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "lodging",
                "park",
                "pharmacy",
                "hospital",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("admission_mask", sa.SmallInteger(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.Double(), nullable=False),
        sa.Column("lon_sum", sa.Double(), nullable=False),
        sa.Column("sequence_number_sum", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "axis_minute",
            "cell_number",
            "category",
            "admission_mask",
            name=op.f("pk_place_cell_counts"),
        ),
    )
    op.create_table(
        "ranking_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_ranking_events_period_order")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ranking_events")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "regions",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("region1", sa.Text(), nullable=False),
        sa.Column("region2", sa.Text(), nullable=False),
        sa.Column("region3", sa.Text(), nullable=False),
        sa.Column("region1_en", sa.Text(), nullable=False),
        sa.Column("region2_en", sa.Text(), nullable=False),
        sa.Column("region3_en", sa.Text(), nullable=False),
        sa.Column("region3_aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "boundary",
            Geometry(
                geometry_type="MULTIPOLYGON",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column(
            "lat",
            sa.Double(),
            sa.Computed("ST_Y(ST_PointOnSurface(boundary))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "lon",
            sa.Double(),
            sa.Computed("ST_X(ST_PointOnSurface(boundary))", persisted=True),
            nullable=False,
        ),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_regions")),
    )
    op.create_index(
        "ix_regions_boundary", "regions", ["boundary"], unique=False, postgresql_using="gist"
    )
    op.create_index(
        "ix_regions_search_vector",
        "regions",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "stations",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("name", "lat", "lon", name=op.f("pk_stations")),
    )
    op.create_index(
        "ix_stations_location", "stations", ["location"], unique=False, postgresql_using="gist"
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("nickname_key", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("ko", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("recovery_code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("referral_code", sa.Text(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lon", sa.Double(), nullable=True),
        sa.Column(
            "home_location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(home_lon, home_lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("home_region_code", sa.Text(), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_users_nickname_key")),
        sa.UniqueConstraint("recovery_code_hash", name=op.f("uq_users_recovery_code_hash")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_users_referral_code")),
    )
    op.create_index(
        op.f("ix_users_home_location"),
        "users",
        ["home_location"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "weather_cell_feeds",
        sa.Column("cell_x", sa.Integer(), nullable=False),
        sa.Column("cell_y", sa.Integer(), nullable=False),
        sa.Column(
            "feed",
            sa.Enum(
                "kma_forecast",
                "kma_observation",
                "kma_nowcast",
                "ecmwf",
                "gfs",
                "icon",
                "jma",
                "air_quality",
                name="feed",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload", sa.LargeBinary(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_fetching", sa.Boolean(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("cell_x", "cell_y", "feed", name=op.f("pk_weather_cell_feeds")),
    )
    op.create_table(
        "weather_provider_usage",
        sa.Column(
            "provider",
            sa.Enum("kma", "open_meteo", name="provider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("call_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("provider", "day", name=op.f("pk_weather_provider_usage")),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_user_id", name=op.f("uq_blocks_blocker_id_blocked_user_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credentials_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credentials")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_credentials_secret_hash")),
    )
    op.create_index(op.f("ix_credentials_user_id"), "credentials", ["user_id"], unique=False)
    op.create_table(
        "dogs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "size",
            sa.Enum("small", "medium", "large", name="dogsize", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_dogs_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dogs")),
    )
    op.create_index(op.f("ix_dogs_created_by"), "dogs", ["created_by"], unique=False)
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "content_type",
            sa.Enum(
                "post",
                "comment",
                "review",
                "one_liner",
                "lost_report",
                "sighting",
                name="contenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "false_information",
                "personal_information",
                "prohibited_trade",
                "other",
                name="flagreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "upheld", "dismissed", name="flagstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_flags_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint(
            "reporter_id",
            "content_type",
            "content_id",
            name=op.f("uq_flags_reporter_id_content_type_content_id"),
        ),
    )
    op.create_index(op.f("ix_flags_content_id"), "flags", ["content_id"], unique=False)
    op.create_index(
        op.f("ix_flags_status_created_at"), "flags", ["status", "created_at"], unique=False
    )
    op.create_table(
        "lost_report_quotas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_lost_report_quotas_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_lost_report_quotas")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "public",
                "log_photo",
                "claim_document",
                name="mediapurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploaded", "attached", "released", name="mediastatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("url", name=op.f("uq_media_url")),
    )
    op.create_index(
        op.f("ix_media_created_at"),
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'attached'"),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "moderator_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_moderator_sessions_moderator_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_moderator_sessions")),
    )
    op.create_index(
        op.f("ix_moderator_sessions_moderator_id"),
        "moderator_sessions",
        ["moderator_id"],
        unique=False,
    )
    op.create_table(
        "muted_notification_groups",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "lost_dog_alerts",
                "lost_report_updates",
                "comments",
                "shop",
                "moderation",
                name="notificationgroup",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notification_groups_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "group", name=op.f("pk_muted_notification_groups")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "lost_dog_alert",
                "lost_report_filed",
                "lost_report_expiring",
                "sighting",
                "comment",
                "moderator_decision",
                "new_review",
                "owner_reply",
                "weekly_report",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_key", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "subject_id",
            "kind",
            "occurrence_key",
            "recipient_id",
            name=op.f("uq_notifications_subject_id_kind_occurrence_key_recipient_id"),
        ),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"),
        "notifications",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "lodging",
                "park",
                "pharmacy",
                "hospital",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "location_precision",
            sa.Enum(
                "exact",
                "approximate",
                "district",
                name="locationprecision",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "parking",
            sa.Enum(
                "none",
                "free",
                "paid",
                "available",
                "unknown",
                name="parking",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("pet_policy", sa.Text(), nullable=True),
        sa.Column(
            "admission_policy",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "hours", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "holiday_hours",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "closure_rules",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("hours_text", sa.Text(), nullable=True),
        sa.Column("check_in_time", sa.Text(), nullable=True),
        sa.Column("check_out_time", sa.Text(), nullable=True),
        sa.Column("field_authorities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "official",
                "public",
                "report",
                "owner",
                name="placesource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "rejected",
                "closed",
                name="placestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("official_external_id", sa.Text(), nullable=True),
        sa.Column("public_external_id", sa.Text(), nullable=True),
        sa.Column("source_date", sa.Date(), nullable=True),
        sa.Column("left_official_list_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("left_public_data_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspect_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmation_count", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("verified_owner_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column(
            "review_conditions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("region1", sa.Text(), nullable=False),
        sa.Column("region2", sa.Text(), nullable=False),
        sa.Column("region3", sa.Text(), nullable=False),
        sa.Column("region_label", sa.Text(), nullable=False),
        sa.Column("effective_admission", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("admission_mask", sa.SmallInteger(), nullable=False),
        sa.Column("encoded_timetable", sa.Text(), nullable=True),
        sa.Column("open_minutes", postgresql.INT4MULTIRANGE(), nullable=False),
        sa.Column("closure_mask", sa.BigInteger(), nullable=False),
        sa.Column("has_irregular_hours", sa.Boolean(), nullable=False),
        sa.Column("name_length", sa.Integer(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "cell_number",
            sa.Integer(),
            sa.Computed("floor(lat / 0.5) * 1000 + floor(lon / 0.5)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_places_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["verified_owner_id"],
            ["users.id"],
            name=op.f("fk_places_verified_owner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("official_external_id", name=op.f("uq_places_official_external_id")),
        sa.UniqueConstraint("public_external_id", name=op.f("uq_places_public_external_id")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_places_sequence_number")),
    )
    op.create_index(op.f("ix_places_created_by"), "places", ["created_by"], unique=False)
    op.create_index(
        "ix_places_irregular_hours",
        "places",
        ["lat", "lon"],
        unique=False,
        postgresql_include=[
            "cell_number",
            "sequence_number",
            "category",
            "admission_mask",
            "closure_mask",
            "open_minutes",
        ],
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.location_precision <> 'district' AND places.has_irregular_hours"
        ),
    )
    op.create_index(
        "ix_places_location", "places", ["location"], unique=False, postgresql_using="gist"
    )
    op.create_index(
        "ix_places_location_cafe",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'cafe'"
        ),
    )
    op.create_index(
        "ix_places_location_hospital",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'hospital'"
        ),
    )
    op.create_index(
        "ix_places_location_lodging",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'lodging'"
        ),
    )
    op.create_index(
        "ix_places_location_park",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'park'"
        ),
    )
    op.create_index(
        "ix_places_location_pharmacy",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'pharmacy'"
        ),
    )
    op.create_index(
        "ix_places_location_restaurant",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.category = 'restaurant'"
        ),
    )
    op.create_index(
        "ix_places_queued",
        "places",
        ["status"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'pending' OR suspect_since IS NOT NULL OR left_official_list_at IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_places_search_vector",
        "places",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_places_verified_owner_id"), "places", ["verified_owner_id"], unique=False
    )
    op.create_index(
        "ix_places_viewport",
        "places",
        ["cell_number", "lat", "lon"],
        unique=False,
        postgresql_include=[
            "sequence_number",
            "category",
            "admission_mask",
            "closure_mask",
            "open_minutes",
        ],
        postgresql_where=sa.text(
            "places.status IN ('pending', 'active') AND places.location_precision <> 'district'"
        ),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("walkmate", "trade", "news", name="postcategory", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=True),
        sa.Column("is_sold", sa.Boolean(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "(category = 'trade') = (price_krw IS NOT NULL)",
            name=op.f("ck_posts_only_trades_have_price"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_region_code_created_at_id"),
        "posts",
        ["region_code", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("referrer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["referrer_id"], ["users.id"], name=op.f("fk_referrals_referrer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_referrals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("user_id", name=op.f("uq_referrals_user_id")),
    )
    op.create_index(
        op.f("ix_referrals_referrer_id_created_at_id"),
        "referrals",
        ["referrer_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "score_buckets",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "board",
            sa.Enum("footprints", "invites", name="board", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("bucket_index", sa.Integer(), nullable=False),
        sa.Column("score_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["ranking_events.id"],
            name=op.f("fk_score_buckets_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "event_id", "board", "points", "bucket_index", name=op.f("pk_score_buckets")
        ),
    )
    op.create_table(
        "scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "board",
            sa.Enum("footprints", "invites", name="board", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("arrival_index", sa.Integer(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("day_points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["ranking_events.id"], name=op.f("fk_scores_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "event_id", "board", name=op.f("pk_scores")),
    )
    op.create_index(
        "ix_scores_order",
        "scores",
        ["event_id", "board", sa.literal_column("points DESC"), "arrival_index", "user_id"],
        unique=False,
    )
    op.create_table(
        "walk_pins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_walk_pins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_walk_pins")),
    )
    op.create_index(
        op.f("ix_walk_pins_user_id_created_at_id"),
        "walk_pins",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "approve_place",
                "reject_place",
                "keep_place",
                "close_place",
                "reopen_place",
                "merge_place",
                "accept_error_report",
                "reject_error_report",
                "approve_claim",
                "reject_claim",
                "revoke_owner",
                "hide_content",
                "restore_content",
                "dismiss_flags",
                "remove_reply",
                "suspend_user",
                "reinstate_user",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "content_type",
            sa.Enum(
                "post",
                "comment",
                "review",
                "one_liner",
                "lost_report",
                "sighting",
                name="contenttype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("place_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_audit_entries_place_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_target_id"),
        "audit_entries",
        ["action", "target_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_place_id"), "audit_entries", ["place_id"], unique=False)
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "care_members",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "carer", name="carerole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_care_members_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_care_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", "user_id", name=op.f("pk_care_members")),
    )
    op.create_index(
        "ix_care_members_owner",
        "care_members",
        ["dog_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_index(op.f("ix_care_members_user_id"), "care_members", ["user_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "error_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "field",
            sa.Enum(
                "name",
                "category",
                "address",
                "location",
                "phone",
                "hours",
                "pet_policy",
                "parking",
                "closed",
                "no_dogs",
                name="reportedfield",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("proposal", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                name="errorreportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_error_reports_place_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_error_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_error_reports")),
    )
    op.create_index(op.f("ix_error_reports_place_id"), "error_reports", ["place_id"], unique=False)
    op.create_index(
        op.f("ix_error_reports_reporter_id"), "error_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_error_reports_status_created_at"),
        "error_reports",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_error_reports_pending",
        "error_reports",
        ["place_id", "field", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_invites_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("fk_invites_used_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_created_by"), "invites", ["created_by"], unique=False)
    op.create_index(op.f("ix_invites_dog_id"), "invites", ["dog_id"], unique=False)
    op.create_index(op.f("ix_invites_used_by"), "invites", ["used_by"], unique=False)
    op.create_table(
        "live_statuses",
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=True),
        sa.Column("cell_x", sa.Integer(), nullable=False),
        sa.Column("cell_y", sa.Integer(), nullable=False),
        sa.Column("activity_token", sa.Text(), nullable=True),
        sa.Column(
            "activity_environment",
            sa.Enum("production", "sandbox", name="pushenvironment", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("appearance", sa.Text(), nullable=False),
        sa.Column("shown_values", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["credential_id"],
            ["credentials.id"],
            name=op.f("fk_live_statuses_credential_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_live_statuses_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("credential_id", name=op.f("pk_live_statuses")),
    )
    op.create_index(op.f("ix_live_statuses_dog_id"), "live_statuses", ["dog_id"], unique=False)
    op.create_table(
        "log_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "poop",
                "pee",
                "meal",
                "walk",
                "note",
                "photo",
                name="entrytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_log_entries_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_log_entries_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_log_entries")),
    )
    op.create_index(op.f("ix_log_entries_author_id"), "log_entries", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_log_entries_dog_id_occurred_at"),
        "log_entries",
        ["dog_id", "occurred_at"],
        unique=False,
        postgresql_include=["type"],
    )
    op.create_index(
        op.f("ix_log_entries_photo_url"),
        "log_entries",
        ["photo_url"],
        unique=False,
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.create_table(
        "lost_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "found", "closed", name="lostreportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("region_label", sa.Text(), nullable=False),
        sa.Column("region_label_en", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("landmark", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_alert_pending", sa.Boolean(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_lost_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_lost_reports_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lost_reports")),
        sa.UniqueConstraint("public_token", name=op.f("uq_lost_reports_public_token")),
    )
    op.create_index(op.f("ix_lost_reports_author_id"), "lost_reports", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_lost_reports_created_at"),
        "lost_reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_alert_pending"),
    )
    op.create_index(op.f("ix_lost_reports_dog_id"), "lost_reports", ["dog_id"], unique=False)
    op.create_index(
        op.f("ix_lost_reports_expires_at"),
        "lost_reports",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_lost_reports_location"),
        "lost_reports",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_lost_reports_open_dog",
        "lost_reports",
        ["dog_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "medications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("times", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "interval_unit",
            sa.Enum("day", "month", name="intervalunit", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("interval_count", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_medications_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medications")),
    )
    op.create_index(op.f("ix_medications_dog_id"), "medications", ["dog_id"], unique=False)
    op.create_table(
        "medicine_price_summaries",
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("medicine_key", sa.Text(), nullable=False),
        sa.Column(
            "weight_band",
            sa.Enum(
                "under 5", "5–10", "10–20", "20+", name="weightband", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("medicine", sa.Text(), nullable=False),
        sa.Column("median_price", sa.Integer(), nullable=False),
        sa.Column("median_unit_price", sa.Integer(), nullable=False),
        sa.Column("price_count", sa.Integer(), nullable=False),
        sa.Column("prescription_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_medicine_price_summaries_place_id")
        ),
        sa.PrimaryKeyConstraint(
            "place_id", "medicine_key", "weight_band", name=op.f("pk_medicine_price_summaries")
        ),
    )
    op.create_index(
        op.f("ix_medicine_price_summaries_medicine_key_weight_band"),
        "medicine_price_summaries",
        ["medicine_key", "weight_band"],
        unique=False,
    )
    op.create_table(
        "medicine_prices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("medicine", sa.Text(), nullable=False),
        sa.Column("medicine_key", sa.Text(), nullable=False),
        sa.Column(
            "weight_band",
            sa.Enum(
                "under 5", "5–10", "10–20", "20+", name="weightband", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("prescription", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_medicine_prices_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_medicine_prices_place_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medicine_prices")),
        sa.UniqueConstraint(
            "author_id",
            "place_id",
            "medicine_key",
            "weight_band",
            "quantity",
            name="uq_medicine_prices_pack",
        ),
    )
    op.create_index(
        "ix_medicine_prices_group",
        "medicine_prices",
        ["place_id", "medicine_key", "weight_band", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "one_liners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_one_liners_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_one_liners_place_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_liners")),
    )
    op.create_index(op.f("ix_one_liners_author_id"), "one_liners", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_one_liners_place_id_created_at_id"),
        "one_liners",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "owner_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "revoked",
                name="claimstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("document_url", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (document_url IS NOT NULL)",
            name=op.f("ck_owner_claims_pending_document"),
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_owner_claims_place_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_owner_claims_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owner_claims")),
        sa.UniqueConstraint("user_id", "place_id", name=op.f("uq_owner_claims_user_id_place_id")),
    )
    op.create_index(op.f("ix_owner_claims_place_id"), "owner_claims", ["place_id"], unique=False)
    op.create_index(
        op.f("ix_owner_claims_status_created_at"),
        "owner_claims",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_owner_claims_approved",
        "owner_claims",
        ["place_id"],
        unique=True,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_table(
        "place_confirmations",
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_confirmations_place_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_place_confirmations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("place_id", "user_id", name=op.f("pk_place_confirmations")),
    )
    op.create_index(
        op.f("ix_place_confirmations_user_id"), "place_confirmations", ["user_id"], unique=False
    )
    op.create_table(
        "place_view_counts",
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_view_counts_place_id")
        ),
        sa.PrimaryKeyConstraint("place_id", "day", name=op.f("pk_place_view_counts")),
    )
    op.create_table(
        "push_registrations",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "environment",
            sa.Enum("production", "sandbox", name="pushenvironment", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["credential_id"],
            ["credentials.id"],
            name=op.f("fk_push_registrations_credential_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_registrations")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_push_registrations_credential_id")),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("rating", sa.SmallInteger(), nullable=False),
        sa.Column(
            "dog_size",
            sa.Enum("small", "medium", "large", name="dogsize", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "space",
            sa.Enum("indoor", "outdoor", name="space", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("leash_required", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("merge_rank", sa.SmallInteger(), server_default="0", nullable=False),
        sa.Column("owner_reply", sa.Text(), nullable=True),
        sa.Column("owner_replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reviews_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_reviews_place_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "author_id",
            "place_id",
            "merge_rank",
            name=op.f("uq_reviews_author_id_place_id_merge_rank"),
        ),
    )
    op.create_index(
        "ix_reviews_filters",
        "reviews",
        ["place_id", "dog_size", "space", "created_at", "id"],
        unique=False,
        postgresql_include=["rating", "leash_required", "is_hidden"],
    )
    op.create_index(
        op.f("ix_reviews_place_id_created_at_id"),
        "reviews",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "saved_places",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_saved_places_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "place_id", name=op.f("pk_saved_places")),
    )
    op.create_index(op.f("ix_saved_places_place_id"), "saved_places", ["place_id"], unique=False)
    op.create_index(
        op.f("ix_saved_places_user_id_created_at_place_id"),
        "saved_places",
        ["user_id", "created_at", "place_id"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_visits_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_visits_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_visits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
        sa.UniqueConstraint(
            "dog_id", "place_id", "visit_date", name=op.f("uq_visits_dog_id_place_id_visit_date")
        ),
    )
    op.create_index(
        op.f("ix_visits_place_id_user_id"), "visits", ["place_id", "user_id"], unique=False
    )
    op.create_index(
        op.f("ix_visits_user_id_visited_at"), "visits", ["user_id", "visited_at"], unique=False
    )
    op.create_table(
        "widget_refreshes",
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["credential_id"],
            ["credentials.id"],
            name=op.f("fk_widget_refreshes_credential_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("credential_id", name=op.f("pk_widget_refreshes")),
    )
    op.create_table(
        "doses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("given_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("given_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["given_by"], ["users.id"], name=op.f("fk_doses_given_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["medication_id"],
            ["medications.id"],
            name=op.f("fk_doses_medication_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doses")),
    )
    op.create_index(op.f("ix_doses_given_by"), "doses", ["given_by"], unique=False)
    op.create_index(
        op.f("ix_doses_medication_id_scheduled_at"),
        "doses",
        ["medication_id", "scheduled_at"],
        unique=False,
    )
    op.create_table(
        "sightings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("region_label", sa.Text(), nullable=False),
        sa.Column("region_label_en", sa.Text(), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_sightings_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["lost_reports.id"],
            name=op.f("fk_sightings_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sightings")),
    )
    op.create_index(op.f("ix_sightings_author_id"), "sightings", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_sightings_report_id_seen_at_id"),
        "sightings",
        ["report_id", "seen_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("sightings")
    op.drop_table("doses")
    op.drop_table("widget_refreshes")
    op.drop_table("visits")
    op.drop_table("saved_places")
    op.drop_table("reviews")
    op.drop_table("push_registrations")
    op.drop_table("place_view_counts")
    op.drop_table("place_confirmations")
    op.drop_table("owner_claims")
    op.drop_table("one_liners")
    op.drop_table("medicine_prices")
    op.drop_table("medicine_price_summaries")
    op.drop_table("medications")
    op.drop_table("lost_reports")
    op.drop_table("log_entries")
    op.drop_table("live_statuses")
    op.drop_table("invites")
    op.drop_table("error_reports")
    op.drop_table("comments")
    op.drop_table("care_members")
    op.drop_table("audit_entries")
    op.drop_table("walk_pins")
    op.drop_table("scores")
    op.drop_table("score_buckets")
    op.drop_table("referrals")
    op.drop_table("posts")
    op.drop_table("places")
    op.drop_table("notifications")
    op.drop_table("muted_notification_groups")
    op.drop_table("moderator_sessions")
    op.drop_table("media")
    op.drop_table("lost_report_quotas")
    op.drop_table("flags")
    op.drop_table("dogs")
    op.drop_table("credentials")
    op.drop_table("blocks")
    op.drop_table("weather_provider_usage")
    op.drop_table("weather_cell_feeds")
    op.drop_table("users")
    op.drop_table("stations")
    op.drop_table("regions")
    op.drop_table("rate_limit_counters")
    op.drop_table("ranking_events")
    op.drop_table("place_cell_counts")
    op.drop_table("moderators")
    op.drop_table("medicines")
    op.drop_table("job_schedules")
    op.drop_table("import_runs")
    op.drop_table("address_points")
