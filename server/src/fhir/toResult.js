import { resolve } from './document.js';
import { filesOf, htmlAsText } from './files.js';
import { isQuestionnaire } from './kind.js';
import { itemsOf, observationsOf } from './observations.js';
import { refuse } from './refusal.js';
import { effectiveTimeOf, read, wordsOf } from './resources.js';

function takenAtOf(report, observations) {
  const time = [...[report, ...observations].map(effectiveTimeOf), report.issued].find((value) =>
    /^\d{4}-\d\d-\d\d/.test(value),
  );
  if (!time) refuse('it has no full date');
  // A time with no offset is no instant, but its day is certain.
  return /T[\d:.]+$/.test(time) ? time.slice(0, 10) : time;
}

function doctorOf(entry, { resultsInterpreter, performer }) {
  const nameOf = ({ reference, display }) => {
    const practitioner = resolve(entry, reference, 'Practitioner');
    const [name] = practitioner ? read(practitioner).name : [];
    if (name)
      return name.text ?? [...name.prefix, ...name.given, name.family].filter(Boolean).join(' ');
    return /Practitioner/.test(reference) ? display : undefined;
  };
  return [
    ...resultsInterpreter.map((who) => nameOf(who) ?? who.display),
    ...performer.map(nameOf),
  ].find(Boolean);
}

function seriesOf({ coding, text }) {
  const [first] = coding
    .filter(({ code }) => code)
    .map(({ system = '', code }) => `${system}|${code}`)
    .sort();
  return first ?? text;
}

// A narrative that a program made only restates the rows, or lists the resource's fields.
function narrativeOf({ text: { status, div } = {} }, hasTable) {
  if (!div || status === 'empty' || (status !== 'additional' && hasTable)) return undefined;
  const narrative = htmlAsText(div);
  return /^Generated Narrative/i.test(narrative) ? undefined : narrative;
}

/**
 * A DiagnosticReport as the content that `PUT /clinic/results` takes, or null for a questionnaire.
 * It touches no storage. `checks` is `{requireSameSubject, warn}`.
 */
export function toResult(entry, report, kind, checks) {
  const observations = observationsOf(entry, report.result, checks.requireSameSubject);
  if (isQuestionnaire(observations)) return null;

  const title = wordsOf(report.code);
  const items = observations.flatMap((observation) => itemsOf(observation, title, checks.warn));
  for (const { analyte, refLow, refHigh } of items) {
    if (refLow > refHigh)
      checks.warn(`the range of "${analyte}" is upside down: ${refLow} to ${refHigh}`);
  }

  const { attachments, text } = filesOf(entry, report, checks);
  const conclusion = report.conclusion ?? report.conclusionCode.map(wordsOf).join('\n');
  const reportText = text || narrativeOf(report, kind === 'lab' && items.length > 0);
  if (!conclusion && !reportText && items.length + attachments.length === 0)
    refuse('it holds nothing to show');

  return {
    kind,
    title,
    takenAt: takenAtOf(report, observations),
    doctorName: doctorOf(entry, report),
    series: kind === 'ultrasound' ? seriesOf(report.code) : undefined,
    conclusion,
    reportText,
    items,
    attachments,
  };
}
