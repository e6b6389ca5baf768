paths:
  /chargers:
    get:
      operationId: listChargers
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The public car chargers in the box.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Charger' } }
        default: { $ref: '#/components/responses/Error' }
  /chargers/{id}:
    get:
      operationId: getCharger
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One charger. An unknown value is null.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChargerDetail' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  Charger:
    type: object
    required: [id, name, operator, lat, lng, connectors, maxKw]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      name: { type: string, nullable: true }
      operator: { type: string, nullable: true }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      connectors:
        {
          type: array,
          items: { type: string },
          description: 'CCS, Type 2, CHAdeMO, Tesla, Type 1, CEE, Schuko, or a name as imported.',
        }
      maxKw: { type: number, nullable: true }
  NearbyCharger:
    allOf:
      - $ref: '#/components/schemas/Charger'
      - type: object
        required: [distanceMeters]
        properties:
          distanceMeters: { type: integer }
  ChargerDetail:
    allOf:
      - $ref: '#/components/schemas/Charger'
      - type: object
        required: [address, pointCount, openingHours, hours]
        properties:
          address: { type: string, nullable: true }
          pointCount: { type: integer, nullable: true }
          openingHours: { type: string, nullable: true }
          hours: { $ref: '#/components/schemas/OpeningHours' }
