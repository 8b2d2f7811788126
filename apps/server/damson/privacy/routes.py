from apiflask import APIBlueprint

blueprint = APIBlueprint("privacy", __name__)
