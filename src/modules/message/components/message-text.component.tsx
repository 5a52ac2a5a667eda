import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  detectDirection,
  useTheme,
  type AppTextProps,
} from '../../../shared';

/** A paragraph that someone wrote, aligned to the side on which its own language starts. */
export function MessageText({
  body,
  ...textProps
}: AppTextProps & { body: string }): ReactElement {
  const { t } = useTranslation('message');
  const oppositeDirection = useTheme().isRtl ? 'ltr' : 'rtl';
  return (
    <AppText
      isUserText
      align={detectDirection(body) === oppositeDirection ? 'end' : 'start'}
      {...textProps}
    >
      {body || t('erased')}
    </AppText>
  );
}
