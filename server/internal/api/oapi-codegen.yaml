package: api
output: api.generated.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # A WebSocket handler needs the connection, which the strict interface hides.
  exclude-tags: [websocket]
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
