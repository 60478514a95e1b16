from fastapi import APIRouter

from handschlag.lang.message import Locale
from handschlag.routes.dependencies import RequestLocale
from handschlag.schemas.article import ArticleResponse
from handschlag.schemas.base import Page
from handschlag.services.articles import load_articles

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
async def list_articles(
    request_locale: RequestLocale, locale: Locale | None = None
) -> Page[ArticleResponse]:
    """Return the whole guide as one page. `locale` defaults to `Accept-Language`."""
    return Page(items=load_articles(locale or request_locale), next_cursor=None)
