paths:
  /traffic-reports:
    get:
      operationId: listOwnTrafficReports
      responses:
        '200':
          description: The user's 200 newest reports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TrafficReport' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTrafficReport
      description: >-
        Allows 20 reports per user and hour. A repeated Idempotency-Key returns the first report,
        and replaces its content while its status is still "sent".
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [type, lat, lng]
              properties:
                type: { $ref: '#/components/schemas/TrafficReportType' }
                lat: { $ref: '#/components/schemas/DecimalDegreesText' }
                lng: { $ref: '#/components/schemas/DecimalDegreesText' }
                text:
                  type: string
                  maxLength: 1000
                  description: >-
                    At most 500 Unicode code points. A line break counts as one, also where the
                    multipart encoder has expanded it to CRLF.
                photo:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP of at most 8 MB and 50 megapixels.
      responses:
        '201':
          description: The stored report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrafficReport' }
        default: { $ref: '#/components/responses/Error' }
  /traffic-reports/{id}/photo:
    get:
      operationId: getTrafficReportPhoto
      description: Available to the report's author and to staff.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo without metadata, at most 1,600 pixels on its longer side.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports:
    get:
      operationId: listStaffTrafficReports
      parameters:
        - name: status
          in: query
          description: '"open" selects sent and received reports.'
          schema: { type: string, enum: [open, sent, received, closed, deleted] }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TrafficReportType' } }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100000, default: 1 } }
        - { name: pageSize, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 25 } }
      responses:
        '200':
          description: One page of reports, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, totalCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/StaffTrafficReport' } }
                  totalCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateTrafficReportStatus
      description: The status moves only forward (409 otherwise). Closing ends the event published from the report.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [received, closed] }
      responses:
        '200':
          description: The changed report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTrafficReport' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrafficReport
      description: Sets the status "deleted", and removes the photo and the event published from the report.
      responses:
        '204': { description: The report is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports/{id}/publish:
    post:
      operationId: publishTrafficReport
      description: Creates a traffic event at the position of an open report, once, and marks the report received.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [type, description, durationMinutes]
              properties:
                type: { $ref: '#/components/schemas/TrafficEventType' }
                roadRef: { type: string, maxLength: 40 }
                description: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
                durationMinutes: { type: integer, minimum: 5, maximum: 43200 }
      responses:
        '200':
          description: The report, with its eventId.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTrafficReport' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  DecimalDegreesText: { type: string, maxLength: 30, pattern: '^-?\d+(\.\d+)?$' }
  TrafficReportType: { type: string, enum: [jam, damage, signage, other] }
  TrafficReport:
    type: object
    required: [id, userId, reference, type, lat, lng, text, photoUri, status, eventId, createdAt]
    properties:
      id: { type: string }
      userId: { type: string }
      reference: { type: string, example: V-4K7QX }
      type: { $ref: '#/components/schemas/TrafficReportType' }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      text: { type: string }
      photoUri:
        { type: string, nullable: true, description: A path on this server. It needs the access token. }
      status: { type: string, enum: [sent, received, closed, deleted] }
      eventId: { type: string, nullable: true, description: The traffic event that staff published from it. }
      createdAt: { $ref: '#/components/schemas/Instant' }
  StaffTrafficReport:
    allOf:
      - $ref: '#/components/schemas/TrafficReport'
      - type: object
        required: [authorName, authorEmail, staffActions]
        properties:
          authorName: { type: string }
          authorEmail: { type: string }
          staffActions:
            description: The actions are received, closed, deleted and published.
            type: array
            items: { $ref: '#/components/schemas/StaffAction' }
