"""Create offers, coupons, loyalty, savings and till tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# SECURITY DEFINER lets a staff role, which has no privilege on content_versions, replace the version.
CREATE_VERSION_FUNCTION = """
    CREATE FUNCTION replace_content_version() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
    BEGIN
        EXECUTE 'INSERT INTO ' || quote_ident(TG_TABLE_SCHEMA) || '.content_versions (version)
                 VALUES (gen_random_uuid())
                 ON CONFLICT (is_singleton) DO UPDATE SET version = excluded.version';
        RETURN NULL;
    END
    $$
"""
# BEFORE makes a writer lock the version ahead of any content row, so two writers cannot deadlock.
CREATE_VERSION_TRIGGER = """
    CREATE TRIGGER replace_content_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}
    FOR EACH STATEMENT EXECUTE FUNCTION replace_content_version()
"""


def upgrade() -> None:
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("bonus_points", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("goal", sa.Integer(), nullable=True),
        sa.Column("min_spend", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_campaigns_title_not_blank")),
        sa.CheckConstraint(
            "min_spend >= 0 AND min_spend <> 'NaN'", name=op.f("ck_campaigns_min_spend_not_negative")
        ),
        sa.CheckConstraint(
            "type <> 'stamps' OR goal IS NOT NULL", name=op.f("ck_campaigns_stamps_have_goal")
        ),
        sa.CheckConstraint("type IN ('stamps', 'points')", name=op.f("ck_campaigns_type_known")),
        sa.CheckConstraint(
            "valid_from BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_campaigns_valid_from_is_date")
        ),
        sa.CheckConstraint(
            "valid_to BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_campaigns_valid_to_is_date")
        ),
        sa.CheckConstraint("bonus_points >= 0", name=op.f("ck_campaigns_bonus_points_not_negative")),
        sa.CheckConstraint("goal > 0", name=op.f("ck_campaigns_goal_positive")),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_campaigns_valid_from_not_after_valid_to")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_table(
        "content_versions",
        sa.Column("is_singleton", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.CheckConstraint("is_singleton", name=op.f("ck_content_versions_singleton")),
        sa.PrimaryKeyConstraint("is_singleton", name=op.f("pk_content_versions")),
    )
    op.create_table(
        "coupons",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("value", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("product_refs", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("min_spend", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("max_uses_per_user", sa.Integer(), server_default="1", nullable=False),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("is_featured", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("keywords", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_coupons_title_not_blank")),
        sa.CheckConstraint(
            "min_spend >= 0 AND min_spend <> 'NaN'", name=op.f("ck_coupons_min_spend_not_negative")
        ),
        sa.CheckConstraint(
            "type <> 'percent' OR value <= 100", name=op.f("ck_coupons_percentage_not_above_100")
        ),
        sa.CheckConstraint("type IN ('fixed', 'percent')", name=op.f("ck_coupons_type_known")),
        sa.CheckConstraint(
            "valid_from BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_coupons_valid_from_is_date")
        ),
        sa.CheckConstraint(
            "valid_to BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_coupons_valid_to_is_date")
        ),
        sa.CheckConstraint("value > 0 AND value <> 'NaN'", name=op.f("ck_coupons_value_positive")),
        sa.CheckConstraint(
            "array_position(keywords, NULL) IS NULL", name=op.f("ck_coupons_keywords_without_null")
        ),
        sa.CheckConstraint(
            "array_position(product_refs, NULL) IS NULL", name=op.f("ck_coupons_product_refs_without_null")
        ),
        sa.CheckConstraint("max_uses_per_user > 0", name=op.f("ck_coupons_max_uses_per_user_positive")),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_coupons_valid_from_not_after_valid_to")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupons")),
        sa.UniqueConstraint("external_ref", name=op.f("uq_coupons_external_ref")),
    )
    op.create_index(op.f("ix_coupons_valid_to"), "coupons", ["valid_to"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("product_ref", sa.Text(), nullable=False),
        sa.Column("store_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("regular_price", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("offer_price", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("unit_size", sa.Numeric(precision=11, scale=5), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("keywords", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("btrim(category) <> ''", name=op.f("ck_offers_category_not_blank")),
        sa.CheckConstraint("btrim(product_ref) <> ''", name=op.f("ck_offers_product_ref_not_blank")),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_offers_title_not_blank")),
        sa.CheckConstraint(
            "offer_price >= 0 AND offer_price <> 'NaN'", name=op.f("ck_offers_offer_price_not_negative")
        ),
        sa.CheckConstraint(
            "regular_price > 0 AND regular_price <> 'NaN'", name=op.f("ck_offers_regular_price_positive")
        ),
        sa.CheckConstraint("unit IN ('kg', 'l', 'piece')", name=op.f("ck_offers_unit_known")),
        sa.CheckConstraint("unit_size > 0 AND unit_size <> 'NaN'", name=op.f("ck_offers_unit_size_positive")),
        sa.CheckConstraint(
            "valid_from BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_offers_valid_from_is_date")
        ),
        sa.CheckConstraint(
            "valid_to BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_offers_valid_to_is_date")
        ),
        sa.CheckConstraint(
            "array_position(keywords, NULL) IS NULL", name=op.f("ck_offers_keywords_without_null")
        ),
        sa.CheckConstraint(
            "array_position(store_ids, NULL) IS NULL", name=op.f("ck_offers_store_ids_without_null")
        ),
        sa.CheckConstraint(
            "offer_price <= regular_price", name=op.f("ck_offers_offer_price_not_above_regular_price")
        ),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_offers_valid_from_not_after_valid_to")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_product_ref"), "offers", ["product_ref"], unique=False)
    op.create_index(op.f("ix_offers_valid_to"), "offers", ["valid_to"], unique=False)
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("point_cost", sa.Integer(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("product_ref", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.CheckConstraint("btrim(product_ref) <> ''", name=op.f("ck_rewards_product_ref_not_blank")),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_rewards_title_not_blank")),
        sa.CheckConstraint(
            "valid_to BETWEEN '0001-01-01' AND '9999-12-31'", name=op.f("ck_rewards_valid_to_is_date")
        ),
        sa.CheckConstraint("value > 0 AND value <> 'NaN'", name=op.f("ck_rewards_value_positive")),
        sa.CheckConstraint("point_cost > 0", name=op.f("ck_rewards_point_cost_positive")),
        sa.CheckConstraint(
            "value IS NULL OR product_ref IS NULL", name=op.f("ck_rewards_value_or_product_ref")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_table(
        "till_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("till_txn_id", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("saved_cents", sa.BigInteger(), nullable=False),
        sa.Column("voucher_cents", sa.BigInteger(), nullable=False),
        sa.Column("payable_cents", sa.BigInteger(), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_till_transactions")),
        sa.UniqueConstraint(
            "store_id", "till_txn_id", name=op.f("uq_till_transactions_store_id_till_txn_id")
        ),
    )
    op.create_table(
        "till_keys",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_till_keys_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_till_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_till_keys_key_hash")),
    )
    op.create_table(
        "campaign_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("paid_points", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_campaign_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "campaign_id", name=op.f("pk_campaign_progress")),
    )
    op.create_table(
        "coupon_activations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coupon_id", sa.Uuid(), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uses_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("uses_count >= 0", name=op.f("ck_coupon_activations_uses_count_not_negative")),
        sa.ForeignKeyConstraint(
            ["coupon_id"], ["coupons.id"], name=op.f("fk_coupon_activations_coupon_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coupon_activations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "coupon_id", name=op.f("pk_coupon_activations")),
    )
    op.create_index(
        op.f("ix_coupon_activations_coupon_id"), "coupon_activations", ["coupon_id"], unique=False
    )
    op.create_table(
        "points_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("owed_points", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("points >= 0 AND owed_points >= 0", name=op.f("ck_points_accounts_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_points_accounts")),
    )
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
    )
    op.create_index(
        op.f("ix_points_entries_user_id_created_at"),
        "points_entries",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_voided", sa.Boolean(), nullable=False),
        sa.Column("purchase_points", sa.Integer(), nullable=False),
        sa.Column("discounts", sa.JSON(), nullable=False),
        sa.Column("lines", sa.JSON(), nullable=False),
        sa.Column("unapplied_coupons", sa.JSON(), nullable=False),
        sa.Column("campaigns", sa.JSON(), nullable=False),
        sa.Column("surplus_stamps", sa.JSON(), nullable=False),
        sa.Column("unrecorded_discount_ids", sa.JSON(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("saved_cents", sa.BigInteger(), nullable=False),
        sa.Column("voucher_cents", sa.BigInteger(), nullable=False),
        sa.Column("payable_cents", sa.BigInteger(), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["till_transactions.id"], name=op.f("fk_receipts_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(
        op.f("ix_receipts_user_id_scanned_at_id"), "receipts", ["user_id", "scanned_at", "id"], unique=False
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("coupon_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("saved_cents", sa.BigInteger(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["till_transactions.id"], name=op.f("fk_redemptions_receipt_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(op.f("ix_redemptions_receipt_id"), "redemptions", ["receipt_id"], unique=False)
    op.create_index(
        op.f("ix_redemptions_user_id_scanned_at"), "redemptions", ["user_id", "scanned_at"], unique=False
    )
    op.create_table(
        "reward_vouchers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reward_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("value_cents", sa.Integer(), nullable=True),
        sa.Column("product_ref", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("original_valid_to", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reward_id"], ["rewards.id"], name=op.f("fk_reward_vouchers_reward_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reward_vouchers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reward_vouchers")),
    )
    op.create_index(
        "ix_reward_vouchers_issued",
        "reward_vouchers",
        ["id"],
        unique=False,
        postgresql_where=sa.text("state = 'issued'"),
    )
    op.create_index(op.f("ix_reward_vouchers_reward_id"), "reward_vouchers", ["reward_id"], unique=False)
    op.create_index(
        op.f("ix_reward_vouchers_user_id_issued_at"),
        "reward_vouchers",
        ["user_id", "issued_at"],
        unique=False,
    )
    op.execute(CREATE_VERSION_FUNCTION)
    op.execute("REVOKE EXECUTE ON FUNCTION replace_content_version() FROM PUBLIC")
    for table in ("offers", "coupons", "campaigns"):
        op.execute(CREATE_VERSION_TRIGGER.format(table=table))


def downgrade() -> None:
    op.drop_table("reward_vouchers")
    op.drop_table("redemptions")
    op.drop_table("receipts")
    op.drop_table("points_entries")
    op.drop_table("points_accounts")
    op.drop_table("coupon_activations")
    op.drop_table("campaign_progress")
    op.drop_table("till_keys")
    op.drop_table("till_transactions")
    op.drop_table("rewards")
    op.drop_table("offers")
    op.drop_table("coupons")
    op.drop_table("content_versions")
    op.drop_table("campaigns")
    op.execute("DROP FUNCTION replace_content_version()")
