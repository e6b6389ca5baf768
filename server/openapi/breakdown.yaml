paths:
  /breakdown:
    get:
      operationId: listBreakdownCases
      responses:
        '200':
          description: The user's 50 latest cases, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestBreakdownHelp
      description: 403 membership_required, 409 case_already_open, 422 with the field code outside_austria or location_required.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BreakdownRequest' }
      responses:
        '200':
          description: The case that has this key, corrected to the body unless the patrol has arrived.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        '201':
          description: The new case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /breakdown/{id}:
    get:
      operationId: getBreakdownCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: correctBreakdownCase
      description: 409 case_not_correctable once the patrol has arrived.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BreakdownCorrection' }
      responses:
        '200':
          description: The corrected case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /breakdown/{id}/cancel:
    post:
      operationId: cancelBreakdownCase
      description: 409 case_not_cancellable once the patrol has arrived.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  BreakdownCategory: { type: string, enum: [battery, tyre, engine, lockout, fuel, other] }
  BreakdownState: { type: string, enum: [submitted, accepted, dispatched, arrived, closed, cancelled] }
  CallbackPhone: { type: string, minLength: 1, maxLength: 40 }
  BreakdownNote: { type: string, maxLength: 500 }
  AccuracyMeters: { type: number, minimum: 0, maximum: 1000000 }
  LocationDescription:
    {
      type: string,
      maxLength: 200,
      description: 'Road, direction and kilometre. Required without lat and lng.',
    }
  BreakdownRequest:
    type: object
    additionalProperties: false
    required: [vehicleId, category, phone]
    properties:
      vehicleId: { $ref: '#/components/schemas/Id' }
      category: { $ref: '#/components/schemas/BreakdownCategory' }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      accuracyMeters: { $ref: '#/components/schemas/AccuracyMeters' }
      locationDescription: { $ref: '#/components/schemas/LocationDescription' }
      phone: { $ref: '#/components/schemas/CallbackPhone' }
      note: { $ref: '#/components/schemas/BreakdownNote' }
  BreakdownCorrection:
    type: object
    additionalProperties: false
    minProperties: 1
    properties:
      lat:
        { type: number, nullable: true, minimum: -90, maximum: 90, description: Null removes the position. }
      lng: { type: number, nullable: true, minimum: -180, maximum: 180 }
      accuracyMeters: { $ref: '#/components/schemas/AccuracyMeters' }
      locationDescription: { $ref: '#/components/schemas/LocationDescription' }
      phone: { $ref: '#/components/schemas/CallbackPhone' }
      note: { $ref: '#/components/schemas/BreakdownNote' }
  BreakdownCase:
    type: object
    required:
      [
        id,
        reference,
        userId,
        idempotencyKey,
        vehicleId,
        vehicle,
        category,
        lat,
        lng,
        accuracyMeters,
        address,
        locationDescription,
        phone,
        note,
        state,
        etaAt,
        patrolPosition,
        timeline,
        cancellation,
        version,
        createdAt,
        updatedAt,
        endedAt,
      ]
    properties:
      id: { type: string }
      reference: { type: string, description: A short code to read out. }
      userId: { type: string, nullable: true }
      idempotencyKey: { type: string, nullable: true }
      vehicleId: { type: string, nullable: true }
      vehicle:
        type: object
        required: [plate, make, model, fuelType, year]
        properties:
          plate: { type: string }
          make: { type: string }
          model: { type: string }
          fuelType: { type: string, nullable: true }
          year: { type: integer, nullable: true }
      category: { $ref: '#/components/schemas/BreakdownCategory' }
      lat: { type: number, nullable: true }
      lng: { type: number, nullable: true }
      accuracyMeters: { type: number, nullable: true, description: Null for a pin that was placed by hand. }
      address: { type: string, nullable: true }
      locationDescription: { type: string, nullable: true }
      phone: { type: string }
      note: { type: string }
      state: { $ref: '#/components/schemas/BreakdownState' }
      etaAt: { type: string, format: date-time, nullable: true }
      patrolPosition:
        type: object
        nullable: true
        required: [lat, lng]
        properties:
          lat: { $ref: '#/components/schemas/Latitude' }
          lng: { $ref: '#/components/schemas/Longitude' }
      timeline:
        type: array
        description: The states that the case has reached, in order.
        items:
          type: object
          required: [state, reachedAt]
          properties:
            state: { $ref: '#/components/schemas/BreakdownState' }
            reachedAt: { $ref: '#/components/schemas/Instant' }
      cancellation:
        type: object
        nullable: true
        required: [cancelledBy, reason]
        properties:
          cancelledBy: { type: string, enum: [member, staff] }
          reason: { type: string, nullable: true }
      version: { type: integer, description: Increases with every change. }
      createdAt: { $ref: '#/components/schemas/Instant' }
      updatedAt: { $ref: '#/components/schemas/Instant' }
      endedAt: { type: string, format: date-time, nullable: true, description: Null while the case is open. }
  BreakdownCaseList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/BreakdownCase' } }
