import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT, radius, space } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useSlots';
import { differsFromPhone, howSoon, startOf } from '../../utils/dates';
import { paymentBadgeOf } from '../../utils/visitMoney';
import { dotted } from '../../utils/words';
import { Across, Badge, Button, Card, Down, Fact, Icon, Text, Touchable } from '../common';

export function NoVisitAhead() {
  return (
    <Card>
      <Fact
        icon="calendar-clear-outline"
        title="No upcoming visits"
        detail="We will find the earliest slot in your city."
      />
      <Button label="Book a visit" disabled={useIsOffline()} onPress={useStartBooking()} />
    </Card>
  );
}

export function NextVisit({ visit }) {
  const navigation = useNavigation();
  const { slot, callbackPhone } = visit;
  const { facility } = slot;
  const payment = paymentBadgeOf(visit);
  const isAbroad = differsFromPhone(slot.startAt, facility.timezone);

  return (
    <Touchable onPress={() => navigation.navigate('Visit', { id: visit.id })}>
      <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <Across wraps isSpread gap="tight">
          <Text kind="secondary" tone="white">
            {dotted(
              'Next visit',
              howSoon(slot, useNow()).toLowerCase(),
              isAbroad && "clinic's time",
            )}
          </Text>
          {payment && <Badge {...payment} />}
        </Across>
        <Text kind="large" tone="white">
          {startOf(slot)}
        </Text>
        <Text kind="strong" tone="white">
          {dotted(slot.consultationType.specialty, slot.doctor.displayName)}
        </Text>
        <Across gap="tight">
          <Icon name={callbackPhone ? 'call-outline' : 'location-outline'} size={16} tone="white" />
          <Down fills>
            <Text kind="secondary" tone="white">
              {callbackPhone
                ? `We will call ${callbackPhone}`
                : `${facility.name}, ${facility.city.name}`}
            </Text>
          </Down>
          <Icon name="chevron-forward" size={20} tone="white" />
        </Across>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: space.small, borderRadius: radius.card },
});
