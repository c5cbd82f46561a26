CREATE INDEX ON patients USING gin (identifiers jsonb_path_ops);

-- The last message about each FHIR report, against which a late or repeated one is recognised.
-- A withdrawal that overtakes its report has a row here and no result.
CREATE TABLE fhir_reports (
  result_id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  order_key uuid,
  issued timestamptz,
  last_updated timestamptz,
  stage integer NOT NULL,
  message_hashes text[] NOT NULL
);
CREATE INDEX ON fhir_reports (order_key);
