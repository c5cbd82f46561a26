import { Icon } from './Icon';
import { RowCard } from './RowCard';

/** A radio button as a card. */
export function Choice({ isChosen, ...row }) {
  const dot = (
    <Icon
      name={isChosen ? 'radio-button-on' : 'radio-button-off'}
      tone={isChosen ? 'bright' : 'muted'}
    />
  );
  return (
    <RowCard
      {...row}
      role="radio"
      aria-checked={isChosen}
      isOutlined={isChosen}
      lead={dot}
      hasArrow={false}
    />
  );
}
