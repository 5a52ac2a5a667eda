import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FilterChips, Row, SIZE, SPACING } from '../../../shared';

const REPLY_KEYS = ['understood', 'runningLate', 'busFull', 'callMe'] as const;
// A second tap within this time is a bump in the road, not a second message.
const REPEAT_INTERVAL_MS = 1_000;

interface QuickRepliesProps {
  /** Large buttons, all in view, instead of a scrolling row. */
  isLarge?: boolean;
  onReply(body: string): void;
}

export function QuickReplies({
  isLarge,
  onReply,
}: QuickRepliesProps): ReactElement {
  const { t } = useTranslation('message');
  const lastReplyAtMs = useRef(0);
  const replies = REPLY_KEYS.map(key => t(`quickReplies.${key}`));

  function sendReply(body: string): void {
    if (Math.abs(Date.now() - lastReplyAtMs.current) > REPEAT_INTERVAL_MS) {
      lastReplyAtMs.current = Date.now();
      onReply(body);
    }
  }

  return isLarge ? (
    <Row align="stretch" gap={SPACING.sm} style={styles.grid}>
      {replies.map(reply => (
        <Button
          key={reply}
          variant="tinted"
          label={reply}
          onPress={() => sendReply(reply)}
          style={styles.button}
        />
      ))}
    </Row>
  ) : (
    <FilterChips
      options={replies.map(reply => ({ value: reply, label: reply }))}
      onChange={sendReply}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  button: { flexBasis: '40%', flexGrow: 1, minHeight: SIZE.tripTouch },
});
