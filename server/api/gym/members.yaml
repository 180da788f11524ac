paths:
  /gyms/join:
    post:
      operationId: joinGym
      description: Answers 404 for an unknown or expired code, and 429 after 10 failed attempts in an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [joinCode]
              properties:
                joinCode: { type: string }
      responses:
        '200':
          description: The membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/members/{userId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/userId'
    delete:
      operationId: removeMember
      description: A member leaves, a coach removes a fighter, or the owner removes staff.
      responses:
        '204': { description: The membership has the status `left`. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/specialists/{userId}/fighters:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/userId'
    put:
      operationId: assignFighters
      description: For coaches. Ids that are not active fighters of the gym are ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [fighterIds]
              properties:
                fighterIds: { $ref: '#/components/schemas/FighterIds' }
      responses:
        '204': { description: The assignments are replaced. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/invitations:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
    post:
      operationId: inviteStaff
      description: For the owner. E-mails a single-use code that lasts 7 days, and ends any earlier one to that address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role]
              properties:
                email: { type: string }
                role: { $ref: '#/components/schemas/StaffRole' }
                specialty: { $ref: '#/components/schemas/Specialty' }
      responses:
        '202': { description: The e-mail was sent. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/invitations/{invitationId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/invitationId'
    delete:
      operationId: revokeInvitation
      description: For the owner.
      responses:
        '204': { description: The code no longer works. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      description: Shares the attempt limit of `/gyms/join`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [invitationCode]
              properties:
                invitationCode: { type: string }
      responses:
        '200':
          description: The membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /invitations/open:
    get:
      operationId: showInvitationPage
      description: The page behind the e-mailed link. It opens the app and does not redeem the code.
      security: []
      parameters:
        - { name: invitationCode, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The page.
          content:
            text/html: {}
components:
  schemas:
    StaffRole: { type: string, enum: [coach, specialist] }
    Specialty: { type: string, nullable: true, enum: [strength, running, nutrition, null] }
    FighterIds:
      maxItems: 1000
      uniqueItems: true
      type: array
      items: { type: string }
    Member:
      type: object
      required: [id, gymId, userId, name, role, specialty, status, joinedAt, isOwner, specialistIds]
      properties:
        id: { type: string }
        gymId: { type: string }
        userId: { type: string }
        name: { type: string }
        role: { type: string, enum: [fighter, coach, specialist] }
        specialty: { $ref: '#/components/schemas/Specialty' }
        status: { type: string, enum: [active, left] }
        joinedAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
        isOwner: { type: boolean }
        specialistIds:
          description: The specialists who are assigned to this fighter.
          type: array
          items: { type: string }
    Invitation:
      type: object
      required: [id, email, role, specialty, expiresAt]
      properties:
        id: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/StaffRole' }
        specialty: { $ref: '#/components/schemas/Specialty' }
        expiresAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
