from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import delete, text
from sqlalchemy.exc import IntegrityError

from damson.recipes.models import Ingredient, Recipe


@pytest.fixture
def create_recipe(add_row):
    def create(**fields):
        defaults = {"title": "Pasta", "occasion": "quick", "minutes": 15, "servings": 2, "steps": ["Boil."]}
        return add_row(Recipe(**defaults | fields))

    return create


@pytest.fixture
def recipe(create_recipe):
    return create_recipe()


def get_favourite_ids(shopper):
    return [item["recipeId"] for item in shopper.client.get("/me/favourites").json["items"]]


def test_recipe_is_listed_with_its_ingredients_by_position(shopper, create_recipe, add_row):
    recipe = create_recipe(image_url="/media/pasta.webp")
    add_row(Ingredient(recipe_id=recipe.id, position=2, name="salt"))
    add_row(Ingredient(recipe_id=recipe.id, position=1, name="pasta", amount=Decimal("0.25"), unit="kg"))

    assert shopper.client.get("/recipes").json["items"] == [
        {
            "id": str(recipe.id),
            "title": "Pasta",
            "occasion": "quick",
            "minutes": 15,
            "servings": 2,
            "imageUrl": "https://damson.example/media/pasta.webp",
            "steps": ["Boil."],
            "ingredients": [
                {"name": "pasta", "amount": 0.25, "unit": "kg"},
                {"name": "salt", "amount": None, "unit": None},
            ],
        }
    ]


def test_collection_takes_three_statements_for_any_number_of_recipes(
    shopper, create_recipe, record_statements
):
    for _ in range(4):
        create_recipe()

    with record_statements() as statements:
        shopper.client.get("/recipes")

    assert len(statements) == 3


@pytest.mark.parametrize(
    "statement", ["UPDATE recipes SET title = 'Edited'", "UPDATE ingredients SET name = 'Edited'"]
)
def test_staff_edit_shows_on_the_next_request(shopper, recipe, add_row, database, statement):
    add_row(Ingredient(recipe_id=recipe.id, position=1, name="salt"))
    etag = shopper.client.get("/recipes").headers["ETag"]

    database.execute(text(statement))

    assert "Edited" in shopper.client.get("/recipes", headers={"If-None-Match": etag}).text


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"occasion": "brunch"},
        {"minutes": 0},
        {"servings": 0},
        {"steps": []},
        {"steps": [None]},
    ],
)
def test_database_rejects_an_invalid_recipe(create_recipe, fields):
    with pytest.raises(IntegrityError):
        create_recipe(**fields)


@pytest.mark.parametrize("amount", ["0", "-1", "NaN"])
def test_database_rejects_an_invalid_amount(recipe, add_row, amount):
    with pytest.raises(IntegrityError):
        add_row(Ingredient(recipe_id=recipe.id, position=1, name="pasta", amount=Decimal(amount)))


def test_adding_a_favourite_twice_stores_it_once(shopper, recipe):
    responses = [shopper.client.put(f"/me/favourites/{recipe.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_favourite_ids(shopper) == [str(recipe.id)]


def test_removing_a_favourite_twice_succeeds(shopper, recipe):
    shopper.client.put(f"/me/favourites/{recipe.id}")

    responses = [shopper.client.delete(f"/me/favourites/{recipe.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_favourite_ids(shopper) == []


def test_favourites_are_per_shopper(shopper, create_shopper, recipe):
    other_shopper = create_shopper()
    shopper.client.put(f"/me/favourites/{recipe.id}")

    other_shopper.client.delete(f"/me/favourites/{recipe.id}")

    assert (get_favourite_ids(shopper), get_favourite_ids(other_shopper)) == ([str(recipe.id)], [])


def test_unknown_recipe_cannot_be_a_favourite(shopper):
    assert shopper.client.put(f"/me/favourites/{uuid4()}").status_code == 404


def test_deleting_a_recipe_removes_it_from_favourites(shopper, recipe, database):
    shopper.client.put(f"/me/favourites/{recipe.id}")

    database.execute(delete(Recipe))

    assert get_favourite_ids(shopper) == []
