from fastapi import APIRouter
from limits import parse

from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Session
from handschlag.schemas.billing import BillingStatus, ReceiptRequest
from handschlag.services import subscriptions
from handschlag.services.rate_limits import enforce_limit
from handschlag.services.subscription_refresh import refresh_expired_subscriptions

# Each receipt uses the store's API quota.
RECEIPT_LIMIT = parse("30 per 15 minutes")

router = APIRouter(prefix="/billing", tags=["billing"], dependencies=[AUTHENTICATED])


@router.get("/status")
async def get_billing_status(
    context: Context, session: Session, user: CurrentUser
) -> BillingStatus:
    await refresh_expired_subscriptions(context.receipt_verifier, session, user.id)
    return await subscriptions.get_billing_status(context.receipt_verifier, session, user)


@router.post("/receipts")
async def redeem_receipt(
    body: ReceiptRequest, context: Context, session: Session, user: CurrentUser
) -> BillingStatus:
    await enforce_limit(context, RECEIPT_LIMIT, "redeem_receipt", str(user.id))
    await subscriptions.redeem_receipt(context.receipt_verifier, session, user, body)
    return await subscriptions.get_billing_status(context.receipt_verifier, session, user)
