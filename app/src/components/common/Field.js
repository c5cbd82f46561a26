import { useState } from 'react';
import { TextInput } from 'react-native';
import { radius, space, themedSheet, useColors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { Across, Down } from './Layout';
import { Text } from './Text';

export function Field({ label, hidesLabel, icon, error, accessory, style, onBlur, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  useAnnouncement(error);

  return (
    <Down gap="tight" style={style}>
      {!hidesLabel && (
        <Text kind="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <Across gap="small" style={[styles.box, hasFocus && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => setHasFocus(true)}
          onBlur={() => {
            setHasFocus(false);
            onBlur?.();
          }}
          style={styles.input}
        />
        {accessory}
      </Across>
      {error ? (
        <Text kind="secondary" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
    </Down>
  );
}

const useStyles = themedSheet((colors) => ({
  box: {
    paddingLeft: space.gap,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.bright, boxShadow: `0 0 0 1px ${colors.bright}` },
  wrong: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
