import { MIMEType } from 'node:util';
import { compile } from 'html-to-text';
import { attachmentType } from '../results/shapes.js';
import { resolve } from './document.js';
import { refuse } from './refusal.js';
import { read } from './resources.js';

const MAX_HTML_LENGTH = 500_000;
const TOO_DEEP = '\0';

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100, ellipsis: TOO_DEEP },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    // Run together, 10 and a raised 9 would read as 109.
    { selector: 'sup', format: 'inlineSurround', options: { prefix: '^' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: '   ' },
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      format: 'paragraph',
      options: { leadingLineBreaks: 2 },
    })),
  ],
});

export function htmlAsText(html) {
  if (html.length > MAX_HTML_LENGTH) refuse(`its text has more than ${MAX_HTML_LENGTH} characters`);
  const text = convertHtml(html);
  if (text.includes(TOO_DEEP)) refuse('its text is nested too deeply');
  return text
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}

const essenceOf = ({ contentType = '' }) => contentType.split(';')[0].trim().toLowerCase();

function decoded({ contentType, data }) {
  try {
    const charset = new MIMEType(contentType).params.get('charset') ?? 'utf-8';
    return new TextDecoder(charset, { fatal: true }).decode(Buffer.from(data, 'base64'));
  } catch {
    return refuse('its text is not in the character set that it states');
  }
}

const TEXT_READERS = new Map([
  ['text/plain', decoded],
  ['text/html', (file) => htmlAsText(decoded(file))],
  ['application/xhtml+xml', (file) => htmlAsText(decoded(file))],
]);

function withData(from, attachment) {
  const binary = !attachment.data && resolve(from, attachment.url, 'Binary');
  if (!binary) return attachment;
  const { data, contentType = attachment.contentType } = read(binary);
  return { ...attachment, data, contentType };
}

function pictureOf(from, { link, comment }, requireSameSubject) {
  const entry = resolve(from, link.reference, 'Media');
  if (!entry) return [{ url: link.reference }];
  const media = read(entry);
  requireSameSubject(entry, media);
  return media.status === 'entered-in-error'
    ? []
    : [{ ...withData(entry, media.content), title: media.content.title ?? comment }];
}

/** A report's PDFs and pictures as `attachments`, and the `text` of its first written form. */
export function filesOf(entry, report, { requireSameSubject, warn }) {
  const attachments = [];
  const texts = [];
  const files = [
    ...report.presentedForm.map((form) => withData(entry, form)),
    ...report.media.flatMap((media) => pictureOf(entry, media, requireSameSubject)),
  ];

  for (const file of files) {
    const contentType = essenceOf(file);
    if (!file.data) warn(`${file.url ?? 'an attachment'} is not in the file, and is left out`);
    else if (TEXT_READERS.has(contentType))
      texts.push({ contentType, text: TEXT_READERS.get(contentType)(file) });
    else if (!attachmentType.options.includes(contentType))
      warn(`an attachment of type "${contentType}" is left out`);
    else
      attachments.push({
        contentType,
        data: file.data,
        title:
          file.title?.slice(0, 200).toWellFormed() ||
          (contentType === 'application/pdf' ? 'Report' : 'Image'),
      });
  }

  // Forms of another type say the same thing again.
  const written = texts.filter(({ contentType }) => contentType === texts[0].contentType);
  return { attachments, text: written.map(({ text }) => text).join('\n\n') };
}
