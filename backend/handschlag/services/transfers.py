"""Transfer codes: who may create, answer, redeem and revoke them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.codes import generate_code
from handschlag.context import AppContext
from handschlag.errors import ConflictError, ForbiddenError, NotFoundError
from handschlag.lang import transfers as messages
from handschlag.models.transfer import HistoryTransfer
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle
from handschlag.schemas.transfer import (
    HistorySummary,
    RedeemRequest,
    TransferCreateRequest,
    TransferPreview,
    TransferResponse,
)
from handschlag.services.contracts.access import lock_contract
from handschlag.services.contracts.state import get_counterparty_id, get_own_role
from handschlag.services.history_snapshots import (
    deliver_snapshot,
    schedule_snapshot_cleanup,
    take_snapshot,
)
from handschlag.services.records import get_owned_record
from handschlag.services.vehicles import get_vehicle

TRANSFER_CODE_LENGTH = 8
TRANSFER_LIFETIME = timedelta(days=7)


def select_transfers(user: User, contract_id: UUID | None = None) -> Select[HistoryTransfer]:
    statement = select(HistoryTransfer).where(
        or_(HistoryTransfer.from_user_id == user.id, HistoryTransfer.to_user_id == user.id)
    )
    if contract_id is None:
        return statement
    return statement.where(HistoryTransfer.contract_id == contract_id)


def build_transfer_response(transfer: HistoryTransfer, user: User) -> TransferResponse:
    is_outgoing = transfer.from_user_id == user.id
    return TransferResponse(
        id=transfer.id,
        transfer_code=transfer.code,
        direction="outgoing" if is_outgoing else "incoming",
        status=transfer.status,
        is_addressed=transfer.to_user_id is not None,
        expires_at=transfer.expires_at,
        vehicle_id=transfer.vehicle_id if is_outgoing else transfer.received_vehicle_id,
        contract_id=transfer.contract_id,
        summary=HistorySummary.model_validate(transfer.summary) if transfer.summary else None,
    )


async def insert_transfer(session: AsyncSession, **values: UUID | None) -> HistoryTransfer:
    """Insert a transfer under a code that no other has."""
    transfer = None
    while transfer is None:
        code = generate_code(TRANSFER_CODE_LENGTH)
        transfer = await session.scalar(
            insert(HistoryTransfer)
            .values(code=code, expires_at=get_current_time() + TRANSFER_LIFETIME, **values)
            .on_conflict_do_nothing(index_elements=[HistoryTransfer.code])
            .returning(HistoryTransfer)
        )
    return transfer


async def delete_transfers(
    context: AppContext, session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    statement = delete(HistoryTransfer).where(*conditions).returning(HistoryTransfer.from_user_id)
    for seller_id in set(await session.scalars(statement)):
        schedule_snapshot_cleanup(context, session, seller_id)


async def lock_transfer(session: AsyncSession, code: str) -> HistoryTransfer:
    """The row lock makes concurrent uses of `code` take turns, so that only the first succeeds."""
    statement = select(HistoryTransfer).where(HistoryTransfer.code == code).with_for_update()
    transfer = await session.scalar(statement)
    if transfer is None:
        raise NotFoundError(messages.TRANSFER_CODE_UNKNOWN)
    if transfer.status == "expired":
        raise ConflictError(messages.TRANSFER_CODE_EXPIRED)
    return transfer


async def find_matching_vehicle_id(
    session: AsyncSession, buyer_id: UUID | None, vin: str | None
) -> UUID | None:
    if vin is None:
        return None
    statement = select(Vehicle.id).where(Vehicle.owner_id == buyer_id, Vehicle.vin == vin)
    return await session.scalar(statement.order_by(Vehicle.created_at).limit(1))


async def request_transfer(session: AsyncSession, buyer: User) -> HistoryTransfer:
    """Return the buyer's unanswered request, which is created if there is none."""
    statement = select_transfers(buyer).where(
        HistoryTransfer.from_user_id.is_(None), HistoryTransfer.expires_at > get_current_time()
    )
    return await session.scalar(statement) or await insert_transfer(session, to_user_id=buyer.id)


async def answer_request(
    context: AppContext, session: AsyncSession, vehicle: Vehicle, code: str, include_costs: bool
) -> HistoryTransfer:
    """Deliver at once, unless the buyer has this VIN and so must decide whether to merge."""
    transfer = await lock_transfer(session, code)
    buyer_id = transfer.to_user_id
    if buyer_id is None:
        raise NotFoundError(messages.TRANSFER_CODE_UNKNOWN)
    if buyer_id == vehicle.owner_id:
        raise ConflictError(messages.OWN_TRANSFER_CODE)
    if transfer.status != "requested":
        summary = HistorySummary.model_validate(transfer.summary)
        is_repeat = (
            transfer.vehicle_id == vehicle.id
            and summary.include_costs_and_receipts == include_costs
        )
        if not is_repeat:
            raise ConflictError(messages.TRANSFER_CODE_USED)
        return transfer

    transfer.expires_at = get_current_time() + TRANSFER_LIFETIME
    await take_snapshot(context, session, transfer, vehicle, include_costs)
    if await find_matching_vehicle_id(session, buyer_id, vehicle.vin) is None:
        await deliver_snapshot(context, session, transfer, buyer_id, merge_vehicle=None)
    return transfer


async def get_contract_buyer_id(session: AsyncSession, seller: User, contract_id: UUID) -> UUID:
    contract = await lock_contract(session, contract_id, seller.id)
    if get_own_role(contract, seller.id) != "seller":
        raise ForbiddenError(messages.CONTRACT_SELLER_REQUIRED)
    buyer_id = get_counterparty_id(contract, seller.id)
    if contract.status != "completed" or buyer_id is None:
        raise ConflictError(messages.CONTRACT_BUYER_UNAVAILABLE)
    return buyer_id


async def create_transfer(
    context: AppContext, session: AsyncSession, seller: User, body: TransferCreateRequest
) -> HistoryTransfer:
    vehicle = await get_vehicle(session, seller, body.vehicle_id)
    include_costs = body.include_costs_and_receipts
    if body.transfer_code is not None:
        return await answer_request(context, session, vehicle, body.transfer_code, include_costs)

    buyer_id = None
    if body.contract_id is not None:
        buyer_id = await get_contract_buyer_id(session, seller, body.contract_id)
        # A contract has one unredeemed transfer: the one that was sent last.
        await delete_transfers(
            context,
            session,
            HistoryTransfer.contract_id == body.contract_id,
            HistoryTransfer.redeemed_at.is_(None),
        )
    transfer = await insert_transfer(session, to_user_id=buyer_id, contract_id=body.contract_id)
    await take_snapshot(context, session, transfer, vehicle, include_costs)
    return transfer


async def lock_receivable_transfer(
    session: AsyncSession, buyer: User, code: str
) -> HistoryTransfer:
    """Return a transfer that `buyer` can redeem, or has redeemed into a vehicle that remains."""
    transfer = await lock_transfer(session, code)
    is_recipient = transfer.to_user_id == buyer.id
    if transfer.from_user_id == buyer.id or (is_recipient and transfer.status == "requested"):
        raise ConflictError(messages.OWN_TRANSFER_CODE)
    if transfer.status == "redeemed" and not (is_recipient and transfer.received_vehicle_id):
        raise ConflictError(messages.TRANSFER_CODE_USED)
    if transfer.to_user_id is not None and not is_recipient:
        raise NotFoundError(messages.TRANSFER_CODE_UNKNOWN)
    return transfer


async def preview_transfer(session: AsyncSession, buyer: User, code: str) -> TransferPreview:
    transfer = await lock_receivable_transfer(session, buyer, code)
    summary = HistorySummary.model_validate(transfer.summary)
    return TransferPreview(
        summary=summary,
        matching_vehicle_id=await find_matching_vehicle_id(session, buyer.id, summary.vehicle.vin),
        received_vehicle_id=transfer.received_vehicle_id,
    )


async def redeem_transfer(
    context: AppContext, session: AsyncSession, buyer: User, body: RedeemRequest
) -> UUID:
    """Return the ID of the vehicle that received the history. A repeat returns the same ID."""
    transfer = await lock_receivable_transfer(session, buyer, body.transfer_code)
    if transfer.received_vehicle_id is not None:
        return transfer.received_vehicle_id
    merge_vehicle = None
    if body.merge_vehicle_id is not None:
        merge_vehicle = await get_vehicle(session, buyer, body.merge_vehicle_id)
    return await deliver_snapshot(context, session, transfer, buyer.id, merge_vehicle)


async def revoke_transfer(
    context: AppContext, session: AsyncSession, user: User, transfer_id: UUID
) -> None:
    """The seller revokes a transfer; the buyer withdraws a request or declines a transfer."""
    scope = select_transfers(user).with_for_update()
    transfer = await get_owned_record(session, scope, HistoryTransfer, transfer_id)
    if transfer.status == "redeemed":
        raise ConflictError(messages.TRANSFER_ALREADY_RECEIVED)
    await delete_transfers(context, session, HistoryTransfer.id == transfer.id)


async def delete_expired_transfers(context: AppContext, session: AsyncSession) -> None:
    """Delete expired transfers and, after the commit, their snapshot files.

    A redeemed transfer of a contract stays: it records that this step of the sale is done.
    """
    await delete_transfers(
        context,
        session,
        HistoryTransfer.expires_at <= get_current_time(),
        or_(HistoryTransfer.redeemed_at.is_(None), HistoryTransfer.contract_id.is_(None)),
    )
