import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/theme';
import { useTheme } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';
import { Column } from './stack.component';
import { Touchable } from './touchable.component';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Defaults to 3. 0 shows the whole subtitle. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row with nothing trailing. */
  hasChevron?: boolean;
  /** Makes the row a radio button or a checkbox. */
  selection?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 3,
  leading,
  trailing,
  selection,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !selection,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column flex={1} gap={1}>
        <AppText variant="title" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="metadata"
            color="secondary"
            numberOfLines={subtitleLineCount || undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="muted" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ false: colors.muted, true: colors.primary }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
