openapi: 3.0.3
info:
  title: Pilotlight API
  version: 1.0.0
paths:
  /auth/invite:
    post:
      operationId: acceptInvite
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
  /auth/password-reset:
    post:
      operationId: resetPassword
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
  /files/{uploadId}:
    get:
      operationId: downloadFile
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
  /invites:
    get:
      operationId: listInvites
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
  /locations:
    get:
      operationId: listLocations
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
  /me/unread-counts:
    get:
      operationId: getUnreadCounts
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
  /rate-cards:
    get:
      operationId: listRateCards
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
              $ref: '#/components/schemas/PatchedRatesInputRequest'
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
  /vendors:
    get:
      operationId: listVendors
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
          nullable: true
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
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
          readOnly: true
      required:
      - accessToken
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
    BulkRatesInputRequest:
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
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
          minItems: 1
      required:
      - afterHoursRate
      - categoryIds
      - currency
      - hourlyRate
      - tripFee
      - vendorId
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
      required:
      - code
      - currency
      - name
      - timezones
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
    DeviceInputRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - pushToken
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
    FileVariant:
      type: string
      enum:
      - full
      - thumbnail
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/Role'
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
      required:
      - email
      - expiresAt
      - id
      - isExpired
      - orgId
      - role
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
      required:
      - code
      - email
      - name
      - password
    InviteInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        vendorId:
          type: string
          format: uuid
          nullable: true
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
    JobTab:
      type: string
      enum:
      - quote
      - schedule
      - invoice
      - messages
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
        isArchived:
          type: boolean
      required:
      - accessNotes
      - city
      - id
      - isArchived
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
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
        accessNotes:
          type: string
          maxLength: 1000
      required:
      - city
      - name
      - postcode
      - street
      - timezone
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
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        name:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/Role'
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
      required:
      - createdAt
      - email
      - id
      - name
      - orgId
      - phone
      - role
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
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
        accessNotes:
          type: string
          maxLength: 1000
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,5})?$
          description: A fraction, such as 0.08875. Only a coordinator may set it.
        orgId:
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
      - vendor_assigned
      - assignment_accepted
      - assignment_rejected
      - assignment_expired
      - job_cancelled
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
      - payment_recorded
      - payment_waived
      - assignment_ended
      - vendor_changing
      - job_stalled
      - message_received
      - recommendation_published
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
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        createdAt:
          type: string
          format: date-time
      required:
      - approvalLimit
      - country
      - createdAt
      - currency
      - id
      - name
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
        approvalLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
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
      - id
      - locationCount
      - name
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
        isArchived:
          type: boolean
        label:
          type: string
          minLength: 1
          maxLength: 120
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
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
        accessNotes:
          type: string
          maxLength: 1000
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,5})?$
          description: A fraction, such as 0.08875. Only a coordinator may set it.
        isArchived:
          type: boolean
    PatchedMemberInputRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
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
    PatchedProfileInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
        language:
          enum:
          - en
          - es
          type: string
          x-spec-enum-id: 7044a5ae832e0eeb
    PatchedRatesInputRequest:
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
            pattern: ^[A-Za-z0-9][A-Za-z0-9 -]{0,8}[A-Za-z0-9]$
          maxItems: 2000
        active:
          type: boolean
        phone:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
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
    Role:
      type: string
      enum:
      - requester
      - approver
      - vendor
      - coordinator
    SentInvite:
      type: object
      description: An invite with its new code, which cannot be read again.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/Role'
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
        code:
          type: string
          readOnly: true
      required:
      - code
      - email
      - expiresAt
      - id
      - isExpired
      - orgId
      - role
      - vendorId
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
      required:
      - email
      - location
      - name
      - organisation
      - password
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
      required:
      - jobId
      - notificationId
      - type
    SocketEventType:
      type: string
      enum:
      - job_changed
      - message_created
      - notification_created
      - unread_changed
      - pong
    TimeZone:
      type: object
      properties:
        code:
          type: string
        city:
          type: string
        name:
          type: string
      required:
      - city
      - code
      - name
    UnreadCounts:
      type: object
      properties:
        notificationCount:
          type: integer
          description: At most 100.
        messageCount:
          type: integer
          description: In current jobs. At most 100.
      required:
      - messageCount
      - notificationCount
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
    User:
      type: object
      description: The signed-in user.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        name:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/Role'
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
        companyName:
          type: string
          nullable: true
          readOnly: true
        currency:
          type: string
          nullable: true
        supportPhone:
          type: string
          readOnly: true
      required:
      - companyName
      - createdAt
      - currency
      - email
      - id
      - language
      - name
      - orgId
      - phone
      - role
      - supportPhone
      - vendorId
    Vendor:
      type: object
      properties:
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
        rating:
          type: number
          format: double
        ratingCount:
          type: integer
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
      required:
      - acceptedCount
      - active
      - categoryIds
      - dispatchEmail
      - id
      - name
      - paymentInstructions
      - phone
      - rating
      - ratingCount
      - serviceAreaPostcodes
      - unacceptedCount
      - userCount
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
            pattern: ^[A-Za-z0-9][A-Za-z0-9 -]{0,8}[A-Za-z0-9]$
          maxItems: 2000
        active:
          type: boolean
        phone:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*(?:[0-9][ ()./-]*){7,15}$
          - type: string
            maxLength: 0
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
      required:
      - categoryIds
      - name
      - serviceAreaPostcodes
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
