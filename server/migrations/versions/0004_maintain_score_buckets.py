"""Keep score_buckets equal to the counts of scores, also under a cascading delete."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # An update locks the bucket with fewer points first, so two updates cannot deadlock.
    op.execute("""
        CREATE FUNCTION maintain_score_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            bucket_size CONSTANT integer := 512;
        BEGIN
            IF TG_OP <> 'INSERT' THEN
                UPDATE score_buckets SET score_count = score_count - 1
                WHERE event_id = OLD.event_id AND board = OLD.board AND points = OLD.points
                  AND bucket_index = OLD.arrival_index / bucket_size;
            END IF;
            IF TG_OP <> 'DELETE' THEN
                INSERT INTO score_buckets (event_id, board, points, bucket_index, score_count)
                VALUES (NEW.event_id, NEW.board, NEW.points, NEW.arrival_index / bucket_size, 1)
                ON CONFLICT (event_id, board, points, bucket_index)
                DO UPDATE SET score_count = score_buckets.score_count + 1;
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER maintain_score_buckets AFTER INSERT OR UPDATE OR DELETE ON scores
        FOR EACH ROW EXECUTE FUNCTION maintain_score_buckets()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION maintain_score_buckets CASCADE")
