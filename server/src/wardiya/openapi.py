"""Write the OpenAPI file, socket payloads included: `python -m wardiya.openapi PATH`."""

import json
import sys
from pathlib import Path
from typing import Any

from pydantic import create_model
from pydantic.json_schema import JsonSchemaMode

from wardiya.core.realtime import ClientEvent, ServerEvent
from wardiya.main import create_api


def _build_event_schemas(
    base_model: type[ServerEvent] | type[ClientEvent], mode: JsonSchemaMode
) -> dict[str, Any]:
    """Return the payload schemas and one schema that maps event names to them."""
    fields: dict[str, Any] = {
        model.event_name: (model, ...) for model in base_model.__subclasses__()
    }
    name = f"{base_model.__name__}s"
    events_model = create_model(name, **fields)
    schema = events_model.model_json_schema(mode=mode, ref_template="#/components/schemas/{model}")
    return {**schema.pop("$defs", {}), name: schema}


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    document["components"]["schemas"] = {
        **_build_event_schemas(ServerEvent, "serialization"),
        **_build_event_schemas(ClientEvent, "validation"),
        **document["components"]["schemas"],
    }
    return document


if __name__ == "__main__":
    text = json.dumps(build_openapi_document(), indent=2, sort_keys=True, ensure_ascii=False)
    Path(sys.argv[1]).write_text(text + "\n", encoding="utf-8")
