openapi: 3.0.3
info:
  title: Wegwart API
  version: 0.1.0
  description: Instants are ISO 8601 in UTC. A JSON body is at most 64 KB and an upload at most 8 MB.
security:
  - accessToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The server and its database respond.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
  /reachability:
    head:
      operationId: checkReachability
      security: []
      responses:
        '204': { description: The connectivity probe of the app reached this server. }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getRemoteConfig
      security: []
      responses:
        '200':
          description: The club's contact details. An unset value is null.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteConfig' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      description: Allows 10 failures per e-mail address and client address in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { type: string, minLength: 1, maxLength: 254 }
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      description: The refresh token stays valid until its successor is used.
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng: { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    Bbox:
      { name: bbox, in: query, required: true, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key creates nothing new.
      schema: { type: string, minLength: 1, maxLength: 100 }
  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [refreshToken]
            properties:
              refreshToken: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Error:
      description: 401 no valid token, 403 gated feature, 404 unknown or another user's, 409 state conflict, 413 size, 422 invalid input, 429 rate, 503 unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Tokens:
      description: An access token for 15 minutes and a refresh token for a year.
      content:
        application/json:
          schema:
            type: object
            required: [accessToken, refreshToken]
            properties:
              accessToken: { type: string }
              refreshToken: { type: string }
  schemas:
    Id: { type: string, minLength: 1, maxLength: 200 }
    Instant: { type: string, format: date-time }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Bbox:
      description: west,south,east,north
      type: array
      minItems: 4
      maxItems: 4
      items: { $ref: '#/components/schemas/Longitude' }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          type: object
          additionalProperties:
            type: object
            required: [code, message]
            properties:
              code: { type: string }
              message: { type: string }
    RemoteConfig:
      type: object
      required: [supportEmail, breakdownPhone, abroadPhone, memberServicePhone, privacyUrl]
      properties:
        supportEmail: { type: string, nullable: true }
        breakdownPhone: { type: string, nullable: true }
        abroadPhone: { type: string, nullable: true }
        memberServicePhone: { type: string, nullable: true }
        privacyUrl: { type: string, nullable: true }
    StaffAction:
      type: object
      required: [staffName, action, detail, createdAt]
      properties:
        staffName: { type: string }
        action: { type: string }
        detail: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
