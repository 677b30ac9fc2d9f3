"""The fixed text of the account deletion page."""

from sallang.accounts.models import Language

PAGE_TEXTS = {
    Language.KOREAN: {
        "title": "계정 삭제",
        "in_app": "앱에서는 마이 → 계정 삭제를 누르세요. 앱이 없으면 복구 코드로 삭제할 수 있어요.",
        "removed_title": "바로 삭제돼요",
        "removed": (
            "닉네임, 내 동네, 알림 토큰, 산책 핀, 방문 기록, 저장한 장소, 진행 중인 랭킹, "
            "추천 기록, 비공개 사진, 실종 신고, 목격 제보, 사장님 인증, 혼자 돌보던 반려견."
        ),
        "kept_title": "이름 없이 계속 남아요",
        "kept": (
            "후기, 글, 댓글과 그 사진, 함께 돌보던 반려견의 기록, 한 줄 팁, 약 가격, 등록한 장소, "
            "사장님 답글, 오류 제보, 신고, 운영자의 처리 기록, 끝난 이벤트의 순위."
        ),
        "recovery_code": "복구 코드",
        "confirmation": "되돌릴 수 없다는 것을 이해했어요",
        "submit": "계정 삭제하기",
        "invalid_code": "이 복구 코드에 맞는 계정이 없어요. 가장 최근 코드인지 확인해 주세요.",
        "unconfirmed": "계속하려면 확인란을 선택해 주세요.",
        "rate_limited": "너무 많이 시도했어요. 한 시간 뒤에 다시 해 주세요.",
        "deleted": "계정을 삭제했어요",
        "contact": "복구 코드가 없다면 메일로 문의해 주세요:",
    },
    Language.ENGLISH: {
        "title": "Delete your account",
        "in_app": "In the app, open My → Delete account. Without it, use your recovery code here.",
        "removed_title": "Deleted at once",
        "removed": (
            "Your nickname, neighbourhood, notification tokens, walk pins, visits, saved places, "
            "ranks in a running event, referrals, private photos, lost-dog reports, sightings, "
            "owner claims and dogs that only you care for."
        ),
        "kept_title": "Kept indefinitely, without your name",
        "kept": (
            "Reviews, posts, comments and their photos, the log of a shared dog, one-liners, "
            "medicine prices, registered places, owner's replies, error reports, flags, "
            "moderators' decisions and final ranks of ended events."
        ),
        "recovery_code": "Recovery code",
        "confirmation": "I understand that this can't be undone",
        "submit": "Delete my account",
        "invalid_code": "No account has this recovery code. Check that it is your latest one.",
        "unconfirmed": "Tick the box to continue.",
        "rate_limited": "Too many attempts. Try again in an hour.",
        "deleted": "Your account was deleted",
        "contact": "No recovery code? Write to us:",
    },
}
