"""Writes the OpenAPI document: `python -m handschlag.openapi OUTPUT_PATH`."""

import json
import sys
from pathlib import Path
from typing import Any

from handschlag.main import create_api


def build_openapi_document() -> dict[str, Any]:
    return create_api().openapi()


if __name__ == "__main__":
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    Path(sys.argv[1]).write_text(f"{document}\n", encoding="utf-8")
