import { Text as NativeText, StyleSheet } from 'react-native';
import { space, useColors } from '../../constants/theme';

const HEADING_LEVELS = { title: 1, section: 2 };

export function Text({ kind = 'body', tone, isCentred, style, ...props }) {
  const colors = useColors();
  const color = colors[tone ?? (['secondary', 'caption'].includes(kind) ? 'muted' : 'text')];
  const heading = HEADING_LEVELS[kind] && { role: 'heading', 'aria-level': HEADING_LEVELS[kind] };

  return (
    <NativeText
      {...heading}
      {...props}
      style={[styles.base, styles[kind], isCentred && styles.centred, { color }, style]}
    />
  );
}

export const SectionTitle = (props) => <Text {...props} kind="section" style={styles.apart} />;

const styles = StyleSheet.create({
  apart: { marginTop: space.small },
  base: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  huge: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  large: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
