import re
from pathlib import Path

import schemathesis

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
PLACEHOLDER = re.compile(r"\{(\w+)\}")
ID_FIELD = re.compile(r"\w+Ids?")
# Keyed by method and path, with * for each parameter.
OPERATIONS_BY_ROUTE = {
    PLACEHOLDER.sub("*", result.ok().label): result.ok()
    for result in SCHEMA.get_all_operations()
}


def get_field_names(operation):
    """Return the query parameter and top-level body field names of `operation`."""
    definition = operation.definition.raw
    parameters = definition.get("parameters", [])
    names = {item["name"] for item in parameters if item["in"] == "query"}
    for content in definition.get("requestBody", {}).get("content", {}).values():
        schema_name = content["schema"]["$ref"].split("/")[-1]
        names |= set(
            SCHEMA.raw_schema["components"]["schemas"][schema_name]["properties"]
        )
    return names


def get_input_part(operation):
    """Return the request part with the main input of `operation`, or None."""
    part_names = ("body", "query", "path_parameters")
    return next((name for name in part_names if getattr(operation, name)), None)
