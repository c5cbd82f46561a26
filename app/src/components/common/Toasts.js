import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CARD_SHADOW, space } from '../../constants/theme';
import { Notice } from './Notice';

const ToastNotice = ({ tone, text1, isVisible }) =>
  isVisible && <Notice isNews tone={tone} title={text1} style={styles.toast} />;

const KINDS = {
  success: (toast) => <ToastNotice tone="good" {...toast} />,
  error: (toast) => <ToastNotice tone="bad" {...toast} />,
};

// Below the title bar, so that Back stays within reach.
const TITLE_BAR_HEIGHT = 68;

export const Toasts = () => (
  <Toast
    config={KINDS}
    topOffset={useSafeAreaInsets().top + TITLE_BAR_HEIGHT}
    visibilityTime={2500}
  />
);

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: space.edge, boxShadow: CARD_SHADOW },
});
