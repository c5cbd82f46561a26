/** Monday 1 February 2027, 09:00 in Warsaw. */
export const NOW = '2027-02-01T08:00:00.000Z';

/** A time in Warsaw that February: `february(3, '09:00')`. */
export const february = (day, time = '09:00') =>
  new Date(`2027-02-${String(day).padStart(2, '0')}T${time}+01:00`).toISOString();
