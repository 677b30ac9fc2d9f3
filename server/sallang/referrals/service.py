"""Referrals. A user counts once, with the request that sets their first nickname."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, exists, insert, select
from sqlalchemy.orm import Session

from sallang.accounts.codes import normalize_code
from sallang.accounts.models import User
from sallang.core.errors import FieldError
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.ranking.models import Board
from sallang.ranking.scoring import add_point
from sallang.referrals.models import Referral
from sallang.referrals.schemas import ReferralResponse

CODE_FIELD = "referralCode"

SELECT_REFERRER_ID = select(User.id).where(User.referral_code == bindparam("code"))
LOCK_NICKNAME = (
    select(User.nickname).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
)
INSERT_REFERRAL = insert(Referral)
SELECT_REFERRALS = (
    select(Referral.id, Referral.created_at, User.nickname)
    .join(User, User.id == Referral.user_id)
    .where(Referral.referrer_id == bindparam("referrer_id"))
)


def apply_referral_code(
    session: Session, user_id: uuid.UUID, typed_code: str, current_time: datetime
) -> None:
    """Credit the owner of `typed_code`. Call it before setting the nickname. A retry succeeds."""
    connection = session.connection()
    referrer_id = connection.scalar(SELECT_REFERRER_ID, {"code": normalize_code(typed_code)})
    if referrer_id is None:
        raise FieldError(CODE_FIELD, "invalid_referral_code", "referralCode matches no user.")
    if referrer_id == user_id:
        raise FieldError(CODE_FIELD, "own_referral_code", "referralCode is the user's own.")
    if connection.scalar(LOCK_NICKNAME, {"user_id": user_id}) is None:
        values = {"user_id": user_id, "referrer_id": referrer_id, "created_at": current_time}
        connection.execute(INSERT_REFERRAL, values)
        add_point(session, Board.INVITES, referrer_id, current_time)
        return
    is_retry = exists().where(Referral.user_id == user_id, Referral.referrer_id == referrer_id)
    if not connection.scalar(select(is_retry)):
        message = "referralCode is accepted only with a user's first nickname."
        raise FieldError(CODE_FIELD, "referral_too_late", message)


def list_referrals(
    session: Session, referrer_id: uuid.UUID, page_request: PageRequest
) -> Page[ReferralResponse]:
    parameters = {"referrer_id": referrer_id}
    return read_page(session, SELECT_REFERRALS, parameters, page_request, ReferralResponse)
