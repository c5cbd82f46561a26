import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsOffline } from '../../hooks/useSession';
import { latestDeletionQuery, requestDeletion } from '../../services/profile';
import { onPhoneClock } from '../../utils/dates';
import { Button, FailureNotice, Notice, Sheet, Text } from '../common';

const STATES = {
  received: { title: 'Deletion request received' },
  in_review: { title: 'Deletion request in review' },
  done: { title: 'Deletion request carried out', tone: 'muted' },
  refused: { title: 'Deletion request refused', tone: 'warning' },
};

export function DataDeletion() {
  const now = useNow();
  const isOffline = useIsOffline();
  const { data: latest, refetch } = useScreenQuery(latestDeletionQuery);
  const [isAsking, setIsAsking] = useState(false);
  const request = useAction({
    mutationFn: requestDeletion,
    onSuccess: () => refetch().then(() => setIsAsking(false)),
  });
  const isOpen = ['received', 'in_review'].includes(latest?.status);

  return (
    <>
      <Text kind="secondary">
        Your data travels encrypted, and is not shared with third parties.
      </Text>
      {latest && (
        <Notice
          {...STATES[latest.status]}
          message={latest.reason ?? `Sent ${onPhoneClock(latest.requestedAt, now)}`}
        />
      )}
      {!isOpen && (
        <Button
          kind="danger"
          label="Request data deletion"
          disabled={isOffline}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Sheet title="Request data deletion?" onClose={() => setIsAsking(false)}>
          <Notice
            tone="warning"
            message="The law requires the clinic to keep your medical and payment records. They will not be deleted."
          />
          <Text>
            Once the clinic approves, your contact details, notifications and slot watches are
            erased, and you can no longer sign in. Visits that you have booked are not cancelled.
          </Text>
          <FailureNotice error={request.error} />
          <Button
            kind="danger"
            label="Send the request"
            isBusy={request.isPending}
            onPress={request.run}
          />
        </Sheet>
      )}
    </>
  );
}
