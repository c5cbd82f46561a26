CREATE TABLE cities (
  id uuid PRIMARY KEY,
  name text NOT NULL
);

CREATE TABLE facilities (
  id uuid PRIMARY KEY,
  city_id uuid NOT NULL REFERENCES cities,
  name text NOT NULL,
  timezone text NOT NULL,
  address text NOT NULL,
  phone text NOT NULL,
  UNIQUE (id, city_id, timezone)
);

CREATE TABLE doctors (
  id uuid PRIMARY KEY,
  display_name text NOT NULL,
  specialty text NOT NULL
);

CREATE TABLE consultation_types (
  id uuid PRIMARY KEY,
  specialty text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('in_person', 'telephone')),
  duration_min integer NOT NULL,
  price_minor integer NOT NULL,
  currency text NOT NULL,
  city_ids uuid[] NOT NULL
);
