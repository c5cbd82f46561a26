INSERT INTO jobs (kind, key, payload, due_at) VALUES ('housekeeping', 'hourly', '{}', 'epoch');
