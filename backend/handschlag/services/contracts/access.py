"""Loads contracts for their parties. For anyone else a contract does not exist."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.errors import NotFoundError
from handschlag.lang.contracts import CONTRACT_NOT_FOUND
from handschlag.models.contract import Contract, SignedVersion


def match_party(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return or_(Contract.host_id == user_id, Contract.guest_id == user_id)


# Built once, because every keystroke executes LOCK_CONTRACT.
SELECT_CONTRACT = (
    select(Contract)
    .where(Contract.id == bindparam("contract_id"), match_party(bindparam("user_id")))
    .execution_options(populate_existing=True)
)
LOCK_CONTRACT = SELECT_CONTRACT.with_for_update()


async def fetch_contract(
    session: AsyncSession, statement: Select[Contract], contract_id: UUID, user_id: UUID
) -> Contract:
    contract = await session.scalar(statement, {"contract_id": contract_id, "user_id": user_id})
    if contract is None:
        raise NotFoundError(CONTRACT_NOT_FOUND)
    return contract


async def get_contract(session: AsyncSession, contract_id: UUID, user_id: UUID) -> Contract:
    return await fetch_contract(session, SELECT_CONTRACT, contract_id, user_id)


async def lock_contract(session: AsyncSession, contract_id: UUID, user_id: UUID) -> Contract:
    """Return the contract with its row locked. Every change starts here."""
    return await fetch_contract(session, LOCK_CONTRACT, contract_id, user_id)


async def is_party_to_signed_version(session: AsyncSession, source_id: UUID, user_id: UUID) -> bool:
    """`source_id` is the `sourceId` of a signed version or of one of its sale notices."""
    matches_source = or_(
        SignedVersion.id == source_id,
        SignedVersion.registration_notice_id == source_id,
        SignedVersion.insurer_notice_id == source_id,
    )
    condition = exists().where(
        matches_source, SignedVersion.contract_id == Contract.id, match_party(user_id)
    )
    return bool(await session.scalar(select(condition)))


async def list_signed_versions(
    session: AsyncSession, contract: Contract
) -> Sequence[SignedVersion]:
    """Return the versions in signing order: the purchase's, then the handover's."""
    if contract.purchase_version_count == 0:
        return []
    statement = (
        select(SignedVersion)
        .where(SignedVersion.contract_id == contract.id)
        .order_by(SignedVersion.stage == "handover", SignedVersion.version)
    )
    return (await session.scalars(statement)).all()
