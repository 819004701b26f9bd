"""drf-spectacular hooks for the parts of the contract that it cannot derive from the views."""

from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.plumbing import ResolvedComponent

from scans.choices import ScanStage

Schema = dict[str, Any]


def add_scan_event_component(result: Schema, generator: SchemaGenerator, **_: object) -> Schema:
    name = "ScanEvent"
    schema = {
        "type": "object",
        "description": "A message of the WebSocket at `/v1/scans/{id}/events`.",
        "properties": {"stage": {"type": "string", "enum": [stage.value for stage in ScanStage]}},
        "required": ["stage"],
    }
    # The enum hook reads `result` and then rebuilds its components from the registry.
    result["components"]["schemas"][name] = schema
    generator.registry.register(ResolvedComponent(name, ResolvedComponent.SCHEMA, schema, name))
    return result


def forbid_unknown_request_fields(result: Schema, **_: object) -> Schema:
    result["components"]["schemas"]["ScanRequest"]["additionalProperties"] = False
    return result
