version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        query_parameter_limit: 3
        overrides:
          - db_type: uuid
            go_type: { import: github.com/google/uuid, type: UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: { import: time, type: Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: { import: larderly/server/internal/calendar, type: Date }
          - db_type: date
            nullable: true
            go_type: { import: larderly/server/internal/calendar, type: Date, pointer: true }
          - db_type: pg_catalog.numeric
            go_type: { import: github.com/shopspring/decimal, type: Decimal }
          - db_type: pg_catalog.numeric
            nullable: true
            go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true }
          - db_type: pg_catalog.int4
            go_type: { type: int }
          - db_type: pg_catalog.int4
            nullable: true
            go_type: { type: int, pointer: true }
          - column: households.allergens
            go_type: { import: larderly/server/internal/ingredient, type: Allergen, slice: true }
          - column: households.diets
            go_type: { import: larderly/server/internal/ingredient, type: Diet, slice: true }
          - column: users.role
            go_type: { import: larderly/server/internal/api, type: Role, pointer: true }
          - column: receipts.status
            go_type: { import: larderly/server/internal/api, type: ReceiptStatus }
          - column: receipts.failure
            go_type: { import: larderly/server/internal/api, type: ReceiptFailure, pointer: true }
          - column: receipts.signature
            go_type: { import: larderly/server/internal/receiptparser, type: Signature }
          - column: '*.location'
            go_type: { import: larderly/server/internal/ingredient, type: Location }
          - column: receipt_lines.unit
            go_type: { import: larderly/server/internal/quantity, type: Unit }
          - column: pantry_items.unit
            go_type: { import: larderly/server/internal/quantity, type: Unit }
          - column: pantry_events.unit
            go_type: { import: larderly/server/internal/quantity, type: Unit }
          - column: shopping_items.unit
            go_type: { import: larderly/server/internal/quantity, type: Unit, pointer: true }
          - column: line_corrections.pack_unit
            go_type: { import: larderly/server/internal/quantity, type: Unit, pointer: true }
          - column: pantry_items.state
            go_type: { import: larderly/server/internal/api, type: PantryItemState }
          - column: pantry_events.kind
            go_type: { import: larderly/server/internal/api, type: PantryEventKind }
          - column: cook_sessions.state
            go_type: { import: larderly/server/internal/api, type: CookState }
          - column: shopping_items.source
            go_type: { import: larderly/server/internal/api, type: ShoppingSource }
          - column: meal_plan_entries.slot
            go_type: { import: larderly/server/internal/api, type: MealSlot }
          - column: chat_messages.role
            go_type: { import: larderly/server/internal/api, type: ChatRole }
          - column: chat_messages.params
            go_type: { import: larderly/server/internal/api, type: AssistantParams, pointer: true }
