"""Let the feed, a shop's counts and the price comparison read indexes instead of table rows."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

VISIBILITY_COLUMNS = ["author_id", "is_hidden"]
# The name, table and key columns of an index, then its included columns before and after.
REBUILT_INDEXES: list[tuple[str, str, list[str], list[str], list[str]]] = [
    (
        "ix_posts_region_code_created_at_id",
        "posts",
        ["region_code", "created_at", "id"],
        [],
        ["category", *VISIBILITY_COLUMNS],
    ),
    (
        "ix_comments_post_id_created_at_id",
        "comments",
        ["post_id", "created_at", "id"],
        [],
        VISIBILITY_COLUMNS,
    ),
    (
        "ix_reviews_place_id_created_at_id",
        "reviews",
        ["place_id", "created_at", "id"],
        [],
        VISIBILITY_COLUMNS,
    ),
    (
        "ix_reviews_filters",
        "reviews",
        ["place_id", "dog_size", "space", "created_at", "id"],
        ["rating", "leash_required", "is_hidden"],
        ["rating", "leash_required", *VISIBILITY_COLUMNS],
    ),
]


def upgrade() -> None:
    for name, table, key_columns, _, included_columns in REBUILT_INDEXES:
        op.drop_index(name)
        op.create_index(name, table, key_columns, postgresql_include=included_columns)
    op.create_index(
        "ix_reviews_unanswered",
        "reviews",
        ["place_id", "created_at", "id"],
        postgresql_include=VISIBILITY_COLUMNS,
        postgresql_where=sa.text("owner_reply IS NULL"),
    )
    op.create_index(
        "ix_places_pharmacies",
        "places",
        ["lat", "lon"],
        postgresql_include=["id", "name", "location", "location_precision"],
        postgresql_where=sa.text(
            "status IN ('pending', 'active') AND location_precision <> 'district' "
            "AND category = 'pharmacy'"
        ),
    )


def downgrade() -> None:
    op.drop_index("ix_places_pharmacies")
    op.drop_index("ix_reviews_unanswered")
    for name, table, key_columns, included_columns, _ in REBUILT_INDEXES:
        op.drop_index(name)
        op.create_index(name, table, key_columns, postgresql_include=included_columns)
