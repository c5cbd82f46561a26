import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useSession';
import { toastFailure } from '../../utils/toast';
import { Across, Icon, Text, Touchable } from '../common';

export function CodeToCopy({ label, code, isLarge }) {
  const copy = useAction({ mutationFn: useDevice().clipboard.copy, onError: toastFailure });
  // Said in place: a toast would cover the QR.
  const heading = copy.isSuccess ? `${label} copied` : label;
  useAnnouncement(copy.isSuccess && heading);

  return (
    <Touchable
      aria-label={`${label} ${[...code].join(' ')}, copy`}
      onPress={() => copy.run(code)}
      style={isLarge && styles.centred}
    >
      <Across gap="tight">
        <Text kind="secondary">{heading}</Text>
        <Icon name={copy.isSuccess ? 'checkmark' : 'copy-outline'} size={16} />
      </Across>
      {isLarge ? (
        <Text kind="huge" style={styles.spaced}>
          {code}
        </Text>
      ) : (
        <Text>{code.replace(/\w{4}(?=\w)/g, '$& ')}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  spaced: { letterSpacing: 8, paddingLeft: 8 },
});
