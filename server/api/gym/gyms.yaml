paths:
  /gyms:
    post:
      operationId: createGym
      description: Answers 409 `already_member` while the user is in a gym.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, timeZone]
              properties:
                name: { type: string, maxLength: 200, pattern: '\S' }
                timeZone: { type: string, description: An IANA name. }
      responses:
        '201':
          description: The user is its owner.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gym' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
    patch:
      operationId: renameGym
      description: For the owner.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { type: string, maxLength: 200, pattern: '\S' }
      responses:
        '204': { description: The name is stored. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
    delete:
      operationId: closeGym
      description: For the owner. Ends every membership and deletes the notes and bookings.
      responses:
        '204': { description: The gym is closed. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/join-code:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
    post:
      operationId: regenerateJoinCode
      description: For coaches. The previous code stops working.
      responses:
        '200':
          description: The gym with a code that lasts 7 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gym' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/owner:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
    put:
      operationId: transferGym
      description: For the owner. `userId` must be a coach of the gym.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [userId]
              properties:
                userId: { type: string }
      responses:
        '204': { description: The previous owner is now an assistant coach. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
components:
  schemas:
    Gym:
      description: The code and its expiry are null unless the user is a coach.
      type: object
      required: [id, name, timeZone, joinCode, codeExpiresAt]
      properties:
        id: { type: string }
        name: { type: string }
        timeZone: { type: string }
        joinCode: { type: string, nullable: true }
        codeExpiresAt: { type: string, format: date-time, nullable: true }
