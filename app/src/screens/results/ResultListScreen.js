import { useState } from 'react';
import { ChipChoice, EmptyState, ListPage, Loaded, Screen } from '../../components/common';
import { ResultRow } from '../../components/results/ResultRow';
import { useIsNew, useResults } from '../../hooks/useResults';
import { format } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';

const KINDS = { all: 'All', lab: 'Lab', ultrasound: 'Ultrasound' };
const PAGE_SIZE = 30;

const byMonth = (results) =>
  groupBy(results, ({ takenAt, timezone }) => format(takenAt, timezone, 'MMMM YYYY')).flat(2);

export function ResultListScreen({ navigation }) {
  const query = useResults();
  const isNew = useIsNew();
  const [{ kind, shown }, setView] = useState({ kind: 'all', shown: PAGE_SIZE });

  return (
    <Screen isTab title="Results">
      <Loaded query={query}>
        {(results) => (
          <ListPage
            queries={[query]}
            header={
              <ChipChoice
                label="Kind of result"
                options={KINDS}
                value={kind}
                onChange={(chosen) => setView({ kind: chosen, shown: PAGE_SIZE })}
              />
            }
            rows={byMonth(
              results.filter((result) => [result.kind, 'all'].includes(kind)).slice(0, shown),
            )}
            renderRow={(result) => (
              <ResultRow
                result={result}
                isNew={isNew(result)}
                onPress={() => navigation.navigate('Result', { id: result.id })}
              />
            )}
            onEndReached={() =>
              shown < results.length && setView({ kind, shown: shown + PAGE_SIZE })
            }
            empty={
              <EmptyState
                icon="document-text-outline"
                title="No results yet"
                advice="We will tell you as soon as one is ready."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
