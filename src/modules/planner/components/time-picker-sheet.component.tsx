import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Column,
  createStyles,
  IconButton,
  RADIUS,
  Row,
  Sheet,
  SPACING,
} from '../../../shared';
import { addMinutes, formatMinuteOfDay } from '../utils/day.util';
import { PickerCell } from './picker-cell.component';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  label: string;
  numbers: number[];
  value: number;
  onChange(value: number): void;
}

function NumberGrid({
  label,
  numbers,
  value,
  onChange,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={SPACING.xs}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <Row role="radiogroup" aria-label={label} gap={0} style={styles.grid}>
        {numbers.map(number => {
          const text = String(number).padStart(2, '0');
          return (
            <View key={number} style={styles.cell}>
              <PickerCell
                text={text}
                label={`${label} ${text}`}
                isSelected={number === value}
                onPress={() => onChange(number)}
              />
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

interface TimePickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Minutes since midnight. */
  value: number;
  onChange(minuteOfDay: number): void;
  onClose(): void;
}

/** The 24-hour clock in two taps, whatever the phone's clock format and time zone. */
export function TimePickerSheet({
  value,
  onChange,
  ...sheetProps
}: TimePickerSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['planner', 'common']);
  const hour = Math.floor(value / 60);
  const minute = value % 60;
  return (
    <Sheet {...sheetProps}>
      <Row gap={SPACING.xs}>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('pickers.earlier')}
          onPress={() => onChange(addMinutes(value, -1))}
        />
        <AppText
          aria-live="polite"
          variant="heading"
          align="center"
          style={styles.fill}
        >
          {formatMinuteOfDay(value)}
        </AppText>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('pickers.later')}
          onPress={() => onChange(addMinutes(value, 1))}
        />
        <Button
          label={t('common:actions.done')}
          onPress={sheetProps.onClose}
          style={styles.done}
        />
      </Row>
      <NumberGrid
        label={t('pickers.hour')}
        numbers={HOURS}
        value={hour}
        onChange={newHour => onChange(newHour * 60 + minute)}
      />
      <NumberGrid
        label={t('pickers.minute')}
        numbers={MINUTES}
        value={minute}
        onChange={newMinute => onChange(hour * 60 + newMinute)}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  done: { minWidth: 96, marginStart: SPACING.gap },
  grid: {
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  cell: { width: '16.66%' },
}));
