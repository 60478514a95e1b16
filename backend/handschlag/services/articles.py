"""Reads the guide from `content/articles/<topic>/<position>-<id>.<locale>.md`."""

import tomllib
from functools import cache
from pathlib import Path
from typing import get_args

from handschlag.lang.message import Locale
from handschlag.schemas.article import ArticleResponse, ArticleTopic

ARTICLE_DIRECTORY = Path(__file__).parents[1] / "content" / "articles"
FRONT_MATTER_DELIMITER = "+++\n"


def parse_position(path: Path) -> int:
    return int(path.name.partition("-")[0])


def read_article(path: Path) -> ArticleResponse:
    article_id, locale = path.stem.partition("-")[2].split(".")
    _, front_matter, body = path.read_text("utf-8").split(FRONT_MATTER_DELIMITER, 2)
    return ArticleResponse.model_validate(
        {
            **tomllib.loads(front_matter),
            "id": article_id,
            "topic": path.parent.name,
            "locale": locale,
            "body_markdown": body.strip(),
        }
    )


@cache
def load_articles(locale: Locale) -> list[ArticleResponse]:
    """Return the articles by topic and position. The files change only with a release."""
    return [
        read_article(path)
        for topic in get_args(ArticleTopic)
        for path in sorted((ARTICLE_DIRECTORY / topic).glob(f"*.{locale}.md"), key=parse_position)
    ]
