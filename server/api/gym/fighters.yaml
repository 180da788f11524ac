paths:
  /gyms/{gymId}/squad:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
    get:
      operationId: listSquad
      description: A coach gets every active fighter, and a specialist the assigned ones.
      responses:
        '200':
          description: The latest figures of each fighter.
          content:
            application/json:
              schema:
                type: object
                required: [fighters]
                properties:
                  fighters:
                    type: array
                    items: { $ref: '#/components/schemas/SquadFighter' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/fighters/{fighterId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/fighterId'
    get:
      operationId: getFighter
      description: For coaches and assigned specialists.
      responses:
        '200':
          description: The recent records of the fighter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FighterSummary' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/fighters/{fighterId}/sessions:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/fighterId'
    get:
      operationId: listFighterSessions
      parameters:
        - { name: beforeStartAt, in: query, required: true, schema: { type: string } }
        - { name: beforeId, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The 30 sessions before the given one, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [records, hasMore]
                properties:
                  records:
                    type: array
                    items: { $ref: '#/components/schemas/FighterRecord' }
                  hasMore: { type: boolean }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/fighters/{fighterId}/notes:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/fighterId'
    get:
      operationId: listNotes
      description: Coaches keep this route after the fighter leaves.
      responses:
        '200':
          description: The notes, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [notes]
                properties:
                  notes:
                    type: array
                    items: { $ref: '#/components/schemas/Note' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/fighters/{fighterId}/notes/{noteId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/fighterId'
      - $ref: 'parameters.yaml#/components/parameters/noteId'
    put:
      operationId: saveNote
      description: Only its author changes a note. The greater `updatedAt` wins.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteInput' }
      responses:
        '204': { description: The note is stored or a newer version exists. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
components:
  schemas:
    FighterRecord:
      description: A synced record. It is never a route.
      type: object
      required: [type, id, data]
      properties:
        type:
          {
            type: string,
            enum: [session, weigh_in, camp, readiness, food_entry, water_entry, nutrition_target],
          }
        id: { type: string }
        data: { type: object, additionalProperties: true }
    SquadFighter:
      type: object
      required: [id, name, syncedAt, lastSession, latestWeighIn, latestReadiness, camps, joinedAt]
      properties:
        id: { type: string }
        name: { type: string }
        syncedAt: { type: string, format: date-time, description: The time of the last upload. }
        lastSession:
          type: object
          nullable: true
          required: [type, localDate]
          properties:
            type: { $ref: '../records/fields.yaml#/components/schemas/SessionType' }
            localDate: { $ref: '../records/fields.yaml#/components/schemas/LocalDate' }
        latestWeighIn:
          type: object
          nullable: true
          required: [kg, localDate]
          properties:
            kg: { type: number }
            localDate: { $ref: '../records/fields.yaml#/components/schemas/LocalDate' }
        latestReadiness:
          type: object
          nullable: true
          required: [score, localDate]
          properties:
            score: { type: integer }
            localDate: { $ref: '../records/fields.yaml#/components/schemas/LocalDate' }
        camps:
          description: Those with a fight date from yesterday on.
          type: array
          items: { $ref: '#/components/schemas/FighterRecord' }
        joinedAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
    FighterSummary:
      type: object
      required: [id, name, canReadNutrition, hasMoreSessions, records]
      properties:
        id: { type: string }
        name: { type: string }
        canReadNutrition: { type: boolean }
        hasMoreSessions: { type: boolean }
        records:
          description: Newest first within each type.
          type: array
          items: { $ref: '#/components/schemas/FighterRecord' }
    NoteInput:
      type: object
      required: [text, writtenAt, updatedAt, deleted]
      properties:
        text: { $ref: '../records/fields.yaml#/components/schemas/LongText' }
        writtenAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
        updatedAt: { type: integer, format: int64, minimum: 1 }
        deleted: { type: boolean }
    Note:
      allOf:
        - { $ref: '#/components/schemas/NoteInput' }
        - type: object
          required: [id, fighterId, authorId, authorName]
          properties:
            id: { type: string }
            fighterId: { type: string }
            authorId: { type: string }
            authorName: { type: string }
