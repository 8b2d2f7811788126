from decimal import Decimal

import pytest

from damson.loyalty.rules import Progress
from tests.till.pricing_builders import (
    build_campaign,
    build_coupon,
    build_line,
    build_offer,
    build_voucher,
    get_amounts,
    get_reasons,
    price_lines,
)


class TestOffers:
    def test_saves_the_price_difference_on_each_item(self):
        assert price_lines([build_line(900, quantity="3")], offers=[build_offer(300, 250)]).saved_cents == 150

    def test_prices_loose_goods_by_weight(self):
        priced = price_lines([build_line(219, quantity="0.734")], offers=[build_offer(299, 199)])
        assert priced.saved_cents == 73

    @pytest.mark.parametrize(("amount_cents", "payable_cents"), [(270, 250), (250, 250), (100, 100)])
    def test_marked_down_line_is_not_taken_below_the_offer_price(self, amount_cents, payable_cents):
        priced = price_lines([build_line(amount_cents)], offers=[build_offer(300, 250)])
        assert priced.payable_cents == payable_cents

    def test_largest_saving_wins(self):
        offers = [build_offer(300, 250, source_id="a"), build_offer(300, 200, source_id="b")]
        assert get_amounts(price_lines([build_line(300)], offers=offers)) == {"b": 100}

    def test_lowest_id_breaks_a_tie(self):
        offers = [build_offer(300, 200, source_id="b"), build_offer(300, 200, source_id="a")]
        assert get_amounts(price_lines([build_line(300)], offers=offers)) == {"a": 100}

    def test_lines_of_one_product_yield_one_discount(self):
        lines = [build_line(300), build_line(600, quantity="2")]
        [discount] = price_lines(lines, offers=[build_offer(300, 250)]).discounts
        assert (discount.amount_cents, discount.quantity) == (150, Decimal(3))


class TestCoupons:
    @pytest.mark.parametrize(
        ("percent", "amount_cents", "saved_cents"), [(25, 1999, 500), (10, 125, 13), (15, 3490, 524)]
    )
    def test_percentage_rounds_half_up(self, percent, amount_cents, saved_cents):
        priced = price_lines([build_line(amount_cents)], coupons=[build_coupon("percent", percent, "A")])
        assert priced.saved_cents == saved_cents

    @pytest.mark.parametrize("lines", [[build_line(840, quantity="24")], [build_line(35)] * 24])
    def test_percentage_is_rounded_once_over_the_matching_lines(self, lines):
        assert price_lines(lines, coupons=[build_coupon("percent", 10, "A")]).saved_cents == 84

    def test_percentage_applies_to_the_offer_price(self):
        priced = price_lines(
            [build_line(1000)], offers=[build_offer(1000, 600)], coupons=[build_coupon("percent", 70, "A")]
        )
        assert priced.payable_cents == 180

    def test_product_and_basket_coupons_stop_at_zero(self):
        coupons = [build_coupon("fixed", 2, "A", "product"), build_coupon("fixed", 2, (), "basket")]
        priced = price_lines([build_line(300)], coupons=coupons)
        assert (priced.payable_cents, priced.saved_cents) == (0, 300)

    def test_basket_coupon_shares_sum_exactly(self):
        priced = price_lines([build_line(500)] * 3, coupons=[build_coupon("fixed", 1)])
        assert sorted(priced.line_payable_cents) == [466, 467, 467]

    def test_minimum_spend_is_measured_after_offers(self):
        coupon = build_coupon("fixed", 1, min_spend_cents=2000)
        priced = price_lines([build_line(2100)], offers=[build_offer(2100, 1950)], coupons=[coupon])
        assert priced.skipped_coupons == [(coupon, "min_spend_not_met", 50)]

    def test_exact_minimum_spend_qualifies(self):
        coupon = build_coupon("fixed", 1, min_spend_cents=2000)
        priced = price_lines([build_line(2100)], offers=[build_offer(2100, 2000)], coupons=[coupon])
        assert get_amounts(priced)["coupon"] == 100

    def test_minimum_spend_is_measured_before_other_coupons(self):
        coupons = [build_coupon("fixed", 5, "A", "product"), build_coupon("fixed", 1, (), "basket", 2000)]
        assert get_amounts(price_lines([build_line(2000)], coupons=coupons))["basket"] == 100

    def test_missing_product_is_reported_in_preference_to_a_shortfall(self):
        priced = price_lines([build_line(100)], coupons=[build_coupon("fixed", 1, "B", min_spend_cents=500)])
        assert get_reasons(priced) == {"coupon": "product_not_in_basket"}

    @pytest.mark.parametrize(
        ("min_spend_cents", "reason"), [(500, "min_spend_not_met"), (0, "product_not_in_basket")]
    )
    def test_basket_coupon_without_an_eligible_line(self, min_spend_cents, reason):
        coupon = build_coupon("fixed", 1, min_spend_cents=min_spend_cents)
        assert get_reasons(price_lines([build_line(900, is_eligible=False)], coupons=[coupon])) == {
            "coupon": reason
        }

    def test_second_product_coupon_gets_only_untouched_lines(self):
        coupons = [build_coupon("percent", 10, "AB", "small"), build_coupon("percent", 50, "A", "large")]
        priced = price_lines([build_line(1000), build_line(300, "B")], coupons=coupons)
        assert get_amounts(priced) == {"large": 500, "small": 30}

    def test_earliest_expiry_breaks_a_tie(self):
        coupons = [build_coupon("fixed", 1, "A", "a"), build_coupon("fixed", 1, "A", "b", last_day=15)]
        assert get_amounts(price_lines([build_line(500)], coupons=coupons)) == {"b": 100}

    def test_only_the_best_basket_coupon_applies(self):
        coupons = [build_coupon("fixed", 1, (), "small"), build_coupon("percent", 50, (), "large")]
        priced = price_lines([build_line(1000)], coupons=coupons)
        assert get_amounts(priced) == {"large": 500}
        assert get_reasons(priced) == {"small": "better_discount_applied"}

    def test_zero_saving_does_not_use_the_coupon(self):
        priced = price_lines(
            [build_line(500)], coupons=[build_coupon("fixed", 1, "A")], vouchers=[build_voucher("free", "A")]
        )
        assert get_amounts(priced) == {"free": 500}


class TestVouchers:
    def test_product_voucher_precedes_the_basket_coupon(self):
        priced = price_lines(
            [build_line(500, "loaf"), build_line(500)],
            coupons=[build_coupon("fixed", 5)],
            vouchers=[build_voucher(product_ref="loaf")],
        )
        assert (priced.payable_cents, priced.saved_cents, priced.voucher_cents) == (0, 500, 500)

    def test_product_voucher_pays_for_one_item_of_the_cheapest_line(self):
        lines = [build_line(500), build_line(600, quantity="3")]
        assert price_lines(lines, vouchers=[build_voucher(product_ref="A")]).line_payable_cents == [500, 400]

    def test_product_voucher_pays_for_a_whole_line_below_one_unit(self):
        priced = price_lines([build_line(150, quantity="0.5")], vouchers=[build_voucher(product_ref="A")])
        assert priced.payable_cents == 0

    def test_each_product_voucher_needs_its_own_item(self):
        vouchers = [build_voucher(source_id, "A") for source_id in ("oldest", "older", "newest")]
        priced = price_lines([build_line(600, quantity="2")], vouchers=vouchers)
        assert get_amounts(priced) == {"oldest": 300, "older": 300}

    def test_value_voucher_applies_only_in_full(self):
        vouchers = [build_voucher("large", value_cents=500), build_voucher("small", value_cents=499)]
        assert get_amounts(price_lines([build_line(499)], vouchers=vouchers)) == {"small": 499}

    def test_gift_voucher_applies_without_an_amount(self):
        assert get_amounts(price_lines([build_line(100)], vouchers=[build_voucher()])) == {"voucher": 0}


class TestPointsAndCampaigns:
    def test_each_whole_euro_payable_earns_a_point(self):
        assert price_lines([build_line(1099)], coupons=[build_coupon("fixed", 1)]).points_earned == 9

    def test_ineligible_lines_take_no_part(self):
        lines = [build_line(900, is_eligible=False), build_line(-25, is_eligible=False), build_line(300, "B")]
        priced = price_lines(lines, offers=[build_offer(900, 100)], coupons=[build_coupon("percent", 50)])
        assert (priced.line_payable_cents, priced.points_earned) == ([900, -25, 150], 1)

    @pytest.mark.parametrize(("amount_cents", "advance_count"), [(1099, 0), (1100, 1)])
    def test_campaign_minimum_is_measured_on_the_amount_payable(self, amount_cents, advance_count):
        priced = price_lines(
            [build_line(amount_cents)],
            coupons=[build_coupon("fixed", 1)],
            campaigns=[build_campaign("stamps", 5, 50, min_spend_cents=1000)],
        )
        assert len(priced.campaign_advances) == advance_count

    @pytest.mark.parametrize(
        ("progress", "points_earned"), [(Progress(3, 0), 0), (Progress(4, 0), 50), (Progress(5, 50), 0)]
    )
    def test_stamp_bonus_is_paid_once_at_the_goal(self, progress, points_earned):
        priced = price_lines(
            [build_line(1)],
            campaigns=[build_campaign("stamps", 5, 50)],
            progress_by_campaign_id={"campaign": progress},
        )
        assert priced.points_earned == points_earned

    @pytest.mark.parametrize(("goal", "points_earned"), [(None, 20), (100, 20), (50, 10), (40, 0), (30, 0)])
    def test_points_campaign_is_capped_at_its_goal(self, goal, points_earned):
        priced = price_lines(
            [build_line(1)],
            campaigns=[build_campaign("points", goal, 20)],
            progress_by_campaign_id={"campaign": Progress(40, 40)},
        )
        assert priced.points_earned == points_earned


class TestAppliedDiscountIds:
    def price_with_ids(self, applied_ids):
        return price_lines(
            [build_line(1000)],
            offers=[build_offer(1000, 900)],
            coupons=[
                build_coupon("fixed", 2, (), "large"),
                build_coupon("fixed", 1, (), "small"),
                build_coupon("fixed", 5, (), "minimum", min_spend_cents=4000),
            ],
            vouchers=[build_voucher(value_cents=300)],
            applied_ids=applied_ids,
        )

    def test_offline_till_records_points_only(self):
        priced = self.price_with_ids(set())
        assert (priced.discounts, priced.points_earned) == ([], 10)

    def test_only_named_discounts_apply(self):
        assert get_amounts(self.price_with_ids({"offer", "small"})) == {"offer": 100, "small": 100}

    def test_omitted_coupon_is_attributed_to_the_till(self):
        assert get_reasons(self.price_with_ids({"small"}))["large"] == "not_applied_by_till"

    def test_ids_of_a_quote_reproduce_that_quote(self):
        quote = self.price_with_ids(None)
        assert self.price_with_ids(set(get_amounts(quote))) == quote

    def test_id_that_does_not_apply_is_named(self):
        assert self.price_with_ids({"offer", "minimum", "unknown"}).unrecorded_ids == ["minimum", "unknown"]
