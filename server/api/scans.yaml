paths:
  /scans:
    post:
      operationId: scanMeal
      description: >-
        Estimates the macros of a JPEG, PNG or WebP photo of at most 5 MB. The photo is not stored.
        A failed scan does not count, and a repeat of the same `requestId` and photo counts once.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo, timeZone]
              properties:
                photo: { type: string, format: binary }
                timeZone: { type: string, description: The IANA time zone of the quota day. }
                requestId: { type: string }
      responses:
        '200':
          description: The recognised meal.
          content:
            application/json:
              schema:
                type: object
                required: [meal, usage]
                properties:
                  meal: { $ref: '#/components/schemas/ScannedMeal' }
                  usage: { $ref: '#/components/schemas/ScanUsage' }
        default: { $ref: 'errors.yaml#/components/responses/Error' }
  /scans/usage:
    get:
      operationId: getScanUsage
      parameters:
        - { name: timeZone, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The quota of the current day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanUsage' }
        default: { $ref: 'errors.yaml#/components/responses/Error' }
components:
  schemas:
    ScannedMeal:
      type: object
      required: [name, kcal, proteinG, carbG, fatG]
      properties:
        name: { type: string }
        kcal: { type: number }
        proteinG: { type: number }
        carbG: { type: number }
        fatG: { type: number }
    ScanUsage:
      type: object
      required: [scanCount, scanLimit, resetsAt, isAvailable]
      properties:
        scanCount: { type: integer }
        scanLimit: { type: integer }
        resetsAt: { type: string, format: date-time }
        isAvailable: { type: boolean, description: False when the server has no meal scanner. }
