openapi: 3.1.0
info:
  title: Millrace API
  version: 1.0.0
paths:
  /auth/forgot:
    post:
      operationId: auth_forgot_create
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgotPasswordRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices/{push_token}:
    put:
      operationId: devices_update
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: push_token
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: devices_destroy
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: push_token
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health/live:
    get:
      operationId: health_live_retrieve
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health/ready:
    get:
      operationId: health_ready_retrieve
      description: Needs no access token. It is not atomic, so a refusal can still
        commit a write.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: The notifications that no device has acknowledged, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/ack:
    post:
      operationId: notifications_ack_create
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The request failed. `message` is fit to show to a user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AcknowledgementRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - ids
    ChangeFrame:
      type: object
      properties:
        type:
          type: string
          const: change
          readOnly: true
        resource:
          $ref: '#/components/schemas/Resource'
        resourceId:
          type: string
          format: uuid
      required:
      - resource
      - resourceId
      - type
    CompanySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorFrame:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        type:
          type: string
          const: error
          readOnly: true
        clientId:
          type: string
      required:
      - code
      - message
      - type
    ForgotPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    Manager:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
      required:
      - email
      - id
      - name
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        notifyOrders:
          type: boolean
        notifyInquiries:
          type: boolean
        company:
          oneOf:
          - $ref: '#/components/schemas/CompanySummary'
          - type: 'null'
        manager:
          oneOf:
          - $ref: '#/components/schemas/Manager'
          - type: 'null'
        managedCompanies:
          type: array
          items:
            $ref: '#/components/schemas/CompanySummary'
      required:
      - company
      - email
      - id
      - managedCompanies
      - manager
      - name
      - notifyInquiries
      - notifyOrders
      - role
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        resource:
          $ref: '#/components/schemas/Resource'
        resourceId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - resource
      - resourceId
      - title
    NotificationFrame:
      type: object
      properties:
        type:
          type: string
          const: notification
          readOnly: true
        notification:
          $ref: '#/components/schemas/Notification'
      required:
      - notification
      - type
    PaginatedNotificationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type:
          - string
          - 'null'
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        notifyOrders:
          type: boolean
        notifyInquiries:
          type: boolean
    PushFrame:
      oneOf:
      - $ref: '#/components/schemas/ChangeFrame'
      - $ref: '#/components/schemas/NotificationFrame'
      - $ref: '#/components/schemas/PushPongFrame'
      - $ref: '#/components/schemas/ErrorFrame'
    PushPongFrame:
      type: object
      properties:
        type:
          type: string
          const: pong
          readOnly: true
        pendingNotificationId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - pendingNotificationId
      - type
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refresh
    Resource:
      enum:
      - order
      - inquiry
      - chat
      - meeting
      - account
      type: string
    Role:
      enum:
      - customer
      - manager
      - admin
      type: string
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
