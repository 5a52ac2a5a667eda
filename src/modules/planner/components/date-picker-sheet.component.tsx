import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  AppText,
  Button,
  Column,
  IconButton,
  Row,
  Sheet,
  SPACING,
  useFormatters,
  useTheme,
} from '../../../shared';
import { useCurrentDay } from '../hooks/current-day.hook';
import type { Day } from '../utils/day.util';
import { PickerCell } from './picker-cell.component';

const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

interface MonthHeaderProps {
  month: { getMonth(): number; getFullYear(): number };
  addMonth(monthCount: number): void;
}

// The calendar's own header and days take their names from a global locale and "today" from the
// phone's time zone, so both are replaced.
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const monthName = t('common:calendar.months').split(',')[month.getMonth()];
  const weekdayNames = t('common:calendar.shortWeekdays').split(',');
  return (
    <Column gap={SPACING.xs}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('pickers.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="subheading">{`${monthName} ${month.getFullYear()}`}</AppText>
        <IconButton
          icon="chevron-forward"
          label={t('pickers.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEKDAY_ORDER.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {weekdayNames[weekday]}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}

function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | undefined {
  const format = useFormatters();
  const today = useCurrentDay();
  return (
    date && (
      <PickerCell
        text={String(date.day)}
        label={format.formatDate(date.dateString)}
        isSelected={marking?.selected ?? false}
        isHighlighted={date.dateString === today}
        isDisabled={state === 'disabled'}
        onPress={() => onPress?.(date)}
      />
    )
  );
}

interface DatePickerSheetProps {
  isOpen: boolean;
  value: Day;
  minDay?: Day;
  onChange(day: Day): void;
  onClose(): void;
}

export function DatePickerSheet({
  isOpen,
  value,
  minDay,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { colors } = useTheme();
  const today = useCurrentDay();

  function selectDay(day: Day): void {
    onChange(day);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('pickers.date')} onClose={onClose}>
      <Calendar
        hideExtraDays
        firstDay={WEEKDAY_ORDER[0]}
        initialDate={value}
        minDate={minDay}
        markedDates={{ [value]: { selected: true } }}
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        theme={{
          calendarBackground: colors.transparent,
          weekVerticalMargin: 0,
        }}
        onDayPress={date => selectDay(date.dateString)}
        style={styles.calendar}
      />
      <Button
        variant="tinted"
        label={t('common:calendar.today')}
        onPress={() => selectDay(today)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
});
