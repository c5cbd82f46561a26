import { Loaded, Page, Screen } from '../../components/common';
import { BookAgain } from '../../components/home/BookAgain';
import { Greeting } from '../../components/home/Greeting';
import { NextVisit, NoVisitAhead } from '../../components/home/NextVisit';
import { QuickActions } from '../../components/home/QuickActions';
import { SlotAlerts } from '../../components/home/SlotAlerts';
import { useHome } from '../../hooks/useHome';
import { useUpcomingVisits } from '../../hooks/useVisits';

export function OverviewScreen() {
  const upcoming = useUpcomingVisits();
  return (
    <Screen isTab header={<Greeting />}>
      <Page queries={[upcoming, useHome()]}>
        <SlotAlerts />
        <Loaded isInline query={upcoming}>
          {([next]) => (next ? <NextVisit visit={next} /> : <NoVisitAhead />)}
        </Loaded>
        <QuickActions />
        <BookAgain />
      </Page>
    </Screen>
  );
}
