from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from handschlag.content.contracts.keys import ContractStage, NextStepKey, SaleNoticeKind
from handschlag.lang.message import Locale
from handschlag.models.contract import Contract
from handschlag.routes.dependencies import (
    AUTHENTICATED,
    ClientAddress,
    Context,
    CurrentUser,
    Pagination,
    RequestLocale,
    Session,
)
from handschlag.schemas.base import Page
from handschlag.schemas.contracts.content import ContractContent, SignatureRequest
from handschlag.schemas.contracts.contract import (
    ContractResponse,
    ContractSummary,
    CreateContractRequest,
    InviteResponse,
    JoinContractRequest,
    NextStepRequest,
    SigningRecord,
)
from handschlag.schemas.contracts.fields import ContractCatalogue
from handschlag.services.contracts import access, after_sale, invites, lifecycle, responses, signing
from handschlag.services.contracts.changes import Change, begin_change
from handschlag.services.rate_limits import enforce_rate_limits

MAX_VERSION = 1_000_000

router = APIRouter(prefix="/contracts", tags=["contracts"], dependencies=[AUTHENTICATED])


async def get_own_contract(contract_id: UUID, session: Session, user: CurrentUser) -> Contract:
    return await access.get_contract(session, contract_id, user.id)


async def get_change(
    contract_id: UUID, context: Context, session: Session, user: CurrentUser
) -> Change:
    return await begin_change(context, session, contract_id, user.id)


OwnContract = Annotated[Contract, Depends(get_own_contract)]
ContractChange = Annotated[Change, Depends(get_change)]


async def build_change_response(change: Change, locale: Locale) -> ContractResponse:
    return await responses.build_contract_response(
        change.session, change.contract, change.user_id, locale
    )


@router.get("/catalogue")
async def get_contract_catalogue() -> ContractCatalogue:
    return responses.CATALOGUE


@router.get("")
async def list_contracts(
    session: Session, user: CurrentUser, page: Pagination
) -> Page[ContractSummary]:
    return await responses.list_summaries(session, user.id, page)


@router.post("", status_code=201)
async def create_contract(
    body: CreateContractRequest,
    context: Context,
    session: Session,
    user: CurrentUser,
    locale: RequestLocale,
) -> ContractResponse:
    contract = await lifecycle.create_contract(context, session, user, body)
    return await responses.build_contract_response(session, contract, user.id, locale)


@router.post("/join")
async def join_contract(
    body: JoinContractRequest,
    context: Context,
    session: Session,
    user: CurrentUser,
    locale: RequestLocale,
    client_address: ClientAddress,
) -> ContractResponse:
    await enforce_rate_limits(
        context, "join_contract", account=str(user.id), client_address=client_address
    )
    contract = await invites.join_contract(context, session, user.id, body.invite_code)
    return await responses.build_contract_response(session, contract, user.id, locale)


@router.get("/{contract_id}")
async def get_contract(
    contract: OwnContract, session: Session, user: CurrentUser, locale: RequestLocale
) -> ContractResponse:
    return await responses.build_contract_response(session, contract, user.id, locale)


@router.delete("/{contract_id}", status_code=204)
async def delete_contract(change: ContractChange) -> None:
    await lifecycle.delete_contract(change)


@router.post("/{contract_id}/invite")
async def create_invite(change: ContractChange, client_address: ClientAddress) -> InviteResponse:
    await enforce_rate_limits(
        change.context, "create_invite", account=str(change.user_id), client_address=client_address
    )
    return await invites.create_invite(change)


@router.delete("/{contract_id}/guest")
async def remove_guest(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await invites.remove_guest(change)
    return await build_change_response(change, locale)


@router.post("/{contract_id}/live")
async def switch_to_live(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await invites.switch_to_live(change)
    return await build_change_response(change, locale)


@router.post("/{contract_id}/cancel")
async def cancel_contract(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await lifecycle.cancel_contract(change)
    return await build_change_response(change, locale)


@router.get("/{contract_id}/content")
async def get_contract_content(
    contract: OwnContract,
    session: Session,
    locale: RequestLocale,
    stage: ContractStage = "purchase",
    version: Annotated[int | None, Query(ge=1, le=MAX_VERSION)] = None,
) -> ContractContent:
    return await signing.get_content(session, contract, stage, version, locale)


@router.post("/{contract_id}/signatures")
async def sign_contract(
    body: SignatureRequest, change: ContractChange, locale: RequestLocale
) -> ContractResponse:
    await signing.sign_contract(change, body)
    return await build_change_response(change, locale)


@router.post("/{contract_id}/amendment")
async def start_amendment(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await lifecycle.start_amendment(change)
    return await build_change_response(change, locale)


@router.delete("/{contract_id}/amendment")
async def discard_amendment(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await lifecycle.discard_amendment(change)
    return await build_change_response(change, locale)


@router.get("/{contract_id}/record")
async def get_signing_record(contract: OwnContract, session: Session) -> SigningRecord:
    return await responses.build_signing_record(session, contract)


@router.put("/{contract_id}/next-steps/{key}")
async def set_next_step(
    key: NextStepKey, body: NextStepRequest, change: ContractChange, locale: RequestLocale
) -> ContractResponse:
    after_sale.set_next_step(change, key, is_done=body.is_done)
    return await build_change_response(change, locale)


@router.get("/{contract_id}/notices/{kind}")
async def get_sale_notice(
    kind: SaleNoticeKind, contract: OwnContract, session: Session
) -> ContractContent:
    return await after_sale.get_sale_notice(session, contract, kind)
