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
        venue: { $ref: 'fields.yaml#/components/schemas/OptionalName' }
        roundSetup: { $ref: '#/components/schemas/OptionalRoundSetup' }
    OptionalRoundSetup:
      type: object
      nullable: true
      required: [roundCount, workSec, restSec]
      properties:
        roundCount: { type: integer, minimum: 1, maximum: 30 }
        workSec: { type: integer, minimum: 30, maximum: 600 }
        restSec: { type: integer, minimum: 0, maximum: 300 }
