"""Create shopping lists and recipes."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("occasion", sa.Text(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("servings", sa.Integer(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("steps", sa.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_recipes_title_not_blank")),
        sa.CheckConstraint(
            "occasion IN ('quick', 'everyday', 'special')", name=op.f("ck_recipes_occasion_known")
        ),
        sa.CheckConstraint(
            "cardinality(steps) > 0 AND array_position(steps, NULL) IS NULL",
            name=op.f("ck_recipes_steps_present"),
        ),
        sa.CheckConstraint("minutes > 0", name=op.f("ck_recipes_minutes_positive")),
        sa.CheckConstraint("servings > 0", name=op.f("ck_recipes_servings_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_table(
        "ingredients",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_ingredients_name_not_blank")),
        sa.CheckConstraint("amount > 0 AND amount < 1000000", name=op.f("ck_ingredients_amount_in_range")),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_ingredients_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredients")),
        sa.UniqueConstraint("recipe_id", "position", name=op.f("uq_ingredients_recipe_id_position")),
    )
    op.create_table(
        "deleted_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_deleted_lists_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_lists")),
    )
    op.create_index(op.f("ix_deleted_lists_owner_id"), "deleted_lists", ["owner_id"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_favourites_recipe_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "recipe_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_recipe_id"), "favourites", ["recipe_id"], unique=False)
    op.create_table(
        "shopping_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_shopping_lists_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shopping_lists")),
    )
    op.create_index(op.f("ix_shopping_lists_owner_id"), "shopping_lists", ["owner_id"], unique=False)
    op.create_table(
        "list_invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"], ["shopping_lists.id"], name=op.f("fk_list_invites_list_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_list_invites")),
    )
    op.create_index(op.f("ix_list_invites_list_id"), "list_invites", ["list_id"], unique=False)
    op.create_table(
        "list_items",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("text_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quantity", sa.Text(), nullable=True),
        sa.Column("quantity_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticked", sa.Boolean(), nullable=False),
        sa.Column("ticked_by", sa.Uuid(), nullable=True),
        sa.Column("ticked_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_type", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"], ["shopping_lists.id"], name=op.f("fk_list_items_list_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ticked_by"], ["users.id"], name=op.f("fk_list_items_ticked_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("fk_list_items_updated_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("list_id", "id", name=op.f("pk_list_items")),
    )
    op.create_index(op.f("ix_list_items_ticked_by"), "list_items", ["ticked_by"], unique=False)
    op.create_index(
        "ix_list_items_undeleted",
        "list_items",
        ["list_id"],
        unique=False,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(op.f("ix_list_items_updated_by"), "list_items", ["updated_by"], unique=False)
    op.create_table(
        "list_members",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"], ["shopping_lists.id"], name=op.f("fk_list_members_list_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_list_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("list_id", "user_id", name=op.f("pk_list_members")),
    )
    op.create_index(op.f("ix_list_members_user_id"), "list_members", ["user_id"], unique=False)
    for table in ("recipes", "ingredients"):
        op.execute(
            "CREATE TRIGGER replace_content_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE "
            f"ON {table} FOR EACH STATEMENT EXECUTE FUNCTION replace_content_version()"
        )


def downgrade() -> None:
    op.drop_table("list_members")
    op.drop_table("list_items")
    op.drop_table("list_invites")
    op.drop_table("shopping_lists")
    op.drop_table("favourites")
    op.drop_table("deleted_lists")
    op.drop_table("ingredients")
    op.drop_table("recipes")
