import { isTelephone } from '@arnika/rules/booking';

// Clinics name their own specialties, so an icon is found by the name's stem.
const ICONS = [
  [/[ck]ardio/i, 'heart-outline'],
  [/derma/i, 'hand-left-outline'],
  [/orth?op|physio/i, 'body-outline'],
  [/ophthal|okuli/i, 'eye-outline'],
  [/laryng/i, 'ear-outline'],
  [/g[yi]na?e/i, 'female-outline'],
  [/pa?ediat/i, 'happy-outline'],
  [/psych/i, 'chatbubbles-outline'],
  [/ultras|usg/i, 'pulse-outline'],
  [/neuro/i, 'flash-outline'],
  [/endo[ck]r/i, 'flask-outline'],
  [/all?erg/i, 'flower-outline'],
];

export function iconOfType(type) {
  if (isTelephone(type)) return 'call-outline';
  return ICONS.find(([stem]) => stem.test(type.specialty))?.[1] ?? 'medkit-outline';
}

export const nameOfType = (type) =>
  isTelephone(type) ? `${type.specialty} · telephone` : type.specialty;
