from sqlalchemy import select

from damson.stores.models import Store

HEADER = "code,name,city,postcode"


def test_keeps_the_leading_zero_of_a_postcode(run_import, database):
    run_import("stores", [HEADER, "ELB,Damson Elbe,Dresden,01067"])

    assert database.scalars(select(Store.postcode)).all() == ["01067"]


def test_identifies_a_store_by_its_code(run_import, database, store):
    run_import("stores", [HEADER, f"{store.code},Damson Quay,Ulm,89073"])

    assert database.execute(select(Store.id, Store.name)).all() == [(store.id, "Damson Quay")]


def test_warns_of_an_ignored_column(run_import):
    result = run_import("stores", [f"{HEADER},Manager", "ELB,Damson Elbe,Dresden,01067,Kim"])

    assert "ignored the unknown columns manager" in result.stderr


def test_rejects_a_file_without_rows(run_import):
    assert "no rows below its header" in run_import("stores", [HEADER]).output
