import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  selectEnteredWaitingCount,
  selectIsOnline,
  selectRefusedCount,
  useAppSelector,
  useCurrentUser,
} from '../../core';
import { useDebouncedValue } from '../hooks/debounced-value.hook';
import { useAppNavigation } from '../navigation/navigation.hook';
import { Banner } from './banner.component';

// An online write normally syncs within this time, and then no banner appears.
const SENDING_DELAY_MS = 4_000;

/** The state of the connection and the offline queue. Renders nothing while all is well. */
export function SyncBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isQueueOpen = (useRoute() as { name: string }).name === 'Queue';
  const canOpenQueue = useCurrentUser().role === 'driver' && !isQueueOpen;
  const isOnline = useAppSelector(selectIsOnline);
  const count = useAppSelector(selectEnteredWaitingCount);
  const refusedCount = useAppSelector(selectRefusedCount);
  const isSendingSlowly =
    useDebouncedValue(count > 0, SENDING_DELAY_MS) && count > 0;

  function getContent(): Parameters<typeof Banner>[0] | null {
    if (!isOnline) {
      const text =
        count > 0
          ? t('syncBanner.offlineWaiting', { count })
          : t('syncBanner.offline');
      return { text, icon: 'cloud-offline-outline' };
    }
    if (refusedCount > 0) {
      const text = t('syncBanner.refused', { count: refusedCount });
      return { text, icon: 'alert-circle', tone: 'danger' };
    }
    return isSendingSlowly
      ? {
          text: t('syncBanner.sending', { count }),
          icon: 'cloud-upload-outline',
        }
      : null;
  }

  const content = getContent();
  return (
    content && (
      <View style={style}>
        <Banner
          {...content}
          onPress={
            canOpenQueue ? () => navigation.navigate('Queue') : undefined
          }
        />
      </View>
    )
  );
}
