import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../../core';
import {
  AppText,
  Button,
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  Sheet,
  SIZE,
  SPACING,
  useAwaitWrite,
  useDebouncedValue,
  useFormatters,
} from '../../../shared';
import { useMessageLabel } from '../hooks/message-label.hook';
import { useUnreadMessages } from '../hooks/unread-messages.hook';
import type { Message } from '../message.interface';
import { acknowledgeInstruction } from '../services/message-actions.service';
import { formatTimeOrDay } from '../utils/thread.util';
import { MessageText } from './message-text.component';

// The second half of a double tap must not acknowledge the next instruction unseen.
const NEXT_INSTRUCTION_DELAY_MS = 700;

interface InstructionCardProps {
  style?: StyleProp<ViewStyle>;
}

/** The driver's oldest unacknowledged instruction, or nothing. */
export function InstructionCard({
  style,
}: InstructionCardProps): ReactElement | null {
  const { instruction, unacknowledgedCount } = useUnreadMessages();
  return instruction ? (
    <PendingInstruction
      instruction={instruction}
      totalCount={unacknowledgedCount}
      style={style}
    />
  ) : null;
}

function PendingInstruction({
  instruction,
  totalCount,
  style,
}: InstructionCardProps & {
  instruction: Message;
  totalCount: number;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('message');
  const services = useServices();
  const format = useFormatters();
  const awaitWrite = useAwaitWrite();
  const label = useMessageLabel(instruction);
  const { id, body, sentAt } = instruction;
  const settledId = useDebouncedValue(id, NEXT_INSTRUCTION_DELAY_MS);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  // Layout rounds to pixels, so a text that fits can measure a fraction taller.
  const isClipped = visibleHeight > 0 && textHeight > visibleHeight + 1;
  return (
    <Column aria-live="polite" gap={SPACING.sm} style={[styles.card, style]}>
      <Row gap={6}>
        <Icon name="megaphone" color="warning" size={16} />
        <AppText
          variant="section"
          color="warning"
          numberOfLines={1}
          style={styles.filling}
        >
          {label}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {format.joinParts(
            totalCount > 1 && t('instruction.position', { total: totalCount }),
            formatTimeOrDay(format, sentAt),
          )}
        </AppText>
      </Row>
      <ScrollView
        key={id}
        persistentScrollbar
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setTextHeight(height)}
        style={styles.text}
      >
        <MessageText variant="lead" body={body} />
      </ScrollView>
      <Row gap={SPACING.sm}>
        <Button
          icon="checkmark"
          label={t('instruction.acknowledge')}
          isDisabled={settledId !== id}
          onPress={() => awaitWrite(acknowledgeInstruction(services, id))}
          style={[styles.button, styles.filling]}
        />
        {isClipped && (
          <Button
            variant="outline"
            label={t('instruction.readAll')}
            onPress={() => setIsExpanded(true)}
            style={styles.button}
          />
        )}
      </Row>
      <Sheet
        title={label}
        isOpen={isExpanded}
        onClose={() => setIsExpanded(false)}
      >
        <MessageText variant="lead" body={body} />
      </Sheet>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    padding: SPACING.gap,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.accent,
    backgroundColor: colors.bannerSurface,
  },
  filling: { flex: 1 },
  text: { flexGrow: 0, minHeight: 28, maxHeight: 106 },
  button: { minHeight: SIZE.tripTouch },
}));
