import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { rangeOf } from '../../utils/results';
import { Across, Badge, Card, Divider, Down, Notice, Text } from '../common';

const FLAGS = {
  high: { label: 'High', icon: 'arrow-up' },
  low: { label: 'Low', icon: 'arrow-down' },
};

// Past this a value is a sentence, and reads better in ordinary type.
const LONGEST_FIGURE = 24;

export const Flag = ({ item }) => FLAGS[item.flag] && <Badge tone="bad" {...FLAGS[item.flag]} />;

export const Reference = ({ item }) =>
  rangeOf(item) && <Text kind="secondary">Reference: {rangeOf(item)}</Text>;

export const ItemNote = ({ item }) => item.note && <Notice tone="warning" message={item.note} />;

function ValueRow({ item, remark }) {
  return (
    <Down accessible gap="small">
      <Across wraps gap="small" style={styles.row}>
        <Down style={styles.name}>
          <Text kind="strong">{item.analyte}</Text>
          <Reference item={item} />
        </Down>
        <Down gap="tight" style={styles.value}>
          <Text kind={item.value.length > LONGEST_FIGURE ? 'body' : 'figure'} selectable>
            {item.value}
            {item.unit && <Text kind="secondary" style={styles.unit}>{` ${item.unit}`}</Text>}
          </Text>
          <Flag item={item} />
        </Down>
      </Across>
      {remark && <Text kind="secondary">{remark}</Text>}
      <ItemNote item={item} />
    </Down>
  );
}

export function ValueTable({ items, remarkOf }) {
  return (
    items.length > 0 && (
      <Card>
        {items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <ValueRow item={item} remark={remarkOf?.(item)} />
          </Fragment>
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: '55%' },
  value: { alignItems: 'flex-end', maxWidth: '100%' },
  unit: { fontWeight: '400' },
});
