from concurrent.futures import ThreadPoolExecutor
from datetime import date
from decimal import Decimal

import pytest
from PIL import Image
from sqlalchemy import select, text

from damson.content_import.rows import OfferRow
from damson.content_import.service import import_file
from damson.core.database import db
from damson.offers.models import Offer

COLA = {
    "product_ref": "4001",
    "title": "Cola",
    "category": "Drinks",
    "regular_price": "4.99",
    "offer_price": "3.96",
    "size": "6 x 330 ml",
    "valid_from": "2027-01-11",
    "valid_to": "2027-01-17",
}


def build_lines(*overrides):
    """Return a header and one row for each of `overrides`, which replace cells of COLA."""
    rows = [COLA | override for override in overrides]
    return [";".join(rows[0]), *(";".join(row.values()) for row in rows)]


@pytest.fixture
def import_offers(run_import):
    return lambda *overrides: run_import("offers", build_lines(*overrides))


@pytest.fixture
def load_offers(database):
    return lambda: database.execute(select(Offer.__table__).order_by(Offer.product_ref)).all()


@pytest.fixture
def photo(tmp_path):
    path = tmp_path / "cola.png"
    Image.effect_noise((16, 16), 50).save(path)
    return path


def test_shows_an_imported_offer_with_its_unit_price(import_offers, shopper):
    import_offers({})

    [offer] = shopper.client.get("/offers").json["items"]
    assert (offer["title"], offer["unit"], offer["unitPriceCents"]) == ("Cola", "l", 200)


def test_reads_a_file_as_a_german_spreadsheet_saves_it(run_import, load_offers):
    run_import(
        "offers",
        [
            "\ufeffOffers, week 2;;;;;;;\r",
            "Product Ref;Title;Category;Regular Price;Offer Price;Size;Valid From;Valid To\r",
            ";;;;;;;\r",
            "0042;Crème fraîche;Dairy;1,99 €;€ 1,5;0,25 l;11.01.2027;17.01.2027\r",
        ],
    )

    [offer] = load_offers()
    assert (offer.product_ref, offer.title) == ("0042", "Crème fraîche")
    assert (offer.regular_price, offer.offer_price) == (Decimal("1.99"), Decimal("1.50"))
    assert (offer.unit_size, offer.valid_to) == (Decimal("0.25"), date(2027, 1, 17))


def test_writes_nothing_on_a_second_run(import_offers, create_store, photo, record_statements):
    codes = f"{create_store().code},{create_store().code}"
    row = {"stores": codes, "keywords": "cola, soda", "image": photo.name}
    import_offers(row)

    with record_statements() as statements:
        result = import_offers(row)

    assert result.output == "offers: 0 created, 0 updated, 1 unchanged\n"
    assert not [statement for statement in statements if statement.startswith("INSERT")]


def test_updates_a_changed_row_in_place(import_offers, load_offers):
    import_offers({})
    [original] = load_offers()

    import_offers({"offer_price": "3.49"})

    assert [(offer.id, offer.offer_price) for offer in load_offers()] == [(original.id, Decimal("3.49"))]


def test_summarises_what_changed(import_offers):
    import_offers({}, {"product_ref": "4002"})

    result = import_offers({"offer_price": "3.49"}, {"product_ref": "4002"}, {"product_ref": "4003"})

    assert result.output.splitlines() == [
        "row 2, column offer_price: 3.96 -> 3.49",
        "offers: 1 created, 1 updated, 1 unchanged",
    ]


def test_creates_another_offer_for_another_start_date(import_offers, load_offers):
    import_offers({}, {"valid_from": "2027-01-14"})

    assert len(load_offers()) == 2


def test_creates_another_offer_for_other_stores(import_offers, load_offers, store):
    import_offers({"stores": ""}, {"stores": store.code})

    assert sorted(offer.store_ids for offer in load_offers()) == [[], [store.id]]


def test_ignores_the_order_of_stored_store_ids(import_offers, create_store, database):
    codes = f"{create_store().code},{create_store().code}"
    import_offers({"stores": codes})
    database.execute(text("UPDATE offers SET store_ids = ARRAY[store_ids[2], store_ids[1]]"))

    assert "1 unchanged" in import_offers({"stores": codes}).output


def test_keeps_the_value_of_a_column_that_the_file_omits(import_offers, load_offers):
    import_offers({"keywords": "cola"})

    import_offers({"offer_price": "3.49"})

    assert load_offers()[0].keywords == ["cola"]


def test_clears_the_value_of_an_empty_cell(import_offers, load_offers):
    import_offers({"keywords": "cola"})

    import_offers({"keywords": ""})

    assert load_offers()[0].keywords == []


def test_counts_a_repeated_row_once(import_offers):
    assert "1 created" in import_offers({}, {}).output


def test_rejects_two_different_rows_for_one_offer(import_offers):
    assert "row 3: has the same product_ref" in import_offers({}, {"offer_price": "1.00"}).output


def test_dry_run_reports_without_writing(run_import, load_offers, photo, settings):
    stored_images = set(settings.media_directory.iterdir())

    result = run_import("offers", build_lines({"image": photo.name}), "--dry-run")

    assert "1 created" in result.output
    assert load_offers() == []
    assert set(settings.media_directory.iterdir()) == stored_images


def test_one_invalid_row_prevents_every_write(import_offers, load_offers, photo, settings):
    stored_images = set(settings.media_directory.iterdir())

    result = import_offers({"image": photo.name}, {"product_ref": "4002", "size": "large", "image": ""})

    assert result.exit_code == 1
    assert load_offers() == []
    assert set(settings.media_directory.iterdir()) == stored_images


@pytest.mark.parametrize(
    ("column", "value", "expected_message"),
    [
        ("title", "", "is empty"),
        ("title", "#N/A", "error value"),
        ("title", "a" * 301, "at most 300 characters"),
        ("product_ref", "4,00638E+12", "scientific notation"),
        ("product_ref", "4001.00", "formatted as a number"),
        ("title", "\x1b[32mCola", "control character"),
        ("product_ref", "4001\u200b", "invisible character"),
        ("regular_price", "1.30E+03", "scientific notation"),
        ("offer_price", "5.49", "above regular_price 4.99"),
        ("offer_price", "0.995", "2 decimal places"),
        ("size", "999999999 kg", "more than"),
        ("valid_from", "03/04/2027", "ambiguous"),
        ("valid_to", "2027-01-10", "before valid_from"),
        ("stores", "X9", "no store has the code 'X9'"),
        ("image", "missing.png", "cannot be read"),
        ("image", "offers.csv", "is not a JPEG"),
        ("image", "../cola.png", "inside the CSV file's directory"),
        ("image", "/media/unknown.webp", "not a stored image"),
    ],
)
def test_names_the_row_column_and_cause(import_offers, column, value, expected_message):
    problem = import_offers({column: value}).output.splitlines()[-1]

    assert problem.startswith(f"row 2, column {column}: ")
    assert expected_message in problem


def test_reports_a_total_row_as_one_problem(run_import):
    _, problem = run_import("offers", [*build_lines({}), "Total;;;4.99;3.96"]).output.splitlines()

    assert problem.endswith("delete the row if it is a total or a note")


def test_lists_the_first_fifty_problems_and_counts_the_rest(import_offers):
    lines = import_offers(*[{"title": ""}] * 60).output.splitlines()

    assert lines[-2:] == ["row 51, column title: is empty", "and 10 more"]


def test_serves_an_image_named_relative_to_the_file(import_offers, load_offers, photo, client):
    import_offers({"image": photo.name})

    with client.get(load_offers()[0].image_url) as response:
        assert response.mimetype == "image/webp"


def test_stores_sql_and_json_syntax_as_text(import_offers, load_offers):
    title = "Tony's \\u0000 100% :name {a} '); --"

    import_offers({"title": f'"{title}"'})

    assert load_offers()[0].title == title


def test_statement_count_does_not_grow_within_a_batch(import_offers, record_statements):
    with record_statements() as small_file_statements:
        import_offers({})
    with record_statements() as large_file_statements:
        import_offers(*({"product_ref": f"P{index}"} for index in range(2000)))

    assert len(large_file_statements) == len(small_file_statements)


def test_imports_the_rows_of_every_batch(import_offers, monkeypatch):
    monkeypatch.setattr("damson.content_import.service.ROWS_PER_BATCH", 2)
    import_offers({"product_ref": "2"}, {"product_ref": "3", "title": "Lemonade"})

    result = import_offers(*({"product_ref": str(index)} for index in range(5)))

    assert result.output.splitlines()[-1] == "offers: 3 created, 1 updated, 1 unchanged"


def test_concurrent_imports_create_an_offer_once(app, tmp_path, load_offers):
    path = tmp_path / "offers.csv"
    path.write_text("\n".join(build_lines({})))

    def import_and_commit(_index):
        with app.app_context():
            import_file(OfferRow, path, is_dry_run=False)
            db.session.commit()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(import_and_commit, range(8)))

    assert len(load_offers()) == 1
