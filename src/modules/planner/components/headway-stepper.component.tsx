import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import {
  AppText,
  Column,
  createStyles,
  IconButton,
  MAX_FONT_SCALE,
  parseInteger,
  Row,
  SIZE,
  SPACING,
  useTheme,
} from '../../../shared';
import { DAY_MINUTES } from '../utils/day.util';

const STEP_MINUTES = 5;

interface HeadwayStepperProps {
  text: string;
  minMinutes: number;
  onChange(text: string): void;
}

/** Steps to multiples of five minutes. Any other headway can be typed. */
export function HeadwayStepper({
  text,
  minMinutes,
  onChange,
}: HeadwayStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('planner');
  const { colors, scheme } = useTheme();
  const minutes = parseInteger(text) ?? 0;

  function changeStepCount(stepCount: number): void {
    const clamped = Math.max(stepCount * STEP_MINUTES, minMinutes);
    onChange(String(Math.min(clamped, DAY_MINUTES)));
  }

  return (
    <Row gap={SPACING.xs}>
      <Column flex={1} gap={1}>
        <AppText variant="title">{t('preview.headway')}</AppText>
        <AppText variant="metadata" color="secondary">
          {t('preview.minHeadway', { minutes: minMinutes })}
        </AppText>
      </Column>
      <IconButton
        icon="remove"
        variant="filled"
        label={t('preview.shorter')}
        isDisabled={minutes <= minMinutes}
        onPress={() => changeStepCount(Math.ceil(minutes / STEP_MINUTES) - 1)}
      />
      <TextInput
        selectTextOnFocus
        aria-label={t('preview.headwayField')}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        selectionColor={colors.focus}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={4}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      <AppText
        aria-hidden
        variant="label"
        color="secondary"
        style={styles.unit}
      >
        {t('preview.minutes')}
      </AppText>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('preview.longer')}
        isDisabled={minutes >= DAY_MINUTES}
        onPress={() => changeStepCount(Math.floor(minutes / STEP_MINUTES) + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  input: {
    width: SIZE.touch,
    height: SIZE.touch,
    padding: 0,
    color: colors.text,
    fontFamily: text.barTitle.fontFamily,
    fontSize: text.barTitle.fontSize,
    textAlign: 'center',
  },
  unit: { marginStart: -SPACING.sm, marginEnd: SPACING.xs },
}));
