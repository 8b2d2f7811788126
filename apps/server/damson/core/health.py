from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def check_health() -> None:
    """Check that the server is reachable"""
