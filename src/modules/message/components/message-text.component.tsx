import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, detectDirection, type AppTextProps } from '../../../shared';

/** A paragraph that someone wrote, aligned to the side on which its own language starts. */
export function MessageText({
  body,
  ...textProps
}: Omit<AppTextProps, 'style'> & { body: string }): ReactElement {
  const { t } = useTranslation('message');
  const direction = detectDirection(body) ?? undefined;
  return (
    <AppText isUserText style={{ direction }} {...textProps}>
      {body || t('erased')}
    </AppText>
  );
}
