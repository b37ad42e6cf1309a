import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import OnboardingScreen from '../components/screens/Onboarding';
import { useSetting } from '../store/settingsStore';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { createLazyScreens, renderScreenBoundary } from './lazyScreens';
import { type RootStackParams, STACK_SCREENS } from './routeTable';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();
const LAZY_SCREENS = createLazyScreens(STACK_SCREENS);

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOnboardingDone = useSetting('onboardingDone');

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderScreenBoundary}
        screenOptions={{ headerShown: false }}
      >
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {LAZY_SCREENS.map(screen => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
