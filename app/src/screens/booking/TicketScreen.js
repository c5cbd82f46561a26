import { dueOf } from '@arnika/rules/money';
import { Ticket } from '../../components/booking/Ticket';
import { Button, EmptyState, Foot, Loaded, Page, Screen } from '../../components/common';
import { AddToCalendar } from '../../components/visits/AddToCalendar';
import { MoneyNotice, PayButton } from '../../components/visits/Paying';
import { VisitWatch } from '../../components/visits/VisitWatch';
import { useVisit } from '../../hooks/useVisits';

const HEADLINES = {
  booked: { icon: 'checkmark', tone: 'good', title: 'Your visit is booked' },
  rescheduled: { icon: 'checkmark', tone: 'good', title: 'Your visit is moved' },
  unpaid: { icon: 'timer-outline', tone: 'warning', title: 'Pay to confirm your visit' },
  cancelled: { icon: 'close', tone: 'bad', title: 'This visit was cancelled' },
};

export function TicketScreen({ navigation, route }) {
  return (
    <Screen isPale title="Your visit">
      <Loaded query={useVisit(route.params.id)}>
        {(visit) => (
          <>
            <Page>
              <EmptyState isNews {...HEADLINES[visit.payBy ? 'unpaid' : visit.status]} />
              <MoneyNotice visit={visit} />
              <Ticket visit={visit} />
              <VisitWatch visit={visit} />
            </Page>
            <Foot>
              {!visit.payAtVisit && <PayButton visit={visit} />}
              <AddToCalendar slot={visit.slot} />
              <Button
                kind={visit.payAtVisit || dueOf(visit) === 0 ? 'main' : 'soft'}
                label="Done"
                onPress={navigation.goBack}
              />
            </Foot>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
