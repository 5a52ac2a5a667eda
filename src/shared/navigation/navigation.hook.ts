import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

declare global {
  namespace Wardiya {
    /** Parameters by stack screen. Each module adds its own. */
    interface ScreenParams {}
    /** Parameters by tab. Each module adds its own. */
    interface TabParams {}
  }
}

export type ScreenName = keyof Wardiya.ScreenParams;
export type TabName = keyof Wardiya.TabParams;

export type StackParamList = {
  [Name in ScreenName]: Wardiya.ScreenParams[Name];
} & { Tabs: { screen: TabName; params?: object } | undefined };

export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}

/** Returns to the tabs and selects `name`. */
export function openTab<Name extends TabName>(
  navigation: Pick<AppNavigation, 'navigate'>,
  name: Name,
  params?: Wardiya.TabParams[Name],
): void {
  navigation.navigate('Tabs', { screen: name, params }, { pop: true });
}

type AllParams = Wardiya.ScreenParams & Wardiya.TabParams;

export function useScreenParams<
  Name extends keyof AllParams,
>(): AllParams[Name] {
  return (useRoute() as { params?: unknown }).params as AllParams[Name];
}
