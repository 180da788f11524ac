paths:
  /gyms/{gymId}/bookings/{bookingId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/bookingId'
    put:
      operationId: saveBooking
      description: For coaches. The greater `updatedAt` wins. Ids that are not active fighters of the gym are ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '200':
          description: The stored booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
components:
  schemas:
    BookingInput:
      type: object
      required:
        [
          type,
          startAt,
          durationMin,
          venue,
          roundSetup,
          fighterIds,
          reminderMin,
          weekCount,
          skippedWeeks,
          status,
          updatedAt,
        ]
      properties:
        type: { $ref: '../records/fields.yaml#/components/schemas/SessionType' }
        startAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
        durationMin: { type: integer, minimum: 1, maximum: 1440 }
        venue: { $ref: '../records/fields.yaml#/components/schemas/OptionalName' }
        roundSetup: { $ref: '../records/booking.yaml#/components/schemas/OptionalRoundSetup' }
        fighterIds: { $ref: 'members.yaml#/components/schemas/FighterIds' }
        reminderMin:
          maxItems: 5
          uniqueItems: true
          type: array
          items: { type: integer, minimum: 1, maximum: 10080 }
        weekCount:
          description: 1 for a single session, and null for every week without an end.
          type: integer
          nullable: true
          minimum: 1
          maximum: 5200
        skippedWeeks:
          description: The cancelled weeks. The week of `startAt` is 0.
          maxItems: 1000
          type: array
          items: { type: integer, minimum: 0, maximum: 5200 }
        status: { type: string, enum: [scheduled, cancelled] }
        updatedAt: { type: integer, format: int64, minimum: 1 }
    Booking:
      description: A fighter gets only their own id in `fighterIds`.
      allOf:
        - { $ref: '#/components/schemas/BookingInput' }
        - type: object
          required: [id, coachId]
          properties:
            id: { type: string }
            coachId: { type: string, nullable: true }
