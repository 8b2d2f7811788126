"""Writes everything that a report changes, in one statement."""

from collections.abc import Mapping

import orjson
from sqlalchemy import text

from damson.core.database import execute_plain
from damson.loyalty.rules import PointsBalance, adjust_balance
from damson.till.keys import Till
from damson.till.pricing_types import PricedBasket

# Every write selects from `receipt`, which is empty if the store has reported this tillTxnId before.
RECORD_BASKET = text("""
    WITH input AS (
        SELECT * FROM json_populate_record(NULL::receipts, CAST(:receipt AS json))
    ), till_transaction AS (
        INSERT INTO till_transactions (id, store_id, till_txn_id, reported_at,
                                       total_cents, saved_cents, voucher_cents, payable_cents, points_earned)
        SELECT id, :store_id, :till_txn_id, reported_at,
               total_cents, saved_cents, voucher_cents, payable_cents, points_earned
        FROM input
        ON CONFLICT (store_id, till_txn_id) DO NOTHING
        RETURNING id
    ), receipt AS (
        INSERT INTO receipts
        SELECT input.* FROM input, till_transaction
        RETURNING id, user_id, store_name, scanned_at, reported_at, discounts
    ), discount AS (
        SELECT receipt.id AS receipt_id, user_id, store_name, scanned_at,
               type, title, "sourceId" AS source_id, "amountCents" AS amount_cents
        FROM receipt, json_to_recordset(discounts)
             AS item(type text, "sourceId" uuid, title text, "amountCents" bigint)
    ), redemption AS (
        INSERT INTO redemptions (receipt_id, user_id, store_id, store_name, scanned_at,
                                 type, title, saved_cents, coupon_id, offer_id)
        SELECT receipt_id, user_id, :store_id, store_name, scanned_at, type, title, amount_cents,
               CASE type WHEN 'coupon' THEN source_id END, CASE type WHEN 'offer' THEN source_id END
        FROM discount WHERE type <> 'voucher'
    ), coupon_use AS (
        UPDATE coupon_activations AS activation SET uses_count = uses_count + 1
        FROM discount
        WHERE type = 'coupon' AND activation.user_id = discount.user_id AND coupon_id = source_id
    ), voucher_use AS (
        UPDATE reward_vouchers AS voucher SET state = 'used', used_at = scanned_at
        FROM discount
        WHERE type = 'voucher' AND voucher.user_id = discount.user_id AND voucher.id = source_id
    ), progress AS (
        INSERT INTO campaign_progress (user_id, campaign_id, total, paid_points)
        SELECT user_id, item.*
        FROM receipt,
             json_to_recordset(CAST(:progress AS json)) AS item(id uuid, total bigint, paid_points bigint)
        ON CONFLICT (user_id, campaign_id)
        DO UPDATE SET total = excluded.total, paid_points = excluded.paid_points
    ), points_entry AS (
        INSERT INTO points_entries (user_id, ref_id, delta, reason, title, created_at)
        SELECT user_id, id, delta, reason, title, reported_at + index * interval '1 microsecond'
        FROM receipt,
             json_to_recordset(CAST(:entries AS json))
             AS item(index int, delta bigint, reason text, title text)
    )
    INSERT INTO points_accounts (user_id, points, owed_points)
    SELECT user_id, :points, :owed_points FROM receipt
    ON CONFLICT (user_id) DO UPDATE SET points = excluded.points, owed_points = excluded.owed_points
    RETURNING true
""")


def record_basket(
    till: Till, till_txn_id: str, receipt: Mapping[str, object], priced: PricedBasket, balance: PointsBalance
) -> bool:
    """Store `receipt`, a row of `receipts`, with its effects. Return False if `till_txn_id` is a repeat.

    The caller has held the lock on the shopper's row since before it read `balance`.
    """
    new_balance = adjust_balance(balance, priced.points_earned)
    entries = [
        ("purchase", till.store_name, priced.purchase_points),
        *(("campaign", advance.campaign.title, advance.bonus_points) for advance in priced.campaign_advances),
        ("withheld", None, new_balance.owed_points - balance.owed_points),
    ]
    # `index` offsets an entry's timestamp, which keeps the entries of one basket in this order.
    entry_rows = [
        {"index": index, "reason": reason, "title": title, "delta": delta}
        for index, (reason, title, delta) in enumerate(entries)
        if delta
    ]
    progress_rows = [
        {"id": campaign.id, "total": after.total, "paid_points": after.paid_points}
        for campaign, _, after in priced.campaign_advances
    ]
    parameters = {
        "store_id": till.store_id,
        "till_txn_id": till_txn_id,
        "receipt": orjson.dumps(receipt).decode(),
        "progress": orjson.dumps(progress_rows).decode(),
        "entries": orjson.dumps(entry_rows).decode(),
        "points": new_balance.points,
        "owed_points": new_balance.owed_points,
    }
    return bool(execute_plain(RECORD_BASKET, parameters).scalar())
