from sqlalchemy import text

INSERT_PLACE = text("""
    INSERT INTO places (
        id, created_at, updated_at, name, category, lat, lon, location_precision, address, parking,
        photo_urls, field_authorities, source, status, confirmation_count, rating_count,
        rating_sum, region_code, region1, region2, region3, region_label, effective_admission,
        admission_mask, open_minutes, closure_mask, has_irregular_hours, name_length, search_vector
    )
    VALUES (
        gen_random_uuid(), now(), now(), '마루', 'cafe', 37.5, 127, 'exact', '', 'unknown', '{}',
        '{}', 'public', 'active', 0, 3, 15, '', '', '', '', '', '{}', 0, '{}', 0, false, 2, ''
    )
""")
INSERT_SUSPENDED_USER = text("""
    INSERT INTO users (id, created_at, language, referral_code, suspended_at)
    VALUES (gen_random_uuid(), now(), 'ko', 'ABCDEF', now())
""")
INSERT_REVIEWS = text("""
    INSERT INTO reviews (
        id, created_at, place_id, rating, dog_size, space, text, photo_urls,
        leash_required, is_hidden, author_id
    )
    SELECT gen_random_uuid(), now(), places.id, 5, 'small', 'indoor', '', '{}', answers.*
    FROM places, (
        VALUES (true, false, NULL), (true, false, NULL), (false, false, NULL), (true, true, NULL),
               (true, false, (SELECT id FROM users))
    ) AS answers
""")


def test_only_published_answers_are_counted(connection, upgrade_database):
    upgrade_database("0008")
    for statement in (INSERT_PLACE, INSERT_SUSPENDED_USER, INSERT_REVIEWS):
        connection.execute(statement)

    upgrade_database("head")

    assert connection.scalar(text("SELECT leash_count FROM places")) == 2
