import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useCities } from '../../hooks/useSlots';
import { elsewhereQuery, typesQuery } from '../../services/slots';
import { nameOfType } from '../../utils/consultationTypes';
import { hasFilters, searchLike, withoutFilters } from '../../utils/slotFilters';
import { Button, EmptyState, Text } from '../common';
import { WatchOffer } from '../visits/WatchOffer';
import { TypeRow } from './TypeRow';

const MOST_CITIES = 3;

export function NoAvailability({ search, onSearch }) {
  const unfiltered = withoutFilters(search);
  const { data: elsewhere = [] } = useScreenQuery(elsewhereQuery(unfiltered));
  const { data: types = [] } = useScreenQuery(typesQuery({ cityId: search.cityId }));

  const city = useCities().data?.find(({ id }) => id === search.cityId);
  const wanted = types.find(({ id }) => id === search.typeId);

  // A visit that is being moved keeps its type.
  const specialty = !search.appointmentId && wanted?.specialty;
  const otherModes = types.filter(
    (type) => type.specialty === specialty && type.id !== search.typeId && type.earliest,
  );
  const offer = (slot, row) => (
    <TypeRow
      key={slot.id}
      type={slot.consultationType}
      earliest={slot}
      onPress={() => onSearch({ ...unfiltered, ...searchLike(slot) })}
      {...row}
    />
  );

  return (
    <>
      <EmptyState
        icon="calendar-clear-outline"
        title="No availability – try another city or type"
        advice={wanted && city && `${nameOfType(wanted)} in ${city.name}, over the next 90 days`}
      >
        {hasFilters(search) && (
          <Button kind="soft" label="Clear the filters" onPress={() => onSearch(unfiltered)} />
        )}
      </EmptyState>
      <WatchOffer search={search} />
      {otherModes.length > 0 && <Text kind="section">The same specialty</Text>}
      {otherModes.map((type) => offer(type.earliest))}
      {elsewhere.length > 0 && <Text kind="section">In other cities</Text>}
      {elsewhere
        .slice(0, MOST_CITIES)
        .map((slot) => offer(slot, { icon: 'location-outline', title: slot.facility.city.name }))}
    </>
  );
}
