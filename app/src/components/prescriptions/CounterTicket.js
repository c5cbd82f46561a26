import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { space } from '../../constants/theme';
import { longDate } from '../../utils/dates';
import { drugNamesOf } from '../../utils/prescriptions';
import { Card, Divider, Down, Stepper, SWIPE_DISTANCE, Text } from '../common';
import { CodeToCopy } from './CodeToCopy';
import { PrescriptionQr } from './PrescriptionQr';

/** What the pharmacist needs. A swipe or an arrow leads to the others in `toCollect`. */
export function CounterTicket({ prescription, toCollect, onShow }) {
  const { id, qrPayload, accessCode, validUntil } = prescription;
  const index = toCollect.findIndex((other) => other.id === id);
  const canStep = index >= 0 && toCollect.length > 1;

  const step = (by) => toCollect[index + by] && onShow(toCollect[index + by].id);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(canStep)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(
      ({ translationX }) =>
        Math.abs(translationX) > SWIPE_DISTANCE && step(-Math.sign(translationX)),
    );

  return (
    <Card style={styles.ticket}>
      {qrPayload && (
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false}>
            <PrescriptionQr payload={qrPayload} />
          </View>
        </GestureDetector>
      )}
      {qrPayload && <Divider isDashed />}
      <Down style={styles.stub}>
        {accessCode && <CodeToCopy key={id} isLarge label="Access code" code={accessCode} />}
        <Text kind="strong" isCentred>
          {drugNamesOf(prescription)}
        </Text>
        <Text kind="secondary" isCentred>
          Valid until {longDate(validUntil)}
        </Text>
        {canStep && (
          <Stepper noun="prescription" index={index} count={toCollect.length} onStep={step} />
        )}
      </Down>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { padding: 0, borderWidth: 0, gap: 0 },
  stub: { alignItems: 'center', padding: space.gap },
});
