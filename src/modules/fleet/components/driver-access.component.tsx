import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  Banner,
  IconCircle,
  ListGroup,
  ListRow,
  SectionHeader,
  showToast,
  useFormatters,
  useShowError,
} from '../../../shared';
import type { Driver } from '../fleet.interface';
import { unlockDriver, updateDriver } from '../repositories/driver.repository';
import { ActivationRow } from './activation-row.component';
import { PasswordResetSheet } from './password-reset-sheet.component';

export function LockoutBanner({
  driver: { id, name, lockedUntil },
}: {
  driver: Driver;
}): ReactElement | null {
  const { t } = useTranslation('fleet');
  const services = useServices();
  const format = useFormatters();
  const { mutate } = useMutation({
    mutationFn: () => unlockDriver(services, id),
    onSuccess: () => showToast('success', t('driver.unlocked', { name })),
    onError: useShowError(),
  });
  return lockedUntil ? (
    <Banner
      icon="lock-closed"
      tone="danger"
      text={t('driver.lockedUntil', { time: format.formatTime(lockedUntil) })}
      actionLabel={t('driver.unlock')}
      onPress={mutate}
    />
  ) : null;
}

export function DriverAccess({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation('fleet');
  const services = useServices();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const count = driver.assignedShiftCount;
  const shiftWarning = count ? t('driver.deactivateShifts', { count }) : '';
  return (
    <>
      <SectionHeader title={t('driver.access')} />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="key-outline" />}
          title={t('password.reset')}
          subtitle={t('password.resetHint')}
          onPress={() => setIsResetOpen(true)}
        />
        <ActivationRow
          kind="driver"
          name={driver.name}
          isActive={driver.active}
          warning={`${shiftWarning} ${t('driver.deactivateMessage')}`.trim()}
          sendActive={active => updateDriver(services, driver.id, { active })}
        />
      </ListGroup>
      <PasswordResetSheet
        driver={driver}
        isOpen={isResetOpen}
        onClose={() => setIsResetOpen(false)}
      />
    </>
  );
}
