from apiflask import APIBlueprint

blueprint = APIBlueprint("savings", __name__)
