/** An exam's one measurement with this name and unit. Two of them cannot be told apart, so give none. */
function counterpartIn(exam, { analyte, unit }) {
  const alike = exam?.items.filter((item) => item.analyte === analyte && item.unit === unit);
  return alike?.length === 1 ? alike[0] : undefined;
}

/** A saved result without the exams that were corrected or withdrawn since it was saved. */
export function withCurrentHistory(result, summaries) {
  const versions = new Map([...summaries, result].map(({ id, version }) => [id, version]));
  const ifListed = (id) => (versions.has(id) ? id : null);
  return {
    ...result,
    history: result.history.filter(({ id, version }) => versions.get(id) === version),
    previousId: ifListed(result.previousId),
    nextId: ifListed(result.nextId),
  };
}

export const previousExamOf = ({ history, previousId }) =>
  history.find(({ id }) => id === previousId);

export const previousOf = (result, item) =>
  counterpartIn(result, item) && counterpartIn(previousExamOf(result), item);

// "1,250" is left off a chart: it could be about one, or about a thousand.
function plainNumber(value = '') {
  const isPlain = /^-?\d+([.,]\d+)?$/.test(value) && !/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(value);
  return isPlain ? Number(value.replace(',', '.')) : null;
}

const LEAST_POINTS = 3;

/** The measurements that three or more exams of the series give as a plain number, each with its points. */
export const trendsOf = (result) =>
  result.items
    .map((item) => ({
      ...item,
      points: result.history
        .map((exam) => ({
          id: exam.id,
          takenAt: exam.takenAt,
          value: counterpartIn(exam, item)?.value,
        }))
        .map((point) => ({ ...point, number: plainNumber(point.value) }))
        .filter(({ number }) => number !== null),
    }))
    .filter(
      ({ points }) => points.length >= LEAST_POINTS && points.some(({ id }) => id === result.id),
    );
