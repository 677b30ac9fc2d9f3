"""Recovery codes: 140 random bits in Crockford's base 32, in groups of four characters."""

import secrets
import unicodedata

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 7
GROUP_LENGTH = 4
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_recovery_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def normalize_recovery_code(typed_code: str) -> str:
    """Ignore letter case, character width, separators and confusable letters."""
    code = unicodedata.normalize("NFKC", typed_code).upper().translate(CONFUSABLE_CHARACTERS)
    return "".join(character for character in code if character.isalnum())
