"""Stand-ins for the official list and the permit register, which answer from DATA_DIR."""

from functools import cached_property
from pathlib import Path

from sallang.imports.errors import ImportFailedError
from sallang.imports.sources import BusinessType, Permit
from sallang.imports.tables import Columns, read_table

PERMIT_COLUMNS = Columns(required=("kind", "name", "status", "roadAddress", "x", "y"))


def find_newest_file(data_directory: Path | None, pattern: str) -> Path | None:
    """The file names end with their date."""
    return max(data_directory.glob(pattern), default=None) if data_directory else None


class StoredOfficialList:
    def __init__(self, data_directory: Path | None) -> None:
        self.path = find_newest_file(data_directory, "places/mfds_*.xlsx")

    def download_workbook(self) -> bytes:
        if self.path is None:
            raise ImportFailedError("DATA_DIR has no places/mfds_*.xlsx")
        return self.path.read_bytes()


class StoredPermitRegister:
    def __init__(self, data_directory: Path | None) -> None:
        self._path = find_newest_file(data_directory, "places/mois_permits_*.csv")

    @cached_property
    def _permits(self) -> dict[str, list[Permit]]:
        permits: dict[str, list[Permit]] = {}
        for row in read_table(self._path, PERMIT_COLUMNS) if self._path else []:
            values = row.values
            permit = Permit(
                name=values["name"],
                road_address=values["roadAddress"],
                is_open=values["status"].startswith("영업"),
                phone=None,
                projected_point=(float(values["x"]), float(values["y"])) if values["x"] else None,
            )
            permits.setdefault(values["kind"], []).append(permit)
        return permits

    def search_permits(self, business_type: BusinessType, street_address: str) -> list[Permit]:
        permits = self._permits.get(business_type, [])
        return [permit for permit in permits if street_address in permit.road_address]
