import { buffer } from 'node:stream/consumers';
import { calendarDate } from '@arnika/rules/time';
import PDFDocument from 'pdfkit';

// A PDF's built-in fonts have no superscripts.
const printable = (unit) => unit?.replace(/[¹²⁹]+/, (power) => `^${power.normalize('NFKC')}`) ?? '';

export function drawReport({ title, doctorName, conclusion, reportText, items }, date) {
  const pdf = new PDFDocument({ size: 'A4', info: { Title: title } });
  const section = (heading, text) =>
    text &&
    pdf
      .moveDown()
      .font('Helvetica-Bold')
      .text(heading)
      .font('Helvetica')
      .text(text, { lineGap: 3 });

  pdf.fillColor('#0071ce').font('Helvetica-Bold').fontSize(22).text(title);
  pdf
    .fillColor('#5b6472')
    .font('Helvetica')
    .fontSize(12)
    .text('Arnika demo clinic. A fictional report of a fictional patient.');
  pdf.fillColor('#1f2937');
  section('Date', calendarDate(date).format('D MMMM YYYY'));
  section('Conclusion', conclusion);
  section(
    'Values',
    items.map(({ analyte, value, unit }) => `${analyte}: ${value} ${printable(unit)}`).join('\n'),
  );
  section('Findings', reportText);
  section('Examined by', doctorName);
  pdf.end();
  return buffer(pdf);
}
