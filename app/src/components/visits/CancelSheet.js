import { useState } from 'react';
import { CANCEL_REASONS } from '../../constants/wording';
import { useIsOffline } from '../../hooks/useSession';
import { useVisitChange } from '../../hooks/useVisits';
import { cancelVisit } from '../../services/visits';
import { startOf } from '../../utils/dates';
import { toast } from '../../utils/toast';
import { refundRuleOf } from '../../utils/visitMoney';
import { dotted } from '../../utils/words';
import { Button, FailureNotice, Notice, OfflineReason, Select, Sheet, Text } from '../common';
import { CallReceptionSheet } from './CallReceptionSheet';

export function CancelSheet({ visit, onClose }) {
  const isOffline = useIsOffline();
  const [reason, setReason] = useState();
  const cancel = useVisitChange({
    mutationFn: () => cancelVisit({ id: visit.id, reason }),
    onSuccess() {
      onClose();
      toast('Visit cancelled');
    },
  });

  if (cancel.error?.code === 'past_cutoff')
    return <CallReceptionSheet visit={visit} onClose={onClose} />;
  return (
    <Sheet title="Cancel this visit?" onClose={onClose}>
      <Text>{dotted(visit.slot.consultationType.specialty, startOf(visit.slot))}</Text>
      <Select
        label="Reason"
        placeholder="Choose a reason"
        options={CANCEL_REASONS}
        value={reason}
        onChange={setReason}
      />
      <Notice message={refundRuleOf(visit)} />
      <FailureNotice error={cancel.error} />
      <OfflineReason action="cancel" />
      <Button
        kind="danger"
        label="Confirm cancel"
        disabled={!reason || isOffline}
        isBusy={cancel.isPending}
        onPress={cancel.run}
      />
      <Button kind="plain" label="Keep the visit" onPress={onClose} />
    </Sheet>
  );
}
