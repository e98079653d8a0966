-- Up Migration

-- A row stores an event and its parameters. Text is rendered on delivery, in the user's language.
CREATE TABLE notifications (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  event text NOT NULL,
  record_id uuid,
  params jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
