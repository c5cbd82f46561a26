import { format } from '../../utils/dates';
import { counted, dotted } from '../../utils/words';
import { Badges, NewDot, RowCard } from '../common';

const ICONS = { lab: 'flask-outline', ultrasound: 'pulse-outline' };

export function ResultRow({ result, isNew, onPress }) {
  const { kind, title, takenAt, timezone, imageCount, pdfPath, correctedAt } = result;
  const files = [imageCount > 0 && counted(imageCount, 'image'), pdfPath && 'PDF']
    .filter(Boolean)
    .join(', ');

  return (
    <RowCard
      icon={ICONS[kind]}
      title={title}
      detail={dotted(format(takenAt, timezone, 'D MMM'), files)}
      trail={isNew && <NewDot />}
      onPress={onPress}
    >
      {correctedAt && <Badges of={[{ label: 'Corrected', tone: 'warning' }]} />}
    </RowCard>
  );
}
