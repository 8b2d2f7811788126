"""Adjusts the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

# APIFlask names a nested model `Parent.Child`, once for each parent.
NESTED_NAME_PATTERN = re.compile(r"(#/components/schemas/)[^\"]+\.")
APIFLASK_ERROR_NAME_PATTERN = re.compile(r"(#/components/schemas/)(HTTPError|ValidationError)\b")

API_ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "details": {
            "type": "array",
            "items": {
                "type": "object",
                "required": ["field", "message"],
                "properties": {"field": {"type": "string"}, "message": {"type": "string"}},
            },
        },
    },
}
DEFAULT_RESPONSE = {
    "description": "Any other error. 429 and 503 have a Retry-After header.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


def flatten_schema_names(schemas: dict[str, Any]) -> dict[str, Any]:
    flattened: dict[str, Any] = {"ApiError": API_ERROR_SCHEMA}
    for name, schema in schemas.items():
        if name in ("HTTPError", "ValidationError"):
            continue
        short_name = name.rpartition(".")[2]
        if flattened.setdefault(short_name, schema) != schema:
            raise ValueError(f"two different schemas are named {short_name}")
    return flattened


def process_document(document: dict[str, Any] | str) -> dict[str, Any]:
    serialized = NESTED_NAME_PATTERN.sub(r"\1", json.dumps(document))
    processed: dict[str, Any] = json.loads(APIFLASK_ERROR_NAME_PATTERN.sub(r"\1ApiError", serialized))
    components = processed.setdefault("components", {})
    components["schemas"] = flatten_schema_names(components.get("schemas", {}))
    for operations in processed["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = DEFAULT_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            for parameter in operation.get("parameters", ()):
                # APIFlask documents Flask's `uuid` converter as a plain string.
                if parameter["in"] == "path" and parameter["name"].endswith("_id"):
                    parameter["schema"]["format"] = "uuid"
    return processed


def init_openapi(app: APIFlask) -> None:
    app.spec_processor(process_document)
