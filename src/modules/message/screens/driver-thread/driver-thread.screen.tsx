import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton, Screen } from '../../../../shared';
import { Composer } from '../../components/composer.component';
import { MessageList } from '../../components/message-list.component';
import { useDriverThreadViewModel } from './driver-thread.view-model';

export function DriverThreadScreen(): ReactElement {
  const { t } = useTranslation(['message', 'common']);
  const { driver, draft, thread, openShift, composeInstruction } =
    useDriverThreadViewModel();
  return (
    <Screen
      title={driver?.name ?? t('common:roles.driver')}
      subtitle={driver?.staffId}
      actions={
        driver?.active && (
          <>
            {openShift && (
              <IconButton
                icon="calendar-outline"
                label={t('threads.openShift')}
                onPress={openShift}
              />
            )}
            <IconButton
              icon="megaphone-outline"
              label={t('threads.sendInstruction')}
              onPress={composeInstruction}
            />
          </>
        )
      }
      footer={
        driver?.active === false ? (
          <Banner icon="lock-closed-outline" text={t('threads.inactive')} />
        ) : (
          <Composer label={t('composeToDriver')} draft={draft} />
        )
      }
    >
      <MessageList thread={thread} emptyHint={t('empty.dispatcherHint')} />
    </Screen>
  );
}
