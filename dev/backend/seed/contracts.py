"""The premium user's contracts: a sale completed with the free user, and a purchase in progress."""

import math
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.sample_contract import fill_required_fields, store_values
from dev.backend.tiers import Tier
from handschlag.content.contracts.keys import ContractRole, FieldValues
from handschlag.context import AppContext
from handschlag.models.user import User
from handschlag.schemas.contracts.content import SignatureRequest, Stroke
from handschlag.schemas.contracts.contract import CreateContractRequest
from handschlag.services.contracts.changes import Change
from handschlag.services.contracts.invites import create_invite, join_contract
from handschlag.services.contracts.lifecycle import create_contract
from handschlag.services.contracts.signing import build_stage_draft, sign_contract

COMPLETED_SALE: FieldValues = {
    "seller.phone": "0171 3920045",
    "seller.email": "erika@example.org",
    "buyer.phone": "0176 04069012",
    "buyer.email": "jonas@example.org",
    "vehicle.make": "Opel",
    "vehicle.model": "Corsa 1.4 Edition",
    "vehicle.vin": "W0L0XEP68G4123456",
    "vehicle.plate": "TÖL-EB 79",
    "vehicle.firstRegistrationMonth": "2016-05",
    "vehicle.odometerKm": "96.400",
    "vehicle.fuelType": "petrol",
    "vehicle.powerKw": "66",
    "vehicle.accessories": "Vier Winterräder auf Stahlfelgen\nDachträger",
    "payment.price": "6.450",
    "payment.deposit": "500",
    "condition.hasKnownDefects": "yes",
    "condition.knownDefectsDescription": "Kratzer an der Ladekante. Die Klimaanlage kühlt schwach.",
    "agreements.hasTestDriven": "yes",
    "handover.location": "Bad Tölz, Parkplatz am Bahnhof",
}
PURCHASE_IN_PROGRESS: FieldValues = {
    "seller.firstName": "Selin",
    "seller.lastName": "Aydın",
    "seller.street": "Rosenheimer Straße 88",
    "seller.postalCode": "83043",
    "seller.city": "Bad Aibling",
    "seller.dateOfBirth": "1988-11-03",
    "seller.isPrivateSale": "yes",
    "seller.isRegisteredKeeper": "yes",
    "vehicle.make": "Škoda",
    "vehicle.model": "Octavia Combi 2.0 TDI",
    "vehicle.vin": "TMBJJ7NE5L0123456",
    "vehicle.isRegistered": "yes",
    "vehicle.plate": "RO-SA 311",
    "vehicle.firstRegistrationMonth": "2020-02",
    "vehicle.odometerKm": "91.300",
    "vehicle.fuelType": "diesel",
    "payment.price": "15.900",
    "payment.method": "transfer",
}


def generate_signature(loop_count: int) -> list[Stroke]:
    """Return a row of loops that get smaller, and an underline."""
    angles = [index * math.pi / 12 for index in range(loop_count * 24)]
    loops = [
        (40 + 5 * angle + 12 * math.sin(angle), 90 + math.cos(angle) * (14 + 40 / (1 + angle / 5)))
        for angle in angles
    ]
    return [loops, [(50, 132), (loops[-1][0] + 20, 120)]]


async def create_joined_contract(
    context: AppContext, session: AsyncSession, host: User, host_role: ContractRole, guest: User
) -> tuple[Change, Change]:
    request = CreateContractRequest(id=uuid4(), host_role=host_role, mode="live")
    contract = await create_contract(context, session, host, request)
    host_change = Change(context, session, contract, host.id)
    invite = await create_invite(host_change)
    await join_contract(context, session, guest.id, invite.invite_code)
    return host_change, Change(context, session, contract, guest.id)


async def sign_purchase(change: Change, role: ContractRole, strokes: list[Stroke]) -> None:
    content = await build_stage_draft(change.session, change.contract, "purchase")
    await sign_contract(
        change,
        SignatureRequest(
            stage="purchase", role=role, content_hash=content.content_hash, strokes=strokes
        ),
    )


async def seed_contracts(
    context: AppContext, session: AsyncSession, users: dict[Tier, User]
) -> None:
    seller, buyer = await create_joined_contract(
        context, session, users["premium"], "seller", users["free"]
    )
    await store_values(seller, COMPLETED_SALE)
    await fill_required_fields(seller)
    await sign_purchase(seller, "seller", generate_signature(loop_count=7))
    await sign_purchase(buyer, "buyer", generate_signature(loop_count=5))

    _, seller = await create_joined_contract(
        context, session, users["premium"], "buyer", users["lapsed"]
    )
    await store_values(seller, PURCHASE_IN_PROGRESS)
