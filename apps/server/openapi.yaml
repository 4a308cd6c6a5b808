openapi: 3.0.3
info:
  title: Playbow API
  version: 1.0.0
paths:
  /auth/apple:
    post:
      operationId: auth_apple_create
      description: Base class of the routes that need no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email/start:
    post:
      operationId: auth_email_start_create
      description: Base class of the routes that need no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailStartRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email/verify:
    post:
      operationId: auth_email_verify_create
      description: Base class of the routes that need no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Base class of the routes that need no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Base class of the routes that need no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deck:
    get:
      operationId: deck_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: query
        name: selectedDogId
        schema:
          type: string
          format: uuid
      tags:
      - deck
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deck'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs:
    post:
      operationId: dogs_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DogInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dog'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dogs/{id}:
    get:
      operationId: dogs_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: selectedDogId
        schema:
          type: string
          format: uuid
      tags:
      - dogs
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DogProfile'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: dogs_partial_update
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDogInputRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dog'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: dogs_destroy
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dogs
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Base class of the routes that need no access token.
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches:
    get:
      operationId: matches_list
      description: Answers GET with `get_queryset()` as `{results}`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - matches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/{id}:
    get:
      operationId: matches_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/{id}/messages:
    get:
      operationId: matches_messages_list
      description: Answers GET with `get_queryset()` as `{results}`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/{id}/read:
    post:
      operationId: matches_read_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageReadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/{id}/seen:
    post:
      operationId: matches_seen_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/summary:
    get:
      operationId: matches_summary_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - matches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchSummary'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileInputRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/filter:
    get:
      operationId: me_filter_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Filter'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: me_filter_update
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FilterRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Filter'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/location:
    get:
      operationId: me_location_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coordinates'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: me_location_update
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoordinatesRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-settings:
    get:
      operationId: me_notification_settings_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_notification_settings_partial_update
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: media_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: Answers GET with `get_queryset()` as `{results}`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: notifications_read_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationReadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/summary:
    get:
      operationId: notifications_summary_retrieve
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSummary'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /push-tokens:
    post:
      operationId: push_tokens_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - push-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /swipes:
    post:
      operationId: swipes_create
      description: Exposes the caller, whom BearerAuthentication and IsAuthenticated
        have already verified.
      tags:
      - swipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SwipeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SwipeResult'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AppleSignInRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
        authorizationCode:
          type: string
          minLength: 1
      required:
      - authorizationCode
      - identityToken
      - nonce
    Coordinates:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    CoordinatesRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    Deck:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeckCard'
      required:
      - results
    DeckCard:
      type: object
      properties:
        dogId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        sex:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        size:
          enum:
          - small
          - medium
          - large
          - null
          type: string
          x-spec-enum-id: fc68282295492d17
          nullable: true
        birthYear:
          type: integer
          nullable: true
        personalityType:
          enum:
          - explorer
          - cuddler
          - athlete
          - guardian
          - clown
          - null
          type: string
          x-spec-enum-id: 39a6eb80aaf19157
          nullable: true
        distanceKm:
          type: integer
        compatibility:
          type: integer
          nullable: true
      required:
      - birthYear
      - compatibility
      - distanceKm
      - dogId
      - name
      - ownerId
      - personalityType
      - photoUrl
      - sex
      - size
    Dog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        ownerId:
          type: string
          format: uuid
        sex:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        breed:
          type: string
          nullable: true
        birthYear:
          type: integer
          nullable: true
        size:
          enum:
          - small
          - medium
          - large
          - null
          type: string
          x-spec-enum-id: fc68282295492d17
          nullable: true
        description:
          type: string
          nullable: true
        isNeutered:
          type: boolean
          nullable: true
        isVaccinated:
          type: boolean
          nullable: true
        personalityType:
          enum:
          - explorer
          - cuddler
          - athlete
          - guardian
          - clown
          - null
          type: string
          x-spec-enum-id: 39a6eb80aaf19157
          nullable: true
        quizVector:
          type: array
          items:
            type: integer
          nullable: true
      required:
      - birthYear
      - breed
      - description
      - id
      - isNeutered
      - isVaccinated
      - name
      - ownerId
      - personalityType
      - photoUrl
      - quizVector
      - sex
      - size
    DogInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        photoUrl:
          type: string
          minLength: 1
        sex:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        breed:
          type: string
          nullable: true
          maxLength: 50
        birthYear:
          type: integer
          minimum: 1995
          nullable: true
        size:
          enum:
          - small
          - medium
          - large
          - null
          type: string
          x-spec-enum-id: fc68282295492d17
          nullable: true
        description:
          type: string
          nullable: true
          maxLength: 200
        isNeutered:
          type: boolean
          nullable: true
        isVaccinated:
          type: boolean
          nullable: true
      required:
      - name
      - photoUrl
      - sex
    DogProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        ownerId:
          type: string
          format: uuid
        sex:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        breed:
          type: string
          nullable: true
        birthYear:
          type: integer
          nullable: true
        size:
          enum:
          - small
          - medium
          - large
          - null
          type: string
          x-spec-enum-id: fc68282295492d17
          nullable: true
        description:
          type: string
          nullable: true
        isNeutered:
          type: boolean
          nullable: true
        isVaccinated:
          type: boolean
          nullable: true
        personalityType:
          enum:
          - explorer
          - cuddler
          - athlete
          - guardian
          - clown
          - null
          type: string
          x-spec-enum-id: 39a6eb80aaf19157
          nullable: true
        quizVector:
          type: array
          items:
            type: integer
          nullable: true
        owner:
          $ref: '#/components/schemas/OwnerSummary'
        distanceKm:
          type: integer
          nullable: true
        compatibility:
          type: integer
          nullable: true
      required:
      - birthYear
      - breed
      - compatibility
      - description
      - distanceKm
      - id
      - isNeutered
      - isVaccinated
      - name
      - owner
      - ownerId
      - personalityType
      - photoUrl
      - quizVector
      - sex
      - size
    DogSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
      required:
      - id
      - name
      - photoUrl
    EmailStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailVerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
    Filter:
      type: object
      properties:
        gender:
          enum:
          - any
          - female
          - male
          - nonbinary
          type: string
          x-spec-enum-id: 80e2de2a7932f597
        accountType:
          enum:
          - any
          - owner
          - walker
          - rescue
          type: string
          x-spec-enum-id: f5bc6f8d8be012a4
        maxKm:
          type: integer
          maximum: 50
          minimum: 1
        dogSizes:
          type: array
          items:
            enum:
            - small
            - medium
            - large
            type: string
            x-spec-enum-id: fc68282295492d17
          default: []
          maxItems: 3
      required:
      - accountType
      - gender
      - maxKm
    FilterRequest:
      type: object
      properties:
        gender:
          enum:
          - any
          - female
          - male
          - nonbinary
          type: string
          x-spec-enum-id: 80e2de2a7932f597
        accountType:
          enum:
          - any
          - owner
          - walker
          - rescue
          type: string
          x-spec-enum-id: f5bc6f8d8be012a4
        maxKm:
          type: integer
          maximum: 50
          minimum: 1
        dogSizes:
          type: array
          items:
            enum:
            - small
            - medium
            - large
            type: string
            x-spec-enum-id: fc68282295492d17
          default: []
          maxItems: 3
      required:
      - accountType
      - gender
      - maxKm
    Match:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - pair
          - group
          type: string
          x-spec-enum-id: 1b095b0f182eabd1
        members:
          type: array
          items:
            $ref: '#/components/schemas/MatchMember'
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
          readOnly: true
        unreadCount:
          type: integer
        isReadOnly:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - isReadOnly
      - kind
      - lastMessage
      - members
      - unreadCount
    MatchClosed:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    MatchMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        isDeleted:
          type: boolean
        hasBooped:
          type: boolean
        dog:
          allOf:
          - $ref: '#/components/schemas/DogSummary'
          nullable: true
      required:
      - dog
      - hasBooped
      - id
      - isDeleted
      - name
      - photoUrl
    MatchSummary:
      type: object
      properties:
        unreadCount:
          type: integer
        unseenMatches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - unreadCount
      - unseenMatches
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        matchId:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 1000
        meetupId:
          type: string
          format: uuid
          nullable: true
        sentAt:
          type: string
          format: date-time
      required:
      - body
      - clientId
      - id
      - matchId
      - meetupId
      - senderId
      - sentAt
      - sequence
    MessageReadRequest:
      type: object
      properties:
        messageId:
          type: string
          format: uuid
      required:
      - messageId
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - match
          - group_match
          - message
          - nearby_live
          - safety_contact_added
          - meetup_proposed
          - meetup_accepted
          - meetup_declined
          - meetup_cancelled
          - check_in_prompt
          - check_in_arrived
          - check_in_missed
          - departure_prompt
          - departure_confirmed
          - departure_missed
          - help_requested
          - alert_resolved
          type: string
          x-spec-enum-id: 0fae2e0a35e8959c
        title:
          type: string
        body:
          type: string
        targetId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - createdAt
      - id
      - kind
      - readAt
      - targetId
      - title
    NotificationReadRequest:
      type: object
      properties:
        notificationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - notificationIds
    NotificationSettings:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        meetups:
          type: boolean
        nearbyLive:
          type: boolean
      required:
      - matches
      - meetups
      - messages
      - nearbyLive
    NotificationSummary:
      type: object
      properties:
        unreadCount:
          type: integer
        unreadAlerts:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - unreadAlerts
      - unreadCount
    OwnerSummary:
      type: object
      description: A user as other users see them.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        accountType:
          enum:
          - owner
          - walker
          - rescue
          type: string
          x-spec-enum-id: ac1f584820adc7fb
      required:
      - accountType
      - id
      - name
      - photoUrl
    PaginatedMatchList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PatchedDogInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        photoUrl:
          type: string
          minLength: 1
        sex:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        breed:
          type: string
          nullable: true
          maxLength: 50
        birthYear:
          type: integer
          minimum: 1995
          nullable: true
        size:
          enum:
          - small
          - medium
          - large
          - null
          type: string
          x-spec-enum-id: fc68282295492d17
          nullable: true
        description:
          type: string
          nullable: true
          maxLength: 200
        isNeutered:
          type: boolean
          nullable: true
        isVaccinated:
          type: boolean
          nullable: true
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        meetups:
          type: boolean
        nearbyLive:
          type: boolean
    PatchedProfileInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        photoUrl:
          type: string
          minLength: 1
        gender:
          enum:
          - female
          - male
          - nonbinary
          - unspecified
          type: string
          x-spec-enum-id: df18cb54050cac97
        accountType:
          enum:
          - owner
          - walker
          - rescue
          type: string
          x-spec-enum-id: ac1f584820adc7fb
        timeZone:
          type: string
          minLength: 1
    Photo:
      type: object
      properties:
        photoUrl:
          type: string
      required:
      - photoUrl
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Profile:
      type: object
      description: A user as other users see them.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
        accountType:
          enum:
          - owner
          - walker
          - rescue
          type: string
          x-spec-enum-id: ac1f584820adc7fb
        email:
          type: string
        gender:
          enum:
          - female
          - male
          - nonbinary
          - unspecified
          type: string
          x-spec-enum-id: df18cb54050cac97
        timeZone:
          type: string
        hasLocation:
          type: boolean
          readOnly: true
        dogs:
          type: array
          items:
            $ref: '#/components/schemas/Dog'
          readOnly: true
      required:
      - accountType
      - dogs
      - email
      - gender
      - hasLocation
      - id
      - name
      - photoUrl
      - timeZone
    PushPayload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - match
          - group_match
          - message
          - nearby_live
          - safety_contact_added
          - meetup_proposed
          - meetup_accepted
          - meetup_declined
          - meetup_cancelled
          - check_in_prompt
          - check_in_arrived
          - check_in_missed
          - departure_prompt
          - departure_confirmed
          - departure_missed
          - help_requested
          - alert_resolved
          type: string
          x-spec-enum-id: 0fae2e0a35e8959c
        title:
          type: string
        body:
          type: string
        targetId:
          type: string
          format: uuid
      required:
      - body
      - id
      - kind
      - targetId
      - title
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    ServerEvents:
      type: object
      properties:
        chat:message:
          $ref: '#/components/schemas/Message'
        match:closed:
          $ref: '#/components/schemas/MatchClosed'
        match:new:
          $ref: '#/components/schemas/Match'
        push:message:
          $ref: '#/components/schemas/PushPayload'
      required:
      - chat:message
      - match:closed
      - match:new
      - push:message
    SwipeRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        dogId:
          type: string
          format: uuid
        direction:
          enum:
          - boop
          - pass
          type: string
          x-spec-enum-id: 5b7d144b10916e8e
      required:
      - clientId
      - direction
      - dogId
    SwipeResult:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - matches
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        userId:
          type: string
          format: uuid
      required:
      - accessToken
      - refreshToken
      - userId
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
