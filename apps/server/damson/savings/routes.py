from uuid import UUID

from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.core.pagination import Page, PageQuery
from damson.savings import models, service
from damson.savings.schemas import MonthlySavingCollection, Receipt, ReceiptPage, SavingsPage

blueprint = APIBlueprint("savings", __name__)


@blueprint.get("/me/savings")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(SavingsPage)
def list_savings(query_data: PageQuery) -> dict[str, object]:
    """Get the total saved and a page of redemptions, newest first"""
    user_id = get_shopper().id
    page = service.list_redemptions(user_id, query_data.cursor)
    return {"total_cents": service.sum_savings(user_id), "items": page.items, "next_cursor": page.next_cursor}


@blueprint.get("/me/savings/months")
@blueprint.auth_required(shopper_auth)
@blueprint.output(MonthlySavingCollection)
def list_monthly_savings() -> dict[str, object]:
    """List the savings of the last six months, oldest first"""
    sums = service.sum_savings_by_month(get_shopper().id)
    return {"items": [{"month": month, "saved_cents": saved_cents} for month, saved_cents in sums.items()]}


@blueprint.get("/me/receipts")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReceiptPage)
def list_receipts(query_data: PageQuery) -> Page[models.Receipt]:
    """List a page of receipts, newest first"""
    return service.list_receipts(get_shopper().id, query_data.cursor)


@blueprint.get("/me/receipts/<uuid:receipt_id>")
@blueprint.auth_required(shopper_auth)
@blueprint.output(Receipt)
def get_receipt(receipt_id: UUID) -> models.Receipt:
    """Get a receipt with its lines"""
    return service.get_receipt(get_shopper().id, receipt_id)
