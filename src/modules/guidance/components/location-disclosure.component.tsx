import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector, useServices } from '../../../core';
import {
  AppText,
  Button,
  IconCircle,
  Row,
  Sheet,
  usePermission,
} from '../../../shared';
import { useCurrentShift } from '../../shift';
import { guidanceActions } from '../store/guidance.slice';

const POINTS = [
  { key: 'directions', icon: 'navigate-outline' },
  { key: 'sharing', icon: 'bus-outline' },
  { key: 'limits', icon: 'shield-checkmark-outline' },
] as const;

/** Explains background location when a shift starts. The system prompt only ever follows it. */
export function LocationDisclosure(): ReactElement {
  const { t } = useTranslation('guidance');
  const { store } = useServices();
  const isShiftActive = useCurrentShift()?.status === 'active';
  const isDismissed = useAppSelector(
    state => state.guidance.isDisclosureDismissed,
  );
  const { status, requestPermission } = usePermission('location');

  function dismissDisclosure(): void {
    store.dispatch(guidanceActions.setDisclosureDismissed(true));
  }

  return (
    <Sheet
      isOpen={isShiftActive && status === 'undetermined' && !isDismissed}
      title={t('disclosure.title')}
      onClose={dismissDisclosure}
    >
      <AppText color="secondary">{t('disclosure.message')}</AppText>
      {POINTS.map(({ key, icon }) => (
        <Row key={key}>
          <IconCircle icon={icon} />
          <AppText style={styles.point}>{t(`disclosure.${key}`)}</AppText>
        </Row>
      ))}
      <Button
        label={t('disclosure.accept')}
        onPress={() => {
          dismissDisclosure();
          requestPermission();
        }}
      />
      <Button
        variant="outline"
        label={t('disclosure.decline')}
        onPress={dismissDisclosure}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ point: { flex: 1 } });
