-- Up Migration

CREATE TABLE sites (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('vlcc', 'bmc', 'chilling', 'plant')),
  code text NOT NULL,
  name text NOT NULL,
  parent_id uuid,
  lat numeric(8, 6),
  lng numeric(9, 6),
  active boolean NOT NULL DEFAULT true,
  last_synced_at timestamptz(3),
  -- Set while unpaid collections from this date on may hold the price of an outdated chart.
  reprice_from date,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, parent_id) REFERENCES sites
);
CREATE UNIQUE INDEX sites_code_key ON sites (org_id, lower(code));
CREATE INDEX sites_parent_index ON sites (org_id, parent_id);

CREATE TABLE farmers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  -- An offline phone at one of these sites may still hold collections of this farmer.
  former_site_ids uuid[] NOT NULL DEFAULT '{}',
  -- The user row holds the farmer's phone and language.
  user_id uuid NOT NULL,
  code text NOT NULL,
  -- getFarmerCodeKey(code)
  code_key text NOT NULL,
  name text NOT NULL,
  village text,
  milk_type text NOT NULL CHECK (milk_type IN ('cow', 'buffalo', 'mixed')),
  bank_holder text,
  bank_account_enc text,
  bank_account_masked text,
  bank_branch_code text,
  -- The last change of bank details after registration.
  bank_changed_at timestamptz(3),
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, user_id),
  CONSTRAINT farmers_code_key UNIQUE (org_id, site_id, code_key),
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX farmers_bank_account_index ON farmers (org_id, bank_account_masked)
  WHERE bank_account_masked IS NOT NULL;
CREATE INDEX farmers_moved_index ON farmers (org_id) WHERE former_site_ids <> '{}';
CREATE INDEX farmers_name_index ON farmers (org_id, name, id);
CREATE INDEX farmers_code_order_index ON farmers (org_id, length(code_key), code_key, id);
