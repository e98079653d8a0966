-- Up Migration

CREATE TABLE collections (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  date date NOT NULL,
  shift text NOT NULL CHECK (shift IN ('morning', 'evening')),
  milk_type text NOT NULL CHECK (milk_type IN ('cow', 'buffalo', 'mixed')),
  litres numeric(6, 3) NOT NULL,
  fat numeric(3, 1),
  snf numeric(3, 1),
  clr numeric(3, 1),
  water_pct numeric(4, 1),
  source text NOT NULL CHECK (source IN ('device', 'manual')),
  chart_id uuid,
  rate numeric(7, 2) NOT NULL,
  amount numeric(12, 2) NOT NULL,
  status text NOT NULL CHECK (status IN ('accepted', 'rejected', 'paid', 'voided')),
  reject_reason text,
  -- An admin let this collection or its correction pass a rule.
  is_override boolean NOT NULL DEFAULT false,
  -- The rule that the admin let it pass is one entry per farmer, date and shift.
  is_second_entry boolean NOT NULL DEFAULT false CHECK (is_override OR NOT is_second_entry),
  edit_count integer NOT NULL DEFAULT 0,
  operator_id uuid NOT NULL,
  -- The cycle whose receipt lists this paid or rejected collection.
  cycle_id uuid,
  -- The values and status after corrections that were approved once a receipt listed this row. The
  -- other columns stay as the receipt shows them, and ledger entries settle the difference.
  corrected_values jsonb,
  created_at timestamptz(3) NOT NULL,
  CHECK (status <> 'paid' OR cycle_id IS NOT NULL),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, chart_id) REFERENCES rate_charts,
  FOREIGN KEY (org_id, operator_id) REFERENCES users (org_id, id),
  -- With site_id, deleting a draft cycle checks only that site's collections.
  FOREIGN KEY (org_id, site_id, cycle_id) REFERENCES cycles (org_id, site_id, id)
);
CREATE UNIQUE INDEX collections_one_entry_key ON collections (org_id, farmer_id, date, shift)
  WHERE status IN ('accepted', 'paid') AND NOT is_second_entry;
CREATE INDEX collections_date_index ON collections (org_id, date, created_at, id);
CREATE INDEX collections_site_index ON collections (org_id, site_id, date, shift);
CREATE INDEX collections_farmer_index ON collections (org_id, farmer_id, date);
-- Serves the foreign key check when a farmer's user is deleted.
CREATE INDEX collections_operator_index ON collections (operator_id);

-- Covers the rejection report and the history of these two rare statuses.
CREATE INDEX collections_unaccepted_index ON collections (org_id, status, date)
  INCLUDE (site_id, shift, farmer_id, reject_reason, litres)
  WHERE status IN ('rejected', 'voided');

-- Idempotency keys of applied updates and voids.
CREATE TABLE applied_operations (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  PRIMARY KEY (org_id, id)
);
