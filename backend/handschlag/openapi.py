"""Writes the OpenAPI document: `python -m handschlag.openapi OUTPUT_PATH`."""

import json
import sys
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from handschlag.main import create_api
from handschlag.schemas.contracts.events import SOCKET_SCHEMAS


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the socket payloads as schemas that no route refers to."""
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(schema, "validation") for schema in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    Path(sys.argv[1]).write_text(f"{document}\n", encoding="utf-8")
