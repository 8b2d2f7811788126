from apiflask import APIBlueprint

blueprint = APIBlueprint("till", __name__)
