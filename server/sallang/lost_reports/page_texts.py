"""The fixed text of the public page."""

from sallang.accounts.models import Language

PAGE_TEXTS = {
    Language.KOREAN: {
        "open_title": "강아지를 찾고 있어요",
        "contact": "보시면 연락해 주세요",
        "call": "전화하기",
        "when": "마지막으로 본 시간",
        "where": "마지막으로 본 곳",
        "description": "특징",
        "advice": "놀라서 달아날 수 있어요. 쫓아가지 말고 위치부터 알려 주세요.",
        "open_map": "지도에서 보기",
        "open_flyer": "전단 보기",
        "open_app": "살랑 앱에서 제보하기",
        "found_title": "강아지를 찾았어요",
        "found_message": "무사히 집에 돌아왔어요. 함께 찾아 주셔서 고맙습니다.",
        "closed_title": "종료된 신고예요",
        "closed_message": "이 신고로는 더 이상 제보를 받지 않아요. 살펴봐 주셔서 고맙습니다.",
        "missing_title": "신고를 찾을 수 없어요",
        "missing_message": "삭제됐거나 주소가 잘못됐어요.",
    },
    Language.ENGLISH: {
        "open_title": "Lost dog",
        "contact": "Please get in touch if you see this dog",
        "call": "Call",
        "when": "Last seen",
        "where": "Where",
        "description": "Description",
        "advice": "A frightened dog may bolt. Don't give chase: share the location first.",
        "open_map": "View on a map",
        "open_flyer": "View the flyer",
        "open_app": "Report a sighting in the app",
        "found_title": "The dog was found",
        "found_message": "Safely back home. Thank you for looking.",
        "closed_title": "This report has closed",
        "closed_message": "It no longer takes sightings. Thank you for looking.",
        "missing_title": "Report not found",
        "missing_message": "It was removed, or the address is wrong.",
    },
}
