import { useState } from 'react';
import { BookingStep } from '../../components/booking/BookingStep';
import { EmptyState, ListPage, Loaded, RowCard, SearchField } from '../../components/common';
import { useSession } from '../../hooks/useSession';
import { useCities, useStartBooking } from '../../hooks/useSlots';
import { matchesSearch } from '../../utils/words';

export function CityScreen({ route }) {
  const cities = useCities();
  const { settings } = useSession();
  const startBooking = useStartBooking();
  const [typed, setTyped] = useState('');

  function choose(cityId) {
    settings.set({ cityId });
    startBooking({ cityId, typeId: route.params.typeId });
  }

  return (
    <BookingStep step="city" title="Choose a city">
      <Loaded query={cities}>
        {(all) => (
          <ListPage
            queries={[cities]}
            header={<SearchField label="Search for a city" value={typed} onChangeText={setTyped} />}
            rows={all.filter(({ name }) => matchesSearch(name, typed))}
            renderRow={({ id, name }) => (
              <RowCard icon="location-outline" title={name} onPress={() => choose(id)} />
            )}
            empty={
              <EmptyState
                icon="location-outline"
                title="No centre there"
                advice="Check the spelling, or try a city nearby."
              />
            }
          />
        )}
      </Loaded>
    </BookingStep>
  );
}
