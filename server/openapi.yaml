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
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        notifyOrders:
          type: boolean
        notifyInquiries:
          type: boolean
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
