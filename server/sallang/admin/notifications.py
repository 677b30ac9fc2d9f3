"""The notification about a moderator's decision. Its body is the reason, if there is one."""

from sqlalchemy import select

from sallang.accounts.models import Language
from sallang.admin.labels import get_label
from sallang.admin.models import AuditAction, AuditEntry
from sallang.moderation.models import ContentType
from sallang.notifications.definition import (
    NotificationContent,
    NotificationDefinition,
    NotificationText,
    Subject,
)
from sallang.notifications.models import Notification, NotificationGroup
from sallang.places.models import Place

# Korean and English. The other actions notify nobody.
TITLES = {
    AuditAction.APPROVE_PLACE: ("제보한 장소가 승인됐어요", "Your place was approved"),
    AuditAction.REJECT_PLACE: ("제보한 장소가 반려됐어요", "Your place was not approved"),
    AuditAction.KEEP_PLACE: ("신고한 장소는 그대로 두기로 했어요", "The place stays as it is"),
    AuditAction.CLOSE_PLACE: ("폐업한 곳으로 표시했어요", "The place is now marked as closed"),
    AuditAction.REOPEN_PLACE: ("장소가 지도에 다시 올라갔어요", "The place is back on the map"),
    AuditAction.MERGE_PLACE: ("중복된 장소를 하나로 합쳤어요", "A duplicate place was merged"),
    AuditAction.ACCEPT_ERROR_REPORT: ("알려 주신 정보를 반영했어요", "Your correction was applied"),
    AuditAction.REJECT_ERROR_REPORT: (
        "알려 주신 정보를 반영하지 못했어요",
        "Your correction was not applied",
    ),
    AuditAction.APPROVE_CLAIM: ("사장님 인증이 완료됐어요", "You are now a verified owner"),
    AuditAction.REJECT_CLAIM: ("사장님 인증이 반려됐어요", "Your claim was not approved"),
    AuditAction.REVOKE_OWNER: ("사장님 인증이 해제됐어요", "Your owner verification was revoked"),
    AuditAction.HIDE_CONTENT: ("작성한 글이 숨겨졌어요", "Something you wrote was hidden"),
    AuditAction.RESTORE_CONTENT: ("숨겨진 글이 다시 공개됐어요", "What you wrote is visible again"),
    AuditAction.REMOVE_REPLY: ("사장님 답글이 삭제됐어요", "Your reply was removed"),
    AuditAction.SUSPEND_USER: ("계정 이용이 제한됐어요", "Your account was suspended"),
    AuditAction.REINSTATE_USER: ("계정 이용 제한이 풀렸어요", "Your account was reinstated"),
}
SHOP_ACTIONS = {AuditAction.APPROVE_CLAIM, AuditAction.REJECT_CLAIM, AuditAction.REVOKE_OWNER}

SELECT_ENTRY = (
    select(AuditEntry.action, AuditEntry.content_type, AuditEntry.reason, AuditEntry.place_id)
    .add_columns(Place.name.label("place_name"))
    .outerjoin(AuditEntry.place)
    .where(AuditEntry.id == Notification.subject_id)
)


def get_path(entry: Subject) -> str:
    if entry["place_id"] is None:
        return "terms"
    return f"{'shops' if entry['action'] in SHOP_ACTIONS else 'places'}/{entry['place_id']}"


def build_text(entry: Subject, title: str, language: Language) -> NotificationText:
    content_type = entry["content_type"]
    content_label = get_label(ContentType(content_type), language) if content_type else None
    parts = [entry["place_name"], content_label, entry["reason"]]
    return NotificationText(title, " · ".join(filter(None, parts)))


def build_decision_content(entry: Subject) -> NotificationContent:
    korean_title, english_title = TITLES[entry["action"]]
    return NotificationContent(
        path=get_path(entry),
        korean=build_text(entry, korean_title, Language.KOREAN),
        english=build_text(entry, english_title, Language.ENGLISH),
    )


MODERATOR_DECISION = NotificationDefinition(
    NotificationGroup.MODERATION, SELECT_ENTRY, build_decision_content
)
