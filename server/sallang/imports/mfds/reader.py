"""Reader of the official list."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from sallang.imports.addresses import Address, parse_address
from sallang.imports.errors import ImportFailedError
from sallang.imports.runs import ImportResult
from sallang.imports.sources import BusinessType
from sallang.imports.tables import Columns, TableRow
from sallang.imports.venues import build_external_id
from sallang.places.enums import Category

COLUMNS = Columns(required=("업소명", "업종", "업소주소"))
_BUSINESS_TYPES = {business_type.value: business_type for business_type in BusinessType}
_CAFE_NAME_PATTERN = re.compile("카페|까페|커피|cafe|café|coffee", re.IGNORECASE)


@dataclass(frozen=True)
class Listing:
    name: str
    business_type: BusinessType
    address: str
    parsed_address: Address

    @property
    def category(self) -> Category:
        # Many cafés hold a restaurant's permit, which lets them serve alcohol.
        is_restaurant = self.business_type is BusinessType.RESTAURANT
        if is_restaurant and not _CAFE_NAME_PATTERN.search(self.name):
            return Category.RESTAURANT
        return Category.CAFE


def read_listings(rows: Iterable[TableRow], result: ImportResult) -> dict[str, Listing]:
    """Return the listings by external id. One odd row is skipped, so it cannot stop a daily run."""
    listings = []
    for row in rows:
        try:
            listings.append(_parse_listing(row))
        except ImportFailedError as error:
            result.skip_record(str(error))

    # A venue with two permits is listed twice. Sorting picks one whatever the order of the rows.
    listings.sort(key=lambda listing: (listing.business_type, listing.name, listing.address))
    return {
        build_external_id(listing.name, listing.parsed_address): listing for listing in listings
    }


def _parse_listing(row: TableRow) -> Listing:
    name = row.require_text("업소명")
    business_type = _BUSINESS_TYPES.get(row.values["업종"])
    if business_type is None:
        raise row.build_error("업종", " or ".join(BusinessType))
    address = parse_address(row.values["업소주소"])
    if address is None:
        raise row.build_error("업소주소", "an address that starts with a province")
    return Listing(name, business_type, row.values["업소주소"], address)
