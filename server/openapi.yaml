openapi: 3.0.3
info:
  title: Weltwise API
  version: 1.0.0
  description: Ranks the likely causes of a bite from a photo. Educational, not a
    diagnosis.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Report readiness
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: This process can accept scans.
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next attempt.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The message names the service that is unavailable.
  /v1/scans:
    post:
      operationId: createScan
      summary: Analyse a photo
      tags:
      - scans
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanResult'
          description: The result, also for a poor photo.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: A field is invalid or unknown, or the image is unreadable.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`scanId` is in use with another customer, photo or answers.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The scan was deleted during its analysis.
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The request has no Content-Length.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The image exceeds 10 MB or 50 megapixels.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The body is not multipart/form-data.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next attempt.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The customer or the address exceeded its rate limit.
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next attempt.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The server is overloaded, or a service that it needs failed.
  /v1/scans/{id}:
    delete:
      operationId: deleteScan
      summary: Delete a scan and its image
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      responses:
        '204':
          description: Nothing is stored under this id any more.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`id` is not a UUID.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next attempt.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The address exceeded its rate limit.
        '503':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds to wait before the next attempt.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: The deletion is incomplete; repeat the request.
components:
  schemas:
    BodySite:
      enum:
      - head
      - face
      - neck
      - chest
      - abdomen
      - back
      - arm
      - hand
      - groin
      - leg
      - ankle_foot
      - other
      type: string
    CulpritCode:
      enum:
      - mosquito
      - flea
      - bedbug
      - tick
      - spider
      - bee_wasp
      - ant
      - chigger
      - contact_rash
      - hives_welt
      - other
      type: string
    ErrorCode:
      enum:
      - invalid_field
      - unknown_field
      - invalid_image
      - image_too_large
      - invalid_request
      - not_found
      - scan_id_conflict
      - scan_deleted
      - rate_limited
      - unavailable
      - internal_error
      type: string
    ErrorItem:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        field:
          type: string
          nullable: true
        message:
          type: string
          description: For developers, not for display.
      required:
      - code
      - field
      - message
    ErrorResponse:
      type: object
      properties:
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
      required:
      - errors
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always `ok`.
      required:
      - status
    Quality:
      enum:
      - good
      - poor
      type: string
    QualityReason:
      enum:
      - blurry
      - dark
      - overexposed
      - too_small
      - no_skin
      type: string
    RankedCulprit:
      type: object
      properties:
        culpritCode:
          $ref: '#/components/schemas/CulpritCode'
        confidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
        conceptId:
          type: string
          nullable: true
          description: Reserved; always null.
      required:
      - conceptId
      - confidence
      - culpritCode
    ScanEvent:
      type: object
      description: A message of the WebSocket at `/v1/scans/{id}/events`.
      properties:
        stage:
          $ref: '#/components/schemas/ScanStage'
      required:
      - stage
    ScanRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          description: JPEG, PNG or WebP of at most 10 MB and 50 megapixels.
        bodySite:
          $ref: '#/components/schemas/BodySite'
        hoursSinceNoticed:
          type: integer
          maximum: 720
          minimum: 0
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
          description: One form field named `symptoms` for each symptom.
        customerId:
          type: string
          format: uuid
        scanId:
          type: string
          format: uuid
          description: Makes a retry idempotent. A changed photo or changed answers
            need a new id.
      required:
      - bodySite
      - customerId
      - hoursSinceNoticed
      - image
      additionalProperties: false
    ScanResult:
      type: object
      properties:
        scanId:
          type: string
          format: uuid
        quality:
          $ref: '#/components/schemas/Quality'
        qualityReason:
          allOf:
          - $ref: '#/components/schemas/QualityReason'
          nullable: true
        modelVersion:
          type: string
        triage:
          $ref: '#/components/schemas/TriageLevel'
        triageReasons:
          type: array
          items:
            $ref: '#/components/schemas/TriageReason'
        culprits:
          type: array
          items:
            $ref: '#/components/schemas/RankedCulprit'
          description: 'Sorted by confidence: at most five, none below 0.05, empty
            for a poor photo.'
      required:
      - culprits
      - modelVersion
      - quality
      - qualityReason
      - scanId
      - triage
      - triageReasons
    ScanStage:
      type: string
      enum:
      - received
      - analyzing
      - done
    Symptom:
      enum:
      - itch
      - pain
      - burning
      - spreading_redness
      - expanding_ring
      - blister
      - fever
      - swelling_of_face_lips_tongue
      - difficulty_breathing
      - dizziness
      - pus
      - red_streaks
      type: string
    TriageLevel:
      enum:
      - self_care
      - see_doctor_soon
      - emergency
      type: string
    TriageReason:
      enum:
      - swelling_of_face_lips_tongue
      - difficulty_breathing
      - dizziness
      - fever
      - spreading_redness
      - red_streaks
      - pus
      - expanding_ring
      - low_confidence
      - photo_needs_review
      - other_ranked_first
      type: string
