import { MODES } from '../../constants/wording';
import { useNow } from '../../hooks/useNow';
import { howSoon, startOf } from '../../utils/dates';
import { dotted, lengthOf, priceOf } from '../../utils/words';
import { Across, Badge, Card, Divider, Down, Fact, Text } from '../common';
import { DoctorAndPlace } from './SlotFacts';

export function Proposal({ slot }) {
  const { specialty, mode } = slot.consultationType;
  return (
    <Card isOutlined>
      <Across wraps isSpread gap="tight">
        <Text kind="secondary">{dotted(specialty, MODES[mode].toLowerCase())}</Text>
        <Badge tone="good" label={howSoon(slot, useNow())} />
      </Across>
      <Down accessible>
        <Text kind="title" aria-level={2}>
          {startOf(slot, 'dddd D MMMM')}
        </Text>
        <Text kind="huge" tone="bright">
          {startOf(slot, 'HH:mm')}
        </Text>
      </Down>
      <Divider />
      <DoctorAndPlace slot={slot} />
      <Fact icon="card-outline" title={priceOf(slot)} detail={lengthOf(slot)} />
    </Card>
  );
}
