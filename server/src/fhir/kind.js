import { codesOf } from './resources.js';

// Categories from HL7 table 0074, DICOM, LOINC and SNOMED CT, then the words that say the same.
const KINDS = {
  lab: {
    codes:
      'LAB BG BLB CG CH CP GE HM IMM MB MCB MYC OSL PAT SP SR TX URN VR LP7839-6 LP29693-6 26436-6 108252007 252275004',
    words: /laborator|patholog|ha?ematolog|chemistry|microbiolog/i,
  },
  ultrasound: {
    codes: 'CUS OUS RUS VUS US 16310003 45036003 40701008 18760-9 25061-3 24558-9 25010-0 11525-3',
    words:
      /ultraso|ultraschall|sonogra|[eé]ch?ogra|echo[ck]ardio|doppler|duplex (scan|study)|(carotid|venous|arterial) duplex/i,
    initials: /\bUSG?\b/,
  },
  otherExam: {
    codes: 'RAD IMG CT CTH MR NMR NMS RX XRC EC EN PF LP29684-5 LP29708-2 394914008',
    words:
      /imaging|radiolog|radiogra|x-ray|tomogra|magnetic resonance|mammogra|scintigra|angiogra/i,
    initials: /\b(CT|MRI?|XR|DXA|PET)\b(?!\/NG|-pro)/,
  },
  paperwork: { codes: 'survey', words: /\b(note|letter|discharge summary|questionnaire)\b/i },
};

function says({ codes, words, initials }, codeables) {
  const texts = codeables
    .flatMap(({ text, coding }) => [
      text,
      ...coding.flatMap(({ display, code }) => [display, code]),
    ])
    .join('\n');
  return (
    codesOf(codeables).some((code) => codes.split(' ').includes(code)) ||
    words.test(texts) ||
    Boolean(initials?.test(texts))
  );
}

/** 'lab', 'ultrasound', or null for a report that is passed over. */
export function kindOf({ category, code, result }) {
  if (says(KINDS.ultrasound, category)) return 'ultrasound';
  // A laboratory's report stays one whatever its name, such as that of an ultrasound-guided biopsy.
  const isLab = says(KINDS.lab, category);
  if (!isLab && says(KINDS.ultrasound, [code])) return 'ultrasound';
  if (says(KINDS.paperwork, [code, ...category])) return null;
  return isLab || (result.length > 0 && !says(KINDS.otherExam, [code, ...category])) ? 'lab' : null;
}

/** Some systems file questionnaires under the laboratory, and only their rows say otherwise. */
export const isQuestionnaire = (observations) =>
  observations.length > 0 &&
  observations.every(({ category }) => codesOf(category).includes('survey'));
