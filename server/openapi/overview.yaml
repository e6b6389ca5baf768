paths:
  /overview:
    get:
      operationId: getOverview
      description: Everything near a position in one response. Fields are null or empty where nothing is near.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
        - {
            name: fuel,
            in: query,
            description: Default diesel.,
            schema: { $ref: '#/components/schemas/FuelType' },
          }
      responses:
        '200':
          description: The overview, also when some of its fields failed to load.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Error' }
  /car-route-info:
    get:
      operationId: getCarRouteInfo
      description: >-
        What lies on the car route that /routes returns for the same ends. A route that cannot be found answers 422
        with the field code no_route or outside_area; a server without street data answers 503 routing_unavailable.
      security: []
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            explode: false,
            schema: { $ref: '#/components/schemas/LatLng' },
          }
        - {
            name: to,
            in: query,
            required: true,
            explode: false,
            schema: { $ref: '#/components/schemas/LatLng' },
          }
        - name: departAt
          in: query
          description: Default now.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Instant' }
        - {
            name: fuel,
            in: query,
            description: Default diesel.,
            schema: { $ref: '#/components/schemas/FuelType' },
          }
      responses:
        '200':
          description: Traffic, fuel and parking for the time of the drive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CarRouteInfo' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  Overview:
    type: object
    required: [position, locality, fuelStation, charger, garage, trafficEvents, partners, failedFields]
    properties:
      position:
        type: object
        description: The requested position, so that a stored response tells where it applies.
        required: [lat, lng]
        properties:
          lat: { $ref: '#/components/schemas/Latitude' }
          lng: { $ref: '#/components/schemas/Longitude' }
      locality:
        { type: string, nullable: true, description: 'Town and district, such as "Wien, Landstraße".' }
      fuelStation:
        description: The cheapest station within 10 km that is open and has a fresh price.
        anyOf:
          - $ref: '#/components/schemas/RecommendedFuelStation'
          - { type: object, nullable: true, enum: [null] }
      charger:
        anyOf:
          - $ref: '#/components/schemas/NearbyCharger'
          - { type: object, nullable: true, enum: [null] }
      garage:
        anyOf:
          - $ref: '#/components/schemas/NearbyGarage'
          - { type: object, nullable: true, enum: [null] }
      trafficEvents:
        type: array
        description: The nearest three started events within 25 km.
        items: { $ref: '#/components/schemas/TrafficEvent' }
      partners:
        type: array
        description: The nearest two within 10 km.
        items: { $ref: '#/components/schemas/NearbyPartnerBranch' }
      failedFields:
        type: array
        description: The fields that are null or empty because of a server fault.
        items: { type: string, enum: [locality, fuelStation, charger, garage, trafficEvents, partners] }
  CarRouteInfo:
    type: object
    required: [trafficEvents, delaySeconds, fuelStations, parking]
    properties:
      trafficEvents:
        type: array
        description: Events within 1 km of the route that are in effect during the drive, in driving order.
        items: { $ref: '#/components/schemas/TrafficEvent' }
      delaySeconds:
        type: number
        description: >-
          The sum of the reported delays on the route's own road and direction, which `parking` adds to the arrival time.
          It is 0 for a departure more than an hour ahead.
      fuelStations:
        type: array
        description: The cheapest three within 1 km of the route that have a fresh price and are open when the car passes.
        items:
          allOf:
            - $ref: '#/components/schemas/RankedFuelStation'
            - type: object
              required: [alongMeters]
              properties:
                alongMeters: { type: integer, description: Along the route from its start. }
      parking: { $ref: '#/components/schemas/ParkingAnswer' }
