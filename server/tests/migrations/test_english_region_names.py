from sqlalchemy import text

INSERT_REGION = text("""
    INSERT INTO regions (
        code, region1, region2, region3, region1_en, region2_en, region3_en, region3_aliases,
        boundary, search_vector
    )
    VALUES (
        '11200114', '서울특별시', '성동구', '성수동1가', '', '', 'Seongsu-dong1(il)-ga', '{}',
        ST_Multi(ST_MakeEnvelope(127, 37, 128, 38, 4326)), ''
    )
""")


def test_stored_name_loses_the_reading_of_its_number(connection, upgrade_database):
    upgrade_database("0005")
    connection.execute(INSERT_REGION)

    upgrade_database("head")

    assert connection.scalar(text("SELECT region3_en FROM regions")) == "Seongsu-dong 1-ga"
