components:
  parameters:
    gymId: { name: gymId, in: path, required: true, schema: { type: string } }
    userId: { name: userId, in: path, required: true, schema: { type: string } }
    fighterId: { name: fighterId, in: path, required: true, schema: { type: string } }
    invitationId: { name: invitationId, in: path, required: true, schema: { type: string } }
    threadId: { name: threadId, in: path, required: true, schema: { type: string } }
    noteId:
      name: noteId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/DeviceGeneratedId' }
    bookingId:
      name: bookingId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/DeviceGeneratedId' }
    messageId:
      name: messageId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/DeviceGeneratedId' }
  schemas:
    DeviceGeneratedId: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
