-- Up Migration

-- Derived from collections; modules/shiftSummaries/measures.js defines each figure. Quantities are
-- integers in their smallest unit, which PostgreSQL sums several times faster than numeric.
CREATE TABLE shift_summaries (
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  millilitres bigint NOT NULL,
  fat_weight bigint NOT NULL,
  snf_weight bigint NOT NULL,
  paise bigint NOT NULL,
  unpaid_paise bigint NOT NULL,
  unpaid_millilitres bigint NOT NULL,
  rejected_millilitres bigint NOT NULL,
  date date NOT NULL,
  accepted_count integer NOT NULL,
  rejected_count integer NOT NULL,
  unpaid_count integer NOT NULL,
  manual_count integer NOT NULL,
  edit_count integer NOT NULL,
  override_count integer NOT NULL,
  shift text NOT NULL,
  milk_type text NOT NULL,
  fat_band_counts integer[] NOT NULL,
  snf_band_counts integer[] NOT NULL,
  PRIMARY KEY (org_id, site_id, date, shift, milk_type),
  FOREIGN KEY (org_id, site_id) REFERENCES sites
);
-- Covers the dashboard.
CREATE INDEX shift_summaries_date_index ON shift_summaries (org_id, date)
  INCLUDE (millilitres, fat_weight, snf_weight, rejected_count, unpaid_paise);
