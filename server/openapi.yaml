openapi: 3.0.3
info:
  title: Mac Control Pad API
  version: 1.0.0
  description: >-
    Sign-in, the Pro entitlement, device slots and weather. No operation takes a
    layout, a macro or a key, and a body with an undeclared property is refused.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      responses:
        '204':
          description: The database answered.
        '503': { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestCode
      summary: E-mail a 6-digit sign-in code, which replaces any earlier one.
      description: The reply is the same whether or not the address has an account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: The mail server accepted the message.
        '400': { $ref: '#/components/responses/Failure' }
        '413': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session on one device.
      description: A code works once, for 10 minutes and for 5 attempts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The session, which replaces the device's earlier one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/Failure' }
        '401': { $ref: '#/components/responses/Failure' }
        '413': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }

  /entitlement/verify:
    post:
      operationId: verifyEntitlement
      summary: Bind a receipt, if there is one, and give the device a slot if the account has Pro.
      description: >-
        A third device gets 409 with the slots. Its receipt is bound all the same.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntitlementRequest' }
      responses:
        '200':
          description: The entitlement of the session's device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        '400': { $ref: '#/components/responses/Failure' }
        '401': { $ref: '#/components/responses/Failure' }
        '403': { $ref: '#/components/responses/Failure' }
        '409': { $ref: '#/components/responses/Failure' }
        '413': { $ref: '#/components/responses/Failure' }
        '422': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }

  /devices/release:
    post:
      operationId: releaseDevice
      summary: Free a device's slot and end its session.
      description: >-
        A device signs out by releasing itself. Releasing a device that the
        account does not have changes nothing.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReleaseRequest' }
      responses:
        '200':
          description: The slots that remain in use.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        '400': { $ref: '#/components/responses/Failure' }
        '401': { $ref: '#/components/responses/Failure' }
        '413': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }

  /devices/events:
    get:
      operationId: watchSlots
      summary: Open a WebSocket that reports changes to the account's slots.
      description: >-
        The client offers two subprotocols, `session` and its session token,
        because the WebSocket API cannot set headers. The server sends the text
        message `{"type":"slotsChanged"}` after each change to the account's
        slots or purchases, and closes the socket when the session ends.
      tags: [websocket]
      responses:
        '101':
          description: The connection is a WebSocket.
        '400': { $ref: '#/components/responses/Failure' }
        '401': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account, its devices and its sessions.
      description: Its purchase can then be restored to any address.
      security: [{ session: [] }]
      responses:
        '204':
          description: The account is deleted.
        '401': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }

  /weather:
    get:
      operationId: getWeather
      summary: Get the weather at `lat` and `lon`, or in `city`.
      description: >-
        While the source is down, the reply is the last value, with its original
        `fetchedAt`.
      parameters:
        - name: lat
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: city
          in: query
          description: A name, optionally with a region or country after a comma.
          schema: { type: string, maxLength: 100 }
        - name: language
          in: query
          description: The language of `city` and of the location's name.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The current weather and a forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Weather' }
        '400': { $ref: '#/components/responses/Failure' }
        '404': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Failure:
      description: The request failed for the reason in `code`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Email:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 320
    DeviceId:
      type: string
      minLength: 1
      maxLength: 128
      pattern: '^[A-Za-z0-9._-]+$'
    Language:
      type: string
      description: A BCP 47 tag. The default is English.
      maxLength: 64

    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, code, deviceId, deviceName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          type: string
          description: Six digits. Spaces and hyphens are ignored.
          maxLength: 32
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { type: string, maxLength: 256 }
    Session:
      type: object
      required: [token, email]
      properties:
        token: { type: string }
        email: { type: string, description: The normalized address. }

    EntitlementRequest:
      type: object
      additionalProperties: false
      required: [email, deviceId]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        purchaseReceipt:
          type: string
          nullable: true
          description: '`appStore:<signed transaction>` or `googlePlay:<purchase token>`.'
          maxLength: 16384
    Entitlement:
      type: object
      required: [pro, slots, lastVerified]
      properties:
        pro: { type: boolean }
        purchaseId: { type: string, description: Present when `pro` is true. }
        slots: { $ref: '#/components/schemas/Slots' }
        lastVerified: { type: string, format: date-time }
    ReleaseRequest:
      type: object
      additionalProperties: false
      required: [deviceId]
      properties:
        deviceId: { $ref: '#/components/schemas/DeviceId' }
    SlotList:
      type: object
      required: [slots]
      properties:
        slots: { $ref: '#/components/schemas/Slots' }
    Slots:
      type: array
      maxItems: 2
      items: { $ref: '#/components/schemas/Slot' }
    Slot:
      type: object
      required: [deviceId, name, lastSeen]
      properties:
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        name: { type: string }
        lastSeen: { type: string, format: date-time }

    Weather:
      type: object
      required: [temp, code, isDay, fetchedAt, forecast, location]
      properties:
        temp: { type: number, format: double, description: Degrees Celsius. }
        code: { type: integer, description: A WMO weather code. }
        isDay: { type: boolean }
        fetchedAt: { type: string, format: date-time }
        forecast:
          type: array
          description: Up to 5 days, from the location's day at `fetchedAt`.
          items: { $ref: '#/components/schemas/ForecastDay' }
        location: { $ref: '#/components/schemas/Location' }
        attribution: { $ref: '#/components/schemas/Attribution' }
    Attribution:
      type: object
      description: A credit to the source, to show beside the data.
      x-go-type-skip-optional-pointer: false
      required: [text, url]
      properties:
        text: { type: string }
        url: { type: string }
    ForecastDay:
      type: object
      required: [date, code, tempMin, tempMax]
      properties:
        date: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
        code: { type: integer }
        tempMin: { type: number, format: double }
        tempMax: { type: number, format: double }
    Location:
      type: object
      required: [lat, lon, timeZone]
      properties:
        name: { type: string, description: Absent in a reply to coordinates. }
        country: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        timeZone: { type: string, description: An IANA time zone. }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        slots: { $ref: '#/components/schemas/Slots' }
        retryAfterSeconds: { type: integer }
    ErrorCode:
      type: string
      enum:
        - invalidRequest # 400
        - invalidEmail # 400
        - wrongCode # 401
        - codeExpired # 401: also a used code, and one that has no attempts left
        - sessionEnded # 401
        - sessionMismatch # 403: email or deviceId is not the session's
        - purchaseBound # 403: the purchase belongs to another address
        - notFound # 404
        - cityNotFound # 404
        - deviceLimit # 409, with slots
        - bodyTooLarge # 413
        - receiptInvalid # 422
        - purchaseRefunded # 422
        - purchasePending # 422: send the receipt again later
        - rateLimited # 429, with retryAfterSeconds
        - internal # 500
        - databaseUnavailable # 503
        - mailUnavailable # 503
        - storeUnavailable # 503: send the receipt again later
        - weatherUnavailable # 503
