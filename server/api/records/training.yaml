components:
  schemas:
    SessionData:
      type: object
      required: [type, startAt, localDate, durationSec, notes, source, rounds]
      properties:
        type: { $ref: 'fields.yaml#/components/schemas/SessionType' }
        startAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        durationSec: { type: integer, minimum: 1, maximum: 86400 }
        rpe: { type: integer, nullable: true, minimum: 1, maximum: 10 }
        notes: { $ref: 'fields.yaml#/components/schemas/LongText' }
        source: { type: string, enum: [timer, manual, voice, strap, gps] }
        rounds:
          type: array
          maxItems: 600
          items: { $ref: '#/components/schemas/Round' }
        sparringPartner: { $ref: 'fields.yaml#/components/schemas/OptionalName' }
        avgHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        peakHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        maxHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        templateId: { $ref: 'fields.yaml#/components/schemas/OptionalId' }
        mode: { type: string, nullable: true, enum: [run, walk, ride, null] }
        distanceM: { type: number, nullable: true, minimum: 0, maximum: 3000000 }
        intervals:
          description: The steps done in interval roadwork, in order.
          type: array
          nullable: true
          maxItems: 101
          items: { $ref: '#/components/schemas/IntervalResult' }
    IntervalResult:
      type: object
      required: [kind, durationSec, distanceM, avgHr]
      properties:
        kind: { type: string, enum: [warm_up, effort, recovery, cool_down] }
        durationSec: { type: number, minimum: 0, maximum: 86400 }
        distanceM: { type: number, nullable: true, minimum: 0, maximum: 3000000 }
        avgHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
    Round:
      type: object
      required: [index, workSec, restSec]
      properties:
        index: { type: integer, minimum: 0 }
        workSec: { type: integer, minimum: 1, maximum: 86400 }
        restSec: { type: integer, minimum: 0, maximum: 86400 }
        stationName: { $ref: 'fields.yaml#/components/schemas/OptionalName' }
        avgHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        peakHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        recoveryBpm:
          {
            type: integer,
            nullable: true,
            description: The bpm at the bell minus the bpm 60 s later.,
          }
    HeartRateSeriesData:
      description: The id is the session id.
      type: object
      required: [bpmBySecond]
      properties:
        bpmBySecond:
          description: >-
            One entry per second of the session. Null is a gap. For recorded roadwork, the index is
            the route's offsetSec, so it includes pauses.
          type: array
          maxItems: 86400
          items: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
    TemplateData:
      description: With `stations`, the template is a circuit and `roundCount` is its lap count.
      type: object
      required: [name, type, roundCount, workSec, restSec]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        type: { $ref: 'fields.yaml#/components/schemas/SessionType' }
        roundCount: { type: integer, minimum: 1, maximum: 30 }
        workSec: { type: integer, minimum: 30, maximum: 600 }
        restSec: { type: integer, minimum: 0, maximum: 300 }
        stations:
          type: array
          nullable: true
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/Station' }
    Station:
      type: object
      required: [name, workSec, restSec]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        workSec: { type: integer, minimum: 10, maximum: 600 }
        restSec: { type: integer, minimum: 0, maximum: 300 }
