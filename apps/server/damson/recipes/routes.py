from apiflask import APIBlueprint

blueprint = APIBlueprint("recipes", __name__)
