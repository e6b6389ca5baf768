paths:
  /traffic:
    get:
      operationId: listTrafficEvents
      description: >-
        Current and planned events: all of them, those in bbox, or those within 1 km of the car route, in driving
        order. bbox and route exclude each other. A route that cannot be found answers 422 with the field code no_route or
        outside_area; a server without street data answers 503 routing_unavailable.
      security: []
      parameters:
        - { name: bbox, in: query, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
        - name: route
          in: query
          description: fromLat,fromLng,toLat,toLng
          explode: false
          schema: { type: array, minItems: 4, maxItems: 4, items: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TrafficEvent' } }
        default: { $ref: '#/components/responses/Error' }
  /traffic/{id}:
    get:
      operationId: getTrafficEvent
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event. One that has ended answers 404.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/TrafficEvent'
                  - type: object
                    required: [polyline]
                    properties:
                      polyline:
                        type: string
                        nullable: true
                        description: The affected section as an encoded polyline of precision 5.
        default: { $ref: '#/components/responses/Error' }
  /traffic-flow:
    get:
      operationId: listTrafficFlow
      security: []
      parameters:
        - { name: bbox, in: query, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
      responses:
        '200':
          description: The road segments measured in the last 30 minutes.
          content:
            application/json:
              schema:
                type: object
                required: [items, measuredAt]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TrafficFlowSegment' } }
                  measuredAt:
                    type: string
                    format: date-time
                    nullable: true
                    description: The newest measurement anywhere, however old.
        default: { $ref: '#/components/responses/Error' }
  /cameras:
    get:
      operationId: listCameras
      security: []
      parameters:
        - { name: bbox, in: query, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
      responses:
        '200':
          description: All cameras, or those in bbox.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TrafficCamera' } }
        default: { $ref: '#/components/responses/Error' }
schemas:
  TrafficEventType: { type: string, enum: [jam, roadworks, closure, accident, other] }
  TrafficEvent:
    type: object
    required:
      - id
      - type
      - subtype
      - lat
      - lng
      - roadRef
      - description
      - direction
      - directionName
      - delaySeconds
      - start
      - end
      - isPlanned
    properties:
      id: { type: string }
      type: { $ref: '#/components/schemas/TrafficEventType' }
      subtype:
        type: string
        nullable: true
        enum:
          - stationaryTraffic
          - slowTraffic
          - laneClosed
          - narrowLanes
          - contraflow
          - hardShoulderOpen
          - weightRestriction
          - winterClosure
          - diversion
          - speedLimit
          - wrongWayDriver
          - brokenDownVehicle
          - obstruction
          - weather
          - winterEquipment
          - null
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      roadRef: { type: string, description: Empty where the source names no road. }
      description: { type: string, description: The source's text; may be empty. }
      direction:
        type: string
        nullable: true
        enum: [both, north, northEast, east, southEast, south, southWest, west, northWest, null]
      directionName: { type: string, nullable: true, description: The signposted destination. }
      delaySeconds: { type: integer, nullable: true, description: Null for a planned event. }
      start: { $ref: '#/components/schemas/Instant' }
      end: { type: string, format: date-time, nullable: true }
      isPlanned: { type: boolean }
      distanceMeters:
        type: integer
        description: Along the route from its start, or in a straight line from the requested position.
  TrafficFlowSegment:
    type: object
    required: [id, roadRef, level, measuredAt, polyline]
    properties:
      id: { type: string }
      roadRef: { type: string }
      level: { type: string, enum: [free, slow, jammed, closed] }
      measuredAt: { $ref: '#/components/schemas/Instant' }
      polyline: { type: string, description: Encoded polyline of precision 5. }
  TrafficCamera:
    type: object
    required: [id, name, lat, lng, imageUrl, updatedAt]
    properties:
      id: { type: string }
      name: { type: string }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      imageUrl: { type: string, description: An absolute URL or a path on this server. }
      updatedAt: { type: string, format: date-time, nullable: true }
