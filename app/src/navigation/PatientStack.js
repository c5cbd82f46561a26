import { useSync } from '../hooks/useSync';
import { CityScreen } from '../screens/booking/CityScreen';
import { ConfirmScreen } from '../screens/booking/ConfirmScreen';
import { EarliestSlotScreen } from '../screens/booking/EarliestSlotScreen';
import { LaterSlotsScreen } from '../screens/booking/LaterSlotsScreen';
import { TicketScreen } from '../screens/booking/TicketScreen';
import { TypeScreen } from '../screens/booking/TypeScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { VisitScreen } from '../screens/visits/VisitScreen';
import { WatchesScreen } from '../screens/visits/WatchesScreen';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';

const SCREENS = {
  Tabs,
  City: CityScreen,
  Type: TypeScreen,
  EarliestSlot: EarliestSlotScreen,
  LaterSlots: LaterSlotsScreen,
  Confirm: ConfirmScreen,
  Ticket: TicketScreen,
  Visit: VisitScreen,
  Watches: WatchesScreen,
  Inbox: InboxScreen,
};

export function PatientStack({ place }) {
  useSync();
  return (
    <ScreenStack
      screens={SCREENS}
      initialState={place.getState()}
      onStateChange={(state) => place.setState(state, true)}
    />
  );
}
