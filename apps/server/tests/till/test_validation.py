import pytest
from sqlalchemy import func, select

from damson.till.models import TillTransaction
from tests.support.tills import build_line


@pytest.fixture(autouse=True)
def assert_nothing_is_written(database):
    yield
    assert database.scalar(select(func.count()).select_from(TillTransaction)) == 0


def get_error(response):
    return response.status_code, response.json["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return [detail["field"] for detail in response.json["details"]]


@pytest.mark.parametrize("path", ["/till/quote", "/till/report"])
@pytest.mark.parametrize("qr_payload", ["MKG1:unknown", "", "https://example.com"])
def test_unknown_code_is_customer_not_found(till, shopper, path, qr_payload):
    response = till.post_basket(path, shopper, [], qrPayload=qr_payload)
    assert (response.status_code, response.json) == (
        404,
        {"code": "customer_not_found", "message": "customer not found"},
    )


def test_token_without_its_prefix_is_refused(till, shopper):
    assert till.report(shopper, qrPayload=shopper.qr_payload.removeprefix("MKG1:")).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("tillTxnId", ""),
        ("tillTxnId", "x" * 101),
        ("tillTxnId", "a\x00b"),
        ("qrPayload", "MKG1:\x00"),
        ("scannedAt", "2027-01-11T10:00:00"),
        ("scannedAt", "2027-01-11T10:05:01Z"),
        ("scannedAt", "2027-01-04T09:59:59Z"),
        ("scannedAt", "0001-01-01T00:00:00+14:00"),
        ("appliedDiscountIds", "all"),
    ],
)
def test_invalid_field_is_named(till, shopper, field, value):
    assert get_invalid_fields(till.report(shopper, **{field: value})) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", -100_001),
        ("quantity", 0.0001),
        ("quantity", 100_000.001),
        ("quantity", True),
        ("quantity", "NaN"),
        ("amountCents", 9.98),
        ("amountCents", 10_000_001),
        ("productRef", ""),
        ("isEligible", "no"),
    ],
)
def test_invalid_line_field_is_named(till, shopper, field, value):
    assert get_invalid_fields(till.report(shopper, build_line(100) | {field: value})) == [f"lines.0.{field}"]


@pytest.mark.parametrize("line", [build_line(-1), build_line(1, quantity=-1)])
def test_eligible_line_cannot_be_negative(till, shopper, line):
    assert get_invalid_fields(till.report(shopper, line)) == ["lines.0"]


def test_ineligible_line_may_have_a_negative_quantity(till, shopper):
    assert till.quote(shopper, build_line(-100, quantity=-4, isEligible=False)).json["payableCents"] == -100


@pytest.mark.parametrize(("title", "expected"), [("ü" * 201, "ü" * 200), ("", None), ("Milk  \x00", "Milk")])
def test_title_is_cleaned_instead_of_refused(till, shopper, title, expected):
    assert till.quote(shopper, build_line(100, title=title)).json["lines"][0]["title"] == expected


def test_line_count_is_limited(till, shopper):
    assert get_invalid_fields(till.report(shopper, *[build_line(1)] * 1001)) == ["lines"]


@pytest.mark.parametrize(
    "scanned_at", ["2027-01-11T10:05:00Z", "2027-01-04T10:00:00Z", "2027-01-12T09:00:00+23:00"]
)
def test_scan_time_within_the_window_is_accepted(till, shopper, scanned_at):
    assert till.quote(shopper, scannedAt=scanned_at).status_code == 200


def test_malformed_body_is_refused(till):
    assert get_error(till.client.post("/till/report", data="{")) == (400, "malformed_request")


def test_oversized_body_is_refused(till, shopper):
    assert get_error(till.report(shopper, padding="x" * 1024 * 1024)) == (413, "payload_too_large")


def test_shopper_token_is_not_a_till_key(shopper):
    assert get_error(shopper.client.post("/till/report", json={})) == (401, "unauthorized")
