import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  createStyles,
  Icon,
  RADIUS,
  SIZE,
  SPACING,
  Touchable,
  type IconName,
} from '../../../shared';

interface PickerFieldProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Share of the row's width. */
  flex: number;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  value,
  icon,
  flex,
  isInvalid,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('planner');
  return (
    <Column flex={flex} gap={6}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <Touchable
        aria-label={t('form.fieldValue', { label, value })}
        onPress={() => onPress()}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <AppText
          variant="input"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </AppText>
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flexShrink: 1 },
}));
