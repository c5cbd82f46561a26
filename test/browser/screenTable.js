const toSlot = [/^Book,/, /^Dermatology/];
const toVisit = [/Next visit/];
const toExam = [/^Results,/, /^Thyroid/];

/**
 * Every screen and sheet, by the taps that lead to it from Home or from a `tab`.
 * `waitsFor` is the call behind its loading and failed states.
 * `isAlwaysThere` marks those that a patient with no records can open, and `needsSignal` those that
 * cannot be reached offline.
 */
export const SCREENS = {
  home: { taps: [], isAlwaysThere: true },
  notifications: { taps: [/^Notifications/], isAlwaysThere: true },
  visits: { tab: 'Visits', isAlwaysThere: true },
  results: { tab: 'Results', isAlwaysThere: true },
  prescriptions: { tab: 'Prescriptions', isAlwaysThere: true },
  profile: { tab: 'Profile', isAlwaysThere: true },
  'city-or-type': {
    taps: [/^Book,/],
    isAlwaysThere: true,
    needsSignal: true,
    waitsFor: /consultation-types/,
  },
  'earliest-slot': { taps: toSlot, needsSignal: true, waitsFor: /slots\/earliest/ },
  'time-filter': { taps: [...toSlot, 'Time'], needsSignal: true },
  'days-filter': { taps: [...toSlot, 'Days'], needsSignal: true },
  'centre-filter': { taps: [...toSlot, 'Centre'], needsSignal: true },
  'later-slots': {
    taps: [...toSlot, 'Show later slots'],
    needsSignal: true,
    waitsFor: /slots\/days/,
  },
  confirm: { taps: [...toSlot, 'Book this'], needsSignal: true },
  ticket: { taps: [...toSlot, 'Book this', 'Confirm booking'], needsSignal: true },
  'no-availability': { taps: [/^Book,/, /^Allergology/], needsSignal: true },
  visit: { taps: toVisit },
  cancel: { taps: [...toVisit, 'Cancel'], needsSignal: true },
  'confirm-move': { taps: [...toVisit, 'Reschedule', 'Book this'], needsSignal: true },
  payment: { taps: [/^Finish your payment/], waitsFor: /payments/ },
  watches: { tab: 'Visits', taps: [/^Slot watches/] },
  ultrasound: { taps: toExam, waitsFor: /attachments/ },
  images: { taps: [...toExam, /^Image:/], waitsFor: /attachments/ },
  'lab-result': { taps: [/^Results,/, /^Lipid/] },
  prescription: { taps: [/Show QR/] },
  'expired-prescription': { taps: [/^Prescriptions,/, /Expired/] },
  deletion: { tab: 'Profile', taps: ['Request data deletion'], needsSignal: true },
  'sign-out': { tab: 'Profile', taps: ['Sign out'] },
};
