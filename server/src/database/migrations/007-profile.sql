ALTER TABLE patients
  -- When the patient last edited their address, phone and e-mail.
  ADD contact_edits jsonb NOT NULL DEFAULT '{}',
  ADD pending_email text,
  ADD email_link_hash text UNIQUE,
  ADD email_link_expires_at timestamptz,
  ADD closed_at timestamptz;

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('received', 'in_review', 'done', 'refused')),
  reason text
);
CREATE INDEX ON deletion_requests (patient_id);
CREATE UNIQUE INDEX one_open_request ON deletion_requests (patient_id)
  WHERE status IN ('received', 'in_review');

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON device_tokens (session_id);
