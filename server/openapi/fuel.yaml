paths:
  /fuel:
    get:
      operationId: listFuelStations
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
        - name: fuel
          in: query
          description: Limits `prices` to this fuel. Stations without a price for it are still listed.
          schema: { $ref: '#/components/schemas/FuelType' }
      responses:
        '200':
          description: Every station in the box.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/FuelStation' } }
        default: { $ref: '#/components/responses/Error' }
  /fuel/cheapest:
    get:
      operationId: listCheapestFuelStations
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - { name: fuel, in: query, required: true, schema: { $ref: '#/components/schemas/FuelType' } }
      responses:
        '200':
          description: The stations with a price within 10 km, by price and then distance.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    maxItems: 10
                    items: { $ref: '#/components/schemas/RankedFuelStation' }
        default: { $ref: '#/components/responses/Error' }
  /fuel/{id}:
    get:
      operationId: getFuelStation
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The station with its hours and price history.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FuelStationDetail' }
        default: { $ref: '#/components/responses/Error' }
  /fuel/{id}/detour:
    get:
      operationId: getFuelDetour
      description: Compares a fill at this station with one at the open station nearest to the position.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - { name: fuel, in: query, required: true, schema: { $ref: '#/components/schemas/FuelType' } }
        - name: litresPerFill
          in: query
          description: Kilograms for CNG.
          schema: { type: number, minimum: 1, maximum: 500, default: 45 }
        - name: litresPer100Km
          in: query
          description: Kilograms for CNG.
          schema: { type: number, minimum: 0.1, maximum: 100, default: 6.5 }
      responses:
        '200':
          description: The drive to the station and the comparison.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FuelDetour' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  FuelType: { type: string, enum: [diesel, super95, super100, lpg, cng] }
  FuelPrice:
    type: object
    description: Per litre, or per kilogram for CNG. A price older than 7 days is not returned.
    required: [fuelType, priceEur, source, reportedAt]
    properties:
      fuelType: { $ref: '#/components/schemas/FuelType' }
      priceEur: { type: number }
      source: { type: string, enum: [official, user] }
      reportedAt: { $ref: '#/components/schemas/Instant' }
  FuelPriceHistory:
    description: The price changes of the last 7 days, oldest first. The first entry may be older; it was in effect at the start.
    type: array
    items:
      type: object
      required: [priceEur, reportedAt]
      properties:
        priceEur: { type: number }
        reportedAt: { $ref: '#/components/schemas/Instant' }
  FuelStationIdentity:
    type: object
    required: [id, name, brand, lat, lng]
    properties:
      id: { type: string }
      name: { type: string }
      brand: { type: string, nullable: true }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
  FuelStation:
    allOf:
      - $ref: '#/components/schemas/FuelStationIdentity'
      - type: object
        required: [openingHours, prices]
        properties:
          openingHours: { type: string, nullable: true, description: OpenStreetMap syntax. }
          prices: { type: array, items: { $ref: '#/components/schemas/FuelPrice' } }
  FuelStationSummary:
    allOf:
      - $ref: '#/components/schemas/FuelStation'
      - $ref: '#/components/schemas/OpeningState'
      - type: object
        required: [address]
        properties:
          address: { type: string, nullable: true }
  FuelStationDetail:
    allOf:
      - $ref: '#/components/schemas/FuelStationSummary'
      - type: object
        required: [hours, priceHistories]
        properties:
          hours: { $ref: '#/components/schemas/OpeningHours' }
          priceHistories:
            description: By fuel type, for each fuel in `prices`.
            type: object
            additionalProperties: { $ref: '#/components/schemas/FuelPriceHistory' }
  RankedFuelStation:
    allOf:
      - $ref: '#/components/schemas/FuelStationIdentity'
      - $ref: '#/components/schemas/OpeningState'
      - type: object
        required: [address, distanceMeters, price]
        properties:
          address: { type: string, nullable: true }
          distanceMeters: { type: integer, description: In a straight line from the position or the route. }
          price: { $ref: '#/components/schemas/FuelPrice' }
  RecommendedFuelStation:
    allOf:
      - $ref: '#/components/schemas/RankedFuelStation'
      - type: object
        required: [differenceToAverageEur, priceHistory]
        properties:
          differenceToAverageEur: { type: number, description: Negative below the average within 10 km. }
          priceHistory: { $ref: '#/components/schemas/FuelPriceHistory' }
  FuelDetour:
    type: object
    required: [isNearestOpen, drive, comparison]
    properties:
      isNearestOpen: { type: boolean, description: Among the stations with a fresh price for the fuel. }
      drive:
        description: Null when the street data gives no car route.
        type: object
        nullable: true
        required: [distanceMeters, durationSeconds, arriveAt, isOpenOnArrival]
        properties:
          distanceMeters: { type: integer }
          durationSeconds: { type: integer }
          arriveAt: { $ref: '#/components/schemas/Instant' }
          isOpenOnArrival: { type: boolean, nullable: true, description: Null when the hours are unknown. }
      comparison:
        description: Null without a drive, a price, or another open station that is nearer and within 10 km.
        type: object
        nullable: true
        required: [nearestStation, extraDistanceMeters, priceSavingEur, detourCostEur, netSavingEur]
        properties:
          nearestStation: { $ref: '#/components/schemas/RankedFuelStation' }
          extraDistanceMeters: { type: integer, description: There and back. }
          priceSavingEur: { type: number }
          detourCostEur: { type: number }
          netSavingEur: { type: number, description: Negative when the detour costs more than it saves. }
