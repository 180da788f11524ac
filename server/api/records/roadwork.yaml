components:
  schemas:
    RouteData:
      description: The id is the session id. No gym route returns this record.
      type: object
      required: [segments]
      properties:
        segments:
          description: >-
            A manual pause starts a new segment. A point is [lat, lon, offsetSec, accuracyM].
            offsetSec counts from the session's startAt, pauses included. Only accuracyM can be null.
          type: array
          items:
            type: array
            items:
              type: array
              minItems: 4
              maxItems: 4
              items: { type: number, nullable: true }
    IntervalPlanData:
      type: object
      required: [name, repeatCount, effort, recovery, warmUpSec, coolDownSec]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        warmUpSec: { type: integer, minimum: 0, maximum: 3600 }
        repeatCount: { type: integer, minimum: 1, maximum: 50 }
        effort: { $ref: '#/components/schemas/IntervalLength' }
        recovery: { $ref: '#/components/schemas/IntervalLength' }
        coolDownSec: { type: integer, minimum: 0, maximum: 3600 }
    IntervalLength:
      type: object
      required: [unit, amount]
      properties:
        unit: { type: string, enum: [sec, m] }
        amount: { type: integer, minimum: 1, maximum: 50000 }
