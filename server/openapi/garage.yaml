paths:
  /garages:
    get:
      operationId: listGarages
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The garages in the box. An unknown value is null.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Garage' } }
        default: { $ref: '#/components/responses/Error' }
  /garages/{id}:
    get:
      operationId: getGarage
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One garage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GarageDetail' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  Garage:
    type: object
    required:
      [id, name, operator, address, lat, lng, priceText, openingHours, spaces, memberBenefit, isParkAndRide]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      name: { type: string, nullable: true }
      operator: { type: string, nullable: true }
      address: { type: string, nullable: true }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      priceText: { type: string, nullable: true }
      openingHours: { type: string, nullable: true }
      spaces: { type: integer, nullable: true }
      memberBenefit: { type: string, nullable: true }
      isParkAndRide: { type: boolean }
  NearbyGarage:
    allOf:
      - $ref: '#/components/schemas/Garage'
      - type: object
        required: [distanceMeters, openingState]
        properties:
          distanceMeters: { type: integer }
          openingState: { $ref: '#/components/schemas/OpeningState' }
  GarageDetail:
    allOf:
      - $ref: '#/components/schemas/Garage'
      - type: object
        required: [hours]
        properties:
          hours: { $ref: '#/components/schemas/OpeningHours' }
