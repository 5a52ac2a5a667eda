import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AppServices, Role, SessionTask, Translations } from '../../core';
import type { NotificationData } from '../../platform';
import type { IconName } from '../components/icon.component';
import type { AppNavigation, ScreenName, TabName } from './navigation.hook';

interface ScreenDefinition {
  name: ScreenName;
  /** Omit for a screen that both roles open. */
  role?: Role;
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition {
  name: TabName;
  role: Role;
  /** Position in the role's tab bar, from 0. */
  index: number;
  /** The filled icon. The bar shows its outline form while the tab is not selected. */
  icon: IconName;
  component: ComponentType;
  useLabel(): string;
  useBadgeCount?(): number;
}

/** What a feature contributes to the app. */
export interface AppModule {
  /** Also the translation namespace. */
  name: keyof Wardiya.Translations;
  translations: Translations;
  screens?: ScreenDefinition[];
  tabs?: TabDefinition[];
  tasks?: Partial<Record<Role, SessionTask[]>>;
  /** Rendered beside the navigator on every screen of a role, for sheets that any screen may need. */
  overlays?: Partial<Record<Role, ComponentType>>;
  /** Called with every pressed notification, also the one that launched the app. */
  onNotificationPress?(
    data: NotificationData,
    navigation: Pick<AppNavigation, 'navigate'>,
    services: AppServices,
  ): void;
}
