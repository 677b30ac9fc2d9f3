"""Keep a score without its user, so that deleting an account changes no final rank."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

OWNER_COLUMNS = ["user_id", "event_id", "board"]
ORDER_COLUMNS: list[str | sa.TextClause] = [
    "event_id",
    "board",
    sa.text("points DESC"),
    "arrival_index",
]


def replace_user_foreign_key(deletion_rule: str) -> None:
    op.drop_constraint("fk_scores_user_id", "scores")
    op.create_foreign_key(
        "fk_scores_user_id", "scores", "users", ["user_id"], ["id"], ondelete=deletion_rule
    )


def upgrade() -> None:
    # An identity column numbers the rows in their physical order. `user_id` has ordered the scores
    # with one `arrival_index`, so this keeps every rank.
    op.execute("CLUSTER scores USING pk_scores")
    op.drop_index("ix_scores_order")
    op.drop_constraint("pk_scores", "scores")
    op.add_column("scores", sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False))
    op.create_primary_key("pk_scores", "scores", ["id"])
    op.alter_column("scores", "user_id", nullable=True)
    op.create_unique_constraint("uq_scores_user_id_event_id_board", "scores", OWNER_COLUMNS)
    op.create_index(
        "ix_scores_order", "scores", [*ORDER_COLUMNS, "id"], postgresql_include=["user_id"]
    )
    replace_user_foreign_key("SET NULL")


def downgrade() -> None:
    op.execute("DELETE FROM scores WHERE user_id IS NULL")
    replace_user_foreign_key("CASCADE")
    op.drop_index("ix_scores_order")
    op.drop_constraint("uq_scores_user_id_event_id_board", "scores")
    op.drop_column("scores", "id")
    op.create_primary_key("pk_scores", "scores", OWNER_COLUMNS)
    op.create_index("ix_scores_order", "scores", [*ORDER_COLUMNS, "user_id"])
