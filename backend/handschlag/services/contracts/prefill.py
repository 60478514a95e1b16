"""Values that a party need not type: catalogue defaults and details from their last contract."""

from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.content.contracts.catalogue import FIELDS, get_party_key
from handschlag.content.contracts.keys import ROLES, ContractRole, FieldValues
from handschlag.models.contract import Contract, StoredFields
from handschlag.services.contracts.fields import build_stored_field
from handschlag.services.contracts.state import get_own_role
from handschlag.services.contracts.values import get_values

DEFAULT_VALUES: FieldValues = {
    field.key: field.default_value for field in FIELDS if field.default_value
}
# The two lists are parallel: the same index names the same detail.
PERSONAL_KEYS = {
    role: [field.key for field in FIELDS if field.is_personal and field.role == role]
    for role in ROLES
}


def build_stored_fields(values: FieldValues, user_id: UUID) -> StoredFields:
    return {key: build_stored_field(value, user_id) for key, value in values.items()}


async def fetch_personal_values(
    session: AsyncSession, user_id: UUID, role: ContractRole
) -> FieldValues:
    """Return the user's details from their last contract that names them, keyed for `role`."""
    names_user = [
        and_(
            or_(
                and_(Contract.host_id == user_id, Contract.host_role == previous_role),
                and_(Contract.guest_id == user_id, Contract.host_role != previous_role),
            ),
            Contract.fields[get_party_key(previous_role, "lastName")]["value"].astext != "",
        )
        for previous_role in ROLES
    ]
    contract = await session.scalar(
        select(Contract).where(or_(*names_user)).order_by(Contract.created_at.desc()).limit(1)
    )
    if contract is None:
        return {}
    values = get_values(contract.fields)
    previous_keys = PERSONAL_KEYS[get_own_role(contract, user_id)]
    return {
        key: values[previous_key]
        for key, previous_key in zip(PERSONAL_KEYS[role], previous_keys, strict=True)
        if previous_key in values
    }
