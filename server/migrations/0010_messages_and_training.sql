-- Up Migration

-- A thread is between user_id and either a site's staff or the user peer_id.
CREATE TABLE threads (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  site_id uuid,
  peer_id uuid CHECK (user_id < peer_id),
  message_count integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  CHECK (num_nonnulls(site_id, peer_id) = 1),
  PRIMARY KEY (org_id, id),
  UNIQUE NULLS NOT DISTINCT (org_id, user_id, site_id, peer_id),
  -- These cascades remove empty threads only: messages restrict the deletion of their thread.
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, site_id) REFERENCES sites ON DELETE CASCADE,
  FOREIGN KEY (org_id, peer_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);
CREATE INDEX threads_recency_index ON threads (org_id, last_message_at, id);
CREATE INDEX threads_site_index ON threads (org_id, site_id);
CREATE INDEX threads_peer_index ON threads (org_id, peer_id) WHERE peer_id IS NOT NULL;

CREATE TABLE messages (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  thread_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, thread_id, sequence_number),
  FOREIGN KEY (org_id, thread_id) REFERENCES threads,
  FOREIGN KEY (org_id, sender_id) REFERENCES users (org_id, id)
);

CREATE TABLE thread_reads (
  org_id uuid NOT NULL,
  thread_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  PRIMARY KEY (org_id, thread_id, user_id),
  FOREIGN KEY (org_id, thread_id) REFERENCES threads ON DELETE CASCADE,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id) ON DELETE CASCADE
);

CREATE TABLE training_articles (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body_markdown text NOT NULL,
  language text NOT NULL,
  PRIMARY KEY (org_id, id)
);
