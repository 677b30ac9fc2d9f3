"""What awaits a moderator, oldest first."""

import enum
from datetime import datetime
from typing import Any

from sqlalchemy import SQLColumnExpression, exists, func, or_, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.admin.models import IS_PENDING_PLACE
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.core.rows import AnySelect
from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import Flag, FlagStatus
from sallang.owners.models import ClaimStatus, OwnerClaim
from sallang.place_reports.models import ErrorReport, ErrorReportStatus
from sallang.places.models import IS_LISTED, Place


class Queue(enum.StrEnum):
    """The values are path segments and template names."""

    PENDING_PLACES = "pending-places"
    SUSPECT_PLACES = "suspect-places"
    ERROR_REPORTS = "error-reports"
    OWNER_CLAIMS = "owner-claims"
    FLAGGED_CONTENT = "flagged-content"
    DELISTED_PLACES = "delisted-places"


def select_queued(
    model: type[Place | ErrorReport | OwnerClaim], queued_at: SQLColumnExpression[datetime | None]
) -> AnySelect:
    return select(queued_at.label("queued_at"), model.id.label("item_id"), model)


# A flag has no foreign key, so its content may have been deleted since.
HAS_CONTENT = or_(*(exists().where(m.id == Flag.content_id) for m in CONTENT_MODELS.values()))
FLAG_GROUPS = (
    select(
        func.min(Flag.created_at).label("queued_at"),
        Flag.content_id.label("item_id"),
        Flag.content_type,
    )
    .where(Flag.status == FlagStatus.PENDING, HAS_CONTENT)
    .group_by(Flag.content_id, Flag.content_type)
    .subquery()
)

# Each statement selects `queued_at` and `item_id`, and then what its page shows.
QUEUE_STATEMENTS: dict[Queue, AnySelect] = {
    Queue.PENDING_PLACES: select_queued(Place, Place.created_at)
    .add_columns(User)
    .outerjoin(User, User.id == Place.created_by)
    .where(IS_PENDING_PLACE),
    Queue.SUSPECT_PLACES: select_queued(Place, Place.suspect_since).where(
        Place.suspect_since.is_not(None), IS_LISTED
    ),
    Queue.ERROR_REPORTS: select_queued(ErrorReport, ErrorReport.created_at)
    .add_columns(Place, User)
    .join(Place, Place.id == ErrorReport.place_id)
    .outerjoin(User, User.id == ErrorReport.reporter_id)
    .where(ErrorReport.status == ErrorReportStatus.PENDING, IS_LISTED),
    Queue.OWNER_CLAIMS: select_queued(OwnerClaim, OwnerClaim.created_at)
    .add_columns(Place, User)
    .join(Place, Place.id == OwnerClaim.place_id)
    .join(User, User.id == OwnerClaim.user_id)
    .where(OwnerClaim.status == ClaimStatus.PENDING),
    Queue.FLAGGED_CONTENT: select(FLAG_GROUPS),
    Queue.DELISTED_PLACES: select_queued(Place, Place.left_official_list_at).where(
        Place.left_official_list_at.is_not(None), IS_LISTED
    ),
}
SELECT_COUNTS = select(
    *(
        select(func.count()).select_from(QUEUE_STATEMENTS[queue].subquery()).scalar_subquery()
        for queue in Queue
    )
)


def count_queues(session: Session) -> dict[Queue, int]:
    return dict(zip(Queue, session.execute(SELECT_COUNTS).one(), strict=True))


def read_item_page(
    session: Session,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    is_oldest_first: bool = True,
) -> Page[Any]:
    columns = statement.selected_columns
    page_statement = paginate_statement(
        statement, page_request, columns.queued_at, columns.item_id, is_oldest_first=is_oldest_first
    )
    rows = session.execute(page_statement).all()
    return create_page(rows, page_request, lambda row: (row.queued_at, row.item_id))
