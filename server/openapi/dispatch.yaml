paths:
  /staff/breakdown:
    get:
      operationId: listStaffBreakdownCases
      parameters:
        - { name: scope, in: query, schema: { type: string, enum: [open, ended], default: open } }
      responses:
        '200':
          description: Open cases (unaccepted ones first, then by longest wait), or the 50 that ended last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openStaffBreakdownCase
      description: Opens a case for a member who phones. Takes vehicleId or vehicle. 409 case_already_open.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownRequest' }
      responses:
        '200':
          description: The open case that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        '201':
          description: The new case, already accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/breakdown/{id}:
    get:
      operationId: getStaffBreakdownCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffBreakdownCase
      description: 409 case_changed, case_ended or state_not_forward.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownUpdate' }
      responses:
        '200':
          description: The updated case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/breakdown/{id}/cancel:
    post:
      operationId: cancelStaffBreakdownCase
      description: 409 case_changed or case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownCancellation' }
      responses:
        '200':
          description: The cancelled case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  ExpectedVersion:
    {
      type: integer,
      minimum: 1,
      description: The version on the sender's screen. Another version gives 409 case_changed.,
    }
  StaffBreakdownRequest:
    type: object
    additionalProperties: false
    required: [memberNumber, category, phone]
    properties:
      memberNumber: { $ref: '#/components/schemas/Id' }
      vehicleId: { $ref: '#/components/schemas/Id' }
      vehicle:
        type: object
        additionalProperties: false
        required: [plate]
        properties:
          plate: { type: string, minLength: 1, maxLength: 12 }
          make: { type: string, maxLength: 50 }
          model: { type: string, maxLength: 50 }
      category: { $ref: '#/components/schemas/BreakdownCategory' }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      locationDescription: { $ref: '#/components/schemas/LocationDescription' }
      phone: { $ref: '#/components/schemas/CallbackPhone' }
      note: { $ref: '#/components/schemas/BreakdownNote' }
  StaffBreakdownUpdate:
    type: object
    additionalProperties: false
    minProperties: 1
    properties:
      state: { $ref: '#/components/schemas/BreakdownState' }
      etaAt: { type: string, format: date-time, nullable: true }
      patrolPosition:
        type: object
        nullable: true
        additionalProperties: false
        required: [lat, lng]
        properties:
          lat: { $ref: '#/components/schemas/Latitude' }
          lng: { $ref: '#/components/schemas/Longitude' }
      expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
  StaffBreakdownCancellation:
    type: object
    additionalProperties: false
    required: [reason]
    properties:
      reason: { type: string, maxLength: 300, pattern: '\S', description: The member sees it. }
      expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
  CaseMember:
    type: object
    required: [memberNumber, displayName, familyMembers]
    properties:
      memberNumber: { type: string, nullable: true }
      displayName: { type: string }
      familyMembers:
        type: array
        items:
          type: object
          required: [firstName, birthDate, coveredUntil]
          properties:
            firstName: { type: string }
            birthDate: { type: string, format: date }
            coveredUntil: { type: string, format: date, nullable: true }
  StaffBreakdownCase:
    allOf:
      - $ref: '#/components/schemas/BreakdownCase'
      - type: object
        required: [member, dispatcherName, corrections, staffActions]
        properties:
          member: { $ref: '#/components/schemas/CaseMember' }
          dispatcherName: { type: string, nullable: true }
          corrections:
            type: array
            description: The member's 50 latest corrections, oldest first. A position reads "lat, lng".
            items:
              type: object
              required: [field, previousValue, value, createdAt]
              properties:
                field: { type: string, enum: [position, locationDescription, phone, note, category, vehicle] }
                previousValue: { type: string, nullable: true }
                value: { type: string, nullable: true }
                createdAt: { $ref: '#/components/schemas/Instant' }
          staffActions:
            type: array
            description: Actions are opened, a state's name, etaChanged (detail is the instant) and patrolMoved.
            items: { $ref: '#/components/schemas/StaffAction' }
  StaffBreakdownCaseList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/StaffBreakdownCase' } }
