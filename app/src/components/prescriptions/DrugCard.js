import { isVoid, nameOfDrug } from '../../utils/prescriptions';
import { Across, Badge, Card, Down, Text } from '../common';

const ITEM_BADGES = {
  to_collect: { label: 'To collect', tone: 'good' },
  partially_dispensed: { label: 'Partly collected' },
  dispensed: { label: 'Collected', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

const NOT_COLLECTED = { label: 'Not collected', tone: 'muted' };

export function DrugCard({ item, prescription }) {
  const badge =
    item.status === 'to_collect' && isVoid(prescription) ? NOT_COLLECTED : ITEM_BADGES[item.status];
  return (
    <Card>
      <Down gap="tight">
        <Across wraps isSpread gap="tight">
          <Text kind="strong" selectable>
            {nameOfDrug(item)}
          </Text>
          <Badge {...badge} />
        </Across>
        {item.dosage && <Text selectable>{item.dosage}</Text>}
        {item.quantity && <Text kind="secondary">{item.quantity}</Text>}
      </Down>
    </Card>
  );
}
