-- Up Migration

CREATE TABLE override_requests (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  date date NOT NULL,
  shift text NOT NULL,
  -- The refused operations on one collection, in their original order.
  operations jsonb NOT NULL,
  error_code text NOT NULL,
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'declined')),
  decision_note text,
  requested_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, requested_by) REFERENCES users (org_id, id)
);
CREATE INDEX override_requests_open_index ON override_requests (org_id, site_id)
  WHERE status = 'open';
