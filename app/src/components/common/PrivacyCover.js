import { StyleSheet, View } from 'react-native';
import { fixed } from '../../constants/theme';
import { useIsInFront } from '../../hooks/useAppState';
import { FlowerMark } from './FlowerMark';

export function BrandCover() {
  return (
    <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <FlowerMark />
    </View>
  );
}

/** Hides the screen from the picture that the app switcher keeps. */
export const PrivacyCover = () => !useIsInFront() && <BrandCover />;

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixed.brand },
});
