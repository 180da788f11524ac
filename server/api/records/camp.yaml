components:
  schemas:
    BodyWeightKg: { type: number, minimum: 25, maximum: 250 }
    WeighInData:
      type: object
      required: [measuredAt, localDate, kg]
      properties:
        measuredAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        kg: { $ref: '#/components/schemas/BodyWeightKg' }
    CampData:
      description: The status (planned, active or done) is derived from the dates and the result.
      type: object
      required: [startDate, weighInDate, fightDate, targetKg, startKg, phases]
      properties:
        opponent: { $ref: 'fields.yaml#/components/schemas/OptionalName' }
        startDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        weighInDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        fightDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        targetKg: { $ref: '#/components/schemas/BodyWeightKg' }
        startKg: { $ref: '#/components/schemas/BodyWeightKg' }
        weightClassId: { $ref: 'fields.yaml#/components/schemas/OptionalId' }
        phases:
          type: array
          maxItems: 12
          items: { $ref: '#/components/schemas/CampPhase' }
        officialKg: { type: number, nullable: true, minimum: 25, maximum: 250 }
        result: { type: string, nullable: true, enum: [win, loss, draw, no_contest, null] }
    CampPhase:
      type: object
      required: [name, startDate, endDate]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        startDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        endDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
    ReadinessData:
      description: The id is the local date.
      type: object
      required: [localDate]
      properties:
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        score: { type: integer, nullable: true, minimum: 0, maximum: 100 }
        sleepMin: { type: integer, nullable: true, minimum: 0, maximum: 1440 }
        sleepSource: { $ref: '#/components/schemas/ReadingSource' }
        restingHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        restingHrSource: { $ref: '#/components/schemas/ReadingSource' }
        hrvMs: { type: number, nullable: true, minimum: 1, maximum: 500 }
        hrvMetric: { type: string, nullable: true, enum: [sdnn, rmssd, null] }
        hrvSource: { $ref: '#/components/schemas/ReadingSource' }
    ReadingSource: { type: string, nullable: true, enum: [manual, health, strap, null] }
