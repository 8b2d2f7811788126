from uuid import UUID

from sqlalchemy import delete

from damson.accounts.models import SignInCode, User
from damson.accounts.service import get_user, lock_user
from damson.core.database import db
from damson.shopping_lists.service import announce_account_deletion


def delete_account(user_id: UUID) -> None:
    """Foreign keys remove the shopper's other rows, and detach those that are kept anonymised."""
    # A sign-in locks its code and then the user. The same order here prevents a deadlock.
    db.session.execute(delete(SignInCode).filter_by(email=get_user(user_id).email))
    lock_user(user_id)
    announce_account_deletion(user_id)
    db.session.flush()
    db.session.execute(delete(User).filter_by(id=user_id))
