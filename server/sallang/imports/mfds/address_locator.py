"""Location of an address from the addresses and regions that we already hold."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from math import dist
from statistics import median

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.imports.addresses import Address, parse_address
from sallang.imports.models import AddressPoint
from sallang.places.enums import LocationPrecision
from sallang.regions.models import Region

# Building numbers advance by one for every 10 m of road.
MAX_NEARBY_NUMBER_DIFFERENCE = 10


@dataclass(frozen=True, slots=True)
class Location:
    lat: float
    lon: float
    precision: LocationPrecision


@dataclass(frozen=True, slots=True)
class KnownPoint:
    address: Address
    lat: float
    lon: float


class AddressLocator:
    def __init__(self, points: Iterable[KnownPoint]) -> None:
        self._points_by_road: dict[tuple[str, str], list[KnownPoint]] = defaultdict(list)
        self._points_by_locality: dict[tuple[str, str], list[KnownPoint]] = defaultdict(list)
        self._points_by_area: dict[str, list[KnownPoint]] = defaultdict(list)
        for point in points:
            address = point.address
            self._points_by_area[address.area].append(point)
            if address.street:
                self._points_by_road[address.area, address.street].append(point)
            if address.locality:
                self._points_by_locality[address.area, address.locality].append(point)

    def locate_address(self, address: Address) -> Location | None:
        """Try the building, the road, the 동, the 읍 or 면, and the district, in that order."""
        if location := self._locate_on_road(address):
            return location
        if points := self._points_by_locality.get((address.area, address.locality)):
            precision = (
                LocationPrecision.DISTRICT if address.town else LocationPrecision.APPROXIMATE
            )
            return _pick_central_point(points, precision)
        points = self._points_by_area.get(address.area, [])
        district_points = [point for point in points if point.address.district == address.district]
        if points:
            return _pick_central_point(district_points or points, LocationPrecision.DISTRICT)
        return None

    def _locate_on_road(self, address: Address) -> Location | None:
        def get_number_difference(point: KnownPoint) -> tuple[int, int]:
            return (
                abs(point.address.main_number - address.main_number),
                abs(point.address.sub_number - address.sub_number),
            )

        points = self._points_by_road.get((address.area, address.street), [])
        for point in sorted(points, key=get_number_difference):
            if point.address.building_key == address.building_key:
                return Location(point.lat, point.lon, LocationPrecision.EXACT)
            # A long road crosses several localities, so a distant number must share ours.
            is_nearby = get_number_difference(point)[0] <= MAX_NEARBY_NUMBER_DIFFERENCE
            is_same_locality = address.locality in ("", point.address.locality)
            if address.is_road_address and (is_nearby or is_same_locality):
                return Location(point.lat, point.lon, LocationPrecision.APPROXIMATE)
        return None


def _pick_central_point(points: list[KnownPoint], precision: LocationPrecision) -> Location:
    """Pick a real point, because the median of an island county may lie in the sea."""
    center = median(point.lat for point in points), median(point.lon for point in points)
    point = min(points, key=lambda point: dist((point.lat, point.lon), center))
    return Location(point.lat, point.lon, precision)


def load_address_locator(session: Session) -> AddressLocator:
    address_points = select(
        AddressPoint.address, AddressPoint.neighborhood, AddressPoint.lat, AddressPoint.lon
    ).order_by(AddressPoint.address)
    points = [
        KnownPoint(replace(address, neighborhood=neighborhood), lat, lon)
        for text, neighborhood, lat, lon in session.execute(address_points)
        if (address := parse_address(text))
    ]
    points += [
        KnownPoint(address, region.lat, region.lon)
        for region in session.scalars(select(Region).order_by(Region.code))
        if (address := parse_address(region.address))
    ]
    return AddressLocator(points)
