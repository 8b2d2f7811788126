from apiflask import APIBlueprint

from damson.accounts.authentication import get_shopper, shopper_auth
from damson.accounts.schemas import Profile
from damson.accounts.service import get_user
from damson.core.clock import get_now
from damson.core.database import db
from damson.privacy import service
from damson.privacy.export import collect_records
from damson.privacy.schemas import DataExport
from damson.shopping_lists.service import get_lists

blueprint = APIBlueprint("privacy", __name__)


@blueprint.get("/me/export")
@blueprint.auth_required(shopper_auth)
@blueprint.output(DataExport)
def export_data() -> dict[str, object]:
    """Export everything that is held about the shopper"""
    user_id = get_shopper().id
    return {
        "exported_at": get_now(),
        "profile": Profile.from_user(get_user(user_id)),
        "lists": get_lists(user_id),
        "records": collect_records(user_id),
    }


@blueprint.delete("/me")
@blueprint.auth_required(shopper_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    """Delete the account and its personal data

    Owned lists are deleted for all their members. Redemptions are kept without a link to the shopper.
    """
    service.delete_account(get_shopper().id)
    db.session.commit()
