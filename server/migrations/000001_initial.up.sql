CREATE TABLE households (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    allergens text[] NOT NULL,
    custom_flags text[] NOT NULL,
    diets text[] NOT NULL,
    staples text[] NOT NULL,
    reminder_hour integer NOT NULL CHECK (reminder_hour BETWEEN 0 AND 23),
    -- Checked by the owner's edits of the settings and the dietary profile.
    version integer NOT NULL DEFAULT 1,
    -- The sync cursor: the highest revision of any of the household's records.
    revision bigint NOT NULL DEFAULT 1,
    -- The revision at which this row or the member list last changed.
    settings_revision bigint NOT NULL DEFAULT 1
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash bytea NOT NULL,
    display_name text NOT NULL,
    household_id uuid REFERENCES households,
    role text CHECK (role IN ('owner', 'member')),
    created_at timestamptz NOT NULL,
    CHECK ((household_id IS NULL) = (role IS NULL))
);
CREATE INDEX ON users (household_id);
CREATE UNIQUE INDEX users_one_owner ON users (household_id) WHERE role = 'owner';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE applied_mutations (
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    id uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (household_id, id)
);
CREATE INDEX ON applied_mutations (applied_at);

CREATE TABLE receipts (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    uploaded_by uuid REFERENCES users ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('queued', 'parsing', 'review', 'confirmed', 'failed')),
    failure text,
    -- The SHA-256 of each photo, which is also the last segment of its object key.
    image_hashes text[] NOT NULL,
    store_name text,
    total numeric,
    adjustment numeric,
    purchased_on date NOT NULL,
    is_purchase_date_printed boolean NOT NULL DEFAULT false,
    fingerprint text,
    signature jsonb NOT NULL DEFAULT '{}',
    food_line_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    parsing_started_at timestamptz,
    -- The first confirmation. An undo keeps it, so the receipt still identifies its duplicates.
    confirmed_at timestamptz,
    confirmed_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON receipts (household_id, created_at DESC);
CREATE INDEX ON receipts (uploaded_by);
CREATE INDEX ON receipts (confirmed_by);
CREATE INDEX ON receipts (created_at) WHERE status IN ('queued', 'parsing');
CREATE UNIQUE INDEX receipts_confirmed_fingerprint ON receipts (household_id, fingerprint)
    WHERE confirmed_at IS NOT NULL;

CREATE TABLE receipt_lines (
    id uuid PRIMARY KEY,
    receipt_id uuid NOT NULL REFERENCES receipts ON DELETE CASCADE,
    line_index integer NOT NULL,
    raw_text text NOT NULL,
    -- The key in line_corrections; empty for a line that was added by hand.
    correction_key text NOT NULL,
    name text NOT NULL,
    canonical_name text NOT NULL,
    pack_count numeric NOT NULL CHECK (pack_count > 0),
    quantity numeric NOT NULL CHECK (quantity > 0),
    is_quantity_estimated boolean NOT NULL,
    unit text NOT NULL,
    price numeric CHECK (price >= 0),
    location text NOT NULL,
    expiry_date date NOT NULL,
    is_expiry_estimated boolean NOT NULL,
    is_food boolean NOT NULL,
    needs_review boolean NOT NULL,
    alternatives text[] NOT NULL
);
CREATE INDEX ON receipt_lines (receipt_id, line_index);

CREATE TABLE line_corrections (
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    correction_key text NOT NULL,
    name text NOT NULL,
    canonical_name text NOT NULL,
    is_food boolean NOT NULL,
    location text NOT NULL,
    -- The size of one pack, for a line that prints none.
    pack_quantity numeric,
    pack_unit text,
    PRIMARY KEY (household_id, correction_key),
    CHECK ((pack_quantity IS NULL) = (pack_unit IS NULL))
);

CREATE TABLE pantry_items (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    source_line_id uuid UNIQUE REFERENCES receipt_lines ON DELETE SET NULL,
    name text NOT NULL,
    canonical_name text NOT NULL,
    quantity numeric NOT NULL CHECK (quantity >= 0),
    purchased_quantity numeric NOT NULL,
    is_quantity_estimated boolean NOT NULL,
    unit text NOT NULL,
    location text NOT NULL,
    expiry_date date NOT NULL,
    is_expiry_estimated boolean NOT NULL,
    opened_on date,
    price numeric CHECK (price >= 0),
    unit_price numeric CHECK (unit_price >= 0),
    store_name text,
    purchased_on date NOT NULL,
    -- Follows from the events. The API reports 'deleted' instead while deleted_at is set.
    state text NOT NULL CHECK (state IN ('active', 'used', 'discarded')),
    is_edited boolean NOT NULL,
    -- The server time of the last write of any kind.
    written_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    revision bigint NOT NULL,
    CHECK ((unit_price IS NULL) = (price IS NULL))
);
CREATE INDEX ON pantry_items (household_id, revision);
CREATE INDEX ON pantry_items (household_id) WHERE state = 'active' AND deleted_at IS NULL;

CREATE TABLE cook_sessions (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    recipe_id text NOT NULL,
    -- No foreign key: the planned meal may have been refused or may still be in a device's outbox.
    meal_plan_entry_id uuid,
    servings integer NOT NULL CHECK (servings > 0),
    state text NOT NULL CHECK (state IN ('cooking', 'deducting', 'done', 'abandoned')),
    started_at timestamptz NOT NULL,
    finished_at timestamptz,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL
);
CREATE INDEX ON cook_sessions (household_id, revision);
CREATE INDEX ON cook_sessions (user_id);

-- The primary key allows one deduction per cook session. An undo keeps the row.
CREATE TABLE cook_deductions (
    cook_session_id uuid PRIMARY KEY REFERENCES cook_sessions ON DELETE CASCADE
);

CREATE TABLE pantry_events (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    pantry_item_id uuid NOT NULL REFERENCES pantry_items ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('add', 'cook_deduct', 'used', 'discard', 'edit')),
    quantity_delta numeric NOT NULL,
    unit text NOT NULL,
    value_rescued numeric NOT NULL,
    value_discarded numeric NOT NULL,
    -- True when the food was eaten within 3 days of its expiry date, with or without a price.
    is_rescue boolean NOT NULL,
    at timestamptz NOT NULL,
    cook_session_id uuid REFERENCES cook_sessions ON DELETE CASCADE,
    reverses_event_id uuid REFERENCES pantry_events ON DELETE CASCADE,
    revision bigint NOT NULL
);
CREATE INDEX ON pantry_events (household_id, revision);
CREATE INDEX ON pantry_events (pantry_item_id);
CREATE INDEX ON pantry_events (cook_session_id) WHERE cook_session_id IS NOT NULL;
CREATE INDEX ON pantry_events (household_id, at) WHERE is_rescue OR kind = 'discard';
CREATE UNIQUE INDEX pantry_events_one_reversal ON pantry_events (reverses_event_id)
    WHERE reverses_event_id IS NOT NULL;

CREATE TABLE shopping_items (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name text NOT NULL,
    canonical_name text NOT NULL,
    quantity numeric CHECK (quantity >= 0),
    unit text,
    note text,
    checked boolean NOT NULL,
    source text NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    revision bigint NOT NULL
);
CREATE INDEX ON shopping_items (household_id, revision);

CREATE TABLE meal_plan_entries (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    recipe_id text NOT NULL,
    date date NOT NULL,
    slot text NOT NULL,
    servings integer NOT NULL CHECK (servings > 0),
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    revision bigint NOT NULL
);
CREATE INDEX ON meal_plan_entries (household_id, revision);
CREATE INDEX ON meal_plan_entries (household_id, date);

CREATE TABLE favourite_recipes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipe_id text NOT NULL,
    PRIMARY KEY (user_id, recipe_id)
);

CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL,
    recipe_ids text[] NOT NULL,
    reasons text[] NOT NULL,
    params jsonb,
    at timestamptz NOT NULL
);
CREATE INDEX ON chat_messages (user_id, sequence_number);
