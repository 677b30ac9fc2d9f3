"""Rewrite Seongsu-dong1(il)-ga as Seongsu-dong 1-ga."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute(r"""
        UPDATE regions SET region3_en = regexp_replace(region3_en, '\s*(\d+)\([a-z]+\)', ' \1', 'g')
        WHERE region3_en LIKE '%(%'
    """)


def downgrade() -> None:
    """The earlier revision reads the rewritten names too."""
