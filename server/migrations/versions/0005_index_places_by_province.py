"""Index the places of a province by distance."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_index(
        "ix_places_province_location", "places", ["region1", "location"], postgresql_using="gist"
    )


def downgrade() -> None:
    op.drop_index("ix_places_province_location", "places")
    op.execute("DROP EXTENSION btree_gist")
