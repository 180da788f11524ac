paths:
  /gyms/{gymId}/threads/{threadId}/messages:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/threadId'
    get:
      operationId: listMessages
      parameters:
        - { name: beforeSeq, in: query, schema: { type: integer } }
      responses:
        '200':
          description: The latest 50 messages before `beforeSeq`, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/threads/{threadId}/messages/{messageId}:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/threadId'
      - $ref: 'parameters.yaml#/components/parameters/messageId'
    put:
      operationId: sendMessage
      description: A repeated `messageId` returns the first message unchanged.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, maxLength: 10000, pattern: '\S' }
      responses:
        '200':
          description: The stored message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /gyms/{gymId}/threads/{threadId}/read:
    parameters:
      - $ref: 'parameters.yaml#/components/parameters/gymId'
      - $ref: 'parameters.yaml#/components/parameters/threadId'
    put:
      operationId: markThreadRead
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [seq]
              properties:
                seq: { type: integer, minimum: 0 }
      responses:
        '204': { description: The messages up to `seq` are read. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
components:
  schemas:
    Message:
      type: object
      required: [id, threadId, seq, senderId, senderName, text, sentAt, readAt]
      properties:
        id: { type: string }
        threadId: { type: string }
        seq: { type: integer, description: The position in the thread. }
        senderId: { type: string }
        senderName: { type: string }
        text: { type: string }
        sentAt: { $ref: '../records/fields.yaml#/components/schemas/Instant' }
        readAt: { type: string, format: date-time, nullable: true }
    MessagePage:
      type: object
      required: [messages, hasMore]
      properties:
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        hasMore: { type: boolean }
    Thread:
      description: Without a specialist, the thread is between the fighter and the coaches.
      type: object
      required:
        [
          id,
          gymId,
          gymName,
          fighterId,
          fighterName,
          specialistId,
          specialistName,
          readerNames,
          canWrite,
          unreadCount,
        ]
      properties:
        id: { type: string }
        gymId: { type: string }
        gymName: { type: string }
        fighterId: { type: string }
        fighterName: { type: string }
        specialistId: { type: string, nullable: true }
        specialistName: { type: string, nullable: true }
        readerNames:
          description: Everyone else who can read the thread.
          type: array
          items: { type: string }
        canWrite: { type: boolean }
        unreadCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
