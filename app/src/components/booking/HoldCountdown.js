import { HOLD_TIME } from '@arnika/rules/booking';
import { inZone, SECOND } from '@arnika/rules/time';
import { Notice } from '../common';

export function HoldCountdown({ timeLeft }) {
  if (timeLeft <= 0) {
    return (
      <Notice
        isNews
        tone="warning"
        icon="timer-outline"
        message="Your hold has ended. The slot may still be free."
      />
    );
  }
  const shown = Math.min(Math.ceil(timeLeft / SECOND) * SECOND, HOLD_TIME);
  return (
    <Notice
      icon="timer-outline"
      message={`Held for you for ${inZone(shown, 'UTC').format('m:ss')}`}
    />
  );
}
