import { MODES } from '../../constants/wording';
import { useNow } from '../../hooks/useNow';
import { iconOfType } from '../../utils/consultationTypes';
import { nearStartOf } from '../../utils/dates';
import { dotted, priceOf } from '../../utils/words';
import { RowCard, Text } from '../common';

export function TypeRow({ type, earliest, ...row }) {
  const now = useNow();
  return (
    <RowCard
      icon={iconOfType(type)}
      title={type.specialty}
      detail={dotted(MODES[type.mode], priceOf(earliest ?? type))}
      {...row}
    >
      {earliest ? (
        <Text kind="caption" tone="good">
          Earliest: {nearStartOf(earliest, now)}
        </Text>
      ) : (
        <Text kind="secondary">Nothing in the next 90 days</Text>
      )}
    </RowCard>
  );
}
