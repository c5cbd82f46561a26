import { useMemo, useState } from 'react';
import { EmptyState, ListPage, Loaded, Screen, SearchField } from '../../components/common';
import { PrescriptionRow } from '../../components/prescriptions/PrescriptionRow';
import { useNow } from '../../hooks/useNow';
import { usePastPrescriptions, useToCollect } from '../../hooks/usePrescriptions';
import { drugNamesOf } from '../../utils/prescriptions';
import { matchesSearch } from '../../utils/words';

const NONE = {
  icon: 'qr-code-outline',
  title: 'No prescriptions yet',
  advice: 'When a doctor issues one, its QR will be here, even with no signal.',
};
const NO_MATCH = {
  icon: 'search-outline',
  title: 'No drug of that name',
  advice: 'Try its first few letters.',
};

function sectionOf(title, prescriptions = [], typed) {
  const found = typed
    ? prescriptions.filter((prescription) => matchesSearch(drugNamesOf(prescription), typed))
    : prescriptions;
  return found.length > 0 ? [title, ...found] : [];
}

export function PrescriptionListScreen({ navigation }) {
  const now = useNow();
  const toCollect = useToCollect();
  const past = usePastPrescriptions();
  const [typed, setTyped] = useState('');
  const rows = useMemo(
    () => [
      ...sectionOf('To collect', toCollect.data, typed),
      ...sectionOf('Past', past.data, typed),
    ],
    [toCollect.data, past.data, typed],
  );

  return (
    <Screen isTab title="Prescriptions">
      <Loaded query={toCollect}>
        {() => (
          <ListPage
            queries={[toCollect, past]}
            header={
              (typed !== '' || rows.length > 0) && (
                <SearchField
                  label="Search by drug"
                  placeholder="Search by drug"
                  value={typed}
                  onChangeText={setTyped}
                />
              )
            }
            rows={rows}
            renderRow={(prescription) => (
              <PrescriptionRow
                prescription={prescription}
                now={now}
                onPress={() => navigation.navigate('Prescription', { id: prescription.id })}
              />
            )}
            footer={
              <Loaded isInline query={past}>
                {() => rows.length === 0 && <EmptyState {...(typed ? NO_MATCH : NONE)} />}
              </Loaded>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
