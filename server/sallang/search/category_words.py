"""The words that name categories, in both languages and already normalised."""

from sallang.places.enums import Category

_WORDS_BY_CATEGORY = {
    Category.CAFE: "카페 까페 커피 커피숍 베이커리 빵집 cafe cafes coffee bakery",
    Category.RESTAURANT: "식당 음식점 맛집 밥집 레스토랑 restaurant restaurants",
    Category.LODGING: "숙소 숙박 펜션 팬션 호텔 lodging hotel hotels pension stay",
    Category.PARK: "공원 여행지 산책로 park parks",
    Category.PHARMACY: "약국 동물약국 pharmacy pharmacies drugstore",
    Category.HOSPITAL: "병원 동물병원 hospital hospitals vet vets clinic",
}
CATEGORIES_BY_WORD = {
    word: category for category, words in _WORDS_BY_CATEGORY.items() for word in words.split()
}

# True of every place on a dog map, as in "애견 동반 카페" or "dog-friendly cafe".
GENERIC_WORDS = {
    *("애견", "강아지", "반려견", "동물", "반려동물", "동반", "애견동반", "반려견동반", "근처"),
    *("dog", "dogs", "pet", "friendly", "dogfriendly", "petfriendly", "near"),
}

_MIN_REMAINDER_LENGTH = 2
_WORDS_LONGEST_FIRST = sorted(CATEGORIES_BY_WORD, key=len, reverse=True)


def split_category_word(token: str) -> list[str]:
    """Separate a category word that was typed without a space: 성수카페 gives 성수 and 카페."""
    if token in CATEGORIES_BY_WORD:
        return [token]
    for word in _WORDS_LONGEST_FIRST:
        if word in token and len(token) - len(word) >= _MIN_REMAINDER_LENGTH:
            if token.endswith(word):
                return [token.removesuffix(word), word]
            if token.startswith(word):
                return [word, token.removeprefix(word)]
    return [token]
