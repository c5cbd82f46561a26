import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { format, shortDate } from '../../utils/dates';
import { previousExamOf, previousOf } from '../../utils/measurements';
import { withUnit } from '../../utils/results';
import { Across, Card, Divider, Down, Text } from '../common';
import { Flag, ItemNote, Reference, ValueTable } from './ValueTable';

const LONGEST_IN_COLUMN = 20;

/** The measurements, beside those of the previous exam where there is one and room for it. */
export function Measurements({ result }) {
  const { items, takenAt, timezone } = result;
  const previousExam = previousExamOf(result);
  const fitsColumns =
    !useHasLargeText() && items.every((item) => withUnit(item).length <= LONGEST_IN_COLUMN);

  const earlierValueOf = (item) => previousOf(result, item) && withUnit(previousOf(result, item));
  const remarkOf = (item) =>
    earlierValueOf(item) &&
    `On ${shortDate(previousExam.takenAt, timezone)}: ${earlierValueOf(item)}`;

  if (!fitsColumns || !items.some(earlierValueOf))
    return <ValueTable items={items} remarkOf={remarkOf} />;
  return (
    <Card>
      <Across gap="small">
        <Text kind="strong" style={styles.name}>
          Measured
        </Text>
        {[previousExam.takenAt, takenAt].map((time, column) => (
          <Text key={column} kind={column ? 'caption' : 'secondary'} style={styles.value}>
            {format(time, timezone, 'D MMM[\n]YYYY')}
          </Text>
        ))}
      </Across>
      {items.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <Across accessible gap="small">
            <Down style={styles.name}>
              <Text>{item.analyte}</Text>
              <Reference item={item} />
              <Flag item={item} />
            </Down>
            <Text kind="secondary" style={styles.value}>
              {earlierValueOf(item) ?? '–'}
            </Text>
            <Text kind="strong" style={styles.value}>
              {withUnit(item)}
            </Text>
          </Across>
          <ItemNote item={item} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 5, alignItems: 'flex-start' },
  value: { flex: 3, textAlign: 'right' },
});
