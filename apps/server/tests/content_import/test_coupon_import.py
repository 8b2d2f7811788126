from decimal import Decimal

import pytest
from sqlalchemy import select

from damson.coupons.models import Coupon

COFFEE = {
    "external_ref": "C-1",
    "title": "Ground coffee",
    "type": "fixed",
    "value": "€ 1,00",
    "valid_from": "11.01.2027",
    "valid_to": "17.01.2027",
}


@pytest.fixture
def import_coupon(run_import):
    def run(**cells):
        row = COFFEE | cells
        return run_import("coupons", ["\t".join(row), "\t".join(row.values())])

    return run


@pytest.fixture
def load_coupon(database):
    return lambda: database.execute(select(Coupon.__table__)).one()


def test_gives_omitted_columns_their_defaults(import_coupon, load_coupon):
    import_coupon()

    coupon = load_coupon()
    assert (coupon.max_uses_per_user, coupon.is_featured, coupon.min_spend) == (1, False, None)


@pytest.mark.parametrize(
    ("column", "text", "expected"),
    [
        ("product_refs", "4001; 4002,4001", ["4001", "4002"]),
        ("keywords", '{coffee,"ground coffee"}', ["coffee", "ground coffee"]),
        ("min_spend", "40,00 €", Decimal(40)),
        ("max_uses_per_user", "3,0", 3),
        ("is_featured", "Yes", True),
        ("is_featured", "FALSE", False),
        ("image_url", "https://images.example/coffee.jpg", "https://images.example/coffee.jpg"),
    ],
)
def test_reads_an_optional_column(import_coupon, load_coupon, column, text, expected):
    import_coupon(**{column: text})

    assert getattr(load_coupon(), column) == expected


def test_reads_a_percentage_with_its_sign(import_coupon, load_coupon):
    import_coupon(type="Percent", value="20 %")

    assert load_coupon().value == 20


def test_identifies_a_coupon_by_its_external_ref(import_coupon, load_coupon):
    import_coupon()

    import_coupon(title="Coffee beans")

    assert load_coupon().title == "Coffee beans"


def test_changes_nothing_on_a_second_run(import_coupon):
    import_coupon(product_refs="4001", min_spend="", is_featured="")

    assert "1 unchanged" in import_coupon(product_refs="4001", min_spend="", is_featured="").output


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"type": "free"}, "column type: 'free' is invalid"),
        ({"value": "20%"}, "is a percentage, but type is fixed"),
        ({"type": "percent", "value": "120"}, "not a percentage from 1 to 100"),
        ({"type": "percent", "value": "0.2"}, "not a percentage from 1 to 100"),
        ({"product_refs": "4,00638E+12"}, "scientific notation"),
        ({"product_refs": "100,200,300"}, "with semicolons between"),
        ({"max_uses_per_user": "1.5"}, "column max_uses_per_user"),
    ],
)
def test_names_the_cause_of_an_invalid_coupon(import_coupon, cells, expected_message):
    assert expected_message in import_coupon(**cells).output
