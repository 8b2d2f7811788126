from apiflask import APIBlueprint

blueprint = APIBlueprint("shopping_lists", __name__)
