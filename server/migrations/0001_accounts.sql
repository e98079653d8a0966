-- Up Migration

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  currency text NOT NULL,
  default_language text NOT NULL,
  time_zone text NOT NULL,
  -- SNF from a lactometer reading is CLR / 4 + snf_fat_factor * fat + snf_constant.
  snf_fat_factor numeric(3, 2) NOT NULL DEFAULT 0.25,
  snf_constant numeric(3, 2) NOT NULL DEFAULT 0.44,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL between an admin's registration and the creation of their organisation.
  org_id uuid REFERENCES organisations,
  role text NOT NULL CHECK (role IN ('admin', 'operator', 'processor', 'farmer')),
  name text NOT NULL,
  phone text,
  email text CONSTRAINT users_email_key UNIQUE,
  password_hash text,
  site_ids uuid[] NOT NULL DEFAULT '{}',
  language text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (org_id, id)
);
CREATE INDEX users_phone_index ON users (phone) WHERE phone IS NOT NULL;
CREATE INDEX users_staff_index ON users (org_id, role) WHERE role <> 'farmer';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An email address or an E.164 phone number.
  destination text NOT NULL,
  -- Set for a code issued in person, which opens only this account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code_hmac text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  wrong_attempt_count integer NOT NULL DEFAULT 0,
  UNIQUE NULLS NOT DISTINCT (destination, user_id)
);

-- The layout that rate-limiter-flexible's PostgreSQL store requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE audit_events (
  org_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  -- The record's name at the time of the event, which outlives its deletion.
  record_name text,
  action text NOT NULL,
  old_values jsonb,
  new_values jsonb,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX audit_events_record_index ON audit_events (org_id, record_id, id);
