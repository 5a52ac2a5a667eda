import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../format/formatters.hook';
import { RADIUS, SIZE, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Touchable } from './touchable.component';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  options: FilterOption<Value>[];
  /** Omit for chips that act as plain buttons. */
  value?: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A row of pills that scrolls to the screen's edges. Place it inside the gutter. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const format = useFormatters();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(value !== undefined && {
              role: 'radio',
              'aria-checked': isSelected,
            })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'secondary'}
              >
                {option.count === undefined
                  ? option.label
                  : `${option.label} ${format.formatNumber(option.count)}`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -5,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
