import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useAppSelector, UserContext, type Role } from '../core';
import { APP_MODULES } from '../modules';
import { SignInScreen } from '../modules/auth';
import { SheetProvider, useTheme, type StackParamList } from '../shared';
import { LaunchScreen } from './launch.screen';
import { useNotificationPresses } from './notification-press.hook';
import { TabNavigator } from './tab.navigator';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): typeof DefaultTheme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, primary, surface: card, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, card, primary, text },
    };
  }, [colors, scheme]);
}

/** Registers only the screens of `role`, so the other role's cannot be opened. */
function RoleNavigator({ role }: { role: Role }): ReactElement {
  const { isRtl } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationPresses(isReady ? navigationRef : null);
  const screens = APP_MODULES.flatMap(module => module.screens ?? []).filter(
    screen => (screen.role ?? role) === role,
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {screens.map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
            />
          ))}
        </Stack.Navigator>
        {APP_MODULES.map(({ name, overlays }) => {
          const Overlay = overlays?.[role];
          return Overlay && <Overlay key={name} />;
        })}
      </SheetProvider>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const { scheme } = useTheme();
  const user = useAppSelector(state => state.session.user);
  const loadedUserId = useAppSelector(state => state.runtime.loadedUserId);
  return (
    <>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {user === null && <SignInScreen />}
      {user !== null && user.id !== loadedUserId && <LaunchScreen />}
      {user !== null && user.id === loadedUserId && (
        <UserContext value={user}>
          <RoleNavigator role={user.role} />
        </UserContext>
      )}
    </>
  );
}
