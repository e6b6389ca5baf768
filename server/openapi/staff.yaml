paths:
  /staff/members:
    get:
      operationId: searchMembers
      description: Matches a name, the start of a member number, e-mail address or plate, or a whole phone number.
      parameters:
        - {
            name: query,
            in: query,
            required: true,
            allowReserved: true,
            schema: { type: string, minLength: 2, maxLength: 100 },
          }
      responses:
        '200':
          description: At most 50 members and accounts without a membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/members/{id}:
    get:
      operationId: getMember
      description: id is a member number or a user ID.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMembership
      description: An account without a membership needs an unused memberNumber. A new email moves the record to the account with that address.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipChanges' }
      responses:
        '200':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/members/{id}/reporter-rights:
    put:
      operationId: setReporterBlock
      description: Withdraws reporter rights, or allows the user to register again.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReporterBlock' }
      responses:
        '200':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/members/{id}/products:
    post:
      operationId: addProduct
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '201':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/members/{id}/products/{productId}:
    put:
      operationId: replaceProduct
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: productId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '200':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeProduct
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: productId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/members/{id}/family-members/{familyMemberId}:
    patch:
      operationId: setFamilyCover
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: familyMemberId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamilyCover' }
      responses:
        '200':
          description: The member after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMemberDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/config:
    get:
      operationId: getStaffConfig
      responses:
        '200':
          description: The remote config and its changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffConfig' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRemoteConfig
      description: null or an empty text clears a value.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RemoteConfigChanges' }
      responses:
        '200':
          description: The config after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffConfig' }
        default: { $ref: '#/components/responses/Error' }
  /staff/data-status:
    get:
      operationId: getDataStatus
      responses:
        '200':
          description: One item per import kind.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DataStatus' } }
        default: { $ref: '#/components/responses/Error' }
schemas:
  StaffMember:
    type: object
    required: [id, userId, memberNumber, displayName, email, phone, isReporter, isReporterBlocked, membership]
    properties:
      id: { type: string, description: The member number or else the user ID. }
      userId: { type: string, nullable: true, description: null until an account claims the record. }
      memberNumber: { type: string, nullable: true }
      displayName: { type: string }
      email: { type: string, nullable: true }
      phone: { type: string, nullable: true }
      isReporter: { type: boolean }
      isReporterBlocked: { type: boolean }
      membership: { $ref: '#/components/schemas/Membership' }
  StaffMemberList:
    type: object
    required: [items, hasMore]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
      hasMore: { type: boolean }
  StaffMemberDetail:
    allOf:
      - { $ref: '#/components/schemas/StaffMember' }
      - type: object
        required: [products, vehicles, familyMembers, staffActions]
        properties:
          products: { type: array, items: { $ref: '#/components/schemas/Product' } }
          vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
          familyMembers: { type: array, items: { $ref: '#/components/schemas/FamilyMember' } }
          staffActions: { type: array, items: { $ref: '#/components/schemas/StaffAction' } }
  MembershipChanges:
    type: object
    additionalProperties: false
    properties:
      memberNumber: { type: string, pattern: '^[A-Za-z0-9][A-Za-z0-9-]{0,29}$' }
      email: { type: string, maxLength: 254, nullable: true }
      status: { $ref: '#/components/schemas/MembershipStatus' }
      validUntil: { type: string, format: date, nullable: true }
      hasTravelCover: { type: boolean }
  ReporterBlock:
    type: object
    additionalProperties: false
    required: [isReporterBlocked]
    properties:
      isReporterBlocked: { type: boolean }
  ProductInput:
    type: object
    additionalProperties: false
    required: [type, name]
    properties:
      type: { $ref: '#/components/schemas/NameInput' }
      name: { $ref: '#/components/schemas/NameInput' }
      description: { type: string, maxLength: 1000, nullable: true }
      validFrom: { type: string, format: date, nullable: true }
      validUntil: { type: string, format: date, nullable: true }
  FamilyCover:
    type: object
    additionalProperties: false
    required: [coveredUntil]
    properties:
      coveredUntil: { type: string, format: date, nullable: true }
  RemoteConfigChanges:
    type: object
    additionalProperties: false
    properties:
      supportEmail: { type: string, maxLength: 254, nullable: true }
      breakdownPhone: { type: string, maxLength: 30, nullable: true }
      abroadPhone: { type: string, maxLength: 30, nullable: true }
      memberServicePhone: { type: string, maxLength: 30, nullable: true }
      privacyUrl: { type: string, maxLength: 500, nullable: true }
  StaffConfig:
    allOf:
      - { $ref: '#/components/schemas/RemoteConfig' }
      - type: object
        required: [staffActions]
        properties:
          staffActions: { type: array, items: { $ref: '#/components/schemas/StaffAction' } }
  DataStatus:
    type: object
    required: [kind, rowCount, lastImport, maxAgeMinutes, isOverdue]
    properties:
      kind: { type: string }
      rowCount:
        { type: integer, nullable: true, description: null where the data is not in the main database. }
      lastImport:
        type: object
        nullable: true
        required: [source, counts, finishedAt]
        properties:
          source: { type: string }
          counts: { type: object, additionalProperties: { type: number } }
          finishedAt: { $ref: '#/components/schemas/Instant' }
      maxAgeMinutes: { type: integer, nullable: true, description: null for a kind that is never overdue. }
      isOverdue: { type: boolean }
