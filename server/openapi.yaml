openapi: 3.0.3
info:
  title: Larderly API
  version: 1.0.0
  description: |
    An operation needs a bearer token and membership of a household, unless it has `security: []`
    (no token) or an `x-role`: `account` needs no household, and `owner` needs the household's owner.

    A client may name the household that it acts for in the `Larderly-Household` header. If the
    caller no longer belongs to that household, the request gets 403 `not_a_member`, so edits that
    were queued for one household never reach another.

    A JSON body is at most 1 MB. Unknown properties and empty query parameters are ignored.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Report whether the server can reach its database
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: logIn
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the caller's token
      x-role: account
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: E-mail a reset code
      description: >-
        The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password, revoke all tokens and start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /account:
    get:
      operationId: getAccount
      summary: Read the caller and their household
      x-role: account
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAccount
      summary: Change the display name
      x-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /account/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the other tokens
      x-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /account/export:
    get:
      operationId: exportAccount
      summary: Export the caller's data and their household's
      x-role: account
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Problem' }
  /account/delete:
    post:
      operationId: deleteAccount
      summary: Delete the account and the photos that it uploaded
      description: >-
        The household is deleted with its last member. An owner with other members gets
        owner_cannot_leave.
      x-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /households:
    post:
      operationId: createHousehold
      summary: Create a household that the caller owns
      x-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HouseholdCreation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /households/join:
    post:
      operationId: joinHousehold
      summary: Join a household by invite code
      x-role: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household:
    put:
      operationId: updateHousehold
      summary: Replace the household's settings and dietary profile
      x-role: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HouseholdUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household/staples:
    put:
      operationId: updateStaples
      summary: Replace the foods that always count as present
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaplesUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household/food-conflicts:
    get:
      operationId: listFoodConflicts
      summary: List the catalogue foods that conflict with the dietary profile
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FoodConflictList' }
        default: { $ref: '#/components/responses/Problem' }
  /household/invite-code:
    post:
      operationId: rotateInviteCode
      summary: Replace the invite code
      x-role: owner
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household/invitations:
    post:
      operationId: sendInvitation
      summary: E-mail the invite code
      x-role: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationRequest' }
      responses:
        '202':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /household/members/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: removeMember
      summary: Remove a member and rotate the invite code
      x-role: owner
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household/owner:
    put:
      operationId: transferOwnership
      summary: Make another member the owner
      x-role: owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OwnershipTransfer' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }
  /household/leave:
    post:
      operationId: leaveHousehold
      summary: Leave the household, which is deleted with its last member
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /ingredients:
    get:
      operationId: listIngredients
      summary: Read the ingredient catalogue
      x-role: account
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IngredientList' }
        default: { $ref: '#/components/responses/Problem' }
  /custom-flag-matches:
    get:
      operationId: matchCustomFlag
      summary: List the foods that a custom flag matches
      x-role: account
      parameters:
        - name: flag
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CustomFlag' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomFlagMatches' }
        default: { $ref: '#/components/responses/Problem' }
  /sync:
    get:
      operationId: getChanges
      summary: Read the records that changed after a cursor
      description: >-
        Without `since`, the first page holds the current state, with no tombstones, no events and no
        pantry item that was finished more than 30 days ago. A page holds up to 1,000 records. Request
        the next page while `hasMore` is true.
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Problem' }
  /records/pantry_item/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putPantryItem
      summary: Create or replace a pantry item
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PantryItemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PantryItem' }
        default: { $ref: '#/components/responses/Problem' }
  /records/pantry_event/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putPantryEvent
      summary: Apply a quantity change once
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PantryEventInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PantryEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /records/shopping_item/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putShoppingItem
      summary: Create or replace a shopping list item
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShoppingItemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingItem' }
        default: { $ref: '#/components/responses/Problem' }
  /records/meal_plan_entry/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putMealPlanEntry
      summary: Create or replace a planned meal
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MealPlanEntryInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MealPlanEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /records/cook_session/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putCookSession
      summary: Create or replace a cook session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CookSessionInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CookSession' }
        default: { $ref: '#/components/responses/Problem' }
  /receipts:
    post:
      operationId: uploadReceipt
      summary: Store the photos of one receipt and queue it for parsing
      description: >-
        A retry with the same `id` returns the stored receipt.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ReceiptUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptSummary' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listReceipts
      summary: List receipts, newest first, 20 a page
      parameters:
        - name: page
          in: query
          schema: { $ref: '#/components/schemas/PageNumber' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptList' }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReceipt
      summary: Read a receipt with its lines and duplicate status
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Receipt' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteReceipt
      summary: Delete a receipt that was never confirmed, with its photos
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}/images/{index}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: index, in: path, required: true, schema: { type: integer, minimum: 0 } }
    get:
      operationId: getReceiptImage
      summary: Read one photo of a receipt
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}/confirm:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: confirmReceipt
      summary: Add a receipt's food lines to the pantry, once
      description: >-
        Accepts a receipt in `review` or `failed`. A stored line that the request omits is kept as
        skipped. Matching shopping list items are ticked. A duplicate gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Receipt' }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}/undo:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: undoReceipt
      summary: Remove a confirmed receipt's untouched items and return it to review
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptUndoResult' }
        default: { $ref: '#/components/responses/Problem' }
  /recipes:
    get:
      operationId: searchRecipes
      summary: Search the recipe library, 20 a page
      parameters:
        - name: query
          in: query
          schema: { type: string, maxLength: 100 }
        - name: cuisine
          in: query
          schema: { $ref: '#/components/schemas/Cuisine' }
        - name: maxReadyTime
          in: query
          description: In minutes.
          schema: { type: integer, minimum: 1 }
        - name: diet
          in: query
          schema: { $ref: '#/components/schemas/Diet' }
        - name: pantryOnly
          in: query
          description: Only recipes with no missing ingredient.
          schema: { type: boolean }
        - name: favouritesOnly
          in: query
          schema: { type: boolean }
        - name: ingredient
          in: query
          description: Only recipes that can use the food with this canonical name.
          schema: { type: string, maxLength: 120 }
        - name: page
          in: query
          schema: { $ref: '#/components/schemas/PageNumber' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipePage' }
        default: { $ref: '#/components/responses/Problem' }
  /recipes/{recipeId}:
    parameters:
      - $ref: '#/components/parameters/RecipeId'
    get:
      operationId: getRecipe
      summary: Read a recipe, compared with the pantry and the dietary profile
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipe' }
        default: { $ref: '#/components/responses/Problem' }
  /recipes/{recipeId}/image:
    parameters:
      - $ref: '#/components/parameters/RecipeId'
    get:
      operationId: getRecipeImage
      summary: Read a recipe's illustration
      security: []
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /recipes/{recipeId}/favourite:
    parameters:
      - $ref: '#/components/parameters/RecipeId'
    put:
      operationId: setFavourite
      summary: Mark or unmark a recipe as the caller's favourite
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FavouriteUpdate' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /recipes/{recipeId}/deductions:
    parameters:
      - $ref: '#/components/parameters/RecipeId'
    get:
      operationId: getRecipeDeductions
      summary: Propose what cooking a recipe takes from the pantry
      description: >-
        The same proposal as a cook session's, for the app to cache before the session exists.
      parameters:
        - name: servings
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Servings' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeductionProposal' }
        default: { $ref: '#/components/responses/Problem' }
  /suggestions:
    get:
      operationId: getSuggestions
      summary: Suggest dinners from the pantry
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Suggestions' }
        default: { $ref: '#/components/responses/Problem' }
  /smart-plan:
    get:
      operationId: getSmartPlan
      summary: Propose up to three purchases that unlock the most dinners
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SmartPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /cook-sessions/{id}/deductions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCookDeductions
      summary: Propose what a cook session takes from the pantry
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeductionProposal' }
        default: { $ref: '#/components/responses/Problem' }
  /cook-sessions/{id}/confirm:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: confirmCookSession
      summary: Deduct a cook session's ingredients, once
      description: A deduction is skipped when its item is deleted or is in another unit family.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CookConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CookResult' }
        default: { $ref: '#/components/responses/Problem' }
  /cook-sessions/{id}/undo:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: undoCookSession
      summary: Reverse a cook session's deductions and mark it abandoned
      description: An item whose unit family has changed since the deduction is skipped.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CookResult' }
        default: { $ref: '#/components/responses/Problem' }
  /savings:
    get:
      operationId: getSavings
      summary: Read the value of food rescued and discarded
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Savings' }
        default: { $ref: '#/components/responses/Problem' }
  /assistant:
    post:
      operationId: askAssistant
      summary: Turn a wish into up to three recipes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantReply' }
        default: { $ref: '#/components/responses/Problem' }
  /assistant/messages:
    get:
      operationId: listChatMessages
      summary: Read the caller's latest 100 messages, oldest first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatHistory' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: clearChatMessages
      summary: Delete the caller's messages
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
      x-go-name: RecordID
    RecipeId:
      name: recipeId
      in: path
      required: true
      schema: { type: string }
  responses:
    Problem:
      description: An error.
      x-go-name: ProblemResponse
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp:
      type: string
      format: date-time
      # The year is from 1000 to 8999, so that it has four digits in every time zone.
      pattern: '^[1-8]'
    CalendarDate:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import: { path: larderly/server/internal/calendar }
    Email: { type: string, minLength: 3, maxLength: 254 }
    NewPassword: { type: string, minLength: 8, description: At most 72 bytes of UTF-8. }
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    HouseholdName: { type: string, minLength: 1, maxLength: 60 }
    FoodName: { type: string, minLength: 1, maxLength: 120 }
    CustomFlag: { type: string, minLength: 1, maxLength: 40 }
    ReminderHour: { type: integer, minimum: 0, maximum: 23 }
    Servings: { type: integer, minimum: 1, maximum: 24 }
    PageNumber: { type: integer, minimum: 1, maximum: 10000 }
    Decimal:
      type: number
      description: A number that the server computes exactly.
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Amount:
      type: number
      description: A quantity in the record's unit. The server keeps 4 decimal places.
      minimum: 0
      maximum: 1000000
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    AmountDelta:
      type: number
      description: A change of quantity; negative to consume.
      minimum: -1000000
      maximum: 1000000
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Money:
      type: number
      description: In major units of the household's currency.
      minimum: 0
      maximum: 1000000000
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Unit:
      type: string
      enum: [pcs, g, kg, ml, l]
      x-go-type: quantity.Unit
      x-go-type-import: { path: larderly/server/internal/quantity }
    Location:
      type: string
      enum: [fridge, freezer, cupboard]
      x-go-type: ingredient.Location
      x-go-type-import: { path: larderly/server/internal/ingredient }
    Allergen:
      type: string
      enum: [milk, egg, fish, shellfish, tree_nut, peanut, wheat, soy, sesame]
      x-go-type: ingredient.Allergen
      x-go-type-import: { path: larderly/server/internal/ingredient }
    Diet:
      type: string
      enum: [halal, vegan, vegetarian, low_carb]
      x-go-type: ingredient.Diet
      x-go-type-import: { path: larderly/server/internal/ingredient }
    Cuisine:
      type: string
      enum:
        - american
        - british
        - cajun
        - caribbean
        - chinese
        - eastern_european
        - french
        - german
        - greek
        - indian
        - italian
        - japanese
        - korean
        - mexican
        - middle_eastern
        - nordic
        - north_african
        - south_american
        - spanish
        - thai
        - vietnamese
        - west_african
    RecipeTag:
      type: string
      enum:
        - spicy
        - mild
        - light
        - hearty
        - quick
        - soup
        - salad
        - kid_friendly
        - one_pot
        - breakfast
        - dessert
        - vegan
        - vegetarian
        - halal
        - low_carb
    Role:
      type: string
      enum: [owner, member]
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - password_too_long
        - invalid_reset_code
        - unsupported_image
        - invalid_credentials
        - invalid_token
        - wrong_password
        - not_a_member
        - owner_required
        - not_found
        - invalid_invite_code
        - email_taken
        - already_in_household
        - owner_cannot_leave
        - version_conflict
        - duplicate_receipt
        - possible_duplicate_receipt
        - state_conflict
        - unit_mismatch
        - limit_exceeded
        - payload_too_large
        - rate_limited
        - unavailable
        - internal_error
      x-go-type: problem.Code
      x-go-type-import: { path: larderly/server/internal/problem }
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail:
          description: Technical English for developers. The app words the error from `code`.
          type: string
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          description: 8 characters. Letter case and spaces are ignored.
          type: string
          maxLength: 40
        password: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { type: string }
    User:
      type: object
      required: [id, email, displayName, householdId, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        householdId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        role:
          nullable: true
          allOf: [$ref: '#/components/schemas/Role']
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Account:
      type: object
      required: [user, household]
      properties:
        user: { $ref: '#/components/schemas/User' }
        household:
          nullable: true
          allOf: [$ref: '#/components/schemas/Household']
    AccountExport:
      type: object
      required:
        - exportedAt
        - user
        - household
        - pantryItems
        - pantryEvents
        - shoppingItems
        - mealPlanEntries
        - cookSessions
        - receipts
        - chatMessages
        - favouriteRecipeIds
      properties:
        exportedAt: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/User' }
        household:
          nullable: true
          allOf: [$ref: '#/components/schemas/Household']
        pantryItems:
          type: array
          items: { $ref: '#/components/schemas/PantryItem' }
        pantryEvents:
          type: array
          items: { $ref: '#/components/schemas/PantryEvent' }
        shoppingItems:
          type: array
          items: { $ref: '#/components/schemas/ShoppingItem' }
        mealPlanEntries:
          type: array
          items: { $ref: '#/components/schemas/MealPlanEntry' }
        cookSessions:
          type: array
          items: { $ref: '#/components/schemas/CookSession' }
        receipts:
          type: array
          items: { $ref: '#/components/schemas/Receipt' }
        chatMessages:
          type: array
          items: { $ref: '#/components/schemas/ChatMessage' }
        favouriteRecipeIds:
          type: array
          items: { type: string }
    Member:
      type: object
      required: [id, displayName, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    Household:
      type: object
      required:
        - id
        - name
        - currency
        - timeZone
        - inviteCode
        - allergens
        - customFlags
        - diets
        - staples
        - reminderHour
        - version
        - members
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        currency: { type: string }
        timeZone: { type: string }
        inviteCode:
          description: Null unless the caller is the owner.
          type: string
          nullable: true
        allergens:
          type: array
          items: { $ref: '#/components/schemas/Allergen' }
        customFlags:
          type: array
          items: { type: string }
        diets:
          type: array
          items: { $ref: '#/components/schemas/Diet' }
        staples:
          type: array
          description: Canonical names, in addition to salt, pepper, oil and water.
          items: { type: string }
        reminderHour: { type: integer }
        version:
          description: Increases with each `PUT /household`.
          type: integer
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
    HouseholdCreation:
      type: object
      required: [name, currency, timeZone, allergens, customFlags, diets]
      properties:
        name: { $ref: '#/components/schemas/HouseholdName' }
        currency:
          description: An ISO 4217 code.
          type: string
        timeZone:
          description: An IANA name.
          type: string
        allergens:
          type: array
          maxItems: 9
          items: { $ref: '#/components/schemas/Allergen' }
        customFlags:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CustomFlag' }
        diets:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/Diet' }
        staples:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/FoodName' }
        reminderHour: { $ref: '#/components/schemas/ReminderHour' }
    HouseholdUpdate:
      type: object
      required: [version, name, currency, timeZone, allergens, customFlags, diets, reminderHour]
      properties:
        version:
          description: The version that the caller last read. Any other value gets version_conflict.
          type: integer
        name: { $ref: '#/components/schemas/HouseholdName' }
        currency: { type: string }
        timeZone: { type: string }
        allergens:
          type: array
          maxItems: 9
          items: { $ref: '#/components/schemas/Allergen' }
        customFlags:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CustomFlag' }
        diets:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/Diet' }
        reminderHour: { $ref: '#/components/schemas/ReminderHour' }
    StaplesUpdate:
      type: object
      required: [staples]
      properties:
        staples:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/FoodName' }
    JoinRequest:
      type: object
      required: [inviteCode]
      properties:
        inviteCode:
          description: Letter case and spaces are ignored.
          type: string
          maxLength: 40
    InvitationRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    OwnershipTransfer:
      type: object
      required: [userId]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
    ConflictKind:
      type: string
      enum: [allergen, custom_flag, diet]
    Conflict:
      type: object
      required: [kind, value]
      properties:
        kind: { $ref: '#/components/schemas/ConflictKind' }
        value:
          description: The Allergen, the custom flag or the Diet.
          type: string
    FoodConflict:
      type: object
      required: [canonicalName, conflicts]
      properties:
        canonicalName: { type: string }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/Conflict' }
    FoodConflictList:
      type: object
      required: [foods]
      properties:
        foods:
          type: array
          items: { $ref: '#/components/schemas/FoodConflict' }
    ShelfLife:
      type: object
      required: [fridgeDays, freezerDays, cupboardDays, openedDays, thawedDays]
      properties:
        fridgeDays: { type: integer }
        freezerDays: { type: integer }
        cupboardDays: { type: integer }
        openedDays: { type: integer, nullable: true }
        thawedDays: { type: integer, nullable: true }
    Ingredient:
      type: object
      required:
        - canonicalName
        - displayName
        - synonyms
        - parent
        - category
        - aisle
        - icon
        - location
        - shelfLife
        - packQuantity
        - packUnit
        - isStaple
        - isPerishable
        - pieceGrams
        - gramsPerMillilitre
      properties:
        canonicalName: { type: string }
        displayName: { type: string }
        synonyms:
          type: array
          items: { type: string }
        parent: { type: string, nullable: true }
        category: { type: string }
        aisle: { type: string }
        icon:
          description: One emoji.
          type: string
        location: { $ref: '#/components/schemas/Location' }
        shelfLife: { $ref: '#/components/schemas/ShelfLife' }
        packQuantity: { $ref: '#/components/schemas/Decimal' }
        packUnit: { $ref: '#/components/schemas/Unit' }
        isStaple: { type: boolean }
        isPerishable: { type: boolean }
        pieceGrams:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        gramsPerMillilitre:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
    IngredientList:
      type: object
      required: [ingredients, aisles, fallbackShelfLife]
      properties:
        aisles:
          description: Every ingredient's aisle, in the order of a typical shop.
          type: array
          items: { type: string }
        ingredients:
          type: array
          items: { $ref: '#/components/schemas/Ingredient' }
        fallbackShelfLife:
          description: For a food that the catalogue lacks.
          allOf: [$ref: '#/components/schemas/ShelfLife']
    CustomFlagMatches:
      type: object
      required: [canonicalNames, recipeCount]
      properties:
        canonicalNames:
          type: array
          items: { type: string }
        recipeCount:
          description: The number of recipes that the flag hides.
          type: integer
    SyncPage:
      type: object
      required:
        - cursor
        - hasMore
        - pantryItems
        - pantryEvents
        - shoppingItems
        - mealPlanEntries
        - cookSessions
      properties:
        cursor: { type: integer, format: int64 }
        hasMore: { type: boolean }
        household:
          description: Present when the household or its members changed.
          allOf: [$ref: '#/components/schemas/Household']
        pantryItems:
          type: array
          items: { $ref: '#/components/schemas/PantryItem' }
        pantryEvents:
          type: array
          items: { $ref: '#/components/schemas/PantryEvent' }
        shoppingItems:
          type: array
          items: { $ref: '#/components/schemas/ShoppingItem' }
        mealPlanEntries:
          type: array
          items: { $ref: '#/components/schemas/MealPlanEntry' }
        cookSessions:
          type: array
          items: { $ref: '#/components/schemas/CookSession' }
    PantryItemState:
      type: string
      enum: [active, used, discarded, deleted]
    PantryItemInput:
      type: object
      description: >-
        The later `updatedAt` wins, a deletion beats any edit, and a `mutationId` is applied once. The
        same holds for shopping items and planned meals.
      required: [name, unit, location, expiryDate, updatedAt]
      properties:
        name: { $ref: '#/components/schemas/FoodName' }
        quantity:
          description: Required to create the item or to change its unit family. Otherwise send it only when the user typed it.
          nullable: true
          allOf: [$ref: '#/components/schemas/Amount']
        unit: { $ref: '#/components/schemas/Unit' }
        location: { $ref: '#/components/schemas/Location' }
        expiryDate: { $ref: '#/components/schemas/CalendarDate' }
        isExpiryEstimated:
          description: False for a printed or typed date.
          type: boolean
        openedOn:
          nullable: true
          allOf: [$ref: '#/components/schemas/CalendarDate']
        unitPrice:
          description: The price paid divided by `purchasedQuantity` after this edit.
          nullable: true
          allOf: [$ref: '#/components/schemas/Money']
        price:
          description: >-
            The price paid. The stored price is computed from `unitPrice` again only when this,
            `unitPrice` or `unit` changes.
          nullable: true
          allOf: [$ref: '#/components/schemas/Money']
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        isRestore:
          description: An explicit Undo of a deletion. Nothing else clears `deletedAt`.
          type: boolean
        mutationId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
    PantryItem:
      type: object
      required:
        - id
        - householdId
        - sourceLineId
        - name
        - canonicalName
        - quantity
        - purchasedQuantity
        - isQuantityEstimated
        - unit
        - location
        - expiryDate
        - isExpiryEstimated
        - openedOn
        - price
        - unitPrice
        - storeName
        - purchasedOn
        - state
        - updatedAt
        - deletedAt
        - revision
      properties:
        id: { $ref: '#/components/schemas/Id' }
        householdId: { $ref: '#/components/schemas/Id' }
        sourceLineId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        name: { type: string }
        canonicalName: { type: string }
        quantity: { $ref: '#/components/schemas/Decimal' }
        purchasedQuantity:
          description: The quantity plus what was consumed. A typed quantity moves both by the same amount.
          allOf: [$ref: '#/components/schemas/Decimal']
        isQuantityEstimated: { type: boolean }
        unit: { $ref: '#/components/schemas/Unit' }
        location: { $ref: '#/components/schemas/Location' }
        expiryDate: { $ref: '#/components/schemas/CalendarDate' }
        isExpiryEstimated: { type: boolean }
        openedOn:
          nullable: true
          allOf: [$ref: '#/components/schemas/CalendarDate']
        price:
          description: The price paid, which limits the value that the item can rescue.
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        unitPrice:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        storeName: { type: string, nullable: true }
        purchasedOn: { $ref: '#/components/schemas/CalendarDate' }
        state: { $ref: '#/components/schemas/PantryItemState' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        revision:
          description: Of two copies of a record the higher revision is the newer.
          type: integer
          format: int64
    PantryEventKind:
      type: string
      enum: [add, cook_deduct, used, discard, edit]
    PantryEventInput:
      type: object
      description: >-
        A client sends `used` and `discard`, with a negative amount, and `edit`. Consumption is clamped
        at zero. An event is applied once by id and reversed at most once.
      required: [pantryItemId, kind, quantityDelta, at]
      properties:
        pantryItemId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/PantryEventKind' }
        quantityDelta: { $ref: '#/components/schemas/AmountDelta' }
        unit:
          description: The unit of `quantityDelta`. The default is the item's unit.
          nullable: true
          allOf: [$ref: '#/components/schemas/Unit']
        at: { $ref: '#/components/schemas/Timestamp' }
        reversesEventId:
          description: Undoes that event. The server then takes the kind and the amount from it.
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
    PantryEvent:
      type: object
      required:
        - id
        - pantryItemId
        - kind
        - quantityDelta
        - unit
        - valueRescued
        - valueDiscarded
        - at
        - cookSessionId
        - reversesEventId
        - revision
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pantryItemId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/PantryEventKind' }
        quantityDelta: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/Unit' }
        valueRescued: { $ref: '#/components/schemas/Decimal' }
        valueDiscarded: { $ref: '#/components/schemas/Decimal' }
        at: { $ref: '#/components/schemas/Timestamp' }
        cookSessionId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        reversesEventId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        revision:
          description: Of two copies of a record the higher revision is the newer.
          type: integer
          format: int64
    ShoppingSource:
      type: string
      enum: [manual, recipe, smart_plan]
    ShoppingItemInput:
      type: object
      required: [name, checked, source, updatedAt]
      properties:
        name: { $ref: '#/components/schemas/FoodName' }
        quantity:
          nullable: true
          allOf: [$ref: '#/components/schemas/Amount']
        unit:
          nullable: true
          allOf: [$ref: '#/components/schemas/Unit']
        note:
          description: What the item is for.
          type: string
          maxLength: 200
          nullable: true
        checked: { type: boolean }
        source: { $ref: '#/components/schemas/ShoppingSource' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        isRestore:
          description: An explicit Undo of a deletion. Nothing else clears `deletedAt`.
          type: boolean
        mutationId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
    ShoppingItem:
      type: object
      required:
        - id
        - householdId
        - name
        - canonicalName
        - quantity
        - unit
        - note
        - checked
        - source
        - updatedAt
        - deletedAt
        - revision
      properties:
        id: { $ref: '#/components/schemas/Id' }
        householdId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        canonicalName: { type: string }
        quantity:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        unit:
          nullable: true
          allOf: [$ref: '#/components/schemas/Unit']
        note: { type: string, nullable: true }
        checked: { type: boolean }
        source: { $ref: '#/components/schemas/ShoppingSource' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        revision:
          description: Of two copies of a record the higher revision is the newer.
          type: integer
          format: int64
    MealSlot:
      type: string
      enum: [breakfast, lunch, dinner]
    MealPlanEntryInput:
      type: object
      required: [recipeId, date, slot, updatedAt]
      properties:
        recipeId: { type: string, maxLength: 100 }
        date: { $ref: '#/components/schemas/CalendarDate' }
        slot: { $ref: '#/components/schemas/MealSlot' }
        servings:
          description: The default is the recipe's.
          nullable: true
          allOf: [$ref: '#/components/schemas/Servings']
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        isRestore:
          description: An explicit Undo of a deletion. Nothing else clears `deletedAt`.
          type: boolean
        mutationId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
    MealPlanEntry:
      type: object
      required: [id, householdId, recipeId, date, slot, servings, updatedAt, deletedAt, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        householdId: { $ref: '#/components/schemas/Id' }
        recipeId: { type: string }
        date: { $ref: '#/components/schemas/CalendarDate' }
        slot: { $ref: '#/components/schemas/MealSlot' }
        servings: { type: integer }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        revision:
          description: Of two copies of a record the higher revision is the newer.
          type: integer
          format: int64
    CookState:
      type: string
      enum: [cooking, deducting, done, abandoned]
    CookSessionInput:
      type: object
      description: >-
        Only confirm sets `done`. A session that was confirmed ignores later edits.
      required: [recipeId, servings, state, startedAt, updatedAt]
      properties:
        recipeId: { type: string, maxLength: 100 }
        mealPlanEntryId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        servings: { $ref: '#/components/schemas/Servings' }
        state: { $ref: '#/components/schemas/CookState' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        finishedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        mutationId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
    CookSession:
      type: object
      required:
        - id
        - householdId
        - userId
        - recipeId
        - mealPlanEntryId
        - servings
        - state
        - startedAt
        - finishedAt
        - updatedAt
        - revision
      properties:
        id: { $ref: '#/components/schemas/Id' }
        householdId: { $ref: '#/components/schemas/Id' }
        userId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        recipeId: { type: string }
        mealPlanEntryId:
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        servings: { type: integer }
        state: { $ref: '#/components/schemas/CookState' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        finishedAt:
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        revision:
          description: Of two copies of a record the higher revision is the newer.
          type: integer
          format: int64
    ReceiptUpload:
      type: object
      required: [image]
      properties:
        image:
          type: array
          description: JPEG or PNG, top section first, each at most 10 MB and 16 megapixels.
          maxItems: 4
          items: { type: string, format: binary }
        id: { $ref: '#/components/schemas/Id' }
        capturedOn: { $ref: '#/components/schemas/CalendarDate' }
    ReceiptStatus:
      type: string
      enum: [queued, parsing, review, confirmed, failed]
    ReceiptFailure:
      type: string
      enum: [unreadable_image, no_items, too_many_lines, processing_error]
    DuplicateStatus:
      type: string
      enum: [none, possible, certain]
      x-go-type: receiptparser.DuplicateStatus
      x-go-type-import: { path: larderly/server/internal/receiptparser }
    ReceiptSummary:
      type: object
      required:
        - id
        - imageUrl
        - imageCount
        - status
        - storeName
        - total
        - purchasedAt
        - foodLineCount
        - createdAt
        - confirmedAt
        - confirmedByName
      properties:
        id: { $ref: '#/components/schemas/Id' }
        imageUrl:
          description: Relative to the API address. It needs the bearer token.
          type: string
        imageCount:
          description: Zero once the uploader's account is deleted.
          type: integer
        status: { $ref: '#/components/schemas/ReceiptStatus' }
        storeName: { type: string, nullable: true }
        total:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        purchasedAt:
          description: The printed date or else the capture date.
          allOf: [$ref: '#/components/schemas/CalendarDate']
        foodLineCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        confirmedAt:
          description: The first confirmation. It stays set after an undo.
          nullable: true
          allOf: [$ref: '#/components/schemas/Timestamp']
        confirmedByName: { type: string, nullable: true }
    Receipt:
      allOf:
        - $ref: '#/components/schemas/ReceiptSummary'
        - $ref: '#/components/schemas/ReceiptDetails'
    ReceiptDetails:
      type: object
      required: [failure, adjustment, isPurchaseDatePrinted, duplicateStatus, duplicateOf, lines]
      properties:
        failure:
          nullable: true
          allOf: [$ref: '#/components/schemas/ReceiptFailure']
        adjustment:
          description: Added tax and rounding, less the discounts that belong to no single line.
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        isPurchaseDatePrinted: { type: boolean }
        duplicateStatus: { $ref: '#/components/schemas/DuplicateStatus' }
        duplicateOf:
          nullable: true
          allOf: [$ref: '#/components/schemas/ReceiptSummary']
        lines:
          type: array
          items: { $ref: '#/components/schemas/ReceiptLine' }
    ReceiptLine:
      type: object
      required:
        - id
        - receiptId
        - rawText
        - name
        - canonicalName
        - category
        - quantity
        - isQuantityEstimated
        - unit
        - price
        - location
        - expiryDate
        - isExpiryEstimated
        - isFood
        - needsReview
        - alternatives
      properties:
        id: { $ref: '#/components/schemas/Id' }
        receiptId: { $ref: '#/components/schemas/Id' }
        rawText: { type: string }
        name: { type: string }
        canonicalName: { type: string }
        category: { type: string }
        quantity: { $ref: '#/components/schemas/Decimal' }
        isQuantityEstimated: { type: boolean }
        unit: { $ref: '#/components/schemas/Unit' }
        price:
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        location: { $ref: '#/components/schemas/Location' }
        expiryDate: { $ref: '#/components/schemas/CalendarDate' }
        isExpiryEstimated: { type: boolean }
        isFood:
          description: False for a line that is skipped.
          type: boolean
        needsReview: { type: boolean }
        alternatives:
          type: array
          description: Canonical names of other likely foods.
          items: { type: string }
    ReceiptLineInput:
      type: object
      required: [name, quantity, unit, expiryDate]
      properties:
        id:
          description: A stored line's id. Any other value adds a line.
          nullable: true
          allOf: [$ref: '#/components/schemas/Id']
        name: { $ref: '#/components/schemas/FoodName' }
        quantity: { $ref: '#/components/schemas/Amount' }
        unit: { $ref: '#/components/schemas/Unit' }
        price:
          nullable: true
          allOf: [$ref: '#/components/schemas/Money']
        location:
          description: The default is the food's usual location.
          allOf: [$ref: '#/components/schemas/Location']
        expiryDate: { $ref: '#/components/schemas/CalendarDate' }
        isExpiryEstimated: { type: boolean }
        isFood:
          description: The default is true.
          type: boolean
        needsReview:
          description: False on a doubtful line means that the user checked it.
          type: boolean
    ReceiptConfirmation:
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          maxItems: 300
          items: { $ref: '#/components/schemas/ReceiptLineInput' }
        purchasedAt:
          description: An edited purchase date. The lines carry their own moved expiry dates.
          allOf: [$ref: '#/components/schemas/CalendarDate']
        isDifferentPurchase:
          description: Overrides a possible duplicate but never a certain one.
          type: boolean
    ReceiptList:
      type: object
      required: [receipts, totalCount]
      properties:
        receipts:
          type: array
          items: { $ref: '#/components/schemas/ReceiptSummary' }
        totalCount: { type: integer }
    ReceiptUndoResult:
      type: object
      required: [removedCount, keptCount]
      properties:
        removedCount: { type: integer }
        keptCount:
          description: Items that stay because they were used or edited.
          type: integer
    Course:
      type: string
      enum: [main, side, breakfast, dessert]
    RecipeSummary:
      type: object
      required:
        - id
        - title
        - description
        - imageUrl
        - cuisine
        - course
        - readyMinutes
        - servings
        - tags
        - diets
        - allergens
        - ingredientCount
        - coverage
        - missingCount
        - conflicts
        - expiringFoods
        - isFavourite
      properties:
        id: { type: string }
        title: { type: string }
        description: { type: string }
        imageUrl:
          description: Relative to the API address.
          type: string
        cuisine: { $ref: '#/components/schemas/Cuisine' }
        course: { $ref: '#/components/schemas/Course' }
        readyMinutes: { type: integer }
        servings: { type: integer }
        tags:
          type: array
          items: { $ref: '#/components/schemas/RecipeTag' }
        diets:
          type: array
          items: { $ref: '#/components/schemas/Diet' }
        allergens:
          type: array
          items: { $ref: '#/components/schemas/Allergen' }
        ingredientCount: { type: integer }
        coverage: { type: number, format: double }
        missingCount: { type: integer }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/Conflict' }
        expiringFoods:
          type: array
          description: The pantry food due within 3 days that the recipe uses, earliest first.
          items: { $ref: '#/components/schemas/ExpiringFood' }
        isFavourite: { type: boolean }
    ExpiringFood:
      type: object
      required: [canonicalName, expiryDate]
      properties:
        canonicalName: { type: string }
        expiryDate: { $ref: '#/components/schemas/CalendarDate' }
    Recipe:
      allOf:
        - $ref: '#/components/schemas/RecipeSummary'
        - $ref: '#/components/schemas/RecipeDetails'
    RecipeDetails:
      type: object
      required: [ingredients, steps]
      properties:
        ingredients:
          type: array
          items: { $ref: '#/components/schemas/RecipeIngredient' }
        steps:
          type: array
          items: { $ref: '#/components/schemas/RecipeStep' }
    Measure:
      type: object
      description: >-
        The natural display of an amount.
      required: [amount, label]
      properties:
        amount: { $ref: '#/components/schemas/Decimal' }
        label:
          description: Singular, such as clove or tbsp.
          type: string
    Availability:
      type: string
      enum: [have, missing, staple]
    RecipeIngredient:
      type: object
      required: [name, canonicalName, amount, unit, measure, note, availability, availableAmount, stockFoodNames]
      properties:
        name: { type: string }
        canonicalName: { type: string }
        amount: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/Unit' }
        measure:
          nullable: true
          allOf: [$ref: '#/components/schemas/Measure']
        note: { type: string }
        availability: { $ref: '#/components/schemas/Availability' }
        availableAmount:
          description: The usable stock in `unit`. Null for a staple and for stock that cannot be converted.
          nullable: true
          allOf: [$ref: '#/components/schemas/Decimal']
        stockFoodNames:
          description: The canonical names of the pantry foods that can serve as this ingredient, such as cheddar for cheese.
          type: array
          items: { type: string }
    RecipeStep:
      type: object
      required: [n, text, timerSeconds, ingredientIndexes]
      properties:
        n: { type: integer }
        text: { type: string }
        timerSeconds: { type: integer, nullable: true }
        ingredientIndexes:
          type: array
          items: { type: integer }
    RecipePage:
      type: object
      required: [recipes, totalCount]
      properties:
        recipes:
          type: array
          items: { $ref: '#/components/schemas/RecipeSummary' }
        totalCount: { type: integer }
    FavouriteUpdate:
      type: object
      required: [isFavourite]
      properties:
        isFavourite: { type: boolean }
    Suggestions:
      type: object
      required: [cookTonight, forExpiringFood, closestMatches]
      properties:
        cookTonight:
          type: array
          items: { $ref: '#/components/schemas/RecipeSummary' }
        forExpiringFood:
          description: Dinners for the expiring items that no dinner of cookTonight uses, earliest expiry first.
          type: array
          items: { $ref: '#/components/schemas/RecipeSummary' }
        closestMatches:
          type: array
          items: { $ref: '#/components/schemas/RecipeSummary' }
    SmartPlanIngredient:
      type: object
      required: [canonicalName, name, quantity, unit]
      properties:
        canonicalName: { type: string }
        name: { type: string }
        quantity:
          description: What the dinners need together.
          allOf: [$ref: '#/components/schemas/Decimal']
        unit: { $ref: '#/components/schemas/Unit' }
    SmartPlan:
      type: object
      required: [ingredients, recipes, openDates]
      properties:
        ingredients:
          type: array
          items: { $ref: '#/components/schemas/SmartPlanIngredient' }
        recipes:
          type: array
          description: Each recipe is for the date with the same index in `openDates`. Its ingredients may expire after that.
          items: { $ref: '#/components/schemas/RecipeSummary' }
        openDates:
          type: array
          description: The coming days of the planned week that have no planned or cooked dinner.
          items: { $ref: '#/components/schemas/CalendarDate' }
    DeductionPrecision:
      type: string
      description: An estimated amount comes from piece weight or density. A manual row proposes zero.
      enum: [exact, estimated, manual]
    ProposedDeduction:
      type: object
      required:
        - pantryItemId
        - name
        - canonicalName
        - quantity
        - unit
        - precision
        - availableQuantity
        - rescuedUnitPrice
        - ingredientIndexes
      properties:
        pantryItemId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        canonicalName: { type: string }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/Unit' }
        precision: { $ref: '#/components/schemas/DeductionPrecision' }
        availableQuantity: { $ref: '#/components/schemas/Decimal' }
        rescuedUnitPrice:
          description: The value that each deducted unit rescues today.
          allOf: [$ref: '#/components/schemas/Decimal']
        ingredientIndexes:
          type: array
          description: The recipe's ingredients that this item supplies.
          items: { type: integer }
    DeductionProposal:
      type: object
      required: [deductions]
      properties:
        deductions:
          type: array
          items: { $ref: '#/components/schemas/ProposedDeduction' }
    Deduction:
      type: object
      required: [pantryItemId, quantity, unit]
      properties:
        pantryItemId: { $ref: '#/components/schemas/Id' }
        quantity: { $ref: '#/components/schemas/Amount' }
        unit: { $ref: '#/components/schemas/Unit' }
    CookConfirmation:
      type: object
      properties:
        deductions:
          type: array
          description: When omitted or null, the server's proposal applies.
          nullable: true
          maxItems: 200
          items: { $ref: '#/components/schemas/Deduction' }
        at:
          description: When the user confirmed. The default is now.
          allOf: [$ref: '#/components/schemas/Timestamp']
    CookResult:
      type: object
      required: [cookSession, pantryItems, valueRescued]
      properties:
        cookSession: { $ref: '#/components/schemas/CookSession' }
        pantryItems:
          type: array
          items: { $ref: '#/components/schemas/PantryItem' }
        valueRescued: { $ref: '#/components/schemas/Decimal' }
    MonthlySavings:
      type: object
      required: [month, rescued, discarded]
      properties:
        month:
          description: YYYY-MM.
          type: string
        rescued: { $ref: '#/components/schemas/Decimal' }
        discarded: { $ref: '#/components/schemas/Decimal' }
    DiscardedFood:
      type: object
      required: [canonicalName, discardCount, value]
      properties:
        canonicalName: { type: string }
        discardCount: { type: integer }
        value: { $ref: '#/components/schemas/Decimal' }
    Savings:
      type: object
      description: >-
        The first figures cover the current month in the household's time zone.
      required: [rescued, discarded, currency, hasPrices, rescuedItemCount, months, mostDiscarded]
      properties:
        rescued: { $ref: '#/components/schemas/Decimal' }
        discarded: { $ref: '#/components/schemas/Decimal' }
        currency: { type: string }
        hasPrices: { type: boolean }
        rescuedItemCount: { type: integer }
        months:
          type: array
          description: Six months, ending with the current one.
          items: { $ref: '#/components/schemas/MonthlySavings' }
        mostDiscarded:
          type: array
          description: Up to five foods over the same months.
          items: { $ref: '#/components/schemas/DiscardedFood' }
    Restrictions:
      type: object
      description: >-
        These add to the household's stored profile and never relax it.
      properties:
        allergens:
          type: array
          maxItems: 9
          items: { $ref: '#/components/schemas/Allergen' }
        customFlags:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CustomFlag' }
        diets:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/Diet' }
    AssistantParams:
      type: object
      required: [cuisine, maxReadyTime, query, includeIngredients, excludeIngredients, tags]
      properties:
        cuisine:
          nullable: true
          allOf: [$ref: '#/components/schemas/Cuisine']
        maxReadyTime: { type: integer, minimum: 1, nullable: true }
        query: { type: string, maxLength: 500 }
        includeIngredients:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/FoodName' }
        excludeIngredients:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/FoodName' }
        tags:
          type: array
          maxItems: 15
          items: { $ref: '#/components/schemas/RecipeTag' }
        anyOfCuisines:
          type: array
          description: Set in place of cuisine by a region or a choice of cuisines.
          maxItems: 22
          items: { $ref: '#/components/schemas/Cuisine' }
        allergies:
          type: array
          description: The excludeIngredients that also apply after a change of topic.
          maxItems: 50
          items: { $ref: '#/components/schemas/FoodName' }
        excludeKinds:
          type: array
          description: Dishes and cuisines to leave out.
          maxItems: 50
          items: { $ref: '#/components/schemas/FoodName' }
        usesExpiringFood: { type: boolean, x-go-type-skip-optional-pointer: true }
        pantryOnly: { type: boolean, x-go-type-skip-optional-pointer: true }
        shownRecipeIds:
          type: array
          description: The recipes that a request for something else skips.
          maxItems: 50
          items: { type: string, maxLength: 120 }
    AssistantRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
        restrictions: { $ref: '#/components/schemas/Restrictions' }
        pantryNames:
          type: array
          maxItems: 150
          items: { $ref: '#/components/schemas/FoodName' }
        previousParams:
          nullable: true
          allOf: [$ref: '#/components/schemas/AssistantParams']
    AssistantReply:
      type: object
      required: [reply, params, recipeIds, reasons, messages]
      properties:
        reply: { type: string }
        params: { $ref: '#/components/schemas/AssistantParams' }
        recipeIds:
          type: array
          items: { type: string }
        reasons:
          type: array
          description: One for each recipe id.
          items: { type: string }
        messages:
          type: array
          description: The two messages that the request added to the history.
          items: { $ref: '#/components/schemas/ChatMessage' }
    ChatRole:
      type: string
      enum: [user, assistant]
    ChatMessage:
      type: object
      required: [id, role, text, recipeIds, reasons, recipes, params, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/ChatRole' }
        text: { type: string }
        recipeIds:
          type: array
          items: { type: string }
        reasons:
          type: array
          items: { type: string }
        recipes:
          type: array
          description: Compared with the current pantry and dietary profile.
          items: { $ref: '#/components/schemas/RecipeSummary' }
        params:
          nullable: true
          allOf: [$ref: '#/components/schemas/AssistantParams']
        at: { $ref: '#/components/schemas/Timestamp' }
    ChatHistory:
      type: object
      required: [messages]
      properties:
        messages:
          type: array
          items: { $ref: '#/components/schemas/ChatMessage' }
