import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  FieldError,
  Icon,
  Row,
  SPACING,
  useFormatters,
} from '../../../shared';
import { useCurrentDay } from '../hooks/current-day.hook';
import {
  addDays,
  formatMinuteOfDay,
  getWeekday,
  listWeekDays,
  type Day,
} from '../utils/day.util';
import { isOvernight, listPlanDays, type Plan } from '../utils/plan.util';
import { DatePickerSheet } from './date-picker-sheet.component';
import { DayTiles } from './day-tiles.component';
import { PickerField } from './picker-field.component';
import { TimePickerSheet } from './time-picker-sheet.component';

interface ScheduleFieldsProps {
  plan: Plan;
  errorText: string | undefined;
  onChange(changes: Partial<Plan>): void;
}

/** The date, hours and repeat days of a plan. */
export function ScheduleFields({
  plan,
  errorText,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('planner');
  const format = useFormatters();
  const today = useCurrentDay();
  const [openPicker, setOpenPicker] = useState<'date' | 'start' | 'end'>();
  const closePicker = (): void => setOpenPicker(undefined);

  function toggleRepeatDay(day: Day): void {
    const weekday = getWeekday(day);
    const { repeatWeekdays } = plan;
    onChange({
      repeatWeekdays: repeatWeekdays.includes(weekday)
        ? repeatWeekdays.filter(other => other !== weekday)
        : [...repeatWeekdays, weekday],
    });
  }

  return (
    <>
      <Column gap={6}>
        <Row gap={10} align="flex-end">
          <PickerField
            flex={3}
            icon="calendar-outline"
            label={t('form.date')}
            value={format.formatShortDate(plan.day)}
            onPress={() => setOpenPicker('date')}
          />
          <PickerField
            flex={2}
            label={t('form.start')}
            value={formatMinuteOfDay(plan.startMinute)}
            onPress={() => setOpenPicker('start')}
          />
          <PickerField
            flex={2}
            label={t('form.end')}
            value={formatMinuteOfDay(plan.endMinute)}
            isInvalid={errorText !== undefined}
            onPress={() => setOpenPicker('end')}
          />
        </Row>
        {isOvernight(plan) && (
          <Row gap={SPACING.xs}>
            <Icon name="moon-outline" color="secondary" size={14} />
            <AppText variant="metadata" color="secondary">
              {t('form.endsNextDay', {
                day: format.formatDate(addDays(plan.day, 1)),
              })}
            </AppText>
          </Row>
        )}
        {errorText ? <FieldError text={errorText} /> : null}
      </Column>
      <Column gap={6}>
        <AppText variant="label" color="secondary">
          {t('form.repeat')}
        </AppText>
        <DayTiles
          role="checkbox"
          days={listWeekDays(plan.day)}
          selectedDays={listPlanDays(plan)}
          fixedDay={plan.day}
          onPress={toggleRepeatDay}
        />
      </Column>
      <DatePickerSheet
        isOpen={openPicker === 'date'}
        value={plan.day}
        minDay={today}
        onChange={day => onChange({ day })}
        onClose={closePicker}
      />
      <TimePickerSheet
        isOpen={openPicker === 'start'}
        title={t('pickers.start')}
        value={plan.startMinute}
        onChange={startMinute => onChange({ startMinute })}
        onClose={closePicker}
      />
      <TimePickerSheet
        isOpen={openPicker === 'end'}
        title={t('pickers.end')}
        value={plan.endMinute}
        onChange={endMinute => onChange({ endMinute })}
        onClose={closePicker}
      />
    </>
  );
}
