openapi: 3.0.3
info:
  title: Pilotlight API
  version: 1.0.0
paths:
  /auth/device-removal:
    post:
      operationId: removeDevice
      description: Unregisters `pushToken` after a sign-out that did not reach the
        server.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInputRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/invite:
    post:
      operationId: acceptInvite
      description: The base of a view whose POST sets a password and starts a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteAcceptanceInputRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
  /auth/legal-links:
    get:
      operationId: getLegalLinks
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LegalLinks'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: resetPassword
      description: The base of a view whose POST sets a password and starts a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/regions:
    get:
      operationId: getRegions
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Regions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-code:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeInputRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenInputRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: signUp
      description: The base of a view whose POST sets a password and starts a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpInputRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
  /cards:
    get:
      operationId: listCards
      tags:
      - cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{cardId}:
    delete:
      operationId: removeCard
      parameters:
      - in: path
        name: cardId
        schema:
          type: string
        required: true
      tags:
      - cards
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/setup:
    post:
      operationId: createCardSetup
      tags:
      - cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardSetup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories:
    get:
      operationId: listCategories
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - categories
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CategoryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /change-log:
    get:
      operationId: listChangeLog
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - change-log
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeLogEntryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /coordinator-notes:
    get:
      operationId: listCoordinatorNotes
      description: Takes one ID. A job also has its restaurant's and vendor's notes.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: jobId
        schema:
          type: string
          format: uuid
      - in: query
        name: orgId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - coordinator-notes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoordinatorNotePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createCoordinatorNote
      description: Takes one of `jobId`, `orgId` and `vendorId`.
      tags:
      - coordinator-notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoordinatorNoteInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoordinatorNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoordinatorNote'
          description: ''
  /coordinator-notes/{noteId}:
    delete:
      operationId: deleteCoordinatorNote
      parameters:
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - coordinator-notes
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dispatch-rules:
    get:
      operationId: listDispatchRules
      tags:
      - dispatch-rules
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DispatchRule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dispatch-rules/{urgency}:
    put:
      operationId: updateDispatchRule
      parameters:
      - in: path
        name: urgency
        schema:
          type: string
        required: true
      tags:
      - dispatch-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DispatchRuleInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DispatchRule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dispatch-summary:
    get:
      operationId: getDispatchSummary
      parameters:
      - in: query
        name: dayCount
        schema:
          type: integer
          maximum: 7
          minimum: 1
          default: 1
        description: Includes today.
      - in: query
        name: timezone
        schema:
          type: string
          minLength: 1
          default: UTC
      tags:
      - dispatch-summary
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DispatchSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents:
    post:
      operationId: uploadDocument
      tags:
      - documents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment:
    get:
      operationId: listEquipment
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: includeArchived
        schema:
          type: boolean
          default: false
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: orgId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EquipmentPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createEquipment
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEquipmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
  /equipment/{equipmentId}:
    get:
      operationId: getEquipment
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateEquipment
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEquipmentInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Equipment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeEquipment
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/{equipmentId}/history:
    get:
      operationId: getEquipmentHistory
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EquipmentHistory'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/{equipmentId}/label.pdf:
    get:
      operationId: getEquipmentLabelPdf
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/{equipmentId}/self-check-fixes:
    post:
      operationId: recordSelfCheckFix
      parameters:
      - in: path
        name: equipmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - equipment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SelfCheckFixInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SelfCheckFix'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SelfCheckFix'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/import:
    post:
      operationId: importEquipment
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - equipment
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/EquipmentImportInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/import/template:
    get:
      operationId: getEquipmentImportTemplate
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /equipment/warnings:
    get:
      operationId: listEquipmentWarnings
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: equipmentIds
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - equipment
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EquipmentWarningsPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: openEvents
      description: |-
        A WebSocket with the subprotocols `bearer` and the access token.

        Each frame from the server is one SocketEvent.
      tags:
      - events
      security:
      - accessToken: []
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /external-services/{serviceId}:
    delete:
      operationId: removeExternalService
      parameters:
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - external-services
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files/{uploadId}:
    get:
      operationId: downloadFile
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: query
        name: expires
        schema:
          type: integer
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          $ref: '#/components/schemas/FileVariant'
        required: true
      tags:
      - files
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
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
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home:
    get:
      operationId: getHome
      parameters:
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - home
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home/changes:
    get:
      operationId: getHomeChanges
      parameters:
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: nextStep
        schema:
          type: array
          items:
            $ref: '#/components/schemas/NextStep'
          maxItems: 15
          minItems: 1
        description: The `scope.nextSteps` of the socket events to apply.
        required: true
      - in: query
        name: topic
        schema:
          type: array
          items:
            $ref: '#/components/schemas/ChangeTopic'
          maxItems: 8
        description: Their `scope.topics`.
      tags:
      - home
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeChanges'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inspection-summaries:
    get:
      operationId: listInspectionSummaries
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - inspection-summaries
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites:
    get:
      operationId: listInvites
      description: The base of a view whose POST sends an invite and returns its code.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: role
        schema:
          $ref: '#/components/schemas/Role'
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - invites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createInvite
      description: The base of a view whose POST sends an invite and returns its code.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentInvite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentInvite'
          description: ''
  /invites/{inviteId}:
    delete:
      operationId: revokeInvite
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/{inviteId}/resend:
    post:
      operationId: resendInvite
      description: The base of a view whose POST sends an invite and returns its code.
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentInvite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientIdInputRequest'
  /invoices:
    get:
      operationId: listInvoices
      parameters:
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
          maxLength: 3
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: hasPaymentNotice
        schema:
          type: boolean
          nullable: true
      - in: query
        name: isWaitingForMe
        schema:
          type: boolean
          nullable: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: orgId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: status
        schema:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceStatus'
          maxItems: 4
        description: If it excludes `paid`, the earliest dueOn is first. Otherwise
          the latest change of status is.
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/approval-summary:
    get:
      operationId: getInvoiceApprovalSummary
      parameters:
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceTotal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/next-number:
    get:
      operationId: suggestInvoiceNumber
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceNumberSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs:
    get:
      operationId: listJobs
      parameters:
      - in: query
        name: categoryGroup
        schema:
          $ref: '#/components/schemas/CategoryGroup'
      - in: query
        name: categoryId
        schema:
          type: string
          format: uuid
      - in: query
        name: claimedById
        schema:
          type: string
          format: uuid
        description: Only for a coordinator.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        description: The first day of request.
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        description: The last day of request.
      - in: query
        name: equipmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: hasEquipment
        schema:
          type: boolean
          nullable: true
      - in: query
        name: isClaimed
        schema:
          type: boolean
          nullable: true
        description: Only for a coordinator.
      - in: query
        name: isPlanned
        schema:
          type: boolean
          nullable: true
      - in: query
        name: isStalled
        schema:
          type: boolean
          nullable: true
      - in: query
        name: isWaitingForMe
        schema:
          type: boolean
          nullable: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: needsTechnician
        schema:
          type: boolean
          nullable: true
        description: Accepted, with work left and no technician.
      - in: query
        name: nextStep
        schema:
          type: array
          items:
            $ref: '#/components/schemas/NextStep'
          maxItems: 15
      - in: query
        name: ordering
        schema:
          allOf:
          - $ref: '#/components/schemas/JobOrdering'
          default: newest
      - in: query
        name: orgId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: planId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: segment
        schema:
          $ref: '#/components/schemas/JobSegment'
      - in: query
        name: spentFrom
        schema:
          type: string
          format: date
        description: The first day of invoice approval.
      - in: query
        name: spentTo
        schema:
          type: string
          format: date
        description: The last day of invoice approval.
      - in: query
        name: status
        schema:
          type: array
          items:
            $ref: '#/components/schemas/JobStatus'
          maxItems: 12
      - in: query
        name: technicianId
        schema:
          type: string
          format: uuid
      - in: query
        name: updatedSince
        schema:
          type: string
          format: date-time
      - in: query
        name: urgency
        schema:
          $ref: '#/components/schemas/Urgency'
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createJob
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}:
    get:
      operationId: getJob
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateRequest
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRequestInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/appointments:
    post:
      operationId: proposeSlots
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotsInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/appointments/{appointmentId}/confirmation:
    post:
      operationId: confirmSlot
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientIdInputRequest'
  /jobs/{jobId}/appointments/{appointmentId}/missed:
    post:
      operationId: reportMissedVisit
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MissedVisitInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/appointments/{appointmentId}/time:
    post:
      operationId: correctVisitTime
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitTimeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/assignment:
    post:
      operationId: assignVendor
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/assignment/decision:
    post:
      operationId: decideAssignment
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentDecisionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/assignment/removal:
    post:
      operationId: unassignVendor
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/assignment/replacement:
    post:
      operationId: replaceVendor
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplacementInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/call-out:
    get:
      operationId: listCallOutOptions
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Lists the windows of this day at the location.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallOutOptionPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendCallOut
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallOutInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/cancellation:
    post:
      operationId: cancelJob
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/claim:
    post:
      operationId: claimJob
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/claim/release:
    post:
      operationId: releaseClaim
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/completion/decision:
    post:
      operationId: decideCompletion
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompletionDecisionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/completion/unrepaired:
    post:
      operationId: closeUnrepaired
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/dispatch-outlook:
    get:
      operationId: getDispatchOutlook
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DispatchOutlook'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/equipment:
    get:
      operationId: getJobEquipmentReport
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobEquipmentReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/events:
    get:
      operationId: listJobEvents
      description: List the job's events, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobEventPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/follow-up:
    post:
      operationId: setFollowUp
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowUpInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/invoice:
    post:
      operationId: submitInvoice
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/invoice/decision:
    post:
      operationId: decideInvoice
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceDecisionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/matches:
    get:
      operationId: getJobMatches
      parameters:
      - in: query
        name: allAreas
        schema:
          type: boolean
          default: false
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobMatches'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/messages:
    get:
      operationId: listMessages
      description: List the job's messages, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendMessage
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/messages/read:
    post:
      operationId: markMessagesRead
      parameters:
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageReadInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/overlapping-visits:
    get:
      operationId: listOverlappingVisits
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: isSameTechnicianOnly
        schema:
          type: boolean
          default: false
        description: Lists only the visits of the job's technician. If that is the
          caller or nobody, they are the caller's and the unassigned ones.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OverlappingVisitPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment:
    post:
      operationId: payInvoice
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment/notice:
    post:
      operationId: sendPaymentNotice
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentNoticeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment/notice/withdrawal:
    post:
      operationId: withdrawPaymentNotice
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeWithdrawalInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment/record:
    post:
      operationId: recordPayment
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordedPaymentInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment/reversal:
    post:
      operationId: reversePayment
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReversalInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/payment/waiver:
    post:
      operationId: waivePayment
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WaiverInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/quote:
    post:
      operationId: submitQuote
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/quote/decision:
    post:
      operationId: decideQuote
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteDecisionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/rating:
    post:
      operationId: rateVendor
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RatingInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/reassignment-request:
    post:
      operationId: requestReassignment
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReassignmentInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/reschedule:
    post:
      operationId: requestReschedule
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/technician:
    post:
      operationId: assignTechnician
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TechnicianInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/urgency:
    post:
      operationId: changeUrgency
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UrgencyInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/visit/arrival-estimate:
    post:
      operationId: sendArrivalEstimate
      description: The base of a view whose POST takes an action on a job.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArrivalEstimateInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/visit/finish:
    post:
      operationId: finishVisit
      description: The base of a view whose POST a phone can queue, with `occurredAt`.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitReportInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        '204':
          description: 'Only with `occurredAt`: accepted from a former technician.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/{jobId}/visit/start:
    post:
      operationId: startVisit
      description: The base of a view whose POST a phone can queue, with `occurredAt`.
      parameters:
      - in: header
        name: X-Event-Limit
        schema:
          type: integer
        description: Limits `events` to the newest 1 to 200. Other values are ignored.
      - in: path
        name: jobId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitStartInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        '204':
          description: 'Only with `occurredAt`: accepted from a former technician.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /jobs/counts:
    get:
      operationId: getJobCounts
      tags:
      - jobs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations:
    get:
      operationId: listLocations
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: includeArchived
        schema:
          type: boolean
          default: false
      - in: query
        name: orgId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createLocation
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLocationInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
  /locations/{locationId}:
    get:
      operationId: getLocation
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateLocation
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLocationInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/coverage/{categoryId}:
    get:
      operationId: getCoverage
      parameters:
      - in: path
        name: categoryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coverage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/external-services:
    post:
      operationId: recordExternalService
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExternalServiceInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRecord'
          description: ''
  /locations/{locationId}/inspection-record:
    get:
      operationId: getInspectionRecord
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/inspection-record.pdf:
    get:
      operationId: getInspectionPdf
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/kitchen-profile:
    get:
      operationId: getKitchenProfile
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KitchenProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveKitchenProfile
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KitchenAnswersInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KitchenProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/labels.pdf:
    get:
      operationId: getLocationLabelsPdf
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{locationId}/plan-vendors:
    get:
      operationId: listPlanVendors
      parameters:
      - in: query
        name: categoryId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: locationId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanVendorPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/import:
    post:
      operationId: importLocations
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - locations
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LocationImportInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/import/template:
    get:
      operationId: getLocationImportTemplate
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      tags:
      - locations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-rules:
    get:
      operationId: listMaintenanceRules
      tags:
      - maintenance-rules
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRulePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-rules/{key}:
    put:
      operationId: setRuleInterval
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - maintenance-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RuleInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRule'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion:
    get:
      operationId: getDeletionPreview
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: deleteAccount
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/device:
    put:
      operationId: registerDevice
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email:
    post:
      operationId: requestEmailChange
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email/code:
    post:
      operationId: resendVerificationCode
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientIdInputRequest'
  /me/email/verification:
    post:
      operationId: verifyEmail
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: setNotificationPreference
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: changePassword
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/pending-email:
    delete:
      operationId: cancelEmailChange
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/unread-counts:
    get:
      operationId: getUnreadCounts
      parameters:
      - in: query
        name: jobId
        schema:
          type: string
          format: uuid
        description: Counts this job's messages, not all current jobs'.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: listMembers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: role
        schema:
          $ref: '#/components/schemas/Role'
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{memberId}:
    patch:
      operationId: changeMemberRole
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{notificationId}:
    get:
      operationId: getNotification
      parameters:
      - in: path
        name: notificationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      description: Mark one notification, those of one job, or with an empty body
        all.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationReadInputRequest'
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation:
    get:
      operationId: getOwnOrganisation
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateOrganisation
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation/call-out-estimate:
    get:
      operationId: getCallOutEstimate
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallOutEstimate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation/ledger-accounts:
    get:
      operationId: getLedgerAccounts
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerAccounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateLedgerAccounts
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLedgerAccountsInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerAccounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation/vendors:
    get:
      operationId: listOrganisationVendors
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - organisation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationVendorPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisations:
    get:
      operationId: listOrganisations
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - organisations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisations/{orgId}:
    get:
      operationId: getOrganisation
      parameters:
      - in: path
        name: orgId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisations/{orgId}/members:
    get:
      operationId: listOrganisationMembers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: orgId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - organisations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisations/{orgId}/suspension:
    post:
      operationId: suspendOrganisation
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: orgId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientIdInputRequest'
    delete:
      operationId: endSuspension
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: orgId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisations/{orgId}/tax-rate:
    post:
      operationId: setTaxRate
      description: Set the tax rate of all of the locations, or of none.
      parameters:
      - in: path
        name: orgId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkTaxRateInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payable-invoices:
    get:
      operationId: listPayableInvoices
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: hasPaymentNotice
        schema:
          type: boolean
          nullable: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: ordering
        schema:
          allOf:
          - $ref: '#/components/schemas/PayableOrdering'
          default: approved_on
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - payable-invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayableInvoicePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payable-vendors:
    get:
      operationId: listPayableVendors
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - payable-vendors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayableVendorPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    post:
      operationId: uploadPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plan-requests:
    get:
      operationId: listPlanRequests
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: status
        schema:
          $ref: '#/components/schemas/PlanRequestStatus'
      tags:
      - plan-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanRequestPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPlanRequest
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - plan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanRequestInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanRequest'
          description: ''
  /plan-requests/{planRequestId}:
    delete:
      operationId: deletePlanRequest
      parameters:
      - in: path
        name: planRequestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plan-requests
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plan-requests/{planRequestId}/decline:
    post:
      operationId: declinePlanRequest
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: planRequestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plan-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanRequestDeclineInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: listPlans
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - plans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPlan
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
  /plans/{planId}:
    get:
      operationId: getPlan
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updatePlan
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlanInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/end:
    post:
      operationId: endPlan
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientIdInputRequest'
  /rate-cards:
    get:
      operationId: listRateCards
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: vendorId
        schema:
          type: string
          format: uuid
      tags:
      - rate-cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateCardPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createRateCard
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - rate-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateCardInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateCard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateCard'
          description: ''
  /rate-cards/{rateCardId}:
    patch:
      operationId: updateRateCard
      parameters:
      - in: path
        name: rateCardId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rate-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRateCardInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateCard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteRateCard
      parameters:
      - in: path
        name: rateCardId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rate-cards
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-cards/bulk:
    post:
      operationId: setRates
      description: Give one vendor the same rates for many categories.
      tags:
      - rate-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkRatesInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-cards/deletion:
    post:
      operationId: deleteRateCards
      description: Delete all of the rate cards, or none.
      tags:
      - rate-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateCardIdsInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /receipts:
    get:
      operationId: listReceipts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - receipts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /receipts/{invoiceId}:
    get:
      operationId: getReceipt
      parameters:
      - in: path
        name: invoiceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - receipts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receipt'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /receivables:
    get:
      operationId: getReceivables
      tags:
      - receivables
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receivables'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations:
    get:
      operationId: listRecommendations
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: segment
        schema:
          allOf:
          - $ref: '#/components/schemas/RecommendationSegment'
          default: published
      tags:
      - recommendations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecommendationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createRecommendation
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRecommendationInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
  /recommendations/{recommendationId}:
    get:
      operationId: getRecommendation
      parameters:
      - in: path
        name: recommendationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateRecommendation
      parameters:
      - in: path
        name: recommendationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecommendationInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/{recommendationId}/decision:
    post:
      operationId: decideRecommendation
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: recommendationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecommendationDecisionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/{recommendationId}/review:
    post:
      operationId: reviewRecommendation
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: recommendationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/draft-counts:
    get:
      operationId: listDraftCounts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - recommendations
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DraftCountPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/accruals:
    get:
      operationId: listAccruals
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccrualPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/accruals.csv:
    get:
      operationId: exportAccruals
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/export-summary:
    get:
      operationId: getExportSummary
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: layout
        schema:
          allOf:
          - $ref: '#/components/schemas/ExportLayout'
          default: standard
        description: Vendors and coordinators may use only `standard`.
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/invoices.csv:
    get:
      operationId: exportInvoices
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: jobNumberFrom
        schema:
          type: integer
      - in: query
        name: jobNumberTo
        schema:
          type: integer
      - in: query
        name: layout
        schema:
          allOf:
          - $ref: '#/components/schemas/ExportLayout'
          default: standard
        description: Vendors and coordinators may use only `standard`.
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/invoices/{invoiceId}.pdf:
    get:
      operationId: getInvoicePdf
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: path
        name: invoiceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/locations:
    get:
      operationId: getLocationOverview
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationOverview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/receipts/{invoiceId}.pdf:
    get:
      operationId: getReceiptPdf
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      parameters:
      - in: path
        name: invoiceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/spending:
    get:
      operationId: getSpending
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spending'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/spending/breakdown:
    get:
      operationId: listSpendingBreakdown
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: dimension
        schema:
          $ref: '#/components/schemas/SpendingDimension'
        required: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BreakdownRowPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /setup:
    get:
      operationId: getSetup
      tags:
      - setup
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Setup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /unverified-users:
    get:
      operationId: listUnverifiedUsers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 254
      tags:
      - unverified-users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnverifiedUserPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /unverified-users/{userId}/email:
    delete:
      operationId: releaseUserEmail
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - unverified-users
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /unverified-users/{userId}/verification:
    post:
      operationId: verifyUserEmail
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - unverified-users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendor-preferences:
    get:
      operationId: listVendorPreferences
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - vendor-preferences
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorPreferencePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createVendorPreference
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - vendor-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorPreferenceInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorPreference'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorPreference'
          description: ''
  /vendor-preferences/{preferenceId}:
    delete:
      operationId: deleteVendorPreference
      parameters:
      - in: path
        name: preferenceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-preferences
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendor-suggestions:
    get:
      operationId: listVendorSuggestions
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: status
        schema:
          $ref: '#/components/schemas/SuggestionStatus'
      tags:
      - vendor-suggestions
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestionPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createVendorSuggestion
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - vendor-suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorSuggestionInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
  /vendor-suggestions/{suggestionId}:
    get:
      operationId: getVendorSuggestion
      parameters:
      - in: path
        name: suggestionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-suggestions
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteVendorSuggestion
      parameters:
      - in: path
        name: suggestionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-suggestions
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendor-suggestions/{suggestionId}/decline:
    post:
      operationId: declineVendorSuggestion
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: suggestionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionDeclineInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendor-suggestions/{suggestionId}/link:
    post:
      operationId: linkVendorSuggestion
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: suggestionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionLinkInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendor-suggestions/{suggestionId}/vendor:
    post:
      operationId: createSuggestedVendor
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: path
        name: suggestionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendor-suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestedVendorInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorSuggestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendors:
    get:
      operationId: listVendors
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
          nullable: true
      - in: query
        name: canReplaceId
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - vendors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createVendor
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
  /vendors/{vendorId}:
    get:
      operationId: getVendor
      parameters:
      - in: path
        name: vendorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateVendor
      parameters:
      - in: path
        name: vendorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVendorInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendors/{vendorId}/transfer:
    post:
      operationId: transferOpenWork
      description: Moves a batch of the plans and unstarted jobs that can move.
      parameters:
      - in: path
        name: vendorId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendors/import:
    post:
      operationId: importVendors
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - vendors
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/VendorImportInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorImportReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendors/import/template:
    get:
      operationId: getVendorImportTemplate
      description: A view that returns a file, and errors as JSON regardless of `Accept`.
      tags:
      - vendors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vendors/invites:
    post:
      operationId: inviteVendors
      description: A view whose `post` runs once for each `clientId`. A repeat calls
        `replay`.
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorInvitesInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VendorInvites'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits:
    get:
      operationId: listVisits
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: finishedSince
        schema:
          type: string
          format: date-time
        description: Adds the visits finished from then until `periodEnd`, for up
          to 31 days.
      - in: query
        name: hasTechnician
        schema:
          type: boolean
          nullable: true
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: periodEnd
        schema:
          type: string
          format: date-time
        description: Excludes the visits that start, or were finished, from then on.
      - in: query
        name: periodStart
        schema:
          type: string
          format: date-time
        description: Excludes the unfinished visits that end before it.
      - in: query
        name: technicianId
        schema:
          type: string
          format: uuid
      tags:
      - visits
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessGrant:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
      required:
      - accessLevel
      - locationIds
      - role
      - spendingLimit
    AccessLevel:
      type: string
      enum:
      - owner
      - manager
      - bookkeeper
      - office
      - technician
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
          readOnly: true
      required:
      - accessToken
    AccountDeletionInputRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    Accrual:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        jobUpdatedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/JobStatus'
        title:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryGroup:
          $ref: '#/components/schemas/CategoryGroup'
        vendorName:
          type: string
        locationName:
          type: string
        finishedOn:
          type: string
          format: date
        quotedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        invoiceNumber:
          type: string
          nullable: true
        approvedOn:
          type: string
          format: date
          nullable: true
          description: After dateTo, if set.
      required:
      - approvedOn
      - categoryGroup
      - categoryId
      - currency
      - finishedOn
      - invoiceNumber
      - jobId
      - jobNumber
      - jobUpdatedAt
      - locationName
      - quotedTotal
      - status
      - title
      - vendorName
    AccrualPage:
      type: object
      description: '`jobCount` and `total` cover every page.'
      properties:
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        jobCount:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Accrual'
        next:
          type: string
          format: uri
          nullable: true
        currency:
          type: string
      required:
      - currency
      - jobCount
      - next
      - results
      - total
    ApplicableRate:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        isAfterHours:
          type: boolean
      required:
      - amount
      - isAfterHours
    Appointment:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/AppointmentStatus'
        stage:
          $ref: '#/components/schemas/AppointmentStage'
        isAfterHours:
          type: boolean
        isPreferred:
          type: boolean
          description: Lies within one of the job's preferredWindows.
        earlyUntil:
          type: string
          format: date-time
          description: A start before this time is early, and the restaurant is told.
        withdrawnAt:
          type: string
          format: date-time
          nullable: true
        technicianId:
          type: string
          format: uuid
          nullable: true
          description: Who made the visit. Null until it starts.
        technicianName:
          type: string
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        isTimeEdited:
          type: boolean
        isReportedLate:
          type: boolean
          description: Its start or finish arrived over 15 minutes after `occurredAt`.
        workNote:
          type: string
        isWorkFinished:
          type: boolean
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        certificates:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
      required:
      - certificates
      - earlyUntil
      - end
      - finishedAt
      - id
      - isAfterHours
      - isPreferred
      - isReportedLate
      - isTimeEdited
      - isWorkFinished
      - jobId
      - photos
      - stage
      - start
      - startedAt
      - status
      - technicianId
      - technicianName
      - withdrawnAt
      - workNote
    AppointmentStage:
      type: string
      enum:
      - offered
      - booked
      - started
      - finished
      - dropped
    AppointmentStatus:
      type: string
      enum:
      - proposed
      - confirmed
      - rescheduled
      - missed
    ArrivalEstimateInputRequest:
      type: object
      properties:
        expectedArrivalAt:
          type: string
          format: date-time
          description: Within the next 24 hours.
        clientId:
          type: string
          format: uuid
      required:
      - expectedArrivalAt
    AssignmentDecision:
      type: string
      enum:
      - accept
      - reject
    AssignmentDecisionInputRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/AssignmentDecision'
        reason:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - decision
    AssignmentInputRequest:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - vendorId
    Attachment:
      type: object
      description: A photo or a PDF. A PDF has no thumbnail.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/UploadKind'
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - id
      - kind
      - thumbnailUrl
      - url
    BreakdownRow:
      type: object
      properties:
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        jobCount:
          type: integer
        key:
          type: string
          nullable: true
          description: An ID, a category group, `planned` or `unplanned`. Null for
            the jobs without equipment.
        name:
          type: string
      required:
      - jobCount
      - key
      - name
      - total
    BreakdownRowPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BreakdownRow'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    BulkRatesInputRequest:
      type: object
      description: An omitted rate stays as it is on each rate card. A new card needs
        all three.
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
          maxLength: 3
        vendorId:
          type: string
          format: uuid
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
          minItems: 1
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `rateCards`.
        clientId:
          type: string
          format: uuid
      required:
      - categoryIds
      - currency
      - vendorId
    BulkTaxRateInputRequest:
      type: object
      properties:
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,5})?$
          description: A fraction, such as 0.08875. Only a coordinator may set it.
        isLabourTaxed:
          type: boolean
          description: Without it, each location keeps its setting.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `locations`.
        clientId:
          type: string
          format: uuid
      required:
      - locationIds
      - taxRate
    CallOutEstimate:
      type: object
      description: The trip fee and one after-hours hour, with tax. Null without a
        local vendor.
      properties:
        lowestTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        highestTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
      required:
      - highestTotal
      - lowestTotal
    CallOutInputRequest:
      type: object
      properties:
        arrivalWindow:
          $ref: '#/components/schemas/PeriodInputRequest'
        clientId:
          type: string
          format: uuid
      required:
      - arrivalWindow
    CallOutOption:
      type: object
      properties:
        arrivalWindow:
          $ref: '#/components/schemas/Period'
        isPreferred:
          type: boolean
          description: Whether it is one of the job's preferredWindows.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - arrivalWindow
      - isPreferred
      - lines
      - tax
      - total
    CallOutOptionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CallOutOption'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Card:
      type: object
      properties:
        id:
          type: string
        brand:
          type: string
        last4:
          type: string
        expiryMonth:
          type: integer
        expiryYear:
          type: integer
        isDefault:
          type: boolean
          readOnly: true
      required:
      - brand
      - expiryMonth
      - expiryYear
      - id
      - isDefault
      - last4
    CardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Card'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    CardSetup:
      type: object
      properties:
        formUrl:
          type: string
          format: uri
      required:
      - formUrl
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        name:
          type: string
        group:
          $ref: '#/components/schemas/CategoryGroup'
        groupName:
          type: string
        icon:
          type: string
        keywords:
          type: array
          items:
            type: string
          description: Names and slang in every language, since kitchens mix them.
          readOnly: true
        isRepair:
          type: boolean
        serviceLifeYears:
          type: integer
          nullable: true
        active:
          type: boolean
      required:
      - active
      - group
      - groupName
      - icon
      - id
      - isRepair
      - keywords
      - name
      - serviceLifeYears
      - slug
    CategoryGroup:
      type: string
      enum:
      - refrigeration
      - cooking
      - kitchen_equipment
      - beverage
      - plumbing
      - hvac
      - electrical
      - hoods_and_grease
      - fire_and_security
      - cleaning
      - building
      - exterior
      - pest_and_waste
      - technology
      - other
    CategoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    ChangeKind:
      type: string
      enum:
      - approval_limit_changed
      - emergency_limit_changed
      - member_joined
      - member_access_changed
      - member_removed
      - member_left
      - card_added
      - card_removed
    ChangeLogEntry:
      type: object
      description: The fields that don't apply to `kind` are null.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ChangeKind'
        createdAt:
          type: string
          format: date-time
        actorName:
          type: string
          nullable: true
        memberName:
          type: string
          nullable: true
        oldAccess:
          allOf:
          - $ref: '#/components/schemas/AccessGrant'
          nullable: true
        newAccess:
          allOf:
          - $ref: '#/components/schemas/AccessGrant'
          nullable: true
        oldLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        newLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        card:
          allOf:
          - $ref: '#/components/schemas/LoggedCard'
          nullable: true
      required:
      - actorName
      - card
      - createdAt
      - id
      - kind
      - memberName
      - newAccess
      - newLimit
      - oldAccess
      - oldLimit
    ChangeLogEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeLogEntry'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    ChangeScope:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
          nullable: true
          description: With the topic `equipment`, null means any.
        nextSteps:
          type: array
          items:
            type: string
          description: The job's `nextStep` before and after the change, in any order.
        topics:
          type: array
          items:
            $ref: '#/components/schemas/ChangeTopic'
          description: What may have changed besides the job and its list row.
      required:
      - equipmentId
      - locationId
      - nextSteps
      - topics
    ChangeTopic:
      type: string
      enum:
      - counts
      - dispatch
      - dispatch_summary
      - emergencies
      - equipment
      - invoices
      - maintenance
      - visits
    ClaimInputRequest:
      type: object
      properties:
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `claimedById`.
        clientId:
          type: string
          format: uuid
    ClientIdInputRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
    CompletionDecision:
      type: string
      enum:
      - confirm
      - reject
    CompletionDecisionInputRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/CompletionDecision'
        reason:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - decision
    Contact:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    CookingFuel:
      type: string
      enum:
      - gas
      - electric
      - solid
    CookingVolume:
      type: string
      enum:
      - low
      - moderate
      - high
    CoordinatorNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
          nullable: true
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - id
      - jobId
      - orgId
      - text
      - vendorId
    CoordinatorNoteInputRequest:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        clientId:
          type: string
          format: uuid
      required:
      - text
    CoordinatorNotePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CoordinatorNote'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Country:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        currency:
          type: string
        timezones:
          type: array
          items:
            $ref: '#/components/schemas/TimeZone'
        defaultTimezone:
          type: string
          description: The most populous one.
      required:
      - code
      - currency
      - defaultTimezone
      - name
      - timezones
    Coverage:
      type: object
      properties:
        isServed:
          type: boolean
          description: Whether a local or preferred vendor has rates for the category.
      required:
      - isServed
    Currency:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    Decider:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
      required:
      - id
      - name
      - phone
    DeletionPreview:
      type: object
      properties:
        isLastMember:
          type: boolean
        unpaidTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        balances:
          type: array
          items:
            $ref: '#/components/schemas/VendorBalance'
        uninvoicedJobCount:
          type: integer
      required:
      - balances
      - isLastMember
      - uninvoicedJobCount
      - unpaidTotal
    DeviceInputRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - pushToken
    DispatchHoldReason:
      type: string
      enum:
      - no_eligible_vendor
      - attempts_exhausted
      - under_warranty
      - email_unverified
      - new_organisation_limit
      - organisation_suspended
      - claimed
    DispatchOutcome:
      type: string
      enum:
      - rule
      - verification_required
      - coordinator
      - no_local_vendor
    DispatchOutlook:
      type: object
      properties:
        outcome:
          type: string
          enum:
          - rule
          - verification_required
          - coordinator
          - no_local_vendor
          - null
          nullable: true
          description: Who will choose the vendor. Null unless the job is `submitted`.
      required:
      - outcome
    DispatchReason:
      type: string
      enum:
      - callback
      - location_preference
      - organisation_preference
      - best_match
    DispatchRule:
      type: object
      properties:
        delayMinutes:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
          description: From the request until the best match is assigned. Null is
            never.
        urgency:
          $ref: '#/components/schemas/Urgency'
      required:
      - delayMinutes
      - urgency
    DispatchRuleInputRequest:
      type: object
      properties:
        delayMinutes:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
          description: From the request until the best match is assigned. Null is
            never.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `delayMinutes`.
      required:
      - delayMinutes
    DispatchSummary:
      type: object
      properties:
        jobCount:
          type: integer
          description: Excludes the jobs of plans.
        dispatchedCount:
          type: integer
          description: The jobs whose current assignment a rule made.
      required:
      - dispatchedCount
      - jobCount
    DraftCount:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        organisationName:
          type: string
        draftCount:
          type: integer
        highPriorityCount:
          type: integer
      required:
      - draftCount
      - highPriorityCount
      - locationId
      - locationName
      - organisationName
    DraftCountPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DraftCount'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    DueService:
      type: object
      properties:
        categorySlug:
          type: string
        status:
          $ref: '#/components/schemas/InspectionStatus'
        nextDueOn:
          type: string
          format: date
          nullable: true
      required:
      - categorySlug
      - nextDueOn
      - status
    EmailChangeInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        clientId:
          type: string
          format: uuid
      required:
      - email
      - password
    EmailInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        clientId:
          type: string
          format: uuid
      required:
      - email
    EmailVerificationInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        clientId:
          type: string
          format: uuid
      required:
      - code
    Emergency:
      type: object
      properties:
        job:
          $ref: '#/components/schemas/JobSummary'
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
          description: Who this user can call.
      required:
      - contact
      - job
    Equipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        categoryGroup:
          $ref: '#/components/schemas/CategoryGroup'
        area:
          type: string
        make:
          type: string
        model:
          type: string
        serial:
          type: string
        installedOn:
          type: string
          format: date
          nullable: true
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
        replacementCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        dataPlatePhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        isArchived:
          type: boolean
        label:
          type: string
      required:
      - area
      - categoryGroup
      - categoryId
      - categoryName
      - dataPlatePhoto
      - id
      - installedOn
      - isArchived
      - label
      - locationId
      - make
      - model
      - replacementCost
      - serial
      - warrantyEndsOn
    EquipmentHistory:
      type: object
      properties:
        currency:
          type: string
        timezone:
          type: string
        jobCount:
          type: integer
        repairCount:
          type: integer
        totalSpent:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        advice:
          allOf:
          - $ref: '#/components/schemas/ReplacementAdvice'
          nullable: true
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentJob'
          description: The latest 30.
        selfCheckFixes:
          type: array
          items:
            $ref: '#/components/schemas/SelfCheckFix'
          description: The latest 30.
      required:
      - advice
      - currency
      - jobCount
      - jobs
      - repairCount
      - selfCheckFixes
      - timezone
      - totalSpent
    EquipmentImportInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        locationId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - file
      - locationId
    EquipmentJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobNumber:
          type: integer
        status:
          $ref: '#/components/schemas/JobStatus'
        nextStep:
          $ref: '#/components/schemas/NextStep'
        isRepairQuotePending:
          type: boolean
          description: Whether the pending change order follows an approved call-out.
        waitsFor:
          allOf:
          - $ref: '#/components/schemas/JobParty'
          readOnly: true
        isWaitingForMe:
          type: boolean
          description: Whether the caller's permissions and limit cover `nextStep`.
        urgency:
          $ref: '#/components/schemas/Urgency'
        description:
          type: string
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        currency:
          type: string
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        street:
          type: string
          description: Empty except for a coordinator.
        city:
          type: string
        postcode:
          type: string
        timezone:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipmentLabel:
          type: string
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          nullable: true
        technicianId:
          type: string
          format: uuid
          nullable: true
        technicianName:
          type: string
          nullable: true
        technicianPhone:
          type: string
          description: The technician's phone while the job is open, or else the vendor's.
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        applicableRate:
          allOf:
          - $ref: '#/components/schemas/ApplicableRate'
          readOnly: true
          nullable: true
          description: The hourly rate at which the visit is expected to start. Null
            without a vendor, and once work has started.
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        planId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
        photoCount:
          type: integer
        preferredWindows:
          type: array
          items:
            $ref: '#/components/schemas/Period'
        acceptanceDeadline:
          type: string
          format: date-time
          nullable: true
        waitingSince:
          type: string
          format: date-time
        stallsAt:
          type: string
          format: date-time
          nullable: true
        returnReason:
          type: string
          enum:
          - rejected
          - expired
          - unassigned
          - requested
          - null
          nullable: true
        returnNote:
          type: string
        dispatchHoldReason:
          type: string
          enum:
          - no_eligible_vendor
          - attempts_exhausted
          - under_warranty
          - email_unverified
          - new_organisation_limit
          - organisation_suspended
          - claimed
          - null
          nullable: true
          description: Null except for a coordinator.
        claimedById:
          type: string
          format: uuid
          nullable: true
          description: Null except for a coordinator.
        claimedByName:
          type: string
          nullable: true
          description: Null except for a coordinator.
        followUpAt:
          type: string
          format: date-time
          nullable: true
          description: Null except for a coordinator.
        visitStart:
          type: string
          format: date-time
          nullable: true
        visitEnd:
          type: string
          format: date-time
          nullable: true
        expectedArrivalAt:
          type: string
          format: date-time
          nullable: true
        partsExpectedOn:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        isNoCharge:
          type: boolean
        isUnrepaired:
          type: boolean
        unreadMessageCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        workNote:
          type: string
          nullable: true
      required:
      - acceptanceDeadline
      - amount
      - applicableRate
      - categoryId
      - categoryName
      - city
      - claimedById
      - claimedByName
      - createdAt
      - currency
      - description
      - dispatchHoldReason
      - dueDate
      - equipmentId
      - equipmentLabel
      - expectedArrivalAt
      - followUpAt
      - hourlyRate
      - id
      - isNoCharge
      - isRepairQuotePending
      - isUnrepaired
      - isWaitingForMe
      - jobNumber
      - locationId
      - locationName
      - nextStep
      - orgId
      - organisationName
      - partsExpectedOn
      - photoCount
      - planId
      - postcode
      - preferredWindows
      - returnNote
      - returnReason
      - stallsAt
      - status
      - street
      - technicianId
      - technicianName
      - technicianPhone
      - timezone
      - tripFee
      - unreadMessageCount
      - updatedAt
      - urgency
      - vendorId
      - vendorName
      - visitEnd
      - visitStart
      - waitingSince
      - waitsFor
      - workNote
    EquipmentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    EquipmentWarnings:
      type: object
      properties:
        equipmentId:
          type: string
          format: uuid
        openJob:
          allOf:
          - $ref: '#/components/schemas/OpenJob'
          nullable: true
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
          description: Null unless the warranty applies.
        recentRepair:
          allOf:
          - $ref: '#/components/schemas/RecentRepair'
          nullable: true
      required:
      - equipmentId
      - openJob
      - recentRepair
      - warrantyEndsOn
    EquipmentWarningsPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentWarnings'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        existingId:
          type: string
          format: uuid
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
    ExportLayout:
      type: string
      enum:
      - standard
      - quickbooks
      - xero
    ExportPart:
      type: object
      properties:
        jobNumberFrom:
          type: integer
        jobNumberTo:
          type: integer
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - invoiceCount
      - jobNumberFrom
      - jobNumberTo
      - total
    ExportSummary:
      type: object
      properties:
        totals:
          type: array
          items:
            $ref: '#/components/schemas/ExportTotal'
          description: One for each currency.
        program:
          allOf:
          - $ref: '#/components/schemas/ProgramSummary'
          nullable: true
          description: Null for the `standard` layout.
      required:
      - program
      - totals
    ExportTotal:
      type: object
      properties:
        currency:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - currency
      - invoiceCount
      - total
    ExternalServiceInputRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        doneOn:
          type: string
          format: date
        providerName:
          type: string
          minLength: 1
          maxLength: 120
        certificateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3
        clientId:
          type: string
          format: uuid
      required:
      - categoryId
      - doneOn
      - providerName
    FileVariant:
      type: string
      enum:
      - full
      - thumbnail
    FollowUpInputRequest:
      type: object
      properties:
        followUpAt:
          type: string
          format: date-time
          nullable: true
          description: When to remind the caller. Null or absent clears the follow-up.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `followUpAt`.
        clientId:
          type: string
          format: uuid
    GreaseTrap:
      type: string
      enum:
      - none
      - under_sink
      - interceptor
    Health:
      type: object
      properties:
        status:
          type: string
        schedulerAgeSeconds:
          type: integer
          nullable: true
          description: Since its last run. Null before the first.
        isSchedulerLate:
          type: boolean
      required:
      - isSchedulerLate
      - schedulerAgeSeconds
      - status
    Home:
      type: object
      properties:
        emergencies:
          type: array
          items:
            $ref: '#/components/schemas/Emergency'
          description: The newest few of `emergencyCount`.
        emergencyCount:
          type: integer
          description: Emergencies whose work is not yet confirmed. Ignores `locationId`.
        groups:
          type: array
          items:
            $ref: '#/components/schemas/JobGroup'
          description: Current jobs by `nextStep` and `isWaitingForMe`.
        visits:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
          description: The first few of the next 14 days.
        recommendations:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
          description: The first few that the caller can decide, by priority.
        hasJobs:
          type: boolean
          description: True with past jobs too.
      required:
      - emergencies
      - emergencyCount
      - groups
      - hasJobs
      - recommendations
      - visits
    HomeChanges:
      type: object
      description: Each field replaces that of Home. An absent one is unchanged.
      properties:
        emergencies:
          type: array
          items:
            $ref: '#/components/schemas/Emergency'
        emergencyCount:
          type: integer
        groups:
          type: array
          items:
            $ref: '#/components/schemas/JobGroup'
          description: Replaces only the groups of the requested `nextStep`.
        visits:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        recommendations:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
        hasJobs:
          type: boolean
      required:
      - groups
      - hasJobs
    ImportPreviewItem:
      type: object
      properties:
        rowNumber:
          type: integer
        title:
          type: string
        details:
          type: array
          items:
            type: string
        isNew:
          type: boolean
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportValueChange'
      required:
      - changes
      - details
      - isNew
      - rowNumber
      - title
    ImportReport:
      type: object
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        preview:
          type: array
          items:
            $ref: '#/components/schemas/ImportPreviewItem'
          description: The first 50 records, and every later one with changes.
        ignoredHeadings:
          type: array
          items:
            type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
      required:
      - createdCount
      - errors
      - ignoredHeadings
      - preview
      - updatedCount
    ImportRowError:
      type: object
      properties:
        rowNumber:
          type: integer
        message:
          type: string
          description: One line for each error of the row.
      required:
      - message
      - rowNumber
    ImportValueChange:
      type: object
      properties:
        name:
          type: string
        oldValue:
          type: string
        newValue:
          type: string
      required:
      - name
      - newValue
      - oldValue
    InspectionItem:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        status:
          $ref: '#/components/schemas/InspectionStatus'
        everyDays:
          type: integer
        lastDoneOn:
          type: string
          format: date
          nullable: true
        nextDueOn:
          type: string
          format: date
          nullable: true
        openJobId:
          type: string
          format: uuid
          nullable: true
        planId:
          type: string
          format: uuid
          nullable: true
        entries:
          type: array
          items:
            $ref: '#/components/schemas/ServiceEntry'
          description: 3 years, newest first.
      required:
      - categoryId
      - categoryName
      - entries
      - everyDays
      - lastDoneOn
      - nextDueOn
      - openJobId
      - planId
      - status
    InspectionRecord:
      type: object
      properties:
        summary:
          $ref: '#/components/schemas/InspectionSummary'
        items:
          type: array
          items:
            $ref: '#/components/schemas/InspectionItem'
      required:
      - items
      - summary
    InspectionStatus:
      type: string
      enum:
      - up_to_date
      - due_soon
      - overdue
      - no_record
      - not_applicable
    InspectionSummary:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        orgId:
          type: string
          format: uuid
        timezone:
          type: string
        hasProfile:
          type: boolean
        requiredCount:
          type: integer
        upToDateCount:
          type: integer
          description: Includes those due soon.
        overdueCount:
          type: integer
        dueServices:
          type: array
          items:
            $ref: '#/components/schemas/DueService'
          description: Overdue, due soon or never recorded.
        isReviewPending:
          type: boolean
          description: The location has a kitchen profile, and draft recommendations.
      required:
      - dueServices
      - hasProfile
      - isReviewPending
      - locationId
      - locationName
      - orgId
      - overdueCount
      - requiredCount
      - timezone
      - upToDateCount
    InspectionSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InspectionSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Invite:
      type: object
      description: '`locationIds` omits the locations that the caller cannot see.'
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
        canManage:
          type: boolean
          readOnly: true
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        expiresAt:
          type: string
          format: date-time
        isExpired:
          type: boolean
        senderName:
          type: string
          nullable: true
        isBounced:
          type: boolean
          readOnly: true
      required:
      - accessLevel
      - canManage
      - email
      - expiresAt
      - id
      - isBounced
      - isExpired
      - locationIds
      - orgId
      - role
      - senderName
      - spendingLimit
      - vendorId
    InviteAcceptanceInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 120
        clientId:
          type: string
          format: uuid
      required:
      - code
      - email
      - name
      - password
    InviteInputRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location, or in an invite all of its sender's.
          maxItems: 5000
          minItems: 1
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: A manager's. Null for any total.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        vendorId:
          type: string
          format: uuid
          nullable: true
          description: Defaults to the sender's vendor.
        clientId:
          type: string
          format: uuid
      required:
      - email
      - role
    InvitePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        subtotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        isLabourTaxed:
          type: boolean
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        comparison:
          allOf:
          - $ref: '#/components/schemas/QuoteComparison'
          nullable: true
          description: How an invoice or a change order differs from the approved
            quote.
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        invoiceNumber:
          type: string
        issuedOn:
          type: string
          format: date
        serviceDate:
          type: string
          format: date
        dueOn:
          type: string
          format: date
        paymentTermsDays:
          type: integer
        documentId:
          type: string
          format: uuid
          nullable: true
        document:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
          description: The vendor's own PDF.
        vendorName:
          type: string
        vendorAddress:
          type: string
        vendorTaxId:
          type: string
        organisationName:
          type: string
        organisationTaxId:
          type: string
        locationName:
          type: string
        locationAddress:
          type: string
        isFlagged:
          type: boolean
        needsReview:
          type: boolean
        reviewReasons:
          type: array
          items:
            $ref: '#/components/schemas/ReviewReason'
        audit:
          $ref: '#/components/schemas/InvoiceAudit'
        declinedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: The total of a declined quote that this invoice equals or exceeds.
        disputeNote:
          type: string
        approvalNote:
          type: string
        pendingPayment:
          allOf:
          - $ref: '#/components/schemas/PendingPayment'
          nullable: true
        paymentNotice:
          allOf:
          - $ref: '#/components/schemas/PaymentNotice'
          nullable: true
        paymentRef:
          type: string
        approvedAt:
          type: string
          format: date-time
          nullable: true
        paidAt:
          type: string
          format: date-time
          nullable: true
        waivedAt:
          type: string
          format: date-time
          nullable: true
        supersededAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approvalNote
      - approvedAt
      - audit
      - comparison
      - createdAt
      - declinedTotal
      - disputeNote
      - document
      - documentId
      - dueOn
      - id
      - invoiceNumber
      - isFlagged
      - isLabourTaxed
      - issuedOn
      - jobId
      - lines
      - locationAddress
      - locationName
      - needsReview
      - organisationName
      - organisationTaxId
      - paidAt
      - paymentNotice
      - paymentRef
      - paymentTermsDays
      - pendingPayment
      - reviewReasons
      - serviceDate
      - status
      - subtotal
      - supersededAt
      - tax
      - taxRate
      - total
      - vendorAddress
      - vendorName
      - vendorTaxId
      - waivedAt
    InvoiceAudit:
      type: object
      properties:
        billedHours:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        onSiteMinutes:
          type: integer
        isOverTimeOnSite:
          type: boolean
        isTimeEdited:
          type: boolean
        isReportedLate:
          type: boolean
          description: A visit's start or finish arrived over 15 minutes late.
        tripCount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        visitCount:
          type: integer
        hasExtraTrips:
          type: boolean
        aboveRateCardAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - aboveRateCardAmount
      - billedHours
      - hasExtraTrips
      - isOverTimeOnSite
      - isReportedLate
      - isTimeEdited
      - onSiteMinutes
      - tripCount
      - visitCount
    InvoiceBasis:
      type: object
      properties:
        rates:
          allOf:
          - $ref: '#/components/schemas/Rates'
          description: afterHoursRate is hourlyRate unless a visit had after-hours
            time.
        visitTotals:
          $ref: '#/components/schemas/VisitTotals'
        declinedTotals:
          type: array
          items:
            type: string
            format: decimal
            pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Those above the approved quote.
      required:
      - declinedTotals
      - rates
      - visitTotals
    InvoiceDecision:
      type: string
      enum:
      - approve
      - dispute
    InvoiceDecisionInputRequest:
      type: object
      properties:
        invoiceId:
          type: string
          format: uuid
        decision:
          $ref: '#/components/schemas/InvoiceDecision'
        note:
          type: string
          maxLength: 1000
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `needsReview`.
        clientId:
          type: string
          format: uuid
      required:
      - decision
      - invoiceId
    InvoiceInputRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineInputRequest'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `latestQuoteId`, `approvedQuoteId`,
            `latestInvoiceId`.
        invoiceNumber:
          type: string
          description: By default the revised invoice's number, or else `PL-<job number>`.
          maxLength: 21
        documentId:
          type: string
          format: uuid
          description: The caller's uploaded PDF, or that of the job's earlier invoice.
            A revision has no PDF unless it names one.
      required:
      - lines
    InvoiceNumberSuggestion:
      type: object
      properties:
        invoiceNumber:
          type: string
          nullable: true
          description: Null until the vendor has used its own number.
      required:
      - invoiceNumber
    InvoiceStatus:
      type: string
      enum:
      - submitted
      - approved
      - disputed
      - paid
    InvoiceSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/InvoiceStatus'
        invoiceNumber:
          type: string
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        issuedOn:
          type: string
          format: date
        serviceDate:
          type: string
          format: date
        dueOn:
          type: string
          format: date
        needsReview:
          type: boolean
        reviewReasons:
          type: array
          items:
            $ref: '#/components/schemas/ReviewReason'
        paymentNotice:
          allOf:
          - $ref: '#/components/schemas/PaymentNotice'
          nullable: true
        pendingPayment:
          allOf:
          - $ref: '#/components/schemas/PendingPayment'
          nullable: true
        paymentRef:
          type: string
        paidAt:
          type: string
          format: date-time
          nullable: true
        waivedAt:
          type: string
          format: date-time
          nullable: true
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/JobAction'
          description: The job's, for the caller.
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        jobUpdatedAt:
          type: string
          format: date-time
        title:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryGroup:
          $ref: '#/components/schemas/CategoryGroup'
        vendorId:
          type: string
          format: uuid
        vendorName:
          type: string
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        timezone:
          type: string
      required:
      - allowedActions
      - categoryGroup
      - categoryId
      - currency
      - dueOn
      - id
      - invoiceNumber
      - issuedOn
      - jobId
      - jobNumber
      - jobUpdatedAt
      - locationId
      - locationName
      - needsReview
      - orgId
      - organisationName
      - paidAt
      - paymentNotice
      - paymentRef
      - pendingPayment
      - reviewReasons
      - serviceDate
      - status
      - timezone
      - title
      - total
      - vendorId
      - vendorName
      - waivedAt
    InvoiceSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    InvoiceTotal:
      type: object
      properties:
        currency:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - currency
      - invoiceCount
      - total
    JobAction:
      type: string
      enum:
      - update_request
      - change_urgency
      - assign_vendor
      - accept_assignment
      - reject_assignment
      - unassign_vendor
      - request_reassignment
      - expire_assignment
      - assign_technician
      - submit_quote
      - send_call_out
      - approve_quote
      - auto_approve_quote
      - decline_quote
      - propose_slots
      - confirm_slot
      - expire_slots
      - request_reschedule
      - report_missed_visit
      - send_arrival_estimate
      - start_visit
      - finish_visit
      - correct_visit_time
      - confirm_completion
      - close_unrepaired
      - reject_completion
      - submit_invoice
      - approve_invoice
      - settle_zero_invoice
      - dispute_invoice
      - pay_invoice
      - send_payment_notice
      - withdraw_payment_notice
      - record_payment
      - reverse_payment
      - waive_payment
      - cancel_job
      - rate_vendor
    JobCategory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        name:
          type: string
        group:
          $ref: '#/components/schemas/CategoryGroup'
        icon:
          type: string
        isRepair:
          type: boolean
      required:
      - group
      - icon
      - id
      - isRepair
      - name
      - slug
    JobCounts:
      type: object
      properties:
        unassignedCount:
          type: integer
        awaitingCount:
          type: integer
        stalledCount:
          type: integer
        vendorActionCount:
          type: integer
      required:
      - awaitingCount
      - stalledCount
      - unassignedCount
      - vendorActionCount
    JobDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobNumber:
          type: integer
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        locationId:
          type: string
          format: uuid
        location:
          $ref: '#/components/schemas/JobLocation'
        categoryId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/JobCategory'
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipment:
          allOf:
          - $ref: '#/components/schemas/JobEquipment'
          nullable: true
        description:
          type: string
        urgency:
          $ref: '#/components/schemas/Urgency'
        photoUrls:
          type: array
          items:
            type: string
            format: uri
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        preferredWindows:
          type: array
          items:
            $ref: '#/components/schemas/Period'
        planId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
        createdBy:
          type: string
          format: uuid
          nullable: true
        author:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/JobStatus'
        nextStep:
          $ref: '#/components/schemas/NextStep'
        isRepairQuotePending:
          type: boolean
        waitsFor:
          $ref: '#/components/schemas/JobParty'
        isWaitingForMe:
          type: boolean
          description: Whether the caller's permissions and limit cover `nextStep`.
        waitsForContact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
          description: Only for an emergency, or work unconfirmed for 3 days.
        deciders:
          type: array
          items:
            $ref: '#/components/schemas/Decider'
          description: Up to 3 members who can approve or pay what is pending. Empty
            if the caller can, or is not a member of the restaurant.
        waitingSince:
          type: string
          format: date-time
        stallsAt:
          type: string
          format: date-time
          nullable: true
        supportPhone:
          type: string
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/JobAction'
        canSendCallOut:
          type: boolean
        isVendorUnresponsive:
          type: boolean
          description: Whether an emergency has gone unaccepted for 15 minutes.
        returnReason:
          type: string
          enum:
          - rejected
          - expired
          - unassigned
          - requested
          - null
          nullable: true
        returnNote:
          type: string
        dispatchHoldReason:
          type: string
          enum:
          - no_eligible_vendor
          - attempts_exhausted
          - under_warranty
          - email_unverified
          - new_organisation_limit
          - organisation_suspended
          - claimed
          - null
          nullable: true
          description: Null except for a coordinator.
        claimedById:
          type: string
          format: uuid
          nullable: true
          description: Null except for a coordinator.
        claimedByName:
          type: string
          nullable: true
          description: Null except for a coordinator.
        followUpAt:
          type: string
          format: date-time
          nullable: true
          description: Null except for a coordinator.
        visitStart:
          type: string
          format: date-time
          nullable: true
        visitEnd:
          type: string
          format: date-time
          nullable: true
        expectedArrivalAt:
          type: string
          format: date-time
          nullable: true
        arrivalEstimateSentAt:
          type: string
          format: date-time
          nullable: true
        partsExpectedOn:
          type: string
          format: date
          nullable: true
        workFinishedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        isUnrepaired:
          type: boolean
        replacementJobId:
          type: string
          format: uuid
          nullable: true
          description: The job that `replacesVendor` created. Null for a vendor.
        isNoCharge:
          type: boolean
        rating:
          type: integer
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        vendor:
          allOf:
          - $ref: '#/components/schemas/JobVendor'
          nullable: true
        technicianId:
          type: string
          format: uuid
          nullable: true
        technicianName:
          type: string
          nullable: true
        technicianPhone:
          type: string
          description: The technician's phone while the job is open, or else the vendor's.
            Empty without a vendor.
        acceptanceDeadline:
          type: string
          format: date-time
          nullable: true
        acceptedAt:
          type: string
          format: date-time
          nullable: true
        rateCard:
          allOf:
          - $ref: '#/components/schemas/Rates'
          nullable: true
        currency:
          type: string
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        isLabourTaxed:
          type: boolean
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        defaultLines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        invoiceBasis:
          allOf:
          - $ref: '#/components/schemas/InvoiceBasis'
          nullable: true
          description: What an invoice is checked against. Null until a visit finishes.
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        events:
          type: array
          items:
            $ref: '#/components/schemas/JobEvent'
      required:
      - acceptanceDeadline
      - acceptedAt
      - allowedActions
      - amount
      - appointments
      - arrivalEstimateSentAt
      - author
      - canSendCallOut
      - category
      - categoryId
      - claimedById
      - claimedByName
      - completedAt
      - createdAt
      - createdBy
      - currency
      - deciders
      - defaultLines
      - description
      - dispatchHoldReason
      - dueDate
      - equipment
      - equipmentId
      - events
      - expectedArrivalAt
      - followUpAt
      - id
      - invoiceBasis
      - invoices
      - isLabourTaxed
      - isNoCharge
      - isRepairQuotePending
      - isUnrepaired
      - isVendorUnresponsive
      - isWaitingForMe
      - jobNumber
      - location
      - locationId
      - nextStep
      - orgId
      - organisationName
      - partsExpectedOn
      - photoUrls
      - photos
      - planId
      - preferredWindows
      - quotes
      - rateCard
      - rating
      - replacementJobId
      - returnNote
      - returnReason
      - stallsAt
      - status
      - supportPhone
      - taxRate
      - technicianId
      - technicianName
      - technicianPhone
      - updatedAt
      - urgency
      - vendor
      - vendorId
      - visitEnd
      - visitStart
      - waitingSince
      - waitsFor
      - waitsForContact
      - workFinishedAt
    JobEquipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        area:
          type: string
        make:
          type: string
        model:
          type: string
        serial:
          type: string
        label:
          type: string
      required:
      - area
      - id
      - label
      - make
      - model
      - serial
    JobEquipmentReport:
      type: object
      properties:
        warnings:
          $ref: '#/components/schemas/EquipmentWarnings'
        advice:
          allOf:
          - $ref: '#/components/schemas/ReplacementAdvice'
          nullable: true
          description: For the pending quote. Never for a vendor.
        serviceRecord:
          allOf:
          - $ref: '#/components/schemas/ServiceRecord'
          nullable: true
          description: For the vendor, from acceptance until completion.
      required:
      - advice
      - serviceRecord
      - warnings
    JobEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/JobEventKind'
        at:
          type: string
          format: date-time
        occurredAt:
          type: string
          format: date-time
          nullable: true
          description: When a visit started or finished, if its report gave the time.
        actorId:
          type: string
          format: uuid
          nullable: true
        actorName:
          type: string
        actorRole:
          type: string
          enum:
          - requester
          - approver
          - vendor
          - coordinator
          - null
          nullable: true
        vendorName:
          type: string
          nullable: true
        technicianId:
          type: string
          format: uuid
          nullable: true
        technicianName:
          type: string
          nullable: true
          description: The job's technician after the event, or else the one it removed.
        note:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        visitStart:
          type: string
          format: date-time
          nullable: true
          description: For `arrival_estimate_sent`, the estimate.
        partsExpectedOn:
          type: string
          format: date
          nullable: true
        isRepairQuote:
          type: boolean
          description: Whether a `change_order_submitted` follows an approved call-out.
        urgency:
          type: string
          enum:
          - emergency
          - within_48h
          - flexible
          - null
          nullable: true
        dispatchReason:
          type: string
          enum:
          - callback
          - location_preference
          - organisation_preference
          - best_match
          - null
          nullable: true
          description: For a `vendor_assigned` that a rule made. Null for a vendor.
        advanceApproverName:
          type: string
          nullable: true
          description: 'For a `quote_auto_approved` under the emergency limit: the
            owner who set it. Null for a vendor.'
      required:
      - actorId
      - actorName
      - actorRole
      - advanceApproverName
      - amount
      - at
      - dispatchReason
      - id
      - isRepairQuote
      - jobId
      - kind
      - note
      - occurredAt
      - partsExpectedOn
      - technicianId
      - technicianName
      - urgency
      - vendorName
      - visitStart
    JobEventKind:
      type: string
      enum:
      - job_submitted
      - request_updated
      - urgency_changed
      - due_date_changed
      - vendor_assigned
      - assignment_accepted
      - assignment_rejected
      - vendor_unassigned
      - reassignment_requested
      - assignment_expired
      - technician_assigned
      - technician_removed
      - quote_submitted
      - change_order_submitted
      - quote_approved
      - quote_auto_approved
      - quote_declined
      - slots_proposed
      - slot_confirmed
      - slots_expired
      - reschedule_requested
      - visit_missed
      - arrival_estimate_sent
      - visit_started
      - visit_started_early
      - work_finished
      - return_visit_needed
      - visit_time_corrected
      - completion_confirmed
      - closed_unrepaired
      - completion_rejected
      - invoice_submitted
      - invoice_approved
      - invoice_disputed
      - invoice_paid
      - payment_notice_sent
      - payment_notice_withdrawn
      - payment_recorded
      - payment_reversed
      - payment_waived
      - job_cancelled
      - vendor_rated
    JobEventPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobEvent'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    JobGroup:
      type: object
      properties:
        nextStep:
          $ref: '#/components/schemas/NextStep'
        stepIndex:
          type: integer
          description: The sort key of `nextStep`.
        isWaitingForMe:
          type: boolean
        jobCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
          description: The most urgent few.
      required:
      - isWaitingForMe
      - jobCount
      - jobs
      - nextStep
      - stepIndex
      - total
    JobInputRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          minLength: 10
          maxLength: 1000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        preferredWindows:
          type: array
          items:
            $ref: '#/components/schemas/PeriodInputRequest'
        clientId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        urgency:
          $ref: '#/components/schemas/Urgency'
        recommendationId:
          type: string
          format: uuid
          nullable: true
        unverifiedEquipmentId:
          type: string
          format: uuid
          description: Replaces a null `equipmentId` if it is in use at the location.
      required:
      - categoryId
      - description
      - locationId
      - urgency
    JobLocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        street:
          type: string
        city:
          type: string
        postcode:
          type: string
        timezone:
          type: string
        phone:
          type: string
        accessNotes:
          type: string
      required:
      - accessNotes
      - city
      - id
      - name
      - phone
      - postcode
      - street
      - timezone
    JobMatches:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/VendorMatch'
        isFirstJob:
          type: boolean
        isTaxRateSet:
          type: boolean
        unpaidInvoiceCount:
          type: integer
        unpaidInvoiceTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - isFirstJob
      - isTaxRateSet
      - matches
      - unpaidInvoiceCount
      - unpaidInvoiceTotal
    JobOrdering:
      type: string
      enum:
      - newest
      - urgent
    JobPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
        next:
          type: string
          format: uri
          nullable: true
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: 'With updatedSince: jobs that are no longer visible or no longer
            match the filters.'
        syncedAt:
          type: string
          format: date-time
          description: The first page's value is the next call's updatedSince.
      required:
      - next
      - removedIds
      - results
      - syncedAt
    JobParty:
      type: string
      enum:
      - coordinator
      - vendor
      - restaurant
      - approver
      - nobody
    JobSegment:
      type: string
      enum:
      - current
      - past
    JobStatus:
      type: string
      enum:
      - submitted
      - assigned
      - quoted
      - quote_approved
      - scheduled
      - in_progress
      - completed
      - invoiced
      - invoice_approved
      - paid
      - cancelled
      - disputed
    JobSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobNumber:
          type: integer
        status:
          $ref: '#/components/schemas/JobStatus'
        nextStep:
          $ref: '#/components/schemas/NextStep'
        isRepairQuotePending:
          type: boolean
          description: Whether the pending change order follows an approved call-out.
        waitsFor:
          allOf:
          - $ref: '#/components/schemas/JobParty'
          readOnly: true
        isWaitingForMe:
          type: boolean
          description: Whether the caller's permissions and limit cover `nextStep`.
        urgency:
          $ref: '#/components/schemas/Urgency'
        description:
          type: string
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        currency:
          type: string
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        street:
          type: string
          description: Empty except for a coordinator.
        city:
          type: string
        postcode:
          type: string
        timezone:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipmentLabel:
          type: string
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          nullable: true
        technicianId:
          type: string
          format: uuid
          nullable: true
        technicianName:
          type: string
          nullable: true
        technicianPhone:
          type: string
          description: The technician's phone while the job is open, or else the vendor's.
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        applicableRate:
          allOf:
          - $ref: '#/components/schemas/ApplicableRate'
          readOnly: true
          nullable: true
          description: The hourly rate at which the visit is expected to start. Null
            without a vendor, and once work has started.
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        planId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
        photoCount:
          type: integer
        preferredWindows:
          type: array
          items:
            $ref: '#/components/schemas/Period'
        acceptanceDeadline:
          type: string
          format: date-time
          nullable: true
        waitingSince:
          type: string
          format: date-time
        stallsAt:
          type: string
          format: date-time
          nullable: true
        returnReason:
          type: string
          enum:
          - rejected
          - expired
          - unassigned
          - requested
          - null
          nullable: true
        returnNote:
          type: string
        dispatchHoldReason:
          type: string
          enum:
          - no_eligible_vendor
          - attempts_exhausted
          - under_warranty
          - email_unverified
          - new_organisation_limit
          - organisation_suspended
          - claimed
          - null
          nullable: true
          description: Null except for a coordinator.
        claimedById:
          type: string
          format: uuid
          nullable: true
          description: Null except for a coordinator.
        claimedByName:
          type: string
          nullable: true
          description: Null except for a coordinator.
        followUpAt:
          type: string
          format: date-time
          nullable: true
          description: Null except for a coordinator.
        visitStart:
          type: string
          format: date-time
          nullable: true
        visitEnd:
          type: string
          format: date-time
          nullable: true
        expectedArrivalAt:
          type: string
          format: date-time
          nullable: true
        partsExpectedOn:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        isNoCharge:
          type: boolean
        isUnrepaired:
          type: boolean
        unreadMessageCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - acceptanceDeadline
      - amount
      - applicableRate
      - categoryId
      - categoryName
      - city
      - claimedById
      - claimedByName
      - createdAt
      - currency
      - description
      - dispatchHoldReason
      - dueDate
      - equipmentId
      - equipmentLabel
      - expectedArrivalAt
      - followUpAt
      - hourlyRate
      - id
      - isNoCharge
      - isRepairQuotePending
      - isUnrepaired
      - isWaitingForMe
      - jobNumber
      - locationId
      - locationName
      - nextStep
      - orgId
      - organisationName
      - partsExpectedOn
      - photoCount
      - planId
      - postcode
      - preferredWindows
      - returnNote
      - returnReason
      - stallsAt
      - status
      - street
      - technicianId
      - technicianName
      - technicianPhone
      - timezone
      - tripFee
      - unreadMessageCount
      - updatedAt
      - urgency
      - vendorId
      - vendorName
      - visitEnd
      - visitStart
      - waitingSince
      - waitsFor
    JobTab:
      type: string
      enum:
      - quote
      - schedule
      - invoice
      - messages
    JobVendor:
      type: object
      properties:
        rating:
          type: number
          format: double
          description: 0 for the vendor's own users.
        ratingCount:
          type: integer
          description: 0 for the vendor's own users.
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        paymentInstructions:
          type: string
          description: Empty for a technician.
          readOnly: true
      required:
      - id
      - name
      - paymentInstructions
      - phone
      - rating
      - ratingCount
    KitchenAnswers:
      type: object
      properties:
        cookingVolume:
          $ref: '#/components/schemas/CookingVolume'
        cookingFuel:
          $ref: '#/components/schemas/CookingFuel'
        hasHood:
          type: boolean
        greaseTrap:
          $ref: '#/components/schemas/GreaseTrap'
        waterHardness:
          $ref: '#/components/schemas/WaterHardness'
      required:
      - cookingFuel
      - cookingVolume
      - greaseTrap
      - hasHood
      - waterHardness
    KitchenAnswersInputRequest:
      type: object
      description: An omitted answer stays as it is. The first save needs every answer.
      properties:
        cookingVolume:
          $ref: '#/components/schemas/CookingVolume'
        cookingFuel:
          $ref: '#/components/schemas/CookingFuel'
        hasHood:
          type: boolean
        greaseTrap:
          $ref: '#/components/schemas/GreaseTrap'
        waterHardness:
          $ref: '#/components/schemas/WaterHardness'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `cookingVolume`, `cookingFuel`,
            `hasHood`, `greaseTrap`, `waterHardness`.
    KitchenProfile:
      type: object
      properties:
        answers:
          allOf:
          - $ref: '#/components/schemas/KitchenAnswers'
          nullable: true
          description: Null until saved.
      required:
      - answers
    LedgerAccounts:
      type: object
      description: A blank group uses `general`, and a blank `tax` the account of
        the job.
      properties:
        general:
          type: string
        tax:
          type: string
        refrigeration:
          type: string
        cooking:
          type: string
        kitchenEquipment:
          type: string
        beverage:
          type: string
        plumbing:
          type: string
        hvac:
          type: string
        electrical:
          type: string
        hoodsAndGrease:
          type: string
        fireAndSecurity:
          type: string
        cleaning:
          type: string
        building:
          type: string
        exterior:
          type: string
        pestAndWaste:
          type: string
        technology:
          type: string
        other:
          type: string
      required:
      - beverage
      - building
      - cleaning
      - cooking
      - electrical
      - exterior
      - fireAndSecurity
      - general
      - hoodsAndGrease
      - hvac
      - kitchenEquipment
      - other
      - pestAndWaste
      - plumbing
      - refrigeration
      - tax
      - technology
    LegalLinks:
      type: object
      properties:
        privacyUrl:
          type: string
          format: uri
          nullable: true
        termsUrl:
          type: string
          format: uri
          nullable: true
      required:
      - privacyUrl
      - termsUrl
    Line:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/LineKind'
        description:
          type: string
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        isAfterHours:
          type: boolean
        isAboveRateCard:
          type: boolean
        agreedRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
      required:
      - agreedRate
      - amount
      - description
      - isAboveRateCard
      - isAfterHours
      - kind
      - qty
      - unitPrice
    LineChange:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/LineKind'
        description:
          type: string
        quoted:
          allOf:
          - $ref: '#/components/schemas/Line'
          nullable: true
          description: Null for an added line.
        current:
          allOf:
          - $ref: '#/components/schemas/Line'
          nullable: true
          description: Null for a removed line.
        amountDifference:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - amountDifference
      - current
      - description
      - kind
      - quoted
    LineInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/LineKind'
        description:
          type: string
          minLength: 1
          maxLength: 200
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Negative only on an `other` line, for a discount or credit.
        isAfterHours:
          type: boolean
      required:
      - description
      - kind
      - qty
      - unitPrice
    LineKind:
      type: string
      enum:
      - labour
      - parts
      - trip
      - other
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        street:
          type: string
        city:
          type: string
        postcode:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        timezone:
          type: string
        phone:
          type: string
        accessNotes:
          type: string
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        isTaxRateSet:
          type: boolean
        isLabourTaxed:
          type: boolean
        isArchived:
          type: boolean
        equipmentCount:
          type: integer
          description: The equipment in use. Only a list's rows have it.
      required:
      - accessNotes
      - city
      - id
      - isArchived
      - isLabourTaxed
      - isTaxRateSet
      - lat
      - lng
      - name
      - orgId
      - phone
      - postcode
      - street
      - taxRate
      - timezone
    LocationDetailsInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        street:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 120
        postcode:
          type: string
          minLength: 1
          maxLength: 12
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        phone:
          type: string
          maxLength: 30
        accessNotes:
          type: string
          maxLength: 1000
      required:
      - city
      - name
      - postcode
      - street
      - timezone
    LocationFigures:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        city:
          type: string
        emergencyCount:
          type: integer
          description: Emergencies whose work is not yet confirmed.
        overdueInspectionCount:
          type: integer
        unrecordedInspectionCount:
          type: integer
          description: Inspections that have no service on record, and so no due date.
        openJobCount:
          type: integer
          description: Jobs of segment `current`.
        spending:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - city
      - emergencyCount
      - locationId
      - locationName
      - openJobCount
      - overdueInspectionCount
      - spending
      - unrecordedInspectionCount
    LocationImportInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        orgId:
          type: string
          format: uuid
          description: Required of a coordinator.
        clientId:
          type: string
          format: uuid
      required:
      - file
    LocationOverview:
      type: object
      properties:
        currency:
          type: string
        spending:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: The sum over `locations`.
        locations:
          type: array
          items:
            $ref: '#/components/schemas/LocationFigures'
          description: Every active location, by emergencies, then overdue inspections,
            open jobs and spending, the highest first.
      required:
      - currency
      - locations
      - spending
    LocationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Location'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    LoggedCard:
      type: object
      properties:
        brand:
          type: string
        last4:
          type: string
      required:
      - brand
      - last4
    MaintenanceRule:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/RuleKey'
        categorySlug:
          type: string
        everyDays:
          type: integer
        defaultEveryDays:
          type: integer
      required:
      - categorySlug
      - defaultEveryDays
      - everyDays
      - key
    MaintenanceRulePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceRule'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Member:
      type: object
      description: '`locationIds` omits the locations that the caller cannot see.'
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
        id:
          type: string
          format: uuid
        email:
          type: string
          description: Empty after a coordinator has released an unverified address.
          readOnly: true
        isEmailVerified:
          type: boolean
        name:
          type: string
        phone:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        canManage:
          type: boolean
          readOnly: true
      required:
      - accessLevel
      - canManage
      - createdAt
      - email
      - id
      - isEmailVerified
      - locationIds
      - name
      - orgId
      - phone
      - role
      - spendingLimit
      - vendorId
    MemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
          readOnly: true
        authorCompany:
          type: string
        text:
          type: string
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        photoUrl:
          type: string
          nullable: true
          readOnly: true
        sentAt:
          type: string
          format: date-time
      required:
      - authorCompany
      - authorId
      - authorName
      - clientId
      - id
      - jobId
      - photo
      - photoUrl
      - sentAt
      - text
    MessageAudienceRequest:
      type: object
      description: The job's vendor as the author saw it. A mismatch is a 409 `vendor_changed`.
      properties:
        vendorId:
          type: string
          format: uuid
          nullable: true
      required:
      - vendorId
    MessageInputRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        photoId:
          type: string
          format: uuid
          nullable: true
        isSharedWithVendor:
          type: boolean
          description: Lets a vendor that accepts the job read this message. Applies
            before the first assignment, or with a null `expectedValues.vendorId`.
        expectedValues:
          $ref: '#/components/schemas/MessageAudienceRequest'
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    MessageReadInputRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          format: uuid
      required:
      - lastMessageId
    MissedVisitInputRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
    MonthSpending:
      type: object
      properties:
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        jobCount:
          type: integer
        firstDay:
          type: string
          format: date
        plannedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - firstDay
      - jobCount
      - plannedTotal
      - total
    NewEquipmentInputRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        area:
          type: string
          maxLength: 120
        make:
          type: string
          maxLength: 120
        model:
          type: string
          maxLength: 120
        serial:
          type: string
          maxLength: 120
        installedOn:
          type: string
          format: date
          nullable: true
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
        replacementCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        dataPlatePhotoId:
          type: string
          format: uuid
          nullable: true
        locationId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 120
        clientId:
          type: string
          format: uuid
      required:
      - categoryId
      - label
      - locationId
    NewLocationInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        street:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 120
        postcode:
          type: string
          minLength: 1
          maxLength: 12
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        phone:
          type: string
          maxLength: 30
        accessNotes:
          type: string
          maxLength: 1000
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,5})?$
          description: A fraction, such as 0.08875. Only a coordinator may set it.
        isLabourTaxed:
          type: boolean
          description: Only a coordinator may set it.
        orgId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - city
      - name
      - postcode
      - street
      - timezone
    NewOrganisationInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        country:
          type: string
          minLength: 1
          maxLength: 2
        currency:
          type: string
          minLength: 1
          maxLength: 3
      required:
      - country
      - currency
      - name
    NewPlanInputRequest:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 1000
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
        nextDue:
          type: string
          format: date
        active:
          type: boolean
        clientId:
          type: string
          format: uuid
      required:
      - categoryId
      - everyDays
      - locationId
      - nextDue
      - vendorId
    NewRecommendationInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 800
        estCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        priority:
          $ref: '#/components/schemas/RecommendationPriority'
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        equipmentId:
          type: string
          format: uuid
          nullable: true
        locationId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - categoryId
      - estCost
      - locationId
      - priority
      - reason
      - title
    NextStep:
      type: string
      enum:
      - assign_vendor
      - accept_assignment
      - submit_quote
      - approve_quote
      - approve_change_order
      - propose_slots
      - confirm_slot
      - start_visit
      - finish_visit
      - confirm_completion
      - submit_invoice
      - approve_invoice
      - revise_invoice
      - pay_invoice
      - none
    NoticeWithdrawalInputRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 1000
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `sentAt`.
        clientId:
          type: string
          format: uuid
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        topic:
          $ref: '#/components/schemas/NotificationTopic'
        title:
          type: string
        subtitle:
          type: string
        excerpt:
          type: string
        jobId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
          description: Set when it is about a vendor and not a job.
        tab:
          type: string
          enum:
          - quote
          - schedule
          - invoice
          - messages
          - null
          nullable: true
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - excerpt
      - id
      - isRead
      - jobId
      - kind
      - subtitle
      - tab
      - title
      - topic
      - vendorId
    NotificationChannel:
      type: string
      enum:
      - push
      - email
    NotificationKind:
      type: string
      enum:
      - job_submitted
      - urgency_changed
      - due_date_changed
      - vendor_assigned
      - assignment_accepted
      - assignment_rejected
      - reassignment_requested
      - assignment_expired
      - technician_assigned
      - technician_removed
      - job_cancelled
      - quote_submitted
      - change_order_submitted
      - repair_quote_submitted
      - quote_approved
      - quote_auto_approved
      - quote_declined
      - slots_proposed
      - slot_confirmed
      - slots_expired
      - reschedule_requested
      - visit_missed
      - arrival_estimate_sent
      - visit_started
      - visit_started_early
      - work_finished
      - return_visit_needed
      - completion_confirmed
      - closed_unrepaired
      - completion_rejected
      - invoice_submitted
      - invoice_approved
      - invoice_disputed
      - invoice_paid
      - payment_notice_sent
      - payment_notice_withdrawn
      - payment_recorded
      - payment_reversed
      - payment_waived
      - auto_approved_warranty
      - auto_approved_callback
      - auto_approved_both_warnings
      - visit_start_reported_late
      - waiting_for_parts
      - payment_due
      - payment_not_received
      - invoice_due_soon
      - invoice_overdue
      - unapproved_invoice_due_soon
      - unapproved_invoice_overdue
      - follow_up_due
      - emergency_reported
      - assignment_repeated
      - quote_repeated
      - slots_repeated
      - reassignment_offered
      - emergency_escalated
      - emergency_held
      - plan_job_unassigned
      - assignment_ended
      - technician_unassigned
      - vendor_changing
      - job_stalled
      - message_received
      - recommendation_published
      - plan_requested
      - plan_request_fulfilled
      - plan_request_declined
      - vendor_suggested
      - vendor_suggestion_linked
      - vendor_suggestion_declined
      - insurance_expiring
      - job_organisation_closed
      - invoice_needs_settlement
      - organisation_closed
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    NotificationPreference:
      type: object
      properties:
        topic:
          $ref: '#/components/schemas/NotificationTopic'
        channel:
          $ref: '#/components/schemas/NotificationChannel'
        isEnabled:
          type: boolean
      required:
      - channel
      - isEnabled
      - topic
    NotificationPreferenceRequest:
      type: object
      properties:
        topic:
          $ref: '#/components/schemas/NotificationTopic'
        channel:
          $ref: '#/components/schemas/NotificationChannel'
        isEnabled:
          type: boolean
      required:
      - channel
      - isEnabled
      - topic
    NotificationReadInputRequest:
      type: object
      properties:
        notificationId:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
    NotificationSettings:
      type: object
      properties:
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/NotificationPreference'
        dispatchEmail:
          type: string
          format: email
          nullable: true
          description: Receives the e-mails in place of this user.
      required:
      - dispatchEmail
      - preferences
    NotificationTopic:
      type: string
      enum:
      - jobs
      - quotes
      - visits
      - invoices
      - messages
      - reminders
      - maintenance
    OpenJob:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        description:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - description
      - jobId
      - jobNumber
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        currency:
          type: string
        taxId:
          type: string
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        emergencyApprovalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        isSuspended:
          type: boolean
        isClosed:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - approvalLimit
      - country
      - createdAt
      - currency
      - emergencyApprovalLimit
      - id
      - isClosed
      - isSuspended
      - name
      - taxId
    OrganisationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        currency:
          type: string
        taxId:
          type: string
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        emergencyApprovalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        isSuspended:
          type: boolean
        isClosed:
          type: boolean
        createdAt:
          type: string
          format: date-time
        locationCount:
          type: integer
      required:
      - approvalLimit
      - country
      - createdAt
      - currency
      - emergencyApprovalLimit
      - id
      - isClosed
      - isSuspended
      - locationCount
      - name
      - taxId
    OrganisationSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    OrganisationVendor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        active:
          type: boolean
        categoryGroups:
          type: array
          items:
            $ref: '#/components/schemas/CategoryGroup'
          description: The groups that it offers.
        jobCategoryGroups:
          type: array
          items:
            $ref: '#/components/schemas/CategoryGroup'
          description: The groups of its jobs for this organisation.
        jobCount:
          type: integer
          description: Its completed jobs for this organisation.
        ownRating:
          type: number
          format: double
          nullable: true
          description: The mean of this organisation's ratings.
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/VendorPreference'
      required:
      - active
      - categoryGroups
      - id
      - jobCategoryGroups
      - jobCount
      - name
      - ownRating
      - phone
      - preferences
    OrganisationVendorPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationVendor'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    OverlappingVisit:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        locationName:
          type: string
        technicianId:
          type: string
          format: uuid
          nullable: true
        technicianName:
          type: string
          nullable: true
      required:
      - end
      - jobId
      - jobNumber
      - locationName
      - start
      - technicianId
      - technicianName
    OverlappingVisitPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OverlappingVisit'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    OwedTotal:
      type: object
      description: Submitted and approved invoices. The three aging totals add up
        to `total`.
      properties:
        currency:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        notDueTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        recentlyOverdueTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: 1 to 30 days overdue.
        longOverdueTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Over 30 days overdue.
        unapprovedCount:
          type: integer
          description: Part of invoiceCount.
        unapprovedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Part of total.
      required:
      - currency
      - invoiceCount
      - longOverdueTotal
      - notDueTotal
      - recentlyOverdueTotal
      - total
      - unapprovedCount
      - unapprovedTotal
    PasswordChangeInputRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
        clientId:
          type: string
          format: uuid
      required:
      - currentPassword
      - newPassword
    PasswordResetInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          maxLength: 40
        clientId:
          type: string
          format: uuid
      required:
      - code
      - email
      - password
    PatchedEquipmentInputRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        area:
          type: string
          maxLength: 120
        make:
          type: string
          maxLength: 120
        model:
          type: string
          maxLength: 120
        serial:
          type: string
          maxLength: 120
        installedOn:
          type: string
          format: date
          nullable: true
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
        replacementCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        dataPlatePhotoId:
          type: string
          format: uuid
          nullable: true
        locationId:
          type: string
          format: uuid
        isArchived:
          type: boolean
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `categoryId`, `area`,
            `make`, `model`, `serial`, `installedOn`, `warrantyEndsOn`, `replacementCost`,
            `dataPlatePhotoId`, `locationId`, `isArchived`, `label`.
        label:
          type: string
          minLength: 1
          maxLength: 120
    PatchedLedgerAccountsInputRequest:
      type: object
      properties:
        general:
          type: string
          maxLength: 100
        tax:
          type: string
          maxLength: 100
        refrigeration:
          type: string
          maxLength: 100
        cooking:
          type: string
          maxLength: 100
        kitchenEquipment:
          type: string
          maxLength: 100
        beverage:
          type: string
          maxLength: 100
        plumbing:
          type: string
          maxLength: 100
        hvac:
          type: string
          maxLength: 100
        electrical:
          type: string
          maxLength: 100
        hoodsAndGrease:
          type: string
          maxLength: 100
        fireAndSecurity:
          type: string
          maxLength: 100
        cleaning:
          type: string
          maxLength: 100
        building:
          type: string
          maxLength: 100
        exterior:
          type: string
          maxLength: 100
        pestAndWaste:
          type: string
          maxLength: 100
        technology:
          type: string
          maxLength: 100
        other:
          type: string
          maxLength: 100
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `general`, `tax`, `refrigeration`,
            `cooking`, `kitchenEquipment`, `beverage`, `plumbing`, `hvac`, `electrical`,
            `hoodsAndGrease`, `fireAndSecurity`, `cleaning`, `building`, `exterior`,
            `pestAndWaste`, `technology`, `other`.
    PatchedLocationInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        street:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 120
        postcode:
          type: string
          minLength: 1
          maxLength: 12
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        phone:
          type: string
          maxLength: 30
        accessNotes:
          type: string
          maxLength: 1000
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,5})?$
          description: A fraction, such as 0.08875. Only a coordinator may set it.
        isLabourTaxed:
          type: boolean
          description: Only a coordinator may set it.
        isArchived:
          type: boolean
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `name`, `street`, `city`,
            `postcode`, `lat`, `lng`, `timezone`, `phone`, `accessNotes`, `taxRate`,
            `isLabourTaxed`, `isArchived`.
    PatchedMemberInputRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location, or in an invite all of its sender's.
          maxItems: 5000
          minItems: 1
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: A manager's. Null for any total.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `role`, `accessLevel`,
            `locationIds`, `spendingLimit`.
    PatchedOrganisationInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        taxId:
          type: string
          maxLength: 40
        emergencyApprovalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `name`, `approvalLimit`,
            `taxId`, `emergencyApprovalLimit`.
    PatchedPlanInputRequest:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
          description: Never changes.
        categoryId:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 1000
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
        nextDue:
          type: string
          format: date
        active:
          type: boolean
        nextVisitDue:
          type: string
          format: date
          description: Moves the next visit, its job if it has one, and all later
            visits.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `locationId`, `categoryId`,
            `vendorId`, `equipmentId`, `description`, `everyDays`, `nextDue`, `active`,
            `nextVisitDue`.
    PatchedProfileInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          maxLength: 30
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 7044a5ae832e0eeb
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `name`, `phone`, `language`.
    PatchedRateCardInputRequest:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
          maxLength: 3
        vendorId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `hourlyRate`, `afterHoursRate`,
            `tripFee`, `currency`, `vendorId`, `categoryId`.
    PatchedRecommendationInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 800
        estCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        priority:
          $ref: '#/components/schemas/RecommendationPriority'
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        equipmentId:
          type: string
          format: uuid
          nullable: true
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `title`, `reason`,
            `estCost`, `priority`, `everyDays`, `vendorId`, `equipmentId`.
    PatchedRequestInputRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        equipmentId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          minLength: 10
          maxLength: 1000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        preferredWindows:
          type: array
          items:
            $ref: '#/components/schemas/PeriodInputRequest'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `categoryId`, `equipmentId`,
            `description`, `photoIds`, `preferredWindows`.
    PatchedVendorInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
        serviceAreaPostcodes:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 2000
        active:
          type: boolean
        phone:
          type: string
          maxLength: 30
        dispatchEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        paymentInstructions:
          type: string
          maxLength: 1000
        paymentTermsDays:
          type: integer
          maximum: 365
          minimum: 0
        billingAddress:
          type: string
          maxLength: 300
        taxId:
          type: string
          maxLength: 40
        acceptsEmergencies:
          type: boolean
        unavailableUntil:
          type: string
          format: date
          nullable: true
        insuranceExpiresOn:
          type: string
          format: date
          nullable: true
        country:
          type: string
          writeOnly: true
          minLength: 1
          description: Decides the postcode format, and is not stored.
          pattern: ^[A-Z]{2}$
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `name`, `categoryIds`,
            `serviceAreaPostcodes`, `active`, `phone`, `dispatchEmail`, `paymentInstructions`,
            `paymentTermsDays`, `billingAddress`, `taxId`, `acceptsEmergencies`, `unavailableUntil`,
            `insuranceExpiresOn`.
    PayableInvoice:
      type: object
      properties:
        invoiceId:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        jobUpdatedAt:
          type: string
          format: date-time
        title:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryGroup:
          $ref: '#/components/schemas/CategoryGroup'
        vendorName:
          type: string
        locationName:
          type: string
        timezone:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        vendorId:
          type: string
          format: uuid
        invoiceNumber:
          type: string
        approvedOn:
          type: string
          format: date
        dueOn:
          type: string
          format: date
        paymentNotice:
          allOf:
          - $ref: '#/components/schemas/PaymentNotice'
          nullable: true
          readOnly: true
        pendingCardId:
          type: string
          nullable: true
        pendingCardLast4:
          type: string
          nullable: true
          description: Set while a card payment's outcome is unknown.
      required:
      - amount
      - approvedOn
      - categoryGroup
      - categoryId
      - currency
      - dueOn
      - invoiceId
      - invoiceNumber
      - jobId
      - jobNumber
      - jobUpdatedAt
      - locationName
      - paymentNotice
      - pendingCardId
      - pendingCardLast4
      - timezone
      - title
      - vendorId
      - vendorName
    PayableInvoicePage:
      type: object
      description: '`invoiceCount` and `total` cover every page.'
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayableInvoice'
        next:
          type: string
          format: uri
          nullable: true
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - invoiceCount
      - next
      - results
      - total
    PayableOrdering:
      type: string
      enum:
      - approved_on
      - due_on
    PayableVendor:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        vendorName:
          type: string
        paymentInstructions:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        overdueTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        earliestDueOn:
          type: string
          format: date
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/PayableInvoice'
          description: The 5 that are due first.
      required:
      - earliestDueOn
      - invoiceCount
      - invoices
      - overdueTotal
      - paymentInstructions
      - total
      - vendorId
      - vendorName
    PayableVendorPage:
      type: object
      description: Totals cover every page. Only `sent*` count invoices with a payment
        notice.
      properties:
        currency:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayableVendor'
        next:
          type: string
          format: uri
          nullable: true
        overdueTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        sentCount:
          type: integer
        sentTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - currency
      - invoiceCount
      - next
      - overdueTotal
      - results
      - sentCount
      - sentTotal
      - total
    PaymentInputRequest:
      type: object
      properties:
        invoiceId:
          type: string
          format: uuid
        cardId:
          type: string
          minLength: 1
          maxLength: 255
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - cardId
      - idempotencyKey
      - invoiceId
    PaymentMethod:
      type: string
      enum:
      - card
      - recorded
    PaymentNotice:
      type: object
      description: A check or transfer that was sent, and that the vendor has not
        recorded.
      properties:
        sentAt:
          type: string
          format: date-time
        senderName:
          type: string
        reference:
          type: string
      required:
      - reference
      - senderName
      - sentAt
    PaymentNoticeInputRequest:
      type: object
      properties:
        invoiceId:
          type: string
          format: uuid
        reference:
          type: string
          minLength: 1
          maxLength: 200
        clientId:
          type: string
          format: uuid
      required:
      - invoiceId
      - reference
    PendingPayment:
      type: object
      description: A card payment with an unknown outcome. Its fields are empty for
        a non-payer.
      properties:
        cardId:
          type: string
        cardBrand:
          type: string
        cardLast4:
          type: string
      required:
      - cardBrand
      - cardId
      - cardLast4
    Period:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    PeriodInputRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    Permission:
      type: string
      enum:
      - request_work
      - review_work
      - reschedule_visits
      - manage_jobs
      - decide_quotes
      - approve_invoices
      - dispute_invoices
      - pay_invoices
      - view_spending
      - export_invoices
      - manage_ledger_accounts
      - manage_cards
      - decide_recommendations
      - manage_maintenance
      - manage_equipment
      - edit_locations
      - manage_locations
      - manage_members
      - manage_all_members
      - manage_organisation
      - decide_assignments
      - perform_work
      - assign_technicians
      - manage_vendor_team
      - set_availability
      - submit_invoices
      - record_payments
      - withdraw_payment_notices
      - reverse_payments
      - waive_payments
      - dispatch_jobs
      - tailor_maintenance
      - manage_vendors
      - manage_restaurants
      - verify_emails
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
      required:
      - id
      - thumbnailUrl
      - url
    Plan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        timezone:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        vendorId:
          type: string
          format: uuid
        vendorName:
          type: string
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipmentLabel:
          type: string
          nullable: true
        description:
          type: string
        everyDays:
          type: integer
        nextDue:
          type: string
          format: date
          description: The first due date without a job.
        openJobDueDate:
          type: string
          format: date
          nullable: true
          description: The earliest due date of an uncompleted job.
        nextVisitDue:
          type: string
          format: date
          description: The earliest due date of an unstarted job, else `nextDue`.
        active:
          type: boolean
        endedAt:
          type: string
          format: date-time
          nullable: true
        isArchived:
          type: boolean
          description: Its location or equipment is archived, so it creates no jobs.
      required:
      - active
      - categoryId
      - categoryName
      - description
      - endedAt
      - equipmentId
      - equipmentLabel
      - everyDays
      - id
      - isArchived
      - locationId
      - locationName
      - nextDue
      - nextVisitDue
      - openJobDueDate
      - timezone
      - vendorId
      - vendorName
    PlanPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PlanRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        organisationName:
          type: string
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        everyDays:
          type: integer
          nullable: true
        note:
          type: string
        status:
          $ref: '#/components/schemas/PlanRequestStatus'
        declineReason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - categoryId
      - categoryName
      - createdAt
      - declineReason
      - everyDays
      - id
      - locationId
      - locationName
      - note
      - organisationName
      - status
    PlanRequestDeclineInputRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        clientId:
          type: string
          format: uuid
      required:
      - reason
    PlanRequestInputRequest:
      type: object
      properties:
        locationId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
          nullable: true
          description: Null lets the coordinator choose.
        note:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - categoryId
      - locationId
    PlanRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlanRequest'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PlanRequestStatus:
      type: string
      enum:
      - pending
      - fulfilled
      - declined
    PlanVendor:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        vendorId:
          type: string
          format: uuid
        name:
          type: string
        isInArea:
          type: boolean
      required:
      - afterHoursRate
      - currency
      - hourlyRate
      - isInArea
      - name
      - tripFee
      - vendorId
    PlanVendorPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlanVendor'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PreferenceKind:
      type: string
      enum:
      - preferred
      - blocked
    ProgramSummary:
      type: object
      properties:
        dateFormat:
          type: string
          description: Such as `MM/DD/YYYY`.
        defaultAccount:
          type: string
          description: Applies where the organisation has stored no account.
        parts:
          type: array
          items:
            $ref: '#/components/schemas/ExportPart'
          description: The ranges whose files are within the program's limits.
      required:
      - dateFormat
      - defaultAccount
      - parts
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        subtotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        isLabourTaxed:
          type: boolean
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        comparison:
          allOf:
          - $ref: '#/components/schemas/QuoteComparison'
          nullable: true
          description: How an invoice or a change order differs from the approved
            quote.
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/QuoteStatus'
        decidedBy:
          type: string
          nullable: true
          description: A user ID, or "auto".
        decidedAt:
          type: string
          format: date-time
          nullable: true
        declineReason:
          type: string
        callOutAppointmentId:
          type: string
          format: uuid
          nullable: true
          description: The slot that approving this quote confirms.
        isRepairQuote:
          type: boolean
          description: Whether it follows an approved call-out, whose total it replaces.
        authorName:
          type: string
          description: Empty for a deleted account.
        diagnosis:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        guaranteeDays:
          type: integer
          nullable: true
      required:
      - authorName
      - callOutAppointmentId
      - comparison
      - createdAt
      - decidedAt
      - decidedBy
      - declineReason
      - diagnosis
      - guaranteeDays
      - id
      - isLabourTaxed
      - isRepairQuote
      - jobId
      - lines
      - photos
      - status
      - subtotal
      - tax
      - taxRate
      - total
    QuoteComparison:
      type: object
      properties:
        quotedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        totalDifference:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        percentDifference:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,1})?$
          nullable: true
        taxDifference:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        lineChanges:
          type: array
          items:
            $ref: '#/components/schemas/LineChange'
      required:
      - lineChanges
      - percentDifference
      - quotedTotal
      - taxDifference
      - totalDifference
    QuoteDecision:
      type: string
      enum:
      - approve
      - decline
    QuoteDecisionInputRequest:
      type: object
      properties:
        quoteId:
          type: string
          format: uuid
        decision:
          $ref: '#/components/schemas/QuoteDecision'
        reason:
          type: string
          maxLength: 1000
        replacesVendor:
          type: boolean
          description: 'With `decline`: returns a `quoted` job to the queue. For a
            repair quote, closes the job unrepaired and creates its `replacementJobId`.'
        clientId:
          type: string
          format: uuid
      required:
      - decision
      - quoteId
    QuoteInputRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineInputRequest'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `latestQuoteId`, `approvedQuoteId`,
            `latestInvoiceId`.
        diagnosis:
          type: string
          maxLength: 2000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The caller's uploads, or photos of the vendor's quotes and
            visits on this job.
          maxItems: 6
        guaranteeDays:
          type: integer
          maximum: 3650
          minimum: 0
          description: 0 for none. A change order defaults to the approved quote's.
      required:
      - lines
    QuoteStatus:
      type: string
      enum:
      - pending
      - approved
      - declined
      - superseded
    RateCard:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        id:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
      required:
      - afterHoursRate
      - categoryId
      - currency
      - hourlyRate
      - id
      - tripFee
      - vendorId
    RateCardIdsInputRequest:
      type: object
      properties:
        rateCardIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
        clientId:
          type: string
          format: uuid
      required:
      - rateCardIds
    RateCardInputRequest:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
          maxLength: 3
        vendorId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - afterHoursRate
      - categoryId
      - currency
      - hourlyRate
      - tripFee
      - vendorId
    RateCardPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RateCard'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Rates:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
      required:
      - afterHoursRate
      - currency
      - hourlyRate
      - tripFee
    RatingInputRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - rating
    ReasonInputRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - reason
    ReassignmentInputRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 1000
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `vendorId`.
        clientId:
          type: string
          format: uuid
      required:
      - reason
    Receipt:
      type: object
      properties:
        invoiceId:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        jobUpdatedAt:
          type: string
          format: date-time
        title:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryGroup:
          $ref: '#/components/schemas/CategoryGroup'
        vendorName:
          type: string
        locationName:
          type: string
        timezone:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        id:
          type: string
          format: uuid
        invoiceNumber:
          type: string
        paidAt:
          type: string
          format: date-time
        method:
          $ref: '#/components/schemas/PaymentMethod'
        cardBrand:
          type: string
        cardLast4:
          type: string
        reference:
          type: string
        actorName:
          type: string
          description: Who paid by card, or who recorded the payment. Empty if unknown.
          readOnly: true
      required:
      - actorName
      - amount
      - cardBrand
      - cardLast4
      - categoryGroup
      - categoryId
      - currency
      - id
      - invoiceId
      - invoiceNumber
      - jobId
      - jobNumber
      - jobUpdatedAt
      - locationName
      - method
      - paidAt
      - reference
      - timezone
      - title
      - vendorName
    ReceiptPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Receipt'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Receivables:
      type: object
      description: Each list has one item for a currency, in descending order of invoiceCount.
      properties:
        toSendCount:
          type: integer
          description: Jobs whose nextStep is submit_invoice or revise_invoice.
        owed:
          type: array
          items:
            $ref: '#/components/schemas/OwedTotal'
        recentlyPaid:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceTotal'
          description: In the last 30 days.
      required:
      - owed
      - recentlyPaid
      - toSendCount
    RecentRepair:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        vendorName:
          type: string
        completedAt:
          type: string
          format: date-time
          description: When the vendor finished the work.
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        guaranteedUntil:
          type: string
          format: date-time
          nullable: true
          description: Null unless the repair's guarantee covers the request.
      required:
      - amount
      - completedAt
      - guaranteedUntil
      - jobId
      - jobNumber
      - vendorName
    Recommendation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        timezone:
          type: string
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        equipmentId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        reason:
          type: string
        estCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Never null once published.
        currency:
          type: string
        priority:
          $ref: '#/components/schemas/RecommendationPriority'
        everyDays:
          type: integer
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/RecommendationStatus'
        snoozeUntil:
          type: string
          format: date
          nullable: true
        isRequestPending:
          type: boolean
          description: Accepted, with no job or plan yet.
        jobId:
          type: string
          format: uuid
          nullable: true
        planId:
          type: string
          format: uuid
          nullable: true
      required:
      - categoryId
      - categoryName
      - currency
      - equipmentId
      - estCost
      - everyDays
      - id
      - isRequestPending
      - jobId
      - locationId
      - locationName
      - planId
      - priority
      - reason
      - snoozeUntil
      - status
      - timezone
      - title
      - vendorId
      - vendorName
    RecommendationDecision:
      type: string
      enum:
      - accept
      - snooze
      - dismiss
      - reopen
    RecommendationDecisionInputRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/RecommendationDecision'
        firstDueDate:
          type: string
          format: date
          description: Required to accept a recurring recommendation.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `title`, `reason`,
            `estCost`, `priority`, `everyDays`, `vendorId`, `equipmentId`.
        clientId:
          type: string
          format: uuid
      required:
      - decision
    RecommendationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    RecommendationPriority:
      type: string
      enum:
      - high
      - medium
      - low
    RecommendationSegment:
      type: string
      enum:
      - published
      - current
      - drafts
    RecommendationStatus:
      type: string
      enum:
      - open
      - accepted
      - snoozed
      - dismissed
      - draft
      - discarded
      - withdrawn
    RecordedPaymentInputRequest:
      type: object
      properties:
        reference:
          type: string
          minLength: 1
          description: Required unless the invoice has a payment notice.
          maxLength: 200
        clientId:
          type: string
          format: uuid
    RefreshTokenInputRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    Regions:
      type: object
      properties:
        countries:
          type: array
          items:
            $ref: '#/components/schemas/Country'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/Currency'
      required:
      - countries
      - currencies
    ReplacementAdvice:
      type: object
      properties:
        ageYears:
          type: integer
        serviceLifeYears:
          type: integer
        repairTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Approved in the last 12 months.
        quoteTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        replacementCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        costFraction:
          type: number
          format: double
          description: total / replacementCost
      required:
      - ageYears
      - costFraction
      - quoteTotal
      - repairTotal
      - replacementCost
      - serviceLifeYears
      - total
    ReplacementInputRequest:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        reason:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - reason
      - vendorId
    RescheduleInputRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 1000
        appointmentId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - reason
    ResetCodeInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ReturnReason:
      type: string
      enum:
      - rejected
      - expired
      - unassigned
      - requested
    ReversalInputRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `paidAt`.
        clientId:
          type: string
          format: uuid
      required:
      - reason
    ReviewDecision:
      type: string
      enum:
      - publish
      - discard
    ReviewInputRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/ReviewDecision'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `title`, `reason`,
            `estCost`, `priority`, `everyDays`, `vendorId`, `equipmentId`.
        clientId:
          type: string
          format: uuid
      required:
      - decision
    ReviewReason:
      type: object
      description: Each value is null except for the kinds that its description names.
      properties:
        kind:
          $ref: '#/components/schemas/ReviewReasonKind'
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: 'over_quote, above_rate_card: the excess. declined_total: the
            total.'
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,1})?$
          nullable: true
          description: over_quote, unless the quote's total is 0.
        dayCount:
          type: integer
          nullable: true
          description: 'recent_repair: from that repair to the request.'
        jobNumber:
          type: integer
          nullable: true
          description: 'recent_repair, other_open_job: the other job.'
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
          description: under_warranty
      required:
      - amount
      - dayCount
      - jobNumber
      - kind
      - percent
      - warrantyEndsOn
    ReviewReasonKind:
      type: string
      enum:
      - disputed
      - over_quote
      - declined_total
      - above_rate_card
      - over_time_on_site
      - extra_trips
      - late_visit_report
      - recent_repair
      - under_warranty
      - other_open_job
    Role:
      type: string
      enum:
      - requester
      - approver
      - vendor
      - coordinator
    RuleInputRequest:
      type: object
      properties:
        everyDays:
          type: integer
          maximum: 365
          minimum: 7
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `everyDays`.
      required:
      - everyDays
    RuleKey:
      type: string
      enum:
      - hood_solid_fuel
      - hood_high_volume
      - hood_moderate_volume
      - hood_low_volume
      - fire_suppression
      - extinguishers
      - grease_interceptor
      - grease_under_sink
      - grease_line_jetting
      - backflow
      - ice_machine
      - ice_machine_hard_water
      - water_filter
      - condenser_coils
      - condenser_coils_worn
      - hvac_filter
      - hvac_service
      - cooking_tune_up
    SelfCheck:
      type: string
      enum:
      - power
      - setPoint
      - defrost
      - doorSeal
      - fanClear
      - iceSwitch
      - binSensor
      - ventsClear
      - oilLevel
      - chemicals
      - sprayArms
      - hotWater
      - thermostat
      - thaw
      - plunge
    SelfCheckFix:
      type: object
      properties:
        id:
          type: string
          format: uuid
        selfCheck:
          $ref: '#/components/schemas/SelfCheck'
        description:
          type: string
        authorName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - description
      - id
      - selfCheck
    SelfCheckFixInputRequest:
      type: object
      properties:
        selfCheck:
          $ref: '#/components/schemas/SelfCheck'
        description:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - selfCheck
    SentInvite:
      type: object
      description: An invite with its new code, which cannot be read again.
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
        canManage:
          type: boolean
          readOnly: true
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        expiresAt:
          type: string
          format: date-time
        isExpired:
          type: boolean
        senderName:
          type: string
          nullable: true
        isBounced:
          type: boolean
          readOnly: true
        code:
          type: string
          readOnly: true
      required:
      - accessLevel
      - canManage
      - code
      - email
      - expiresAt
      - id
      - isBounced
      - isExpired
      - locationIds
      - orgId
      - role
      - senderName
      - spendingLimit
      - vendorId
    ServiceEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Of the job, else of the external service.
        jobNumber:
          type: integer
          nullable: true
          description: Null for a service done outside Pilotlight.
        doneOn:
          type: string
          format: date
        providerName:
          type: string
        certificates:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
      required:
      - certificates
      - doneOn
      - id
      - jobNumber
      - providerName
    ServiceRecord:
      type: object
      properties:
        installedOn:
          type: string
          format: date
          nullable: true
        warrantyEndsOn:
          type: string
          format: date
          nullable: true
        dataPlatePhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        workNotes:
          type: array
          items:
            $ref: '#/components/schemas/WorkNote'
      required:
      - dataPlatePhoto
      - installedOn
      - warrantyEndsOn
      - workNotes
    Session:
      type: object
      properties:
        accessToken:
          type: string
          readOnly: true
        refreshToken:
          type: string
          readOnly: true
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    Setup:
      type: object
      properties:
        steps:
          type: array
          items:
            $ref: '#/components/schemas/SetupStep'
          description: The caller's steps. Empty from 30 days after the first job.
      required:
      - steps
    SetupStep:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/SetupStepName'
        isDone:
          type: boolean
      required:
      - isDone
      - name
    SetupStepName:
      type: string
      enum:
      - confirm_email
      - add_phone
      - set_emergency_limit
      - invite_member
      - add_equipment
      - add_trusted_vendor
      - add_vendor
      - add_rates
      - invite_vendor_user
      - invite_coordinator
    SignInInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        name:
          type: string
          minLength: 1
          maxLength: 120
        organisation:
          $ref: '#/components/schemas/NewOrganisationInputRequest'
        location:
          $ref: '#/components/schemas/LocationDetailsInputRequest'
        clientId:
          type: string
          format: uuid
      required:
      - email
      - location
      - name
      - organisation
      - password
    SkippedVendor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dispatchEmail:
          type: string
      required:
      - dispatchEmail
      - id
      - name
    SlotsInputRequest:
      type: object
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/PeriodInputRequest'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `slots`.
        clientId:
          type: string
          format: uuid
      required:
      - slots
    SocketEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/SocketEventType'
        jobId:
          type: string
          format: uuid
          nullable: true
        notificationId:
          type: string
          format: uuid
          nullable: true
        scope:
          allOf:
          - $ref: '#/components/schemas/ChangeScope'
          nullable: true
          description: Limits what a job's event can have changed.
        idleSeconds:
          type: integer
          description: 'Only in the `pong` to a `resume` frame: the user has had no
            event for at least this long.'
      required:
      - jobId
      - notificationId
      - scope
      - type
    SocketEventType:
      type: string
      enum:
      - job_changed
      - message_created
      - message_received
      - notification_created
      - unread_changed
      - maintenance_changed
      - vendor_preferences_changed
      - vendor_team_changed
      - dispatch_rules_changed
      - coordinator_notes_changed
      - names_changed
      - account_changed
      - pong
    Spending:
      type: object
      properties:
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        jobCount:
          type: integer
        plannedTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        unpaidTotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: The part of total that is not paid yet.
        currency:
          type: string
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthSpending'
      required:
      - currency
      - jobCount
      - months
      - plannedTotal
      - total
      - unpaidTotal
    SpendingDimension:
      type: string
      enum:
      - service
      - location
      - vendor
      - equipment
      - planning
    SuggestedVendorInputRequest:
      type: object
      description: The rates apply to each of `categoryIds`, in the organisation's
        currency.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
        serviceAreaPostcodes:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 2000
        active:
          type: boolean
        phone:
          type: string
          maxLength: 30
        dispatchEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        paymentInstructions:
          type: string
          maxLength: 1000
        paymentTermsDays:
          type: integer
          maximum: 365
          minimum: 0
        billingAddress:
          type: string
          maxLength: 300
        taxId:
          type: string
          maxLength: 40
        acceptsEmergencies:
          type: boolean
        unavailableUntil:
          type: string
          format: date
          nullable: true
        insuranceExpiresOn:
          type: string
          format: date
          nullable: true
        country:
          type: string
          writeOnly: true
          minLength: 1
          description: Decides the postcode format, and is not stored.
          pattern: ^[A-Z]{2}$
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        clientId:
          type: string
          format: uuid
      required:
      - afterHoursRate
      - categoryIds
      - hourlyRate
      - name
      - serviceAreaPostcodes
      - tripFee
    SuggestionDeclineInputRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        clientId:
          type: string
          format: uuid
      required:
      - reason
    SuggestionLinkInputRequest:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
      required:
      - vendorId
    SuggestionStatus:
      type: string
      enum:
      - pending
      - linked
      - declined
    TechnicianInputRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
          description: Any user of the job's vendor. Null removes the technician.
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `technicianId`.
        clientId:
          type: string
          format: uuid
      required:
      - userId
    TimeZone:
      type: object
      properties:
        code:
          type: string
        city:
          type: string
        name:
          type: string
        keywords:
          type: string
          description: Abbreviations and places, for search.
      required:
      - city
      - code
      - keywords
      - name
    Transfer:
      type: object
      properties:
        jobCount:
          type: integer
        planCount:
          type: integer
        hasMore:
          type: boolean
          description: While true, call again with a new `clientId`.
      required:
      - hasMore
      - jobCount
      - planCount
    TransferInputRequest:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
          description: The vendor that receives the work.
        clientId:
          type: string
          format: uuid
      required:
      - vendorId
    UnreadCounts:
      type: object
      properties:
        notificationCount:
          type: integer
          description: At most 100.
        messageCount:
          type: integer
          description: At most 100.
        hasJobNotifications:
          type: boolean
          description: 'With `jobId`: whether marking that job''s notifications read
            would change any.'
      required:
      - messageCount
      - notificationCount
    UnverifiedUser:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
        id:
          type: string
          format: uuid
        email:
          type: string
          description: Empty after a coordinator has released an unverified address.
          readOnly: true
        isEmailVerified:
          type: boolean
        name:
          type: string
        phone:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        companyName:
          type: string
          nullable: true
      required:
      - accessLevel
      - companyName
      - createdAt
      - email
      - id
      - isEmailVerified
      - locationIds
      - name
      - orgId
      - phone
      - role
      - spendingLimit
      - vendorId
    UnverifiedUserPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnverifiedUser'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    UploadInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        clientId:
          type: string
          format: uuid
      required:
      - file
    UploadKind:
      type: string
      enum:
      - photo
      - document
    Urgency:
      type: string
      enum:
      - emergency
      - within_48h
      - flexible
    UrgencyInputRequest:
      type: object
      properties:
        urgency:
          $ref: '#/components/schemas/Urgency'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `urgency`.
        clientId:
          type: string
          format: uuid
      required:
      - urgency
    User:
      type: object
      description: The signed-in user.
      properties:
        role:
          $ref: '#/components/schemas/Role'
        accessLevel:
          type: string
          enum:
          - owner
          - manager
          - bookkeeper
          - office
          - technician
          - null
          nullable: true
        locationIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for every location.
        spendingLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
          description: Null for any total.
        id:
          type: string
          format: uuid
        email:
          type: string
          description: Empty after a coordinator has released an unverified address.
          readOnly: true
        isEmailVerified:
          type: boolean
        name:
          type: string
        phone:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        vendorId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 7044a5ae832e0eeb
        pendingEmail:
          type: string
          format: email
          nullable: true
        companyName:
          type: string
          nullable: true
        isOrganisationSuspended:
          type: boolean
          readOnly: true
        currency:
          type: string
          nullable: true
        supportPhone:
          type: string
          readOnly: true
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
          readOnly: true
      required:
      - accessLevel
      - companyName
      - createdAt
      - currency
      - email
      - id
      - isEmailVerified
      - isOrganisationSuspended
      - language
      - locationIds
      - name
      - orgId
      - pendingEmail
      - permissions
      - phone
      - role
      - spendingLimit
      - supportPhone
      - vendorId
    Vendor:
      type: object
      properties:
        rating:
          type: number
          format: double
          description: 0 for the vendor's own users.
        ratingCount:
          type: integer
          description: 0 for the vendor's own users.
        id:
          type: string
          format: uuid
        name:
          type: string
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
        serviceAreaPostcodes:
          type: array
          items:
            type: string
        acceptedCount:
          type: integer
        unacceptedCount:
          type: integer
        userCount:
          type: integer
        active:
          type: boolean
        phone:
          type: string
        dispatchEmail:
          type: string
        paymentInstructions:
          type: string
        paymentTermsDays:
          type: integer
          description: From an invoice's issue to its due date.
        billingAddress:
          type: string
        taxId:
          type: string
        acceptsEmergencies:
          type: boolean
        unavailableUntil:
          type: string
          format: date
          nullable: true
          description: The last day of absence.
        insuranceExpiresOn:
          type: string
          format: date
          nullable: true
          description: The last insured day, if known.
      required:
      - acceptedCount
      - acceptsEmergencies
      - active
      - billingAddress
      - categoryIds
      - dispatchEmail
      - id
      - insuranceExpiresOn
      - name
      - paymentInstructions
      - paymentTermsDays
      - phone
      - rating
      - ratingCount
      - serviceAreaPostcodes
      - taxId
      - unacceptedCount
      - unavailableUntil
      - userCount
    VendorBalance:
      type: object
      properties:
        vendorName:
          type: string
        invoiceCount:
          type: integer
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - invoiceCount
      - total
      - vendorName
    VendorImportInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        country:
          type: string
          minLength: 1
          default: US
          description: Decides the default currency and the postcode format.
        clientId:
          type: string
          format: uuid
      required:
      - file
    VendorImportReport:
      type: object
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        preview:
          type: array
          items:
            $ref: '#/components/schemas/ImportPreviewItem'
          description: The first 50 records, and every later one with changes.
        ignoredHeadings:
          type: array
          items:
            type: string
        invitableVendorIds:
          type: array
          items:
            type: string
            format: uuid
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
      required:
      - createdCount
      - errors
      - ignoredHeadings
      - invitableVendorIds
      - preview
      - updatedCount
    VendorInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
        serviceAreaPostcodes:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 2000
        active:
          type: boolean
        phone:
          type: string
          maxLength: 30
        dispatchEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        paymentInstructions:
          type: string
          maxLength: 1000
        paymentTermsDays:
          type: integer
          maximum: 365
          minimum: 0
        billingAddress:
          type: string
          maxLength: 300
        taxId:
          type: string
          maxLength: 40
        acceptsEmergencies:
          type: boolean
        unavailableUntil:
          type: string
          format: date
          nullable: true
        insuranceExpiresOn:
          type: string
          format: date
          nullable: true
        country:
          type: string
          writeOnly: true
          minLength: 1
          description: Decides the postcode format, and is not stored.
          pattern: ^[A-Z]{2}$
        clientId:
          type: string
          format: uuid
      required:
      - categoryIds
      - name
      - serviceAreaPostcodes
    VendorInvites:
      type: object
      properties:
        invitedCount:
          type: integer
        skippedVendors:
          type: array
          items:
            $ref: '#/components/schemas/SkippedVendor'
          description: Their address is missing, has an account, or has another's
            invite.
      required:
      - invitedCount
      - skippedVendors
    VendorInvitesInputRequest:
      type: object
      properties:
        vendorIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        clientId:
          type: string
          format: uuid
      required:
      - vendorIds
    VendorMatch:
      type: object
      properties:
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        afterHoursRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        tripFee:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        currency:
          type: string
        vendorId:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        applicableRate:
          $ref: '#/components/schemas/ApplicableRate'
        rating:
          type: number
          format: double
        ratingCount:
          type: integer
        acceptedCount:
          type: integer
        unacceptedCount:
          type: integer
        meanAcceptanceSeconds:
          type: integer
          nullable: true
        acceptsEmergencies:
          type: boolean
        unavailableUntil:
          type: string
          format: date
          nullable: true
        insuranceExpiresOn:
          type: string
          format: date
          nullable: true
        isEligible:
          type: boolean
          description: Whether a dispatch rule may assign this vendor.
        isPreferred:
          type: boolean
        isBlocked:
          type: boolean
        isInArea:
          type: boolean
        hasUsers:
          type: boolean
        isCallbackVendor:
          type: boolean
        returnReason:
          type: string
          enum:
          - rejected
          - expired
          - unassigned
          - requested
          - null
          nullable: true
      required:
      - acceptedCount
      - acceptsEmergencies
      - afterHoursRate
      - applicableRate
      - currency
      - hasUsers
      - hourlyRate
      - insuranceExpiresOn
      - isBlocked
      - isCallbackVendor
      - isEligible
      - isInArea
      - isPreferred
      - meanAcceptanceSeconds
      - name
      - phone
      - rating
      - ratingCount
      - returnReason
      - tripFee
      - unacceptedCount
      - unavailableUntil
      - vendorId
    VendorPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vendor'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    VendorPreference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PreferenceKind'
        categoryGroup:
          type: string
          enum:
          - refrigeration
          - cooking
          - kitchen_equipment
          - beverage
          - plumbing
          - hvac
          - electrical
          - hoods_and_grease
          - fire_and_security
          - cleaning
          - building
          - exterior
          - pest_and_waste
          - technology
          - other
          - null
          nullable: true
        locationId:
          type: string
          format: uuid
          nullable: true
        locationName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - categoryGroup
      - createdAt
      - id
      - kind
      - locationId
      - locationName
      - vendorId
    VendorPreferenceInputRequest:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PreferenceKind'
        categoryGroup:
          allOf:
          - $ref: '#/components/schemas/CategoryGroup'
          description: Required for `preferred` only.
        locationId:
          type: string
          format: uuid
          nullable: true
          description: Null is every location.
        clientId:
          type: string
          format: uuid
      required:
      - kind
      - vendorId
    VendorPreferencePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VendorPreference'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    VendorSuggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        categoryGroups:
          type: array
          items:
            $ref: '#/components/schemas/CategoryGroup'
        phone:
          type: string
        email:
          type: string
        note:
          type: string
        status:
          $ref: '#/components/schemas/SuggestionStatus'
        vendorId:
          type: string
          format: uuid
          nullable: true
        declineReason:
          type: string
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        country:
          type: string
        currency:
          type: string
        postcodes:
          type: array
          items:
            type: string
          description: Of the organisation's locations.
        authorName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - categoryGroups
      - country
      - createdAt
      - currency
      - declineReason
      - email
      - id
      - name
      - note
      - orgId
      - organisationName
      - phone
      - postcodes
      - status
      - vendorId
    VendorSuggestionInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        categoryGroups:
          type: array
          items:
            $ref: '#/components/schemas/CategoryGroup'
          maxItems: 15
          minItems: 1
        phone:
          type: string
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        note:
          type: string
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - categoryGroups
      - name
    VendorSuggestionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VendorSuggestion'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        jobId:
          type: string
          format: uuid
        jobNumber:
          type: integer
        jobUpdatedAt:
          type: string
          format: date-time
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        stage:
          $ref: '#/components/schemas/AppointmentStage'
        earlyUntil:
          type: string
          format: date-time
          description: A start before this time is early, and notifies the restaurant.
        expectedArrivalAt:
          type: string
          format: date-time
          nullable: true
          description: Null unless the technician is on the way.
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        isWorkFinished:
          type: boolean
        technicianId:
          type: string
          format: uuid
          nullable: true
          description: The job's technician, or who made the visit once it has finished.
        technicianName:
          type: string
          nullable: true
          readOnly: true
        technicianPhone:
          type: string
          description: The technician's phone while the job is open, or else the vendor's.
        partsExpectedOn:
          type: string
          format: date
          nullable: true
        returnVisitNote:
          type: string
          nullable: true
          description: 'For an unfinished return visit: the previous visit''s note,
            or why the restaurant reported the work as not fixed.'
        urgency:
          $ref: '#/components/schemas/Urgency'
        dueDate:
          type: string
          format: date
          nullable: true
        categoryId:
          type: string
          format: uuid
        categoryName:
          type: string
        equipmentId:
          type: string
          format: uuid
          nullable: true
        equipmentLabel:
          type: string
          nullable: true
        vendorName:
          type: string
        organisationName:
          type: string
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        street:
          type: string
        city:
          type: string
        postcode:
          type: string
        timezone:
          type: string
        phone:
          type: string
        accessNotes:
          type: string
      required:
      - accessNotes
      - categoryId
      - categoryName
      - city
      - dueDate
      - earlyUntil
      - end
      - equipmentId
      - equipmentLabel
      - expectedArrivalAt
      - finishedAt
      - id
      - isWorkFinished
      - jobId
      - jobNumber
      - jobUpdatedAt
      - locationId
      - locationName
      - organisationName
      - partsExpectedOn
      - phone
      - postcode
      - returnVisitNote
      - stage
      - start
      - startedAt
      - street
      - technicianId
      - technicianName
      - technicianPhone
      - timezone
      - urgency
      - vendorName
    VisitPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    VisitReportInputRequest:
      type: object
      properties:
        occurredAt:
          type: string
          format: date-time
          description: 'The time on the phone: from the acceptance to 5 minutes ahead.'
        note:
          type: string
          minLength: 1
          maxLength: 2000
        isWorkFinished:
          type: boolean
        partsExpectedOn:
          type: string
          format: date
          description: Only when `isWorkFinished` is false.
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        certificateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3
        clientId:
          type: string
          format: uuid
      required:
      - isWorkFinished
      - note
    VisitStartInputRequest:
      type: object
      properties:
        occurredAt:
          type: string
          format: date-time
          description: 'The time on the phone: from the acceptance to 5 minutes ahead.'
        clientId:
          type: string
          format: uuid
    VisitTimeInputRequest:
      type: object
      properties:
        workedPeriod:
          $ref: '#/components/schemas/PeriodInputRequest'
        expectedValues:
          type: object
          additionalProperties: {}
          description: The values that the user saw, of any of `workedPeriod`.
        clientId:
          type: string
          format: uuid
      required:
      - workedPeriod
    VisitTotals:
      type: object
      properties:
        visitCount:
          type: integer
        onSiteMinutes:
          type: integer
        billableMinutes:
          type: integer
      required:
      - billableMinutes
      - onSiteMinutes
      - visitCount
    WaiverInputRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 1000
        clientId:
          type: string
          format: uuid
      required:
      - note
    WaterHardness:
      type: string
      enum:
      - hard
      - soft
      - unknown
    WorkNote:
      type: object
      properties:
        visitStart:
          type: string
          format: date-time
        categoryName:
          type: string
        text:
          type: string
      required:
      - categoryName
      - text
      - visitStart
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
