import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Screen } from '../../../../shared';
import { Composer } from '../../components/composer.component';
import { InstructionCard } from '../../components/instruction-card.component';
import { MessageList } from '../../components/message-list.component';
import { QuickReplies } from '../../components/quick-replies.component';
import { styles } from './messages.style';
import { useMessagesViewModel } from './messages.view-model';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('message');
  const { thread, pinnedId, isMoving, draft, sendQuickReply, openReports } =
    useMessagesViewModel();
  return (
    <Screen
      title={t('dispatch')}
      subtitle={t('subtitle')}
      actions={
        <Button
          variant="link"
          icon="document-text-outline"
          label={t('myReports')}
          onPress={openReports}
        />
      }
      footer={
        isMoving ? (
          <>
            <AppText variant="metadata" color="secondary" align="center">
              {t('typingPaused')}
            </AppText>
            <QuickReplies isLarge onReply={sendQuickReply} />
          </>
        ) : (
          <Composer label={t('composeToDispatch')} draft={draft} />
        )
      }
    >
      <MessageList
        thread={thread}
        pinnedId={pinnedId}
        emptyHint={t('empty.driverHint')}
      />
      <Column style={styles.pinned}>
        <InstructionCard />
        {!isMoving && draft.isBlank && (
          <QuickReplies onReply={sendQuickReply} />
        )}
      </Column>
    </Screen>
  );
}
