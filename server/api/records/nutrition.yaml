components:
  schemas:
    Kcal: { type: number, minimum: 0, maximum: 100000 }
    Grams: { type: number, minimum: 0, maximum: 100000 }
    FoodEntryData:
      type: object
      required: [consumedAt, localDate, name, kcal, proteinG, carbG, fatG, source]
      properties:
        consumedAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        kcal: { $ref: '#/components/schemas/Kcal' }
        proteinG: { $ref: '#/components/schemas/Grams' }
        carbG: { $ref: '#/components/schemas/Grams' }
        fatG: { $ref: '#/components/schemas/Grams' }
        source: { type: string, enum: [manual, barcode, scan, batch] }
        portionOfId: { $ref: 'fields.yaml#/components/schemas/OptionalId' }
        foodId: { $ref: 'fields.yaml#/components/schemas/OptionalId' }
        quantityG: { type: number, nullable: true, minimum: 0, maximum: 100000 }
        servingLabel: { $ref: 'fields.yaml#/components/schemas/OptionalName' }
        servingCount: { type: number, nullable: true, minimum: 0, maximum: 1000 }
    CustomFoodData:
      description: The macros are those of one serving.
      type: object
      required: [name, kcal, proteinG, carbG, fatG]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        kcal: { $ref: '#/components/schemas/Kcal' }
        proteinG: { $ref: '#/components/schemas/Grams' }
        carbG: { $ref: '#/components/schemas/Grams' }
        fatG: { $ref: '#/components/schemas/Grams' }
        servingG: { type: number, nullable: true, minimum: 0, maximum: 100000 }
        barcode: { type: string, nullable: true, maxLength: 13, pattern: '^[0-9]{13}$' }
    BatchRecipeData:
      description: The macros are those of the whole batch.
      type: object
      required: [name, cookedAt, totalKcal, proteinG, carbG, fatG, portionCount, ingredients]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        cookedAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        totalKcal: { $ref: '#/components/schemas/Kcal' }
        proteinG: { $ref: '#/components/schemas/Grams' }
        carbG: { $ref: '#/components/schemas/Grams' }
        fatG: { $ref: '#/components/schemas/Grams' }
        portionCount: { type: integer, minimum: 1, maximum: 100 }
        ingredients:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Ingredient' }
    Ingredient:
      type: object
      required: [name, quantityG, kcal, proteinG, carbG, fatG]
      properties:
        name: { $ref: 'fields.yaml#/components/schemas/Name' }
        quantityG: { type: number, nullable: true, minimum: 0, maximum: 100000 }
        kcal: { $ref: '#/components/schemas/Kcal' }
        proteinG: { $ref: '#/components/schemas/Grams' }
        carbG: { $ref: '#/components/schemas/Grams' }
        fatG: { $ref: '#/components/schemas/Grams' }
    WaterEntryData:
      type: object
      required: [consumedAt, localDate, ml]
      properties:
        consumedAt: { $ref: 'fields.yaml#/components/schemas/Instant' }
        localDate: { $ref: 'fields.yaml#/components/schemas/LocalDate' }
        ml: { type: integer, minimum: 1, maximum: 10000 }
    NutritionTargetData:
      description: The id is the local date from which the targets apply.
      type: object
      required: [kcal, proteinG, carbG, fatG, waterMl]
      properties:
        kcal: { $ref: '#/components/schemas/Kcal' }
        proteinG: { $ref: '#/components/schemas/Grams' }
        carbG: { $ref: '#/components/schemas/Grams' }
        fatG: { $ref: '#/components/schemas/Grams' }
        waterMl: { type: integer, minimum: 1, maximum: 20000 }
