import { PNG } from 'pngjs';
import { ok } from '../support/apiClient.js';
import { february } from '../support/dates.js';
import {
  attached,
  LAB_RESULT,
  pdfOf,
  PRESCRIPTION,
  ultrasoundOn,
} from '../support/sampleRecords.js';

const LONG_TAIL = ' Brzęczyszczykiewicz-Konstantynopolitańska, for adults and children';

export const scanNamed = (title) =>
  attached(PNG.sync.write(new PNG({ width: 64, height: 48 })), 'image/png', title);

/** Gives a patient something on every screen. With `isLong`, every name and text is a long one. */
export async function furnish(clinic, patient, isLong) {
  const grown = (words) => (isLong ? words + LONG_TAIL : words);
  const grownIn = (record, ...fields) => ({
    ...record,
    ...Object.fromEntries(fields.map((field) => [field, grown(record[field])])),
  });

  const town = await clinic.addTown({
    name: grown('Warszawa'),
    type: { specialty: grown('Dermatology'), priceMinor: isLong ? 1234550 : 22000 },
  });
  await clinic.publish('doctors', grownIn(town.doctor, 'displayName', 'specialty'));
  await clinic.publish('facilities', grownIn(town.facility, 'name', 'address'));
  await clinic.addType({ specialty: 'Allergology', cityIds: [town.city.id] });
  const [first] = await town.addSlots(
    ...[4, 5, 8, 9].flatMap((day) =>
      ['09:00', '09:20', '17:00', '17:20'].map((time) => february(day, time)),
    ),
  );
  await ok(patient.startPayment(await ok(patient.book(first))));
  await ok(
    patient.post('/slot-watches', { ...town.search, from: '18:00', doctorId: town.doctor.id }),
  );

  const attachments = [scanNamed(grown('Right lobe')), attached(pdfOf())];
  for (const year of [2025, 2026, 2027]) {
    const exam = grownIn(
      ultrasoundOn(`${year}-01-05`, `${year - 2021}`),
      'title',
      'doctorName',
      'conclusion',
    );
    const items = exam.items.map((item) => grownIn(item, 'analyte'));
    await clinic.addResult(patient, {
      ...exam,
      items,
      attachments,
      facilityId: town.facility.id,
      followUpTypeId: town.type.id,
    });
  }
  const [high, normal] = LAB_RESULT.items;
  await clinic.addResult(patient, {
    items: [grownIn({ ...high, note: 'Critical' }, 'analyte', 'note'), grownIn(normal, 'value')],
  });

  const items = PRESCRIPTION.items.map((item) => grownIn(item, 'drugName', 'dosage', 'quantity'));
  for (const validUntil of ['2027-02-10', '2027-01-10'])
    await clinic.addPrescription(patient, { items, validUntil, doctorId: town.doctor.id });
}
