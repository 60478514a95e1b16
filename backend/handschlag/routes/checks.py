from uuid import UUID

from fastapi import APIRouter, Response

from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Pagination, Session
from handschlag.schemas.base import Page
from handschlag.schemas.check import (
    CheckCreateRequest,
    CheckItemResponse,
    CheckItemUpdateRequest,
    CheckResponse,
    CheckUpdateRequest,
    ItemKey,
)
from handschlag.services import checks

router = APIRouter(prefix="/checks", tags=["checks"], dependencies=[AUTHENTICATED])


@router.get("", response_model=Page[CheckResponse])
async def list_checks(session: Session, user: CurrentUser, page: Pagination) -> Response:
    page_json = await checks.fetch_check_page(session, user, page)
    return Response(page_json, media_type="application/json")


@router.post("", status_code=201)
async def create_check(
    body: CheckCreateRequest, context: Context, session: Session, user: CurrentUser
) -> CheckResponse:
    return CheckResponse.model_validate(await checks.create_check(context, session, user, body))


@router.get("/{check_id}")
async def get_check(check_id: UUID, session: Session, user: CurrentUser) -> CheckResponse:
    return CheckResponse.model_validate(await checks.get_check(session, user, check_id))


@router.patch("/{check_id}")
async def update_check(
    check_id: UUID, body: CheckUpdateRequest, session: Session, user: CurrentUser
) -> CheckResponse:
    return CheckResponse.model_validate(await checks.update_check(session, user, check_id, body))


@router.patch("/{check_id}/items/{item_key}")
async def update_check_item(
    check_id: UUID,
    item_key: ItemKey,
    body: CheckItemUpdateRequest,
    context: Context,
    session: Session,
    user: CurrentUser,
) -> CheckItemResponse:
    item = await checks.update_check_item(context, session, user, check_id, item_key, body)
    return CheckItemResponse.model_validate(item)


@router.delete("/{check_id}", status_code=204)
async def delete_check(
    check_id: UUID, context: Context, session: Session, user: CurrentUser
) -> None:
    await checks.delete_check(context, session, user, check_id)
