CREATE TYPE league AS ENUM ('NCAAB', 'NCAAF', 'NFL', 'NBA', 'MLB', 'NHL');
CREATE TYPE package_scope AS ENUM ('home', 'selected', 'all');
CREATE TYPE game_type AS ENUM ('regular', 'pre', 'post');
CREATE TYPE purchase_type AS ENUM ('package', 'separate', 'notPurchased');
CREATE TYPE ticket_status AS ENUM ('held', 'listed', 'sold', 'given', 'unused');
CREATE TYPE row_filter AS ENUM ('all', 'upcoming', 'available', 'sold');
CREATE TYPE sheet_column AS ENUM (
    'date', 'time', 'opponent', 'homeAway', 'venue', 'section', 'row', 'seat', 'status',
    'faceValue', 'listPrice', 'soldPrice', 'fees', 'profit', 'platform', 'attended',
    'saleDate', 'payoutReceived', 'recipientName', 'buyerNote'
);
CREATE TYPE reminder_kind AS ENUM ('game', 'unsold', 'unpriced');
CREATE TYPE entity_type AS ENUM ('season', 'event', 'ticket');
CREATE TYPE rate_limit_kind AS ENUM ('codeSend', 'codeFailure', 'passwordFailure', 'mail');

-- Part of every sync cursor. Replacing it after a restore makes all clients pull a full snapshot.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text,
    reminder_hours integer NOT NULL DEFAULT 24 CHECK (reminder_hours BETWEEN 1 AND 168),
    action_reminders_on boolean NOT NULL DEFAULT true,
    push_token text,
    profile_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- Incremented first by every write transaction, which serializes the account's writes.
    sync_version bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- Both hashes are keyed, so the table discloses neither addresses nor codes.
CREATE TABLE sign_in_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email_hash);

-- Fixed-window counters. They outlive the account, so that deleting it resets no limit.
CREATE TABLE rate_limits (
    kind rate_limit_kind NOT NULL,
    -- The keyed hash of an e-mail address; empty for a limit on all addresses.
    subject bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (kind, subject)
);

CREATE TABLE seasons (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    team_id text NOT NULL,
    league league NOT NULL,
    year integer NOT NULL,
    section text NOT NULL,
    "row" text NOT NULL,
    seats text[] NOT NULL CHECK (cardinality(seats) BETWEEN 1 AND 20),
    package_cost_cents integer NOT NULL CHECK (package_cost_cents BETWEEN 0 AND 10000000),
    face_value_cents integer CHECK (face_value_cents BETWEEN 0 AND 10000000),
    package_scope package_scope NOT NULL,
    includes_preseason boolean NOT NULL,
    net_cost_on boolean NOT NULL DEFAULT true,
    imported_at timestamptz(3),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    package_details_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    net_cost_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    sync_version bigint NOT NULL
);
CREATE INDEX ON seasons (account_id);

CREATE TABLE events (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL,
    season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
    source_game_id text,
    -- With time_tbd, 00:00 UTC of the calendar date.
    starts_at timestamptz(3) NOT NULL,
    time_tbd boolean NOT NULL,
    opponent text NOT NULL,
    opponent_team_id text,
    is_home boolean NOT NULL,
    is_neutral_site boolean NOT NULL DEFAULT false,
    venue text,
    game_type game_type NOT NULL,
    manual boolean NOT NULL,
    cancelled boolean NOT NULL DEFAULT false,
    is_postponed boolean NOT NULL DEFAULT false,
    source_note text,
    purchase_type purchase_type NOT NULL,
    purchase_cost_cents integer CHECK (purchase_cost_cents BETWEEN 0 AND 10000000),
    schedule_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    purchase_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    sync_version bigint NOT NULL,
    UNIQUE (season_id, source_game_id),
    CONSTRAINT purchase_cost_requires_separate
        CHECK (purchase_cost_cents IS NULL OR purchase_type = 'separate')
);
CREATE INDEX ON events (account_id, sync_version);

CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    seat text NOT NULL,
    face_value_cents integer CHECK (face_value_cents BETWEEN 0 AND 10000000),
    status ticket_status NOT NULL DEFAULT 'held',
    list_price_cents integer CHECK (list_price_cents BETWEEN 0 AND 10000000),
    sold_price_cents integer CHECK (sold_price_cents BETWEEN 0 AND 10000000),
    fees_cents integer NOT NULL DEFAULT 0 CHECK (fees_cents BETWEEN 0 AND 10000000),
    platform text,
    sale_date date,
    is_attendance_planned boolean NOT NULL DEFAULT false,
    attended boolean NOT NULL DEFAULT false,
    is_payout_received boolean NOT NULL DEFAULT false,
    recipient_name text,
    buyer_note text,
    face_value_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    status_details_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    payout_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    recipient_details_updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
    sync_version bigint NOT NULL,
    UNIQUE (event_id, seat),
    CONSTRAINT sold_price_matches_status CHECK ((status = 'sold') = (sold_price_cents IS NOT NULL)),
    CONSTRAINT list_price_matches_status
        CHECK (status = 'sold' OR (status = 'listed') = (list_price_cents IS NOT NULL)),
    CONSTRAINT sale_details_require_sold
        CHECK (status = 'sold' OR (fees_cents = 0 AND sale_date IS NULL AND NOT is_payout_received)),
    CONSTRAINT attendance_planned_requires_held CHECK (NOT is_attendance_planned OR status = 'held'),
    CONSTRAINT attended_requires_held_or_given CHECK (NOT attended OR status IN ('held', 'given'))
);
CREATE INDEX ON tickets (account_id, sync_version);

CREATE TABLE share_links (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL,
    season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
    slug text NOT NULL UNIQUE,
    columns sheet_column[] NOT NULL,
    row_filter row_filter NOT NULL,
    time_zone text NOT NULL,
    private_label text,
    public_message text,
    revoked boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    sync_version bigint NOT NULL
);
CREATE INDEX ON share_links (account_id, sync_version);
CREATE INDEX ON share_links (season_id);

CREATE TABLE scheduled_reminders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    ticket_id uuid REFERENCES tickets ON DELETE SET NULL,
    kind reminder_kind NOT NULL,
    fire_at timestamptz(3) NOT NULL,
    sent boolean NOT NULL DEFAULT false,
    UNIQUE (event_id, kind, fire_at)
);
CREATE INDEX ON scheduled_reminders (account_id, fire_at);
CREATE INDEX ON scheduled_reminders (ticket_id) WHERE ticket_id IS NOT NULL;
CREATE INDEX ON scheduled_reminders (fire_at) WHERE NOT sent;

-- One row for the root of each cascading delete.
CREATE TABLE tombstones (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    entity_id uuid NOT NULL,
    entity_type entity_type NOT NULL,
    sync_version bigint NOT NULL,
    PRIMARY KEY (account_id, entity_id)
);
CREATE INDEX ON tombstones (account_id, sync_version);
