"""Seeds the test logins. Their history goes through the same services as a real shopper's."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select

from damson.accounts.models import User
from damson.accounts.passwords import hash_password
from damson.accounts.service import create_user
from damson.core.clock import get_now
from damson.core.database import db
from damson.core.money import convert_to_cents
from damson.coupons.models import Coupon
from damson.coupons.service import activate_coupon
from damson.loyalty.models import Reward
from damson.loyalty.rewards import redeem_reward
from damson.notifications.creation import create_notification_batch
from damson.notifications.models import Notification
from damson.notifications.service import mark_read
from damson.offers.models import Offer
from damson.recipes.models import Recipe
from damson.recipes.service import add_favourite
from damson.stores.models import Store
from damson.till.pricing_types import BasketLine
from dev_server.logins import TEST_LOGINS, Login
from dev_server.seed.clock import build_past_time, use_fixed_time
from dev_server.seed.content import seed_offers
from dev_server.seed.files import Entry, derive_id, read_entries
from dev_server.seed.lists import seed_lists
from dev_server.stub_till import report_past_basket

# Days on which a sample campaign starts or a sample coupon is about to expire.
NOTIFICATION_DAYS_AGO = (101, 48, 20, 6, 2)


class ProductEntry(Entry):
    product_ref: str
    title: str
    price: Decimal


class BasketEntry(Entry):
    days_ago: int
    lines: dict[str, Decimal]
    coupons: tuple[str, ...] = ()
    store: str | None = None


class ShopperEntry(Entry):
    first_name: str
    store: str
    baskets: list[BasketEntry]
    favourites: tuple[str, ...] = ()
    active_coupons: tuple[str, ...] = ()
    rewards: tuple[str, ...] = ()


def seed_shoppers() -> None:
    """Create each test login that has no account, and the lists that it owns."""
    entries = {entry.first_name: entry for entry in read_entries("shoppers", "shoppers", ShopperEntry)}
    user_ids: dict[str, UUID] = {}
    new_names = []
    for login in TEST_LOGINS:
        user_id = db.session.scalar(select(User.id).filter_by(email=login.email))
        if user_id is None:
            user_id = create_shopper(login, entries[login.first_name])
            new_names.append(login.first_name)
        user_ids[login.first_name] = user_id
    seed_lists(new_names, user_ids)
    if new_names:
        seed_notifications([user_ids[name] for name in new_names])


def seed_notifications(user_ids: list[UUID]) -> None:
    """Run the notification job on past days and today. Only today's notifications stay unread."""
    for days_ago in NOTIFICATION_DAYS_AGO:
        with use_fixed_time(build_past_time(days_ago)):
            create_notification_batch(UUID(int=0))
    for user_id in user_ids:
        mark_read(user_id, db.session.scalars(select(Notification.id).filter_by(user_id=user_id)).all())
    create_notification_batch(UUID(int=0))


def create_shopper(login: Login, entry: ShopperEntry) -> UUID:
    with use_fixed_time(build_past_time(entry.baskets[0].days_ago + 1)):
        user = create_user(login.email)
    user.password_hash = hash_password(login.password)
    user.first_name = login.first_name
    user.preferred_store_id = get_store(entry.store).id
    user.is_setup_complete = True
    user.notify_consent = True

    for basket in entry.baskets:
        with use_fixed_time(build_past_time(basket.days_ago)):
            # The sample offers run from today, so they move to the day of each basket, and back below.
            seed_offers()
            report_basket(user.id, basket, get_store(basket.store or entry.store))
    seed_offers()

    with use_fixed_time(build_past_time(1)):
        for key in entry.active_coupons:
            activate_coupon(user.id, derive_id(Coupon, key))
        for key in entry.rewards:
            redeem_reward(user.id, derive_id(Reward, key), uuid4())
        for key in entry.favourites:
            add_favourite(user.id, derive_id(Recipe, key))
    return user.id


def report_basket(user_id: UUID, basket: BasketEntry, store: Store) -> None:
    for key in basket.coupons:
        activate_coupon(user_id, derive_id(Coupon, key))
    products = {
        product.product_ref: product for product in read_entries("shoppers", "products", ProductEntry)
    }
    lines = []
    for product_ref, quantity in basket.lines.items():
        product = products.get(product_ref) or get_offered_product(product_ref)
        lines.append(
            BasketLine(product_ref, quantity, convert_to_cents(product.price * quantity), title=product.title)
        )
    report_past_basket(user_id, store, get_now(), lines)


def get_offered_product(product_ref: str) -> ProductEntry:
    offer = db.session.get_one(Offer, derive_id(Offer, product_ref))
    return ProductEntry(product_ref=product_ref, title=offer.title, price=offer.regular_price)


def get_store(code: str) -> Store:
    return db.session.scalars(select(Store).filter_by(code=code)).one()
