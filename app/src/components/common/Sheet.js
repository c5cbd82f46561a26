import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedSheet } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';
import { IconButton } from './IconButton';
import { Across } from './Layout';
import { PrivacyCover } from './PrivacyCover';
import { Text } from './Text';

/** A dialog at the foot of the screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, useTapGuard()]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
          <Across isSpread style={styles.heading}>
            <Text kind="title">{title}</Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Across>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
      {/* A modal is drawn above the app's own cover. */}
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = themedSheet((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    backgroundColor: colors.page,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  heading: { paddingLeft: space.edge, paddingRight: space.small, paddingTop: space.gap },
  content: { padding: space.edge, paddingTop: space.small, gap: space.gap },
}));
