import { MAX_UPCOMING_VISITS, MAX_WATCHES } from '@arnika/rules/booking';

export const GENERAL_FAILURE = 'Something went wrong – try again';

/** What a patient reads for each of the server's codes. */
export const REFUSALS = {
  bad_credentials: 'Login or password incorrect',
  locked: 'Account locked – contact reception',
  no_patient: 'This login has no patient record yet – contact reception',
  rate_limited: 'Too many attempts – wait a few minutes and try again',
  slot_unavailable: 'Slot no longer available',
  too_many_upcoming: `You already have ${MAX_UPCOMING_VISITS} upcoming visits. Attend or cancel one to book another.`,
  same_type_same_day: 'You already have a visit of this type on that day. Choose another day.',
  overlaps_visit: 'You have another visit at that time. Choose another time.',
  prepayment_required: 'To book a telephone consultation, please call reception.',
  phone_required: 'Enter the number that the clinic should ring.',
  price_changed: 'The price of this slot has changed. Please check it and book again.',
  nothing_to_pay: 'There is nothing left to pay for this visit.',
  no_online_payment: 'Please pay at the reception desk.',
  past_cutoff: 'Please call reception',
  not_active: 'This visit is cancelled or over, so it cannot be changed.',
  too_many_watches: `You already have ${MAX_WATCHES} slot watches. Stop one under Visits to add another.`,
};

export const messageOf = (error) => REFUSALS[error?.code] ?? GENERAL_FAILURE;

export const MODES = { in_person: 'In person', telephone: 'Telephone' };

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const CANCEL_REASONS = [
  'The time no longer suits me',
  'I feel better',
  'I am too unwell to come',
  'I found another appointment',
  'I booked by mistake',
  'Another reason',
];

export const WITHDRAWN_RESULT = 'The clinic has withdrawn this result';
