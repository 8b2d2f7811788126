from collections import Counter
from decimal import Decimal

import pytest
from sqlalchemy import func, select, update

from damson.core.database import db
from damson.offers.models import Offer
from dev_server.logins import TEST_LOGINS
from dev_server.seed import seed_database
from tests.support.content import build_offer
from tests.support.shoppers import create_client


@pytest.fixture
def run_seed(app):
    def run():
        with app.app_context():
            seed_database()

    run()
    return run


@pytest.fixture
def fetch_as_mara(app, client, run_seed):
    def fetch(path):
        login = TEST_LOGINS[0]
        tokens = client.post("/auth/password", json={"email": login.email, "password": login.password}).json
        return create_client(app, tokens["accessToken"]).get(path).json

    return fetch


def test_gives_the_first_login_savings_and_points(fetch_as_mara):
    assert fetch_as_mara("/me/savings")["totalCents"] == 2340
    assert fetch_as_mara("/me/points")["balance"] == 340


def test_has_a_coupon_in_every_state(fetch_as_mara):
    states = {coupon["state"] for coupon in fetch_as_mara("/coupons")["items"]}

    assert states == {"available", "activated", "used_up", "expired"}


def test_has_six_recipes_for_each_occasion(fetch_as_mara):
    occasions = Counter(recipe["occasion"] for recipe in fetch_as_mara("/recipes")["items"])

    assert occasions == {"quick": 6, "everyday": 6, "special": 6}


def test_a_second_run_adds_no_row(run_seed, database):
    def count_rows():
        return [
            database.scalar(select(func.count()).select_from(table)) for table in db.metadata.sorted_tables
        ]

    row_counts = count_rows()

    run_seed()

    assert count_rows() == row_counts


def test_a_later_run_makes_the_offers_current_again(run_seed, fetch_as_mara, clock):
    clock.advance(days=40)

    run_seed()

    assert len(fetch_as_mara("/offers")["items"]) == 60


def test_a_later_run_keeps_what_a_developer_changed(run_seed, database, add_row, clock):
    own_offer = add_row(build_offer())
    database.execute(update(Offer).filter_by(product_ref="milk").values(offer_price=Decimal("0.10")))
    clock.advance(days=40)

    run_seed()

    assert database.scalar(select(Offer.offer_price).filter_by(product_ref="milk")) == Decimal("0.10")
    assert database.scalar(select(Offer.valid_to).filter_by(id=own_offer.id)) == own_offer.valid_to
