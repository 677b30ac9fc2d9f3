"""The title that a dog earns at a place."""

from enum import StrEnum


class Title(StrEnum):
    FIRST_SNIFF = "first_sniff"
    REGULAR = "regular"
    LOCAL_LEGEND = "local_legend"


# In ascending order.
REQUIRED_VISIT_COUNTS = {Title.FIRST_SNIFF: 1, Title.REGULAR: 3, Title.LOCAL_LEGEND: 10}


def get_title(visit_count: int) -> Title:
    """`visit_count` is at least 1."""
    return [title for title, count in REQUIRED_VISIT_COUNTS.items() if count <= visit_count][-1]


def find_next_title(visit_count: int) -> Title | None:
    titles = (title for title, count in REQUIRED_VISIT_COUNTS.items() if count > visit_count)
    return next(titles, None)


def find_new_title(visit_count: int) -> Title | None:
    """Return the title that the visit numbered `visit_count` earns, if any."""
    titles = (title for title, count in REQUIRED_VISIT_COUNTS.items() if count == visit_count)
    return next(titles, None)
