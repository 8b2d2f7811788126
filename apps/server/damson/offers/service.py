from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from damson.core.database import db
from damson.offers.models import Offer


def list_valid_offers(on_date: date) -> Sequence[Offer]:
    """Return the offers of all stores that are valid on `on_date`."""
    return db.session.scalars(
        select(Offer)
        .where(Offer.valid_from <= on_date, Offer.valid_to >= on_date)
        .order_by(Offer.category, Offer.title, Offer.id)
    ).all()
