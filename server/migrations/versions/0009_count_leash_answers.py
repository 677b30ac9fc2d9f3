"""Store how many published reviews of a place say that a leash was required."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "places", sa.Column("leash_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.execute("""
        UPDATE places SET leash_count = totals.leash_count
        FROM (
            SELECT place_id, count(*) AS leash_count
            FROM reviews LEFT JOIN users ON users.id = reviews.author_id
            WHERE leash_required AND NOT is_hidden AND suspended_at IS NULL
            GROUP BY place_id
        ) AS totals
        WHERE places.id = totals.place_id
    """)


def downgrade() -> None:
    op.drop_column("places", "leash_count")
