paths:
  /routes:
    get:
      operationId: planRoutes
      description: Public transport is searched for 24 hours from departAt. Answers 503 routing_busy when the queue is full.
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
        - name: modes
          in: query
          description: Default all five.
          explode: false
          schema: { $ref: '#/components/schemas/RouteModes' }
        - name: departAt
          in: query
          description: Default now. Any date in the timetable's range, past ones too.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: The options, earliest arrival first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePlan' }
        default: { $ref: '#/components/responses/Error' }
  /departures:
    get:
      operationId: listDepartures
      security: []
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
        - name: dateTime
          in: query
          description: Default now.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: The stops within 500 m, nearest first, each with at most 15 departures of the next 24 hours.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DepartureBoard' }
        default: { $ref: '#/components/responses/Error' }
  /me/routes:
    get:
      operationId: listSavedRoutes
      responses:
        '200':
          description: The user's saved routes, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SavedRoute' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveRoute
      description: At most 50 per user (409 saved_route_limit). The same ends and modes again return the existing route.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [from, to, modes]
              properties:
                name: { $ref: '#/components/schemas/SavedRouteName' }
                from: { $ref: '#/components/schemas/SavedRouteEnd' }
                to: { $ref: '#/components/schemas/SavedRouteEnd' }
                modes: { $ref: '#/components/schemas/RouteModes' }
      responses:
        '201':
          description: The saved route. Its default name joins the two labels.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedRoute' }
        default: { $ref: '#/components/responses/Error' }
  /me/routes/{id}:
    get:
      operationId: getSavedRoute
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The saved route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedRoute' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: renameSavedRoute
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/SavedRouteName' }
      responses:
        '200':
          description: The renamed route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedRoute' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSavedRoute
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The route is deleted. }
        default: { $ref: '#/components/responses/Error' }
schemas:
  LatLng:
    description: lat,lng
    type: array
    minItems: 2
    maxItems: 2
    items: { $ref: '#/components/schemas/Longitude' }
  RouteMode: { type: string, enum: [car, transit, bike, walk, combined] }
  RouteModes:
    type: array
    minItems: 1
    maxItems: 5
    uniqueItems: true
    items: { $ref: '#/components/schemas/RouteMode' }
  TransitVehicle: { type: string, enum: [bus, tram, metro, rail, ferry, cableway] }
  RoutePlan:
    type: object
    required: [items, unavailableModes]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/RouteOption' } }
      unavailableModes:
        description: Each requested mode that has no item.
        type: array
        items:
          type: object
          required: [mode, reason]
          properties:
            mode: { $ref: '#/components/schemas/RouteMode' }
            reason:
              description: >-
                no_route: the network does not connect the ends. no_data: nothing is imported for this mode or date.
                outside_area: an end is far from any street or stop. too_far: beyond the limit for walking or cycling.
                too_close: no ride saves any walking. too_slow: left out beside better options.
              type: string
              enum: [no_route, no_data, outside_area, too_far, too_close, too_slow]
  RouteOption:
    type: object
    required: [mode, departAt, arriveAt, durationSeconds, distanceMeters, legs]
    properties:
      mode: { $ref: '#/components/schemas/RouteMode' }
      departAt: { $ref: '#/components/schemas/Instant' }
      arriveAt: { $ref: '#/components/schemas/Instant' }
      durationSeconds: { type: integer }
      distanceMeters: { type: integer }
      legs: { type: array, minItems: 1, items: { $ref: '#/components/schemas/RouteLeg' } }
  RouteLeg:
    description: The gap between two legs is time for waiting or parking. Transit legs add the fields from `line` on.
    type: object
    required: [mode, from, to, departAt, arriveAt, durationSeconds, distanceMeters, polyline, isEstimated]
    properties:
      mode: { type: string, enum: [car, bike, walk, transit] }
      from: { $ref: '#/components/schemas/RouteLegEnd' }
      to: { $ref: '#/components/schemas/RouteLegEnd' }
      departAt: { $ref: '#/components/schemas/Instant' }
      arriveAt: { $ref: '#/components/schemas/Instant' }
      durationSeconds: { type: integer }
      distanceMeters: { type: integer }
      polyline:
        {
          type: string,
          nullable: true,
          description: Encoded with six decimal places. Null for an estimated walk.,
        }
      isEstimated: { type: boolean, description: A walk without street data or a ride without a shape. }
      mainRoadName: { type: string, nullable: true }
      garageId: { type: string, description: Where the car of a park-and-ride journey stays. }
      line: { type: string }
      vehicle: { $ref: '#/components/schemas/TransitVehicle' }
      color: { type: string, nullable: true }
      headsign: { type: string }
      intermediateStops:
        type: array
        items:
          type: object
          required: [name, departAt]
          properties:
            name: { type: string }
            departAt: { $ref: '#/components/schemas/Instant' }
  RouteLegEnd:
    type: object
    required: [name, lat, lng, platform]
    properties:
      name: { type: string, nullable: true, description: Null at the start and the destination. }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      platform: { type: string, nullable: true }
  DepartureBoard:
    type: object
    required: [items, hasTimetable]
    properties:
      hasTimetable: { type: boolean, description: False if no imported timetable covers the date. }
      items:
        type: array
        items:
          type: object
          required: [name, lat, lng, distanceMeters, departures]
          properties:
            name: { type: string }
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
            distanceMeters: { type: integer }
            departures: { type: array, items: { $ref: '#/components/schemas/Departure' } }
  Departure:
    type: object
    required: [line, vehicle, color, headsign, platform, arriveAt, departAt]
    properties:
      line: { type: string }
      vehicle: { $ref: '#/components/schemas/TransitVehicle' }
      color: { type: string, nullable: true }
      headsign: { type: string }
      platform: { type: string, nullable: true }
      arriveAt: { $ref: '#/components/schemas/Instant' }
      departAt: { $ref: '#/components/schemas/Instant' }
  SavedRouteName: { type: string, maxLength: 100, pattern: '\S' }
  SavedRouteEnd:
    type: object
    additionalProperties: false
    required: [lat, lng, label]
    properties:
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      label: { type: string, minLength: 1, maxLength: 200 }
  SavedRoute:
    type: object
    required: [id, name, from, to, modes, createdAt]
    properties:
      id: { type: string }
      name: { type: string }
      from: { $ref: '#/components/schemas/SavedRouteEnd' }
      to: { $ref: '#/components/schemas/SavedRouteEnd' }
      modes: { $ref: '#/components/schemas/RouteModes' }
      createdAt: { $ref: '#/components/schemas/Instant' }
