import type { ReactElement } from 'react';

import { RADIUS, SIZE, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './stack.component';
import { Touchable } from './touchable.component';

interface TileOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Share of the row's width. Defaults to 1. */
  flex?: number;
}

interface OptionTilesProps<Value> {
  options: TileOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** One row of large radio buttons. */
export function OptionTiles<Value extends string | number>({
  options,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" align="stretch" gap={10}>
      {options.map(({ value: optionValue, label, icon, flex = 1 }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? 'primaryText' : 'secondary';
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(optionValue)}
            style={[styles.tile, { flex }, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} color={color} size={24} />}
            <AppText variant="title" color={color} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minHeight: SIZE.tripTouch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.gap,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
