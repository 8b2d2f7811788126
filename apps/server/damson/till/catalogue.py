"""The offers, coupons and campaigns of one date, in the form that pricing takes."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from damson.core.content import ContentCache
from damson.coupons.service import list_started_coupons
from damson.loyalty.campaigns import list_running_campaigns
from damson.loyalty.rules import CampaignTerms
from damson.offers.service import list_valid_offers
from damson.till.pricing_types import BasketLine, CouponTerms, OfferTerms


class Catalogue:
    def __init__(self, on_date: date) -> None:
        self._offers: dict[str, list[tuple[frozenset[UUID], OfferTerms]]] = defaultdict(list)
        for offer in list_valid_offers(on_date):
            terms = OfferTerms(str(offer.id), offer.title, offer.regular_price_cents, offer.offer_price_cents)
            self._offers[offer.product_ref].append((frozenset(offer.store_ids), terms))
        self._coupons = {
            str(coupon.id): CouponTerms(
                id=str(coupon.id),
                title=coupon.title,
                type=coupon.type,
                value=coupon.value,
                product_refs=frozenset(coupon.product_refs),
                min_spend_cents=coupon.min_spend_cents or 0,
                valid_to=coupon.valid_to,
            )
            for coupon in list_started_coupons(on_date, earliest_valid_to=on_date)
        }
        self.campaigns = [
            CampaignTerms(
                id=str(campaign.id),
                title=campaign.title,
                type=campaign.type,
                goal=campaign.goal,
                bonus_points=campaign.bonus_points,
                min_spend_cents=campaign.min_spend_cents or 0,
            )
            for campaign in list_running_campaigns(on_date)
        ]

    def find_offers(self, store_id: UUID, lines: Sequence[BasketLine]) -> Mapping[str, list[OfferTerms]]:
        return {
            line.product_ref: [terms for store_ids, terms in offers if not store_ids or store_id in store_ids]
            for line in lines
            if (offers := self._offers.get(line.product_ref))
        }

    def find_coupons(self, coupon_ids: Sequence[str]) -> list[CouponTerms]:
        return [self._coupons[coupon_id] for coupon_id in coupon_ids if coupon_id in self._coupons]


# A report may be 7 days late, so up to 9 dates are in use at once.
catalogues = ContentCache(Catalogue, max_entries=9)
