paths:
  /zones:
    get:
      operationId: listZones
      security: []
      parameters:
        - { name: city, in: query, schema: { type: string, maxLength: 100 } }
        - { name: bbox, in: query, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
        - name: detail
          in: query
          description: >-
            overview simplifies areas of 2 ha or more to about 10 m and leaves out all other shapes. full lists every
            zone, and simplifies those areas only in a box that is wider than 0.2 degrees.
          schema: { type: string, enum: [full, overview], default: full }
      responses:
        '200':
          description: The zones of a city or of a box. Exactly one of the two is required.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        default: { $ref: '#/components/responses/Error' }
  /zones/{id}:
    get:
      operationId: getZone
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One zone with the hours of its restrictions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ZoneDetail' }
        default: { $ref: '#/components/responses/Error' }
  /zone-cities:
    get:
      operationId: listZoneCities
      security: []
      responses:
        '200':
          description: The cities that have zone data.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ZoneCity' } }
        default: { $ref: '#/components/responses/Error' }
  /parking:
    get:
      operationId: getParkingAnswer
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - {
            name: dateTime,
            in: query,
            description: Defaults to now.,
            schema: { $ref: '#/components/schemas/Instant' },
          }
        - name: accuracyMeters
          in: query
          description: The strictest rule within this distance, capped at 250 m, is returned.
          schema: { type: number, minimum: 0 }
      responses:
        '200':
          description: The rule for a car that arrives at the position and time.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParkingAnswer' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  ZoneSummary:
    type: object
    required:
      [
        id,
        city,
        name,
        lat,
        lng,
        maxMinutes,
        paidHours,
        timeLimitHours,
        tariffText,
        residentsOnly,
        spaces,
        areaSquareMeters,
      ]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      city: { type: string }
      name: { type: string, nullable: true }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      maxMinutes: { type: integer, nullable: true }
      paidHours: { type: string, nullable: true }
      timeLimitHours: { type: string, nullable: true }
      tariffText: { type: string, nullable: true }
      residentsOnly: { type: boolean }
      spaces: { type: integer, nullable: true }
      areaSquareMeters: { type: integer, description: 0 for a line. }
  Zone:
    allOf:
      - $ref: '#/components/schemas/ZoneSummary'
      - type: object
        required: [polygon]
        properties:
          polygon:
            type: object
            required: [type, coordinates]
            properties:
              type: { type: string, enum: [Polygon, MultiPolygon, LineString, MultiLineString] }
              coordinates: { type: array, items: {} }
  ZoneDetail:
    allOf:
      - $ref: '#/components/schemas/Zone'
      - type: object
        required: [schedules]
        properties:
          schedules:
            type: object
            required: [paid, timeLimit, residents]
            properties:
              paid:
                anyOf:
                  - $ref: '#/components/schemas/OpeningHours'
                  - { type: object, nullable: true, enum: [null] }
              timeLimit:
                anyOf:
                  - $ref: '#/components/schemas/OpeningHours'
                  - { type: object, nullable: true, enum: [null] }
              residents:
                anyOf:
                  - $ref: '#/components/schemas/OpeningHours'
                  - { type: object, nullable: true, enum: [null] }
  ZoneCity:
    type: object
    required: [name, zoneCount, lat, lng, bounds]
    properties:
      name: { type: string }
      zoneCount: { type: integer }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      bounds:
        type: object
        required: [west, south, east, north]
        properties:
          west: { $ref: '#/components/schemas/Longitude' }
          south: { $ref: '#/components/schemas/Latitude' }
          east: { $ref: '#/components/schemas/Longitude' }
          north: { $ref: '#/components/schemas/Latitude' }
  ParkingRule:
    type: object
    required:
      [
        zone,
        status,
        isPaid,
        isTimeLimited,
        maxMinutes,
        nextChangeAt,
        statusUntil,
        leaveBy,
        nextRestriction,
        isNearBoundary,
      ]
    properties:
      zone:
        anyOf:
          - $ref: '#/components/schemas/ZoneSummary'
          - { type: object, nullable: true, enum: [null] }
      status:
        {
          type: string,
          nullable: true,
          enum: [free, disc, fee, residentsOnly, unknown, null],
          description: 'Null, like every other field, where there is no zone data.',
        }
      isPaid: { type: boolean, nullable: true }
      isTimeLimited: { type: boolean, nullable: true }
      maxMinutes: { type: integer, nullable: true }
      nextChangeAt:
        { type: string, format: date-time, nullable: true, description: When this answer stops being valid. }
      statusUntil: { type: string, format: date-time, nullable: true, description: When the status changes. }
      leaveBy:
        { type: string, format: date-time, nullable: true, description: When the maximum stay runs out. }
      nextRestriction:
        type: object
        nullable: true
        required: [status, startsAt]
        properties:
          status: { type: string, enum: [disc, fee, residentsOnly, unknown] }
          startsAt: { $ref: '#/components/schemas/Instant' }
      isNearBoundary:
        { type: boolean, nullable: true, description: A laxer rule is possible within accuracyMeters. }
  ParkingAnswer:
    allOf:
      - $ref: '#/components/schemas/ParkingRule'
      - type: object
        required: [dateTime, residentsBays, nearestGarage]
        properties:
          dateTime: { $ref: '#/components/schemas/Instant' }
          residentsBays:
            description: At most three within 100 m.
            type: array
            items:
              type: object
              required: [id, name, distanceMeters]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                name: { type: string, nullable: true }
                distanceMeters: { type: integer }
          nearestGarage:
            anyOf:
              - $ref: '#/components/schemas/NearbyGarage'
              - { type: object, nullable: true, enum: [null] }
