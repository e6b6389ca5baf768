paths:
  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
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
schemas:
  Profile:
    type: object
    required: [id, email, displayName, phone, role, isReporter, createdAt, memberNumber, membership]
    properties:
      id: { type: string }
      email: { type: string }
      displayName: { type: string }
      phone: { type: string, nullable: true }
      role: { type: string, enum: [user, staff] }
      isReporter: { type: boolean }
      createdAt: { $ref: '#/components/schemas/Instant' }
      memberNumber: { type: string, nullable: true }
      membership: { $ref: '#/components/schemas/Membership' }
  Membership:
    type: object
    required: [status, validUntil, hasTravelCover]
    properties:
      status: { type: string, enum: [active, expired, none] }
      validUntil: { type: string, format: date, nullable: true }
      hasTravelCover: { type: boolean }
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
