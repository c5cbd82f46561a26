CREATE INDEX ON patients USING gin (identifiers jsonb_path_ops);

-- The last message about each FHIR report, against which a late or repeated one is recognised.
-- A withdrawal that overtakes its report has a row here and no result.
CREATE TABLE fhir_reports (
  result_id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  -- One for each id that the report has been sent under.
  keys uuid[] NOT NULL,
  order_key uuid,
  effective text,
  issued timestamptz,
  last_updated timestamptz,
  version_id integer,
  stage integer NOT NULL,
  message_hashes text[] NOT NULL
);
CREATE INDEX ON fhir_reports USING gin (keys) WITH (fastupdate = off);
CREATE INDEX ON fhir_reports (order_key);
