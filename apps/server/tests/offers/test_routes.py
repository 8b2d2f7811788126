import gzip
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.content import build_offer
from tests.support.tills import get_items


def get_titles(shopper, query=""):
    return [offer["title"] for offer in get_items(shopper, f"/offers{query}")]


def test_offer_has_derived_prices(shopper, add_row):
    add_row(build_offer(regular_price=Decimal(3), offer_price=Decimal(1), unit_size=Decimal("0.32")))
    [offer] = get_items(shopper, "/offers")
    assert (offer["savingCents"], offer["discountPercent"], offer["unitPriceCents"]) == (200, 66, 313)


def test_image_path_is_joined_with_the_public_url(shopper, add_row):
    add_row(build_offer(image_url="/media/coffee.webp"))
    assert get_items(shopper, "/offers")[0]["imageUrl"] == "https://damson.example/media/coffee.webp"


def test_only_offers_valid_today_are_listed(shopper, add_row):
    add_row(build_offer(title="Ended", valid_to=date(2027, 1, 10)))
    add_row(build_offer(title="Today", valid_from=date(2027, 1, 11), valid_to=date(2027, 1, 11)))
    add_row(build_offer(title="Upcoming", valid_from=date(2027, 1, 12)))
    assert get_titles(shopper) == ["Today"]


def test_listing_changes_at_local_midnight(shopper, add_row, clock):
    add_row(build_offer(valid_to=date(2027, 1, 11)))
    get_titles(shopper)
    clock.now = datetime(2027, 1, 11, 23, tzinfo=UTC)
    assert get_titles(shopper) == []


def test_store_selects_its_own_and_the_general_offers(shopper, store, add_row):
    add_row(build_offer(title="General"))
    add_row(build_offer(title="Own", store_ids=[store.id]))
    add_row(build_offer(title="Other", store_ids=[uuid4()]))
    assert get_titles(shopper, f"?storeId={store.id}") == ["General", "Own"]
    assert get_titles(shopper, f"?storeId={uuid4()}") == ["General"]


@pytest.mark.parametrize("query", ["", "?storeId="])
def test_without_a_store_every_offer_is_listed(shopper, add_row, query):
    add_row(build_offer(title="Local", store_ids=[uuid4()]))
    assert get_titles(shopper, query) == ["Local"]


def test_malformed_store_id_is_refused(shopper):
    assert shopper.client.get("/offers?storeId=1").status_code == 422


def test_body_is_compressed_on_request(shopper, add_row):
    add_row(build_offer())
    response = shopper.client.get("/offers", headers={"Accept-Encoding": "gzip"})
    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == shopper.client.get("/offers").data


def test_current_etag_yields_not_modified(shopper):
    etag = shopper.client.get("/offers").headers["ETag"]
    assert shopper.client.get("/offers", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("statement", "titles"),
    [("UPDATE offers SET title = 'Edited'", ["Edited"]), ("DELETE FROM offers", []), ("TRUNCATE offers", [])],
)
def test_staff_edit_shows_on_the_next_request(shopper, add_row, database, statement, titles):
    add_row(build_offer())
    etag = shopper.client.get("/offers").headers["ETag"]
    database.execute(text(statement))
    response = shopper.client.get("/offers", headers={"If-None-Match": etag})
    assert [offer["title"] for offer in response.json["items"]] == titles


def test_edit_by_a_role_limited_to_offers_shows_on_the_next_request(shopper, add_row, engine):
    add_row(build_offer())
    get_titles(shopper)
    role = f"damson_test_{uuid4().hex}"
    with engine.begin() as connection:
        connection.exec_driver_sql(
            f"""CREATE ROLE {role}; GRANT {role} TO CURRENT_USER; GRANT UPDATE ON offers TO {role};
            SET LOCAL ROLE {role}; UPDATE offers SET title = 'Edited';
            RESET ROLE; DROP OWNED BY {role}; DROP ROLE {role}"""
        )
    assert get_titles(shopper) == ["Edited"]


def test_unchanged_offers_are_not_read_again(shopper, record_statements):
    get_titles(shopper)
    with record_statements() as statements:
        get_titles(shopper)
    assert not any("offers" in statement for statement in statements)
