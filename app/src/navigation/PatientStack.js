import { usePushMessages, useVisitReminders } from '../hooks/usePhoneNotifications';
import { useSync } from '../hooks/useSync';
import { CityScreen } from '../screens/booking/CityScreen';
import { ConfirmScreen } from '../screens/booking/ConfirmScreen';
import { EarliestSlotScreen } from '../screens/booking/EarliestSlotScreen';
import { LaterSlotsScreen } from '../screens/booking/LaterSlotsScreen';
import { TicketScreen } from '../screens/booking/TicketScreen';
import { TypeScreen } from '../screens/booking/TypeScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { OnePrescriptionScreen } from '../screens/prescriptions/OnePrescriptionScreen';
import { ImagesScreen } from '../screens/results/ImagesScreen';
import { OneResultScreen } from '../screens/results/OneResultScreen';
import { PayScreen } from '../screens/visits/PayScreen';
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
  Pay: PayScreen,
  Watches: WatchesScreen,
  Result: OneResultScreen,
  Images: ImagesScreen,
  Prescription: OnePrescriptionScreen,
  Inbox: InboxScreen,
};

export function PatientStack({ place }) {
  useSync();
  usePushMessages();
  useVisitReminders();
  return (
    <ScreenStack
      screens={SCREENS}
      initialState={place.getState()}
      onStateChange={(state) => place.setState(state, true)}
    />
  );
}
