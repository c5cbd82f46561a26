import { useState } from 'react';
import { BookingStep } from '../../components/booking/BookingStep';
import { BookThis } from '../../components/booking/BookThis';
import { DayStrip } from '../../components/booking/DayStrip';
import { DoctorTimes } from '../../components/booking/DoctorTimes';
import { ZoneNote } from '../../components/booking/SlotFacts';
import { EmptyState, FailureNotice, Foot, Loaded, Page, Text } from '../../components/common';
import { useScreenPages, useScreenQuery } from '../../hooks/useScreenQuery';
import { useHold } from '../../hooks/useSlots';
import { fetchMore } from '../../services/queries';
import { freeDaysQuery, slotsOfDayQuery } from '../../services/slots';
import { startOf } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';
import { dotted, priceOf } from '../../utils/words';

function TimesOfDay({ slots, ...choice }) {
  if (slots.length === 0)
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title="Nothing is left on this day"
        advice="Choose another day."
      />
    );
  return (
    <>
      <ZoneNote slot={slots[0]} />
      {groupBy(slots, (slot) => `${slot.doctorId} ${slot.facilityId} ${slot.priceMinor}`).map(
        ([key, group]) => (
          <DoctorTimes key={key} slots={group} {...choice} />
        ),
      )}
    </>
  );
}

export function LaterSlotsScreen({ navigation, route }) {
  const { search, day } = route.params;
  const days = useScreenPages(freeDaysQuery(search));
  const slots = useScreenQuery(slotsOfDayQuery({ ...search, day }));
  const hold = useHold(search);
  const [chosenId, setChosenId] = useState();
  const chosen = slots.data?.find(({ id }) => id === chosenId);

  return (
    <BookingStep step="slot" title="Later slots">
      <Loaded query={days}>
        {(freeDays) => (
          <Page queries={[days, slots]}>
            <DayStrip
              days={freeDays}
              onEndReached={() => fetchMore(days)}
              chosenDay={day}
              onChoose={(another) => navigation.setParams({ day: another })}
            />
            <Loaded isInline query={slots}>
              {(ofDay) => <TimesOfDay slots={ofDay} chosenId={chosenId} onChoose={setChosenId} />}
            </Loaded>
          </Page>
        )}
      </Loaded>
      <Foot>
        <FailureNotice error={hold.error} />
        <Text kind="secondary" isCentred>
          {chosen
            ? dotted(startOf(chosen), chosen.doctor.displayName, priceOf(chosen))
            : 'Choose a time'}
        </Text>
        <BookThis slot={chosen} search={search} hold={hold} />
      </Foot>
    </BookingStep>
  );
}
