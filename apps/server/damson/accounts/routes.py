from apiflask import APIBlueprint

from damson.accounts import service, sign_in
from damson.accounts.authentication import get_shopper, shopper_auth
from damson.accounts.passwords import hash_password
from damson.accounts.schemas import Card, PasswordChange, Profile, ProfileChanges
from damson.core.database import db
from damson.core.errors import ApiError

blueprint = APIBlueprint("account", __name__, template_folder="templates")


@blueprint.get("/me")
@blueprint.auth_required(shopper_auth)
@blueprint.output(Profile)
def get_profile() -> Profile:
    """Get the profile"""
    return Profile.from_user(service.get_user(get_shopper().id))


@blueprint.patch("/me")
@blueprint.auth_required(shopper_auth)
@blueprint.input(ProfileChanges)
@blueprint.output(Profile)
def update_profile(json_data: ProfileChanges) -> Profile:
    """Change the profile"""
    user = service.update_profile(get_shopper().id, json_data.model_dump(exclude_unset=True))
    db.session.commit()
    return Profile.from_user(user)


@blueprint.put("/me/password")
@blueprint.auth_required(shopper_auth)
@blueprint.input(PasswordChange)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses={403: "`wrong_password`"})
def change_password(json_data: PasswordChange) -> None:
    """Set or change the password, and end the other sessions"""
    shopper = get_shopper()
    user = service.get_user(shopper.id)
    attempt = sign_in.start_password_attempt(user.email) if user.password_hash else None
    db.session.commit()
    password_hash = hash_password(json_data.password)
    if attempt and not sign_in.finish_password_attempt(attempt, json_data.current_password or ""):
        raise ApiError(403, "wrong_password", "currentPassword is missing or wrong")
    sign_in.set_password(shopper.id, password_hash, shopper.session_id)
    db.session.commit()


@blueprint.get("/me/token")
@blueprint.auth_required(shopper_auth)
@blueprint.output(Card)
def get_card() -> Card:
    """Get the card's QR payload"""
    return Card(qr_payload=service.get_qr_payload(get_shopper().id))


@blueprint.post("/me/token/rotate")
@blueprint.auth_required(shopper_auth)
@blueprint.output(Card)
def rotate_card() -> Card:
    """Replace the card's QR payload"""
    user_id = get_shopper().id
    service.rotate_customer_token(user_id)
    card = Card(qr_payload=service.get_qr_payload(user_id))
    db.session.commit()
    return card
