components:
  schemas:
    Instant: { type: string, format: date-time }
    LocalDate: { type: string, format: date }
    Name: { type: string, minLength: 1, maxLength: 200 }
    OptionalName: { type: string, nullable: true, maxLength: 200 }
    OptionalId: { type: string, nullable: true, maxLength: 64 }
    LongText: { type: string, maxLength: 10000 }
    OptionalBpm: { type: integer, nullable: true, minimum: 1, maximum: 300 }
    SessionType:
      type: string
      enum: [sparring, bag, pads, strength, roadwork, recovery, circuit, other]
