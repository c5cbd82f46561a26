import { REFUSALS } from '../../constants/wording';
import { CallButton, Sheet, Text } from '../common';

export function CallReceptionSheet({ visit: { slot }, onClose }) {
  return (
    <Sheet title={REFUSALS.past_cutoff} onClose={onClose}>
      <Text>
        This visit is less than 24 hours away, so only reception at {slot.facility.name} can move or
        cancel it.
      </Text>
      <CallButton kind="main" facility={slot.facility} />
    </Sheet>
  );
}
