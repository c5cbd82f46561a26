import { themedSheet } from '../../constants/theme';
import { Card, Down, Text } from '../common';

/** The doctor's own words, with their paragraphs. */
export function Passage({ label, text, isKey }) {
  const styles = useStyles();
  return (
    text && (
      <Card style={isKey && styles.key}>
        <Down gap="tight">
          <Text kind="caption" role="heading" aria-level={3}>
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </Down>
      </Card>
    )
  );
}

const useStyles = themedSheet((colors) => ({
  key: { borderLeftWidth: 4, borderLeftColor: colors.bright },
}));
