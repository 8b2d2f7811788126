import pytest

from damson.shopping_lists.rules import generate_invite_code, parse_invite_code


def test_generated_code_has_eight_characters():
    assert len(generate_invite_code()) == 8


def test_generated_codes_omit_look_alike_characters():
    characters = set("".join(generate_invite_code() for _ in range(500)))

    assert characters.isdisjoint("0O1IL")


@pytest.mark.parametrize("typed_code", ["K7MQ2XPA", "k7mq2xpa", " K7MQ 2XPA\n", "k7mq-2xpa"])
def test_parsing_ignores_case_whitespace_and_hyphens(typed_code):
    assert parse_invite_code(typed_code) == "K7MQ2XPA"


@pytest.mark.parametrize("typed_code", ["", "K7MQ2XP", "K7MQ2XPAA", "K7MQ2XP0", "<script>"])
def test_parsing_rejects_a_malformed_code(typed_code):
    assert parse_invite_code(typed_code) is None
