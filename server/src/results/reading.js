import { FACILITY_JSON } from '../catalogue/facilityJson.js';
import { statement } from '../database/statement.js';
import { pickerOf } from '../http/answers.js';
import { pageOf } from '../http/paging.js';
import { orNotFound } from '../http/problem.js';
import { resultShape, resultSummaryShape } from './shapes.js';

const EXAMS_EACH_SIDE = 20;

const SUMMARY_COLUMNS = `
  result.id, patient_id AS "patientId", kind, title, taken_at AS "takenAt", sorts_at AS "sortsAt",
  result.timezone, published_at AS "publishedAt", corrected_at AS "correctedAt", version,
  is_read AS "isRead", doctor_name AS "doctorName", series, follow_up_type_id AS "followUpTypeId",
  report_text AS "reportText", attachments,
  (SELECT ${FACILITY_JSON} FROM facilities facility JOIN cities city ON city.id = facility.city_id
    WHERE facility.id = result.facility_id) AS facility`;

const PAGE = statement(`
  SELECT ${SUMMARY_COLUMNS} FROM results result
  WHERE patient_id = $patientId AND published AND kind = coalesce($kind, kind)
    AND (sorts_at, id) < (coalesce($time::timestamptz, 'infinity'), coalesce($id, $patientId))
  ORDER BY sorts_at DESC, id DESC LIMIT $limit`);

const neighbours = (comparison, direction, limit) => `(
  SELECT id, version, taken_at, sorts_at, items FROM results exam
  WHERE exam.patient_id = result.patient_id AND exam.series = result.series
    AND exam.kind = result.kind AND exam.published
    AND (exam.sorts_at, exam.id) ${comparison} (result.sorts_at, result.id)
  ORDER BY sorts_at ${direction}, id ${direction} LIMIT ${limit})`;

const ONE = statement(`
  SELECT ${SUMMARY_COLUMNS}, conclusion, items, (
    SELECT coalesce(json_agg(
      json_build_object('id', id, 'version', version, 'takenAt', taken_at, 'items', items)
      ORDER BY sorts_at, id), '[]')
    FROM (${neighbours('<=', 'DESC', EXAMS_EACH_SIDE + 1)}
      UNION ALL ${neighbours('>', 'ASC', EXAMS_EACH_SIDE)}) exams) AS history
  FROM results result WHERE id = $id AND patient_id = $patientId AND published`);

const pickSummary = pickerOf(resultSummaryShape);
const pickResult = pickerOf(resultShape);

function withFileSummary(row) {
  const pdfs = row.attachments.filter(({ contentType }) => contentType === 'application/pdf');
  return Object.assign(row, {
    pdfPath: pdfs[0]?.path,
    imageCount: row.attachments.length - pdfs.length,
  });
}

export async function listResults(database, patientId, { kind, cursor, limit }) {
  const [time, id] = cursor ?? [];
  const rows = await database.run(PAGE, { patientId, kind, time, id, limit: limit + 1 });
  return pageOf(rows, limit, {
    by: 'sortsAt',
    present: (row) => pickSummary(withFileSummary(row)),
  });
}

export async function findResult(database, patientId, id) {
  const [row] = await database.run(ONE, { id, patientId });
  const { history } = orNotFound(row);
  const place = history.findIndex((exam) => exam.id === id);
  return pickResult({
    ...withFileSummary(row),
    previousId: history[place - 1]?.id,
    nextId: history[place + 1]?.id,
  });
}
