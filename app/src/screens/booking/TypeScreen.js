import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BookingStep } from '../../components/booking/BookingStep';
import { VisitLimitNotice } from '../../components/booking/BookThis';
import { CityChip } from '../../components/booking/CityChip';
import { ZoneNote } from '../../components/booking/SlotFacts';
import { TypeRow } from '../../components/booking/TypeRow';
import {
  Across,
  ChipChoice,
  EmptyState,
  ListPage,
  Loaded,
  SearchField,
} from '../../components/common';
import { MODES } from '../../constants/wording';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useSession } from '../../hooks/useSession';
import { typesQuery } from '../../services/slots';
import { matchesSearch } from '../../utils/words';

export function TypeScreen({ navigation, route }) {
  const { cityId } = route.params;
  const { settings } = useSession();
  const types = useScreenQuery(typesQuery({ cityId }));
  const [typed, setTyped] = useState('');
  const [mode, setMode] = useState('all');

  const isWanted = (type) =>
    [type.mode, 'all'].includes(mode) &&
    matchesSearch(
      `${type.specialty} ${MODES[type.mode]} ${type.earliest?.doctor.specialty ?? ''}`,
      typed,
    );
  const anySlot = types.data?.find((type) => type.earliest)?.earliest;

  function changeCity(id) {
    settings.set({ cityId: id });
    navigation.setParams({ cityId: id });
  }

  const header = (
    <>
      <Across wraps gap="small">
        <SearchField
          label="Search for a type"
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
        <CityChip cityId={cityId} onChange={changeCity} />
      </Across>
      <ChipChoice
        label="Kind of consultation"
        options={{ all: 'All', ...MODES }}
        value={mode}
        onChange={setMode}
      />
      <VisitLimitNotice />
      {anySlot && <ZoneNote slot={anySlot} />}
    </>
  );

  return (
    <BookingStep step="type" title="Consultation type">
      <ListPage
        queries={[types]}
        header={header}
        rows={types.data?.filter(isWanted)}
        renderRow={(type) => (
          <TypeRow
            type={type}
            earliest={type.earliest}
            onPress={() =>
              navigation.navigate('EarliestSlot', { search: { cityId, typeId: type.id } })
            }
          />
        )}
        empty={
          <Loaded isInline query={types}>
            {() => (
              <EmptyState
                icon="search-outline"
                title="Nothing like that here"
                advice="Try another word, or another city."
              />
            )}
          </Loaded>
        }
      />
    </BookingStep>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 140 },
});
