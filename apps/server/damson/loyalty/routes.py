from apiflask import APIBlueprint

blueprint = APIBlueprint("loyalty", __name__)
