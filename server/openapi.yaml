openapi: 3.0.3
info:
  title: Wegwart API
  version: 0.1.0
  description: Instants are ISO 8601 in UTC. A JSON body is at most 64 KB and an upload at most 8 MB.
security:
  - accessToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The server and its database respond.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
  /reachability:
    head:
      operationId: checkReachability
      security: []
      responses:
        '204': { description: The connectivity probe of the app reached this server. }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getRemoteConfig
      security: []
      responses:
        '200':
          description: The club's contact details. An unset value is null.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteConfig' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      description: Allows 10 failures per e-mail address and client address in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { type: string, minLength: 1, maxLength: 254 }
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      description: The refresh token stays valid until its successor is used.
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }

  # Accounts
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

  # Member area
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

  # Favourites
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

  # Overview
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

  # Fuel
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

  # Price reports
  /me/reporter:
    put:
      operationId: registerReporter
      description: Answers 403 `reporter_rights_withdrawn` after staff have withdrawn the user's rights.
      responses:
        '200':
          description: The user is a price reporter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterReporter
      responses:
        '200':
          description: The user is no longer a price reporter. Their reports stay.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /price-reports:
    get:
      operationId: listOwnPriceReports
      responses:
        '200':
          description: The user's newest 200 reports, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PriceReport' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPriceReport
      description: For reporters. Allows one report per user, station and fuel in 30 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [stationId, fuelType, priceEur]
              properties:
                stationId: { $ref: '#/components/schemas/Id' }
                fuelType: { $ref: '#/components/schemas/ReportableFuelType' }
                priceEur: { type: number, minimum: 0.5, maximum: 3.5, description: At most 3 decimals. }
      responses:
        '201':
          description: The report, pending until `publishAt`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceReport' }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports:
    get:
      operationId: listPriceReportQueue
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PriceReportStatus' } }
        - { name: fuel, in: query, schema: { $ref: '#/components/schemas/ReportableFuelType' } }
        - { name: isOutlier, in: query, schema: { type: boolean } }
        - name: query
          in: query
          description: Part of the station's name or address, or of the reporter's name or e-mail address.
          allowReserved: true
          schema: { type: string, maxLength: 100 }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100000, default: 1 } }
        - { name: pageSize, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 25 } }
      responses:
        '200':
          description: Outliers that are not deleted come first, largest deviation first; then the rest, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, totalCount, page, pageSize]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/StaffPriceReport' } }
                  totalCount: { type: integer }
                  page: { type: integer }
                  pageSize: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports/{id}:
    delete:
      operationId: deletePriceReport
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: 'The report has left the map, the ranking and the chart.' }
        default: { $ref: '#/components/responses/Error' }
  /staff/price-reports/{id}/publish:
    post:
      operationId: publishPriceReport
      description: Answers 409 `report_deleted` for a deleted report.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The published report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPriceReport' }
        default: { $ref: '#/components/responses/Error' }

  # Breakdown help
  /breakdown:
    get:
      operationId: listBreakdownCases
      responses:
        '200':
          description: The user's 50 latest cases, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestBreakdownHelp
      description: 403 membership_required, 409 case_already_open, 422 with the field code outside_austria or location_required.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BreakdownRequest' }
      responses:
        '200':
          description: The case that has this key, corrected to the body unless the patrol has arrived.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        '201':
          description: The new case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /breakdown/{id}:
    get:
      operationId: getBreakdownCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: correctBreakdownCase
      description: 409 case_not_correctable once the patrol has arrived.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BreakdownCorrection' }
      responses:
        '200':
          description: The corrected case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /breakdown/{id}/cancel:
    post:
      operationId: cancelBreakdownCase
      description: 409 case_not_cancellable once the patrol has arrived.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cancelled case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreakdownCase' }
        default: { $ref: '#/components/responses/Error' }

  # Help abroad
  /abroad:
    get:
      operationId: listAbroadCases
      responses:
        '200':
          description: The user's 50 latest cases, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestHelpAbroad
      description: 403 membership_required or travel_cover_required, 409 case_already_open, 422 with the field code inside_austria.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadRequest' }
      responses:
        '200':
          description: The case that has this key, corrected to the body unless it is closed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        '201':
          description: The new case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /abroad/{id}:
    get:
      operationId: getAbroadCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /abroad/{id}/messages:
    post:
      operationId: sendAbroadMessage
      description: 409 case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadMessageInput' }
      responses:
        '200':
          description: The message that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        '201':
          description: The new message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad:
    get:
      operationId: listStaffAbroadCases
      parameters:
        - { name: scope, in: query, schema: { type: string, enum: [open, ended], default: open } }
      responses:
        '200':
          description: Open and handled cases (injuries first, then oldest first), or the 50 that were closed last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCaseList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad/{id}:
    get:
      operationId: getStaffAbroadCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffAbroadCase
      description: 409 case_changed, case_ended or state_not_forward.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffAbroadUpdate' }
      responses:
        '200':
          description: The updated case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAbroadCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/abroad/{id}/messages:
    post:
      operationId: sendStaffAbroadMessage
      description: 409 case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbroadMessageInput' }
      responses:
        '200':
          description: The message that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        '201':
          description: The new message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbroadMessage' }
        default: { $ref: '#/components/responses/Error' }

  # Chargers
  /chargers:
    get:
      operationId: listChargers
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The public car chargers in the box.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Charger' } }
        default: { $ref: '#/components/responses/Error' }
  /chargers/{id}:
    get:
      operationId: getCharger
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One charger. An unknown value is null.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChargerDetail' }
        default: { $ref: '#/components/responses/Error' }

  # Garages
  /garages:
    get:
      operationId: listGarages
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The garages in the box. An unknown value is null.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Garage' } }
        default: { $ref: '#/components/responses/Error' }
  /garages/{id}:
    get:
      operationId: getGarage
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One garage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GarageDetail' }
        default: { $ref: '#/components/responses/Error' }

  # Parking zones
  /zones:
    get:
      operationId: listZones
      security: []
      parameters:
        - { name: city, in: query, schema: { type: string, maxLength: 100 } }
        - { name: bbox, in: query, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
        - name: detail
          in: query
          description: >-
            overview simplifies areas of 2 ha or more to about 10 m and leaves out all other shapes. full lists every
            zone, and simplifies those areas only in a box that is wider than 0.2 degrees.
          schema: { type: string, enum: [full, overview], default: full }
      responses:
        '200':
          description: The zones of a city or of a box. Exactly one of the two is required.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        default: { $ref: '#/components/responses/Error' }
  /zones/{id}:
    get:
      operationId: getZone
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One zone with the hours of its restrictions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ZoneDetail' }
        default: { $ref: '#/components/responses/Error' }
  /zone-cities:
    get:
      operationId: listZoneCities
      security: []
      responses:
        '200':
          description: The cities that have zone data.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ZoneCity' } }
        default: { $ref: '#/components/responses/Error' }
  /parking:
    get:
      operationId: getParkingAnswer
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - {
            name: dateTime,
            in: query,
            description: Defaults to now.,
            schema: { $ref: '#/components/schemas/Instant' },
          }
        - name: accuracyMeters
          in: query
          description: The strictest rule within this distance, capped at 250 m, is returned.
          schema: { type: number, minimum: 0 }
      responses:
        '200':
          description: The rule for a car that arrives at the position and time.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParkingAnswer' }
        default: { $ref: '#/components/responses/Error' }

  # Partners
  /partners:
    get:
      operationId: listPartnerBranches
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: The branches inside bbox, each with its partner's name, category and discount.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PartnerBranch' } }
        default: { $ref: '#/components/responses/Error' }
  /partners/{id}:
    get:
      operationId: getPartnerBranch
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One branch with its hours for the week.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerBranchDetail' }
        default: { $ref: '#/components/responses/Error' }
  /me/partner-alerts:
    get:
      operationId: listPartnerAlerts
      responses:
        '200':
          description: The user's alerts, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PartnerAlert' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPartnerAlert
      description: Updates the alert if the branch already has one. A 21st enabled alert gives 409 partner_alert_limit.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [branchId]
              properties:
                branchId: { $ref: '#/components/schemas/Id' }
                enabled: { type: boolean, description: True if omitted. }
      responses:
        '201':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerAlert' }
        default: { $ref: '#/components/responses/Error' }
  /me/partner-alerts/{id}:
    patch:
      operationId: updatePartnerAlert
      description: Enabling a 21st alert gives 409 partner_alert_limit. lastFiredAt only moves forward, at most to now.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                enabled: { type: boolean }
                lastFiredAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerAlert' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePartnerAlert
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The alert is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Traffic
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

  # Traffic reports
  /traffic-reports:
    get:
      operationId: listOwnTrafficReports
      responses:
        '200':
          description: The user's 200 newest reports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TrafficReport' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTrafficReport
      description: >-
        Allows 20 reports per user and hour. A repeated Idempotency-Key returns the first report,
        and replaces its content while its status is still "sent".
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [type, lat, lng]
              properties:
                type: { $ref: '#/components/schemas/TrafficReportType' }
                lat: { $ref: '#/components/schemas/DecimalDegreesText' }
                lng: { $ref: '#/components/schemas/DecimalDegreesText' }
                text:
                  type: string
                  maxLength: 1000
                  description: >-
                    At most 500 Unicode code points. A line break counts as one, also where the
                    multipart encoder has expanded it to CRLF.
                photo:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP of at most 8 MB and 50 megapixels.
      responses:
        '201':
          description: The stored report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrafficReport' }
        default: { $ref: '#/components/responses/Error' }
  /traffic-reports/{id}/photo:
    get:
      operationId: getTrafficReportPhoto
      description: Available to the report's author and to staff.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo without metadata, at most 1,600 pixels on its longer side.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports:
    get:
      operationId: listStaffTrafficReports
      parameters:
        - name: status
          in: query
          description: '"open" selects sent and received reports.'
          schema: { type: string, enum: [open, sent, received, closed, deleted] }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TrafficReportType' } }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100000, default: 1 } }
        - { name: pageSize, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 25 } }
      responses:
        '200':
          description: One page of reports, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, totalCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/StaffTrafficReport' } }
                  totalCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateTrafficReportStatus
      description: The status moves only forward (409 otherwise). Closing ends the event published from the report.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [received, closed] }
      responses:
        '200':
          description: The changed report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTrafficReport' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrafficReport
      description: Sets the status "deleted", and removes the photo and the event published from the report.
      responses:
        '204': { description: The report is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /staff/traffic-reports/{id}/publish:
    post:
      operationId: publishTrafficReport
      description: Creates a traffic event at the position of an open report, once, and marks the report received.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [type, description, durationMinutes]
              properties:
                type: { $ref: '#/components/schemas/TrafficEventType' }
                roadRef: { type: string, maxLength: 40 }
                description: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
                durationMinutes: { type: integer, minimum: 5, maximum: 43200 }
      responses:
        '200':
          description: The report, with its eventId.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTrafficReport' }
        default: { $ref: '#/components/responses/Error' }

  # Addresses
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

  # Routes and departures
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

  # Dispatch
  /staff/breakdown:
    get:
      operationId: listStaffBreakdownCases
      parameters:
        - { name: scope, in: query, schema: { type: string, enum: [open, ended], default: open } }
      responses:
        '200':
          description: Open cases (unaccepted ones first, then by longest wait), or the 50 that ended last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCaseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openStaffBreakdownCase
      description: Opens a case for a member who phones. Takes vehicleId or vehicle. 409 case_already_open.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownRequest' }
      responses:
        '200':
          description: The open case that has this key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        '201':
          description: The new case, already accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/breakdown/{id}:
    get:
      operationId: getStaffBreakdownCase
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffBreakdownCase
      description: 409 case_changed, case_ended or state_not_forward.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownUpdate' }
      responses:
        '200':
          description: The updated case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }
  /staff/breakdown/{id}/cancel:
    post:
      operationId: cancelStaffBreakdownCase
      description: 409 case_changed or case_ended.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreakdownCancellation' }
      responses:
        '200':
          description: The cancelled case.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBreakdownCase' }
        default: { $ref: '#/components/responses/Error' }

  # Staff administration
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
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng: { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    Bbox:
      { name: bbox, in: query, required: true, explode: false, schema: { $ref: '#/components/schemas/Bbox' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key creates nothing new.
      schema: { type: string, minLength: 1, maxLength: 100 }
  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [refreshToken]
            properties:
              refreshToken: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Error:
      description: 401 no valid token, 403 gated feature, 404 unknown or another user's, 409 state conflict, 413 size, 422 invalid input, 429 rate, 503 unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Tokens:
      description: An access token for 15 minutes and a refresh token for a year.
      content:
        application/json:
          schema:
            type: object
            required: [accessToken, refreshToken]
            properties:
              accessToken: { type: string }
              refreshToken: { type: string }
  schemas:
    Id: { type: string, minLength: 1, maxLength: 200 }
    Instant: { type: string, format: date-time }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Bbox:
      description: west,south,east,north
      type: array
      minItems: 4
      maxItems: 4
      items: { $ref: '#/components/schemas/Longitude' }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          type: object
          additionalProperties:
            type: object
            required: [code, message]
            properties:
              code: { type: string }
              message: { type: string }
    RemoteConfig:
      type: object
      required: [supportEmail, breakdownPhone, abroadPhone, memberServicePhone, privacyUrl]
      properties:
        supportEmail: { type: string, nullable: true }
        breakdownPhone: { type: string, nullable: true }
        abroadPhone: { type: string, nullable: true }
        memberServicePhone: { type: string, nullable: true }
        privacyUrl: { type: string, nullable: true }
    StaffAction:
      type: object
      required: [staffName, action, detail, createdAt]
      properties:
        staffName: { type: string }
        action: { type: string }
        detail: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }

    # Accounts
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

    # Member area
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

    # Favourites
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

    # Overview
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

    # Opening hours
    OpeningState:
      type: object
      required: [isOpen, nextChangeAt]
      properties:
        isOpen: { type: boolean, nullable: true, description: Null when the hours are unknown. }
        nextChangeAt:
          type: string
          format: date-time
          nullable: true
          description: Null when nothing changes within 8 days.
    OpeningHours:
      allOf:
        - $ref: '#/components/schemas/OpeningState'
        - type: object
          required: [days]
          properties:
            days:
              description: Seven days from today in Vienna. Empty when the hours are unknown.
              type: array
              items: { $ref: '#/components/schemas/OpeningDay' }
    OpeningDay:
      type: object
      required: [date, isHoliday, intervals]
      properties:
        date: { type: string, format: date }
        isHoliday: { type: boolean }
        intervals:
          type: array
          items:
            type: object
            required: [from, to, isUnknown]
            properties:
              from: { type: string, description: 'HH:mm in Vienna' }
              to: { type: string, description: 'HH:mm in Vienna, at most 24:00' }
              isUnknown: { type: boolean, description: 'Possibly open, as in "by appointment".' }

    # Fuel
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

    # Price reports
    ReportableFuelType: { type: string, enum: [super100, lpg, cng] }
    PriceReportStatus: { type: string, enum: [pending, published, deleted] }
    PriceReport:
      type: object
      required:
        [id, userId, stationId, stationName, stationAddress, fuelType, priceEur, status, createdAt, publishAt]
      properties:
        id: { type: string }
        userId: { type: string }
        stationId: { type: string }
        stationName: { type: string }
        stationAddress: { type: string, nullable: true }
        fuelType: { $ref: '#/components/schemas/ReportableFuelType' }
        priceEur: { type: number }
        status: { $ref: '#/components/schemas/PriceReportStatus' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        publishAt: { $ref: '#/components/schemas/Instant' }
    StaffPriceReport:
      allOf:
        - $ref: '#/components/schemas/PriceReport'
        - type: object
          required: [reporterName, reporterEmail, localMedianEur, deviationPercent, isOutlier, staffActions]
          properties:
            reporterName: { type: string }
            reporterEmail: { type: string }
            localMedianEur:
              type: number
              nullable: true
              description: Of the other stations within 25 km when the report came in. Null if none had a price.
            deviationPercent: { type: number, nullable: true, description: Negative below the median. }
            isOutlier: { type: boolean, description: More than 15 % from the median. }
            staffActions:
              description: The actions are `publish` and `delete`.
              type: array
              items: { $ref: '#/components/schemas/StaffAction' }

    # Breakdown help
    BreakdownCategory: { type: string, enum: [battery, tyre, engine, lockout, fuel, other] }
    BreakdownState: { type: string, enum: [submitted, accepted, dispatched, arrived, closed, cancelled] }
    CallbackPhone: { type: string, minLength: 1, maxLength: 40 }
    BreakdownNote: { type: string, maxLength: 500 }
    AccuracyMeters: { type: number, minimum: 0, maximum: 1000000 }
    LocationDescription:
      {
        type: string,
        maxLength: 200,
        description: 'Road, direction and kilometre. Required without lat and lng.',
      }
    BreakdownRequest:
      type: object
      additionalProperties: false
      required: [vehicleId, category, phone]
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/BreakdownCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyMeters: { $ref: '#/components/schemas/AccuracyMeters' }
        locationDescription: { $ref: '#/components/schemas/LocationDescription' }
        phone: { $ref: '#/components/schemas/CallbackPhone' }
        note: { $ref: '#/components/schemas/BreakdownNote' }
    BreakdownCorrection:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        lat:
          { type: number, nullable: true, minimum: -90, maximum: 90, description: Null removes the position. }
        lng: { type: number, nullable: true, minimum: -180, maximum: 180 }
        accuracyMeters: { $ref: '#/components/schemas/AccuracyMeters' }
        locationDescription: { $ref: '#/components/schemas/LocationDescription' }
        phone: { $ref: '#/components/schemas/CallbackPhone' }
        note: { $ref: '#/components/schemas/BreakdownNote' }
    BreakdownCase:
      type: object
      required:
        [
          id,
          reference,
          userId,
          idempotencyKey,
          vehicleId,
          vehicle,
          category,
          lat,
          lng,
          accuracyMeters,
          address,
          locationDescription,
          phone,
          note,
          state,
          etaAt,
          patrolPosition,
          timeline,
          cancellation,
          version,
          createdAt,
          updatedAt,
          endedAt,
        ]
      properties:
        id: { type: string }
        reference: { type: string, description: A short code to read out. }
        userId: { type: string, nullable: true }
        idempotencyKey: { type: string, nullable: true }
        vehicleId: { type: string, nullable: true }
        vehicle:
          type: object
          required: [plate, make, model, fuelType, year]
          properties:
            plate: { type: string }
            make: { type: string }
            model: { type: string }
            fuelType: { type: string, nullable: true }
            year: { type: integer, nullable: true }
        category: { $ref: '#/components/schemas/BreakdownCategory' }
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
        accuracyMeters: { type: number, nullable: true, description: Null for a pin that was placed by hand. }
        address: { type: string, nullable: true }
        locationDescription: { type: string, nullable: true }
        phone: { type: string }
        note: { type: string }
        state: { $ref: '#/components/schemas/BreakdownState' }
        etaAt: { type: string, format: date-time, nullable: true }
        patrolPosition:
          type: object
          nullable: true
          required: [lat, lng]
          properties:
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
        timeline:
          type: array
          description: The states that the case has reached, in order.
          items:
            type: object
            required: [state, reachedAt]
            properties:
              state: { $ref: '#/components/schemas/BreakdownState' }
              reachedAt: { $ref: '#/components/schemas/Instant' }
        cancellation:
          type: object
          nullable: true
          required: [cancelledBy, reason]
          properties:
            cancelledBy: { type: string, enum: [member, staff] }
            reason: { type: string, nullable: true }
        version: { type: integer, description: Increases with every change. }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        endedAt:
          { type: string, format: date-time, nullable: true, description: Null while the case is open. }
    BreakdownCaseList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BreakdownCase' } }

    # Help abroad
    AbroadSituation: { type: string, enum: [breakdown, accident, illness, theft, other] }
    AbroadState: { type: string, enum: [open, handled, closed] }
    AbroadRequest:
      type: object
      additionalProperties: false
      required: [country, situation, hasInjuries, isDrivable, phone]
      properties:
        country: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2 }
        situation: { $ref: '#/components/schemas/AbroadSituation' }
        hasInjuries: { type: boolean }
        isDrivable: { type: boolean }
        phone: { $ref: '#/components/schemas/CallbackPhone' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    AbroadMessageInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, maxLength: 2000, pattern: '\S' }
    StaffAbroadUpdate:
      type: object
      additionalProperties: false
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/AbroadState' }
        expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
    AbroadMessage:
      type: object
      required: [id, caseId, sender, senderName, code, text, idempotencyKey, sentAt]
      properties:
        id: { type: string }
        caseId: { type: string }
        sender: { type: string, enum: [user, agent, system] }
        senderName: { type: string, nullable: true, description: Set for an agent. }
        code:
          type: string
          nullable: true
          description: Set for a system message, which clients translate. One of open, corrected, handled and closed.
        text: { type: string }
        idempotencyKey: { type: string, nullable: true }
        sentAt: { $ref: '#/components/schemas/Instant' }
    AbroadCase:
      type: object
      required:
        [
          id,
          reference,
          userId,
          idempotencyKey,
          country,
          situation,
          hasInjuries,
          isDrivable,
          phone,
          lat,
          lng,
          state,
          messages,
          version,
          createdAt,
          updatedAt,
          endedAt,
        ]
      properties:
        id: { type: string }
        reference: { type: string, description: A short code to read out. }
        userId: { type: string }
        idempotencyKey: { type: string, nullable: true }
        country: { type: string }
        situation: { $ref: '#/components/schemas/AbroadSituation' }
        hasInjuries: { type: boolean }
        isDrivable: { type: boolean }
        phone: { type: string }
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
        state: { $ref: '#/components/schemas/AbroadState' }
        messages: { type: array, items: { $ref: '#/components/schemas/AbroadMessage' } }
        version: { type: integer, description: Increases with every change and every message. }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        endedAt:
          { type: string, format: date-time, nullable: true, description: Null until the case is closed. }
    StaffAbroadCase:
      allOf:
        - $ref: '#/components/schemas/AbroadCase'
        - type: object
          required: [member, vehicles, isAwaitingReply, staffActions]
          properties:
            member: { $ref: '#/components/schemas/CaseMember' }
            vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
            isAwaitingReply: { type: boolean, description: No agent has written since the member last did. }
            staffActions:
              type: array
              description: Actions are replied, handled and closed.
              items: { $ref: '#/components/schemas/StaffAction' }
    AbroadCaseList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AbroadCase' } }
    StaffAbroadCaseList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffAbroadCase' } }

    # Chargers
    Charger:
      type: object
      required: [id, name, operator, lat, lng, connectors, maxKw]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, nullable: true }
        operator: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        connectors:
          {
            type: array,
            items: { type: string },
            description: 'CCS, Type 2, CHAdeMO, Tesla, Type 1, CEE, Schuko, or a name as imported.',
          }
        maxKw: { type: number, nullable: true }
    NearbyCharger:
      allOf:
        - $ref: '#/components/schemas/Charger'
        - type: object
          required: [distanceMeters]
          properties:
            distanceMeters: { type: integer }
    ChargerDetail:
      allOf:
        - $ref: '#/components/schemas/Charger'
        - type: object
          required: [address, pointCount, openingHours, hours]
          properties:
            address: { type: string, nullable: true }
            pointCount: { type: integer, nullable: true }
            openingHours: { type: string, nullable: true }
            hours: { $ref: '#/components/schemas/OpeningHours' }

    # Garages
    Garage:
      type: object
      required:
        [id, name, operator, address, lat, lng, priceText, openingHours, spaces, memberBenefit, isParkAndRide]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, nullable: true }
        operator: { type: string, nullable: true }
        address: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        priceText: { type: string, nullable: true }
        openingHours: { type: string, nullable: true }
        spaces: { type: integer, nullable: true }
        memberBenefit: { type: string, nullable: true }
        isParkAndRide: { type: boolean }
    NearbyGarage:
      allOf:
        - $ref: '#/components/schemas/Garage'
        - type: object
          required: [distanceMeters, openingState]
          properties:
            distanceMeters: { type: integer }
            openingState: { $ref: '#/components/schemas/OpeningState' }
    GarageDetail:
      allOf:
        - $ref: '#/components/schemas/Garage'
        - type: object
          required: [hours]
          properties:
            hours: { $ref: '#/components/schemas/OpeningHours' }

    # Parking zones
    ZoneSummary:
      type: object
      required:
        [
          id,
          city,
          name,
          lat,
          lng,
          maxMinutes,
          paidHours,
          timeLimitHours,
          tariffText,
          residentsOnly,
          spaces,
          areaSquareMeters,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        city: { type: string }
        name: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        maxMinutes: { type: integer, nullable: true }
        paidHours: { type: string, nullable: true }
        timeLimitHours: { type: string, nullable: true }
        tariffText: { type: string, nullable: true }
        residentsOnly: { type: boolean }
        spaces: { type: integer, nullable: true }
        areaSquareMeters: { type: integer, description: 0 for a line. }
    Zone:
      allOf:
        - $ref: '#/components/schemas/ZoneSummary'
        - type: object
          required: [polygon]
          properties:
            polygon:
              type: object
              required: [type, coordinates]
              properties:
                type: { type: string, enum: [Polygon, MultiPolygon, LineString, MultiLineString] }
                coordinates: { type: array, items: {} }
    ZoneDetail:
      allOf:
        - $ref: '#/components/schemas/Zone'
        - type: object
          required: [schedules]
          properties:
            schedules:
              type: object
              required: [paid, timeLimit, residents]
              properties:
                paid:
                  anyOf:
                    - $ref: '#/components/schemas/OpeningHours'
                    - { type: object, nullable: true, enum: [null] }
                timeLimit:
                  anyOf:
                    - $ref: '#/components/schemas/OpeningHours'
                    - { type: object, nullable: true, enum: [null] }
                residents:
                  anyOf:
                    - $ref: '#/components/schemas/OpeningHours'
                    - { type: object, nullable: true, enum: [null] }
    ZoneCity:
      type: object
      required: [name, zoneCount, lat, lng, bounds]
      properties:
        name: { type: string }
        zoneCount: { type: integer }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        bounds:
          type: object
          required: [west, south, east, north]
          properties:
            west: { $ref: '#/components/schemas/Longitude' }
            south: { $ref: '#/components/schemas/Latitude' }
            east: { $ref: '#/components/schemas/Longitude' }
            north: { $ref: '#/components/schemas/Latitude' }
    ParkingRule:
      type: object
      required:
        [
          zone,
          status,
          isPaid,
          isTimeLimited,
          maxMinutes,
          nextChangeAt,
          statusUntil,
          leaveBy,
          nextRestriction,
          isNearBoundary,
        ]
      properties:
        zone:
          anyOf:
            - $ref: '#/components/schemas/ZoneSummary'
            - { type: object, nullable: true, enum: [null] }
        status:
          {
            type: string,
            nullable: true,
            enum: [free, disc, fee, residentsOnly, unknown, null],
            description: 'Null, like every other field, where there is no zone data.',
          }
        isPaid: { type: boolean, nullable: true }
        isTimeLimited: { type: boolean, nullable: true }
        maxMinutes: { type: integer, nullable: true }
        nextChangeAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: When this answer stops being valid.,
          }
        statusUntil:
          { type: string, format: date-time, nullable: true, description: When the status changes. }
        leaveBy:
          { type: string, format: date-time, nullable: true, description: When the maximum stay runs out. }
        nextRestriction:
          type: object
          nullable: true
          required: [status, startsAt]
          properties:
            status: { type: string, enum: [disc, fee, residentsOnly, unknown] }
            startsAt: { $ref: '#/components/schemas/Instant' }
        isNearBoundary:
          { type: boolean, nullable: true, description: A laxer rule is possible within accuracyMeters. }
    ParkingAnswer:
      allOf:
        - $ref: '#/components/schemas/ParkingRule'
        - type: object
          required: [dateTime, residentsBays, nearestGarage]
          properties:
            dateTime: { $ref: '#/components/schemas/Instant' }
            residentsBays:
              description: At most three within 100 m.
              type: array
              items:
                type: object
                required: [id, name, distanceMeters]
                properties:
                  id: { $ref: '#/components/schemas/Id' }
                  name: { type: string, nullable: true }
                  distanceMeters: { type: integer }
            nearestGarage:
              anyOf:
                - $ref: '#/components/schemas/NearbyGarage'
                - { type: object, nullable: true, enum: [null] }

    # Partners
    PartnerBranch:
      type: object
      required: [id, partnerName, category, discountText, address, lat, lng, openingHours]
      properties:
        id: { type: string }
        partnerName: { type: string }
        category:
          type: string
          description: The app translates car, food, shopping, travel, leisure and health, and shows any other text as it is.
        discountText: { type: string }
        address: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        openingHours: { type: string, nullable: true, description: OpenStreetMap syntax. }
    NearbyPartnerBranch:
      allOf:
        - $ref: '#/components/schemas/PartnerBranch'
        - type: object
          required: [distanceMeters, openingState]
          properties:
            distanceMeters: { type: integer }
            openingState: { $ref: '#/components/schemas/OpeningState' }
    PartnerBranchDetail:
      allOf:
        - $ref: '#/components/schemas/PartnerBranch'
        - type: object
          required: [partnerBranchCount, hours]
          properties:
            partnerBranchCount: { type: integer, description: All branches of this partner. }
            hours: { $ref: '#/components/schemas/OpeningHours' }
    PartnerAlert:
      type: object
      required: [id, branchId, enabled, lastFiredAt, branch]
      properties:
        id: { type: string }
        branchId: { type: string }
        enabled: { type: boolean }
        lastFiredAt: { type: string, format: date-time, nullable: true }
        branch: { $ref: '#/components/schemas/PartnerBranch' }

    # Traffic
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

    # Traffic reports
    DecimalDegreesText: { type: string, maxLength: 30, pattern: '^-?\d+(\.\d+)?$' }
    TrafficReportType: { type: string, enum: [jam, damage, signage, other] }
    TrafficReport:
      type: object
      required: [id, userId, reference, type, lat, lng, text, photoUri, status, eventId, createdAt]
      properties:
        id: { type: string }
        userId: { type: string }
        reference: { type: string, example: V-4K7QX }
        type: { $ref: '#/components/schemas/TrafficReportType' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        text: { type: string }
        photoUri:
          { type: string, nullable: true, description: A path on this server. It needs the access token. }
        status: { type: string, enum: [sent, received, closed, deleted] }
        eventId:
          { type: string, nullable: true, description: The traffic event that staff published from it. }
        createdAt: { $ref: '#/components/schemas/Instant' }
    StaffTrafficReport:
      allOf:
        - $ref: '#/components/schemas/TrafficReport'
        - type: object
          required: [authorName, authorEmail, staffActions]
          properties:
            authorName: { type: string }
            authorEmail: { type: string }
            staffActions:
              description: The actions are received, closed, deleted and published.
              type: array
              items: { $ref: '#/components/schemas/StaffAction' }

    # Addresses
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

    # Routes and departures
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

    # Dispatch
    ExpectedVersion:
      {
        type: integer,
        minimum: 1,
        description: The version on the sender's screen. Another version gives 409 case_changed.,
      }
    StaffBreakdownRequest:
      type: object
      additionalProperties: false
      required: [memberNumber, category, phone]
      properties:
        memberNumber: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        vehicle:
          type: object
          additionalProperties: false
          required: [plate]
          properties:
            plate: { type: string, minLength: 1, maxLength: 12 }
            make: { type: string, maxLength: 50 }
            model: { type: string, maxLength: 50 }
        category: { $ref: '#/components/schemas/BreakdownCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locationDescription: { $ref: '#/components/schemas/LocationDescription' }
        phone: { $ref: '#/components/schemas/CallbackPhone' }
        note: { $ref: '#/components/schemas/BreakdownNote' }
    StaffBreakdownUpdate:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        state: { $ref: '#/components/schemas/BreakdownState' }
        etaAt: { type: string, format: date-time, nullable: true }
        patrolPosition:
          type: object
          nullable: true
          additionalProperties: false
          required: [lat, lng]
          properties:
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
        expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
    StaffBreakdownCancellation:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 300, pattern: '\S', description: The member sees it. }
        expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
    CaseMember:
      type: object
      required: [memberNumber, displayName, familyMembers]
      properties:
        memberNumber: { type: string, nullable: true }
        displayName: { type: string }
        familyMembers:
          type: array
          items:
            type: object
            required: [firstName, birthDate, coveredUntil]
            properties:
              firstName: { type: string }
              birthDate: { type: string, format: date }
              coveredUntil: { type: string, format: date, nullable: true }
    StaffBreakdownCase:
      allOf:
        - $ref: '#/components/schemas/BreakdownCase'
        - type: object
          required: [member, dispatcherName, corrections, staffActions]
          properties:
            member: { $ref: '#/components/schemas/CaseMember' }
            dispatcherName: { type: string, nullable: true }
            corrections:
              type: array
              description: The member's 50 latest corrections, oldest first. A position reads "lat, lng".
              items:
                type: object
                required: [field, previousValue, value, createdAt]
                properties:
                  field:
                    { type: string, enum: [position, locationDescription, phone, note, category, vehicle] }
                  previousValue: { type: string, nullable: true }
                  value: { type: string, nullable: true }
                  createdAt: { $ref: '#/components/schemas/Instant' }
            staffActions:
              type: array
              description: Actions are opened, a state's name, etaChanged (detail is the instant) and patrolMoved.
              items: { $ref: '#/components/schemas/StaffAction' }
    StaffBreakdownCaseList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffBreakdownCase' } }

    # Staff administration
    StaffMember:
      type: object
      required:
        [id, userId, memberNumber, displayName, email, phone, isReporter, isReporterBlocked, membership]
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
