import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { fixed, radius, space } from '../../constants/theme';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { initialsOf } from '../../utils/words';
import { Across, Disc, Down, IconButton, Text, TopBand } from '../common';

function partOfDay(hour) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting() {
  const navigation = useNavigation();
  const { firstName = '', lastName = '' } = useProfile().data ?? {};
  const unread = useHome().data?.unreadNotifications ?? 0;

  return (
    <TopBand isPale>
      <Across style={styles.row}>
        <Disc tone="white" size={48} initials={initialsOf(`${firstName} ${lastName}`)} />
        <Down fills>
          <Text kind="secondary">Good {partOfDay(useNow().getHours())},</Text>
          <Text kind="section" aria-level={1}>
            {firstName || 'welcome'}
          </Text>
        </Down>
        <IconButton
          label={`Notifications, ${unread} unread`}
          icon="notifications-outline"
          onPress={() => navigation.navigate('Inbox')}
        >
          {unread > 0 && (
            <View style={styles.count}>
              <Text kind="badge" tone="white">
                {unread > 99 ? '99+' : unread}
              </Text>
            </View>
          )}
        </IconButton>
      </Across>
    </TopBand>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gap, paddingVertical: space.tight },
  count: {
    position: 'absolute',
    bottom: 24,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: fixed.alert,
  },
});
