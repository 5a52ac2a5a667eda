import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import {
  AppText,
  Button,
  createStyles,
  EmptyState,
  QueryView,
  RADIUS,
  ScrollContent,
  SPACING,
  useFormatters,
  useTheme,
} from '../../../shared';
import type { Thread } from '../hooks/thread.hook';
import type { ThreadMessage } from '../message.interface';
import { MessageBubble } from './message-bubble.component';

interface MessageListProps {
  thread: Thread;
  /** The message that the screen shows outside the list. */
  pinnedId?: string;
  emptyHint: string;
}

/** A thread that opens at its newest message and loads older ones upward. */
export function MessageList({
  thread,
  pinnedId,
  emptyHint,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['message', 'common']);
  const { colors } = useTheme();
  const format = useFormatters();

  function renderRow(
    message: ThreadMessage,
    olderMessage: ThreadMessage | undefined,
  ): ReactElement {
    const day = format.formatDay(message.sentAt);
    const startsDay =
      !olderMessage || format.formatDay(olderMessage.sentAt) !== day;
    return (
      <View style={styles.row}>
        {startsDay && (
          <View style={styles.day}>
            <AppText role="heading" variant="chip" color="secondary">
              {day}
            </AppText>
          </View>
        )}
        <MessageBubble message={message} />
      </View>
    );
  }

  function renderMessages(allMessages: ThreadMessage[]): ReactElement {
    if (allMessages.length === 0) {
      return (
        <ScrollContent onRefresh={thread.refetch}>
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty.title')}
            message={emptyHint}
          />
        </ScrollContent>
      );
    }
    const messages = allMessages.filter(({ id }) => id !== pinnedId);
    const pagingFooter = thread.hasPagingFailed ? (
      <Button
        variant="link"
        label={t('common:actions.retry')}
        onPress={thread.fetchOlderMessages}
      />
    ) : (
      <ActivityIndicator color={colors.primary} />
    );
    return (
      <FlatList
        inverted
        data={messages}
        keyExtractor={message => message.id}
        renderItem={({ item, index }) => renderRow(item, messages[index + 1])}
        ListFooterComponent={thread.hasOlderMessages ? pagingFooter : undefined}
        onEndReached={thread.fetchOlderMessages}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.list}
      />
    );
  }

  return (
    <View style={styles.list}>
      <QueryView query={thread}>{renderMessages}</QueryView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  row: { paddingVertical: SPACING.xs },
  day: {
    alignSelf: 'center',
    marginTop: SPACING.xs,
    marginBottom: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));
