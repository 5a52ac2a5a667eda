import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '../core';
import { APP_MODULES } from '../modules';
import {
  AppText,
  CountBadge,
  createStyles,
  Icon,
  SPACING,
  Touchable,
  type IconName,
  type TabDefinition,
} from '../shared';

const Tabs = createBottomTabNavigator();

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const label = tab.useLabel();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const color = isSelected ? 'primaryText' : 'muted';
  const icon = isSelected ? tab.icon : (`${tab.icon}-outline` as IconName);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon name={icon} color={color} size={25} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const { role } = useCurrentUser();
  const tabs = useMemo(
    () =>
      APP_MODULES.flatMap(module => module.tabs ?? [])
        .filter(tab => tab.role === role)
        .sort((first, second) => first.index - second.index),
    [role],
  );
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />,
    [tabs],
  );
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
  },
  badge: { position: 'absolute', top: -4, start: 16 },
}));
