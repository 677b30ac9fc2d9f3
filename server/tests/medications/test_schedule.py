import uuid
from datetime import date, timedelta
from itertools import islice

from hypothesis import given
from hypothesis import strategies as st

from sallang.medications.models import IntervalUnit
from sallang.medications.schedule import build_slots, iterate_dosing_days
from sallang.medications.schemas import MedicationResponse
from tests.factories.dogs import build_medication

DATES = st.dates(date(2026, 1, 1), date(2029, 1, 1))


def build_schedule(**columns):
    medication = build_medication(id=uuid.uuid4(), dog_id=uuid.uuid4(), **columns)
    return MedicationResponse.model_validate(medication)


def list_days(medication, first_day, day_count):
    return [str(day) for day in islice(iterate_dosing_days(medication, first_day), day_count)]


def list_slot_times(medication, day):
    return [f"{slot.scheduled_at:%m-%d %H:%M}" for slot in build_slots(medication, [], day)]


def test_every_three_days_counts_from_the_start_date():
    medication = build_schedule(interval_count=3)

    assert list_days(medication, date(2027, 1, 5), 2) == ["2027-01-07", "2027-01-10"]


def test_monthly_on_the_31st_uses_the_last_day_of_a_short_month():
    medication = build_schedule(interval_unit=IntervalUnit.MONTH, start_date=date(2027, 1, 31))

    assert list_days(medication, date(2027, 2, 1), 2) == ["2027-02-28", "2027-03-31"]


def test_end_date_is_inclusive():
    medication = build_schedule(end_date=date(2027, 1, 2))

    assert list_days(medication, date(2026, 12, 1), 5) == ["2027-01-01", "2027-01-02"]


def test_daily_slots_cover_the_day_and_the_next_seven():
    slot_times = list_slot_times(build_schedule(), date(2027, 1, 13))

    assert slot_times == [f"01-{day} 08:00" for day in range(13, 21)]


def test_missed_monthly_slot_stays_due_for_a_week():
    medication = build_schedule(interval_unit=IntervalUnit.MONTH)

    assert list_slot_times(medication, date(2027, 1, 8)) == ["01-01 08:00", "02-01 08:00"]
    assert list_slot_times(medication, date(2027, 1, 9)) == ["02-01 08:00"]


def test_monthly_dosing_day_also_lists_the_next_one():
    medication = build_schedule(interval_unit=IntervalUnit.MONTH)

    assert list_slot_times(medication, date(2027, 2, 1)) == ["02-01 08:00", "03-01 08:00"]


def test_paused_medication_has_no_slots():
    assert list_slot_times(build_schedule(is_active=False), date(2027, 1, 13)) == []


@given(DATES, st.integers(0, 900), st.sampled_from(IntervalUnit), st.integers(1, 40))
def test_dosing_days_do_not_depend_on_the_first_day(start_date, offset, unit, interval_count):
    medication = build_schedule(
        start_date=start_date, interval_unit=unit, interval_count=interval_count
    )
    first_day = start_date + timedelta(days=offset)
    later_days = (day for day in iterate_dosing_days(medication, start_date) if day >= first_day)

    assert list_days(medication, first_day, 3) == [str(day) for day in islice(later_days, 3)]
