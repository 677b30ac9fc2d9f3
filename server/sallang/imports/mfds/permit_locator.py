"""Location of listings through the permit register."""

import time
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Lock

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sallang.core.data_portal import DataPortalError
from sallang.imports.addresses import parse_address
from sallang.imports.coordinates import is_in_korea
from sallang.imports.mfds.address_locator import Location
from sallang.imports.mfds.reader import Listing
from sallang.imports.runs import ImportContext
from sallang.imports.sources import Permit, PermitRegister
from sallang.imports.venues import is_similar_name
from sallang.places.enums import LocationPrecision

PERMIT_SRID = 5174
MAX_CONCURRENT_REQUESTS = 8
MAX_CONSECUTIVE_FAILURES = 10
# One request can take over 30 seconds. The next run continues with the listings that remain.
TIME_LIMIT_SECONDS = 15 * 60
# Both axes of EPSG:5174 stay within this many metres of the origin anywhere in Korea.
_MAX_PROJECTED_METERS = 1_000_000


@dataclass(frozen=True)
class PermitMatch:
    location: Location
    phone: str | None


class _PermitSearch:
    """Searches from several threads, and stops when more requests would be futile."""

    def __init__(self, register: PermitRegister) -> None:
        self._register = register
        self._deadline = time.monotonic() + TIME_LIMIT_SECONDS
        self._lock = Lock()
        self._consecutive_failure_count = 0
        self._is_stopped = False
        self.last_problem: str | None = None

    def find_permit(self, listing: Listing) -> Permit | None:
        if time.monotonic() > self._deadline:
            self.last_problem = f"the time limit of {TIME_LIMIT_SECONDS} seconds was reached"
            return None
        if self._is_stopped:
            return None
        try:
            permit = _search_building(self._register, listing)
        except DataPortalError as error:
            self._record_failure(error)
            return None
        with self._lock:
            self._consecutive_failure_count = 0
        return permit

    def _record_failure(self, error: DataPortalError) -> None:
        with self._lock:
            self.last_problem = str(error)
            self._consecutive_failure_count += 1
            is_down = self._consecutive_failure_count >= MAX_CONSECUTIVE_FAILURES
            if is_down or not error.is_retryable:
                self._is_stopped = True


def locate_by_permits(
    context: ImportContext, register: PermitRegister, listings: Mapping[str, Listing]
) -> dict[str, PermitMatch]:
    """Return the matches by external id. A failing register gives fewer, and a warning."""
    search = _PermitSearch(register)
    with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
        permits = list(
            context.progress.track(
                executor.map(search.find_permit, listings.values()),
                total=len(listings),
                description="Searching permits",
            )
        )
    if search.last_problem:
        context.result.warnings.append(f"some permits were not searched: {search.last_problem}")

    matches = {}
    for (external_id, listing), permit in zip(listings.items(), permits, strict=True):
        if permit and (location := _convert_location(context.session, permit)):
            phone = permit.phone if _is_own_permit(permit, listing) else None
            matches[external_id] = PermitMatch(location, phone)
    return matches


def _search_building(register: PermitRegister, listing: Listing) -> Permit | None:
    """Return the listing's own permit, or else any permit with a coordinate in its building."""
    address = listing.parsed_address
    if not address.is_road_address:
        return None
    # The first query is selective. The second also finds a district under its former name.
    full_query = " ".join(filter(None, (address.district, address.town, address.street_address)))
    for query in dict.fromkeys([full_query, address.street_address]):
        permits = [
            permit
            for permit in register.search_permits(listing.business_type, query)
            if permit.projected_point
            and (permit_address := parse_address(permit.road_address))
            and permit_address.building_key == address.building_key
        ]
        if permits:
            return max(
                permits, key=lambda permit: (_is_own_permit(permit, listing), permit.is_open)
            )
    return None


def _is_own_permit(permit: Permit, listing: Listing) -> bool:
    return permit.is_open and is_similar_name(permit.name, listing.name)


def _convert_location(session: Session, permit: Permit) -> Location | None:
    projected_point = permit.projected_point
    if projected_point is None or not all(
        0 < abs(value) < _MAX_PROJECTED_METERS for value in projected_point
    ):
        return None
    point = func.ST_Transform(func.ST_Point(*projected_point, PERMIT_SRID), 4326)
    lat, lon = session.execute(select(func.ST_Y(point), func.ST_X(point))).one()
    if not is_in_korea(lat, lon):
        return None
    return Location(round(lat, 7), round(lon, 7), LocationPrecision.EXACT)
