from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.errors import UnauthorizedError
from handschlag.lang.auth import SIGN_IN_REQUIRED
from handschlag.lang.message import Locale, parse_locale
from handschlag.models.auth import AuthSession
from handschlag.models.user import User
from handschlag.services.access import require_premium
from handschlag.services.auth_sessions import authenticate_token
from handschlag.services.pagination import CURSOR_PATTERN, MAX_PAGE_SIZE, PageRequest

# Every dependency is async: FastAPI runs a synchronous one in a worker thread.


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with open_transaction(context.engine) as session:
        yield session


# The function scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_locale(request: Request) -> Locale:
    return parse_locale(request.headers.get("accept-language"))


RequestLocale = Annotated[Locale, Depends(get_locale)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_auth_session(
    context: Context,
    session: Session,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AuthSession:
    if bearer is None:
        raise UnauthorizedError(SIGN_IN_REQUIRED)
    return await authenticate_token(context, session, bearer.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
AUTHENTICATED = Depends(get_current_user)


async def get_premium_user(user: CurrentUser) -> User:
    require_premium(user)
    return user


PremiumUser = Annotated[User, Depends(get_premium_user)]


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 200,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


Pagination = Annotated[PageRequest, Depends(get_page_request)]
