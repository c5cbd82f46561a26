/** A Facility in the API's shape, for hand-written SQL that has joined `facility` and its `city`. */
export const FACILITY_JSON = `
  json_build_object('id', facility.id, 'cityId', city.id, 'name', facility.name,
    'timezone', facility.timezone, 'address', facility.address, 'phone', facility.phone, 'city', city)`;
