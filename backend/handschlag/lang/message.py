from dataclasses import dataclass, replace
from typing import Literal, Self

Locale = Literal["de", "en"]


@dataclass(frozen=True)
class Message:
    """User-facing text in both languages. `code` is the API's `errorCode`."""

    code: str
    de: str
    en: str

    def format(self, **values: object) -> Self:
        return replace(self, de=self.de.format(**values), en=self.en.format(**values))

    def translate(self, locale: Locale) -> str:
        return self.de if locale == "de" else self.en


def parse_locale(accept_language: str | None) -> Locale:
    """English serves every language other than German."""
    return "de" if (accept_language or "").strip().lower().startswith("de") else "en"
