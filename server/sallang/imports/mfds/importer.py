"""Import of the official list, from a download or a file."""

import io
from collections.abc import Callable, Iterable, Mapping
from datetime import date
from functools import partial
from pathlib import Path

from sqlalchemy import and_, select, update

from sallang.core.clock import to_seoul_date
from sallang.imports.files import DEFAULT_ENCODING
from sallang.imports.matching import PlaceMatches, match_places
from sallang.imports.mfds.address_locator import Location, load_address_locator
from sallang.imports.mfds.permit_locator import PermitMatch, locate_by_permits
from sallang.imports.mfds.reader import COLUMNS, Listing, read_listings
from sallang.imports.models import ImportKind, ImportRun
from sallang.imports.place_batches import require_regions, write_venues
from sallang.imports.runs import ImportContext, ImportRunner, require_records
from sallang.imports.sources import OfficialListSource, PermitRegister
from sallang.imports.tables import TableRow, read_table, read_workbook
from sallang.places.enums import LocationPrecision, PlaceSource, PlaceStatus
from sallang.places.models import Place
from sallang.places.precedence import Authority, PlaceChanges, apply_changes

_IS_LISTED = and_(Place.official_external_id.is_not(None), Place.source == PlaceSource.OFFICIAL)


def import_official_download(
    runner: ImportRunner, source: OfficialListSource, register: PermitRegister | None
) -> ImportRun:
    def read_rows() -> Iterable[TableRow]:
        return read_workbook(io.BytesIO(source.download_workbook()), COLUMNS)

    import_records = partial(_import_rows, read_rows, register)
    return runner.run_import(ImportKind.OFFICIAL_LIST, "download", import_records)


def import_official_file(
    runner: ImportRunner,
    path: Path,
    register: PermitRegister | None,
    encoding: str = DEFAULT_ENCODING,
) -> ImportRun:
    import_records = partial(_import_rows, lambda: read_table(path, COLUMNS, encoding), register)
    return runner.run_import(ImportKind.OFFICIAL_LIST, path.name, import_records)


def _import_rows(
    read_rows: Callable[[], Iterable[TableRow]],
    register: PermitRegister | None,
    context: ImportContext,
) -> None:
    require_regions(context.session)
    listings = read_listings(read_rows(), context.result)
    context.result.record_count = len(listings)
    require_records(len(listings), context.result.warnings)
    matches = match_places(context.session, listings, Place.official_external_id, _IS_LISTED)

    unlocated_listings = _select_inexact_listings(context, listings, matches)
    permits = locate_by_permits(context, register, unlocated_listings) if register else {}
    locations = _locate_listings(context, unlocated_listings, permits)
    for external_id, listing in unlocated_listings.items():
        if external_id not in locations and external_id not in matches.place_ids:
            context.result.skip_record(f"{listing.name}: no region matches {listing.address}")
            del listings[external_id]

    def apply_listing(place: Place, external_id: str, listing: Listing) -> None:
        changes = _build_changes(listing, locations.get(external_id))
        if external_id in permits and place.phone is None:
            changes["phone"] = permits[external_id].phone
        _list_place(place, external_id, changes, to_seoul_date(context.current_time))

    write_venues(context, "Saving the official list", listings, matches, apply_listing)
    _delist_removed_places(context, matches)


def _select_inexact_listings(
    context: ImportContext, listings: Mapping[str, Listing], matches: PlaceMatches
) -> dict[str, Listing]:
    """An exact location is final, so a normal day searches permits for its new rows only."""
    statement = select(Place.id).where(
        Place.id.in_(matches.place_ids.values()),
        Place.location_precision == LocationPrecision.EXACT,
    )
    exact_place_ids = set(context.session.scalars(statement))
    # New listings go first, so that those the register never finds cannot use up its time.
    external_ids = sorted(listings, key=matches.place_ids.__contains__)
    return {
        external_id: listings[external_id]
        for external_id in external_ids
        if matches.place_ids.get(external_id) not in exact_place_ids
    }


def _locate_listings(
    context: ImportContext, listings: Mapping[str, Listing], permits: Mapping[str, PermitMatch]
) -> dict[str, Location]:
    locator = load_address_locator(context.session)
    locations = {external_id: permit.location for external_id, permit in permits.items()}
    for external_id, listing in listings.items():
        if external_id not in permits and (
            location := locator.locate_address(listing.parsed_address)
        ):
            locations[external_id] = location
    return locations


def _build_changes(listing: Listing, location: Location | None) -> PlaceChanges:
    changes = PlaceChanges(name=listing.name, category=listing.category, address=listing.address)
    if location is not None:
        changes |= PlaceChanges(
            lat=location.lat, lon=location.lon, location_precision=location.precision
        )
    return changes


def _list_place(place: Place, external_id: str, changes: PlaceChanges, today: date) -> None:
    is_changed = apply_changes(place, changes, Authority.IMPORT)
    if is_changed or place.source is not PlaceSource.OFFICIAL:
        place.source_date = today
    if place.left_public_data_at is not None:
        place.left_public_data_at = None
        place.status = PlaceStatus.ACTIVE
    place.official_external_id = external_id
    place.source = PlaceSource.OFFICIAL
    place.left_official_list_at = None


def _delist_removed_places(context: ImportContext, matches: PlaceMatches) -> None:
    """Listing is voluntary and removal does not prove closure, so a moderator decides."""
    context.session.execute(
        update(Place)
        .where(Place.id.in_(matches.removed_place_ids))
        .values(
            source=PlaceSource.PUBLIC,
            left_official_list_at=context.current_time,
            updated_at=context.current_time,
        )
    )
    context.result.removed_count = len(matches.removed_place_ids)
