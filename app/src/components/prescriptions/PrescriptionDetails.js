import { isNotYetValid } from '@arnika/rules/prescriptions';
import { useState } from 'react';
import { useBrightness } from '../../hooks/useBrightness';
import { useNow } from '../../hooks/useNow';
import { longDate, shortDate } from '../../utils/dates';
import { Card, Fact, Notice, Toggle } from '../common';
import { CodeToCopy } from './CodeToCopy';
import { CounterTicket } from './CounterTicket';
import { DrugCard } from './DrugCard';

function noticeOf(prescription, now) {
  const { status, validFrom, validUntil, qrPayload, accessCode } = prescription;
  if (status === 'cancelled')
    return {
      tone: 'bad',
      title: 'Cancelled',
      message: 'The clinic cancelled this prescription, so it cannot be collected.',
    };
  if (status === 'expired')
    return {
      tone: 'warning',
      title: 'Expired',
      message: `It was valid until ${longDate(validUntil)}. Ask your doctor if you still need it.`,
    };
  if (status === 'dispensed') return { message: 'This prescription has already been dispensed.' };
  if (isNotYetValid(prescription, now))
    return { tone: 'warning', message: `It cannot be collected before ${longDate(validFrom)}.` };
  if (qrPayload) return null;
  return {
    message: accessCode
      ? 'This prescription has no QR. Give the pharmacist its access code.'
      : 'The clinic sent no QR or access code for this prescription. Please ask reception.',
  };
}

export function PrescriptionDetails({ prescription, ...stepping }) {
  const { id, qrPayload, accessCode, prescriptionKey, doctor, issuedAt, validUntil, timezone } =
    prescription;
  const notice = noticeOf(prescription, useNow());
  const [isBright, setIsBright] = useState(false);
  useBrightness(isBright && Boolean(qrPayload));

  return (
    <>
      {notice && <Notice {...notice} />}
      {(qrPayload || accessCode) && <CounterTicket prescription={prescription} {...stepping} />}
      {qrPayload && (
        <Toggle
          icon="sunny-outline"
          label="Brighten screen"
          isOn={isBright}
          onChange={setIsBright}
        />
      )}
      {prescription.items.map((item) => (
        <DrugCard key={item.id} item={item} prescription={prescription} />
      ))}
      <Card>
        <Fact icon="person-outline" title={doctor.displayName} detail={doctor.specialty} />
        <Fact
          icon="calendar-outline"
          title={`Issued ${shortDate(issuedAt, timezone)}`}
          detail={`Last day ${shortDate(validUntil)}`}
        />
        {prescriptionKey && <CodeToCopy key={id} label="Prescription key" code={prescriptionKey} />}
      </Card>
    </>
  );
}
