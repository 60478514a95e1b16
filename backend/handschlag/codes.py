"""Invite and transfer codes, which people read aloud or retype."""

import secrets

# Omits 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    return "".join(character for character in typed_code if character.isalnum()).upper()
