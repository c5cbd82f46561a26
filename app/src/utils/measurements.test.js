import { previousOf, trendsOf, withCurrentHistory } from './measurements';

const exam = (id, ...values) => ({
  id,
  items: values.map((value) => ({
    analyte: 'Nodule',
    value: value.split(' ')[0],
    unit: value.split(' ')[1],
  })),
});
const lastOf = (...history) => ({ ...history.at(-1), previousId: history.at(-2).id, history });

test('only the one measurement of the same name and unit is compared', () => {
  const earlierValue = (result) => previousOf(result, result.items[0])?.value;
  expect(earlierValue(lastOf(exam(1, '5 mm'), exam(2, '6 mm')))).toBe('5');
  expect(earlierValue(lastOf(exam(1, '0.5 cm'), exam(2, '6 mm')))).toBeUndefined();
  expect(earlierValue(lastOf(exam(1, '5 mm'), exam(2, '6 mm', '3 mm')))).toBeUndefined();
});

test('a chart needs three values that are surely numbers', () => {
  const charted = (middle) =>
    trendsOf(lastOf(exam(1, '4 mm'), exam(2, middle), exam(3, '6 mm'))).map(({ points }) =>
      points.map(({ number }) => number),
    );
  expect(charted('5,5 mm')).toEqual([[4, 5.5, 6]]);
  for (const unsure of ['<5 mm', '5x3 mm', '1,250 mm']) expect(charted(unsure)).toEqual([]);
});

test('a saved exam is not compared with one that was corrected or withdrawn since', () => {
  const saved = lastOf(...[1, 2, 3, 4].map((id) => ({ ...exam(id, '5 mm'), version: 1 })));
  const { history, previousId } = withCurrentHistory(saved, [
    { id: 1, version: 1 },
    { id: 2, version: 2 },
  ]);
  expect([history.map(({ id }) => id), previousId]).toEqual([[1, 4], null]);
});
