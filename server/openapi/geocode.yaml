paths:
  /geocode:
    get:
      operationId: searchLocations
      description: >-
        Finds towns, streets, house numbers, landmarks and stops as the user types. Equally good matches are ordered
        nearest first when both lat and lng are given. Answers 503 no_data before any OSM or GTFS import.
      security: []
      parameters:
        - {
            name: query,
            in: query,
            required: true,
            allowReserved: true,
            schema: { type: string, minLength: 1, maxLength: 100 },
          }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: At most 10 matches, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeocodeResults' }
        default: { $ref: '#/components/responses/Error' }
  /geocode/reverse:
    get:
      operationId: describePosition
      description: Names a position by its house, road or town. On a motorway it names the road.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Lat' }
        - { $ref: '#/components/parameters/Lng' }
      responses:
        '200':
          description: One item, or none where the imported data knows nothing near the position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeocodeResults' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  GeocodeResults:
    type: object
    required: [items]
    properties:
      items:
        type: array
        items: { $ref: '#/components/schemas/GeocodeResult' }
  GeocodeResult:
    type: object
    required: [type, label, name, locality, lat, lng, distanceMeters]
    properties:
      type: { type: string, enum: [town, street, motorway, address, landmark, stop] }
      label: { type: string, description: 'The name with its town, such as "Erdbergstraße 54, Wien".' }
      name: { type: string, description: 'Such as "Erdbergstraße 54" or "A23 Südosttangente".' }
      locality:
        { type: string, nullable: true, description: 'Town and district, such as "Wien, Landstraße".' }
      lat: { $ref: '#/components/schemas/Latitude' }
      lng: { $ref: '#/components/schemas/Longitude' }
      distanceMeters:
        { type: integer, nullable: true, description: 'From lat and lng of the request, if given.' }
