import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconCircle,
  ListGroup,
  ListRow,
  Sheet,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import type { BlockingShifts } from '../hooks/route-deletion.hook';

interface BlockingShiftsSheetProps extends BlockingShifts {
  isOpen: boolean;
  onClose(): void;
}

export function BlockingShiftsSheet({
  shiftCount,
  shifts,
  ...sheetProps
}: BlockingShiftsSheetProps): ReactElement {
  const { t } = useTranslation('route');
  const format = useFormatters();
  const navigation = useAppNavigation();

  function openShift(shiftId: string): void {
    sheetProps.onClose();
    navigation.navigate('PlannedShift', { shiftId });
  }

  return (
    <Sheet title={t('deletion.refusedTitle')} {...sheetProps}>
      <AppText color="secondary">{t('deletion.refusedMessage')}</AppText>
      <ListGroup>
        {shifts.map(shift => (
          <ListRow
            key={shift.id}
            title={shift.driverName}
            subtitle={format.formatDayTime(shift.plannedStart)}
            leading={<IconCircle icon="calendar-outline" />}
            onPress={() => openShift(shift.id)}
          />
        ))}
      </ListGroup>
      {shiftCount > shifts.length && (
        <AppText color="secondary" align="center">
          {t('deletion.moreShifts', { count: shiftCount - shifts.length })}
        </AppText>
      )}
    </Sheet>
  );
}
