from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from damson.shopping_lists.merge import ItemEdit, apply_edit

START = datetime(2027, 1, 11, 10, 0, tzinfo=UTC)
NOW = START + timedelta(hours=1)
ANNA, BEN = UUID(int=1), UUID(int=2)
CREATION = ItemEdit(
    text="Milk",
    quantity="1 l",
    ticked=False,
    deleted=False,
    source_type="manual",
    source_id=None,
    updated_at=START,
    changed_fields=None,
    author_id=ANNA,
)


def build_edit(minute, author_id=ANNA, **changes):
    updated_at = START + timedelta(minutes=minute)
    return replace(
        CREATION, updated_at=updated_at, author_id=author_id, changed_fields=set(changes), **changes
    )


def apply_edits(*edits):
    state = None
    for edit in edits:
        state = apply_edit(state, edit, NOW)
    return state


# Few distinct values and timestamps, so that ties are common.
arbitrary_edits = st.builds(
    ItemEdit,
    text=st.sampled_from(["Milk", "Oat milk", "Eggs"]),
    quantity=st.sampled_from([None, "None", "1 l", "2"]),
    ticked=st.booleans(),
    deleted=st.booleans(),
    source_type=st.sampled_from(["manual", "offer", "recipe"]),
    source_id=st.sampled_from([None, UUID(int=7), UUID(int=8)]),
    updated_at=st.integers(0, 3).map(lambda minute: START + timedelta(minutes=minute)),
    changed_fields=st.none() | st.sets(st.sampled_from(["text", "quantity", "ticked", "deleted"])),
    author_id=st.sampled_from([ANNA, BEN]),
)


@seed(1)
@settings(max_examples=300)
@given(st.lists(arbitrary_edits, min_size=1, max_size=6), st.data())
def test_result_is_independent_of_arrival_order_and_repetition(edits, data):
    repeated_edits = data.draw(st.lists(st.sampled_from(edits), max_size=4))
    reordered_edits = data.draw(st.permutations(edits + repeated_edits))

    assert apply_edits(*reordered_edits) == apply_edits(*edits)


@seed(2)
@given(
    st.lists(arbitrary_edits.filter(lambda edit: "deleted" not in (edit.changed_fields or ())), max_size=4)
)
def test_tombstone_survives_edits_that_do_not_name_deleted(edits):
    assert apply_edits(CREATION, build_edit(0, deleted=True), *edits).deleted


def test_later_tick_keeps_a_concurrent_quantity_change():
    state = apply_edits(CREATION, build_edit(1, quantity="2 l"), build_edit(2, BEN, ticked=True))

    assert (state.quantity, state.ticked) == ("2 l", True)


def test_older_edit_of_the_same_field_loses():
    assert apply_edits(CREATION, build_edit(2, text="Oat milk"), build_edit(1, text="Soy")).text == "Oat milk"


def test_partial_edit_before_the_creation_yields_a_complete_item():
    state = apply_edits(build_edit(1, ticked=True))

    assert (state.text, state.quantity, state.ticked) == ("Milk", "1 l", True)


def test_late_creation_sets_only_the_fields_that_a_partial_edit_did_not_change():
    tick = replace(build_edit(1, ticked=True), text="Stale text")

    state = apply_edits(tick, CREATION)

    assert (state.text, state.ticked, state.created_at) == ("Milk", True, START)


def test_edit_without_changed_fields_deletes():
    assert apply_edits(CREATION, replace(build_edit(1, deleted=True), changed_fields=None)).deleted


def test_deleted_value_is_ignored_unless_changed():
    assert not apply_edits(CREATION, replace(build_edit(1, ticked=True), deleted=True)).deleted


def test_edit_that_names_deleted_restores_a_tombstone():
    assert not apply_edits(CREATION, build_edit(1, deleted=True), build_edit(2, deleted=False)).deleted


def test_repeated_deletion_does_not_override_a_later_undo():
    deletion = build_edit(1, deleted=True)

    assert not apply_edits(CREATION, deletion, build_edit(2, deleted=False), deletion).deleted


def test_ticked_by_is_unaffected_by_edits_of_other_fields():
    state = apply_edits(CREATION, build_edit(1, BEN, ticked=True), build_edit(2, ANNA, text="Oat milk"))

    assert (state.ticked_by, state.updated_by) == (BEN, ANNA)


def test_unticking_clears_ticked_by():
    assert apply_edits(build_edit(1, ticked=True), build_edit(2, ticked=False)).ticked_by is None


def test_future_timestamp_is_replaced_with_now():
    assert apply_edits(replace(CREATION, updated_at=NOW + timedelta(days=365))).updated_at == NOW
