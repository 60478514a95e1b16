from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from handschlag.models.transfer import HistoryTransfer
from handschlag.routes.dependencies import (
    AUTHENTICATED,
    ClientAddress,
    Context,
    CurrentUser,
    Pagination,
    PremiumUser,
    Session,
)
from handschlag.schemas.base import Page
from handschlag.schemas.transfer import (
    RedeemRequest,
    RedeemResponse,
    TransferCodeRequest,
    TransferCreateRequest,
    TransferPreview,
    TransferResponse,
)
from handschlag.services import transfers
from handschlag.services.pagination import fetch_page
from handschlag.services.rate_limits import enforce_rate_limits

router = APIRouter(prefix="/transfers", tags=["transfers"], dependencies=[AUTHENTICATED])


async def limit_code_use(context: Context, user: CurrentUser, address: ClientAddress) -> None:
    """Every route that creates or looks up a code counts against one limit."""
    await enforce_rate_limits(
        context, "use_transfer_code", account=str(user.id), client_address=address
    )


CODE_RATE_LIMIT = Depends(limit_code_use)


@router.get("")
async def list_transfers(
    session: Session,
    user: CurrentUser,
    page: Pagination,
    contract_id: Annotated[UUID | None, Query(alias="contractId")] = None,
) -> Page[TransferResponse]:
    statement = transfers.select_transfers(user, contract_id)
    records, next_cursor = await fetch_page(session, statement, HistoryTransfer, page)
    items = [transfers.build_transfer_response(record, user) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201, dependencies=[CODE_RATE_LIMIT])
async def create_transfer(
    body: TransferCreateRequest, context: Context, session: Session, user: PremiumUser
) -> TransferResponse:
    transfer = await transfers.create_transfer(context, session, user, body)
    return transfers.build_transfer_response(transfer, user)


@router.post("/requests", status_code=201, dependencies=[CODE_RATE_LIMIT])
async def request_transfer(session: Session, user: CurrentUser) -> TransferResponse:
    return transfers.build_transfer_response(await transfers.request_transfer(session, user), user)


@router.post("/preview", dependencies=[CODE_RATE_LIMIT])
async def preview_transfer(
    body: TransferCodeRequest, session: Session, user: CurrentUser
) -> TransferPreview:
    """A POST, so that the code stays out of access logs."""
    return await transfers.preview_transfer(session, user, body.transfer_code)


@router.post("/redeem", dependencies=[CODE_RATE_LIMIT])
async def redeem_transfer(
    body: RedeemRequest, context: Context, session: Session, user: CurrentUser
) -> RedeemResponse:
    return RedeemResponse(vehicle_id=await transfers.redeem_transfer(context, session, user, body))


@router.delete("/{transfer_id}", status_code=204)
async def revoke_transfer(
    transfer_id: UUID, context: Context, session: Session, user: CurrentUser
) -> None:
    await transfers.revoke_transfer(context, session, user, transfer_id)
