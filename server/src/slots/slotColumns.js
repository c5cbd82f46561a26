import { FACILITY_JSON } from '../catalogue/facilityJson.js';

// A free `slot` in the API's shape, read in the same query that finds it.

export const SLOT_JOINS = `
  JOIN doctors doctor ON doctor.id = slot.doctor_id
  JOIN facilities facility ON facility.id = slot.facility_id
  JOIN cities city ON city.id = slot.city_id
  JOIN consultation_types type ON type.id = slot.consultation_type_id`;

export const SLOT_COLUMNS = `
  slot.id, slot.facility_id AS "facilityId", slot.doctor_id AS "doctorId",
  slot.consultation_type_id AS "consultationTypeId",
  slot.start_at AS "startAt", slot.end_at AS "endAt", 'free' AS state,
  coalesce(slot.price_minor, type.price_minor) AS "priceMinor", type.currency,
  json_build_object('id', doctor.id, 'displayName', doctor.display_name,
    'specialty', doctor.specialty) AS doctor,
  ${FACILITY_JSON} AS facility,
  json_build_object('id', type.id, 'specialty', type.specialty, 'mode', type.mode,
    'durationMin', type.duration_min, 'priceMinor', type.price_minor,
    'currency', type.currency) AS "consultationType"`;
