import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  FormField,
  Row,
  Sheet,
  SPACING,
} from '../../../shared';
import type { StopEditor } from '../hooks/stop-editor.hook';
import { MAX_NAME_LENGTH } from '../utils/route-draft.util';

const MAX_INSTRUCTION_LENGTH = 300;

export function StopSheet({ editor }: { editor: StopEditor }): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { control, index, isNew } = editor;
  return (
    <Sheet
      isPersistent
      isOpen={editor.isOpen}
      onClose={editor.closeSheet}
      title={
        isNew ? t('stop.newTitle') : t('stop.editTitle', { number: index + 1 })
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('stop.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        control={control}
        name="nameAr"
        label={t('editor.nameAr')}
        placeholder={t('editor.optional')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        control={control}
        name="coordinates"
        isLeftToRight
        label={t('stop.coordinates')}
        hint={t('stop.coordinatesHint')}
        icon="location-outline"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="instruction"
        label={t('stop.instruction')}
        placeholder={t('editor.optional')}
        maxLength={MAX_INSTRUCTION_LENGTH}
      />
      <Row align="flex-start" gap={SPACING.sm}>
        <FormField
          control={control}
          name="position"
          label={t('stop.position')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.numberField}
        />
        <FormField
          control={control}
          name="dwellSec"
          label={t('stop.dwell')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.numberField}
        />
        {index > 0 && (
          <FormField
            control={control}
            name="offsetMinutes"
            label={t('stop.offset')}
            placeholder={t('stop.offsetAutomatic')}
            inputMode="decimal"
            selectTextOnFocus
            style={styles.numberField}
          />
        )}
      </Row>
      {index > 0 && (
        <AppText variant="metadata" color="muted">
          {t('stop.timingHint')}
        </AppText>
      )}
      <Button
        label={isNew ? t('stop.add') : t('common:actions.done')}
        onPress={editor.submitStop}
      />
      {!isNew && (
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('stop.remove')}
          onPress={editor.removeOpenStop}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ numberField: { flex: 1 } });
