paths:
  /me/vehicles:
    get:
      operationId: listVehicles
      responses:
        '200':
          description: The user's vehicles, oldest entry first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addVehicle
      description: At most 20 per user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewVehicle' }
      responses:
        '201':
          description: The new vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
  /me/vehicles/{id}:
    get:
      operationId: getVehicle
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateVehicle
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleChanges' }
      responses:
        '200':
          description: The changed vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeVehicle
      description: Answers 409 vehicle_in_open_case during an open breakdown case.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The vehicle is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/family-members:
    get:
      operationId: listFamilyMembers
      responses:
        '200':
          description: Oldest entry first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/FamilyMember' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addFamilyMember
      description: At most 20 per user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewFamilyMember' }
      responses:
        '201':
          description: The new family member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyMember' }
        default: { $ref: '#/components/responses/Error' }
  /me/family-members/{id}:
    patch:
      operationId: updateFamilyMember
      description: A new birthDate clears coveredUntil, because cover belongs to one person.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamilyMemberChanges' }
      responses:
        '200':
          description: The changed family member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyMember' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFamilyMember
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The family member is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/products:
    get:
      operationId: listProducts
      responses:
        '200':
          description: The products of the membership, latest end of validity first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        default: { $ref: '#/components/responses/Error' }
  /me/newsletters:
    get:
      operationId: listNewsletters
      responses:
        '200':
          description: Every topic. The id is the topic.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Newsletter' } }
        default: { $ref: '#/components/responses/Error' }
  /me/newsletters/{id}:
    patch:
      operationId: updateNewsletter
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsletterChanges' }
      responses:
        '200':
          description: The changed subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Newsletter' }
        default: { $ref: '#/components/responses/Error' }
schemas:
  VehicleFuelType: { type: string, enum: [diesel, super95, super100, lpg, cng, electric, other] }
  Vehicle:
    type: object
    required: [id, plate, make, model, fuelType, year, inspectionMonth]
    properties:
      id: { type: string }
      plate: { type: string }
      make: { type: string }
      model: { type: string }
      fuelType: { $ref: '#/components/schemas/VehicleFuelType' }
      year: { type: integer, nullable: true }
      inspectionMonth: { type: string, nullable: true, description: YYYY-MM }
  VehicleChanges:
    type: object
    additionalProperties: false
    properties:
      plate: { type: string, maxLength: 12, pattern: '\S' }
      make: { type: string, maxLength: 50, pattern: '\S' }
      model: { type: string, maxLength: 50, pattern: '\S' }
      fuelType: { $ref: '#/components/schemas/VehicleFuelType' }
      year: { type: integer, minimum: 1900, nullable: true, description: At most next year. }
      inspectionMonth: { type: string, pattern: '^20\d\d-(0[1-9]|1[0-2])$', nullable: true }
  NewVehicle:
    allOf:
      - { $ref: '#/components/schemas/VehicleChanges' }
      - { type: object, required: [plate, make, model, fuelType] }
  FamilyMember:
    type: object
    required: [id, firstName, birthDate, coveredUntil]
    properties:
      id: { type: string }
      firstName: { type: string }
      birthDate: { type: string, format: date }
      coveredUntil: { type: string, format: date, nullable: true, description: Set by the club. }
  FamilyMemberChanges:
    type: object
    additionalProperties: false
    properties:
      firstName: { $ref: '#/components/schemas/NameInput' }
      birthDate: { type: string, format: date, description: From 1900 until today in Vienna. }
  NewFamilyMember:
    allOf:
      - { $ref: '#/components/schemas/FamilyMemberChanges' }
      - { type: object, required: [firstName, birthDate] }
  Product:
    type: object
    required: [id, type, name, description, validFrom, validUntil]
    properties:
      id: { type: string }
      type: { type: string }
      name: { type: string }
      description: { type: string, nullable: true }
      validFrom: { type: string, format: date, nullable: true }
      validUntil: { type: string, format: date, nullable: true }
  Newsletter:
    type: object
    required: [id, topic, subscribed]
    properties:
      id: { type: string }
      topic: { type: string, enum: [club, traffic, travel, offers] }
      subscribed: { type: boolean }
  NewsletterChanges:
    type: object
    additionalProperties: false
    required: [subscribed]
    properties:
      subscribed: { type: boolean }
