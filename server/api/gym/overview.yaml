paths:
  /me/gym:
    get:
      operationId: getGymOverview
      responses:
        '200':
          description: What the user may see of their gym.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GymOverview' }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /me/events:
    get:
      operationId: streamEvents
      description: Sends a `change` event after connecting, and whenever the gym data of the user changes.
      responses:
        '200':
          description: Server-sent events. They carry no gym data.
          content:
            text/event-stream: {}
        default: { $ref: '../errors.yaml#/components/responses/Error' }
  /me/message-emails:
    put:
      operationId: updateMessageEmails
      description: Turns the e-mail about an unread message on or off.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isEnabled]
              properties:
                isEnabled: { type: boolean }
      responses:
        '204': { description: The setting is stored. }
        default: { $ref: '../errors.yaml#/components/responses/Error' }
components:
  schemas:
    GymOverview:
      type: object
      required: [hasMessageEmails, threads, current]
      properties:
        hasMessageEmails: { type: boolean }
        threads:
          description: Includes the threads of gyms that the user has left as a fighter.
          type: array
          items: { $ref: 'messages.yaml#/components/schemas/Thread' }
        current:
          description: Null when the user is in no gym.
          type: object
          nullable: true
          required: [gym, membership, members, formerFighters, invitations, bookings]
          properties:
            gym: { $ref: 'gyms.yaml#/components/schemas/Gym' }
            membership: { $ref: 'members.yaml#/components/schemas/Member' }
            members:
              type: array
              items: { $ref: 'members.yaml#/components/schemas/Member' }
            formerFighters:
              description: Those about whom the gym has notes. Empty unless the user is a coach.
              type: array
              items:
                type: object
                required: [id, name]
                properties:
                  id: { type: string }
                  name: { type: string }
            invitations:
              description: Empty unless the user is the owner.
              type: array
              items: { $ref: 'members.yaml#/components/schemas/Invitation' }
            bookings:
              description: Those with a start in the last 90 days or later.
              type: array
              items: { $ref: 'bookings.yaml#/components/schemas/Booking' }
