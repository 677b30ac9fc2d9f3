"""The enumerations of a place."""

from enum import StrEnum


class Category(StrEnum):
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    LODGING = "lodging"
    PARK = "park"
    PHARMACY = "pharmacy"
    HOSPITAL = "hospital"


class PlaceSource(StrEnum):
    OFFICIAL = "official"
    PUBLIC = "public"
    REPORT = "report"
    OWNER = "owner"


class PlaceStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REJECTED = "rejected"
    CLOSED = "closed"


class Parking(StrEnum):
    NONE = "none"
    FREE = "free"
    PAID = "paid"
    AVAILABLE = "available"
    UNKNOWN = "unknown"


class LocationPrecision(StrEnum):
    EXACT = "exact"
    APPROXIMATE = "approximate"
    DISTRICT = "district"
