"""Search on the real files: a place must be in the top 3 for each way of typing its name."""

import unicodedata
from collections import Counter
from random import Random

from sqlalchemy import select

from dev.seeds.context import SeedContext
from dev.seeds.imports import seed_real_data
from sallang.places.enums import Category
from sallang.places.models import Place
from sallang.search.service import search_places
from sallang.search.text import is_syllable, normalize_search_text
from tests.factories.accounts import create_reader

SAMPLE_SIZE = 150
MIN_SYLLABLE_COUNT = 5
MIN_TOP_3_SHARE = 0.95
CATEGORIES = (Category.CAFE, Category.LODGING, Category.PARK)

KEYBOARD_CONSONANTS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
VOWELS = [chr(code) for code in range(0x1161, 0x1176)]


def respace_and_reorder(random, place):
    name = place.name.replace(" ", "")
    index = random.randrange(2, len(name) - 1)
    return f"{name[index:]} {name[:index]}"


def type_initials(_, place):
    return "".join(
        KEYBOARD_CONSONANTS[(ord(character) - ord("가")) // 588]
        if is_syllable(character)
        else character
        for character in place.name.replace(" ", "")
    )


def replace_one_vowel(random, place):
    jamo = list(unicodedata.normalize("NFD", place.name))
    index = random.choice([index for index, letter in enumerate(jamo) if letter in VOWELS])
    jamo[index] = random.choice([vowel for vowel in VOWELS if vowel != jamo[index]])
    return unicodedata.normalize("NFC", "".join(jamo))


QUERY_FORMS = {
    "exact": lambda _, place: place.name,
    "name then district": lambda _, place: f"{place.name} {place.region2}",
    "respaced and reordered": respace_and_reorder,
    "first syllable dropped": lambda _, place: place.name[1:],
    "NFD": lambda _, place: unicodedata.normalize("NFD", place.name),
    "initial consonants": type_initials,
    "one wrong vowel": replace_one_vowel,
}


def sample_unique_places(session, random):
    statement = select(Place.id, Place.name, Place.category, Place.region2).order_by(Place.name)
    places = session.execute(statement).all()
    name_counts = Counter(normalize_search_text(place.name) for place in places)
    candidates = [
        place
        for place in places
        if place.category in CATEGORIES
        and name_counts[normalize_search_text(place.name)] == 1
        and sum(map(is_syllable, place.name)) >= MIN_SYLLABLE_COUNT
    ]
    return random.sample(candidates, SAMPLE_SIZE)


def measure_top_3_shares(session, random, current_time):
    places = sample_unique_places(session, random)
    reader = create_reader(session)

    def is_in_top_3(place, query):
        results = search_places(reader, query, None, current_time)
        return place.id in [result.id for result in results[:3]]

    return {
        form: sum(is_in_top_3(place, build_query(random, place)) for place in places) / SAMPLE_SIZE
        for form, build_query in QUERY_FORMS.items()
    }


def test_real_names_are_in_the_top_3_in_every_form(session, context, clock, data_directory):
    current_time = clock.get_current_time()
    seed_real_data(SeedContext(session, context.settings, context, current_time))

    shares = measure_top_3_shares(session, Random(0), current_time)

    assert min(shares.values()) >= MIN_TOP_3_SHARE, shares
