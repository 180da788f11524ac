components:
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            type: object
            required: [errorCode, message]
            properties:
              errorCode:
                {
                  type: string,
                  description: A stable identifier that clients map to their own text.,
                }
              message: { type: string, description: The technical cause. }
