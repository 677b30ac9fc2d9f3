"""Account deletion. The foreign keys to `users` delete or unlink whatever is not handled here."""

import uuid
from datetime import datetime

from sqlalchemy import Uuid, bindparam, delete, select, union, update
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.care_log.models import LogEntry
from sallang.dogs.care_team import set_owner
from sallang.dogs.membership import find_role, list_member_ids, lock_care_team
from sallang.dogs.models import CareMember, CareRole
from sallang.dogs.service import delete_dog
from sallang.feed.models import Comment, Post
from sallang.lost_reports.models import LostReport, Sighting
from sallang.media.service import release_personal_media
from sallang.notifications.queue import delete_notifications
from sallang.owners.claims import delete_claim
from sallang.owners.models import OwnerClaim
from sallang.ranking.scoring import withdraw_from_events
from sallang.reviews.models import Review

USER_ID = bindparam("user_id", type_=Uuid)
LOCK_USER = select(User.suspended_at).where(User.id == USER_ID).with_for_update()
SELECT_REPORT_IDS = select(LostReport.id).where(LostReport.author_id == USER_ID)
SELECT_REPORT_AND_SIGHTING_IDS = union(
    SELECT_REPORT_IDS,
    select(Sighting.id).where(Sighting.author_id == USER_ID),
    select(Sighting.id).where(Sighting.report_id.in_(SELECT_REPORT_IDS)),
)
# The order by id gives concurrent deletions one lock order.
SELECT_DOG_IDS = select(CareMember.dog_id).filter_by(user_id=USER_ID).order_by(CareMember.dog_id)
SELECT_CLAIM_IDS = select(OwnerClaim.id).filter_by(user_id=USER_ID)
DELETE_USER = delete(User).where(User.id == USER_ID)


def leave_care_teams(session: Session, user_id: uuid.UUID) -> None:
    """Delete each dog without another member, and pass an owned one to its earliest carer."""
    for dog_id in session.scalars(SELECT_DOG_IDS, {"user_id": user_id}).all():
        lock_care_team(session, dog_id)
        other_ids = [
            member_id for member_id in list_member_ids(session, dog_id) if member_id != user_id
        ]
        if not other_ids:
            delete_dog(session, dog_id)
        elif find_role(session, dog_id, user_id) is CareRole.OWNER:
            set_owner(session, dog_id, other_ids[0])


def hide_named_content(session: Session, user_id: uuid.UUID) -> None:
    for model in (Post, Comment, Review):
        session.execute(update(model).filter_by(author_id=user_id).values(is_hidden=True))


def delete_account(session: Session, user_id: uuid.UUID, current_time: datetime) -> None:
    """Delete the user and release their private media. `delete_unused_media` deletes the files."""
    parameters = {"user_id": user_id}
    # The lock defers other inserts that refer to the user, which then fail.
    user = session.execute(LOCK_USER, parameters).first()
    if user is None:
        return
    delete_notifications(session, *session.scalars(SELECT_REPORT_AND_SIGHTING_IDS, parameters))
    withdraw_from_events(session, user_id, current_time)
    leave_care_teams(session, user_id)
    for claim_id in session.scalars(SELECT_CLAIM_IDS, parameters).all():
        delete_claim(session, claim_id, user_id)
    if released_urls := release_personal_media(session, user_id):
        session.execute(
            update(LogEntry).where(LogEntry.photo_url.in_(released_urls)).values(photo_url=None)
        )
    if user.suspended_at is not None:
        # The suspension hides this content only while the content has its author.
        hide_named_content(session, user_id)
    session.flush()
    session.connection().execute(DELETE_USER, parameters)
