ALTER TABLE appointments
  -- Parts of paid_minor: what was taken at the desk, and what is on its way back.
  ADD desk_minor integer NOT NULL DEFAULT 0,
  ADD refund_due_minor integer NOT NULL DEFAULT 0,
  ADD is_waived boolean NOT NULL DEFAULT false,
  ADD pay_by timestamptz,
  ADD pending_payment_id uuid;

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  appointment_id uuid NOT NULL REFERENCES appointments,
  patient_id uuid NOT NULL REFERENCES patients,
  amount_minor integer NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
  -- No longer wanted, but followed until the processor's answer is final.
  is_set_aside boolean NOT NULL DEFAULT false,
  provider_ref text,
  checkout_url text,
  sheet_token text NOT NULL UNIQUE,
  -- Set where the payment is the difference for a move to a dearer slot.
  move_slot_id uuid,
  move_start_at timestamptz,
  move_price_minor integer,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  settled_at timestamptz
);
CREATE INDEX ON payments (appointment_id);
CREATE UNIQUE INDEX one_open_payment ON payments (appointment_id)
  WHERE status = 'pending' AND NOT is_set_aside;

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount_minor integer NOT NULL CHECK (amount_minor > 0),
  created_at timestamptz NOT NULL,
  settled_at timestamptz
);
CREATE INDEX ON refunds (payment_id);

-- A hold with a payment protects a slot while its difference is paid. The patient may have another.
ALTER TABLE claims ADD payment_id uuid;
DROP INDEX one_hold_a_patient;
CREATE UNIQUE INDEX one_hold_a_patient ON claims (patient_id, coalesce(payment_id, patient_id))
  WHERE held_until IS NOT NULL;
