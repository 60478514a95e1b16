from datetime import UTC, date, datetime, time
from typing import Literal

from pydantic import computed_field

from handschlag.lang.message import Locale
from handschlag.schemas.base import Schema

ArticleTopic = Literal["registration", "insurance", "buying", "selling"]


class ArticleResponse(Schema):
    id: str
    topic: ArticleTopic
    locale: Locale
    title: str
    summary: str
    body_markdown: str
    reviewed_on: date

    @computed_field  # type: ignore[prop-decorator]  # mypy rejects decorated properties
    @property
    def updated_at(self) -> datetime:
        return datetime.combine(self.reviewed_on, time.min, UTC)
