-- Up Migration

-- Derived from collections by refreshShiftSummaries. "Accepted" includes paid collections.
CREATE TABLE shift_summaries (
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  date date NOT NULL,
  shift text NOT NULL,
  milk_type text NOT NULL,
  accepted_count integer NOT NULL,
  rejected_count integer NOT NULL,
  litres numeric(14, 3) NOT NULL,
  amount numeric(16, 2) NOT NULL,
  unpaid_count integer NOT NULL,
  unpaid_amount numeric(16, 2) NOT NULL,
  PRIMARY KEY (org_id, site_id, date, shift, milk_type),
  FOREIGN KEY (org_id, site_id) REFERENCES sites
);
CREATE INDEX shift_summaries_date_index ON shift_summaries (org_id, date);
