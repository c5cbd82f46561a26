import { isDeepStrictEqual } from 'node:util';
import { Problem, refuseFields } from '../http/problem.js';
import { refuse } from './refusal.js';

export const MAX_DEPTH = 8;
const MAX_REPORTS = 10_000;

// A decimal's digits are its precision, and JSON.parse reads 5.0 as 5, so each is quoted first.
// This cannot match inside a string, where quotes are escaped.
const DECIMAL_VALUE = /([{,]\s*"value"\s*:\s*)(-?\d+(?:\.\d+)?(?:[eE][+-]?\d+)?)/g;

const RESTFUL = /^([^?]*\/)?([A-Z][A-Za-z]+\/[^/?]+)$/;

const notFhir = (reason) => refuseFields([['body', reason]]);
const listIn = (value) => (Array.isArray(value) ? value : []);
const isResource = (value) => typeof value?.resourceType === 'string';

/** Splits a reference or full URL into its server's `base`, if it has one, and its `typeAndId`. */
export function partsOf(url) {
  const [, base, typeAndId] = url?.split('/_history/')[0].match(RESTFUL) ?? [];
  return { base, typeAndId };
}

function file(index, key, entry) {
  const filed = index.get(key);
  if (!filed) index.set(key, { entry });
  else filed.isAmbiguous ||= !isDeepStrictEqual(filed.entry.resource, entry.resource);
}

// An entry is a resource with the `indexes` of the bundles around it, innermost first.
function collect({ resource, fullUrl }, indexes, reports) {
  if (resource.resourceType === 'Bundle') {
    if (indexes.length > MAX_DEPTH) notFhir(`Bundles may be nested ${MAX_DEPTH} deep`);
    if (!Array.isArray(resource.entry ?? [])) notFhir("A Bundle's entry must be a list");
    const inside = [new Map(), ...indexes];
    for (const item of listIn(resource.entry))
      if (isResource(item?.resource)) collect(item, inside, reports);
    return;
  }

  const [url, id] = [fullUrl, resource.id].map((value) =>
    typeof value === 'string' ? value : undefined,
  );
  const contained = new Map(
    listIn(resource.contained)
      .filter(isResource)
      .map((inner) => [inner.id, inner]),
  );
  const entry = { resource, url, name: id && `${resource.resourceType}/${id}`, contained, indexes };
  for (const index of indexes)
    for (const key of [url, entry.name]) if (key) file(index, key, entry);
  if (resource.resourceType === 'DiagnosticReport') reports.push(entry);
}

/** The entry of each DiagnosticReport in a FHIR file. */
export function reportsIn(json) {
  const reports = [];
  try {
    const resource = JSON.parse(json.replace(DECIMAL_VALUE, '$1"$2"'));
    if (!isResource(resource)) notFhir('Must be a FHIR resource, with a resourceType');
    collect({ resource }, [new Map()], reports);
  } catch (error) {
    if (error instanceof SyntaxError) notFhir('Must be FHIR in JSON');
    if (error instanceof RangeError) notFhir('Is nested too deeply');
    throw error;
  }
  if (reports.length > MAX_REPORTS)
    throw new Problem('too_large', { detail: `A file may have ${MAX_REPORTS} reports` });
  return reports;
}

function lookUp(from, reference) {
  if (reference.startsWith('#')) {
    const resource = from.contained.get(reference.slice(1));
    return resource && { ...from, resource, name: undefined };
  }

  const { base, typeAndId } = partsOf(reference);
  const absolute = typeAndId && `${base ?? partsOf(from.url).base ?? ''}${typeAndId}`;
  for (const index of from.indexes) {
    const { entry, isAmbiguous } = index.get(absolute ?? reference) ?? index.get(typeAndId) ?? {};
    if (isAmbiguous) refuse(`${reference} could be either of two different resources in the file`);
    // The same id on another server is another resource.
    if (entry && (!base || base === (partsOf(entry.url).base ?? base))) return entry;
  }
  return undefined;
}

/** The entry that a reference points to, if the file has it and it is of this type. Nothing is fetched. */
export function resolve(from, reference, resourceType) {
  const entry = reference && lookUp(from, reference);
  return entry?.resource?.resourceType === resourceType ? entry : undefined;
}
