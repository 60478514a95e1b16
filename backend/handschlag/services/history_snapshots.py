"""Copies a service history into a transfer, and from there into the buyer's garage."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.models.attachment import Attachment
from handschlag.models.service_entry import ServiceEntry
from handschlag.models.transfer import HistoryTransfer
from handschlag.models.vehicle import Vehicle
from handschlag.schemas.transfer import HistorySummary, SnapshotEntry, TransferredVehicle
from handschlag.services.attachments import copy_attachments
from handschlag.services.storage import lock_user_files, schedule_file_cleanup


async def take_snapshot(
    context: AppContext,
    session: AsyncSession,
    transfer: HistoryTransfer,
    vehicle: Vehicle,
    include_costs_and_receipts: bool,
) -> None:
    """Store the history of `vehicle` in the flushed `transfer`, with copies of its files."""
    # The lock keeps the cleanup of a concurrent delete from removing a file before it is copied.
    await lock_user_files(session, vehicle.owner_id)
    is_of_vehicle = ServiceEntry.vehicle_id == vehicle.id
    entries = (await session.scalars(select(ServiceEntry).where(is_of_vehicle))).all()
    statement = select(Attachment).join(ServiceEntry).where(is_of_vehicle)
    if not include_costs_and_receipts:
        statement = statement.where(Attachment.kind == "photo")
    sources = (await session.scalars(statement.order_by(Attachment.position))).all()

    copies = await copy_attachments(context, session, vehicle.owner_id, sources)
    copy_ids_by_entry_id = defaultdict(list)
    for source, copy in zip(sources, copies, strict=True):
        copy.transfer_id = transfer.id
        copy_ids_by_entry_id[source.service_entry_id].append(copy.id)

    transfer.from_user_id = vehicle.owner_id
    transfer.vehicle_id = vehicle.id
    transfer.summary = HistorySummary(
        vehicle=TransferredVehicle.model_validate(vehicle),
        include_costs_and_receipts=include_costs_and_receipts,
        entry_count=len(entries),
        receipt_count=sum(copy.kind == "receipt" for copy in copies),
        photo_count=sum(copy.kind == "photo" for copy in copies),
    ).model_dump(mode="json")
    transfer.snapshot_entries = [
        SnapshotEntry(
            original_entry_id=entry.original_entry_id or entry.id,
            date=entry.date,
            mileage_km=entry.mileage_km,
            workshop=entry.workshop,
            description=entry.description,
            cost_cents=entry.cost_cents if include_costs_and_receipts else None,
            is_edited_after_transfer=entry.is_edited_after_transfer,
            created_at=entry.created_at,
            attachment_ids=copy_ids_by_entry_id[entry.id],
        ).model_dump(mode="json")
        for entry in entries
    ]
    await session.flush()


async def prepare_merge(
    session: AsyncSession, vehicle: Vehicle, summary: HistorySummary, entries: list[SnapshotEntry]
) -> list[SnapshotEntry]:
    """Return the `entries` to add to `vehicle`, so that a history sent twice appears once.

    A snapshot with costs and receipts replaces the unedited copies of an earlier transfer, which
    may lack them. Vehicle fields that the buyer left empty take the seller's values.
    """
    for name, value in summary.vehicle:
        if getattr(vehicle, name) is None:
            setattr(vehicle, name, value)
    is_of_vehicle = ServiceEntry.vehicle_id == vehicle.id
    if summary.include_costs_and_receipts:
        await session.execute(
            delete(ServiceEntry).where(
                is_of_vehicle,
                ServiceEntry.original_entry_id.in_([entry.original_entry_id for entry in entries]),
                ~ServiceEntry.is_edited_after_transfer,
            )
        )
    original_id = func.coalesce(ServiceEntry.original_entry_id, ServiceEntry.id)
    present_ids = set(await session.scalars(select(original_id).where(is_of_vehicle)))
    return [entry for entry in entries if entry.original_entry_id not in present_ids]


async def copy_entries(
    context: AppContext,
    session: AsyncSession,
    transfer: HistoryTransfer,
    entries: Sequence[SnapshotEntry],
    vehicle: Vehicle,
) -> None:
    statement = select(Attachment).where(Attachment.transfer_id == transfer.id)
    snapshot_file_by_id = {row.id: row for row in await session.scalars(statement)}
    sources: list[Attachment] = []
    parent_ids: list[UUID] = []
    for entry in entries:
        entry_id = uuid4()
        values = entry.model_dump(exclude={"attachment_ids"})
        session.add(ServiceEntry(id=entry_id, vehicle_id=vehicle.id, **values))
        for attachment_id in entry.attachment_ids:
            sources.append(snapshot_file_by_id[attachment_id])
            parent_ids.append(entry_id)
    copies = await copy_attachments(context, session, vehicle.owner_id, sources)
    for copy, entry_id in zip(copies, parent_ids, strict=True):
        copy.service_entry_id = entry_id
    await session.flush()


async def deliver_snapshot(
    context: AppContext,
    session: AsyncSession,
    transfer: HistoryTransfer,
    buyer_id: UUID,
    merge_vehicle: Vehicle | None,
) -> UUID:
    """Redeem the locked, open `transfer` and return the ID of the vehicle that received it."""
    # Serializes the merges of one buyer, each of which reads what the other adds.
    await lock_user_files(session, buyer_id)
    await session.refresh(transfer, ["snapshot_entries"])
    summary = HistorySummary.model_validate(transfer.summary)
    entries = [SnapshotEntry.model_validate(entry) for entry in transfer.snapshot_entries]
    if merge_vehicle is None:
        vehicle = Vehicle(owner_id=buyer_id, **summary.vehicle.model_dump())
        session.add(vehicle)
        await session.flush()
    else:
        vehicle = merge_vehicle
        entries = await prepare_merge(session, vehicle, summary, entries)
        schedule_file_cleanup(context, session, buyer_id)
    await copy_entries(context, session, transfer, entries, vehicle)

    transfer.to_user_id = buyer_id
    transfer.received_vehicle_id = vehicle.id
    transfer.redeemed_at = get_current_time()
    transfer.snapshot_entries = []
    await session.execute(delete(Attachment).where(Attachment.transfer_id == transfer.id))
    schedule_snapshot_cleanup(context, session, transfer.from_user_id)
    return vehicle.id


def schedule_snapshot_cleanup(
    context: AppContext, session: AsyncSession, seller_id: UUID | None
) -> None:
    """A snapshot's files belong to its seller. An unanswered request has neither."""
    if seller_id is not None:
        schedule_file_cleanup(context, session, seller_id)
