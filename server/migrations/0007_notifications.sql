-- Up Migration

-- A row stores an event and its parameters. Text is rendered on delivery, in the user's language.
CREATE TABLE notifications (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Orders the inbox. One batch writes many rows within a millisecond.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  event text NOT NULL,
  record_id uuid,
  params json NOT NULL,
  read boolean NOT NULL DEFAULT false,
  -- The push outbox.
  is_push_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- Includes read, so that the unread count needs no index of its own.
  PRIMARY KEY (org_id, user_id, sequence_number) INCLUDE (read),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX notifications_outbox_index ON notifications (sequence_number) WHERE is_push_pending;
CREATE INDEX notifications_age_index ON notifications USING brin (created_at);

-- Deleted with its session, so a phone that signed out receives nothing.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL,
  token text NOT NULL
);
CREATE INDEX push_tokens_user_index ON push_tokens (user_id);

-- A process claims a run of a scheduled job by inserting its row.
CREATE TABLE job_runs (
  name text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
