CREATE TABLE jobs (
  kind text,
  key text,
  payload jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  lease uuid,
  failures integer NOT NULL DEFAULT 0,
  PRIMARY KEY (kind, key)
);
CREATE INDEX ON jobs (kind, due_at);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target_id uuid,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notifications (patient_id, created_at, id);

CREATE TABLE watches (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  city_id uuid NOT NULL REFERENCES cities,
  type_id uuid NOT NULL REFERENCES consultation_types,
  doctor_id uuid REFERENCES doctors,
  facility_id uuid REFERENCES facilities,
  "from" text,
  until text,
  weekdays integer[],
  appointment_id uuid REFERENCES appointments,
  before timestamptz,
  timezone text NOT NULL,
  -- Slots that opened before this are no news to the patient. By the database's clock.
  seen_at timestamptz NOT NULL DEFAULT '-infinity',
  told_slot_ids uuid[] NOT NULL DEFAULT '{}',
  announced jsonb,
  quiet_until timestamptz NOT NULL DEFAULT '-infinity',
  created_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL
);
CREATE INDEX ON watches (patient_id);
CREATE INDEX ON watches (city_id, type_id, ends_at);

-- `position` is given after the commit, so the feed's order has no gap that fills in later.
CREATE TABLE changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  written bigint GENERATED ALWAYS AS IDENTITY,
  position bigint UNIQUE,
  type text NOT NULL,
  target_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  at timestamptz NOT NULL,
  data json NOT NULL
);
CREATE INDEX ON changes (patient_id);
CREATE INDEX ON changes (written) WHERE position IS NULL;
