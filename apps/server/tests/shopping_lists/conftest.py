import pytest

from tests.support.lists import add_member, create_list


@pytest.fixture
def owner(create_shopper):
    return create_shopper(first_name="Anna")


@pytest.fixture
def list_id(owner):
    return create_list(owner.client)


@pytest.fixture
def member(create_shopper, owner, list_id):
    return add_member(owner.client, list_id, create_shopper(first_name="Ben"))


@pytest.fixture
def removed_member(owner, member, list_id):
    assert owner.client.delete(f"/lists/{list_id}/members/{member.id}").status_code == 204
    return member


@pytest.fixture
def non_member(create_shopper):
    return create_shopper()
