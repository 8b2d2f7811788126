from apiflask import APIBlueprint

blueprint = APIBlueprint("coupons", __name__)
