import type { ReactElement } from 'react';

import {
  AppText,
  createStyles,
  RADIUS,
  SIZE,
  Touchable,
} from '../../../shared';

interface PickerCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A day of the date picker, or an hour or minute of the time picker. */
export function PickerCell({
  text,
  label,
  isSelected,
  isHighlighted,
  isDisabled,
  onPress,
}: PickerCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.cell,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText variant="title" color={isSelected ? 'onPrimary' : 'text'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    minHeight: SIZE.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));
