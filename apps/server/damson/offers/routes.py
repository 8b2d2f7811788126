from apiflask import APIBlueprint

blueprint = APIBlueprint("offers", __name__)
