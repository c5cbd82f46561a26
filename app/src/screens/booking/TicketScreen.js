import { Ticket } from '../../components/booking/Ticket';
import { Button, EmptyState, Foot, Loaded, Page, Screen } from '../../components/common';
import { AddToCalendar } from '../../components/visits/AddToCalendar';
import { VisitWatch } from '../../components/visits/VisitWatch';
import { useVisit } from '../../hooks/useVisits';

export function TicketScreen({ navigation, route }) {
  return (
    <Screen isPale title="Your visit">
      <Loaded query={useVisit(route.params.id)}>
        {(visit) => (
          <>
            <Page>
              <EmptyState
                role="alert"
                icon="checkmark"
                tone="good"
                title={
                  visit.status === 'rescheduled' ? 'Your visit is moved' : 'Your visit is booked'
                }
              />
              <Ticket visit={visit} />
              <VisitWatch visit={visit} />
            </Page>
            <Foot>
              <AddToCalendar slot={visit.slot} />
              <Button label="Done" onPress={navigation.goBack} />
            </Foot>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
