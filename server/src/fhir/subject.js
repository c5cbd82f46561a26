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
  return [
    subject.identifier,
    ...(patient ? read(patient).identifier : []),
    isOnThisServer && { system: source, value: ownId },
  ]
    .filter((identifier) => identifier?.system && identifier.value)
    .map(({ system, value }) => ({ system, value }));
}

/** Returns a check that refuses the report if one of its parts is about somebody else. */
export function sameSubjectCheck(identifiers, source) {
  const known = new Set(identifiers.map((identifier) => JSON.stringify(identifier)));
  return (entry, { subject }) => {
    if (!subject?.reference && !subject?.identifier) return;
    const isSame = identifiersOf(entry, subject, source).some((identifier) =>
      known.has(JSON.stringify(identifier)),
    );
    if (!isSame) refuse(`${entry.name ?? 'One of its parts'} is about another subject`);
  };
}
