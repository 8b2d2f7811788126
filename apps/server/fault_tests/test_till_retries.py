"""However a report is interrupted, a till that repeats it has the basket counted exactly once."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor

from fault_tests.support import api

SHOPPER_COUNT = 20
CONCURRENT_TILL_COUNT = 8
FAULT_COUNT = 4


def report_with_faults(till, shoppers, baskets_per_shopper, inject_fault):
    baskets = [api.build_basket(shopper) for _ in range(baskets_per_shopper) for shopper in shoppers]
    fault_interval = len(baskets) // (FAULT_COUNT + 1)

    def report_basket(index):
        till.report_basket(baskets[index])
        if index and index % fault_interval == 0:
            inject_fault()

    with ThreadPoolExecutor(CONCURRENT_TILL_COUNT) as executor:
        list(executor.map(report_basket, range(len(baskets))))


def sign_up_with_coupon(server, sign_up, coupon):
    shopper = sign_up()
    api.call_api(server, "POST", f"/coupons/{coupon.id}/activate", shopper.access_token)
    return shopper


def get_totals(server, shopper):
    return {
        "saved_cents": api.call_api(server, "GET", "/me/savings", shopper.access_token)["totalCents"],
        "points": api.call_api(server, "GET", "/me/points", shopper.access_token)["balance"],
    }


def compute_expected_totals(basket_count):
    """A basket saves € 1.00 and earns 3 points. Once: a € 1.00 coupon (1 point less), a bonus of 50."""
    return {"saved_cents": basket_count * 100 + 100, "points": basket_count * 3 - 1 + 50}


def test_each_of_1000_baskets_counts_once_when_the_worker_is_killed(server, till_key, sign_up, content):
    shoppers = [sign_up_with_coupon(server, sign_up, content.coupon) for _ in range(SHOPPER_COUNT)]
    till = api.RetryingTill(server, till_key)

    def kill_workers():
        for pid in server.process.get_child_pids():
            os.kill(pid, signal.SIGKILL)

    report_with_faults(till, shoppers, 50, kill_workers)

    assert till.retry_count >= FAULT_COUNT
    assert [get_totals(server, shopper) for shopper in shoppers] == [
        compute_expected_totals(50)
    ] * SHOPPER_COUNT


def test_each_basket_counts_once_when_database_connections_are_cut(
    server, proxied_server, database_proxy, till_key, sign_up, content
):
    shoppers = [sign_up_with_coupon(server, sign_up, content.coupon) for _ in range(SHOPPER_COUNT)]
    till = api.RetryingTill(proxied_server, till_key)

    def reset_connections():
        database_proxy.cut_connections()
        database_proxy.restore_connections()

    report_with_faults(till, shoppers, 10, reset_connections)

    assert till.retry_count > 0
    assert [get_totals(server, shopper) for shopper in shoppers] == [
        compute_expected_totals(10)
    ] * SHOPPER_COUNT
