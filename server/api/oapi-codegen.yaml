package: api
output: api.gen.go
generate:
    models: true
    gin-server: true
output-options:
    # No operation refers to the WebSocket message schemas.
    skip-prune: true
    name-normalizer: ToCamelCaseWithInitialisms
compatibility:
    always-prefix-enum-values: true
