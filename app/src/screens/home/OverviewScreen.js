import { Loaded, Page, Screen } from '../../components/common';
import { Alerts } from '../../components/home/Alerts';
import { BookAgain } from '../../components/home/BookAgain';
import { Greeting } from '../../components/home/Greeting';
import { NextVisit, NoVisitAhead } from '../../components/home/NextVisit';
import { PaymentsToFinish } from '../../components/home/PaymentsToFinish';
import { QuickActions } from '../../components/home/QuickActions';
import { ReadyForPharmacy } from '../../components/home/ReadyForPharmacy';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { useHome } from '../../hooks/useHome';
import { useUpcomingVisits } from '../../hooks/useVisits';

export function OverviewScreen() {
  const upcoming = useUpcomingVisits();
  // With large text the QR's usual place is screens down, too far for somebody at a counter.
  const isQrFirst = useHasLargeText();

  return (
    <Screen isTab header={<Greeting />}>
      <Page queries={[upcoming, useHome()]}>
        {isQrFirst && <ReadyForPharmacy />}
        <PaymentsToFinish />
        <Alerts />
        <Loaded isInline query={upcoming}>
          {([next]) => (next ? <NextVisit visit={next} /> : <NoVisitAhead />)}
        </Loaded>
        <QuickActions />
        {!isQrFirst && <ReadyForPharmacy />}
        <BookAgain />
      </Page>
    </Screen>
  );
}
