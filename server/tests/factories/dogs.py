from datetime import UTC, date, datetime

from sallang.care_log.models import EntryType, LogEntry
from sallang.core.clock import to_seoul_date
from sallang.dogs.models import CareMember, CareRole, Dog
from sallang.medications.models import Dose, IntervalUnit, Medication
from sallang.places.admission import DogSize
from sallang.visits.models import Visit

CREATION_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_dog(session, owner, carers=(), **columns):
    """Create and commit the small dog 코코. `owner` and `carers` are `User` rows."""
    defaults = {"name": "코코", "size": DogSize.SMALL, "created_at": CREATION_TIME}
    dog = save_row(session, Dog(created_by=owner.id, **defaults | columns))
    add_member(session, dog, owner, CareRole.OWNER)
    for carer in carers:
        add_member(session, dog, carer)
    return dog


def add_member(session, dog, user, role=CareRole.CARER, joined_at=CREATION_TIME):
    member = CareMember(dog_id=dog.id, user_id=user.id, role=role, joined_at=joined_at)
    return save_row(session, member)


def create_visit(session, place, dog, user, visited_at):
    visit = Visit(
        place_id=place.id,
        dog_id=dog.id,
        user_id=user.id,
        visited_at=visited_at,
        visit_date=to_seoul_date(visited_at),
    )
    return save_row(session, visit)


def create_log_entry(session, dog, author, occurred_at, **columns):
    defaults = {"type": EntryType.PEE, "created_at": occurred_at}
    entry = LogEntry(
        dog_id=dog.id, author_id=author.id, occurred_at=occurred_at, **defaults | columns
    )
    return save_row(session, entry)


def build_medication(**columns):
    """Build a medication that is due daily at 08:00 from 2027-01-01."""
    defaults = {
        "name": "관절 영양제",
        "dose": "1알",
        "times": ["08:00"],
        "interval_unit": IntervalUnit.DAY,
        "interval_count": 1,
        "start_date": date(2027, 1, 1),
        "is_active": True,
        "created_at": CREATION_TIME,
    }
    return Medication(**defaults | columns)


def create_medication(session, dog, **columns):
    return save_row(session, build_medication(dog_id=dog.id, **columns))


def create_dose(session, medication, user, scheduled_at):
    dose = Dose(
        medication_id=medication.id,
        scheduled_at=scheduled_at,
        given_at=scheduled_at,
        given_by=user.id,
        created_at=scheduled_at,
    )
    return save_row(session, dose)
