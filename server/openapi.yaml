openapi: 3.0.3
info:
  title: Wortfarbe API
  version: 1.0.0
  description: Accounts and sync. All times are milliseconds since the Unix epoch.
paths:
  /account:
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/exports:
    post:
      operationId: requestExport
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/exports/{export_id}:
    get:
      operationId: getExport
      parameters:
      - in: path
        name: export_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/apple:
    post:
      operationId: signInWithApple
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignIn'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/email/request:
    post:
      operationId: requestEmailCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignIn'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Reports whether this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          default: 0
        description: nextSince of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: pushChanges
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Changes'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AppleSignIn:
      type: object
      properties:
        idToken:
          type: string
          maxLength: 8192
        authorizationCode:
          type: string
          maxLength: 8192
        nonce:
          type: string
          description: The raw nonce, before hashing.
          maxLength: 256
      required:
      - authorizationCode
      - idToken
      - nonce
    Changes:
      type: object
      properties:
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
          description: At most 1000.
        quizSessions:
          type: array
          items:
            $ref: '#/components/schemas/QuizSession'
          description: At most 100.
      required:
      - favourites
      - quizSessions
    ChosenEnum:
      enum:
      - m
      - f
      - n
      type: string
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 1024
        language:
          type: string
          default: en
          description: ISO 639-1 code of the mail's language.
          maxLength: 16
      required:
      - email
    EmailCodeVerification:
      type: object
      properties:
        email:
          type: string
          maxLength: 1024
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        retryAfterSeconds:
          type: integer
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - invalid_email
      - code_incorrect
      - code_expired
      - too_many_attempts
      - rate_limited
      - invalid_id_token
      - provider_disabled
      - provider_unavailable
      - not_authenticated
      - session_expired
      - account_deleted
      - not_found
      - payload_too_large
      - service_unavailable
      - server_error
      type: string
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ExportStatus'
        url:
          type: string
          nullable: true
          readOnly: true
          description: An expiring link, once the file is ready.
      required:
      - id
      - status
      - url
    ExportStatus:
      enum:
      - pending
      - ready
      type: string
    Favourite:
      type: object
      properties:
        entryId:
          type: integer
          maximum: 999999
          minimum: 1
        addedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        deleted:
          type: boolean
      required:
      - addedAt
      - deleted
      - entryId
      - updatedAt
    GoogleSignIn:
      type: object
      properties:
        idToken:
          type: string
          maxLength: 8192
      required:
      - idToken
    Health:
      type: object
      properties:
        healthy:
          type: boolean
      required:
      - healthy
    PullResult:
      type: object
      properties:
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
          description: At most 1000.
        quizSessions:
          type: array
          items:
            $ref: '#/components/schemas/QuizSession'
          description: At most 100.
        nextSince:
          type: integer
        hasMore:
          type: boolean
        serverTime:
          type: integer
          description: The server's clock. Never a cursor.
      required:
      - favourites
      - hasMore
      - nextSince
      - quizSessions
      - serverTime
    PushResult:
      type: object
      properties:
        serverTime:
          type: integer
        rejectedFavourites:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        rejectedQuizSessions:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - rejectedFavourites
      - rejectedQuizSessions
      - serverTime
    QuizAnswer:
      type: object
      properties:
        entryId:
          type: integer
          maximum: 999999
          minimum: 1
        chosen:
          $ref: '#/components/schemas/ChosenEnum'
        correct:
          type: boolean
        at:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - at
      - chosen
      - correct
      - entryId
    QuizContent:
      type: object
      properties:
        source:
          $ref: '#/components/schemas/SourceEnum'
        sourceValue:
          type: string
          nullable: true
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        length:
          type: integer
          maximum: 50
          minimum: 0
        status:
          $ref: '#/components/schemas/QuizStatus'
        startedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        endedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        answers:
          type: array
          items:
            $ref: '#/components/schemas/QuizAnswer'
      required:
      - answers
      - endedAt
      - length
      - source
      - sourceValue
      - startedAt
      - status
    QuizSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        content:
          allOf:
          - $ref: '#/components/schemas/QuizContent'
          nullable: true
          description: null is a tombstone.
      required:
      - content
      - id
    QuizStatus:
      enum:
      - completed
      - abandoned
      type: string
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 8192
      required:
      - refreshToken
    Rejection:
      type: object
      properties:
        index:
          type: integer
          description: The record's index in the request's list.
        message:
          type: string
      required:
      - index
      - message
    Session:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
      - userId
    SignInResult:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        accessToken:
          type: string
        refreshToken:
          type: string
        email:
          type: string
          nullable: true
          description: For display only.
      required:
      - accessToken
      - email
      - refreshToken
      - userId
    SourceEnum:
      enum:
      - all
      - cefr
      - category
      - favourites
      - recent
      - review
      - mostMissed
      - retry
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
