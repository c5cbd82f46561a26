import { MAX_DEPTH, resolve } from './document.js';
import { itemOf, valueOf } from './item.js';
import { refuse } from './refusal.js';
import { read, wordsOf } from './resources.js';

const MAX_ROWS = 1000;
const FINAL_STATUSES = ['final', 'amended', 'corrected'];

/** A report's Observations in reading order, with nested panels opened. */
export function observationsOf(reportEntry, references, requireSameSubject) {
  const found = new Map();

  function open(from, { reference }, panelsAround) {
    const entry =
      resolve(from, reference, 'Observation') ??
      refuse(`its row ${reference ?? 'with no reference'} is not in the file`);
    if (panelsAround.includes(entry.resource)) refuse(`${reference} is a member of itself`);
    if (panelsAround.length > MAX_DEPTH)
      refuse(`its panels are nested more than ${MAX_DEPTH} deep`);
    if (found.has(entry.resource)) return;
    if (found.size === MAX_ROWS) refuse(`it has more than ${MAX_ROWS} rows`);

    const observation = read(entry);
    requireSameSubject(entry, observation);
    found.set(entry.resource, observation);
    for (const member of observation.hasMember)
      open(entry, member, [...panelsAround, entry.resource]);
  }

  for (const reference of references) open(reportEntry, reference, []);
  return [...found.values()];
}

/** The items that an Observation adds to a report of this `title`. */
export function itemsOf(observation, title, warn) {
  const { status, code, component, hasMember, interpretation, dataAbsentReason, note } =
    observation;
  const name = wordsOf(code);
  const hasOwnRow = valueOf(observation) || dataAbsentReason || interpretation.length > 0;
  const comment = note.length > 0 ? [{ ...itemOf(observation, name), value: 'See the note' }] : [];

  const isHeading =
    !hasOwnRow &&
    component.length === 0 &&
    (hasMember.length > 0 ||
      status === 'unknown' ||
      (name === title && FINAL_STATUSES.includes(status)));
  if (isHeading) return comment;
  if (status === 'cancelled')
    return [{ analyte: name, value: 'Cancelled', note: wordsOf(dataAbsentReason) }];
  if (status === 'entered-in-error') {
    warn(`its row "${name}" was entered in error, and is left out`);
    return [];
  }
  if (!FINAL_STATUSES.includes(status))
    refuse(`its row "${name}" is ${status ?? 'without a status'}, not final`);

  const components = component.map((part) => itemOf(part, `${name}: ${wordsOf(part.code)}`));
  const standsAlone = components.length === 0 && comment.length === 0;
  return [...(hasOwnRow || standsAlone ? [itemOf(observation, name)] : comment), ...components];
}
