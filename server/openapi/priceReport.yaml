paths:
  /me/reporter:
    put:
      operationId: registerReporter
      description: Answers 403 `reporter_rights_withdrawn` after staff have withdrawn the user's rights.
      responses:
        '200':
          description: The user is a price reporter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterReporter
      responses:
        '200':
          description: The user is no longer a price reporter. Their reports stay.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /price-reports:
    get:
      operationId: listOwnPriceReports
      responses:
        '200':
          description: The user's newest 200 reports, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PriceReport' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPriceReport
      description: For reporters. Allows one report per user, station and fuel in 30 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [stationId, fuelType, priceEur]
              properties:
                stationId: { $ref: '#/components/schemas/Id' }
                fuelType: { $ref: '#/components/schemas/ReportableFuelType' }
                priceEur: { type: number, minimum: 0.5, maximum: 3.5, description: At most 3 decimals. }
      responses:
        '201':
          description: The report, pending until `publishAt`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceReport' }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports:
    get:
      operationId: listPriceReportQueue
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PriceReportStatus' } }
        - { name: fuel, in: query, schema: { $ref: '#/components/schemas/ReportableFuelType' } }
        - { name: isOutlier, in: query, schema: { type: boolean } }
        - name: query
          in: query
          description: Part of the station's name or address, or of the reporter's name or e-mail address.
          allowReserved: true
          schema: { type: string, maxLength: 100 }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100000, default: 1 } }
        - { name: pageSize, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 25 } }
      responses:
        '200':
          description: Outliers that are not deleted come first, largest deviation first; then the rest, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, totalCount, page, pageSize]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/StaffPriceReport' } }
                  totalCount: { type: integer }
                  page: { type: integer }
                  pageSize: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports/{id}:
    delete:
      operationId: deletePriceReport
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: 'The report has left the map, the ranking and the chart.' }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports/{id}/publish:
    post:
      operationId: publishPriceReport
      description: Answers 409 `report_deleted` for a deleted report.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The published report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPriceReport' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  ReportableFuelType: { type: string, enum: [super100, lpg, cng] }
  PriceReportStatus: { type: string, enum: [pending, published, deleted] }
  PriceReport:
    type: object
    required:
      [id, userId, stationId, stationName, stationAddress, fuelType, priceEur, status, createdAt, publishAt]
    properties:
      id: { type: string }
      userId: { type: string }
      stationId: { type: string }
      stationName: { type: string }
      stationAddress: { type: string, nullable: true }
      fuelType: { $ref: '#/components/schemas/ReportableFuelType' }
      priceEur: { type: number }
      status: { $ref: '#/components/schemas/PriceReportStatus' }
      createdAt: { $ref: '#/components/schemas/Instant' }
      publishAt: { $ref: '#/components/schemas/Instant' }
  StaffPriceReport:
    allOf:
      - $ref: '#/components/schemas/PriceReport'
      - type: object
        required: [reporterName, reporterEmail, localMedianEur, deviationPercent, isOutlier, staffActions]
        properties:
          reporterName: { type: string }
          reporterEmail: { type: string }
          localMedianEur:
            type: number
            nullable: true
            description: Of the other stations within 25 km when the report came in. Null if none had a price.
          deviationPercent: { type: number, nullable: true, description: Negative below the median. }
          isOutlier: { type: boolean, description: More than 15 % from the median. }
          staffActions:
            description: The actions are `publish` and `delete`.
            type: array
            items: { $ref: '#/components/schemas/StaffAction' }
