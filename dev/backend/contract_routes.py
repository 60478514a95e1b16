from fastapi import APIRouter

from dev.backend.sample_contract import fill_required_fields
from handschlag.routes.contracts import ContractChange, build_change_response
from handschlag.routes.dependencies import RequestLocale
from handschlag.schemas.contracts.contract import ContractResponse

router = APIRouter(prefix="/dev")


@router.post("/contracts/{contract_id}/fill")
async def fill_contract(change: ContractChange, locale: RequestLocale) -> ContractResponse:
    await fill_required_fields(change)
    return await build_change_response(change, locale)
