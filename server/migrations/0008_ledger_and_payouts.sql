-- Up Migration

CREATE TABLE ledger_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('advance', 'feed', 'other', 'bonus')),
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  instalment_amount numeric(12, 2) CHECK (instalment_amount > 0),
  note text,
  -- The paid collection that this entry corrects.
  collection_id uuid,
  -- The part of amount that receipts have recovered or paid.
  applied_amount numeric(12, 2) NOT NULL DEFAULT 0 CHECK (applied_amount BETWEEN 0 AND amount),
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
);
CREATE INDEX ledger_entries_farmer_index ON ledger_entries (org_id, farmer_id, date);

CREATE TABLE payout_batches (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  number integer NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'completed', 'cancelled')),
  receipt_count integer NOT NULL DEFAULT 0,
  net numeric(16, 2) NOT NULL DEFAULT 0,
  date date,
  reference text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number)
);

-- A line of a bank file, with the bank details as they were when the batch was created. Cancelling
-- the batch or returning the transfer deletes the row, so the primary key keeps a receipt in at
-- most one live batch.
CREATE TABLE payout_transfers (
  org_id uuid NOT NULL,
  receipt_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  bank_holder text NOT NULL,
  bank_account_enc text NOT NULL,
  bank_branch_code text,
  PRIMARY KEY (org_id, receipt_id),
  FOREIGN KEY (org_id, receipt_id) REFERENCES receipts,
  FOREIGN KEY (org_id, batch_id) REFERENCES payout_batches
);
CREATE INDEX payout_transfers_batch_index ON payout_transfers (org_id, batch_id);
