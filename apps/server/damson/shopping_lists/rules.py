"""List limits and the invite code format."""

import secrets
from datetime import timedelta

MAX_LISTS_PER_SHOPPER = 50
MAX_MEMBERS_PER_LIST = 8
MAX_ITEMS_PER_LIST = 300
MAX_LIST_NAME_LENGTH = 40
MAX_ITEM_TEXT_LENGTH = 80
MAX_ITEM_QUANTITY_LENGTH = 40

INVITE_LIFETIME = timedelta(hours=48)
INVITE_CODE_LENGTH = 8
# Omits the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def parse_invite_code(typed_code: str) -> str | None:
    """Return the canonical form of `typed_code`, ignoring case, whitespace and hyphens, or None."""
    code = "".join(typed_code.replace("-", " ").split()).upper()
    is_well_formed = len(code) == INVITE_CODE_LENGTH and set(code) <= set(INVITE_CODE_ALPHABET)
    return code if is_well_formed else None
