paths:
  /me/favourites:
    get:
      operationId: listFavourites
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addFavourite
      description: At most 200 per user. Adding a target twice returns the first entry.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FavouriteTarget' }
      responses:
        '201':
          description: The favourite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Favourite' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: syncFavourites
      description: Applies the changes that a device made offline or as a guest. Repeating it changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FavouriteChanges' }
      responses:
        '200':
          description: All favourites after the changes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        default: { $ref: '#/components/responses/Error' }
  /me/favourites/{id}:
    delete:
      operationId: removeFavourite
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The favourite is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /favourites/summaries:
    post:
      operationId: listFavouriteSummaries
      description: Reads only; a POST keeps the list out of the URL. Saved routes come from /me/routes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [targets]
              properties:
                targets: { $ref: '#/components/schemas/FavouriteTargets' }
      responses:
        '200':
          description: The targets that exist, in the order of the request.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/FavouriteSummary' } }
        default: { $ref: '#/components/responses/Error' }
schemas:
  FavouriteSummary:
    description: Has the one property that targetType names.
    type: object
    required: [targetType, targetId]
    properties:
      targetType: { $ref: '#/components/schemas/FavouriteTargetType' }
      targetId: { type: string }
      station: { $ref: '#/components/schemas/FuelStationSummary' }
      garage: { $ref: '#/components/schemas/Garage' }
      charger: { $ref: '#/components/schemas/Charger' }
      partner: { $ref: '#/components/schemas/PartnerBranch' }
  FavouriteTargetType: { type: string, enum: [station, garage, partner, route, charger] }
  FavouriteTarget:
    type: object
    additionalProperties: false
    required: [targetType, targetId]
    properties:
      targetType: { $ref: '#/components/schemas/FavouriteTargetType' }
      targetId: { $ref: '#/components/schemas/Id' }
  FavouriteTargets: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/FavouriteTarget' } }
  FavouriteChanges:
    type: object
    additionalProperties: false
    required: [added, removed]
    properties:
      added: { $ref: '#/components/schemas/FavouriteTargets' }
      removed: { $ref: '#/components/schemas/FavouriteTargets' }
  Favourite:
    type: object
    required: [id, targetType, targetId, createdAt]
    properties:
      id: { type: string }
      targetType: { $ref: '#/components/schemas/FavouriteTargetType' }
      targetId: { type: string }
      createdAt: { $ref: '#/components/schemas/Instant' }
