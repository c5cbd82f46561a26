import { format, hasTime, shortDate, timeOf } from './dates';

const isPdf = ({ contentType }) => contentType === 'application/pdf';

export const pdfsOf = ({ attachments }) => attachments.filter(isPdf);

export const imagesOf = ({ attachments }) => attachments.filter((attachment) => !isPdf(attachment));

export const whenTaken = ({ takenAt, timezone }) =>
  shortDate(takenAt, timezone) + (hasTime(takenAt) ? `, ${timeOf(takenAt, timezone)}` : '');

// Letters, digits and a little punctuation: what every file system and mail program accepts.
const asFileName = (words) =>
  [...words.replace(/\.pdf$/i, '').replace(/[^\p{L}\p{N}(),-]+/gu, ' ')]
    .slice(0, 50)
    .join('')
    .trim();

export function pdfNameOf(result, pdf) {
  const parts = [result.title, format(result.takenAt, result.timezone, 'YYYY-MM-DD')];
  if (pdfsOf(result).length > 1) parts.push(pdf.title);
  return `${parts.map(asFileName).join(' ').trim()}.pdf`;
}

export const withUnit = ({ value, unit }) => (unit ? `${value} ${unit}` : value);

export function rangeOf({ refText, refLow, refHigh }) {
  if (refText) return refText;
  if (refLow === null) return refHigh === null ? null : `up to ${refHigh}`;
  return refHigh === null ? `from ${refLow}` : `${refLow} – ${refHigh}`;
}
