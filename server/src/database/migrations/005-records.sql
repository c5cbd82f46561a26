CREATE TABLE prescriptions (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  doctor_id uuid NOT NULL REFERENCES doctors,
  issued_at timestamptz NOT NULL,
  status text NOT NULL
    CHECK (status IN ('active', 'partially_dispensed', 'dispensed', 'expired', 'cancelled')),
  valid_from date,
  valid_until date NOT NULL,
  timezone text NOT NULL,
  access_code text,
  prescription_key text,
  qr_payload text,
  items jsonb NOT NULL,
  clinic_updated_at timestamptz,
  -- The last day that the patient has been reminded of.
  reminded_of date
);
CREATE INDEX ON prescriptions (patient_id, issued_at, id);

CREATE TABLE results (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  kind text NOT NULL CHECK (kind IN ('lab', 'ultrasound')),
  title text NOT NULL,
  -- An instant in UTC or a date alone, as the API shows it. `sorts_at` orders the two together.
  taken_at text NOT NULL,
  sorts_at timestamptz NOT NULL,
  timezone text NOT NULL,
  facility_id uuid REFERENCES facilities,
  doctor_name text,
  series text,
  follow_up_type_id uuid REFERENCES consultation_types,
  conclusion text,
  report_text text,
  items jsonb NOT NULL,
  attachments jsonb NOT NULL,
  version integer NOT NULL,
  content_hash text NOT NULL,
  published boolean NOT NULL,
  -- The content that the patient could last see. Publishing any other makes a correction.
  shown_hash text,
  published_at timestamptz,
  corrected_at timestamptz,
  is_read boolean NOT NULL DEFAULT false,
  clinic_updated_at timestamptz
);
CREATE INDEX ON results (patient_id, sorts_at, id) WHERE published;
CREATE INDEX ON results (patient_id, series, sorts_at) WHERE published AND series IS NOT NULL;

CREATE TABLE result_versions (
  result_id uuid REFERENCES results,
  version integer,
  content jsonb NOT NULL,
  stored_at timestamptz NOT NULL,
  PRIMARY KEY (result_id, version)
);

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  result_id uuid NOT NULL REFERENCES results,
  bytes bytea NOT NULL
);
-- Stored uncompressed, so that a download can read it a slice at a time.
ALTER TABLE attachments ALTER bytes SET STORAGE EXTERNAL;
