"""Coordinate columns of imported tables."""

from sallang.imports.tables import TableRow

LATITUDE_RANGE = (32.0, 39.5)
LONGITUDE_RANGE = (124.0, 132.5)


def parse_latitude(row: TableRow, column: str) -> float:
    return _parse_degrees(row, column, *LATITUDE_RANGE)


def parse_longitude(row: TableRow, column: str) -> float:
    return _parse_degrees(row, column, *LONGITUDE_RANGE)


def _parse_degrees(row: TableRow, column: str, minimum: float, maximum: float) -> float:
    expected = f"decimal degrees in Korea, from {minimum} to {maximum}"
    try:
        # Within the range, a comma can only be a decimal separator.
        degrees = float(row.values[column].replace(",", "."))
    except ValueError:
        raise row.build_error(column, expected) from None
    if not minimum <= degrees <= maximum:
        raise row.build_error(column, expected)
    return degrees


def is_in_korea(lat: float, lon: float) -> bool:
    (min_lat, max_lat), (min_lon, max_lon) = LATITUDE_RANGE, LONGITUDE_RANGE
    return min_lat <= lat <= max_lat and min_lon <= lon <= max_lon
