CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE slots (
  id uuid PRIMARY KEY,
  facility_id uuid NOT NULL,
  -- Copies of the facility's, so that a search reads one table. The foreign key keeps them true.
  city_id uuid NOT NULL,
  timezone text NOT NULL,
  doctor_id uuid NOT NULL REFERENCES doctors,
  consultation_type_id uuid NOT NULL REFERENCES consultation_types,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at AND end_at - start_at <= '24 hours'),
  price_minor integer,
  -- True only while a booking overlaps the slot. It keeps booked-out weeks out of the search's
  -- index; the claims decide what is free.
  covered boolean NOT NULL DEFAULT false,
  -- When the slot was last published, changed or freed. Watches compare it with their `seen_at`.
  opened_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (facility_id, city_id, timezone)
    REFERENCES facilities (id, city_id, timezone) ON UPDATE CASCADE
);
CREATE INDEX slots_search ON slots (city_id, consultation_type_id, start_at, id) WHERE NOT covered;
CREATE INDEX slots_of_doctor ON slots (doctor_id, start_at, end_at);

-- Who has had slots of which type, and where. It outlives the slots.
CREATE TABLE rotas (
  consultation_type_id uuid REFERENCES consultation_types,
  facility_id uuid REFERENCES facilities,
  doctor_id uuid REFERENCES doctors,
  last_start_at timestamptz NOT NULL,
  PRIMARY KEY (consultation_type_id, facility_id, doctor_id)
);

-- A visit keeps its own copy of its slot: once it is cancelled, the slot may change or go.
CREATE TABLE appointments (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  slot_id uuid NOT NULL,
  facility_id uuid NOT NULL REFERENCES facilities,
  doctor_id uuid NOT NULL REFERENCES doctors,
  consultation_type_id uuid NOT NULL REFERENCES consultation_types,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  price_minor integer NOT NULL,
  currency text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('booked', 'rescheduled', 'cancelled', 'completed', 'no_show')),
  payment_status text NOT NULL
    CHECK (payment_status IN ('unpaid', 'pending', 'paid', 'refunded', 'not_required')),
  paid_minor integer NOT NULL DEFAULT 0,
  pay_at_visit boolean NOT NULL,
  callback_phone text,
  cancel_reason text,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (patient_id, idempotency_key)
);
CREATE INDEX appointments_of_patient ON appointments (patient_id, start_at, id);

-- A claim is a hold (it has `held_until`) or a booking. A hold made to move a visit names that visit.
CREATE TABLE claims (
  slot_id uuid PRIMARY KEY REFERENCES slots,
  doctor_id uuid NOT NULL,
  during tstzrange NOT NULL,
  patient_id uuid NOT NULL,
  appointment_id uuid REFERENCES appointments DEFERRABLE INITIALLY DEFERRED,
  held_until timestamptz,
  CHECK (held_until IS NOT NULL OR appointment_id IS NOT NULL),
  -- A doctor's claims never overlap, but for a visit and the hold for its own move.
  CONSTRAINT one_patient_at_a_time EXCLUDE USING gist (
    during WITH &&, doctor_id WITH =, (coalesce(appointment_id, patient_id)) WITH <>
  )
);
CREATE UNIQUE INDEX one_hold_a_patient ON claims (patient_id) WHERE held_until IS NOT NULL;
CREATE UNIQUE INDEX one_slot_a_visit ON claims (appointment_id) WHERE held_until IS NULL;

-- Overlapping slots of the booking's own type are not covered: the visit may move into one.
CREATE FUNCTION set_slots_covered() RETURNS trigger LANGUAGE plpgsql AS $body$
  DECLARE
    booking claims := coalesce(NEW, OLD);
    is_booked boolean := TG_OP = 'INSERT';
    own_type uuid := (SELECT consultation_type_id FROM slots WHERE id = booking.slot_id);
  BEGIN
    UPDATE slots
    SET covered = is_booked AND (id = booking.slot_id OR consultation_type_id <> own_type),
      opened_at = CASE WHEN is_booked THEN opened_at ELSE clock_timestamp() END
    WHERE doctor_id = booking.doctor_id
      AND start_at > lower(booking.during) - interval '24 hours'
      AND start_at < upper(booking.during)
      AND end_at > lower(booking.during);
    RETURN NULL;
  END $body$;
CREATE TRIGGER cover_slots AFTER INSERT ON claims
  FOR EACH ROW WHEN (NEW.held_until IS NULL) EXECUTE FUNCTION set_slots_covered();
CREATE TRIGGER uncover_slots AFTER DELETE ON claims
  FOR EACH ROW WHEN (OLD.held_until IS NULL) EXECUTE FUNCTION set_slots_covered();
