import { partsOf, resolve } from './document.js';
import { refuse } from './refusal.js';
import { read } from './resources.js';

/** Every `{system, value}` that the file knows a subject by. A name is never one of them. */
export function identifiersOf(from, subject = {}, source) {
  const { base, typeAndId } = partsOf(subject.reference);
  const type = typeAndId?.split('/')[0] ?? subject.type ?? 'Patient';
  if (type !== 'Patient') return [];

  const patient = resolve(from, subject.reference, 'Patient');
  const isOnThisServer = !base || base === (partsOf(from.url).base ?? base);
  const ownId = patient ? patient.name : typeAndId;
  const searched = new URLSearchParams(subject.reference?.match(/^Patient\?(.*)/)?.[1]).get(
    'identifier',
  );
  return [
    subject.identifier,
    searched?.match(/^(?<system>.+)\|(?<value>.+)$/)?.groups,
    ...(patient ? read(patient).identifier : []),
    isOnThisServer && { system: source, value: ownId },
  ]
    .filter((identifier) => identifier?.system && identifier.value)
    .map(({ system, value }) => ({ system, value }));
}

/** Returns a check that refuses the report if one of its parts is about somebody else. */
export function sameSubjectCheck(identifiers, source) {
  const known = new Set(identifiers.map((identifier) => JSON.stringify(identifier)));
  const isSourceId = ({ system }) => system === source;

  return (entry, { subject }) => {
    if (!subject?.reference && !subject?.identifier) return;
    const its = identifiersOf(entry, subject, source);
    // Two Patients may share a number, such as a family's policy, so their ids decide if both have one.
    const telling =
      identifiers.some(isSourceId) && its.some(isSourceId) ? its.filter(isSourceId) : its;
    const isSame = telling.some((identifier) => known.has(JSON.stringify(identifier)));
    if (!isSame) refuse(`${entry.name ?? 'One of its parts'} is about another subject`);
  };
}
