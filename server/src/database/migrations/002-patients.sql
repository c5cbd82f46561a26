CREATE TABLE patients (
  id uuid PRIMARY KEY,
  identity_id text NOT NULL UNIQUE DEFERRABLE,
  first_name text NOT NULL,
  last_name text NOT NULL,
  national_id_masked text NOT NULL,
  birth_date date NOT NULL,
  street text,
  city text,
  postal_code text,
  country text,
  phone text,
  email text,
  identifiers jsonb NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  family_hash text NOT NULL UNIQUE,
  used_hash text,
  successor_hashes text[] NOT NULL,
  signed_in_at timestamptz NOT NULL,
  portal_checked_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (patient_id);

CREATE TABLE access_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  patient_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

-- rate-limiter-flexible fixes these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
