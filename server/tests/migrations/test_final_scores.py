import uuid

from sqlalchemy import text

INSERT_EVENT = text("""
    INSERT INTO ranking_events (id, created_at, starts_at, ends_at)
    VALUES (gen_random_uuid(), now(), now(), 'infinity')
""")
INSERT_USER = text("""
    INSERT INTO users (id, created_at, language, referral_code)
    VALUES (:id, now(), 'ko', gen_random_uuid())
""")
INSERT_TIED_SCORE = text("""
    INSERT INTO scores (user_id, event_id, board, points, arrival_index, day, day_points)
    SELECT :id, id, 'invites', 1, 1, current_date, 1 FROM ranking_events
""")


def test_simultaneous_scores_keep_their_order(connection, upgrade_database):
    upgrade_database("0007")
    connection.execute(INSERT_EVENT)
    for number in (2, 3, 1):
        connection.execute(INSERT_USER, {"id": uuid.UUID(int=number)})
        connection.execute(INSERT_TIED_SCORE, {"id": uuid.UUID(int=number)})

    upgrade_database("0008")

    user_ids = connection.scalars(text("SELECT user_id FROM scores ORDER BY id"))
    assert [user_id.int for user_id in user_ids] == [1, 2, 3]
