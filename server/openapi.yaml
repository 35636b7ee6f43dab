openapi: 3.0.3
info:
  title: Mac Control Pad API
  version: 1.0.0
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      responses:
        '204':
          description: The database answered.
        '503':
          description: The database is unreachable.
