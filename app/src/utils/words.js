import { formatMoney } from '@arnika/rules/money';
import { MINUTE } from '@arnika/rules/time';
import removeAccents from 'remove-accents';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const priceOf = ({ priceMinor, currency }) =>
  priceMinor === 0 ? 'No charge' : formatMoney(priceMinor, currency);

export const lengthOf = ({ startAt, endAt }) =>
  counted(Math.round((new Date(endAt) - new Date(startAt)) / MINUTE), 'minute');

export const addressOf = ({ address, city }) => `${address}, ${city.name}`;

export const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(-2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

const plain = (text) => removeAccents(text.normalize()).toLowerCase();

/** Whether a text holds every word that was typed, whatever their case, accents and order. */
export function matchesSearch(text, typed) {
  if (!typed) return true;
  const searched = plain(text);
  return plain(typed)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}
