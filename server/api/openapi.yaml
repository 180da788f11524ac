openapi: 3.0.3
info:
  title: Roundbook API
  version: 1.0.0
  description: >-
    `updatedAt` is in milliseconds since the Unix epoch. Other instants are RFC 3339.
    Every failure has an Error body.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: checkLiveness
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
  /readyz:
    get:
      operationId: checkReadiness
      description: Answers 503 while the database is unreachable.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    post:
      operationId: requestSignInLink
      description: E-mails a single-use link and code, both valid for 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '202': { description: The e-mail was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/open:
    get:
      operationId: showSignInPage
      description: The page behind the e-mailed link. It opens the app and does not redeem the token.
      security: []
      parameters:
        - { name: linkToken, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The page.
          content:
            text/html: {}
  /auth/verify:
    post:
      operationId: verifySignIn
      description: Redeems `linkToken`, or `email` with `verificationCode`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                linkToken: { type: string }
                email: { type: string }
                verificationCode: { type: string }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Error' }
  /auth/platform:
    post:
      operationId: signInWithPlatform
      description: '`nonce` is required when the identity token has one.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlatformCredential' }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshAuthSession
      description: Extends the session to 90 days from now.
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: revokeAuthSession
      responses:
        '204': { description: Every token of this session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      description: Answers 409 `gym_owner` while the user owns a gym.
      responses:
        '204': { description: Every row about the user is erased. }
        default: { $ref: '#/components/responses/Error' }
  /subscription:
    put:
      operationId: updateSubscription
      description: Verifies a store receipt. Answers 503 when the server has no receipt verifier.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
  /sync/push:
    post:
      operationId: pushRecords
      description: >-
        At most 500 records and 8 MB. An absent field keeps its stored value, null clears it,
        and an unknown field is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records:
                  type: array
                  maxItems: 500
                  items: { $ref: '#/components/schemas/SyncRecord' }
      responses:
        '200':
          description: One result per record, in request order.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Error' }
  /sync/pull:
    get:
      operationId: pullRecords
      description: Answers 409 `sync_reset` when the cursor is from before a database restore.
      parameters:
        - { name: since, in: query, schema: { type: string } }
      responses:
        '200':
          description: The records changed after the cursor.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                properties:
                  records:
                    type: array
                    items: { $ref: '#/components/schemas/SyncRecord' }
                  cursor: { type: string }
                  hasMore: { type: boolean }
        default: { $ref: '#/components/responses/Error' }
  /scans: { $ref: 'scans.yaml#/paths/~1scans' }
  /scans/usage: { $ref: 'scans.yaml#/paths/~1scans~1usage' }
  /me/gym: { $ref: 'gym/overview.yaml#/paths/~1me~1gym' }
  /me/events: { $ref: 'gym/overview.yaml#/paths/~1me~1events' }
  /me/message-emails: { $ref: 'gym/overview.yaml#/paths/~1me~1message-emails' }
  /gyms: { $ref: 'gym/gyms.yaml#/paths/~1gyms' }
  /gyms/{gymId}: { $ref: 'gym/gyms.yaml#/paths/~1gyms~1{gymId}' }
  /gyms/{gymId}/join-code: { $ref: 'gym/gyms.yaml#/paths/~1gyms~1{gymId}~1join-code' }
  /gyms/{gymId}/owner: { $ref: 'gym/gyms.yaml#/paths/~1gyms~1{gymId}~1owner' }
  /gyms/join: { $ref: 'gym/members.yaml#/paths/~1gyms~1join' }
  /gyms/{gymId}/members/{userId}:
    { $ref: 'gym/members.yaml#/paths/~1gyms~1{gymId}~1members~1{userId}' }
  /gyms/{gymId}/specialists/{userId}/fighters:
    { $ref: 'gym/members.yaml#/paths/~1gyms~1{gymId}~1specialists~1{userId}~1fighters' }
  /gyms/{gymId}/invitations: { $ref: 'gym/members.yaml#/paths/~1gyms~1{gymId}~1invitations' }
  /gyms/{gymId}/invitations/{invitationId}:
    { $ref: 'gym/members.yaml#/paths/~1gyms~1{gymId}~1invitations~1{invitationId}' }
  /invitations/accept: { $ref: 'gym/members.yaml#/paths/~1invitations~1accept' }
  /invitations/open: { $ref: 'gym/members.yaml#/paths/~1invitations~1open' }
  /gyms/{gymId}/squad: { $ref: 'gym/fighters.yaml#/paths/~1gyms~1{gymId}~1squad' }
  /gyms/{gymId}/fighters/{fighterId}:
    { $ref: 'gym/fighters.yaml#/paths/~1gyms~1{gymId}~1fighters~1{fighterId}' }
  /gyms/{gymId}/fighters/{fighterId}/sessions:
    { $ref: 'gym/fighters.yaml#/paths/~1gyms~1{gymId}~1fighters~1{fighterId}~1sessions' }
  /gyms/{gymId}/fighters/{fighterId}/notes:
    { $ref: 'gym/fighters.yaml#/paths/~1gyms~1{gymId}~1fighters~1{fighterId}~1notes' }
  /gyms/{gymId}/fighters/{fighterId}/notes/{noteId}:
    { $ref: 'gym/fighters.yaml#/paths/~1gyms~1{gymId}~1fighters~1{fighterId}~1notes~1{noteId}' }
  /gyms/{gymId}/bookings/{bookingId}:
    { $ref: 'gym/bookings.yaml#/paths/~1gyms~1{gymId}~1bookings~1{bookingId}' }
  /gyms/{gymId}/threads/{threadId}/messages:
    { $ref: 'gym/messages.yaml#/paths/~1gyms~1{gymId}~1threads~1{threadId}~1messages' }
  /gyms/{gymId}/threads/{threadId}/messages/{messageId}:
    { $ref: 'gym/messages.yaml#/paths/~1gyms~1{gymId}~1threads~1{threadId}~1messages~1{messageId}' }
  /gyms/{gymId}/threads/{threadId}/read:
    { $ref: 'gym/messages.yaml#/paths/~1gyms~1{gymId}~1threads~1{threadId}~1read' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error: { $ref: 'errors.yaml#/components/responses/Error' }
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, enum: [ok] }
    AuthSession:
      description: The user is signed in.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AuthSession' }
    Account:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
  schemas:
    PlatformCredential:
      type: object
      required: [provider, identityToken]
      properties:
        provider: { type: string, enum: [apple, google] }
        identityToken: { type: string }
        nonce: { type: string }
    AuthSession:
      type: object
      required: [sessionToken, user]
      properties:
        sessionToken: { type: string }
        user: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      required: [id, email, createdAt, tier, subscription]
      properties:
        id: { type: string }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        tier: { type: string, enum: [free, pro, undisputed] }
        subscription:
          type: object
          nullable: true
          required: [product, expiresAt, status]
          properties:
            product: { type: string, enum: [pro, undisputed] }
            expiresAt: { type: string, format: date-time }
            status: { type: string, enum: [active, grace, expired] }
    SyncRecord:
      type: object
      required: [type, id, updatedAt, deleted, data]
      properties:
        type:
          type: string
          description: Selects the schema of `data`. For example, `weigh_in` has WeighInData.
        id: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
        updatedAt: { type: integer, format: int64, minimum: 1 }
        deleted: { type: boolean }
        data: { type: object, nullable: true, additionalProperties: true }
    PushResult:
      type: object
      required: [type, id, status]
      properties:
        type: { type: string }
        id: { type: string }
        status: { type: string, enum: [applied, stale, invalid, forbidden] }
        message: { type: string, description: The cause of an invalid or forbidden result. }
        record: { $ref: '#/components/schemas/SyncRecord' }
    ProfileData: { $ref: 'records/profile.yaml#/components/schemas/ProfileData' }
    SessionData: { $ref: 'records/training.yaml#/components/schemas/SessionData' }
    HeartRateSeriesData: { $ref: 'records/training.yaml#/components/schemas/HeartRateSeriesData' }
    TemplateData: { $ref: 'records/training.yaml#/components/schemas/TemplateData' }
    RouteData: { $ref: 'records/roadwork.yaml#/components/schemas/RouteData' }
    IntervalPlanData: { $ref: 'records/roadwork.yaml#/components/schemas/IntervalPlanData' }
    FoodEntryData: { $ref: 'records/nutrition.yaml#/components/schemas/FoodEntryData' }
    CustomFoodData: { $ref: 'records/nutrition.yaml#/components/schemas/CustomFoodData' }
    BatchRecipeData: { $ref: 'records/nutrition.yaml#/components/schemas/BatchRecipeData' }
    WaterEntryData: { $ref: 'records/nutrition.yaml#/components/schemas/WaterEntryData' }
    NutritionTargetData: { $ref: 'records/nutrition.yaml#/components/schemas/NutritionTargetData' }
    WeighInData: { $ref: 'records/camp.yaml#/components/schemas/WeighInData' }
    CampData: { $ref: 'records/camp.yaml#/components/schemas/CampData' }
    ReadinessData: { $ref: 'records/camp.yaml#/components/schemas/ReadinessData' }
    PersonalBookingData: { $ref: 'records/booking.yaml#/components/schemas/PersonalBookingData' }
