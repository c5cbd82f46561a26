import { useScreenQuery } from '../../hooks/useScreenQuery';
import { elsewhereQuery, typesQuery } from '../../services/slots';
import { hasFilters, searchLike, withoutFilters } from '../../utils/slotFilters';
import { Button, EmptyState, Text } from '../common';
import { WatchOffer } from '../visits/WatchOffer';
import { TypeRow } from './TypeRow';

const MOST_CITIES = 3;

export function NoAvailability({ search, onSearch }) {
  const unfiltered = withoutFilters(search);
  const { data: elsewhere = [] } = useScreenQuery(elsewhereQuery(unfiltered));
  const { data: types = [] } = useScreenQuery(typesQuery({ cityId: search.cityId }));

  // A visit that is being moved keeps its type.
  const specialty =
    !search.appointmentId && types.find(({ id }) => id === search.typeId)?.specialty;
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
      <EmptyState icon="calendar-clear-outline" title="No availability – try another city or type">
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
