from uuid import uuid4

from sqlalchemy.sql.util import find_tables

from damson.privacy.export import build_record_queries
from tests.support.schema_scan import find_tables_containing

PROFILE_AND_LIST_TABLES = {"users", "shopping_lists", "list_members"}


def test_export_reads_every_table_that_holds_the_shoppers_id(active_shopper, database):
    queries = build_record_queries(uuid4()).values()
    exported_tables = {
        table.name for query in queries for table in find_tables(query)
    } | PROFILE_AND_LIST_TABLES

    assert find_tables_containing(database, active_shopper.id) <= exported_tables


def test_export_holds_the_shoppers_data(active_shopper):
    export = active_shopper.client.get("/me/export").json

    assert export["profile"]["email"] == active_shopper.email
    assert {shopping_list["name"] for shopping_list in export["lists"]} == {"Wilhelmina at home", "Party"}
    assert export["records"]["redemptions"][0]["savedCents"] == 100
    assert all(export["records"].values())


def test_export_holds_no_credential_and_no_address_of_another_shopper(active_shopper, partner):
    export = active_shopper.client.get("/me/export").text

    for value in (
        active_shopper.qr_payload.removeprefix("MKG1:"),
        "a-password-hash",
        "device-token",
        partner.email,
    ):
        assert value not in export


def test_export_holds_no_record_of_another_shopper(active_shopper, create_shopper):
    records = create_shopper().client.get("/me/export").json["records"]

    assert {section: len(rows) for section, rows in records.items() if rows} == {
        "sessions": 1,
        "cardCodes": 1,
    }
