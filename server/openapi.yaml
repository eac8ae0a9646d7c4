openapi: 3.1.0
info:
  title: Millrace API
  version: 1.0.0
paths:
  /attachments:
    post:
      operationId: attachments_create
      description: Store one file for a later message. An upload that stays unused
        for 7 days is deleted.
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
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
      description: Revoke the sign-in of `refresh` or, without it, of the request's
        access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogoutRequest'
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
  /bookmarks:
    get:
      operationId: bookmarks_list
      description: The user's bookmarked products, archived ones included, latest
        bookmark first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - bookmarks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductCardList'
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
  /bookmarks/{product_id}:
    put:
      operationId: bookmarks_update
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookmarks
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
      operationId: bookmarks_destroy
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookmarks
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
  /calendar:
    get:
      operationId: calendar_retrieve
      description: The period's deliveries, and each meeting that falls in it in some
        time zone.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - calendar
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Calendar'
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
  /chat:
    get:
      operationId: chat_retrieve
      description: With `since`, the later messages, oldest first. Without it, newest
        first.
      parameters:
      - in: query
        name: companyId
        schema:
          type: string
          format: uuid
        description: Required for a manager.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
        description: A sequence number.
      tags:
      - chat
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatPage'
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
  /conversations:
    get:
      operationId: conversations_retrieve
      description: One per visible company, newest message first, all on one page.
      tags:
      - conversations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationList'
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
  /dashboard:
    get:
      operationId: dashboard_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: query
        name: utcOffsetMinutes
        schema:
          type: integer
          maximum: 840
          minimum: -720
          default: 0
        description: The phone's offset from UTC, which decides the date of today.
      tags:
      - dashboard
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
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
  /deletion-requests:
    get:
      operationId: deletion_requests_list
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - deletion-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeletionRequestList'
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
    post:
      operationId: deletion_requests_create
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - deletion-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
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
  /downloads:
    get:
      operationId: downloads_list
      description: The user's download history, latest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - downloads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDownloadList'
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
    post:
      operationId: downloads_create
      description: Record a completed download. A repeated `clientId` returns the
        stored row with 200.
      tags:
      - downloads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DownloadCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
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
  /downloads/{download_id}:
    patch:
      operationId: downloads_partial_update
      description: 'Record "Download again": the row takes the current time and the
        source''s details.'
      parameters:
      - in: path
        name: download_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - downloads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDownloadUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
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
  /downloads/withdrawn:
    get:
      operationId: downloads_withdrawn_retrieve
      description: Every history row whose local copy must be deleted, without pagination.
      tags:
      - downloads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WithdrawnDownloads'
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
  /files/{kind}/{file_id}:
    get:
      operationId: files_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - attachment
          - shipping_doc
          - tech_file
        required: true
      - in: query
        name: thumbnail
        schema:
          type: boolean
          default: false
        description: Serve the JPEG thumbnail of an attachment that has one.
      tags:
      - files
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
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
  /inquiries:
    get:
      operationId: inquiries_list
      description: Newest reply first. A manager's list that includes `open` is longest
        waiting first.
      parameters:
      - in: query
        name: companyId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - open
            - answered
            - closed
            type: string
      - in: query
        name: type
        schema:
          enum:
          - qa
          - cc
          type: string
          minLength: 1
      tags:
      - inquiries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInquirySummaryList'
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
    post:
      operationId: inquiries_create
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - inquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInquiryRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InquiryDetail'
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
  /inquiries/{inquiry_id}:
    get:
      operationId: inquiries_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: inquiry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inquiries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InquiryDetail'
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
  /inquiries/{inquiry_id}/messages:
    post:
      operationId: inquiries_messages_create
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: inquiry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InquiryReplyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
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
  /inquiries/{inquiry_id}/status:
    post:
      operationId: inquiries_status_create
      description: Closes the inquiry. Any other change is 409 `invalid_status_transition`.
      parameters:
      - in: path
        name: inquiry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inquiries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InquiryStatusChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InquiryDetail'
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
  /inquiries/counts:
    get:
      operationId: inquiries_counts_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: query
        name: companyId
        schema:
          type: string
          format: uuid
      tags:
      - inquiries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InquiryCounts'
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
  /integration/orders:
    get:
      operationId: integration_orders_list
      description: List the orders that customers placed in the app, oldest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: pending
        schema:
          type: boolean
          default: false
        description: Only open orders to which the ERP has not given its number.
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - received
            - confirmed
            - in_production
            - shipped
            - in_transit
            - delivered
            - cancelled
            type: string
      tags:
      - integration
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAppOrderList'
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
  /integration/orders/{number}:
    put:
      operationId: integration_orders_update
      description: Create or update an order with its lines and shipments. An absent
        field is kept.
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderUpsertRequest'
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpsertResult'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpsertResult'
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
  /integration/orders/{number}/documents:
    post:
      operationId: integration_orders_documents_create
      description: Add a document. Sending it again returns the stored document with
        200.
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewDocumentRequest'
        required: true
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShippingDocument'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShippingDocument'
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
  /integration/positions:
    post:
      operationId: integration_positions_create
      description: Store the valid positions by carrier reference, and list the others.
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionBatchRequest'
        required: true
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PositionBatchResult'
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
  /meetings:
    get:
      operationId: meetings_list
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: query
        name: companyId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - meetings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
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
    post:
      operationId: meetings_create
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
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
  /meetings/{meeting_id}:
    get:
      operationId: meetings_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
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
      operationId: meetings_partial_update
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetingUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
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
    delete:
      operationId: meetings_destroy
      description: Cancel the meeting.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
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
  /orders:
    get:
      operationId: orders_list
      description: Orders, newest first. `from` and `to` bound the order date, inclusively.
      parameters:
      - in: query
        name: companyId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - received
            - confirmed
            - in_production
            - shipped
            - in_transit
            - delivered
            - cancelled
            type: string
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderSummaryList'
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
    post:
      operationId: orders_create
      description: Place an order. A repeated `clientId` returns the stored order
        with 200.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrderRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /orders/{order_id}:
    get:
      operationId: orders_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /orders/{order_id}/documents:
    post:
      operationId: orders_documents_create
      description: Add a document. A repeated `clientId` returns the stored document
        with 200.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewDocumentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShippingDocument'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShippingDocument'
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
  /orders/{order_id}/documents/{document_id}:
    delete:
      operationId: orders_documents_destroy
      description: Withdraw the document. The order's history keeps it.
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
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
  /orders/{order_id}/eta:
    post:
      operationId: orders_eta_create
      description: A delivered or cancelled order gives 409 `order_closed`.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderEtaChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /orders/{order_id}/shipments:
    post:
      operationId: orders_shipments_create
      description: Add a shipment. A repeated `clientId` returns the stored shipment
        with 200.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewShipmentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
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
  /orders/{order_id}/status:
    post:
      operationId: orders_status_create
      description: A status outside `nextStatuses` gives 409 `invalid_status_transition`.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /products:
    get:
      operationId: products_list
      description: 'Products that are not archived, in pages of 20: an exact code
        first, then by name.'
      parameters:
      - in: query
        name: application
        schema:
          type: array
          items:
            type: string
          maxItems: 100
      - in: query
        name: char
        schema:
          type: array
          items:
            oneOf:
            - type: string
              pattern: ^[^:]+:.
            - type: string
              maxLength: 0
          maxItems: 100
      - in: query
        name: industry
        schema:
          type: array
          items:
            type: string
          maxItems: 100
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - products
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductPage'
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
  /products/{product_id}:
    get:
      operationId: products_retrieve
      description: Runs in a transaction whose row policies are those of the access
        token's user.
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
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
  /products/facets:
    get:
      operationId: products_facets_retrieve
      description: The filter values of a search. A value without products appears
        only when selected.
      parameters:
      - in: query
        name: application
        schema:
          type: array
          items:
            type: string
          maxItems: 100
      - in: query
        name: char
        schema:
          type: array
          items:
            oneOf:
            - type: string
              pattern: ^[^:]+:.
            - type: string
              maxLength: 0
          maxItems: 100
      - in: query
        name: industry
        schema:
          type: array
          items:
            type: string
          maxItems: 100
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - products
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductFacets'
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
  /shipments/{shipment_id}:
    get:
      operationId: shipments_retrieve
      description: The position and trail, oldest first. 409 `tracking_unavailable`
        unless in transit.
      parameters:
      - in: path
        name: shipment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tracking'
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
      operationId: shipments_partial_update
      description: Correct the given fields. `lines` replaces all lines.
      parameters:
      - in: path
        name: shipment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShipmentCorrectionRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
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
    delete:
      operationId: shipments_destroy
      description: Void the shipment. The order's history keeps it.
      parameters:
      - in: path
        name: shipment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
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
  /shipments/{shipment_id}/delivery:
    post:
      operationId: shipments_delivery_create
      description: Mark the shipment delivered. The order's status does not change.
      parameters:
      - in: path
        name: shipment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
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
  /shipments/{shipment_id}/positions:
    post:
      operationId: shipments_positions_create
      description: Add a position. A repeated `at` returns the stored position.
      parameters:
      - in: path
        name: shipment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Position'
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
    AppOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          description: Equals `appOrderNumber` until the ERP sets its own.
        appOrderNumber:
          type: string
        customerNumber:
          type: string
        placedByEmail:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        orderDate:
          type: string
          format: date
        requestedDate:
          type:
          - string
          - 'null'
          format: date
        status:
          $ref: '#/components/schemas/OrderStatus'
        poNumber:
          type:
          - string
          - 'null'
        shipTo:
          type:
          - string
          - 'null'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/AppOrderLine'
      required:
      - appOrderNumber
      - createdAt
      - customerNumber
      - id
      - lines
      - number
      - orderDate
      - placedByEmail
      - poNumber
      - requestedDate
      - shipTo
      - status
    AppOrderLine:
      type: object
      properties:
        lineNumber:
          type: integer
        productCode:
          type: string
        productName:
          type: string
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - lineNumber
      - productCode
      - productName
      - quantity
      - unit
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        mime:
          type: string
        sizeBytes:
          type: integer
        width:
          type:
          - integer
          - 'null'
        height:
          type:
          - integer
          - 'null'
        hasThumbnail:
          type: boolean
      required:
      - hasThumbnail
      - height
      - id
      - mime
      - name
      - sizeBytes
      - width
    Author:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - id
      - name
      - role
    Calendar:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CalendarEvent'
      required:
      - results
    CalendarEvent:
      oneOf:
      - $ref: '#/components/schemas/MeetingEvent'
      - $ref: '#/components/schemas/DeliveryEvent'
    CarrierPositionRequest:
      type: object
      properties:
        carrierRef:
          type: string
          minLength: 1
          maxLength: 60
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - at
      - carrierRef
      - lat
      - lng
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
    CharacteristicFacet:
      type: object
      properties:
        name:
          type: string
        values:
          type: array
          items:
            $ref: '#/components/schemas/FacetValue'
      required:
      - name
      - values
    ChatAckFrame:
      type: object
      properties:
        type:
          type: string
          const: ack
          readOnly: true
        id:
          type: string
          format: uuid
        clientId:
          type: string
        companyId:
          type: string
          format: uuid
        sequenceNumber:
          type: integer
        at:
          type: string
          format: date-time
      required:
      - at
      - clientId
      - companyId
      - id
      - sequenceNumber
      - type
    ChatClientFrameRequest:
      oneOf:
      - $ref: '#/components/schemas/MessageClientFrameRequest'
      - $ref: '#/components/schemas/TypingClientFrameRequest'
      - $ref: '#/components/schemas/ReadClientFrameRequest'
      - $ref: '#/components/schemas/PingClientFrameRequest'
    ChatFrame:
      oneOf:
      - $ref: '#/components/schemas/ChatMessageFrame'
      - $ref: '#/components/schemas/ChatAckFrame'
      - $ref: '#/components/schemas/ChatTypingFrame'
      - $ref: '#/components/schemas/ChatReadFrame'
      - $ref: '#/components/schemas/ChatPongFrame'
      - $ref: '#/components/schemas/ErrorFrame'
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        at:
          type: string
          format: date-time
        companyId:
          type: string
          format: uuid
        sequenceNumber:
          type: integer
      required:
      - at
      - attachments
      - author
      - authorId
      - body
      - clientId
      - companyId
      - id
      - sequenceNumber
    ChatMessageFrame:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        at:
          type: string
          format: date-time
        companyId:
          type: string
          format: uuid
        sequenceNumber:
          type: integer
        type:
          type: string
          const: message
          readOnly: true
      required:
      - at
      - attachments
      - author
      - authorId
      - body
      - clientId
      - companyId
      - id
      - sequenceNumber
      - type
    ChatPage:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
        lastSequenceNumber:
          type: integer
        readSequenceNumber:
          type: integer
          description: How far this user has read.
        counterpartReadSequenceNumber:
          type: integer
          description: How far anyone of the other role has read.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - companyId
      - counterpartReadSequenceNumber
      - lastSequenceNumber
      - nextCursor
      - readSequenceNumber
      - results
    ChatPongFrame:
      type: object
      properties:
        type:
          type: string
          const: pong
          readOnly: true
        conversations:
          type: array
          items:
            $ref: '#/components/schemas/ConversationState'
      required:
      - conversations
      - type
    ChatReadFrame:
      type: object
      properties:
        type:
          type: string
          const: read
          readOnly: true
        companyId:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/Author'
        sequenceNumber:
          type: integer
      required:
      - companyId
      - sequenceNumber
      - type
      - user
    ChatTypingFrame:
      type: object
      properties:
        type:
          type: string
          const: typing
          readOnly: true
        companyId:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/Author'
      required:
      - companyId
      - type
      - user
    ClaimCategory:
      enum:
      - quality
      - damage
      - quantity
      - delay
      - documents
      - other
      type: string
    ClaimOutcome:
      enum:
      - credit
      - replacement
      - rejected
      - no_action
      type: string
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
    Conversation:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
        lastSequenceNumber:
          type: integer
        readSequenceNumber:
          type: integer
          description: How far this user has read.
        counterpartReadSequenceNumber:
          type: integer
          description: How far anyone of the other role has read.
        companyName:
          type: string
        counterpartName:
          type: string
          description: The manager for a customer, else the company.
        lastMessage:
          oneOf:
          - $ref: '#/components/schemas/ChatMessage'
          - type: 'null'
        unreadCount:
          type: integer
      required:
      - companyId
      - companyName
      - counterpartName
      - counterpartReadSequenceNumber
      - lastMessage
      - lastSequenceNumber
      - readSequenceNumber
      - unreadCount
    ConversationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    ConversationState:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
        lastSequenceNumber:
          type: integer
        readSequenceNumber:
          type: integer
          description: How far this user has read.
        counterpartReadSequenceNumber:
          type: integer
          description: How far anyone of the other role has read.
      required:
      - companyId
      - counterpartReadSequenceNumber
      - lastSequenceNumber
      - readSequenceNumber
    CoordinatesRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - lat
      - lng
    CurrentFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        version:
          type: integer
          readOnly: true
      required:
      - fileName
      - id
      - mimeType
      - sizeBytes
      - version
    Dashboard:
      type: object
      properties:
        openOrderCount:
          type: integer
        inTransitCount:
          type: integer
        openInquiryCount:
          type: integer
        unreadChatCount:
          type: integer
        upcomingEvents:
          type: array
          items:
            $ref: '#/components/schemas/CalendarEvent'
        latestChanges:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
      required:
      - inTransitCount
      - latestChanges
      - openInquiryCount
      - openOrderCount
      - unreadChatCount
      - upcomingEvents
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
    DeliveryEvent:
      type: object
      properties:
        type:
          type: string
          const: delivery
          readOnly: true
        id:
          type: string
          format: uuid
          description: The shipment's id, or else the order's.
        date:
          type: string
          format: date
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        orderId:
          type: string
          format: uuid
        orderNumber:
          type: string
        companyName:
          type: string
        destination:
          type: string
        firstProductName:
          type: string
        lineCount:
          type: integer
      required:
      - companyName
      - date
      - deliveredAt
      - destination
      - firstProductName
      - id
      - lineCount
      - orderId
      - orderNumber
      - type
    Destination:
      type: object
      properties:
        name:
          type:
          - string
          - 'null'
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
      required:
      - lat
      - lng
      - name
    DocumentKind:
      enum:
      - invoice
      - packing_list
      - bill_of_lading
      - coa
      - other
      type: string
    Download:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sourceType:
          $ref: '#/components/schemas/SourceType'
        sourceId:
          type: string
          format: uuid
        localUri:
          type: string
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        title:
          type: string
        sourceLabel:
          type: string
          description: The product's name or the order's number.
        version:
          type: integer
        downloadedAt:
          type: string
          format: date-time
        isWithdrawn:
          type: boolean
        hasNewerVersion:
          type: boolean
        currentFile:
          oneOf:
          - $ref: '#/components/schemas/CurrentFile'
          - type: 'null'
          description: What a new download would fetch; null when withdrawn.
      required:
      - currentFile
      - downloadedAt
      - fileName
      - hasNewerVersion
      - id
      - isWithdrawn
      - localUri
      - mimeType
      - sizeBytes
      - sourceId
      - sourceLabel
      - sourceType
      - title
      - version
    DownloadCreateRequest:
      type: object
      properties:
        localUri:
          type: string
          description: The local copy's path, relative to the app's document directory.
          maxLength: 1000
        version:
          type: integer
          minimum: 1
          description: The downloaded version; by default the current one.
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        sourceType:
          $ref: '#/components/schemas/SourceType'
        sourceId:
          type: string
          format: uuid
      required:
      - sourceId
      - sourceType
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
    FacetValue:
      type: object
      properties:
        value:
          type: string
        count:
          type: integer
          description: Products with this value that match the query and every other
            facet's filter.
      required:
      - count
      - value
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
    InquiryCounts:
      type: object
      properties:
        qa:
          $ref: '#/components/schemas/InquiryStatusCounts'
        cc:
          $ref: '#/components/schemas/InquiryStatusCounts'
      required:
      - cc
      - qa
    InquiryDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        type:
          $ref: '#/components/schemas/InquiryType'
        status:
          $ref: '#/components/schemas/InquiryStatus'
        subject:
          type: string
        authorId:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        companyName:
          type: string
        productId:
          type:
          - string
          - 'null'
          format: uuid
        productCode:
          type:
          - string
          - 'null'
        productName:
          type:
          - string
          - 'null'
        orderId:
          type:
          - string
          - 'null'
          format: uuid
        orderNumber:
          type:
          - string
          - 'null'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/ClaimOutcome'
          - $ref: '#/components/schemas/Null'
        lastMessagePreview:
          type: string
        createdAt:
          type: string
          format: date-time
        lastReplyAt:
          type: string
          format: date-time
        waitingSince:
          type:
          - string
          - 'null'
          format: date-time
          description: Null unless the status is `open`.
        category:
          oneOf:
          - $ref: '#/components/schemas/ClaimCategory'
          - $ref: '#/components/schemas/Null'
        orderLineId:
          type:
          - string
          - 'null'
          format: uuid
        orderLineProductName:
          type:
          - string
          - 'null'
        lotNumber:
          type: string
        canClose:
          type: boolean
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Oldest first.
      required:
      - authorId
      - canClose
      - category
      - companyId
      - companyName
      - createdAt
      - id
      - lastMessagePreview
      - lastReplyAt
      - lotNumber
      - messages
      - orderId
      - orderLineId
      - orderLineProductName
      - orderNumber
      - outcome
      - productCode
      - productId
      - productName
      - reference
      - status
      - subject
      - type
      - waitingSince
    InquiryReplyRequest:
      type: object
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          minLength: 1
          maxLength: 4000
        attachmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - body
      - clientId
    InquiryStatus:
      enum:
      - open
      - answered
      - closed
      type: string
    InquiryStatusChangeRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/InquiryStatus'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/ClaimOutcome'
          - $ref: '#/components/schemas/Null'
      required:
      - status
    InquiryStatusCounts:
      type: object
      properties:
        open:
          type: integer
        answered:
          type: integer
        closed:
          type: integer
      required:
      - answered
      - closed
      - open
    InquirySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        type:
          $ref: '#/components/schemas/InquiryType'
        status:
          $ref: '#/components/schemas/InquiryStatus'
        subject:
          type: string
        authorId:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        companyName:
          type: string
        productId:
          type:
          - string
          - 'null'
          format: uuid
        productCode:
          type:
          - string
          - 'null'
        productName:
          type:
          - string
          - 'null'
        orderId:
          type:
          - string
          - 'null'
          format: uuid
        orderNumber:
          type:
          - string
          - 'null'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/ClaimOutcome'
          - $ref: '#/components/schemas/Null'
        lastMessagePreview:
          type: string
        createdAt:
          type: string
          format: date-time
        lastReplyAt:
          type: string
          format: date-time
        waitingSince:
          type:
          - string
          - 'null'
          format: date-time
          description: Null unless the status is `open`.
      required:
      - authorId
      - companyId
      - companyName
      - createdAt
      - id
      - lastMessagePreview
      - lastReplyAt
      - orderId
      - orderNumber
      - outcome
      - productCode
      - productId
      - productName
      - reference
      - status
      - subject
      - type
      - waitingSince
    InquiryType:
      enum:
      - qa
      - cc
      type: string
    LocalCopy:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sourceType:
          $ref: '#/components/schemas/SourceType'
        sourceId:
          type: string
          format: uuid
        localUri:
          type: string
      required:
      - id
      - localUri
      - sourceId
      - sourceType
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
    LogoutRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2048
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
        companyId:
          type:
          - string
          - 'null'
          format: uuid
        managedCompanyIds:
          type: array
          items:
            type: string
            format: uuid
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
    Meeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        company:
          $ref: '#/components/schemas/CompanySummary'
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type: string
        cancelledAt:
          type:
          - string
          - 'null'
          format: date-time
        createdBy:
          $ref: '#/components/schemas/Author'
      required:
      - cancelledAt
      - company
      - createdBy
      - endAt
      - id
      - location
      - startAt
      - title
    MeetingCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type:
          - string
          - 'null'
          maxLength: 300
        companyId:
          type: string
          format: uuid
        clientId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - companyId
      - endAt
      - startAt
      - title
    MeetingDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        company:
          $ref: '#/components/schemas/CompanySummary'
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type: string
        cancelledAt:
          type:
          - string
          - 'null'
          format: date-time
        createdBy:
          $ref: '#/components/schemas/Author'
        ics:
          type: string
          readOnly: true
          description: The meeting as an iCalendar file.
      required:
      - cancelledAt
      - company
      - createdBy
      - endAt
      - ics
      - id
      - location
      - startAt
      - title
    MeetingEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        company:
          $ref: '#/components/schemas/CompanySummary'
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type: string
        cancelledAt:
          type:
          - string
          - 'null'
          format: date-time
        createdBy:
          $ref: '#/components/schemas/Author'
        type:
          type: string
          const: meeting
          readOnly: true
      required:
      - cancelledAt
      - company
      - createdBy
      - endAt
      - id
      - location
      - startAt
      - title
      - type
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        at:
          type: string
          format: date-time
      required:
      - at
      - attachments
      - author
      - authorId
      - body
      - clientId
      - id
    MessageClientFrameRequest:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
          description: Required for a manager.
        type:
          type: string
          const: message
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          maxLength: 4000
        attachments:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - clientId
      - type
    NewDestinationRequest:
      type: object
      properties:
        name:
          type:
          - string
          - 'null'
          maxLength: 300
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
    NewDocumentRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          description: Replaces the part's file name, which phones send percent-encoded.
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        kind:
          $ref: '#/components/schemas/DocumentKind'
        title:
          type:
          - string
          - 'null'
          maxLength: 200
        lotNumber:
          type:
          - string
          - 'null'
          maxLength: 60
      required:
      - file
      - kind
    NewInquiryRequest:
      type: object
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          minLength: 1
          maxLength: 4000
        attachmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        type:
          $ref: '#/components/schemas/InquiryType'
        subject:
          oneOf:
          - type: string
            maxLength: 120
            minLength: 3
          - type: string
            maxLength: 0
        productId:
          type:
          - string
          - 'null'
          format: uuid
        orderId:
          type:
          - string
          - 'null'
          format: uuid
        orderLineId:
          type:
          - string
          - 'null'
          format: uuid
        lotNumber:
          type: string
          maxLength: 60
        category:
          oneOf:
          - $ref: '#/components/schemas/ClaimCategory'
          - $ref: '#/components/schemas/Null'
      required:
      - body
      - clientId
      - type
    NewOrderLineRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - productId
      - quantity
      - unit
    NewOrderRequest:
      type: object
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        poNumber:
          type:
          - string
          - 'null'
          maxLength: 60
        shipTo:
          type:
          - string
          - 'null'
          maxLength: 300
        requestedDate:
          type:
          - string
          - 'null'
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewOrderLineRequest'
          maxItems: 200
      required:
      - lines
    NewShipmentLineRequest:
      type: object
      properties:
        orderLineId:
          type: string
          format: uuid
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        lotNumber:
          type:
          - string
          - 'null'
          maxLength: 60
        bestBefore:
          type:
          - string
          - 'null'
          format: date
      required:
      - orderLineId
      - quantity
    NewShipmentRequest:
      type: object
      properties:
        number:
          type:
          - string
          - 'null'
          maxLength: 60
        carrierRef:
          type:
          - string
          - 'null'
          maxLength: 60
        destination:
          $ref: '#/components/schemas/NewDestinationRequest'
        eta:
          type:
          - string
          - 'null'
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewShipmentLineRequest'
          maxItems: 200
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        mode:
          $ref: '#/components/schemas/ShipmentMode'
      required:
      - mode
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
    'Null':
      type: 'null'
    OrderCompany:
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
    OrderDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        companyId:
          type: string
          format: uuid
        company:
          $ref: '#/components/schemas/OrderCompany'
        orderDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/OrderStatus'
        eta:
          type:
          - string
          - 'null'
          format: date
        nextShipmentEta:
          type:
          - string
          - 'null'
          format: date
          description: The earliest ETA of an undelivered shipment. An open order
            is delayed when this date or `eta` is before the viewer's date.
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        poNumber:
          type:
          - string
          - 'null'
        firstProductName:
          type:
          - string
          - 'null'
        lineCount:
          type: integer
        appNumber:
          type:
          - string
          - 'null'
        shipTo:
          type:
          - string
          - 'null'
        requestedDate:
          type:
          - string
          - 'null'
          format: date
        nextStatuses:
          type: array
          items:
            $ref: '#/components/schemas/OrderStatus'
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        shipments:
          type: array
          items:
            $ref: '#/components/schemas/Shipment'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/ShippingDocument'
        history:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
          description: Newest first.
      required:
      - appNumber
      - company
      - companyId
      - deliveredAt
      - documents
      - eta
      - firstProductName
      - history
      - id
      - lineCount
      - lines
      - nextShipmentEta
      - nextStatuses
      - number
      - orderDate
      - poNumber
      - requestedDate
      - shipTo
      - shipments
      - status
    OrderEtaChangeRequest:
      type: object
      properties:
        eta:
          type:
          - string
          - 'null'
          format: date
        reason:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - eta
    OrderEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        orderNumber:
          type: string
        kind:
          $ref: '#/components/schemas/OrderEventKind'
        to:
          oneOf:
          - $ref: '#/components/schemas/OrderStatus'
          - $ref: '#/components/schemas/Null'
        fromEta:
          type:
          - string
          - 'null'
          format: date
        toEta:
          type:
          - string
          - 'null'
          format: date
        shipment:
          oneOf:
          - $ref: '#/components/schemas/ShipmentSummary'
          - type: 'null'
        document:
          oneOf:
          - $ref: '#/components/schemas/ShippingDocument'
          - type: 'null'
        note:
          type:
          - string
          - 'null'
        actor:
          oneOf:
          - $ref: '#/components/schemas/Author'
          - type: 'null'
        at:
          type: string
          format: date-time
        from:
          oneOf:
          - $ref: '#/components/schemas/OrderStatus'
          - $ref: '#/components/schemas/Null'
      required:
      - actor
      - at
      - document
      - from
      - fromEta
      - id
      - kind
      - note
      - orderId
      - orderNumber
      - shipment
      - to
      - toEta
    OrderEventKind:
      enum:
      - status_changed
      - eta_changed
      - shipment_added
      - shipment_corrected
      - shipment_delivered
      - shipment_voided
      - document_added
      - document_withdrawn
      type: string
    OrderLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lineNumber:
          type: integer
        productId:
          type: string
          format: uuid
        productCode:
          type: string
        productName:
          type: string
        isProductArchived:
          type: boolean
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        unit:
          $ref: '#/components/schemas/Unit'
        shippedQuantity:
          type:
          - string
          - 'null'
          description: A plain decimal, such as `12.500`.
      required:
      - id
      - isProductArchived
      - lineNumber
      - productCode
      - productId
      - productName
      - quantity
      - shippedQuantity
      - unit
    OrderLineUpsertRequest:
      type: object
      properties:
        lineNumber:
          type: integer
          maximum: 999999999
          minimum: 1
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        productCode:
          type: string
          minLength: 1
          maxLength: 40
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - lineNumber
    OrderStatus:
      enum:
      - received
      - confirmed
      - in_production
      - shipped
      - in_transit
      - delivered
      - cancelled
      type: string
    OrderStatusChangeRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/OrderStatus'
        note:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - status
    OrderSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        companyId:
          type: string
          format: uuid
        company:
          $ref: '#/components/schemas/OrderCompany'
        orderDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/OrderStatus'
        eta:
          type:
          - string
          - 'null'
          format: date
        nextShipmentEta:
          type:
          - string
          - 'null'
          format: date
          description: The earliest ETA of an undelivered shipment. An open order
            is delayed when this date or `eta` is before the viewer's date.
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        poNumber:
          type:
          - string
          - 'null'
        firstProductName:
          type:
          - string
          - 'null'
        lineCount:
          type: integer
      required:
      - company
      - companyId
      - deliveredAt
      - eta
      - firstProductName
      - id
      - lineCount
      - nextShipmentEta
      - number
      - orderDate
      - poNumber
      - status
    OrderUpsertRequest:
      type: object
      properties:
        customerNumber:
          type: string
          minLength: 1
          maxLength: 40
        appOrderNumber:
          type:
          - string
          - 'null'
          maxLength: 40
        poNumber:
          type:
          - string
          - 'null'
          maxLength: 60
        orderDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/OrderStatus'
        eta:
          type:
          - string
          - 'null'
          format: date
        shipTo:
          type:
          - string
          - 'null'
          maxLength: 300
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineUpsertRequest'
          maxItems: 200
        shipments:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentUpsertRequest'
          maxItems: 200
    PaginatedAppOrderList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AppOrder'
        nextCursor:
          type:
          - string
          - 'null'
    PaginatedDeletionRequestList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
        nextCursor:
          type:
          - string
          - 'null'
    PaginatedDownloadList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Download'
        nextCursor:
          type:
          - string
          - 'null'
    PaginatedInquirySummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InquirySummary'
        nextCursor:
          type:
          - string
          - 'null'
    PaginatedMeetingList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        nextCursor:
          type:
          - string
          - 'null'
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
    PaginatedOrderSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrderSummary'
        nextCursor:
          type:
          - string
          - 'null'
    PaginatedProductCardList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProductCard'
        nextCursor:
          type:
          - string
          - 'null'
    PatchedDownloadUpdateRequest:
      type: object
      properties:
        localUri:
          type: string
          description: The local copy's path, relative to the app's document directory.
          maxLength: 1000
        version:
          type: integer
          minimum: 1
          description: The downloaded version; by default the current one.
    PatchedMeetingUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type:
          - string
          - 'null'
          maxLength: 300
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        notifyOrders:
          type: boolean
        notifyInquiries:
          type: boolean
    PatchedShipmentCorrectionRequest:
      type: object
      properties:
        number:
          type:
          - string
          - 'null'
          maxLength: 60
        carrierRef:
          type:
          - string
          - 'null'
          maxLength: 60
        destination:
          $ref: '#/components/schemas/NewDestinationRequest'
        eta:
          type:
          - string
          - 'null'
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewShipmentLineRequest'
          maxItems: 200
        mode:
          $ref: '#/components/schemas/ShipmentMode'
        note:
          type:
          - string
          - 'null'
          maxLength: 500
    PingClientFrameRequest:
      type: object
      properties:
        type:
          type: string
          const: ping
      required:
      - type
    Position:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - at
      - lat
      - lng
    PositionBatchRequest:
      type: object
      properties:
        positions:
          type: array
          items:
            $ref: '#/components/schemas/CarrierPositionRequest'
          maxItems: 1000
      required:
      - positions
    PositionBatchResult:
      type: object
      properties:
        acceptedCount:
          type: integer
        refused:
          type: array
          items:
            $ref: '#/components/schemas/RefusedPosition'
      required:
      - acceptedCount
      - refused
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - at
      - lat
      - lng
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        form:
          type: string
        isArchived:
          type: boolean
        industries:
          type: array
          items:
            type: string
        applications:
          type: array
          items:
            type: string
        isBookmarked:
          type: boolean
        description:
          type: string
        searchTerms:
          type: array
          items:
            type: string
        characteristics:
          type: object
          additionalProperties:
            type: string
        techFiles:
          type: array
          items:
            $ref: '#/components/schemas/TechFile'
      required:
      - applications
      - characteristics
      - code
      - description
      - form
      - id
      - industries
      - isArchived
      - isBookmarked
      - name
      - searchTerms
      - techFiles
    ProductCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        form:
          type: string
        isArchived:
          type: boolean
        industries:
          type: array
          items:
            type: string
        applications:
          type: array
          items:
            type: string
        isBookmarked:
          type: boolean
      required:
      - applications
      - code
      - form
      - id
      - industries
      - isArchived
      - isBookmarked
      - name
    ProductFacets:
      type: object
      properties:
        totalCount:
          type: integer
        industries:
          type: array
          items:
            $ref: '#/components/schemas/FacetValue'
        applications:
          type: array
          items:
            $ref: '#/components/schemas/FacetValue'
        characteristics:
          type: array
          items:
            $ref: '#/components/schemas/CharacteristicFacet'
      required:
      - applications
      - characteristics
      - industries
      - totalCount
    ProductPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProductCard'
        totalCount:
          type: integer
        page:
          type: integer
      required:
      - page
      - results
      - totalCount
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
    ReadClientFrameRequest:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
          description: Required for a manager.
        type:
          type: string
          const: read
        sequenceNumber:
          type: integer
          minimum: 0
          description: The last message on screen. Defaults to the newest one.
      required:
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
    RefusedPosition:
      type: object
      properties:
        index:
          type: integer
        code:
          type: string
          description: '`validation_error` or `no_matching_shipment`.'
        message:
          type: string
      required:
      - code
      - index
      - message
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
    Shipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        mode:
          $ref: '#/components/schemas/ShipmentMode'
        carrierRef:
          type:
          - string
          - 'null'
        orderId:
          type: string
          format: uuid
        destination:
          $ref: '#/components/schemas/Destination'
        eta:
          type:
          - string
          - 'null'
          format: date
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        isTrackable:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentLine'
      required:
      - carrierRef
      - deliveredAt
      - destination
      - eta
      - id
      - isTrackable
      - lines
      - mode
      - number
      - orderId
    ShipmentLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderLineId:
          type: string
          format: uuid
        productName:
          type: string
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        unit:
          $ref: '#/components/schemas/Unit'
        lotNumber:
          type:
          - string
          - 'null'
        bestBefore:
          type:
          - string
          - 'null'
          format: date
      required:
      - bestBefore
      - id
      - lotNumber
      - orderLineId
      - productName
      - quantity
      - unit
    ShipmentLineUpsertRequest:
      type: object
      properties:
        lineNumber:
          type: integer
          maximum: 999999999
          minimum: 1
        quantity:
          type: string
          description: A plain decimal, such as `12.500`.
        lotNumber:
          type:
          - string
          - 'null'
          maxLength: 60
        bestBefore:
          type:
          - string
          - 'null'
          format: date
      required:
      - lineNumber
    ShipmentMode:
      enum:
      - truck
      - ship
      type: string
    ShipmentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        mode:
          $ref: '#/components/schemas/ShipmentMode'
        carrierRef:
          type:
          - string
          - 'null'
      required:
      - carrierRef
      - id
      - mode
      - number
    ShipmentUpsertRequest:
      type: object
      properties:
        shipmentNumber:
          type: string
          minLength: 1
          maxLength: 60
        mode:
          $ref: '#/components/schemas/ShipmentMode'
        carrierRef:
          type:
          - string
          - 'null'
          maxLength: 60
        destination:
          type:
          - string
          - 'null'
          maxLength: 300
        destinationCoordinates:
          $ref: '#/components/schemas/CoordinatesRequest'
        eta:
          type:
          - string
          - 'null'
          format: date
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentLineUpsertRequest'
          maxItems: 200
      required:
      - shipmentNumber
    ShippingDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        orderId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        title:
          type: string
        lotNumber:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        withdrawnAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - createdAt
      - fileName
      - id
      - kind
      - lotNumber
      - mimeType
      - orderId
      - sizeBytes
      - title
      - withdrawnAt
    SourceType:
      enum:
      - tech_file
      - shipping_doc
      type: string
    TechFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        productId:
          type: string
          format: uuid
        title:
          type: string
        fileType:
          type: string
          description: The extension, such as `pdf`.
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
      required:
      - fileName
      - fileType
      - id
      - mimeType
      - productId
      - sizeBytes
      - title
      - updatedAt
      - version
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
    Tracking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        mode:
          $ref: '#/components/schemas/ShipmentMode'
        carrierRef:
          type:
          - string
          - 'null'
        orderId:
          type: string
          format: uuid
        destination:
          $ref: '#/components/schemas/Destination'
        eta:
          type:
          - string
          - 'null'
          format: date
        orderNumber:
          type: string
        orderEta:
          type:
          - string
          - 'null'
          format: date
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        positionAt:
          type:
          - string
          - 'null'
          format: date-time
        trail:
          type: array
          items:
            $ref: '#/components/schemas/Position'
      required:
      - carrierRef
      - destination
      - eta
      - id
      - lat
      - lng
      - mode
      - number
      - orderEta
      - orderId
      - orderNumber
      - positionAt
      - trail
    TypingClientFrameRequest:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
          description: Required for a manager.
        type:
          type: string
          const: typing
      required:
      - type
    Unit:
      enum:
      - kg
      - t
      - bag
      - drum
      type: string
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          description: Replaces the part's file name, which phones send percent-encoded.
      required:
      - file
    UpsertResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        eta:
          type:
          - string
          - 'null'
          format: date
        isCreated:
          type: boolean
        isChanged:
          type: boolean
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/UpsertWarning'
          description: The values that were skipped.
      required:
      - eta
      - id
      - isChanged
      - isCreated
      - number
      - status
      - warnings
    UpsertWarning:
      type: object
      properties:
        field:
          type: string
        message:
          type: string
      required:
      - field
      - message
    WithdrawnDownloads:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LocalCopy'
      required:
      - results
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    apiKey:
      type: http
      scheme: bearer
      description: A key from the web portal.
