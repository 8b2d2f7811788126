def test_stores_are_ordered_by_city_and_name(shopper, create_store):
    create_store(name="Damson Harbour", city="Kiel")
    create_store(name="Damson Riverside", city="Bonn")
    create_store(name="Damson Market", city="Bonn")

    items = shopper.client.get("/stores").json["items"]

    assert [item["name"] for item in items] == ["Damson Market", "Damson Riverside", "Damson Harbour"]
