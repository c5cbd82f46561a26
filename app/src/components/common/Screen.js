import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedSheet } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';
import { OfflineBanner } from './Offline';
import { TitleBar } from './TitleBar';

/** Every screen's frame: a title bar or `header`, the offline banner, and room for the keyboard. */
export function Screen({ header, children, ...titleBar }) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { marginLeft: left, marginRight: right, marginBottom: titleBar.isTab ? 0 : bottom },
      ]}
    >
      {header ?? <TitleBar {...titleBar} />}
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The main actions, within a thumb's reach. With large text they scroll, and leave the page its half. */
export function Foot({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.foot}
      contentContainerStyle={[styles.actions, useTapGuard()]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedSheet((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  foot: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  actions: { paddingHorizontal: space.edge, paddingVertical: space.gap, gap: space.small },
}));
