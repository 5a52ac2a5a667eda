import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useServerConfig } from '../../../core';
import {
  IconButton,
  Row,
  SIZE,
  SPACING,
  TextField,
  useTheme,
} from '../../../shared';
import type { Draft } from '../hooks/draft.hook';

interface ComposerProps {
  label: string;
  draft: Draft;
}

export function Composer({ label, draft }: ComposerProps): ReactElement {
  const { t } = useTranslation('message');
  const { colors } = useTheme();
  return (
    <Row align="flex-end" gap={SPACING.sm}>
      <TextField
        multiline
        isLabelHidden
        label={label}
        placeholder={label}
        value={draft.text}
        maxLength={useServerConfig().maxTextLength}
        onChangeText={draft.setText}
        style={styles.field}
      />
      {draft.isSending ? (
        <ActivityIndicator color={colors.primary} style={styles.spinner} />
      ) : (
        <IconButton
          icon="send"
          variant="tinted"
          size={SIZE.control}
          label={t('send')}
          isDisabled={draft.isBlank}
          onPress={draft.sendText}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  spinner: { width: SIZE.control, height: SIZE.control },
});
