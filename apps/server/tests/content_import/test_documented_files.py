from tests.content_import.documentation import read_code_blocks


def test_imports_the_documented_example_of_each_kind(run_import):
    outputs = [
        run_import(kind, read_code_blocks(f"csv {kind}")).output for kind in ("stores", "offers", "coupons")
    ]

    assert outputs == [
        "stores: 1 created, 0 updated, 0 unchanged\n",
        "offers: 2 created, 0 updated, 0 unchanged\n",
        "coupons: 1 created, 0 updated, 0 unchanged\n",
    ]
