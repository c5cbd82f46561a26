import { create as encode } from 'qrcode';
import { memo, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixed, radius } from '../../constants/theme';
import { useWidth } from '../../hooks/useWidth';

const MARGIN_MODULES = 4;
// A long payload scans better with less error correction, which makes its modules larger.
const LONG_PAYLOAD = 300;

export const PrescriptionQr = memo(function PrescriptionQr({ payload }) {
  const [width, onLayout] = useWidth();
  const level = payload.length > LONG_PAYLOAD ? 'L' : 'M';
  // Naming a mask skips the slow search for the best one, which the count does not depend on.
  const modules = useMemo(
    () => encode(payload, { errorCorrectionLevel: level, maskPattern: 0 }).modules.size,
    [payload, level],
  );

  // Modules of whole pixels, starting on a whole pixel, have sharp edges.
  const toWholePixels = (points) => Math.floor(points * PixelRatio.get()) / PixelRatio.get();
  const size = modules * toWholePixels(width / (modules + 2 * MARGIN_MODULES));

  return (
    <View
      accessible
      role="img"
      aria-label="Prescription QR code"
      accessibilityIgnoresInvertColors
      onLayout={onLayout}
      style={styles.paper}
    >
      <View style={{ margin: toWholePixels((width - size) / 2) }}>
        {size > 0 && (
          <QRCode
            value={payload}
            ecl={level}
            size={size}
            color={fixed.black}
            backgroundColor={fixed.white}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    backgroundColor: fixed.white,
    borderRadius: radius.control,
  },
});
