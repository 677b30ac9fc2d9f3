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

# True of every place on a dog map, as in "애견 동반 카페 추천" or "dog-friendly cafe near me".
GENERIC_WORDS = {
    *("애견", "강아지", "반려견", "동물", "반려동물", "애완견", "강아지랑", "반려견과"),
    *("동반", "애견동반", "반려견동반", "강아지동반", "반려동물동반", "동반가능", "펫프렌들리"),
    *(
        "가능",
        "가능한",
        "같이",
        "함께",
        "갈만한",
        "가볼만한",
        "추천",
        "근처",
        "주변",
        "내",
        "내주변",
    ),
    *("dog", "dogs", "pet", "friendly", "dogfriendly", "petfriendly", "near", "nearby", "me"),
}
# Names say 24시 far more often, and 24시 also matches a name with 24시간.
_SHORT_FORMS = {"24시간": "24시"}

_MIN_REMAINDER_LENGTH = 2
_CATEGORY_WORDS_LONGEST_FIRST = sorted(CATEGORIES_BY_WORD, key=len, reverse=True)
# A single syllable, or a short English word, is too often the end of a name.
_GENERIC_SUFFIXES_LONGEST_FIRST = sorted(
    (word for word in GENERIC_WORDS if len(word) > 1 and not word.isascii()), key=len, reverse=True
)


def _split_generic_suffixes(text: str) -> list[str]:
    for word in _GENERIC_SUFFIXES_LONGEST_FIRST:
        if text == word:
            break
        if text.endswith(word) and len(text) - len(word) >= _MIN_REMAINDER_LENGTH:
            return [*_split_generic_suffixes(text.removesuffix(word)), word]
    return [text]


def _split_category_word(token: str) -> list[str]:
    if token in CATEGORIES_BY_WORD:
        return [token]
    for word in _CATEGORY_WORDS_LONGEST_FIRST:
        if word in token and len(token) - len(word) >= _MIN_REMAINDER_LENGTH:
            if token.endswith(word):
                return [*_split_generic_suffixes(token.removesuffix(word)), word]
            if token.startswith(word):
                return [word, token.removeprefix(word)]
    return [token]


def split_words(token: str) -> list[str]:
    """Separate words that were typed without spaces: 성수애견카페 gives 성수, 애견 and 카페."""
    return [_SHORT_FORMS.get(word, word) for word in _split_category_word(token)]
