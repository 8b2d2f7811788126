from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from tests.till.pricing_builders import (
    build_coupon,
    build_line,
    build_offer,
    build_voucher,
    get_amounts,
    get_reasons,
    price_lines,
)

product_refs = st.sampled_from("ABC")
quantities = st.integers(0, 4) | st.decimals(0, 3, places=3)
eligible_lines = st.builds(build_line, st.integers(0, 2000), product_refs, quantities)
ineligible_lines = st.builds(build_line, st.integers(-500, 500), product_refs, is_eligible=st.just(False))
baskets = st.lists(eligible_lines | ineligible_lines, max_size=8)


@st.composite
def draw_promotions(draw):
    offers = []
    for index in range(draw(st.integers(0, 3))):
        offer_price, regular_price = sorted([draw(st.integers(0, 900)), draw(st.integers(0, 900))])
        offers.append(build_offer(regular_price, offer_price, draw(product_refs), f"offer{index}"))
    coupons = [
        build_coupon(
            draw(st.sampled_from(["fixed", "percent"])),
            Decimal(draw(st.integers(1, 10_000))) / 100,
            draw(st.sets(product_refs, max_size=2)),
            f"coupon{index}",
            draw(st.sampled_from([0, 1500])),
        )
        for index in range(draw(st.integers(0, 4)))
    ]
    benefits = st.sampled_from([("A", None), ("B", None), (None, 100), (None, 777), (None, None)])
    vouchers = [build_voucher(f"voucher{index}", *draw(benefits)) for index in range(draw(st.integers(0, 3)))]
    return {"offers": offers, "coupons": coupons, "vouchers": vouchers}


@given(baskets, draw_promotions())
def test_eligible_lines_stay_between_zero_and_their_amount(lines, promotions):
    priced = price_lines(lines, **promotions)
    for line, payable_cents in zip(lines, priced.line_payable_cents, strict=True):
        lower_bound = 0 if line.is_eligible else line.amount_cents
        assert lower_bound <= payable_cents <= line.amount_cents


@given(baskets, draw_promotions())
def test_line_shares_sum_exactly_to_the_discounts(lines, promotions):
    priced = price_lines(lines, **promotions)
    assert sum(priced.line_payable_cents) == priced.total_cents - priced.saved_cents - priced.voucher_cents


@given(baskets, draw_promotions(), st.data())
def test_line_order_changes_no_discount(lines, promotions, data):
    priced = price_lines(lines, **promotions)
    shuffled = price_lines(data.draw(st.permutations(lines)), **promotions)
    assert (shuffled.discounts, shuffled.points_earned) == (priced.discounts, priced.points_earned)


@given(baskets, draw_promotions())
def test_every_coupon_is_either_applied_or_explained(lines, promotions):
    priced = price_lines(lines, **promotions)
    for coupon in promotions["coupons"]:
        assert (coupon.id in get_amounts(priced)) != (coupon.id in get_reasons(priced))


@given(baskets, draw_promotions())
def test_reporting_the_quoted_ids_reproduces_the_quote(lines, promotions):
    quote = price_lines(lines, **promotions)
    assert price_lines(lines, **promotions, applied_ids=set(get_amounts(quote))) == quote
