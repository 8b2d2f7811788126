import pytest

from tests.support.concurrency import run_concurrently
from tests.support.lists import add_member, create_invite, create_list, join_list


def get_member_count(client, list_id):
    return len(client.get(f"/lists/{list_id}").json["members"])


def test_invite_has_an_expiry_and_a_link(owner, list_id):
    invite = owner.client.post(f"/lists/{list_id}/invites").json

    assert invite["expiresAt"] == "2027-01-13T10:00:00Z"
    assert invite["url"] == f"https://damson.example/join/{invite['code']}"


def test_member_cannot_invite(member, list_id):
    response = member.client.post(f"/lists/{list_id}/invites")

    assert (response.status_code, response.json["code"]) == (403, "not_list_owner")


def test_join_returns_the_members_by_first_name_only(owner, create_shopper, list_id):
    shopper = create_shopper(first_name="Ben")

    response = join_list(shopper.client, create_invite(owner.client, list_id))

    assert response.json["members"] == [
        {"userId": str(owner.id), "firstName": "Anna", "role": "owner"},
        {"userId": str(shopper.id), "firstName": "Ben", "role": "member"},
    ]


def test_code_is_read_in_lower_case(owner, shopper, list_id):
    assert join_list(shopper.client, create_invite(owner.client, list_id).lower()).json["id"] == list_id


@pytest.mark.parametrize("code", ["K7MQ2XPA", "", "not a code"])
def test_unknown_code_is_invalid(shopper, code):
    response = join_list(shopper.client, code)

    assert (response.status_code, response.json["code"]) == (404, "invite_invalid")


def test_used_code_is_invalid(owner, create_shopper, list_id):
    code = create_invite(owner.client, list_id)
    join_list(create_shopper().client, code)

    assert join_list(create_shopper().client, code).json["code"] == "invite_invalid"


@pytest.mark.parametrize(("seconds_after_expiry", "expected_status"), [(-1, 200), (0, 404)])
def test_code_expires_after_48_hours(owner, shopper, list_id, clock, seconds_after_expiry, expected_status):
    code = create_invite(owner.client, list_id)
    clock.advance(hours=48, seconds=seconds_after_expiry)

    assert join_list(shopper.client, code).status_code == expected_status


def test_owner_opening_their_own_code_does_not_consume_it(owner, shopper, list_id):
    code = create_invite(owner.client, list_id)

    assert join_list(owner.client, code).status_code == 200
    assert join_list(shopper.client, code).status_code == 200


def test_join_refused_for_a_full_list_does_not_consume_the_code(owner, create_shopper, shopper, list_id):
    members = [add_member(owner.client, list_id, create_shopper()) for _ in range(7)]
    code = create_invite(owner.client, list_id)
    assert join_list(shopper.client, code).json["code"] == "member_limit_reached"

    owner.client.delete(f"/lists/{list_id}/members/{members[0].id}")

    assert join_list(shopper.client, code).status_code == 200


def test_shopper_with_50_lists_cannot_join(owner, shopper, list_id):
    for _ in range(50):
        create_list(shopper.client)

    response = join_list(shopper.client, create_invite(owner.client, list_id))

    assert (response.status_code, response.json["code"]) == (409, "list_limit_reached")


def test_concurrent_joins_use_one_code_once(owner, create_shopper, list_id):
    code = create_invite(owner.client, list_id)

    responses = run_concurrently(
        lambda shopper: join_list(shopper.client, code), [create_shopper() for _ in range(8)]
    )

    assert sorted(response.status_code for response in responses) == [200] + [404] * 7
    assert get_member_count(owner.client, list_id) == 2


def test_concurrent_joins_never_exceed_8_members(owner, create_shopper, list_id):
    attempts = [(create_shopper().client, create_invite(owner.client, list_id)) for _ in range(12)]

    responses = run_concurrently(lambda attempt: join_list(*attempt), attempts)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [409] * 5
    assert get_member_count(owner.client, list_id) == 8


def test_eleventh_join_attempt_within_a_minute_is_rate_limited(shopper):
    responses = [join_list(shopper.client, "K7MQ2XPA") for _ in range(11)]

    assert [response.status_code for response in responses] == [404] * 10 + [429]
    assert "Retry-After" in responses[-1].headers


def test_join_rate_limit_is_per_shopper(shopper, non_member):
    for _ in range(11):
        join_list(shopper.client, "K7MQ2XPA")

    assert join_list(non_member.client, "K7MQ2XPA").status_code == 404


def test_member_leaves(owner, member, list_id):
    assert member.client.delete(f"/lists/{list_id}/members/{member.id}").status_code == 204

    assert get_member_count(owner.client, list_id) == 1


def test_owner_cannot_leave(owner, list_id):
    response = owner.client.delete(f"/lists/{list_id}/members/{owner.id}")

    assert (response.status_code, response.json["code"]) == (409, "owner_cannot_leave")


def test_member_cannot_remove_another_member(owner, member, shopper, list_id):
    add_member(owner.client, list_id, shopper)

    response = member.client.delete(f"/lists/{list_id}/members/{shopper.id}")

    assert (response.status_code, response.json["code"]) == (403, "not_list_owner")


def test_removing_a_non_member_is_not_found(owner, non_member, list_id):
    assert owner.client.delete(f"/lists/{list_id}/members/{non_member.id}").status_code == 404


def test_invite_page_links_to_the_app_without_a_credential(client):
    response = client.get("/join/k7mq2xpa")

    assert response.mimetype == "text/html"
    assert 'href="damson://join/K7MQ2XPA"' in response.text


def test_invite_page_does_not_reveal_whether_a_code_is_valid(client, owner, list_id):
    code = create_invite(owner.client, list_id)

    assert client.get(f"/join/{code}").text.replace(code, "K7MQ2XPA") == client.get("/join/K7MQ2XPA").text


def test_invite_page_of_a_malformed_code_is_not_found(client):
    assert client.get("/join/<b>hello").status_code == 404
