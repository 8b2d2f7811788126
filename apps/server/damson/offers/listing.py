"""The bodies of `GET /offers`, serialised and compressed once per content version."""

from datetime import date
from uuid import UUID

from damson.core.clock import get_today
from damson.core.compressed_body import CompressedBody
from damson.core.content import ContentCache
from damson.offers.schemas import Offer
from damson.offers.service import list_valid_offers

# Stands for every store without an offer of its own, so that unknown ids cannot grow the cache.
OTHER_STORES = UUID(int=0)


class OfferListing:
    def __init__(self, on_date: date) -> None:
        self._offers = [
            (frozenset(offer.store_ids), Offer.model_validate(offer).model_dump_json(by_alias=True).encode())
            for offer in list_valid_offers(on_date)
        ]
        self._store_ids = {store_id for store_ids, _ in self._offers for store_id in store_ids}
        self._bodies: dict[UUID | None, CompressedBody] = {}

    def get_body(self, store_id: UUID | None) -> CompressedBody:
        if store_id is not None and store_id not in self._store_ids:
            store_id = OTHER_STORES
        if store_id not in self._bodies:
            self._bodies[store_id] = self._build_body(store_id)
        return self._bodies[store_id]

    def _build_body(self, store_id: UUID | None) -> CompressedBody:
        items = b",".join(
            item for store_ids, item in self._offers if not (store_id and store_ids) or store_id in store_ids
        )
        return CompressedBody(b'{"items":[%b]}' % items)


_listings = ContentCache(OfferListing, max_entries=2)


def get_offers_body(content_version: UUID | None, store_id: UUID | None) -> CompressedBody:
    return _listings.get(content_version, get_today()).get_body(store_id)
