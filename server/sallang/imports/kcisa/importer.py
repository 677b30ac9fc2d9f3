"""Import of the facility file."""

from collections.abc import Mapping
from pathlib import Path

from sqlalchemy import Double, Text, and_, any_, bindparam, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import ARRAY, UUID, insert
from sqlalchemy.orm import Session

from sallang.imports.files import DEFAULT_ENCODING
from sallang.imports.kcisa.admission import describe_policy, parse_admission
from sallang.imports.kcisa.opening_times import parse_stay_times
from sallang.imports.kcisa.reader import COLUMNS, AddressLocation, Facility, read_facilities
from sallang.imports.kcisa.schedule import Schedule, describe_schedule, parse_schedule
from sallang.imports.matching import PlaceMatches, match_places
from sallang.imports.models import AddressPoint, ImportKind, ImportRun
from sallang.imports.place_batches import require_regions, write_venues
from sallang.imports.progress import track_rows
from sallang.imports.runs import ImportContext, ImportRunner, require_records
from sallang.imports.tables import read_table
from sallang.places.enums import Category, LocationPrecision, Parking, PlaceSource, PlaceStatus
from sallang.places.models import Place
from sallang.places.precedence import Authority, PlaceChanges, apply_changes

_ADDRESS_BATCH_SIZE = 10_000
_PARKING_BY_FLAG = {True: Parking.AVAILABLE, False: Parking.NONE, None: Parking.UNKNOWN}
# A place that the official list or an owner vouches for stays when its row leaves the file.
_IS_LISTED_BY_THIS_FILE_ONLY = and_(
    Place.public_external_id.is_not(None),
    Place.source == PlaceSource.PUBLIC,
    Place.status == PlaceStatus.ACTIVE,
    Place.verified_owner_id.is_(None),
    Place.left_public_data_at.is_(None),
)


def import_public_facilities(
    runner: ImportRunner, path: Path, encoding: str = DEFAULT_ENCODING
) -> ImportRun:
    def import_records(context: ImportContext) -> None:
        require_regions(context.session)
        rows = read_table(path, COLUMNS, encoding)
        file = read_facilities(track_rows(context.progress, rows, "Reading facilities"))
        context.result.record_count = len(file.facilities)
        require_records(len(file.facilities))
        _save_address_points(context.session, file.address_locations)
        file.address_locations.clear()

        matches = match_places(
            context.session, file.facilities, Place.public_external_id, _IS_LISTED_BY_THIS_FILE_ONLY
        )
        write_venues(context, "Saving facilities", file.facilities, matches, _apply_facility)
        _close_removed_places(context, matches)

    return runner.run_import(ImportKind.PUBLIC_FACILITIES, path.name, import_records)


def _apply_facility(place: Place, external_id: str, facility: Facility) -> None:
    changes = build_changes(facility)
    place.public_external_id = external_id
    place.source = place.source or PlaceSource.PUBLIC
    # The official list is newer, so it names a venue that both sources list.
    if place.source is not PlaceSource.OFFICIAL:
        changes |= PlaceChanges(
            name=facility.name, category=facility.category, address=facility.address
        )
        place.source_date = facility.written_on
    if place.left_public_data_at is not None:
        place.left_public_data_at = None
        place.status = PlaceStatus.ACTIVE
    apply_changes(place, changes, Authority.IMPORT)


def build_changes(facility: Facility) -> PlaceChanges:
    """Return the fields that only this source states."""
    stay_times = None
    if facility.category is Category.LODGING:
        stay_times = parse_stay_times(facility.hours_text)
        unparsed_text = describe_schedule(facility.hours_text, facility.days_off_text)
        schedule = Schedule(hours_text=None if stay_times else unparsed_text)
    else:
        schedule = parse_schedule(facility.hours_text, facility.days_off_text)
    check_in_time, check_out_time = stay_times or (None, None)
    return PlaceChanges(
        lat=facility.lat,
        lon=facility.lon,
        location_precision=LocationPrecision.EXACT,
        phone=facility.phone or None,
        parking=_PARKING_BY_FLAG[facility.has_parking],
        pet_policy=describe_policy(facility.size_text, facility.restriction_text),
        admission_policy=parse_admission(
            facility.size_text,
            facility.restriction_text,
            facility.indoor_flag,
            is_hospital=facility.category is Category.HOSPITAL,
        ),
        hours=schedule.hours,
        holiday_hours=schedule.holiday_hours,
        closure_rules=schedule.closure_rules,
        hours_text=schedule.hours_text,
        check_in_time=check_in_time,
        check_out_time=check_out_time,
    )


def _close_removed_places(context: ImportContext, matches: PlaceMatches) -> None:
    place_ids = bindparam("place_ids", matches.removed_place_ids, type_=ARRAY(UUID))
    context.session.execute(
        update(Place)
        .where(Place.id == any_(place_ids), _IS_LISTED_BY_THIS_FILE_ONLY)
        .values(
            status=PlaceStatus.CLOSED,
            left_public_data_at=context.current_time,
            updated_at=context.current_time,
        )
    )
    context.result.removed_count = len(matches.removed_place_ids)


def _save_address_points(session: Session, locations: Mapping[str, AddressLocation]) -> None:
    """Upsert the points. An address stays valid after its venue has left the file."""
    column_types = {"address": Text(), "neighborhood": Text(), "lat": Double(), "lon": Double()}
    arrays = [
        func.unnest(bindparam(name, type_=ARRAY(type_))) for name, type_ in column_types.items()
    ]
    insertion = insert(AddressPoint).from_select(list(column_types), select(*arrays))
    new_values = {name: insertion.excluded[name] for name in AddressLocation._fields}
    statement = insertion.on_conflict_do_update(
        index_elements=[AddressPoint.address],
        set_=new_values,
        where=tuple_(
            AddressPoint.neighborhood, AddressPoint.lat, AddressPoint.lon
        ).is_distinct_from(tuple_(*new_values.values())),
    )
    addresses = list(locations)
    for start in range(0, len(addresses), _ADDRESS_BATCH_SIZE):
        rows = [(key, *locations[key]) for key in addresses[start : start + _ADDRESS_BATCH_SIZE]]
        columns = map(list, zip(*rows, strict=True))
        session.connection().execute(statement, dict(zip(column_types, columns, strict=True)))
