import { Fragment } from 'react';
import { space, themedSheet } from '../../constants/theme';
import { rangeOf } from '../../utils/results';
import { Across, Badge, Card, Divider, Down, Text } from '../common';

const FLAGS = {
  high: { label: 'High', icon: 'arrow-up' },
  low: { label: 'Low', icon: 'arrow-down' },
};

// Past this a value is a sentence, and reads better in ordinary type.
const LONGEST_FIGURE = 24;

export const Flag = ({ item }) => FLAGS[item.flag] && <Badge tone="bad" {...FLAGS[item.flag]} />;

export const Reference = ({ item }) =>
  rangeOf(item) && <Text kind="secondary">Reference: {rangeOf(item)}</Text>;

// Every note stands out alike: telling "Critical" from "Susceptible" would be interpreting.
export function ItemNote({ item: { note } }) {
  const styles = useStyles();
  return (
    note && (
      <Text kind="strong" selectable style={styles.note}>
        {note}
      </Text>
    )
  );
}

function ValueRow({ item, remark }) {
  const styles = useStyles();
  const isSentence = item.value.length > LONGEST_FIGURE;

  return (
    <Down accessible gap="small">
      <Across wraps gap="small" style={styles.row}>
        <Down style={styles.name}>
          <Text kind="strong">{item.analyte}</Text>
          <Reference item={item} />
        </Down>
        <Down gap="tight" style={isSentence ? styles.sentence : styles.value}>
          <Text kind={isSentence ? 'body' : 'figure'} selectable>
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

const useStyles = themedSheet((colors) => ({
  row: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: '55%' },
  value: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  sentence: { alignItems: 'flex-start', width: '100%' },
  unit: { fontWeight: '400' },
  note: {
    padding: space.small,
    borderLeftWidth: 3,
    borderLeftColor: colors.bright,
    backgroundColor: colors.accentTint,
  },
}));
