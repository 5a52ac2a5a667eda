import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../core';
import {
  AppText,
  Button,
  IconCircle,
  ListGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  SwitchRow,
  TextField,
  useFormatters,
} from '../../../../shared';
import { BroadcastRow } from '../../components/broadcast-summary.component';
import { AudiencePicker } from './audience-picker.component';
import { useBroadcastViewModel } from './broadcast.view-model';

export function BroadcastScreen(): ReactElement {
  const { t } = useTranslation('message');
  const { formatNumber } = useFormatters();
  const { maxTextLength } = useServerConfig();
  const viewModel = useBroadcastViewModel();
  const { options, draft, audience, sentToday, updateOptions } = viewModel;
  const count = audience.data?.recipientCount ?? 0;
  const number = formatNumber(count);
  return (
    <Screen
      title={t('broadcast.title')}
      footer={
        <Button
          icon="send"
          label={
            count > 0
              ? t('broadcast.sendToCount', { count, number })
              : t('send')
          }
          isDisabled={count === 0}
          isBusy={draft.isSending}
          onPress={viewModel.sendBroadcast}
        />
      }
    >
      <ScrollContent>
        <AppText variant="label" color="secondary">
          {t('broadcast.sendTo')}
        </AppText>
        <AudiencePicker
          options={options}
          audience={audience}
          onChange={updateOptions}
        />
        <TextField
          multiline
          minHeight={104}
          label={t('broadcast.bodyLabel')}
          placeholder={t('broadcast.bodyPlaceholder')}
          value={draft.text}
          maxLength={maxTextLength}
          errorText={
            viewModel.isBodyMissing ? t('broadcast.bodyMissing') : undefined
          }
          onChangeText={draft.setText}
        />
        <ListGroup>
          <SwitchRow
            leading={<IconCircle icon="megaphone-outline" tone="warning" />}
            title={t('broadcast.asInstruction')}
            subtitle={t('broadcast.asInstructionHint')}
            value={options.isInstruction}
            onChange={isInstruction => updateOptions({ isInstruction })}
          />
        </ListGroup>
        {sentToday.length > 0 && (
          <>
            <SectionHeader title={t('broadcast.sentToday')} />
            <ListGroup>
              {sentToday.map(broadcast => (
                <BroadcastRow
                  key={broadcast.message.id}
                  broadcast={broadcast}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
