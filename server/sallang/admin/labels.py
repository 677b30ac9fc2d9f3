"""The Korean and English names of enumeration members."""

from enum import StrEnum

from sallang.accounts.models import Language
from sallang.admin.models import AuditAction
from sallang.admin.queues import Queue
from sallang.imports.models import ImportKind, ImportStatus
from sallang.moderation.models import ContentType, FlagReason
from sallang.owners.models import ClaimStatus
from sallang.place_reports.proposals import ReportedField
from sallang.places.enums import Category, LocationPrecision, Parking, PlaceSource, PlaceStatus
from sallang.places.hours import NamedHoliday, Weekday

LABELS: dict[type[StrEnum], dict[str, tuple[str, str]]] = {
    Queue: {
        "pending-places": ("대기 중인 장소", "Pending places"),
        "suspect-places": ("폐업 의심 장소", "Suspect places"),
        "error-reports": ("정보 수정 신고", "Error reports"),
        "owner-claims": ("사장님 인증", "Owner claims"),
        "flagged-content": ("신고된 글", "Flagged content"),
        "delisted-places": ("공식 목록에서 빠진 곳", "Left the official list"),
    },
    AuditAction: {
        "approve_place": ("장소 승인", "Place approved"),
        "reject_place": ("장소 반려", "Place rejected"),
        "keep_place": ("장소 유지", "Place kept"),
        "close_place": ("폐업 처리", "Place closed"),
        "reopen_place": ("폐업 취소", "Place reopened"),
        "merge_place": ("중복 장소 병합", "Places merged"),
        "accept_error_report": ("수정 신고 반영", "Error report accepted"),
        "reject_error_report": ("수정 신고 반려", "Error report rejected"),
        "approve_claim": ("사장님 인증 승인", "Claim approved"),
        "reject_claim": ("사장님 인증 반려", "Claim rejected"),
        "revoke_owner": ("사장님 인증 해제", "Owner revoked"),
        "hide_content": ("글 숨김", "Content hidden"),
        "restore_content": ("글 복구", "Content restored"),
        "dismiss_flags": ("신고 기각", "Flags dismissed"),
        "remove_reply": ("답글 삭제", "Reply removed"),
        "suspend_user": ("이용 제한", "User suspended"),
        "reinstate_user": ("이용 제한 해제", "User reinstated"),
    },
    ContentType: {
        "post": ("동네 글", "Post"),
        "comment": ("댓글", "Comment"),
        "review": ("후기", "Review"),
        "one_liner": ("한 줄 팁", "One-liner"),
        "lost_report": ("실종 신고", "Lost-dog report"),
        "sighting": ("목격 제보", "Sighting"),
    },
    FlagReason: {
        "spam": ("스팸", "Spam"),
        "abuse": ("욕설·괴롭힘", "Abuse"),
        "false_information": ("거짓 정보", "False information"),
        "personal_information": ("개인정보", "Personal information"),
        "prohibited_trade": ("금지된 거래", "Prohibited trade"),
        "other": ("기타", "Other"),
    },
    ClaimStatus: {
        "pending": ("심사 중", "Pending"),
        "approved": ("인증됨", "Verified"),
        "rejected": ("반려됨", "Rejected"),
        "revoked": ("해제됨", "Revoked"),
    },
    ReportedField: {
        "name": ("이름", "Name"),
        "category": ("종류", "Category"),
        "address": ("주소", "Address"),
        "location": ("위치", "Location"),
        "phone": ("전화", "Phone"),
        "hours": ("영업시간", "Hours"),
        "pet_policy": ("동반 조건", "Pet policy"),
        "parking": ("주차", "Parking"),
        "closed": ("폐업", "Closed down"),
        "no_dogs": ("동반 중단", "No longer admits dogs"),
    },
    Category: {
        "cafe": ("카페", "Café"),
        "restaurant": ("식당", "Restaurant"),
        "lodging": ("숙소", "Lodging"),
        "park": ("공원", "Park"),
        "pharmacy": ("약국", "Pharmacy"),
        "hospital": ("병원", "Hospital"),
    },
    PlaceSource: {
        "official": ("공식", "Official"),
        "public": ("공공데이터", "Public data"),
        "report": ("제보", "Report"),
        "owner": ("사장님 등록", "Owner's listing"),
    },
    PlaceStatus: {
        "pending": ("대기 중", "Pending"),
        "active": ("운영 중", "Active"),
        "rejected": ("반려·병합됨", "Rejected or merged"),
        "closed": ("폐업", "Closed"),
    },
    Parking: {
        "none": ("없음", "None"),
        "free": ("무료", "Free"),
        "paid": ("유료", "Paid"),
        "available": ("가능", "Available"),
        "unknown": ("알 수 없음", "Unknown"),
    },
    LocationPrecision: {
        "exact": ("정확함", "Exact"),
        "approximate": ("대략적", "Approximate"),
        "district": ("시군구만 확인", "District only"),
    },
    Weekday: {
        "mon": ("월", "Mon"),
        "tue": ("화", "Tue"),
        "wed": ("수", "Wed"),
        "thu": ("목", "Thu"),
        "fri": ("금", "Fri"),
        "sat": ("토", "Sat"),
        "sun": ("일", "Sun"),
    },
    NamedHoliday: {
        "new_year": ("1월 1일", "New Year's Day"),
        "seollal": ("설날 당일", "Seollal"),
        "seollal_period": ("설 연휴", "Seollal holidays"),
        "chuseok": ("추석 당일", "Chuseok"),
        "chuseok_period": ("추석 연휴", "Chuseok holidays"),
    },
    ImportKind: {
        "regions": ("행정구역", "Regions"),
        "stations": ("역", "Stations"),
        "public_facilities": ("공공데이터 시설", "Public facilities"),
        "official_list": ("공식 목록", "Official list"),
    },
    ImportStatus: {
        "running": ("진행 중", "Running"),
        "succeeded": ("성공", "Succeeded"),
        "failed": ("실패", "Failed"),
    },
}


def select_text(korean_text: str, english_text: str, language: Language) -> str:
    return korean_text if language is Language.KOREAN else english_text


def get_label(member: StrEnum, language: Language) -> str:
    return select_text(*LABELS[type(member)][member], language)
