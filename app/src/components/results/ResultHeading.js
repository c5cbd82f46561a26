import { longDate } from '../../utils/dates';
import { whenTaken } from '../../utils/results';
import { dotted } from '../../utils/words';
import { Down, Notice, Text } from '../common';

export function ResultHeading({ result }) {
  const { title, doctorName, facility, correctedAt, timezone } = result;
  return (
    <>
      <Down>
        <Text kind="title" aria-level={2}>
          {title}
        </Text>
        <Text kind="secondary">{dotted(whenTaken(result), doctorName, facility?.name)}</Text>
      </Down>
      {correctedAt && (
        <Notice
          tone="warning"
          message={`Corrected on ${longDate(correctedAt, timezone)}. This replaces the earlier version.`}
        />
      )}
    </>
  );
}
