-- Up Migration

-- Immutable except for archived_at, because an offline phone may be pricing with a chart.
CREATE TABLE rate_charts (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  milk_type text NOT NULL CHECK (milk_type IN ('cow', 'buffalo', 'mixed')),
  effective_from date NOT NULL,
  min_fat numeric(3, 1) NOT NULL,
  min_snf numeric(3, 1) NOT NULL,
  max_water_pct numeric(4, 1) NOT NULL,
  site_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  archived_at timestamptz(3),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites
);

CREATE TABLE rate_cells (
  org_id uuid NOT NULL,
  chart_id uuid NOT NULL,
  fat_from numeric(3, 1) NOT NULL,
  fat_to numeric(3, 1) NOT NULL,
  snf_from numeric(3, 1) NOT NULL,
  snf_to numeric(3, 1) NOT NULL,
  rate numeric(7, 2) NOT NULL CHECK (rate > 0),
  CHECK (fat_from < fat_to AND snf_from < snf_to),
  PRIMARY KEY (org_id, chart_id, fat_from, snf_from),
  FOREIGN KEY (org_id, chart_id) REFERENCES rate_charts
);
