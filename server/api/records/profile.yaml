components:
  schemas:
    ProfileData:
      description: The id is the user id.
      type: object
      required: [name, role, dob, maxHr, weightUnit, distanceUnit]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        role: { type: string, enum: [fighter, coach], description: Selects the starting view only. }
        dob: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        sex: { type: string, nullable: true, enum: [female, male, null] }
        heightCm: { type: number, nullable: true, minimum: 100, maximum: 250 }
        maxHr: { type: integer, minimum: 100, maximum: 240 }
        restingHr: { $ref: 'fields.yaml#/components/schemas/OptionalBpm' }
        weightUnit: { type: string, enum: [kg, lb, st] }
        distanceUnit: { type: string, enum: [km, mi] }
