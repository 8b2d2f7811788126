from decimal import Decimal

import pytest

from damson.notifications.tasks import create_notifications
from damson.recipes.models import Recipe
from tests.support import lists, tills
from tests.support.content import build_campaign, build_coupon, build_reward


@pytest.fixture
def partner(create_shopper):
    return create_shopper("ben@example.com", first_name="Ben")


@pytest.fixture
def active_shopper(create_shopper, partner, till, add_row):
    """A shopper with a row in every table that refers to users."""
    shopper = create_shopper(
        "wilhelmina@example.com",
        first_name="Wilhelmina",
        notify_consent=True,
        password_hash="a-password-hash",
    )
    client = shopper.client
    add_row(build_campaign())
    tills.activate_coupon(shopper, add_row(build_coupon(value=Decimal(1))))
    till.report(shopper, tills.build_line(20_000), tillTxnId="0042-1187")
    tills.redeem_reward(shopper, add_row(build_reward()))
    recipe = add_row(Recipe(title="Soup", occasion="quick", minutes=10, servings=2, steps=["Boil."]))
    client.put(f"/me/favourites/{recipe.id}")

    own_list_id = lists.create_list(client, "Wilhelmina at home")
    lists.add_member(client, own_list_id, partner)
    lists.create_invite(client, own_list_id)
    client.delete(f"/lists/{lists.create_list(client)}")
    partner_list_id = lists.create_list(partner.client, "Party")
    lists.add_member(partner.client, partner_list_id, shopper)
    lists.add_item(client, partner_list_id, text="Crisps", ticked=True)

    client.put("/me/push-token", json={"token": "device-token", "platform": "ios"})
    client.post("/auth/code/request", json={"email": shopper.email})
    create_notifications()
    return shopper
