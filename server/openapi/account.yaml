paths:
  /auth/signup:
    post:
      operationId: requestSignUp
      description: Mails a code that is valid for 15 minutes and 5 attempts, at most 10 a day per address. The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: A mail was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/signup/confirm:
    post:
      operationId: confirmSignUp
      description: Creates the account and links the club's record with the same address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpConfirmation' }
      responses:
        '201': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Has the limits of /auth/signup.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: A mail was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Ends every earlier session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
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
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileChanges' }
      responses:
        '200':
          description: The changed profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password is changed and every other session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportPersonalData
      responses:
        '200':
          description: Everything stored about the user except credentials.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalDataExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/delete:
    post:
      operationId: deleteAccount
      description: Answers 409 account_has_open_case during an open case. The club's membership record stays.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
schemas:
  EmailInput: { type: string, minLength: 1, maxLength: 254 }
  NameInput: { type: string, maxLength: 100, pattern: '\S' }
  CurrentPassword: { type: string, minLength: 1, maxLength: 200 }
  NewPassword: { type: string, minLength: 10, maxLength: 200 }
  VerificationCode: { type: string, pattern: '^\d{6}$' }
  CodeRequest:
    type: object
    additionalProperties: false
    required: [email]
    properties:
      email: { $ref: '#/components/schemas/EmailInput' }
      language: { type: string, enum: [de, en], description: Of the mail; German if omitted. }
  SignUpConfirmation:
    type: object
    additionalProperties: false
    required: [email, code, displayName, password]
    properties:
      email: { $ref: '#/components/schemas/EmailInput' }
      code: { $ref: '#/components/schemas/VerificationCode' }
      displayName: { $ref: '#/components/schemas/NameInput' }
      password: { $ref: '#/components/schemas/NewPassword' }
  PasswordResetConfirmation:
    type: object
    additionalProperties: false
    required: [email, code, password]
    properties:
      email: { $ref: '#/components/schemas/EmailInput' }
      code: { $ref: '#/components/schemas/VerificationCode' }
      password: { $ref: '#/components/schemas/NewPassword' }
  PasswordChange:
    type: object
    additionalProperties: false
    required: [currentPassword, newPassword]
    properties:
      currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
      newPassword: { $ref: '#/components/schemas/NewPassword' }
  AccountDeletion:
    type: object
    additionalProperties: false
    required: [currentPassword]
    properties:
      currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
  ProfileChanges:
    type: object
    additionalProperties: false
    properties:
      displayName: { $ref: '#/components/schemas/NameInput' }
      phone: { type: string, maxLength: 30, nullable: true }
  Profile:
    type: object
    required:
      [
        id,
        email,
        displayName,
        phone,
        role,
        isReporter,
        isReporterBlocked,
        createdAt,
        memberNumber,
        membership,
      ]
    properties:
      id: { type: string }
      email: { type: string }
      displayName: { type: string }
      phone: { type: string, nullable: true }
      role: { type: string, enum: [user, staff] }
      isReporter: { type: boolean }
      isReporterBlocked: { type: boolean, description: Staff have withdrawn the reporter rights. }
      createdAt: { $ref: '#/components/schemas/Instant' }
      memberNumber: { type: string, nullable: true }
      membership: { $ref: '#/components/schemas/Membership' }
  MembershipStatus: { type: string, enum: [active, expired, none] }
  Membership:
    type: object
    required: [status, validUntil, hasTravelCover]
    properties:
      status: { $ref: '#/components/schemas/MembershipStatus' }
      validUntil: { type: string, format: date, nullable: true }
      hasTravelCover: { type: boolean }
  PersonalDataExport:
    type: object
    required: [exportedAt, profile, records]
    properties:
      exportedAt: { $ref: '#/components/schemas/Instant' }
      profile: { $ref: '#/components/schemas/Profile' }
      records:
        description: The stored rows by table.
        type: object
        additionalProperties: { type: array, items: { type: object, additionalProperties: true } }
