import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  ListGroup,
  ListRow,
  Sheet,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import type { BoardSnapshot } from '../board.interface';
import { useEntryText } from '../hooks/entry-text.hook';

export function FlaggedShifts({
  shifts,
}: {
  shifts: BoardSnapshot['flaggedShifts'];
}): ReactElement | null {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const format = useFormatters();
  const text = useEntryText();
  const [isOpen, setIsOpen] = useState(false);
  if (shifts.length === 0) {
    return null;
  }
  const title = t('flagged.title', { count: shifts.length });
  return (
    <>
      <Banner
        icon="flag-outline"
        text={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AppText color="secondary">{t('flagged.message')}</AppText>
        <ListGroup>
          {shifts.map(shift => (
            <ListRow
              key={shift.shiftId}
              title={shift.driverName}
              subtitle={format.joinParts(
                text.getBusName(shift),
                format.formatDayTime(shift.plannedStart),
              )}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('PlannedShift', { shiftId: shift.shiftId });
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
