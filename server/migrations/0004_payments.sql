-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE cycles (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('d10', 'd15', 'monthly')),
  start date NOT NULL,
  "end" date NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'finalised')),
  finalised_at timestamptz(3),
  -- Sums of the cycle's receipts; NULL in a draft.
  receipt_count integer,
  litres numeric(14, 3),
  gross numeric(16, 2),
  additions numeric(16, 2),
  deductions numeric(16, 2),
  net numeric(16, 2),
  paid_out numeric(16, 2),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, site_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  CONSTRAINT cycles_overlap_exclusion
    EXCLUDE USING gist (org_id WITH =, site_id WITH =, daterange(start, "end", '[]') WITH &&)
);
CREATE INDEX cycles_start_index ON cycles (org_id, start, id);

CREATE TABLE receipts (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  cycle_id uuid NOT NULL,
  site_id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  number text NOT NULL,
  -- Copied at issue, so that a later edit of the farmer or site leaves the receipt unchanged.
  organisation_name text NOT NULL,
  site_name text NOT NULL,
  farmer_code text NOT NULL,
  farmer_name text NOT NULL,
  bank_account_masked text,
  litres numeric(12, 3) NOT NULL,
  gross numeric(14, 2) NOT NULL,
  -- The part of gross that is dated outside the cycle's window.
  arrears numeric(14, 2) NOT NULL,
  additions numeric(14, 2) NOT NULL DEFAULT 0,
  deductions numeric(14, 2) NOT NULL DEFAULT 0,
  net numeric(14, 2) NOT NULL,
  -- The debt carried forward, and the ledger entries that this receipt applied.
  balance numeric(14, 2) NOT NULL,
  ledger_lines jsonb NOT NULL,
  -- The only columns that change after issue.
  payout_status text NOT NULL DEFAULT 'pending' CHECK (payout_status IN ('pending', 'completed')),
  payout_method text,
  payout_date date,
  payout_reference text,
  CHECK (net >= 0 AND net = gross + additions - deductions),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, cycle_id, farmer_id),
  UNIQUE (org_id, site_id, sequence_number),
  FOREIGN KEY (org_id, cycle_id) REFERENCES cycles,
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers
);
CREATE INDEX receipts_farmer_index ON receipts (org_id, farmer_id);
