import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common';
import { useColors } from '../constants/theme';
import { useOpenTappedNotification } from '../hooks/usePhoneNotifications';
import { OverviewScreen } from '../screens/home/OverviewScreen';
import { PrescriptionListScreen } from '../screens/prescriptions/PrescriptionListScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { ResultListScreen } from '../screens/results/ResultListScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', icon: 'home', screen: OverviewScreen },
  { name: 'Visits', icon: 'calendar', screen: VisitsScreen },
  { name: 'Results', icon: 'document-text', screen: ResultListScreen },
  { name: 'Prescriptions', icon: 'qr-code', screen: PrescriptionListScreen },
  { name: 'Profile', icon: 'person', screen: AccountScreen },
];

const optionsOf = ({ name, icon }) => ({
  tabBarAccessibilityLabel: name,
  // Longer names get wider tabs, so that none is cut on a small phone.
  tabBarItemStyle: { flex: name.length + 10 },
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'bright' : 'muted'} />
  ),
});

export function Tabs({ navigation }) {
  useOpenTappedNotification(navigation);
  const colors = useColors();
  const options = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.bright,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: 58 + useSafeAreaInsets().bottom },
  };

  return (
    <Tab.Navigator screenOptions={options}>
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.screen}
          options={optionsOf(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}
