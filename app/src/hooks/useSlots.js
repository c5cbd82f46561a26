import { SECOND } from '@arnika/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { citiesQuery, earliestQuery, holdSlot, SLOTS, slotsOfDayQuery } from '../services/slots';
import { useAction } from './useAction';
import { useScreenQuery } from './useScreenQuery';
import { useDevice, useSetting } from './useSession';
import { usePastVisits, useUpcomingVisits } from './useVisits';

export const useCities = () => useScreenQuery(citiesQuery);

/** Opens booking in the patient's city: the one last chosen, or else that of a recent visit. */
export function useStartBooking() {
  const navigation = useNavigation();
  const chosen = useSetting('cityId');
  const [recent] = [useUpcomingVisits(), usePastVisits()].flatMap(({ data }) => data ?? []);
  const cityId = chosen ?? recent?.slot.facility.cityId;

  return ({ typeId, cityId: city = cityId } = {}) => {
    if (!city) navigation.navigate('City', { typeId });
    else if (typeId) navigation.navigate('EarliestSlot', { search: { cityId: city, typeId } });
    else navigation.navigate('Type', { cityId: city });
  };
}

/** The slot to propose: the one that a watch `announced` while it is free, and otherwise the earliest. */
export function useProposal(search, announced) {
  const earliest = useScreenQuery(earliestQuery(search));
  const ofThatDay = useScreenQuery({
    ...slotsOfDayQuery({ ...search, day: announced?.day }),
    enabled: Boolean(announced),
  });
  const opened = ofThatDay.data?.find(({ id }) => id === announced?.slotId);
  return announced && (opened || !ofThatDay.data) ? { ...ofThatDay, data: opened } : earliest;
}

/** "Book this": holds a slot and opens its confirmation. A slot that is gone reruns the search. */
export function useHold(search, { onMutate, onRefused } = {}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { cipher } = useDevice();

  return useAction({
    mutationFn: (slot) => holdSlot(slot, search),
    onMutate,
    onSuccess({ slot, expiresIn }) {
      if (!navigation.isFocused()) return;
      const holdEndsAt = Date.now() + expiresIn * SECOND;
      navigation.navigate('Confirm', { search, slot, holdEndsAt, idempotencyKey: cipher.newId() });
    },
    async onError(error) {
      if (error.status !== 409 && error.status !== 422) return;
      await queryClient.invalidateQueries({ queryKey: SLOTS });
      onRefused?.(error);
    },
  });
}
