import { addDays, inZone } from '@arnika/rules/time';
import { ZONE } from './catalogue.js';
import { idOf } from './ids.js';

const drug = (drugName, strength, dosage, quantity, status) => ({
  drugName,
  strength,
  dosage,
  quantity,
  status,
});

const PRESCRIPTIONS = [
  {
    doctor: 'Dr Ewa Sikora',
    daysAgo: 3,
    lasts: 8,
    status: 'active',
    items: [drug('Amoxicillin', '500 mg', '1 capsule every 8 hours for 7 days', '21 capsules')],
  },
  {
    doctor: 'Dr Piotr Żuraw',
    daysAgo: 25,
    lasts: 60,
    status: 'partially_dispensed',
    items: [
      drug('Atorvastatin', '20 mg', '1 tablet in the evening', '90 tablets', 'to_collect'),
      drug(
        'Ramipril',
        '5 mg',
        'Half a tablet each morning for a week, then 1 tablet',
        '56 tablets',
        'dispensed',
      ),
    ],
  },
  {
    doctor: 'Dr Joanna Wrona',
    daysAgo: 45,
    lasts: 30,
    status: 'dispensed',
    items: [drug('Cetirizine', '10 mg', '1 tablet at night', '30 tablets')],
  },
  {
    doctor: 'Dr Piotr Żuraw',
    daysAgo: 160,
    lasts: 30,
    status: 'cancelled',
    items: [drug('Simvastatin', '20 mg', '1 tablet in the evening', '28 tablets')],
  },
  {
    doctor: 'Dr Ewa Sikora',
    daysAgo: 240,
    lasts: 30,
    status: 'expired',
    items: [drug('Ibuprofen', '400 mg', '1 tablet when in pain, up to 3 a day', '20 tablets')],
  },
];

/** Those to collect are issued anew each month, so that there is always a QR to show. */
export const prescriptionsOn = (today) =>
  PRESCRIPTIONS.map(({ doctor, daysAgo, lasts, status, items }) => {
    const id = idOf(items[0].drugName, lasts > daysAgo ? today.slice(0, 7) : '');
    const key = BigInt(`0x${id.replaceAll('-', '')}`)
      .toString()
      .padStart(44, '0');
    const issuedOn = addDays(today, -daysAgo);
    return {
      id,
      doctorId: idOf(doctor),
      issuedAt: inZone(`${issuedOn} 15:35`, ZONE).toDate(),
      validUntil: addDays(issuedOn, lasts),
      accessCode: `0${key.slice(-3)}`,
      prescriptionKey: key,
      qrPayload: key,
      status,
      items,
    };
  });
