from datetime import date

from sqlalchemy import update

from damson.loyalty.models import Campaign
from tests.support.content import build_campaign
from tests.support.tills import build_line, get_items


def get_progress(shopper):
    return [(campaign["count"], campaign["isCompleted"]) for campaign in get_items(shopper, "/campaigns")]


def test_only_running_campaigns_are_listed(shopper, add_row):
    add_row(build_campaign(valid_to=date(2027, 1, 10)))
    add_row(build_campaign(valid_from=date(2027, 1, 12)))
    add_row(build_campaign())
    assert get_progress(shopper) == [(0, False)]


def test_progress_belongs_to_one_shopper(till, shopper, create_shopper, add_row):
    add_row(build_campaign())
    till.report(shopper, build_line(100))
    assert (get_progress(shopper), get_progress(create_shopper())) == ([(1, False)], [(0, False)])


def test_completed_card_shows_no_further_stamp(till, shopper, add_row):
    add_row(build_campaign(goal=1))
    till.report(shopper, build_line(100))
    assert till.report(shopper, build_line(100)).json["campaigns"] == []
    assert get_progress(shopper) == [(1, True)]


def test_bonus_is_paid_on_the_next_basket_after_staff_lower_the_goal(till, shopper, add_row, database):
    add_row(build_campaign(goal=5, bonus_points=50))
    till.report(shopper, build_line(100))
    database.execute(update(Campaign).values(goal=1))
    assert till.report(shopper, build_line(100)).json["pointsEarned"] == 51


def test_history_names_the_store_and_the_campaign(till, shopper, add_row):
    add_row(build_campaign(type="points", bonus_points=20, goal=None, title="Bonus week"))
    till.report(shopper, build_line(350))
    entries = [
        (entry["reason"], entry["title"], entry["delta"]) for entry in get_items(shopper, "/me/points")
    ]
    assert entries == [("campaign", "Bonus week", 20), ("purchase", "Damson Riverside", 3)]
