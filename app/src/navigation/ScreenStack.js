import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useColors } from '../constants/theme';
import { usePrefersStillness } from '../hooks/useAccessibility';

const Stack = createStackNavigator();

/** A stack of `screens`, by name. The first one opens. */
export function ScreenStack({ screens, ...container }) {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
      border: colors.line,
    },
  };
  const options = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(usePrefersStillness() && { animation: 'fade' }),
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...container}>
      <Stack.Navigator screenOptions={options}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
