paths:
  /partners:
    get:
      operationId: listPartnerBranches
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The branches inside bbox, each with its partner's name, category and discount.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PartnerBranch' } }
        default: { $ref: '#/components/responses/Error' }
  /partners/{id}:
    get:
      operationId: getPartnerBranch
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One branch with its hours for the week.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerBranchDetail' }
        default: { $ref: '#/components/responses/Error' }
  /me/partner-alerts:
    get:
      operationId: listPartnerAlerts
      responses:
        '200':
          description: The user's alerts, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PartnerAlert' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPartnerAlert
      description: Updates the alert if the branch already has one. A 21st enabled alert gives 409 partner_alert_limit.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [branchId]
              properties:
                branchId: { $ref: '#/components/schemas/Id' }
                enabled: { type: boolean, description: True if omitted. }
      responses:
        '201':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerAlert' }
        default: { $ref: '#/components/responses/Error' }
  /me/partner-alerts/{id}:
    patch:
      operationId: updatePartnerAlert
      description: Enabling a 21st alert gives 409 partner_alert_limit. lastFiredAt only moves forward, at most to now.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                enabled: { type: boolean }
                lastFiredAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerAlert' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePartnerAlert
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The alert is deleted. }
        default: { $ref: '#/components/responses/Error' }
schemas:
  PartnerBranch:
    type: object
    required: [id, partnerName, category, discountText, address, lat, lng, openingHours]
    properties:
      id: { type: string }
      partnerName: { type: string }
      category:
        type: string
        description: The app translates car, food, shopping, travel, leisure and health, and shows any other text as it is.
      discountText: { type: string }
      address: { type: string, nullable: true }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      openingHours: { type: string, nullable: true, description: OpenStreetMap syntax. }
  NearbyPartnerBranch:
    allOf:
      - $ref: '#/components/schemas/PartnerBranch'
      - type: object
        required: [distanceMeters, openingState]
        properties:
          distanceMeters: { type: integer }
          openingState: { $ref: '#/components/schemas/OpeningState' }
  PartnerBranchDetail:
    allOf:
      - $ref: '#/components/schemas/PartnerBranch'
      - type: object
        required: [partnerBranchCount, hours]
        properties:
          partnerBranchCount: { type: integer, description: All branches of this partner. }
          hours: { $ref: '#/components/schemas/OpeningHours' }
  PartnerAlert:
    type: object
    required: [id, branchId, enabled, lastFiredAt, branch]
    properties:
      id: { type: string }
      branchId: { type: string }
      enabled: { type: boolean }
      lastFiredAt: { type: string, format: date-time, nullable: true }
      branch: { $ref: '#/components/schemas/PartnerBranch' }
