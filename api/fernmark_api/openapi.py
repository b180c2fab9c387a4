"""`python -m fernmark_api.openapi` writes openapi.json, the source of the app's API types."""

import json
from pathlib import Path
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from fernmark_api.backup.schemas import SnapshotDocument
from fernmark_api.events.schemas import Event, SocketCredentials
from fernmark_api.main import create_router

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"
# FastAPI does not discover the schemas of WebSocket messages or of a streamed body.
UNDISCOVERED_SCHEMAS = (Event, SocketCredentials, SnapshotDocument)


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Fernmark API", version="1.0.0")
    app.include_router(create_router())
    document = app.openapi()
    _, definitions = models_json_schema(
        [(schema, "validation") for schema in UNDISCOVERED_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(definitions["$defs"])
    return document


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
