import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  SPACING,
  Touchable,
  useFormatters,
} from '../../../shared';
import type { DraftStop } from '../utils/stop-list.util';
import { StopNumber } from './stop-number.component';

interface StopRowProps {
  stop: DraftStop;
  index: number;
  offsetSec: number | null;
  hasError: boolean;
  onPress(): void;
  onMove(fromIndex: number, toIndex: number): void;
}

export function StopRow({
  stop,
  index,
  offsetSec,
  hasError,
  onPress,
  onMove,
}: StopRowProps): ReactElement {
  const { t } = useTranslation('route');
  const format = useFormatters();
  const offsetText =
    offsetSec !== null &&
    t('stop.offsetValue', { duration: format.formatDuration(offsetSec) });
  const summary = format.joinParts(
    index === 0 ? t('stop.start') : offsetText,
    stop.instruction ?? t('stop.noInstruction'),
  );
  return (
    <Touchable
      onPress={onPress}
      accessibilityActions={[
        { name: 'moveUp', label: t('stop.moveUp') },
        { name: 'moveDown', label: t('stop.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
      }
      style={styles.row}
    >
      <StopNumber number={index + 1} hasError={hasError} />
      <Column flex={1} gap={1}>
        <AppText variant="title" numberOfLines={1}>
          {format.formatName(stop)}
        </AppText>
        <AppText
          variant="metadata"
          color={hasError ? 'danger' : 'secondary'}
          numberOfLines={1}
        >
          {hasError ? t('stop.needsFix') : summary}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingStart: 14,
    paddingVertical: 10,
  },
});
