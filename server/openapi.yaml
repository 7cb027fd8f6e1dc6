openapi: 3.0.3
info:
  title: Pilotlight API
  version: 1.0.0
paths:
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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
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
            maxLength: 12
            pattern: ^[A-Za-z0-9][A-Za-z0-9 -]*[A-Za-z0-9]$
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
            maxLength: 12
            pattern: ^[A-Za-z0-9][A-Za-z0-9 -]*[A-Za-z0-9]$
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
