"""Keep `place_cell_counts` equal to the sums over `places`."""

from alembic import op

revision = "0003"
down_revision = "0002"

COUNTED_COLUMNS = [
    "lat",
    "lon",
    "category",
    "status",
    "location_precision",
    "admission_mask",
    "open_minutes",
    "has_irregular_hours",
]


def build_trigger_function(name: str, signed_places_query: str) -> str:
    """`signed_places_query` selects rows of `places` and a `sign`: 1 to add, -1 to subtract."""
    # The ORDER BY gives concurrent transactions one lock order.
    return f"""
        CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO place_cell_counts AS counts (
                axis_minute, cell_number, category, admission_mask,
                place_count, lat_sum, lon_sum, sequence_number_sum
            )
            SELECT axis_minute, cell_number, category, admission_mask,
                sum(delta), sum(delta * lat), sum(delta * lon), sum(delta * sequence_number)
            FROM ({signed_places_query}) AS place, LATERAL (
                SELECT -1, sign
                UNION ALL
                SELECT boundary.* FROM unnest(open_minutes) AS open_range, LATERAL (
                    VALUES (lower(open_range), sign), (upper(open_range), -sign)
                ) AS boundary
                WHERE NOT has_irregular_hours
            ) AS event (axis_minute, delta)
            WHERE status IN ('pending', 'active') AND location_precision <> 'district'
            GROUP BY axis_minute, cell_number, category, admission_mask
            ORDER BY axis_minute, cell_number, category, admission_mask
            ON CONFLICT (axis_minute, cell_number, category, admission_mask) DO UPDATE SET
                place_count = counts.place_count + excluded.place_count,
                lat_sum = counts.lat_sum + excluded.lat_sum,
                lon_sum = counts.lon_sum + excluded.lon_sum,
                sequence_number_sum = counts.sequence_number_sum + excluded.sequence_number_sum;
            RETURN NULL;
        END $$
    """


def upgrade() -> None:
    op.execute(
        build_trigger_function("count_inserted_places", "SELECT *, 1 AS sign FROM inserted_places")
    )
    op.execute(
        "CREATE TRIGGER count_inserted_places AFTER INSERT ON places "
        "REFERENCING NEW TABLE AS inserted_places "
        "FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_places()"
    )
    # After a DELETE, every column of NEW is null, so the status condition discards it.
    op.execute(
        build_trigger_function(
            "recount_place", "SELECT OLD.*, -1 AS sign UNION ALL SELECT NEW.*, 1"
        )
    )
    is_changed = " OR ".join(f"OLD.{column} <> NEW.{column}" for column in COUNTED_COLUMNS)
    op.execute(
        "CREATE TRIGGER recount_updated_place AFTER UPDATE ON places "
        f"FOR EACH ROW WHEN ({is_changed}) EXECUTE FUNCTION recount_place()"
    )
    op.execute(
        "CREATE TRIGGER recount_deleted_place AFTER DELETE ON places "
        "FOR EACH ROW EXECUTE FUNCTION recount_place()"
    )
    # Rows of about 2 kB stay uncompressed, because search ranks on `search_vector`.
    op.execute("ALTER TABLE places SET (toast_tuple_target = 8000)")


def downgrade() -> None:
    op.execute("ALTER TABLE places RESET (toast_tuple_target)")
    op.execute("DROP FUNCTION count_inserted_places, recount_place CASCADE")
