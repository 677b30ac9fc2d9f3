"""Codes that people copy and type, in Crockford's base 32."""

import secrets
import unicodedata

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
RECOVERY_GROUP_COUNT = 7
RECOVERY_GROUP_LENGTH = 4
REFERRAL_CODE_LENGTH = 8
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def generate_recovery_code() -> str:
    """Return 140 random bits, in groups of four characters."""
    return "-".join(generate_code(RECOVERY_GROUP_LENGTH) for _ in range(RECOVERY_GROUP_COUNT))


def generate_referral_code() -> str:
    return generate_code(REFERRAL_CODE_LENGTH)


def normalize_code(typed_code: str) -> str:
    """Ignore letter case, character width, separators and confusable letters."""
    code = unicodedata.normalize("NFKC", typed_code).upper().translate(CONFUSABLE_CHARACTERS)
    return "".join(character for character in code if character.isalnum())
