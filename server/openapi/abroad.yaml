paths:
  /abroad:
    get:
      operationId: listAbroadCases
      responses:
        '200':
          description: The user's 50 latest cases, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestHelpAbroad
      description: 403 membership_required or travel_cover_required, 409 case_already_open, 422 with the field code inside_austria.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadRequest' }
      responses:
        '200':
          description: The case that has this key, corrected to the body unless it is closed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        '201':
          description: The new case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /abroad/{id}:
    get:
      operationId: getAbroadCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /abroad/{id}/messages:
    post:
      operationId: sendAbroadMessage
      description: 409 case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadMessageInput' }
      responses:
        '200':
          description: The message that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        '201':
          description: The new message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad:
    get:
      operationId: listStaffAbroadCases
      parameters:
        - { name: scope, in: query, schema: { type: string, enum: [open, ended], default: open } }
      responses:
        '200':
          description: Open and handled cases (injuries first, then oldest first), or the 50 that were closed last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCaseList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad/{id}:
    get:
      operationId: getStaffAbroadCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffAbroadCase
      description: 409 case_changed, case_ended or state_not_forward.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffAbroadUpdate' }
      responses:
        '200':
          description: The updated case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad/{id}/messages:
    post:
      operationId: sendStaffAbroadMessage
      description: 409 case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadMessageInput' }
      responses:
        '200':
          description: The message that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        '201':
          description: The new message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  AbroadSituation: { type: string, enum: [breakdown, accident, illness, theft, other] }
  AbroadState: { type: string, enum: [open, handled, closed] }
  AbroadRequest:
    type: object
    additionalProperties: false
    required: [country, situation, hasInjuries, isDrivable, phone]
    properties:
      country: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2 }
      situation: { $ref: '#/components/schemas/AbroadSituation' }
      hasInjuries: { type: boolean }
      isDrivable: { type: boolean }
      phone: { $ref: '#/components/schemas/CallbackPhone' }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
  AbroadMessageInput:
    type: object
    additionalProperties: false
    required: [text]
    properties:
      text: { type: string, maxLength: 2000, pattern: '\S' }
  StaffAbroadUpdate:
    type: object
    additionalProperties: false
    required: [state]
    properties:
      state: { $ref: '#/components/schemas/AbroadState' }
      expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
  AbroadMessage:
    type: object
    required: [id, caseId, sender, senderName, code, text, idempotencyKey, sentAt]
    properties:
      id: { type: string }
      caseId: { type: string }
      sender: { type: string, enum: [user, agent, system] }
      senderName: { type: string, nullable: true, description: Set for an agent. }
      code:
        type: string
        nullable: true
        description: Set for a system message, which clients translate. One of open, corrected, handled and closed.
      text: { type: string }
      idempotencyKey: { type: string, nullable: true }
      sentAt: { $ref: '#/components/schemas/Instant' }
  AbroadCase:
    type: object
    required:
      [
        id,
        reference,
        userId,
        idempotencyKey,
        country,
        situation,
        hasInjuries,
        isDrivable,
        phone,
        lat,
        lng,
        state,
        messages,
        version,
        createdAt,
        updatedAt,
        endedAt,
      ]
    properties:
      id: { type: string }
      reference: { type: string, description: A short code to read out. }
      userId: { type: string }
      idempotencyKey: { type: string, nullable: true }
      country: { type: string }
      situation: { $ref: '#/components/schemas/AbroadSituation' }
      hasInjuries: { type: boolean }
      isDrivable: { type: boolean }
      phone: { type: string }
      lat: { type: number, nullable: true }
      lng: { type: number, nullable: true }
      state: { $ref: '#/components/schemas/AbroadState' }
      messages: { type: array, items: { $ref: '#/components/schemas/AbroadMessage' } }
      version: { type: integer, description: Increases with every change and every message. }
      createdAt: { $ref: '#/components/schemas/Instant' }
      updatedAt: { $ref: '#/components/schemas/Instant' }
      endedAt:
        { type: string, format: date-time, nullable: true, description: Null until the case is closed. }
  StaffAbroadCase:
    allOf:
      - $ref: '#/components/schemas/AbroadCase'
      - type: object
        required: [member, vehicles, isAwaitingReply, staffActions]
        properties:
          member: { $ref: '#/components/schemas/CaseMember' }
          vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
          isAwaitingReply: { type: boolean, description: No agent has written since the member last did. }
          staffActions:
            type: array
            description: Actions are replied, handled and closed.
            items: { $ref: '#/components/schemas/StaffAction' }
  AbroadCaseList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/AbroadCase' } }
  StaffAbroadCaseList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/StaffAbroadCase' } }
