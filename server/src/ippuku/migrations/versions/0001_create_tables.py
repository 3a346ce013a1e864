"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_nonces",
        sa.Column("nonce_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_apple_nonces")),
    )
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("member_sign_in", "staff_sign_in", "account_deletion", name="emailcodepurpose"),
            nullable=False,
        ),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "stations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("city", sa.Enum("tokyo", "osaka", "kyoto", name="city"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_ja", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("lines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("station_id", sa.Text(), nullable=False),
        sa.Column("city", sa.Enum("tokyo", "osaka", "kyoto", name="city"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_ja", sa.Text(), nullable=True),
        sa.Column(
            "search_key",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f\\u2010-\\u201f\\u30fb\\s''`.,!&-]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_key_ja",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name_ja, NFKD), '[\\u0300-\\u036f\\u2010-\\u201f\\u30fb\\s''`.,!&-]', '', 'g'))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("kind", sa.Enum("cafe", "tea_house", "other", name="placekind"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["station_id"], ["stations.id"], name=op.f("fk_places_station_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_staff_sessions_staff_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject_hash", sa.LargeBinary(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", "banned", "underage", "deleted", name="userstatus"),
            nullable=False,
        ),
        sa.Column(
            "retained_status",
            sa.Enum("active", "suspended", "banned", "underage", "deleted", name="userstatus"),
            nullable=True,
        ),
        sa.Column("successor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "is_suspended_by_moderator",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("gender", sa.Enum("woman", "man", "nonbinary", name="gender"), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("visiting", "working_holiday", "studying", "living", name="stayreason"),
            nullable=True,
        ),
        sa.Column("departure_date", sa.Date(), nullable=True),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "photos", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("station_id", sa.Text(), nullable=True),
        sa.Column(
            "profile_complete", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("tutorial_seen", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "gender_filter", sa.Enum("everyone", "same", name="genderfilter"), nullable=False
        ),
        sa.Column(
            "is_visible_to_same_gender_only",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
        sa.Column("is_paused", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "plan_emails_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("last_active_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT profile_complete OR (birth_date IS NOT NULL AND first_name IS NOT NULL AND gender IS NOT NULL AND reason IS NOT NULL AND station_id IS NOT NULL)",
            name=op.f("ck_users_complete_profile"),
        ),
        sa.ForeignKeyConstraint(["station_id"], ["stations.id"], name=op.f("fk_users_station_id")),
        sa.ForeignKeyConstraint(["successor_id"], ["users.id"], name=op.f("fk_users_successor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("subject_hash", name=op.f("uq_users_subject_hash")),
    )
    op.create_index(
        "ix_users_deck",
        "users",
        ["station_id", sa.literal_column("last_active_date DESC"), "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND profile_complete AND NOT is_paused"),
    )
    op.create_index(
        "ix_users_deck_by_gender",
        "users",
        ["gender", "station_id", sa.literal_column("last_active_date DESC"), "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND profile_complete AND NOT is_paused"),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(op.f("ix_users_email_hash"), "users", ["email_hash"], unique=False)
    op.create_index(
        "ix_users_first_name", "users", [sa.literal_column("lower(first_name)"), "id"], unique=False
    )
    op.create_index(
        "ix_users_sanctioned",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status IN ('suspended', 'banned')"),
    )
    op.create_index(op.f("ix_users_successor_id"), "users", ["successor_id"], unique=False)
    op.create_table(
        "account_warnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("fake", "harassment", "underage", "spam", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_warnings_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_warnings")),
    )
    op.create_index(
        op.f("ix_account_warnings_user_id"), "account_warnings", ["user_id"], unique=False
    )
    op.create_table(
        "allowances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.Column("bonus_balance", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "used >= 0 AND bonus_balance >= 0", name=op.f("ck_allowances_not_negative")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_allowances_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_allowances")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("displayed_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_different_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.ForeignKeyConstraint(
            ["displayed_user_id"], ["users.id"], name=op.f("fk_blocks_displayed_user_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at"),
        "blocks",
        ["blocker_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("coupon", "referral", name="codekind"), nullable=False),
        sa.Column("matchas", sa.Integer(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("issuer_name", sa.Text(), nullable=True),
        sa.Column("max_uses", sa.Integer(), nullable=True),
        sa.Column("entered_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("claimed_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("entered_count <= max_uses", name=op.f("ck_codes_max_uses")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_codes_owner_id")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_codes")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_codes_owner_id")),
    )
    op.create_index(
        "ix_codes_staff",
        "codes",
        ["created_at", "code"],
        unique=False,
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Enum("active", "closed", name="matchstate"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("user_a_read_sequence", sa.Integer(), nullable=False),
        sa.Column("user_b_read_sequence", sa.Integer(), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_matches_ordered_users")),
        sa.ForeignKeyConstraint(["user_a_id"], ["users.id"], name=op.f("fk_matches_user_a_id")),
        sa.ForeignKeyConstraint(["user_b_id"], ["users.id"], name=op.f("fk_matches_user_b_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("user_a_id", "user_b_id", name=op.f("uq_matches_user_a_id_user_b_id")),
    )
    op.create_index(op.f("ix_matches_user_b_id"), "matches", ["user_b_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("blurhash", sa.Text(), nullable=False),
        sa.Column("blurred_preview", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("original_id", sa.Text(), nullable=False),
        sa.Column("store", sa.Enum("app_store", "google_play", name="storename"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "matcha_pack",
                "week_unlimited",
                "month_unlimited",
                "monthly_subscription",
                name="productid",
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_in_grace_period", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("withheld_matcha_count", sa.Integer(), nullable=False),
        sa.Column("withheld_duration", sa.Interval(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_purchases_user_id")),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(
        "ix_purchases_google_play_subscriptions",
        "purchases",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("store = 'google_play' AND expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_purchases_original_id"), "purchases", ["original_id"], unique=False)
    op.create_index(
        "ix_purchases_unfinished",
        "purchases",
        ["reported_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_finished"),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "swipes",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("pass", "matcha", "treat", name="swipekind"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_swipes_different_users")),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_swipes_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_swipes_to_id")),
        sa.PrimaryKeyConstraint("from_id", "to_id", name=op.f("pk_swipes")),
    )
    op.create_index(
        "ix_swipes_incoming",
        "swipes",
        ["to_id", "created_at", "from_id"],
        unique=False,
        postgresql_include=["kind"],
        postgresql_where=sa.text("kind <> 'pass'"),
    )
    op.create_index(
        op.f("ix_swipes_to_id_kind_created_at_from_id"),
        "swipes",
        ["to_id", "kind", "created_at", "from_id"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_user_sessions_push_token"), "user_sessions", ["push_token"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("week", "month", "monthly_sub", "invite_trial", name="entitlementkind"),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_transaction_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_transaction_id"],
            ["purchases.transaction_id"],
            name=op.f("fk_entitlements_store_transaction_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "store_transaction_id", name=op.f("uq_entitlements_store_transaction_id")
        ),
    )
    op.create_index(
        op.f("ix_entitlements_user_id_ends_at"),
        "entitlements",
        ["user_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_messages_match_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "match_id",
            "sender_id",
            "client_id",
            name=op.f("uq_messages_match_id_sender_id_client_id"),
        ),
        sa.UniqueConstraint("match_id", "sequence", name=op.f("uq_messages_match_id_sequence")),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("after_sequence", sa.Integer(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("place_name_ja", sa.Text(), nullable=True),
        sa.Column(
            "place_kind", sa.Enum("cafe", "tea_house", "other", name="placekind"), nullable=True
        ),
        sa.Column("place_station_id", sa.Text(), nullable=True),
        sa.Column("place_station_name", sa.Text(), nullable=True),
        sa.Column("place_walking_minutes", sa.Integer(), nullable=True),
        sa.Column("place_lat", sa.Double(), nullable=True),
        sa.Column("place_lng", sa.Double(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("drink", sa.Enum("matcha", "coffee", "anything", name="drink"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("proposed", "accepted", "declined", "cancelled", "expired", name="planstate"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_plans_match_id")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_plans_place_id")),
        sa.ForeignKeyConstraint(["proposer_id"], ["users.id"], name=op.f("fk_plans_proposer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(
        op.f("ix_plans_match_id_serial_number"),
        "plans",
        ["match_id", "serial_number"],
        unique=False,
    )
    op.create_index(
        "uq_plans_open_proposal",
        "plans",
        ["match_id"],
        unique=True,
        postgresql_where=sa.text("state = 'proposed'"),
    )
    op.create_table(
        "redemptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rewarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["code"], ["codes.code"], name=op.f("fk_redemptions_code")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_redemptions")),
    )
    op.create_index(op.f("ix_redemptions_code"), "redemptions", ["code"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("fake", "harassment", "underage", "spam", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("profile_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state", sa.Enum("open", "actioned", "dismissed", name="reportstate"), nullable=False
        ),
        sa.Column(
            "action", sa.Enum("none", "warn", "suspend", "ban", name="reportaction"), nullable=True
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_reports_match_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["staff_members.id"], name=op.f("fk_reports_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["target_id"], ["users.id"], name=op.f("fk_reports_target_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open_photo_ids",
        "reports",
        ["photo_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at"),
        "reports",
        ["reporter_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_state_created_at_id"),
        "reports",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_state_reason_created_at_id"),
        "reports",
        ["state", "reason", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_target_id_created_at"),
        "reports",
        ["target_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_reports_underage",
        "reports",
        ["reporter_id", "target_id"],
        unique=True,
        postgresql_where=sa.text("reason = 'underage'"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "warn",
                "suspend",
                "ban",
                "reinstate",
                "remove_photo",
                "create_code",
                "disable_code",
                "add_place",
                "edit_place",
                "hide_place",
                "show_place",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_audit_entries_report_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_audit_entries_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_id"), "audit_entries", ["action", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_report_id"), "audit_entries", ["report_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_staff_id_id"), "audit_entries", ["staff_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id_id"), "audit_entries", ["subject_id", "id"], unique=False
    )
    op.create_table(
        "plan_notices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_plan_notices_plan_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plan_notices_user_id")),
        sa.PrimaryKeyConstraint("user_id", "plan_id", name=op.f("pk_plan_notices")),
    )
