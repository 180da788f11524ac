components:
  schemas:
    PersonalBookingData:
      type: object
      required: [type, startAt, localDate, reminderMin]
      properties:
        type: { $ref: 'fields.yaml#/components/schemas/SessionType' }
        startAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        reminderMin:
          type: array
          maxItems: 5
          items: { type: integer, minimum: 0, maximum: 10080 }
