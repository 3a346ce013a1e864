"""Prints the OpenAPI document. `npm run generate:api` writes it to openapi.json."""

import json

from ippuku.app import create_http_app
from ippuku.core.openapi import build_openapi_document

print(json.dumps(build_openapi_document(create_http_app()), indent=2))
